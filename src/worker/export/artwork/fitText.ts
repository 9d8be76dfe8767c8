import { wrapBalanced } from '../../../core/export/wrapBalanced';

const FIT = {
  /** The factor between successive font sizes that are tried. */
  sizeStep: 0.96,
  /** A word is broken across lines only below this fraction of the maximum font size. */
  wordBreakRatio: 0.4,
  /** The font shrinks by up to this factor if that saves a line. */
  lineSavingRatio: 0.87,
};

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
  /** In em. */
  lineHeight: number;
}

interface FittedText {
  fontSize: number;
  /** The lines of each paragraph. */
  paragraphs: string[][];
}

function segmentText(text: string, granularity: 'word' | 'grapheme'): string[] {
  return Array.from(
    new Intl.Segmenter(undefined, { granularity }).segment(text),
    ({ segment }) => segment,
  );
}

/** Splits `text` after spaces and hyphens, and between the words of scripts that have no spaces. */
function splitWords(text: string): string[] {
  const words: string[] = [];
  for (const segment of segmentText(text, 'word')) {
    const previous = words[words.length - 1];
    const isJoined =
      previous !== undefined &&
      (/^\s/.test(segment) ||
        (/^\p{P}/u.test(segment) && !/\s$/.test(previous)) ||
        /^[\p{P}\p{Sc}]+$/u.test(previous));
    if (isJoined) words[words.length - 1] += segment;
    else words.push(segment);
  }
  return words;
}

/**
 * Returns a large font size at which all of `texts` fit `box`, and their lines. `measureText`
 * returns a width in em.
 */
export function fitText(
  texts: readonly string[],
  box: TextBox,
  measureText: (text: string) => number,
): FittedText {
  const wordLists = texts.map(splitWords);
  const joinLine = (words: string[]): string => words.join('').trim();
  let best: FittedText | null = null;
  for (let fontSize = box.maxFontSize; ; fontSize *= FIT.sizeStep) {
    if (best && fontSize < FIT.lineSavingRatio * best.fontSize) return best;
    const maxWidth = box.width / fontSize;
    const isTooWide = (text: string): boolean => measureText(text.trim()) > maxWidth;
    const canBreakWords = fontSize < FIT.wordBreakRatio * box.maxFontSize;
    const paragraphs = wordLists.map((words) =>
      wrapBalanced(
        words.flatMap((word) =>
          canBreakWords && isTooWide(word) ? segmentText(word, 'grapheme') : word,
        ),
        (line) => measureText(joinLine(line)),
        maxWidth,
      ).map(joinLine),
    );
    const lines = paragraphs.flat();
    const isInside =
      lines.length * box.lineHeight * fontSize <= box.height && !lines.some(isTooWide);
    if (!isInside) continue;
    best ??= { fontSize, paragraphs };
    if (lines.length < best.paragraphs.flat().length) return { fontSize, paragraphs };
  }
}
