import { CAPTION_HIGHLIGHT_COLOR } from '../../data/export/textStyles';
import type { Clip, OutputFormat } from '../../types/clip';
import type { TimedWord } from '../../types/speech';
import type { AtlasLayout, Entrance, Sprite, TextImage } from '../../types/sprite';
import { STATIC_SPRITE } from './emitterSprites';
import { getFrameLayout, TEXT_WIDTH_RATIO, type FrameBand } from './frameLayout';
import { wrapBalanced } from './wrapBalanced';

/** The duration of one line's entrance, and the delay from each line to the next. */
const HEADLINE_TIMING: Record<Entrance, { entranceMs: number; staggerMs: number }> = {
  cut: { entranceMs: 0, staggerMs: 0 },
  fade: { entranceMs: 600, staggerMs: 300 },
  pop: { entranceMs: 650, staggerMs: 170 },
  slam: { entranceMs: 170, staggerMs: 220 },
  wipe: { entranceMs: 600, staggerMs: 450 },
};

const CAPTION = {
  /** In frame widths. */
  wordGap: 0.032,
  highlightScale: 1.05,
  /** A page shows for this long before its first word and after its last, unless another is due. */
  leadMs: 120,
  holdMs: 450,
};

const SENTENCE_END = /[.!?…]["'’”)]*$/;

function createTextSprite(
  { region, offsetY }: TextImage,
  band: FrameBand,
  format: OutputFormat,
): Sprite {
  const centerY = ((band.top + band.bottom - 1) / 2) * format.height;
  return {
    ...STATIC_SPRITE,
    region,
    y: (centerY + offsetY) / format.width,
    width: region.width / format.width,
  };
}

export function createHeadlineSprites(
  clip: Clip,
  atlas: AtlasLayout,
  format: OutputFormat,
): Sprite[] {
  if (!clip.headline) return [];
  const { startMs, style } = clip.headline;
  const { entranceMs, staggerMs } = HEADLINE_TIMING[style.entrance];
  return atlas.headlineLines.map((line, index) => ({
    ...createTextSprite(line, getFrameLayout(clip, format).headline, format),
    angle: style.angle,
    entrance: style.entrance,
    entranceMs,
    startMs: startMs + index * staggerMs,
    frequency: 0.5,
    pulse: 0.012,
    swing: style.angle / 4,
  }));
}

/** Returns the word indices of each page. A page fits `maxWidth` and stays within a sentence. */
function paginateWords(
  words: readonly TimedWord[],
  widths: number[],
  maxWidth: number,
): number[][] {
  const sentences: number[][] = [[]];
  words.forEach(({ text }, index) => {
    sentences[sentences.length - 1].push(index);
    if (SENTENCE_END.test(text)) sentences.push([]);
  });
  return sentences.flatMap((indices) =>
    wrapBalanced(indices, (page) => measurePage(page, widths), maxWidth),
  );
}

function measurePage(wordIndices: readonly number[], widths: number[]): number {
  return wordIndices.reduce(
    (sum, index) => sum + widths[index] + CAPTION.wordGap,
    -CAPTION.wordGap,
  );
}

/** Shows a few words at a time. Each word has a sprite before, during and after its highlight. */
export function createCaptionSprites(
  clip: Clip,
  atlas: AtlasLayout,
  format: OutputFormat,
): Sprite[] {
  const words = clip.captionWords;
  const band = getFrameLayout(clip, format).captions;
  const widths = atlas.captionWords.map(
    (lines) => Math.max(0, ...lines.map(({ advance }) => advance)) / format.width,
  );
  const pages = paginateWords(words, widths, TEXT_WIDTH_RATIO);
  const pageStarts = pages.map(([first]) =>
    Math.min(
      words[first].startMs,
      Math.max(words[first].startMs - CAPTION.leadMs, words[first - 1]?.endMs ?? 0),
    ),
  );

  return pages.flatMap((page, pageIndex) => {
    const lastIndex = page[page.length - 1];
    const pageEndMs = Math.min(
      words[lastIndex].endMs + CAPTION.holdMs,
      pageStarts[pageIndex + 1] ?? Infinity,
    );
    return page.flatMap((wordIndex, position) => {
      const { startMs, endMs } = words[wordIndex];
      const highlightEndMs =
        wordIndex < lastIndex ? words[wordIndex + 1].startMs : Math.min(endMs, pageEndMs);
      const right =
        measurePage(page.slice(0, position + 1), widths) - measurePage(page, widths) / 2;
      return atlas.captionWords[wordIndex].flatMap((line) => {
        const plain = { ...createTextSprite(line, band, format), x: right - widths[wordIndex] / 2 };
        const highlighted = {
          ...plain,
          color: CAPTION_HIGHLIGHT_COLOR,
          width: plain.width * CAPTION.highlightScale,
        };
        return [
          { ...plain, startMs: pageStarts[pageIndex], lifetimeMs: startMs - pageStarts[pageIndex] },
          { ...highlighted, startMs, lifetimeMs: highlightEndMs - startMs },
          { ...plain, startMs: highlightEndMs, lifetimeMs: pageEndMs - highlightEndMs },
        ].filter(({ lifetimeMs }) => lifetimeMs > 0);
      });
    });
  });
}
