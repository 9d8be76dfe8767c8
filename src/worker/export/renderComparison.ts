import { colors } from '../../constants/theme';
import { createNeutralPose } from '../../core/animation/pose';
import { CAPTION_STYLE } from '../../data/export/textStyles';
import type { Base64 } from '../../types/binary';
import type { ComparisonRequest } from '../../types/exportJobs';
import { convertFrame, renderFrame } from '../render/frameRenderer';
import { loadWorkerHead } from '../render/loadWorkerHead';
import { decodeBase64, encodeBase64 } from '../support/base64';
import { createCanvasContext, encodeCanvas } from '../support/images';
import { getFontShorthand, loadFont } from './artwork/fonts';
import { addPngProvenance } from './provenance';

/** Lengths in pixels. Each panel is the middle of a square render. */
const PANEL = { width: 800, height: 1000, gap: 8 };
const LABEL = { width: 230, height: 76, margin: 32, fontSize: 42 };

function drawLabel(context: CanvasRenderingContext2D, text: string, panelLeft: number): void {
  const [left, top] = [panelLeft + LABEL.margin, PANEL.height - LABEL.margin - LABEL.height];
  context.fillStyle = colors.backdrop;
  context.fillRect(left, top, LABEL.width, LABEL.height);
  context.fillStyle = colors.text;
  context.font = getFontShorthand(CAPTION_STYLE.fontId, LABEL.fontSize);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(text, left + LABEL.width / 2, top + LABEL.height / 2);
}

export async function renderComparison({ head, panels }: ComparisonRequest): Promise<Base64> {
  const { width, height: size, gap } = PANEL;
  const context = createCanvasContext(panels.length * (width + gap) - gap, size);
  context.fillRect(0, 0, context.canvas.width, size);
  await loadFont(CAPTION_STYLE.fontId);
  for (const [index, { label, appearance }] of panels.entries()) {
    const headScene = await loadWorkerHead({ ...head, appearance });
    try {
      headScene.applyPose(createNeutralPose());
      const frame = renderFrame(headScene, {
        size,
        background: colors.sceneBackground,
        framing: 'fixed',
      });
      const [left, inset] = [index * (width + gap), (size - width) / 2];
      context.putImageData(
        new ImageData(convertFrame(frame, size), size),
        left - inset,
        0,
        inset,
        0,
        width,
        size,
      );
      drawLabel(context, label, left);
    } finally {
      headScene.dispose();
    }
  }
  return encodeBase64(
    addPngProvenance(decodeBase64(encodeCanvas(context.canvas, 'image/png').data)),
  );
}
