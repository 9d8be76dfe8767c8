import type { OutputFormat, Soundtrack } from '../../../src/types/clip';

/** RGB of the top left, top right and bottom left quadrants. They expose a wrong colour matrix. */
export const QUADRANT_COLORS = [
  [220, 40, 40],
  [40, 200, 60],
  [40, 60, 220],
];

export interface SyntheticClipJobs {
  /** The bottom right quadrant changes from black to white when the speech starts. */
  encodeSyntheticClip(request: {
    encoderName: 'WebCodecs' | 'WebAssembly';
    format: OutputFormat;
    soundtrack: Soundtrack;
  }): Promise<void>;
}
