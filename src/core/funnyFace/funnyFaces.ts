import type { FunnyFaceId } from '../../constants/funnyFaces';
import { createCaricatureFields } from './caricature';
import type { FaceLandmarks } from './faceLandmarks';
import type { Triple, WarpField } from './warpField';

/** Two passes grow space further than one can without folding it. */
function repeatFields(fields: WarpField[]): WarpField[] {
  return [...fields, ...fields];
}

function createEyeFields({ eyes }: FaceLandmarks, growth: Triple): WarpField[] {
  return eyes.map(([x, y, z]) => ({
    center: [1.15 * x, y, z],
    radii: [0.38, 0.42, 0.7],
    growth,
    shift: [0.2 * x * growth[0], 0, 0],
  }));
}

/** Per preset, a function that returns its fields for one face. Lengths are in head space units. */
export const FUNNY_FACES: Record<FunnyFaceId, (face: FaceLandmarks) => WarpField[]> = {
  caricature: createCaricatureFields,

  bigEyes: (face) => repeatFields(createEyeFields(face, [0.36, 0.55, 0.15])),

  bigNose: ({ nose: [x, y, z] }) =>
    repeatFields([
      {
        center: [x, y + 0.08, z + 0.14],
        radii: [0.58, 0.48, 0.5],
        growth: [0.72, 0.5, 0.4],
        shift: [0, 0.01, 0.13],
      },
    ]),

  chubby: ({ mouth: [x, y], chin }) => [
    ...[-1, 1].map((sign): WarpField => ({
      center: [x + 0.62 * sign, y + 0.1, 0.62],
      radii: [0.6, 0.66, 0.8],
      growth: [0.3, 0.35, 0.3],
      shift: [0.2 * sign, -0.02, 0.1],
    })),
    {
      center: [x, chin[1] - 0.05, 0.42],
      radii: [1.15, 0.55, 0.85],
      growth: [0.6, 0.2, 0.1],
      shift: [0, -0.12, 0.12],
    },
    { center: [x, y, 0.1], radii: [1.9, 1.3, 1.4], growth: [0.2, 0, 0.05] },
  ],

  // One field would shrink the centre most and slant the eyes. The second evens that out.
  tinyFace: ({ nose: [x, y] }) => [
    ...repeatFields([
      { center: [x, y + 0.04, 0.98], radii: [1.1, 1.15, 0.72], growth: [-0.33, -0.31, -0.15] },
    ]),
    { center: [x, y + 0.04, 0.98], radii: [0.5, 0.52, 0.6], growth: [0.42, 0.36, 0] },
  ],

  alien: (face) => [
    ...repeatFields(createEyeFields(face, [0.33, 0.42, 0.1])),
    { center: face.nose, radii: [0.45, 0.36, 0.55], growth: [-0.3, -0.3, -0.55] },
    {
      center: [face.chin[0], face.chin[1] + 0.1, 0.4],
      radii: [1.7, 1.15, 2],
      growth: [-0.42, 0, -0.15],
    },
    {
      center: [0, 0.95, 0],
      radii: [2.9, 1.75, 3],
      growth: [0.62, 0.25, 0.4],
      shift: [0, 0.3, -0.08],
    },
  ],
};
