import sharp from 'sharp';
import { HEAD_UNITS_PER_PHOTO } from '../../../src/constants/headSpace';
import { FACE_GUIDE } from '../../../src/constants/limits';
import { sampleMouthOpening, sampleOutline } from '../../../src/core/layout/outline';
import { HEAD_PART } from '../../../src/core/mesh/headAsset';
import { sampleImage } from '../../../src/core/raster/image';
import { generateHead } from '../../support/generateHead';
import { asset, createGenericFit, genericHead } from './headFixtures';
import { createParsedPhoto } from '../../support/parsedPhoto';

const SKIN = [190, 140, 115];
const HAIR = [40, 28, 22];
const BACKGROUND = '#30c0f0';
const PORTRAIT_SIZE = 512;

/** SVG shapes in head space. */
export const SHAPES = {
  shortHair: '<path d="M-0.85 0.1 A0.85 1.2 0 0 0 0.85 0.1 H0.68 Q0.7 0.7 0 0.7 T-0.68 0.1Z"/>',
  longHair:
    '<path d="M-1 -1.4 V0.1 A1 1.2 0 0 0 1 0.1 V-1.4 H0.5 L0.7 -0.3 Q0.75 0.7 0 0.7 T-0.7 -0.3 L-0.5 -1.4Z"/>',
  fringe: '<rect x="-0.7" y="0.3" width="1.4" height="0.45"/>',
};

/** Draws a flat-coloured portrait and its person mask, and returns the head generated from them. */
export async function generatePortraitHead({
  fit = createGenericFit(),
  hair = '',
  skin = SKIN,
  clothing = [240, 240, 240],
  overlay = '',
  getGain = (_x: number) => 1,
  hasMask = true,
  background = BACKGROUND,
  /** Shapes behind the person that the mask includes. */
  underlay = '',
} = {}) {
  const [eyeL, eyeR, browL, browR, , mouth, contour] = fit.featureGroups;
  const drawOutline = (points, style) =>
    `<polyline points="${points.flatMap(({ x, y }) => [x, y])}" ${style}/>`;
  const scale = 1 / HEAD_UNITS_PER_PHOTO;
  const drawInHeadSpace = (shapes, color = skin) =>
    `<g fill="rgb(${color})" transform="matrix(${scale} 0 0 ${-scale} 0.5 ${FACE_GUIDE.eyeLineY})">${shapes}</g>`;
  const svg =
    Buffer.from(`<svg width="${PORTRAIT_SIZE}" height="${PORTRAIT_SIZE}" viewBox="0 0 1 1">
    ${drawInHeadSpace(underlay)}
    ${drawInHeadSpace('<path d="M-2 -2 V-1.4 L0 -0.85 L2 -1.4 V-2Z"/>', clothing)}
    ${drawInHeadSpace('<rect x="-0.48" y="-1.4" width="0.96" height="1"/><ellipse cy="0.1" rx="0.73" ry="1"/>')}
    ${drawOutline(sampleOutline(contour), `fill="rgb(${skin})"`)}
    ${drawOutline(sampleOutline(mouth), 'fill="#a04848"')}
    ${fit.hasOpenMouth ? drawOutline(sampleMouthOpening(mouth), 'fill="#fff"') : ''}
    ${[eyeL, eyeR].map((eye) => `${drawOutline(sampleOutline(eye), 'fill="#c8c0b8"')}<circle cx="${eye.centerX}" cy="${eye.centerY}" r="0.014"/>`)}
    ${[browL, browR].map((brow) => drawOutline(brow.points, `fill="none" stroke="rgb(${HAIR})" stroke-width="0.014"`))}
    ${drawInHeadSpace(hair, HAIR)}${drawInHeadSpace(overlay)}
  </svg>`);
  const pixels = await sharp(svg).flatten({ background }).ensureAlpha().raw().toBuffer();
  const data = Uint8ClampedArray.from(
    pixels,
    (value, offset) => value * getGain(((offset / 4) % PORTRAIT_SIZE) / PORTRAIT_SIZE),
  );
  const drawing = await sharp(svg).ensureAlpha().raw().toBuffer();
  const photo = { data, width: PORTRAIT_SIZE, height: PORTRAIT_SIZE };
  const parsed = createParsedPhoto(photo, (x, y) => {
    const offset = (((y * PORTRAIT_SIZE) | 0) * PORTRAIT_SIZE + ((x * PORTRAIT_SIZE) | 0)) * 4;
    const hasColor = (color) => color.every((value, index) => drawing[offset + index] === value);
    if (!hasMask || drawing[offset + 3] < 128) return null;
    return hasColor(HAIR) ? 'hair' : hasColor(clothing) ? 'clothes' : 'faceSkin';
  });
  return generateHead(genericHead, { parsed, fit });
}

export function sampleAtlas(atlas, u, v) {
  const color = new Float64Array(3);
  sampleImage(atlas, u, v, color);
  return [...color];
}

/** Returns the colours of the skin vertices whose generic position satisfies `predicate`. */
export function readSkinColors(atlas, predicate = (_x, _y, _z) => true) {
  const colors = [...asset.parts.keys()]
    .filter(
      (vertex) =>
        asset.parts[vertex] === HEAD_PART.skin &&
        predicate(...asset.positions.subarray(vertex * 3, vertex * 3 + 3)),
    )
    .map((vertex) => sampleAtlas(atlas, asset.uvs[vertex * 2], asset.uvs[vertex * 2 + 1]));
  expect(colors.length).toBeGreaterThan(0);
  return colors;
}
