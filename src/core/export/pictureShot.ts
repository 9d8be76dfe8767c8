import type { Timeline } from '../../types/animation';
import type { ExportOptions } from '../../types/export';
import type { ImageShot } from '../../types/head';
import { computePose } from '../animation/computePose';
import { EXPRESSION_BLEND_MS, EXPRESSION_HOLD_MS, WINK_DURATION_MS } from '../animation/timing';

/** Returns a front view of `picturePose` at its peak. The wink is combined with happiness. */
export function createPictureShot(picturePose: ExportOptions['picturePose']): ImageShot {
  if (picturePose === 'neutral') return {};
  const expressionId = picturePose === 'wink' ? 'happiness' : picturePose;
  const timeline: Timeline = {
    tracks: [
      {
        kind: 'expression',
        expressionId,
        holdMs: EXPRESSION_HOLD_MS,
        isLooping: false,
        startMs: 0,
      },
    ],
    winks: picturePose === 'wink' ? [{ eye: 'left', startMs: EXPRESSION_BLEND_MS }] : [],
    idleSeed: null,
  };
  const pose = computePose(timeline, EXPRESSION_BLEND_MS + WINK_DURATION_MS / 2);
  return { pose: { ...pose, morphWeights: [...pose.morphWeights] } };
}
