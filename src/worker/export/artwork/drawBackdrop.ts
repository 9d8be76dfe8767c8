import { colors } from '../../../constants/theme';
import { hashToUnit } from '../../../core/animation/curves';
import { SCENERIES } from '../../../data/export/sceneries';
import { PARTY_COLORS } from '../../../data/export/sceneries/particles';
import type { Backdrop, OutputFormat, SceneryId } from '../../../types/clip';
import { createCanvasContext, decodeBitmap } from '../../support/images';
import {
  createRadialGradient,
  createVerticalGradient,
  fillEllipse,
  fillPath,
  strokePath,
} from './paint';

type Context = CanvasRenderingContext2D;

/** Draws the static part of a scenery over its gradient. The frame is 100 units wide. */
type DrawScenery = (context: Context, height: number) => void;

function drawGlow(context: Context, circle: readonly number[], color: string): void {
  const stops = ['E0', '90', '38', '00'].map((alpha) => color + alpha);
  fillEllipse(context, circle, createRadialGradient(context, circle, stops));
}

function drawStars(context: Context, bottom: number): void {
  for (let index = 0; index < bottom; index++) {
    const [x, y, size] = [1, 2, 3].map((seed) => hashToUnit(seed, index));
    fillEllipse(context, [100 * x, bottom * y, 0.08 + 0.2 * size * size], '#FFFFFFB0');
  }
}

function drawBunting(context: Context, leftY: number, rightY: number): void {
  const getY = (x: number): number => leftY + ((rightY - leftY) * x) / 100 + (x * (100 - x)) / 380;
  for (let index = 0, x = -3; x < 100; index++, x += 9) {
    const edge = `M${x} ${getY(x)}L${x + 8} ${getY(x + 8)}`;
    const tipX = x + 4 - (getY(x + 8) - getY(x));
    fillPath(
      context,
      `${edge}L${tipX} ${getY(x + 4) + 9}Z`,
      PARTY_COLORS[index % PARTY_COLORS.length],
    );
    strokePath(context, `${edge}L${x + 9} ${getY(x + 9)}`, 0.4, '#FFFFFF');
  }
}

function drawBranch(
  context: Context,
  [x, y, angle, scale]: readonly number[],
  color: string,
): void {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.scale(scale, scale);
  for (let index = 0; index < 6; index++) {
    strokePath(context, 'M0 0V-8', 0.7, color);
    fillPath(context, 'M0-4Q4-14 14-13Q11-3 0-4M0-7Q-4-17-14-16Q-11-6 0-7', color);
    context.translate(0, -8);
    context.rotate(0.07);
    context.scale(0.88, 0.88);
  }
  fillPath(context, 'M0 1Q-7-9 0-18Q7-9 0 1', color);
  context.restore();
}

