import { hashToUnit } from '../../../core/animation/curves';
import type { ShapeId } from '../../../types/sprite';
import { createCanvasContext } from '../../support/images';
import {
  createRadialGradient,
  createVerticalGradient,
  drawRotatedCopies,
  fillEllipse,
  fillPath,
  strokePath,
} from './paint';

// A sprite's colour replaces pure red, so these are its own colour, tints of it and shades of it.
const BASE = '#F00';
const LIGHT = '#F66';
const DARK = '#C00';
const CLEAR = '#F000';
const HIGHLIGHT = '#FFFB';

const HEART_PATH = 'M0 42C-20 26-46 8-46-16C-46-44-10-50 0-22C10-50 46-44 46-16C46 8 20 26 0 42Z';
const STAR_PATH = 'M0-42L12-14L42-11L19 9L26 39L0 23L-26 39L-19 9L-42-11L-12-14Z';
const BOLT_PATH = 'M14-96L-26-14L0-18L-22 40L-4 36L-18 96L30 14L8 18L34-42L8-38L36-96Z';

interface Shape {
  /** The size of the image in pixels. */
  size: readonly [number, number];
  /** The origin is at the centre, and the width is 100 units. */
  draw(context: CanvasRenderingContext2D): void;
}

function createSphereShading(context: CanvasRenderingContext2D, centerY: number): CanvasGradient {
  return createRadialGradient(context, [-16, centerY - 18, 78], [LIGHT, BASE, DARK]);
}

