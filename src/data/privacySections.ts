export const PRIVACY_SECTIONS = [
  {
    icon: 'shield-check-outline',
    title: 'Facelet collects nothing',
    paragraphs: [
      'There is no account, advertising or tracking. Facelet finds your face, builds the head and makes every video on this phone, without using the internet.',
    ],
  },
  {
    icon: 'cellphone',
    title: 'What is kept on this phone',
    paragraphs: [
      'For each face, Facelet keeps the cropped photo, its outlines, the 3D head and anything that you typed or recorded for it.',
      'Location and camera details are removed from the photo, and nothing that you export contains them.',
    ],
  },
  {
    icon: 'lock-outline',
    title: 'What Facelet asks for',
    paragraphs: [
      'The camera is used only when you take a photo, and the microphone only while you record.',
      'Facelet sees only the photo that you pick. It can add your exports to your photo library, but cannot look through it.',
    ],
  },
  {
    icon: 'cloud-outline',
    title: 'Your phone’s backup',
    paragraphs: [
      'If you back up your phone, your faces can be part of that backup. You control it in your phone’s settings, and the makers of Facelet have no access to it.',
    ],
  },
  {
    icon: 'trash-can-outline',
    title: 'Removing your data',
    paragraphs: [
      'Deleting a face removes everything that Facelet kept for it, and deleting the app removes every face. Anything that you saved to your photo library or shared stays where it is.',
    ],
  },
] as const;
