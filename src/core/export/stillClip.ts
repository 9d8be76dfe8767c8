import type { StickerDesign } from '../../data/export/stickers';
import { REACTIONS } from '../../data/reactions';
import type { ReactionId, Timeline } from '../../types/animation';
import type { Accessories, Clip } from '../../types/clip';
import type { StillPoseId } from '../../types/export';
import { WINK_DURATION_MS } from '../animation/timing';

/** By this time every line of a headline has appeared. */
const STILL_TIME_MS = 4000;

function isReactionId(poseId: StillPoseId): poseId is ReactionId {
  return poseId in REACTIONS;
}

/** Returns a timeline that shows the peak of `poseId` at `STILL_TIME_MS`. */
function createStillTimeline(poseId: StillPoseId): Timeline {
  const timeline = { tracks: [], winks: [], idleSeed: null };
  if (poseId === 'neutral') return timeline;
  if (isReactionId(poseId)) {
    const startMs = STILL_TIME_MS - REACTIONS[poseId].peakMs;
    return { ...timeline, tracks: [{ kind: 'reaction', reactionId: poseId, startMs }] };
  }
  if (poseId === 'wink') {
    const startMs = STILL_TIME_MS - WINK_DURATION_MS / 2;
    return { ...createStillTimeline('happiness'), winks: [{ eye: 'left', startMs }] };
  }
  const track = { expressionId: poseId, holdMs: STILL_TIME_MS, isLooping: false, startMs: 0 };
  return { ...timeline, tracks: [{ kind: 'expression', ...track }] };
}

/** Returns a clip of the portrait alone, whose poster is a front view of `poseId`. */
export function createStillClip(poseId: StillPoseId, accessories: Accessories): Clip {
  return {
    durationMs: STILL_TIME_MS,
    posterMs: STILL_TIME_MS,
    timeline: createStillTimeline(poseId),
    camera: [{ tMs: 0 }],
    accessories,
    glassesLandingMs: 0,
    backdrop: { kind: 'transparent' },
    emitters: [],
    headline: null,
    captionWords: [],
  };
}

export function createStickerClip(
  design: StickerDesign,
  { glassesOn, glassesId, hatId }: Accessories,
): Clip {
  const accessories = design.glassesId
    ? { glassesOn: true, glassesId: design.glassesId, hatId }
    : { glassesOn, glassesId, hatId };
  return { ...createStillClip(design.poseId, accessories), emitters: design.emitters };
}
