import { z } from 'zod';

/** The channels of `PoseFrame.values` that precede the 52 morph weights. */
export const FRAME_CHANNELS = ['presence', 'yaw', 'pitch', 'roll', 'gazeYaw', 'gazePitch'] as const;

const VALUE_COUNT = FRAME_CHANNELS.length + 52;

/**
 * One tracked pose, as the portrait shows it. `values` are integers in hundredths. `presence` in
 * [0, 1] scales all others, and the gaze is an offset from the camera's direction.
 */
export const poseFrameSchema = z.object({
  tMs: z.number(),
  // A take has 26,000 values, which is too many for one schema call each.
  values: z.custom<number[]>(
    (values) =>
      Array.isArray(values) && values.length === VALUE_COUNT && values.every(Number.isFinite),
  ),
});

export type PoseFrame = z.infer<typeof poseFrameSchema>;
