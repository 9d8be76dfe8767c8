import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp, RADIANS_PER_DEGREE } from '../../math';
import { listVertices, type HeadAsset } from '../../mesh/headAsset';
import { computeEarRelief, NEUTRAL_SKIN_SHADE } from '../../mesh/skinShades';
import type { RgbaImage } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import { readColor } from '../light/faceColors';
import { sampleMask } from '../parsing/parsedPhoto';
import { SKIN } from './skinParameters';

const { ears: EARS } = SKIN;

/** The ratio of the photo to the rendered colour at one vertex, and its confidence in [0, 1]. */
interface EarSample {
  gains: Rgb;
  weight: number;
}

/** Returns, for each of `vertices`, the index in `vertices` of its mirror image. */
function findMirrorIndices({ positions }: HeadAsset, vertices: number[]): number[] {
  return vertices.map((vertex) => {
    let [nearestIndex, minDistance] = [0, Infinity];
    for (let index = 0; index < vertices.length; index++) {
      const offset = 3 * vertices[index];
      const distance =
        Math.abs(positions[offset] + positions[3 * vertex]) +
        Math.abs(positions[offset + 1] - positions[3 * vertex + 1]) +
        Math.abs(positions[offset + 2] - positions[3 * vertex + 2]);
      if (distance >= minDistance) continue;
      nearestIndex = index;
      minDistance = distance;
    }
    return nearestIndex;
  });
}

function sampleEar(
  { asset, head, photo, parsed, camera }: FittedPortrait,
  atlas: RgbaImage,
  vertex: number,
): EarSample {
  const side = Math.sign(asset.positions[3 * vertex]);
  const point = { x: head.photoPoints[2 * vertex], y: head.photoPoints[2 * vertex + 1] };
  const atlasColor = readColor(atlas, { x: asset.uvs[2 * vertex], y: asset.uvs[2 * vertex + 1] });
  const relief = computeEarRelief(asset, vertex);
  return {
    gains: readColor(photo, point).map((value, channel) =>
      clamp((value + 1) / (relief * atlasColor[channel] + 1), ...EARS.gainRange),
    ) as Rgb,
    weight:
      Number(head.visibleEarSides.includes(side)) *
      applyRamp(EARS.maskRamp, sampleMask(parsed.masks.faceSkin, point.x, point.y)) *
      applyRamp(EARS.farSideRamp, (side * camera.yaw) / RADIANS_PER_DEGREE) *
      applyRamp(EARS.frontalRamp, Math.abs(camera.yaw) / RADIANS_PER_DEGREE),
  };
}

/**
 * Writes to `shades` the factors with which the ears in `atlas` match the photo in the frontal view.
 * Their surfaces are edge-on in that view, so the atlas cannot hold the photo's pixels.
 */
export function shadeEars(shades: Uint8Array, atlas: RgbaImage, portrait: FittedPortrait): void {
  const { asset } = portrait;
  const vertices = listVertices(asset, (vertex) => asset.earWeights[vertex] > 0);
  const samples = vertices.map((vertex) => sampleEar(portrait, atlas, vertex));
  const mirrorIndices = findMirrorIndices(asset, vertices);
  vertices.forEach((vertex, index) => {
    const [own, mirror] = [samples[index], samples[mirrorIndices[index]]];
    const earWeight = asset.earWeights[vertex] / 255;
    const typicalGain = EARS.typicalGain * (asset.occlusion[vertex] / 255) ** EARS.occlusion;
    for (let channel = 0, offset = 4 * vertex; channel < 3; channel++, offset++) {
      const defaultGain = lerp(typicalGain, mirror.gains[channel], mirror.weight);
      const gain = lerp(defaultGain, own.gains[channel], own.weight);
      shades[offset] = lerp(shades[offset], NEUTRAL_SKIN_SHADE * gain, earWeight);
    }
    shades[4 * vertex + 3] *= 1 - earWeight;
  });
}
