import { Color, SRGBColorSpace } from 'three';
import { computeBounds } from '../../core/layout/geometry';
import { clamp, smoothstep } from '../../core/math';
import type { Spectacles } from '../../core/mesh/spectacles';
import type { Point } from '../../types/layout';
import { FRAME_DESIGNS, type FrameDesign } from './frameDesigns';
import { HINGE_Y, type GlassesFit } from './glassesFit';

/** What a frontal photo does not measure, in head space units or as a factor of the rim's width. */
const FRAME = {
  endPieceLength: 0.025,
  bridgeArch: 0.012,
  minHalfDepth: 0.008,
  maxHalfDepth: 0.02,
  templeRatio: 1.5,
  flareRatio: 0.6,
  /** The photo already has the reflections of the frame and of clear lenses. */
  roughness: 0.5,
  clearLensRoughness: 0.8,
  darkLensAlpha: 0.97,
};

function findNearestAtHeight(points: Point[], y: number): Point {
  return points.reduce((nearest, point) =>
    Math.abs(point.y - y) < Math.abs(nearest.y - y) ? point : nearest,
  );
}

/** Returns the design of the person's own spectacles, and `headFit` adjusted to their size. */
export function designOwnSpectacles(
  { rim, rimHalfWidths, rimColors, bridge, hingeY, lensColor }: Spectacles,
  headFit: GlassesFit,
): { design: FrameDesign; fit: GlassesFit } {
  const { minX, maxX, minY, maxY } = computeBounds(rim);
  const halfWidth = maxX + FRAME.endPieceLength;
  const originY = hingeY - HINGE_Y * halfWidth;
  const scalePoint = ({ x, y }: Point): number[] => [x / halfWidth, (y - originY) / halfWidth];
  const [innerPoints, outerPoints] = [-1, 1].map((side) =>
    rim.filter(({ x }) => side * (2 * x - minX - maxX) > 0),
  );
  const [endX, endY] = scalePoint(findNearestAtHeight(innerPoints, bridge.y - FRAME.bridgeArch));
  const [bottomColor, topColor, darkColor] = [...rimColors, lensColor ?? [0, 0, 0]].map(
    ([red, green, blue]) => new Color().setRGB(red / 255, green / 255, blue / 255, SRGBColorSpace),
  );
  const clearLens = FRAME_DESIGNS.round.lens;
  return {
    fit: {
      ...headFit,
      halfWidth,
      center: { x: headFit.center.x, y: headFit.center.y + originY },
      earTopY: headFit.earTopY - originY,
    },
    design: {
      rimKnots: rim.flatMap(scalePoint),
      rimHalfWidths,
      hingeFlare: FRAME.flareRatio * rimHalfWidths[1],
      rimHalfDepth: clamp(rimHalfWidths[1], FRAME.minHalfDepth, FRAME.maxHalfDepth),
      bridges: [
        { centerY: (bridge.y - originY) / halfWidth, endX, endY, radius: bridge.halfHeight },
      ],
      hingeStartX: findNearestAtHeight(outerPoints, hingeY).x / halfWidth,
      templeHalfHeight: FRAME.templeRatio * Math.max(FRAME.minHalfDepth, rimHalfWidths[1]),
      finish: {
        color: topColor.getHex(),
        metalness: 0,
        roughness: FRAME.roughness,
        getColor: ({ y }) =>
          bottomColor.clone().lerp(topColor, smoothstep(minY, (minY + maxY) / 2, y + originY)),
      },
      lens: lensColor
        ? {
            ...clearLens,
            color: darkColor.getHex(),
            alphas: [FRAME.darkLensAlpha, FRAME.darkLensAlpha],
          }
        : { ...clearLens, roughness: FRAME.clearLensRoughness, alphas: [0, 0] },
    },
  };
}
