import { clamp, lerp } from '../../math';
import { smoothProfile } from '../../raster/profile';
import type { Point } from '../../../types/layout';
import { excludeEarRays, listRayDirections, sampleFan } from '../shape/silhouetteRays';
import { NO_DEPTH, type BodySurface } from './bodySurface';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, getCellAt, getViewX, getViewY, GRID_SIZE } from './viewGrid';

const { completion: COMPLETION, outline: OUTLINE } = HAIR;

/** Fields over the view grid. */
type CoverFields = Record<
  'cover' | 'headwear' | 'exposed' | 'background' | 'pictureDistances',
  Float32Array
>;

/** The cover's outline along a ray from the head's origin. */
interface OutlineRay {
  skullRadius: number;
  /** Where the picture's part of the cover ends; 0 without cover. */
  coverRadius: number;
  isCloth: boolean;
  /** True if the ray leaves the picture before it leaves the skull and its cover. */
  isCropped: boolean;
}

function traceOutline(fields: CoverFields, { depths }: BodySurface, { x, y }: Point): OutlineRay {
  const ray = { skullRadius: 0, coverRadius: 0, isCloth: false, isCropped: false };
  let pictureRadius = 0;
  for (let radius = 0; radius < COMPLETION.maxRadius; radius += OUTLINE.rayStep) {
    const cell = getCellAt(radius * x, radius * y);
    if (depths[cell] > NO_DEPTH) ray.skullRadius = radius;
    if (fields.pictureDistances[cell] < COMPLETION.inset) continue;
    pictureRadius = radius;
    const gapLength = radius - Math.max(ray.coverRadius, ray.skullRadius);
    if (fields.cover[cell] < 0.5 || gapLength > COMPLETION.maxGap) continue;
    ray.coverRadius = radius;
    ray.isCloth = fields.headwear[cell] > fields.cover[cell] / 2;
  }
  ray.isCropped =
    pictureRadius < Math.max(ray.coverRadius, ray.skullRadius) + COMPLETION.edgeMargin;
  return ray;
}

/** Returns the fan of `values` with those of cropped rays interpolated from the nearest others. */
function interpolateCroppedRays(rays: OutlineRay[], values: number[], fallback: number): number[] {
  const knownIndices = [...rays.keys()].filter((index) => !rays[index].isCropped);
  return values.map((_, index) => {
    if (knownIndices.length === 0) return fallback;
    const start = knownIndices.filter((known) => known <= index).pop() ?? knownIndices[0];
    const end = knownIndices.find((known) => known >= index) ?? start;
    return lerp(values[start], values[end], (index - start) / (end - start || 1));
  });
}

/**
 * Continues `fields` past the picture's edges. Above the eyes, an arc joins the points at which the
 * outline leaves the picture. Below them, hair hangs down and tapers.
 */
export function completeCover(fields: CoverFields, body: BodySurface): void {
  const { cover, headwear, exposed, background, pictureDistances } = fields;
  const directions = listRayDirections(1);
  const rays = directions.map((direction) => traceOutline(fields, body, direction));
  const skullRadii = smoothProfile(excludeEarRays(rays.map((ray) => ray.skullRadius)), 2);
  const thicknesses = interpolateCroppedRays(
    rays,
    rays.map(({ coverRadius }, index) => Math.max(0, coverRadius - skullRadii[index])),
    COMPLETION.defaultThickness,
  );
  const radii = smoothProfile(
    rays.map((ray, index) => {
      // Cloth does not hang below the fan, so its completion tapers towards the lowest rays.
      const limit = ray.isCloth ? ray.coverRadius + directions[index].y ** 2 : Infinity;
      return clamp(skullRadii[index] + thicknesses[index], ray.coverRadius, limit);
    }),
    2,
  );
  const opacities = interpolateCroppedRays(
    rays,
    rays.map(({ coverRadius }) => Math.sign(coverRadius)),
    1,
  ).map((opacity, index) => Math.max(opacity, Math.sign(rays[index].coverRadius)));
  const clothWeights = rays.map(({ isCloth }) => Number(isCloth));
  // A ray that leaves the picture on the forehead meets the hairline further out.
  const innerRadii = rays.map(({ coverRadius, skullRadius }) =>
    coverRadius > 0 ? 0 : COMPLETION.hairlineRatio * skullRadius,
  );
  const readHair = (cell: number): number => cover[cell] - headwear[cell];
  const maxRadius = Math.max(...radii) + 1 / CELLS_PER_UNIT;

  for (let row = 0, cell = 0; row < GRID_SIZE; row++) {
    const y = getViewY(row);
    for (let column = 0; column < GRID_SIZE; column++, cell++) {
      if (pictureDistances[cell] >= COMPLETION.inset) continue;
      if (y < 0) {
        const above = cell - GRID_SIZE;
        const mean = (readHair(above - 1) + readHair(above) + readHair(above + 1)) / 3;
        // Hair must not spread onto the part of the chest that the picture shows uncovered.
        exposed[cell] = Math.max(exposed[cell], exposed[above]);
        cover[cell] = Math.max(
          cover[cell],
          COMPLETION.hangingDecay * Math.min(mean, 1 - exposed[cell]),
        );
        continue;
      }
      const x = getViewX(column);
      const radius = Math.sqrt(x * x + y * y);
      const inside =
        radius > maxRadius
          ? 0
          : clamp(0.5 + (sampleFan(radii, x, y) - radius) * CELLS_PER_UNIT, 0, 1);
      background[cell] = 1 - inside;
      const isCovered = inside > 0 && radius > sampleFan(innerRadii, x, y);
      cover[cell] = isCovered ? inside * sampleFan(opacities, x, y) : 0;
      headwear[cell] = isCovered ? cover[cell] * sampleFan(clothWeights, x, y) : 0;
    }
  }
}