const SHAPES: Record<ShapeId, Shape> = {
  anger: {
    size: [128, 128],
    draw: (context) =>
      drawRotatedCopies(context, 4, () => strokePath(context, 'M13-40Q13-13 40-13', 14, BASE)),
  },
  balloon: {
    size: [160, 352],
    draw(context) {
      strokePath(context, 'M0 6C-12 36 14 62-2 106', 1.6, HIGHLIGHT);
      fillPath(context, 'M0-2L7 11H-7Z', DARK);
      fillPath(
        context,
        'M0 4C-22-2-45-30-45-58C-45-122 45-122 45-58C45-30 22-2 0 4Z',
        createSphereShading(context, -56),
      );
      fillEllipse(context, [-22, -78, 6, 13, 0.6], HIGHLIGHT);
    },
  },
  // The apex is at the centre, so that the beam swings about it.
  beam: {
    size: [64, 384],
    draw(context) {
      const fill = createVerticalGradient(context, -296, 0, [CLEAR, '#F003']);
      for (let width = 48; width > 16; width -= 3)
        fillPath(context, `M0 0L${-width}-296H${width}Z`, fill);
    },
  },
  bolt: {
    size: [128, 256],
    draw: (context) =>
      fillPath(context, BOLT_PATH, createVerticalGradient(context, -96, 96, ['#FCC', BASE])),
  },
  cloud: {
    size: [320, 192],
    draw: (context) =>
      fillPath(
        context,
        'M-33 24A14 14 0 0 1-34-4A14 14 0 0 1-15-13A19 19 0 0 1 21-8A11 11 0 0 1 35 0A12 12 0 0 1 35 24Z',
        createVerticalGradient(context, -26, 26, ['#F33', BASE, '#E00']),
      ),
  },
  confetti: { size: [32, 48], draw: (context) => fillPath(context, 'M-40-65H40V65H-40Z', BASE) },
  disc: {
    size: [128, 128],
    draw: (context) =>
      fillEllipse(
        context,
        [0, 0, 48],
        createRadialGradient(context, [0, 0, 48], [...Array<string>(7).fill(BASE), CLEAR]),
      ),
  },
  drop: {
    size: [96, 144],
    draw(context) {
      fillPath(
        context,
        'M0-70C12-38 42-6 42 26A42 42 0 0 1-42 26C-42-6-12-38 0-70Z',
        createSphereShading(context, 26),
      );
      fillEllipse(context, [-18, 22, 8, 17, 0.2], HIGHLIGHT);
    },
  },
  flower: {
    size: [192, 192],
    draw(context) {
      const fill = createRadialGradient(context, [0, 0, 48], ['#FFF', LIGHT, BASE]);
      drawRotatedCopies(context, 6, () => {
        fillEllipse(context, [0, -27, 15.6, 21], DARK);
        fillEllipse(context, [0, -27, 14.8, 20.6], fill);
      });
      fillEllipse(context, [0, 0, 11], DARK);
      drawRotatedCopies(context, 7, () => fillEllipse(context, [0, -6, 1.7], '#FFF'));
    },
  },
  glow: {
    size: [96, 96],
    draw: (context) =>
      fillEllipse(
        context,
        [0, 0, 49],
        createRadialGradient(context, [0, 0, 49], ['#F88', '#F00A', '#F004', '#F001', CLEAR]),
      ),
  },
  heart: {
    size: [256, 256],
    draw(context) {
      fillPath(context, HEART_PATH, createSphereShading(context, -4));
      fillEllipse(context, [-29, -23, 5, 10, 0.7], HIGHLIGHT);
    },
  },
  heartRing: { size: [512, 512], draw: (context) => strokePath(context, HEART_PATH, 6, BASE) },
  letterZ: {
    size: [96, 96],
    draw: (context) => strokePath(context, 'M-28-32H28L-28 32H28', 20, BASE),
  },
  petal: {
    size: [64, 64],
    draw: (context) =>
      fillPath(
        context,
        'M0 46C-44 10-30-44-6-44L0-34L6-44C30-44 44 10 0 46Z',
        createVerticalGradient(context, -44, 46, [BASE, '#FAA']),
      ),
  },
  rays: {
    size: [512, 512],
    draw(context) {
      const fill = createRadialGradient(context, [0, 0, 49], [BASE, '#F009', CLEAR]);
      drawRotatedCopies(context, 12, () => fillPath(context, 'M0 0L-6.5-49H6.5Z', fill));
    },
  },
  sparkle: {
    size: [128, 128],
    draw: (context) =>
      fillPath(
        context,
        'M0-48Q5-5 48 0Q5 5 0 48Q-5 5-48 0Q-5-5 0-48Z',
        createRadialGradient(context, [0, 0, 24], ['#FCC', BASE]),
      ),
  },
  speedLines: {
    size: [512, 512],
    draw: (context) =>
      drawRotatedCopies(context, 64, (index) => {
        const halfWidth = 0.15 + 0.6 * hashToUnit(1, index);
        fillPath(
          context,
          `M0 ${14 + 14 * hashToUnit(2, index)}L${-halfWidth} 49H${halfWidth}Z`,
          BASE,
        );
      }),
  },
  star: {
    size: [128, 128],
    draw(context) {
      const fill = createVerticalGradient(context, -42, 42, [LIGHT, BASE, '#E00']);
      strokePath(context, STAR_PATH, 10, fill);
      fillPath(context, STAR_PATH, fill);
    },
  },
  streak: {
    size: [8, 128],
    draw: (context) =>
      strokePath(
        context,
        'M0-740V740',
        50,
        createVerticalGradient(context, -740, 740, [CLEAR, BASE]),
      ),
  },
  streamer: {
    size: [48, 120],
    draw: (context) =>
      strokePath(
        context,
        'M0-108C70-70-70-38 0 0S-70 70 0 108',
        24,
        createVerticalGradient(context, -108, 108, [BASE, LIGHT, DARK, LIGHT, BASE]),
      ),
  },
};

export function drawShape(shapeId: ShapeId): HTMLCanvasElement {
  const {
    size: [width, height],
    draw,
  } = SHAPES[shapeId];
  const context = createCanvasContext(width, height);
  context.setTransform(width / 100, 0, 0, width / 100, width / 2, height / 2);
  draw(context);
  return context.canvas;
}
