import { sampleEnvelope } from './curves';
import type { TrackPose } from './pose';
import { SWITCH_BLEND_MS, SWITCH_MORPH_MS } from './timing';

/** Adds the Switch morph at `elapsedMs` since the start of its track. */
export function addSwitchPose(pose: TrackPose, elapsedMs: number): void {
  const halfMorphMs = SWITCH_MORPH_MS / 2;
  pose.switchWeight +=
    sampleEnvelope(elapsedMs, SWITCH_BLEND_MS, SWITCH_MORPH_MS, SWITCH_BLEND_MS) -
    sampleEnvelope(elapsedMs - SWITCH_BLEND_MS, halfMorphMs, 0, halfMorphMs);
}
