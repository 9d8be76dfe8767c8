export const HELP_SECTIONS = [
  {
    icon: 'camera-outline',
    title: 'Choosing a photo',
    paragraphs: [
      'Please use only photos of people who agree to it.',
      'Look straight at the camera in even light, with all of your hair in the picture. Include your shoulders to keep your own clothes. Spectacles can stay on.',
      'In a group photo, tap the face that you want.',
      'For a pet or a drawing, tap Pet or drawing while you centre the face. Then tap one eye, the other eye and the mouth.',
    ],
  },
  {
    icon: 'vector-polyline',
    title: 'Correcting the outlines',
    paragraphs: [
      'Tap an outline or its name to select it. Drag to move it, pinch to resize it and twist to turn it, or use the buttons under the photo.',
      'The eyes and the line between the lips matter most. If a wink or a smile looks wrong, tap Edit Points and check those first.',
      'The button at the top of Edit Points changes the crop. Undo takes back a reset, even after you have left.',
    ],
  },
  {
    icon: 'rotate-3d-variant',
    title: 'Playing with the head',
    paragraphs: [
      'Drag to turn the head, pinch to zoom and double tap to face it again. The button at the top right does the same without gestures. Hold a finger on the scene and the eyes follow it.',
      'Switch morphs between a plain head and yours. After tapping it, choose Funny face, or pick another of your faces to morph into.',
      'After tapping Glasses, swipe the row above it for more frames and for hats.',
      'Animation plays six expressions and eight reactions. Eyes winks the left eye, or the right eye if you hold it.',
    ],
  },
  {
    icon: 'image-outline',
    title: 'Making the photo move',
    paragraphs: [
      'Tap Photo under the name to make the picture itself blink, talk and turn. Pinch or drag with two fingers to show more or less of it, and double tap to return to your crop.',
      'Videos and pictures use the view that you chose. Switch and Hair return to 3D.',
    ],
  },
  {
    icon: 'hair-dryer-outline',
    title: 'Trying hairstyles',
    paragraphs: [
      'In Hair, pick a style and a colour, adjust the fit and tap Save. None brings back the hair from your photo, and a colour then dyes it.',
      'Hold the picture to see the original. Before and after shares both side by side.',
    ],
  },
  {
    icon: 'account-voice',
    title: 'Making it talk',
    paragraphs: [
      'In Speech, pick a phrase, type up to 200 characters of English, or record up to 15 seconds in any language. Your own lines are saved with the face.',
      'The face remembers its Voice. Effect and Mood change the selected clip only, or the next one you make. Tap a typed clip to read all of it, or its pencil to change the words.',
    ],
  },
  {
    icon: 'face-recognition',
    title: 'Making it copy you',
    paragraphs: [
      'Tap Copy me and the face follows yours like a mirror. Relax your face for a moment at the start, so that it learns your resting look.',
      'The round button records a take of up to 15 seconds with your voice. Tap a take to play it, change its voice or export it.',
    ],
  },
  {
    icon: 'movie-open-outline',
    title: 'Saving and sharing',
    paragraphs: [
      'Tap Video, pick a greeting such as Birthday, add their name if you like, and tap Render. Tap the preview to hear it first.',
      'Custom makes a clip of your own. Choose Story for a tall video or picture, or make a GIF, a set of stickers or a 3D file.',
      'Keep Facelet open while it renders, because leaving the app cancels the export.',
    ],
  },
  {
    icon: 'pencil-outline',
    title: 'Renaming and deleting',
    paragraphs: [
      'Every change is saved for you. To rename or delete a face, hold its card or tap the three dots.',
    ],
  },
] as const;
