import type { FaceOutlines } from '../../../types/detection';
import { POINT_COUNTS, type Point } from '../../../types/layout';
import { clamp, lerp, smoothstep } from '../../math';
import { computeMean } from '../../raster/profile';
import { computeQuantile } from '../../statistics';
import { advanceAlongRay } from '../shape/silhouetteRays';
import type { Ellipse } from './fitEyeEllipses';
import { getLipY, type LipLine } from './traceLipLine';

// Points are in the frame of the upright face, with Y down.

/** Lengths are in radii of the expected head. */
const OUTLINES = {
  lipHeight: 0.05,
  /** The brow's height above the eye, and its half-width beyond the eye's. */
  browRise: 0.14,
  browOverhang: 0.05,
  noseHalfWidth: 0.14,
  /** The contour clears the features by this much, and the mouth by `chinHeight` where the body hides the chin. */
  featureMargin: 0.12,
  chinHeight: 0.38,
  /** A silhouette further out than this multiple of the expected contour is an ear or the body. */
  maxSilhouetteRatio: 1.3,
};

/** Fractions of the way from the eyes to the mouth, and of the nose's half-width, per nose point. */
// prettier-ignore
const NOSE_POINTS = [[0.1, 0], [0.6, 1], [0.7, 0.7], [0.75, 0], [0.7, -0.7], [0.6, -1], [0.58, 0]];

/** Fractions of the half-width, and lip heights below the line, per mouth point. */
// prettier-ignore
const MOUTH_POINTS = [
  [-1, 0], [-0.55, -0.8], [-0.2, -1], [0, -1], [0.2, -1], [0.55, -0.8], [1, 0], [0.5, 1], [0, 1.2], [-0.5, 1],
  [-0.5, 0], [0, 0], [0.5, 0], [-0.5, 0], [0, 0], [0.5, 0],
];

export interface CharacterFeatures {
  /** From left to right. */
  eyes: Ellipse[];
  /** Relative to `mouthTap`, in units of `head.radius`. */
  lipLine: LipLine;
  mouthTap: Point;
  head: Point & { radius: number };
  /** Returns the distance from the head's centre to the silhouette along a unit vector. */
  traceSilhouette(direction: Point): number;
}

function outlineEye({ x, y, radiusX, radiusY }: Ellipse): Point[] {
  // The outline has a corner at each end, so the points beside those lie nearer to them.
  return [180, 218, 270, 322, 0, 38, 90, 142].map((degrees) => ({
    x: x + radiusX * Math.cos((degrees * Math.PI) / 180),
    y: y + radiusY * Math.sin((degrees * Math.PI) / 180),
  }));
}

function outlineBrow({ x, y, radiusX, radiusY }: Ellipse, unit: number): Point[] {
  return [-1, -0.5, 0, 0.5, 1].map((ratio) => ({
    x: x + ratio * (radiusX + unit * OUTLINES.browOverhang),
    y: y - radiusY - unit * OUTLINES.browRise * (1 - 0.35 * ratio ** 2),
  }));
}

/** Returns the head without its ears: the silhouette where that is near, and a smooth curve elsewhere. */
function outlineContour(
  { head, traceSilhouette }: CharacterFeatures,
  features: Point[],
  lipY: number,
): Point[] {
  const count = POINT_COUNTS.contour;
  const directions = Array.from({ length: count }, (_, index) => ({
    x: Math.sin((2 * Math.PI * index) / count),
    y: -Math.cos((2 * Math.PI * index) / count),
  }));
  const chinRadius = lipY - head.y + OUTLINES.chinHeight * head.radius;
  const silhouette = directions.map(traceSilhouette);
  const upperRadii = silhouette.filter((_, index) => directions[index].y < 0.2);
  const skullRadius = clamp(computeQuantile(upperRadii, 0.4), head.radius, 1.4 * head.radius);
  const radii = directions.map(({ y }, index) => {
    const expected = lerp(skullRadius, chinRadius, smoothstep(0, 1, y));
    const maxRadius = expected * OUTLINES.maxSilhouetteRatio;
    const mirrored = silhouette[(count - index) % count];
    if (silhouette[index] < maxRadius) return silhouette[index];
    return mirrored < maxRadius ? Math.max(mirrored, expected) : expected;
  });
  return directions.map((direction, index) => {
    const neighbors = [-1, 0, 1].map((offset) => radii[(index + offset + count) % count]);
    const reaches = features.map(
      ({ x, y }) => (x - head.x) * direction.x + (y - head.y) * direction.y,
    );
    const radius = Math.max(
      computeMean(neighbors),
      Math.max(...reaches) + OUTLINES.featureMargin * head.radius,
    );
    return advanceAlongRay(head, direction, radius);
  });
}

/** Returns all outlines. The nose lies between the eyes and the mouth, and the contour encloses them. */
export function createCharacterOutlines(features: CharacterFeatures): FaceOutlines {
  const { eyes, lipLine, mouthTap, head } = features;
  const unit = head.radius;
  const mouth = MOUTH_POINTS.map(([ratio, drop], index) => ({
    x: mouthTap.x + unit * (lipLine.x + ratio * lipLine.halfWidth),
    y:
      mouthTap.y +
      unit *
        (getLipY(lipLine, ratio * lipLine.halfWidth) +
          drop * OUTLINES.lipHeight +
          (drop > 0 || index > 12 ? lipLine.gap * (1 - ratio ** 2) : 0)),
  }));
  const nose = NOSE_POINTS.map(([ratio, side]) => ({
    x: lerp((eyes[0].x + eyes[1].x) / 2, mouth[11].x, ratio) + side * unit * OUTLINES.noseHalfWidth,
    y: lerp((eyes[0].y + eyes[1].y) / 2, mouth[11].y, ratio),
  }));
  const [eyeR, eyeL] = eyes.map(outlineEye);
  const [browR, browL] = eyes.map((eye) => outlineBrow(eye, unit));
  const contour = outlineContour(features, [...eyes, ...mouth], mouth[14].y);
  return { eyeL, eyeR, browL, browR, nose, mouth, contour };
}
