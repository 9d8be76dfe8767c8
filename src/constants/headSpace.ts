import { FACE_GUIDE } from './limits';

// Head space is in decimetres: +X is the subject's left, +Y is up and the face looks along +Z. The
// origin is on the plane of symmetry, level with the pupils, near the centre of the skull.

/** The generic head's left eyeball. The right one is its mirror image. */
export const EYEBALL = { centerX: 0.3078, centerY: 0, centerZ: 0.75, radius: 0.15 } as const;

/** Head space units per photo width, for a face at `FACE_GUIDE`. */
export const HEAD_UNITS_PER_PHOTO = (2 * EYEBALL.centerX) / FACE_GUIDE.pupilDistance;

/** Width in pixels of the texture atlas, and the height of the square that holds the head. */
export const ATLAS_SIZE = 1024;

/** The torso's texels. */
export const TORSO_TILE = { left: 0, top: ATLAS_SIZE, width: ATLAS_SIZE, height: 512 } as const;

/** Height in pixels of the texture atlas. */
export const ATLAS_HEIGHT = 1536;

/** The square that a render with `framing: 'fixed'` shows at Z = 0, centred on X = 0. */
export const FIXED_FRAME = { size: 4, centerY: -0.1 } as const;
