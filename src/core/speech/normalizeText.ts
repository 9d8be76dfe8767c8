import { MAX_SPEECH_TEXT_LENGTH } from '../../constants/speech';
import type { SpeechRejection } from '../../types/speech';
import { collapseWhitespace } from './whitespace';

/** Latin letters that have no Unicode decomposition. */
const ASCII_BY_LETTER: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'th',
  þ: 'th',
  ı: 'i',
};

const CURRENCY_NAMES: Record<string, [singular: string, plural: string]> = {
  $: ['dollar', 'dollars'],
  '£': ['pound', 'pounds'],
  '€': ['euro', 'euros'],
  '¥': ['yen', 'yen'],
  '₹': ['rupee', 'rupees'],
};

/** Groups: currency sign, integer part, fraction digits, magnitude word. */
const PRICE_PATTERN = /([$£€¥₹]) ?(\d+(?:,\d{3})*)(?:\.(\d+))?( (?:thousand|[mb]illion))?/g;

/** Maps typographic variants to the form that a plain keyboard produces. Applied in order. */
const TYPOGRAPHY_RULES: [RegExp, string][] = [
  [/[‘’‚‛′ʼ´`]/g, "'"],
  [/[‐‑−]/g, '-'],
  [/(\d)–(?=\d)/g, '$1 to '],
  [/[‒–—―]|-{2,}| - /g, ', '],
  [/(\d) ?½/g, '$1 and ½'],
  [/[¼-¾⅐-⅞]/g, ' $& '],
  [/[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]/gu, ' '],
  [/\p{Cf}/gu, ''],
  [/[\n\r\u2028\u2029]+/g, ' , '],
];

/** Spells out or removes what flite would skip or misread. Applied in order. */
const SYMBOL_RULES: [RegExp, string][] = [
  [/(^|\s)(?:[:;]-?[()DPp]+|<3+)(?=\s|$)/g, ' '],
  [/⁄/g, '/'],
  [/° ?C\b/g, ' degrees Celsius'],
  [/° ?F\b/g, ' degrees Fahrenheit'],
  [/°/g, ' degrees '],
  [/%/g, ' percent '],
  [/&/g, ' and '],
  [/@/g, ' at '],
  [/\+/g, ' plus '],
  [/=/g, ' equals '],
  [/×/g, ' times '],
  [/#(?=\d)/g, ' number '],
  [/(\d) ?([ap])m\b/gi, '$1 $2.m.'],
  // Shortens stretched words, but not "www" or a Roman numeral.
  [/([a-vyzAEOU])\1{2,}/g, '$1$1'],
  [/[^a-z\d'.,?!:;/-]/gi, ' '],
  [/\/(?!\d)|(^|\s)-(?!\d)/g, ' '],
  // flite pauses only at punctuation that follows a word directly and precedes a space.
  [/ *([.,?!:;])(?: *[.,?!:;])+| +([,?!:;]|\.(?!\d))/g, '$1$2 '],
  [/([,?!:;])(?=[a-z])/gi, '$1 '],
  [/^ *(?:[,?!:;]|\.(?!\d))|, *$/g, ''],
  [/ +/g, ' '],
];

function applyRules(text: string, rules: [RegExp, string][]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function removeDiacritics(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\p{L}/gu, (letter) => ASCII_BY_LETTER[letter.toLowerCase()] ?? letter);
}

function expandPrices(text: string): string {
  return text
    .replace(/(\d(?:[\d.,]*\d)?) ?([$£€¥₹])(?! ?\d)/g, '$2$1')
    .replace(PRICE_PATTERN, (_, sign: string, integer: string, fraction = '', magnitude = '') => {
      const [singular, plural] = CURRENCY_NAMES[sign];
      if (magnitude || ![0, 2].includes(fraction.length)) {
        return ` ${integer}${fraction && `.${fraction}`}${magnitude} ${plural} `;
      }
      return ` ${integer} ${integer === '1' ? singular : plural} ${Number(fraction) || ''} `;
    });
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/**
 * Converts typed `input` to the ASCII text that flite reads correctly. Text in which most letters
 * are not Latin, or which has neither a letter nor a digit, is rejected as `notEnglish`.
 */
export function normalizeSpeechText(
  input: string,
): { text: string } | { rejection: SpeechRejection } {
  const length = [...collapseWhitespace(input)].length;
  if (length === 0) return { rejection: 'empty' };
  if (length > MAX_SPEECH_TEXT_LENGTH) return { rejection: 'tooLong' };

  const plainText = removeDiacritics(applyRules(input, TYPOGRAPHY_RULES));
  const isLatin = 2 * countMatches(plainText, /[a-z]/gi) >= countMatches(plainText, /\p{L}/gu);
  const text = applyRules(expandPrices(plainText), SYMBOL_RULES).trim();
  return isLatin && /[a-z\d]/i.test(text) ? { text } : { rejection: 'notEnglish' };
}
