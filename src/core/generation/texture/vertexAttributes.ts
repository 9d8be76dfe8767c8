import { clampToLids, type EyeAppearance } from '../features/measureEye';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import type { PhotoSamples } from './colorFill';
import { ATTRIBUTE, ATTRIBUTE_COUNT } from './layers';

/** Returns the attributes of each vertex, with those of the photo layer set. */
export function createAttributes({ surface, weights, gains }: PhotoSamples): Float32Array {
  const attributes = new Float32Array(weights.length * ATTRIBUTE_COUNT);
  for (let vertex = 0, start = 0; vertex < weights.length; vertex++, start += ATTRIBUTE_COUNT) {
    attributes[start + ATTRIBUTE.viewX] = surface.viewPoints[vertex * 2];
    attributes[start + ATTRIBUTE.viewY] = surface.viewPoints[vertex * 2 + 1];
    attributes[start + ATTRIBUTE.photoWeight] = weights[vertex];
    attributes[start + ATTRIBUTE.gain] = gains[vertex];
  }
  return attributes;
}

/** Sets the skin layer's attributes from `skinFill`, and keeps the eyeballs' image off the lids. */
export function setSkinAttributes(
  attributes: Float32Array,
  { parts }: HeadAsset,
  skinFill: Float32Array,
  eyes: EyeAppearance[],
): void {
  for (let vertex = 0, start = 0; vertex < parts.length; vertex++, start += ATTRIBUTE_COUNT) {
    for (let channel = 0; channel < 3; channel++) {
      attributes[start + ATTRIBUTE.skinColor + channel] = skinFill[vertex * 4 + channel];
    }
    attributes[start + ATTRIBUTE.skinContrast] = skinFill[vertex * 4 + 3];
    if (parts[vertex] !== HEAD_PART.skin) continue;
    const x = attributes[start + ATTRIBUTE.viewX];
    const y = attributes[start + ATTRIBUTE.viewY];
    attributes[start + ATTRIBUTE.viewY] = clampToLids(eyes[0], x, clampToLids(eyes[1], x, y));
  }
}
