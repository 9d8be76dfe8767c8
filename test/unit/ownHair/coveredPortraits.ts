import sharp from 'sharp';
import { HEAD_UNITS_PER_PHOTO } from '../../../src/constants/headSpace';
import { FACE_GUIDE } from '../../../src/constants/limits';
import {
  FRAME_SCALE,
  mapCropToFrame,
  MASK_SIZE,
} from '../../../src/core/generation/parsing/parsedPhoto';

/** The portraits are flat drawings in which a pixel's colour is its class. */
export const COLORS = {
  hair: [60, 30, 20],
  faceSkin: [190, 140, 115],
  bodySkin: [180, 130, 105],
  clothes: [30, 140, 40],
  accessory: [220, 30, 30],
};
export const BACKGROUND = [40, 190, 240];

const drawShapes = (name, shapes) => `<g fill="rgb(${COLORS[name]})">${shapes}</g>`;
const drawPath = (name, path) => drawShapes(name, `<path fill-rule="evenodd" d="${path}"/>`);
const drawEllipse = (name, x, y, radiusX, radiusY = radiusX) =>
  drawShapes(name, `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"/>`);

const SHORT_HAIR = drawPath(
  'hair',
  'M-0.84 0.1 A0.84 1.15 0 0 0 0.84 0.1 H0.68 Q0.7 0.7 0 0.7 T-0.68 0.1Z',
);
const THIN_SIDES = drawPath(
  'hair',
  'M-0.76 0 Q-0.8 1.3 0 1.3 T0.76 0 H0.66 Q0.7 0.7 0 0.7 T-0.66 0Z',
);
const SIDE_STRIPS = '<path d="M-0.76 0 H-0.66 L-0.6 0.5 H-0.74Z M0.76 0 H0.66 L0.6 0.5 H0.74Z"/>';
const FACE_OPENING = 'M0 0.6 A0.64 0.86 0 0 0 0 -1.12 A0.64 0.86 0 0 0 0 0.6Z';
const DRAPE = drawPath(
  'clothes',
  `M-1.2 -1.9 L-0.8 -1 L-0.88 0.1 A0.88 1.15 0 0 0 0.88 0.1 L0.8 -1 L1.2 -1.9Z ${FACE_OPENING}`,
);
const CAP = drawPath('accessory', 'M-0.87 0.25 A0.87 1.05 0 0 0 0.87 0.25 Q0 0.65 -0.87 0.25Z');

/** SVG in head space: `behind` the body, `over` the face, and a `shade` that changes no class. */
export const COVERS = {
  bald: {},
  short: { over: SHORT_HAIR },
  afro: { behind: drawEllipse('hair', 0, 0.5, 1.35, 1.25), over: SHORT_HAIR },
  bun: { behind: drawEllipse('hair', 0, 1.55, 0.38), over: SHORT_HAIR },
  puffs: {
    behind: drawEllipse('hair', -1, 1.1, 0.45) + drawEllipse('hair', 1, 1.1, 0.45),
    over: SHORT_HAIR,
  },
  long: {
    over: drawPath(
      'hair',
      'M-1.05 -2.6 V0.1 A1.05 1.2 0 0 0 1.05 0.1 V-2.6 H0.5 V-1 L0.68 -0.3 Q0.72 0.7 0 0.7 T-0.68 -0.3 L-0.5 -1 V-2.6Z',
    ),
  },
  sidesOnly: {
    over: drawPath('hair', 'M0.64 0 H0.84 L0.78 0.55 H0.6Z M-0.64 0 H-0.84 L-0.78 0.55 H-0.6Z'),
  },
  fade: { over: drawPath('hair', 'M-0.6 0.68 Q-0.65 1.3 0 1.3 T0.6 0.68Z') },
  paleSides: { over: THIN_SIDES, shade: drawShapes('bodySkin', SIDE_STRIPS) },
  greySides: {
    over: THIN_SIDES,
    shade: `${THIN_SIDES.replace(/fill="[^"]+"/, 'fill="rgb(120,120,120)"')}<g fill="rgb(140,140,140)">${SIDE_STRIPS}</g>`,
  },
  ponytail: { behind: drawEllipse('hair', 0.6, -1, 0.2, 0.55), over: SHORT_HAIR },
  tucked: {
    behind: drawPath('hair', 'M-1.15 -1.6 V0.1 A1.15 1.2 0 0 0 1.15 0.1 V-1.6Z'),
    over: SHORT_HAIR,
  },
  sweptAside: { behind: drawEllipse('hair', 0.85, -0.4, 0.6, 1.2), over: SHORT_HAIR },
  windblown: { behind: drawEllipse('hair', 1.5, -0.4, 1.2, 0.6), over: SHORT_HAIR },
  tuft: { over: SHORT_HAIR + drawPath('hair', 'M0.3 1.1 L0.52 1.85 L0.64 1.8 L0.45 1Z') },
  rearBun: { behind: drawEllipse('hair', -1.15, 0.6, 0.4), over: SHORT_HAIR },
  closeNeighbour: { behind: drawEllipse('hair', 1.4, -0.6, 0.38, 0.8), over: SHORT_HAIR },
  neighbour: { behind: drawEllipse('hair', 1.6, -1, 0.4, 0.8), over: SHORT_HAIR },
  headphones: {
    over:
      drawPath('accessory', 'M-0.82 0 A0.82 1.16 0 0 0 0.82 0 H0.75 A0.75 1.09 0 0 1 -0.75 0Z') +
      drawEllipse('accessory', -0.82, -0.2, 0.14, 0.35) +
      drawEllipse('accessory', 0.82, -0.2, 0.14, 0.35),
  },
  beanie: { over: CAP },
  cap: {
    over: SHORT_HAIR + CAP,
    shade: '<rect x="-0.6" y="0.1" width="1.2" height="0.34" opacity="0.55"/>',
  },
  brimmedHat: {
    over:
      SHORT_HAIR +
      drawPath('accessory', 'M-0.88 0.5 L-0.7 1.5 H0.7 L0.88 0.5Z') +
      drawEllipse('accessory', 0, 0.58, 1.6, 0.12),
  },
  turban: {
    over: drawPath(
      'accessory',
      'M-0.7 -0.4 Q-1.2 -0.3 -1.1 0.7 Q-0.9 1.6 0 1.6 Q0.9 1.6 1.1 0.7 Q1.2 -0.3 0.7 -0.4 Q0.65 0.3 0 0.68 Q-0.65 0.3 -0.7 -0.4Z',
    ),
  },
  beanieWithLogo: { over: CAP, shade: drawEllipse('clothes', 0, 0.85, 0.25, 0.18) },
  printedWrap: {
    over: CAP,
    shade: `<defs><pattern id="print" width="0.24" height="1" patternUnits="userSpaceOnUse">${drawShapes('clothes', '<rect width="0.12" height="1"/>')}</pattern></defs>${CAP.replace(/fill="[^"]+"/, 'fill="url(#print)"')}`,
  },
  headscarf: { over: DRAPE },
  shadedHood: {
    over: DRAPE,
    shade: `<path fill-rule="evenodd" opacity="0.6" d="M-1.2 -1.45 V1.4 H1.2 V-1.45Z ${FACE_OPENING}"/>`,
  },
};

