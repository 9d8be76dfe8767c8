import type { FitNotice } from '../types/detection';

/** Crop and the Feature Editor show one of these about the automatic fit. */
export const FIT_NOTICES: Record<FitNotice, string> = {
  occluded: 'Something covers this face. A photo without it gives a closer likeness.',
  eyesShut: 'The eyes are shut. A photo with open eyes gives a closer likeness.',
  turned: 'This head is turned. A photo that faces the camera gives a closer likeness.',
  underexposed: 'This photo is quite dark. A brighter one gives a closer likeness.',
  noFace: 'Facelet did not find a face, so move the outlines into place yourself.',
  searchFailed: 'The face finder is not working, so move the outlines into place yourself.',
};

export const CROP_HINTS = {
  blurry: 'This close, your face may look blurry.',
  searching: 'Looking for a face.',
  workerStopped: 'The face finder stopped working. Your phone may be low on memory.',
  loadFailed: 'The face finder could not load. If this repeats, restart Facelet.',
  noFace: 'No face was found. Fit one inside the oval.',
  profile: 'This face is in profile or partly hidden. Choose a photo that faces the camera.',
  character: 'Eyes and mouth marked.\nDrag or pinch to adjust.',
  oneFace: 'Face found.\nDrag or pinch to adjust.',
  storedFace: 'Drag or pinch to adjust.\nThe outlines stay on the face.',
} as const;

export const CHARACTER_LABEL = 'Pet or drawing';

/** Indexed by the number of taps so far. */
export const TAP_HINTS = {
  waiting: [
    'Tap the middle of one eye.',
    'Tap the other eye.',
    'Tap the mouth, where the lips meet.',
  ],
  rejected: [
    'That is outside the picture. Tap one eye.',
    'That cannot be the other eye. Tap its middle.',
    'That cannot be the mouth. Tap below the eyes.',
  ],
  fitting: 'Finding the outlines.',
} as const;

export const PREPARATION_FAILED_MESSAGE = 'Could not prepare this photo. Try again.';
