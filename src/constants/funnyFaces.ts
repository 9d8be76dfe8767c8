/** In the order of the Funny face sheet. */
export const FUNNY_FACE_IDS = [
  'caricature',
  'bigEyes',
  'bigNose',
  'chubby',
  'tinyFace',
  'alien',
] as const;

export type FunnyFaceId = (typeof FUNNY_FACE_IDS)[number];
