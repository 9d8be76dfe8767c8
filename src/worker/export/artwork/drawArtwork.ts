import { listEmitters } from '../../../core/export/emitterSprites';
import { getFrameLayout, TEXT_WIDTH_RATIO, type FrameBand } from '../../../core/export/frameLayout';
import { CAPTION_STYLE } from '../../../data/export/textStyles';
import type { ArtworkRequest } from '../../../types/exportJobs';
import type { ImageSize } from '../../../types/photo';
import type { AtlasRegion, ClipArtwork, TextImage } from '../../../types/sprite';
import { createCanvasContext } from '../../support/images';
import { drawBackdrop } from './drawBackdrop';
import { drawShape } from './drawShape';
import { drawTextBlock, type DrawnLine } from './drawText';
import { fillSilhouette } from './paint';

/** In frame widths. */
const MAX_FONT_SIZES = { headline: 0.19, caption: 0.09 };
/** Pixels. The gap keeps neighbours out of the mipmap levels in use. */
const ATLAS = { minWidth: 1024, gap: 8 };

type Canvas = HTMLCanvasElement;

/** Packs `images` into rows, the tallest first. */
function packImages(images: Canvas[]): ImageSize & { regions: Map<Canvas, AtlasRegion> } {
  const atlasWidth = Math.max(ATLAS.minWidth, ...images.map(({ width }) => width + 2 * ATLAS.gap));
  const regions = new Map<Canvas, AtlasRegion>();
  let [left, top, bottom] = [atlasWidth, 0, ATLAS.gap];
  for (const image of [...images].sort((first, second) => second.height - first.height)) {
    const { width, height } = image;
    if (left + width + ATLAS.gap > atlasWidth) {
      [left, top, bottom] = [ATLAS.gap, bottom, bottom + height + ATLAS.gap];
    }
    regions.set(image, { left, top, width, height });
    left += width + ATLAS.gap;
  }
  return { width: atlasWidth, height: bottom, regions };
}

function drawAtlas({ width, height, regions }: ReturnType<typeof packImages>): Canvas {
  const sheet = createCanvasContext(width, height);
  for (const [image, { left, top }] of regions) sheet.drawImage(image, left, top);
  const atlas = createCanvasContext(width, 2 * height);
  atlas.fillRect(0, 0, width, 2 * height);
  atlas.drawImage(sheet.canvas, 0, 0);
  fillSilhouette(sheet, '#FFFFFF');
  atlas.drawImage(sheet.canvas, 0, height);
  return atlas.canvas;
}

/** Rasterises the backdrop, the shapes and the text of `clip` for frames of `output`. */
export async function drawArtwork({ clip, output }: ArtworkRequest): Promise<ClipArtwork<Canvas>> {
  const { headline } = clip;
  const bands = getFrameLayout(clip, output);
  const getTextBox = ({ top, bottom }: FrameBand): ImageSize => ({
    width: TEXT_WIDTH_RATIO * output.width,
    height: (bottom - top) * output.height,
  });
  const [backdrop, headlineLines, ...captionWords] = await Promise.all([
    drawBackdrop(clip.backdrop, output),
    headline
      ? drawTextBlock({
          ...headline.style,
          ...getTextBox(bands.headline),
          maxFontSize: MAX_FONT_SIZES.headline * output.width,
          paragraphs: [
            { text: headline.title, fillColors: headline.style.fillColors },
            { text: headline.name, fillColors: headline.style.nameColors },
          ],
        })
      : [],
    ...clip.captionWords.map(({ text }) =>
      drawTextBlock({
        ...CAPTION_STYLE,
        ...getTextBox(bands.captions),
        maxFontSize: MAX_FONT_SIZES.caption * output.width,
        paragraphs: [{ ...CAPTION_STYLE, text }],
      }),
    ),
  ]);
  const shapeIds = [...new Set(listEmitters(clip).map(({ shapeId }) => shapeId))];
  const shapeImages = shapeIds.map(drawShape);
  const textImages = [headlineLines, ...captionWords].flat().map(({ canvas }) => canvas);

  const packing = packImages([...shapeImages, ...textImages]);
  const getRegion = (image: Canvas): AtlasRegion => packing.regions.get(image) as AtlasRegion;
  const locateLine = ({ canvas, ...line }: DrawnLine): TextImage => ({
    ...line,
    region: getRegion(canvas),
  });
  return {
    backdrop,
    atlas: drawAtlas(packing),
    layout: {
      width: packing.width,
      height: packing.height,
      shapes: Object.fromEntries(shapeIds.map((id, index) => [id, getRegion(shapeImages[index])])),
      headlineLines: headlineLines.map(locateLine),
      captionWords: captionWords.map((lines) => lines.map(locateLine)),
    },
  };
}