const BODY =
  drawPath(
    'clothes',
    'M-2.2 -4 V-2.3 Q-2.1 -1.8 -1.5 -1.7 L0 -1.1 L1.5 -1.7 Q2.1 -1.8 2.2 -2.3 V-4Z',
  ) +
  drawEllipse('bodySkin', 0, -1, 0.52, 0.6) +
  drawEllipse('faceSkin', 0, 0, 0.75, 1.1) +
  drawEllipse('faceSkin', 0, -0.18, 0.88, 0.42);

/** Returns the `ParsedPhoto` of a generic head that wears `cover`. The picture ends at `topY`. */
export async function drawCoveredPortrait({ behind = '', over = '', shade = '' }, topY = Infinity) {
  const scale = 1 / (FRAME_SCALE * HEAD_UNITS_PER_PHOTO);
  const originY = mapCropToFrame(FACE_GUIDE.eyeLineY);
  const drawFrame = (extraShapes) =>
    sharp(
      Buffer.from(`<svg width="${MASK_SIZE}" height="${MASK_SIZE}" viewBox="0 0 1 1" shape-rendering="crispEdges">
        <rect width="1" height="1" fill="rgb(${BACKGROUND})"/>
        <g transform="matrix(${scale} 0 0 ${-scale} 0.5 ${originY})">${behind}${BODY}${over}${extraShapes}</g>
      </svg>`),
    ).raw();
  const cropSize = MASK_SIZE / FRAME_SCALE;
  const margin = (MASK_SIZE - cropSize) / 2;
  const [labels, frame, crop] = await Promise.all([
    drawFrame('').toBuffer(),
    drawFrame(shade).toBuffer(),
    drawFrame(shade)
      .extract({ left: margin, top: margin, width: cropSize, height: cropSize })
      .toBuffer(),
  ]);
  const firstCell = Math.max(0, Math.round((originY - topY * scale) * MASK_SIZE)) * MASK_SIZE;
  const createMask = (isSelected) =>
    new Float32Array(MASK_SIZE ** 2).map((_, cell) =>
      Number(cell >= firstCell && isSelected(labels[4 * cell])),
    );
  return {
    photo: { data: new Uint8ClampedArray(crop), width: cropSize, height: cropSize },
    frameImage: { data: new Uint8ClampedArray(frame), width: MASK_SIZE, height: MASK_SIZE },
    masks: {
      valid: createMask(() => true),
      person: createMask((red) => red !== BACKGROUND[0]),
      ...Object.fromEntries(
        Object.entries(COLORS).map(([name, color]) => [
          name,
          createMask((red) => red === color[0]),
        ]),
      ),
    },
  };
}
