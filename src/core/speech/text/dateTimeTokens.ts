import { readCardinal, readDigitPair, readInPairs, readOrdinal, spellLetters } from './numberWords';
import { defineTokenClass, TOKEN_END, type TokenContext } from './tokenClass';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const MONTH = `(${MONTH_NAMES.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(st|nd|rd|th)?`;
/** "am", "PM" or "a.m." */
const MERIDIEM = String.raw` ?([ap])(?:m${TOKEN_END}|\.m${TOKEN_END}\.?)`;

export const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';

const DATE_CUE_PATTERN = new RegExp(
  String.raw`\b(on|by|until|till?|from|since|due|born|before|after|date:?|birthday is|${WEEKDAY}[.,]?)( the)? $`,
  'i',
);
const TIME_CUE_PATTERN = /(\b(at|by|until|till|from|around|before|after)|@) ?$/i;
/** "May" and "March" are verbs too. */
const AMBIGUOUS_MONTH_PATTERN = /^(may|march)$/;

/** Returns true if the preceding word announces a date, which tells "on 1/2" from "1/2 price". */
export function hasDateCue({ before, after }: TokenContext): boolean {
  return DATE_CUE_PATTERN.test(before) && !/^ (of|an?|price|past|hour|mile|cup)\b/i.test(after);
}

function findMonthNumber(name: string): number {
  return MONTH_NAMES.findIndex((month) => month.toLowerCase().startsWith(name.toLowerCase())) + 1;
}

/** Returns null for an impossible `day` or `month`. `year` may be empty. */
function readDate(day: number, month: number, year: string, context: TokenContext): string | null {
  if (day < 1 || day > 31 || month < 1 || month > 12) return null;
  const [dayWords, monthName] = [readOrdinal(day), MONTH_NAMES[month - 1]];
  const article = /\b(the|an?|happy|this|next|last|my|our) $/i.test(context.before) ? '' : 'the';
  const date = context.isDayFirst
    ? `${article} ${dayWords} of ${monthName}`
    : `${monthName} ${dayWords}`;
  return year ? `${date} ${readInPairs(year)}` : date;
}

/** Reads two numbers in the region's order, or in the other order if only that is a date. */
export function readNumericDate(
  first: number,
  second: number,
  year: string,
  context: TokenContext,
): string | null {
  const [day, month] = context.isDayFirst ? [first, second] : [second, first];
  return readDate(day, month, year, context) ?? readDate(month, day, year, context);
}

function readTime(hours: string, minutes: string, meridiem: string): string {
  const suffix = meridiem && spellLetters(`${meridiem}m`);
  if (Number(minutes) > 0)
    return `${readCardinal(Number(hours) || 12)} ${readDigitPair(minutes)} ${suffix}`;
  if (Number(hours) % 24 === 0) return 'midnight';
  return `${readCardinal(hours)} ${suffix || (Number(hours) > 12 ? 'hundred' : "o'clock")}`;
}

export const DATE_TIME_TOKENS = [
  // The second day in "May 5-7".
  defineTokenClass(String.raw`(?<=\b${MONTH}\.? \d\d?[-–])${DAY}${TOKEN_END}`, ([, , day]) =>
    readOrdinal(day),
  ),
  defineTokenClass(
    String.raw`(\d{4})([-/.])(\d\d?)\2(\d\d?)(?!\d)`,
    ([, year, , month, day], context) => readDate(Number(day), Number(month), year, context),
  ),
  defineTokenClass(
    String.raw`(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\2?\d)`,
    ([, first, , second, year], context) =>
      readNumericDate(Number(first), Number(second), year, context),
  ),
  defineTokenClass(`${DAY}(?: of |[ -])?${MONTH}${TOKEN_END}`, ([, day, suffix, month], context) =>
    !suffix && AMBIGUOUS_MONTH_PATTERN.test(month) && !hasDateCue(context)
      ? null
      : readDate(Number(day), findMonthNumber(month), '', { ...context, isDayFirst: true }),
  ),
  defineTokenClass(
    String.raw`${MONTH}\.? ?${DAY}(?![\p{L}\d]|[:.,]\d)`,
    ([, month, day, suffix], context) =>
      !suffix && AMBIGUOUS_MONTH_PATTERN.test(month) && !hasDateCue(context)
        ? null
        : readDate(Number(day), findMonthNumber(month), '', { ...context, isDayFirst: false }),
  ),
  defineTokenClass(`${MONTH}${TOKEN_END}(?!')`, ([, month], { before, after }) => {
    const isName =
      /^(jan|mar|jun)$/i.test(month) && !/\bin $/i.test(before) && !/^ \d{4}/.test(after);
    return isName || /^(may|march)$/i.test(month) ? null : MONTH_NAMES[findMonthNumber(month) - 1];
  }),
  defineTokenClass(
    String.raw`(2[0-3]|[01]?\d)(?:[:.]?([0-5]\d))?${MERIDIEM}`,
    ([text, hours, minutes, meridiem], { after }) => {
      const endsSentence = text.endsWith('.') && /^ \p{Lu}\p{Ll}(?!\w*day)/u.test(after);
      return `${readTime(hours, minutes, meridiem)} ${endsSentence ? '.' : ''}`;
    },
  ),
  defineTokenClass(String.raw`(\d\d?):([0-5]\d):([0-5]\d)(?!\d)`, ([, ...values]) =>
    ['hour', 'minute', 'second']
      .map((unit, index) => ({ unit, value: Number(values[index]) }))
      .filter(({ value }, index) => value > 0 || index === 1)
      .map(({ unit, value }) => `${readCardinal(value)} ${unit}${value === 1 ? '' : 's'}`)
      .join(' '),
  ),
  defineTokenClass(
    String.raw`(2[0-4]|[01]?\d)[:h]([0-5]\d)${TOKEN_END}(?: o'clock)?`,
    ([, hours, minutes]) => readTime(hours, minutes, ''),
  ),
];

/** "at 7.30". It follows prices and measures, since "at 7.30 €" is no time. */
export const DOTTED_TIME_TOKEN = defineTokenClass(
  String.raw`(2[0-3]|[01]?\d)\.([0-5]\d)${TOKEN_END}`,
  ([, hours, minutes], { before }) =>
    TIME_CUE_PATTERN.test(before) ? readTime(hours, minutes, '') : null,
);
