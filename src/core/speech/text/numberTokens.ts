import { hasDateCue, readNumericDate } from './dateTimeTokens';
import {
  NUMBER,
  readCardinal,
  readDigits,
  readFraction,
  readInPairs,
  readNumber,
  readOrdinal,
} from './numberWords';
import { defineTokenClass, TOKEN_END, type TokenContext } from './tokenClass';

const COMMON_DENOMINATORS = [2, 3, 4, 5, 8, 10, 16];
const RATING_SCALES = [5, 10, 100];
const MIN_PHONE_DIGIT_COUNT = 7;

const CODE_CUE_PATTERN = /\b(call|dial|code|pin|zip|ext|extension|password)( is)?:? $/i;
const LABEL_CUE_PATTERN = /\b(room|flight|route|bus|gate|apt|apartment|flat|suite|highway)\.? $/i;
const STREET_PATTERN =
  /^[a-z]?,? (?:[\p{L}\d]+\.? ){1,3}(st|street|ave|avenue|rd|road|blvd|boulevard|dr|ln|lane)\b/iu;
/** A state's abbreviation before a ZIP code. */
const STATE_PATTERN = /\b[A-Z]{2} $/;

function readSlashedPair(first: number, second: number, context: TokenContext): string {
  const [firstWords, secondWords] = [first, second].map(readCardinal);
  if (['24/7', '50/50', '20/20'].includes(`${first}/${second}`)) {
    return `${firstWords} ${secondWords}`;
  }
  const date = readNumericDate(first, second, '', context);
  if (date && hasDateCue(context)) return date;
  if (RATING_SCALES.includes(second) && first <= second + 1 && !/^ of\b/.test(context.after)) {
    return `${firstWords} out of ${secondWords}`;
  }
  if (first > 0 && first < second && COMMON_DENOMINATORS.includes(second)) {
    if (/\d $/.test(context.before)) return `and ${readFraction(first, second)}`;
    const isBareHalf = second === 2 && /^ (an?|the|price|past|off|time|way)\b/i.test(context.after);
    const words = readFraction(first, second);
    return isBareHalf || /\ban? $/i.test(context.before) ? words.replace(/^an? /, '') : words;
  }
  return date ?? `${firstWords} ${first <= second ? 'out of' : 'over'} ${secondWords}`;
}

function readBareNumber(text: string, { before, after }: TokenContext): string {
  if (!/^[1-9]\d{2,}$/.test(text)) return readNumber(text);
  if (
    text === '911' ||
    CODE_CUE_PATTERN.test(before) ||
    (text.length === 5 && STATE_PATTERN.test(before) && !text.endsWith('000'))
  ) {
    return readDigits(text);
  }
  const isYear = /^(1[5-9]|20)\d\d$/.test(text);
  const isLabel =
    text.length <= 4 && (LABEL_CUE_PATTERN.test(before) || STREET_PATTERN.test(after));
  return isYear || isLabel ? readInPairs(text) : readNumber(text);
}

/** It precedes the other numeric classes, which would match its first digits. */
export const PHONE_NUMBER_TOKEN = defineTokenClass(
  String.raw`(?:(?:\+\d|0\d(?=\d| \d\d \d\d))[\d ()-]{5,16}\d|(?:1-)?(?:\(\d{3}\) ?|\d{3}[-. ])\d{3}[-. ]\d{4}|\d{3}-(?!\d\d00)\d{4})(?!\d)`,
  ([text]) => {
    const digitGroups: string[] = text.match(/\d+/g) ?? [];
    if (digitGroups.join('').length < MIN_PHONE_DIGIT_COUNT) return null;
    return `${text.startsWith('+') ? 'plus' : ''} ${digitGroups.map(readDigits).join(' , ')}`;
  },
);

export const NUMBER_TOKENS = [
  defineTokenClass(String.raw`([1-9][\d,]{0,10})(?:st|nd|rd|th)${TOKEN_END}`, ([, digits]) =>
    readOrdinal(digits.replace(/,/g, '')),
  ),
  defineTokenClass(
    String.raw`'?([1-9]\d{0,2}0)'?s${TOKEN_END}`,
    ([, digits]) => `${readInPairs(digits).replace(/^one /, '').replace(/y$/, 'ie')}s`,
  ),
  defineTokenClass(String.raw`(\d{1,3})[/⁄](\d{1,3})(?!\d)`, ([text, first, second], context) => {
    const hasLeadingZero = /\b0\d/.test(text);
    const date = hasLeadingZero
      ? readNumericDate(Number(first), Number(second), '', context)
      : null;
    return date ?? readSlashedPair(Number(first), Number(second), context);
  }),
  defineTokenClass(NUMBER, ([text], context) => readBareNumber(text, context)),
];
