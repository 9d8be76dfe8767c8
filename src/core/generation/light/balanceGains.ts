import { applyRamp, clamp } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import { blurField } from '../../raster/blur';
import { extendFields } from '../../raster/field';
import { computeLuma, NOISE_LUMA } from '../../raster/image';
import { mirrorVectors, projectMesh } from '../camera/projectMesh';
import { mapCropToFrame, sampleMask, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { FaceShape } from '../shape/faceShape';
import type { FittedHead } from '../shape/fitShape';
import { readColor } from './faceColors';
import { LIGHT } from './lightParameters';

/**
 * Returns red, green and blue gains over the portrait frame that move mirrored points of the face
 * towards their mean, which keeps the skin tone; null if the two sides are lit evenly enough.
 */
export function estimateBalanceGains(
  asset: HeadAsset,
  { photo, masks }: ParsedPhoto,
  { camera }: FaceShape,
  head: FittedHead,
): Float32Array[] | null {
  const {
    gridSize,
    blurRadius,
    reachRadius,
    reachRamp,
    minFacing,
    imbalanceRamp,
    maxStrength,
    gainRange,
  } = LIGHT.balance;
  const [positions, normals] = [head.positions, head.normals].map(mirrorVectors);
  const sides = [head, projectMesh(camera, positions, normals)];
  // The colours of each cell, then those of its mirror image.
  const [weights, ...colors] = Array.from({ length: 7 }, () => new Float32Array(gridSize ** 2));
  let [sampleCount, logRatioSum] = [1, 0];
  asset.parts.forEach((part, vertex) => {
    const isFace =
      part === HEAD_PART.skin && asset.neckWeights[vertex] + asset.earWeights[vertex] === 0;
    if (!isFace || sides.some(({ facings }) => facings[vertex] < minFacing)) return;
    const points = sides.map(({ photoPoints }) => ({
      x: photoPoints[vertex * 2],
      y: photoPoints[vertex * 2 + 1],
    }));
    const [column, row] = [points[0].x, points[0].y].map((value) =>
      Math.floor(mapCropToFrame(value) * gridSize),
    );
    const cell = row * gridSize + column;
    if (weights[cell] !== 0 || points.some(({ x, y }) => sampleMask(masks.faceSkin, x, y) < 0.9))
      return;
    weights[cell] = 1;
    const [ownLuma, mirrorLuma] = points.map((point, side) => {
      const color = readColor(photo, point);
      color.forEach((value, channel) => (colors[side * 3 + channel][cell] = value + NOISE_LUMA));
      return computeLuma(...color) + NOISE_LUMA;
    });
    logRatioSum += Math.sign(positions[vertex * 3]) * Math.log(ownLuma / mirrorLuma);
    sampleCount++;
  });
  const strength = maxStrength * applyRamp(imbalanceRamp, Math.abs(logRatioSum) / sampleCount);
  if (strength === 0) return null;

  const means = extendFields(colors, weights, blurRadius);
  const proximity = blurField(weights, reachRadius, 2);
  return [0, 1, 2].map((channel) =>
    proximity.map((value, cell) => {
      const excess = (means[3 + channel][cell] / means[channel][cell] - 1) / 2;
      return 1 + (clamp(1 + excess * strength, ...gainRange) - 1) * applyRamp(reachRamp, value);
    }),
  );
}
