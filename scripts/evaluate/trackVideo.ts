import { setGaze } from '../../src/core/animation/gaze';
import { createNeutralPose } from '../../src/core/animation/pose';
import { createWeightArray, MORPH_TARGET_NAMES } from '../../src/data/morphTargets';
import type { Base64 } from '../../src/types/binary';
import type { TrackedPose } from '../../src/types/tracking';
import { openMediaWorker } from '../support/mediaWorker';

export interface TimedPose {
  tMs: number;
  pose: TrackedPose | null;
}

export interface VideoTrackingJobs {
  trackVideo(data: Base64): Promise<TimedPose[]>;
}

/** In a report, pitch is positive upwards and roll towards the left shoulder. */
function createReportRow({ tMs, pose }: TimedPose): object {
  if (!pose) return { tMs, weights: null };
  const rigPose = { ...createNeutralPose(), morphWeights: createWeightArray(pose.weights) };
  setGaze(rigPose, pose.gazeYaw, pose.gazePitch);
  const weights = Object.fromEntries(
    MORPH_TARGET_NAMES.map((name, index) => [name, Number(rigPose.morphWeights[index].toFixed(4))]),
  );
  return { tMs, yaw: pose.yaw, pitch: -pose.pitch, roll: -pose.roll, weights };
}

/** Returns one unmirrored pose per frame of an MP4 file. */
export async function trackVideoFile(data: Base64): Promise<{ report: object; summary: string }> {
  const { mediaWorker, close } = await openMediaWorker<VideoTrackingJobs>({
    entryPoint: 'scripts/evaluate/trackingPage.ts',
  });
  const poses = await mediaWorker.trackVideo(data).finally(close);
  return {
    report: poses.map(createReportRow),
    summary: `frameCount=${poses.length} trackedCount=${poses.filter(({ pose }) => pose).length}`,
  };
}
