import { parseTable } from './tokenClass';

/** Latin letters that have no Unicode decomposition. */
const ASCII_BY_LETTER = parseTable(
  'ß ss, æ ae, œ oe, ø o, ł l, đ d, ð th, þ th, ı i, ħ h, ə a, ŋ ng, ɛ e, ɔ o',
);

/** Maps the typographic variants in `word` to what a plain keyboard produces. */
export function normalizeTypography(word: string): string {
  return (
    word
      .replace(/[‘’‚‛′ʼʻ´`]/g, "'")
      .replace(/[“”„″]/g, '"')
      .replace(/[‐‑‒−]/g, '-')
      .replace(/[º˚]/g, '°')
      // NFKC would join these to the preceding digit or word.
      .replace(/(?<=\d)[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[²³]/g, (power) => (power === '²' ? ' squared ' : ' cubed '))
      .replace(/™/g, '')
      .normalize('NFKC')
      .replace(/[\p{Cf}\p{M}\p{Emoji_Modifier}]/gu, '')
  );
}

/** Returns `text` in lower case, with its Latin letters reduced to ASCII. */
export function convertToAscii(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/gu, (letter) => ASCII_BY_LETTER.get(letter) ?? letter);
}
