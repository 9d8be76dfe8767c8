import { STICKER_FORMAT } from '../../constants/export';
import { addOutline } from '../../core/export/stickerOutline';
import { createStickerClip } from '../../core/export/stillClip';
import { STICKER_DESIGNS, type StickerDesign } from '../../data/export/stickers';
import { CAPTION_STYLE } from '../../data/export/textStyles';
import type { ClipScene, Portrait } from '../../rendering/clip/clipScene';
import type { Sticker } from '../../types/export';
import { captureFrame, convertFrame } from '../render/frameRenderer';
import { decodeBase64, encodeBase64 } from '../support/base64';
import { createCanvasContext, encodePixels } from '../support/images';
import { yieldToEventLoop } from '../support/yieldToEventLoop';
import { drawTextBlock } from './artwork/drawText';
import { fillPath } from './artwork/paint';
import { loadClipScene } from './loadClipScene';
import { addPngProvenance } from './provenance';

const SIZE = STICKER_FORMAT.width;

/** Lengths in pixels. */
const STICKER = {
  portraitBand: { top: -0.01, bottom: 1.12 },
  /** The portrait is cut to this path, which narrows behind the word. */
  maskPath: 'M14 14H498V300Q470 400 256 474Q42 400 14 300Z',
  wordBox: { width: 420, height: 130, maxFontSize: 114 },
  wordCenterY: 426,
  /** Radians. */
  wordAngle: -0.06,
  outlineWidth: 11,
};

async function composeSticker(
  frame: Uint8Array,
  { word, wordColors }: StickerDesign,
): Promise<ImageData> {
  const context = createCanvasContext(SIZE, SIZE);
  context.putImageData(new ImageData(convertFrame(frame, SIZE), SIZE), 0, 0);
  context.globalCompositeOperation = 'destination-in';
  fillPath(context, STICKER.maskPath, 'white');
  context.globalCompositeOperation = 'source-over';
  const [{ canvas, offsetY }] = await drawTextBlock({
    ...CAPTION_STYLE,
    ...STICKER.wordBox,
    paragraphs: [{ text: word, fillColors: wordColors }],
  });
  context.translate(SIZE / 2, STICKER.wordCenterY);
  context.rotate(STICKER.wordAngle);
  context.drawImage(canvas, -canvas.width / 2, offsetY - canvas.height / 2);
  const image = context.getImageData(0, 0, SIZE, SIZE);
  addOutline(image, STICKER.outlineWidth);
  return image;
}

export async function renderStickers(portrait: Portrait, signal: AbortSignal): Promise<Sticker[]> {
  const accessories = portrait.appearanceStore.getState();
  const stickers: Sticker[] = [];
  // three.js deletes a program with its last material, so the scenes are disposed together.
  const scenes: ClipScene[] = [];
  try {
    for (const design of STICKER_DESIGNS) {
      await yieldToEventLoop();
      signal.throwIfAborted();
      const clip = createStickerClip(design, accessories);
      const scene = await loadClipScene({ clip, output: STICKER_FORMAT }, STICKER.portraitBand);
      scenes.push(scene);
      const frame = captureFrame(STICKER_FORMAT, (renderer) =>
        scene.drawFrame(renderer, portrait, clip.posterMs),
      );
      const { data } = encodePixels(await composeSticker(frame, design), 'image/png');
      stickers.push({
        label: design.label,
        data: encodeBase64(addPngProvenance(decodeBase64(data))),
      });
    }
    return stickers;
  } finally {
    for (const scene of scenes) scene.dispose();
  }
}
