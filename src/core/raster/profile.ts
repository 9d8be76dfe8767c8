import { clamp, lerp } from '../math';

// A profile is a one-dimensional signal. Its filters clamp at both ends.

function readWindow(profile: number[], index: number, window: Float64Array): Float64Array {
  const radius = window.length >> 1;
  for (let offset = 0; offset < window.length; offset++)
    window[offset] = profile[clamp(index + offset - radius, 0, profile.length - 1)];
  return window;
}

/** Returns the linear interpolation of `profile` at the fractional index `position`. */
export function sampleProfile(profile: readonly number[], position: number): number {
  const index = Math.floor(clamp(position, 0, profile.length - 2));
  return lerp(profile[index], profile[index + 1], clamp(position - index, 0, 1));
}

export function computeMean(values: ArrayLike<number>): number {
  let mean = 0;
  for (let index = 0; index < values.length; index++) mean += values[index] / values.length;
  return mean;
}

/** Removes spikes and dips of up to `radius` samples with a median filter, then blurs. */
export function smoothProfile(profile: number[], radius: number): number[] {
  const [medianWindow, meanWindow] = [radius, Math.ceil(radius / 2)].map(
    (reach) => new Float64Array(2 * reach + 1),
  );
  const medians = profile.map(
    (_, index) => readWindow(profile, index, medianWindow).sort()[radius],
  );
  return medians.map((_, index) => computeMean(readWindow(medians, index, meanWindow)));
}
