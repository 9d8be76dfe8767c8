import type { ScheduledSpeech } from '../../../src/types/export';

/** RGB of the top left, top right and bottom left quadrants. They expose a wrong colour matrix. */
export const QUADRANT_COLORS = [
  [220, 40, 40],
  [40, 200, 60],
  [40, 60, 220],
];

export interface SyntheticClipJobs {
  /** The bottom right quadrant changes from black to white at `speech.startMs`. */
  encodeSyntheticClip(request: {
    encoderName: 'WebCodecs' | 'WebAssembly';
    durationS: number;
    speech: ScheduledSpeech;
  }): Promise<void>;
}
