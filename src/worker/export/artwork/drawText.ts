import { FONTS } from '../../../data/export/textStyles';
import type { TextStyle } from '../../../types/clip';
import type { TextImage } from '../../../types/sprite';
import { createCanvasContext } from '../../support/images';
import { fitText } from './fitText';
import { getFontShorthand, loadFont } from './fonts';
import { createVerticalGradient, fillSilhouette } from './paint';

/** Lengths in em. */
const LETTERING = { outlineWidth: 0.085, extrusionDepth: 0.06, padding: 0.2, baselineOffset: 0.31 };
/** In em from the baseline. Only stacks of combining marks exceed it. */
const MAX_GLYPH_EXTENT = 2;
const MEASURED_FONT_SIZE = 100;
/** Matches text whose first letter is in a right-to-left script. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff]/u;

export interface DrawnLine extends Omit<TextImage, 'region'> {
  canvas: HTMLCanvasElement;
}

interface Paragraph {
  text: string;
  fillColors: TextStyle['fillColors'];
}

interface TextBlock extends Omit<TextStyle, 'fillColors'> {
  paragraphs: Paragraph[];
  /** Pixels. */
  width: number;
  height: number;
  maxFontSize: number;
}

/** Draws each line of `block` whole, so that the browser shapes and orders any script. */
export async function drawTextBlock(block: TextBlock): Promise<DrawnLine[]> {
  const { fontId, outlineColor } = block;
  await loadFont(fontId);
  const measuringContext = createCanvasContext(1, 1);
  measuringContext.font = getFontShorthand(fontId, MEASURED_FONT_SIZE);
  const { lineHeight } = FONTS[fontId];
  const { fontSize, paragraphs } = fitText(
    block.paragraphs.map(({ text }) => text),
    { ...block, lineHeight },
    (text) => measuringContext.measureText(text).width / MEASURED_FONT_SIZE,
  );
  const font = getFontShorthand(fontId, fontSize);
  measuringContext.font = font;
  const padding = Math.ceil(LETTERING.padding * fontSize);

  function drawLine(text: string, paragraph: Paragraph, baselineY: number): DrawnLine {
    const metrics = measuringContext.measureText(text);
    const advance = metrics.width;
    const [ascent, descent] = [
      metrics.actualBoundingBoxAscent,
      metrics.actualBoundingBoxDescent,
    ].map((extent) => Math.min(extent, MAX_GLYPH_EXTENT * fontSize));
    const context = createCanvasContext(
      Math.ceil(advance) + 4 * padding,
      Math.ceil(ascent + descent) + 2 * padding,
    );
    const { canvas } = context;
    context.translate(canvas.width / 2, padding + ascent);
    context.font = font;
    context.textAlign = 'center';
    context.direction = RIGHT_TO_LEFT_START.test(paragraph.text) ? 'rtl' : 'ltr';
    context.lineJoin = fontId === 'pixel' ? 'miter' : 'round';
    context.miterLimit = 2;
    context.lineWidth = 2 * LETTERING.outlineWidth * fontSize;
    context.strokeStyle = outlineColor;
    // Some engines stroke an emoji in colour, so its displaced copies are painted over.
    for (const ratio of [0, 0.5, 1]) {
      context.strokeText(text, 0, ratio * LETTERING.extrusionDepth * fontSize);
    }
    fillSilhouette(context, outlineColor);
    context.fillStyle = createVerticalGradient(context, -0.6 * fontSize, 0, paragraph.fillColors);
    context.fillText(text, 0, 0);
    return { canvas, advance, offsetY: baselineY + (descent - ascent) / 2 };
  }

  return paragraphs
    .flatMap((texts, index) => texts.map((text) => ({ text, paragraph: block.paragraphs[index] })))
    .map(({ text, paragraph }, index, { length }) =>
      drawLine(
        text,
        paragraph,
        ((index - (length - 1) / 2) * lineHeight + LETTERING.baselineOffset) * fontSize,
      ),
    );
}
