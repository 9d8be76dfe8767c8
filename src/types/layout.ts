import { z } from 'zod';
import { GROUP_ROTATION_RANGE, GROUP_SCALE_RANGE } from '../constants/limits';

/** L and R are the subject's own: `eyeL` is on the image's right. */
export const FEATURE_GROUP_IDS = [
  'eyeL',
  'eyeR',
  'browL',
  'browR',
  'nose',
  'mouth',
  'contour',
] as const;

export type FeatureGroupId = (typeof FEATURE_GROUP_IDS)[number];

/**
 * Length of `points` in each group. Directions refer to the image; closed outlines run clockwise.
 *
 * - eye: 0 left corner, 1-3 upper lid, 4 right corner, 5-7 lower lid.
 * - brow: 0-4 centre line, left to right.
 * - nose: 0 bridge, 1 right wing, 2 right nostril base, 3 base, 4 left nostril base, 5 left wing,
 *   6 tip.
 * - mouth: 0 left corner, 1-5 upper lip, 6 right corner, 7-9 lower lip; 10-12 inner edge of the
 *   upper lip and 13-15 inner edge of the lower lip, both left to right. In a closed mouth the two
 *   inner edges coincide and form the line between the lips.
 * - contour: 0 top of the forehead, 1-8 right side, 9 chin, 10-17 left side.
 */
export const POINT_COUNTS: Record<FeatureGroupId, number> = {
  eyeL: 8,
  eyeR: 8,
  browL: 5,
  browR: 5,
  nose: 7,
  mouth: 16,
  contour: 18,
};

const pointSchema = z.object({ x: z.number(), y: z.number() });

const featureGroupSchema = z.object({
  groupId: z.enum(FEATURE_GROUP_IDS),
  centerX: z.number(),
  centerY: z.number(),
  scale: z.number().min(GROUP_SCALE_RANGE.min).max(GROUP_SCALE_RANGE.max),
  rotation: z.number().min(GROUP_ROTATION_RANGE.min).max(GROUP_ROTATION_RANGE.max),
  points: z.array(pointSchema),
});

export const storedLayoutSchema = z
  .array(featureGroupSchema.extend({ projectId: z.string() }))
  .length(FEATURE_GROUP_IDS.length)
  .refine(
    (groups) =>
      groups.every(
        ({ groupId, points }, index) =>
          groupId === FEATURE_GROUP_IDS[index] && points.length === POINT_COUNTS[groupId],
      ),
    'groups must follow FEATURE_GROUP_IDS and POINT_COUNTS',
  );

export type Point = z.infer<typeof pointSchema>;

/**
 * `points` is the outline in normalised image coordinates. The centre is their mean; `scale` and
 * `rotation` (degrees, clockwise) are relative to the template.
 */
export type FeatureGroup = z.infer<typeof featureGroupSchema>;

/** One group per entry of `FEATURE_GROUP_IDS`, in that order. */
export type FeatureLayout = readonly FeatureGroup[];

/** The complete user-editable input of model generation. */
export interface FaceFit {
  featureGroups: FeatureLayout;
  /** True if the photo shows teeth or the mouth cavity between the lips. */
  hasOpenMouth: boolean;
  /** True for a pet or a drawing. */
  isCharacter?: boolean;
}
