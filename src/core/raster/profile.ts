import { clamp, lerp } from '../math';

// A profile is a one-dimensional signal. Its filters clamp at both ends.

function readWindow(profile: number[], index: number, radius: number): number[] {
  return Array.from(
    { length: 2 * radius + 1 },
    (_, offset) => profile[clamp(index + offset - radius, 0, profile.length - 1)],
  );
}

/** Returns the linear interpolation of `profile` at the fractional index `position`. */
export function sampleProfile(profile: readonly number[], position: number): number {
  const index = Math.floor(clamp(position, 0, profile.length - 2));
  return lerp(profile[index], profile[index + 1], clamp(position - index, 0, 1));
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value / values.length, 0);
}

/** Removes spikes and dips of up to `radius` samples with a median filter, then blurs. */
export function smoothProfile(profile: number[], radius: number): number[] {
  const medians = profile.map(
    (_, index) =>
      readWindow(profile, index, radius).sort((first, second) => first - second)[radius],
  );
  return medians.map((_, index) => computeMean(readWindow(medians, index, Math.ceil(radius / 2))));
}
