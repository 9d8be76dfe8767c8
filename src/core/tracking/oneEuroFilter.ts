import { lerp } from '../math';

export interface FilterSettings {
  /** The cutoff frequency of a constant signal. */
  minCutoffHz: number;
  /** The rise of the cutoff in Hz per unit of the signal per second. */
  speedGain: number;
}

/** An `intervalS` of Infinity restarts the filter at `value`, and 0 holds its output. */
export type SignalFilter = (value: number, intervalS: number) => number;

const SPEED_CUTOFF_HZ = 2;

function getSmoothingRatio(cutoffHz: number, intervalS: number): number {
  return 1 / (1 + 1 / (2 * Math.PI * cutoffHz * intervalS));
}

/** Returns a low-pass filter whose cutoff rises with the signal's speed: the One Euro filter. */
export function createOneEuroFilter({ minCutoffHz, speedGain }: FilterSettings): SignalFilter {
  let output = 0;
  let speed = 0;
  return (value, intervalS) => {
    if (intervalS <= 0) return output;
    const speedRatio = getSmoothingRatio(SPEED_CUTOFF_HZ, intervalS);
    speed = lerp(speed, (value - output) / intervalS, speedRatio);
    const cutoffHz = minCutoffHz + speedGain * Math.abs(speed);
    output = lerp(output, value, getSmoothingRatio(cutoffHz, intervalS));
    return output;
  };
}
