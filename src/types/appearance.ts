import { z } from 'zod';
import { GLASSES_IDS, HAT_IDS } from '../constants/accessories';
import { FUNNY_FACE_IDS } from '../constants/funnyFaces';
import { HAIR_SCALE_RANGE } from '../constants/limits';

/** The fields of a project that change how its model is drawn. */
export const headAppearanceSchema = z.object({
  viewMode: z.enum(['3d', 'photo']),
  /** Photo view's offset from the crop, in head space units with Y up, and its magnification. */
  photoFraming: z.object({ x: z.number(), y: z.number(), zoom: z.number().positive() }),
  glassesOn: z.boolean(),
  /** The frames that `glassesOn` shows. */
  glassesId: z.enum(GLASSES_IDS),
  hatId: z.enum(HAT_IDS).nullable(),
  /** Null selects the person's own hair. */
  hairStyleId: z.string().nullable(),
  /** Null tints the style with the person's own hair colour. */
  hairColorId: z.string().nullable(),
  /** The colour of the person's own hair. Null leaves it as photographed. */
  hairDyeId: z.string().nullable(),
  /** Pixels of a 1024 px front render. */
  hairOffsetX: z.number(),
  hairOffsetY: z.number(),
  hairScale: z.number().min(HAIR_SCALE_RANGE.min).max(HAIR_SCALE_RANGE.max),
  funnyFaceId: z.enum(FUNNY_FACE_IDS).nullable(),
  funnyFaceStrength: z.number().min(0).max(1),
  /** The project into which Switch morphs. Null, or a deleted project, selects the plain head. */
  friendId: z.string().nullable(),
  /** The friend's share of the face at rest. */
  switchBlend: z.number().min(0).max(1),
});

export type HeadAppearance = z.infer<typeof headAppearanceSchema>;

export type ViewMode = HeadAppearance['viewMode'];
export type PhotoFraming = HeadAppearance['photoFraming'];

export type HairPlacement = Pick<HeadAppearance, 'hairOffsetX' | 'hairOffsetY' | 'hairScale'>;