const SCENERY_PAINTERS: Record<SceneryId, DrawScenery> = {
  party(context, height) {
    drawGlow(context, [50, 0.56 * height, 66], '#FFB65C');
    // In a square, the headline occupies this area.
    if (height > 100) drawBunting(context, -2, 6);
    if (height > 100) drawBunting(context, 11, -6);
  },

  gala(context, height) {
    drawStars(context, 0.8 * height);
    drawGlow(context, [50, 0.62 * height, 62], '#7A55F0');
    drawGlow(context, [50, 1.05 * height, 70], '#FFAE3D');
  },

  hearts: (context, height) => drawGlow(context, [50, 0.55 * height, 68], '#FFC2CE'),

  blossom(context, height) {
    drawGlow(context, [50, 0.56 * height, 66], '#FFF3B8');
    for (const [color, scale, offset] of [
      ['#0E8F8355', 1.25, 0],
      ['#087568', 0.8, 17],
    ] as const) {
      for (let y = height + 12 - offset; y > 0.3 * height; y -= 34) {
        drawBranch(context, [-5, y, 0.5, scale], color);
        drawBranch(context, [105, y - 6, -0.85, scale], color);
      }
    }
  },

  rain(context, height) {
    drawGlow(context, [50, 0.56 * height, 60], '#A9C3E6');
    for (const [color, maxHeight, seed] of [
      ['#3D527DAA', 0.42, 4],
      ['#27365A', 0.28, 5],
    ] as const) {
      for (let x = -seed; x < 100; x += 11) {
        const top = height * (1 - maxHeight * (0.55 + 0.45 * hashToUnit(seed, x)));
        fillPath(context, `M${x} ${height}V${top}h10.4V${height}Z`, color);
        for (let index = 0; index < 30; index++) {
          if (hashToUnit(x, index) > 0.22) continue;
          const corner = `${x + 1.6 + 2.8 * (index % 3)} ${top + 2 + 3.6 * Math.floor(index / 3)}`;
          fillPath(context, `M${corner}h1.5v2h-1.5Z`, '#FFDD9070');
        }
      }
    }
  },

  sunrise(context, height) {
    const sunY = 0.58 * height;
    drawGlow(context, [50, sunY, 75], '#FFF0A0');
    fillEllipse(
      context,
      [50, sunY, 36],
      createVerticalGradient(context, sunY - 36, sunY + 36, ['#FFF7C2', '#FFC93D']),
    );
    [
      ['#B4D96A', '#7CC06A'],
      ['#6DC067', '#3A9F62'],
      ['#35A065', '#16775A'],
    ].forEach((fillColors, index) => {
      const y = (0.74 + 0.08 * index) * height;
      const rise = index % 2 ? -9 : 9;
      fillPath(
        context,
        `M0 ${y}C25 ${y - rise} 60 ${y + rise} 100 ${y - rise / 2}V${height}H0Z`,
        createVerticalGradient(context, y - 5, y + 18, fillColors),
      );
    });
  },

  drama(context, height) {
    for (let index = 0, x = -2; x < 100; index++) {
      const width = 6 + 6 * hashToUnit(6, index);
      const fold = context.createLinearGradient(x, 0, x + width, 0);
      fold.addColorStop(0, '#00000080');
      fold.addColorStop(0.55, '#00000000');
      fold.addColorStop(1, '#00000080');
      fillPath(context, `M${x} 0h${width}V${height}H${x}Z`, fold);
      x += width;
    }
    const vignette = ['#FF7A45A0', '#E0202050', '#10000290', '#080001E0'];
    fillPath(
      context,
      `M0 0H100V${height}H0Z`,
      createRadialGradient(context, [50, 0.52 * height, 45 + 0.35 * height], vignette),
    );
  },

  neon(context, height) {
    const horizonY = 0.62 * height + 16;
    const sunY = 0.42 * height + 22;
    const sunRadius = 29 + 0.09 * height;
    drawStars(context, 0.6 * height);
    drawGlow(context, [50, sunY + 8, 68], '#FF2E9A');
    context.save();
    const stripes = new Path2D(`M0 0H100V${sunY - 6}H0Z`);
    for (let index = 0; index < 9; index++)
      stripes.rect(0, sunY - 5.4 + 5 * index, 100, 4.2 - 0.35 * index);
    context.clip(stripes);
    fillEllipse(
      context,
      [50, sunY, sunRadius],
      createVerticalGradient(context, sunY - sunRadius, sunY + 30, [
        '#FFF06A',
        '#FF9A4A',
        '#FF2E9A',
      ]),
    );
    context.restore();
    const ridge = `M-1 ${horizonY}v-9l8-7 7 8 5-4 13 12H68l11-10 5 4 9-11 8 8v9Z`;
    fillPath(context, ridge, '#25094F');
    strokePath(context, ridge, 0.35, '#FF6FD0');
    fillPath(
      context,
      `M0 ${horizonY}H100V${height}H0Z`,
      createVerticalGradient(context, horizonY, height, ['#4A0E7A', '#0E0328']),
    );
    for (let index = -10; index <= 10; index++) {
      const rowY = horizonY + (height - horizonY) * ((index + 10) / 9) ** 2;
      strokePath(
        context,
        `M${50 + 6 * index} ${horizonY}L${50 + 24 * index} ${height}M0 ${rowY}H100`,
        0.3,
        '#2DE2FFC0',
      );
    }
  },
};

/** Returns an image that fills the frame, or null if `backdrop` needs none. */
export async function drawBackdrop(
  backdrop: Backdrop,
  { width, height }: OutputFormat,
): Promise<HTMLCanvasElement | null> {
  if (backdrop.kind === 'color' || backdrop.kind === 'transparent') return null;
  const context = createCanvasContext(width, height);
  if (backdrop.kind === 'scenery') {
    context.fillStyle = createVerticalGradient(
      context,
      0,
      height,
      SCENERIES[backdrop.sceneryId].gradient,
    );
    context.fillRect(0, 0, width, height);
    context.scale(width / 100, width / 100);
    SCENERY_PAINTERS[backdrop.sceneryId](context, (100 * height) / width);
  } else {
    const bitmap = await decodeBitmap(backdrop.data);
    const scale = Math.max(width / bitmap.width, height / bitmap.height);
    context.fillStyle = colors.photoFill;
    context.fillRect(0, 0, width, height);
    context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    bitmap.close();
  }
  return context.canvas;
}
