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
      'For each face, Facelet keeps a copy of the whole picture that you picked, the cropped photo, its outlines, the 3D head and anything that you typed or recorded for it.',
      'The whole picture supplies the hair, hats and clothes outside the crop, and lets you change the crop later. An export never shows more of it than its preview did.',
      'Location and camera details are removed from both pictures, and nothing that you export contains them.',
    ],
  },
  {
    icon: 'lock-outline',
    title: 'What Facelet asks for',
    paragraphs: [
      'The camera is used only when you take a photo or open Copy me, and the microphone only while you record.',
      'Copy me never saves the camera’s picture. A take holds only how your face moved, and your voice. The camera and the microphone stop when you leave the screen or the app.',
      'Facelet sees only the photo that you pick. It can add your exports to your photo library, but cannot look through it.',
    ],
  },
  {
    icon: 'cloud-outline',
    title: 'Your phone’s backup',
    paragraphs: [
      'If you back up your phone, the cropped photos, outlines, typed words and recordings can be part of that backup. The whole pictures are not, and Facelet builds each head again after a restore.',
      'You control the backup in your phone’s settings, and the makers of Facelet have no access to it.',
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
