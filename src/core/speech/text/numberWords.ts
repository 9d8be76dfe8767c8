import { toCardinal, toOrdinal } from 'n2words/en-US';

/** A longer run of digits without separators is an identifier, not a quantity. */
const MAX_UNGROUPED_DIGIT_COUNT = 7;
const MAX_CARDINAL_DIGIT_COUNT = 15;

/** Western groups, Indian groups, and groups separated by spaces, apostrophes or full stops. */
const GROUPED_INTEGER = String.raw`[1-9]\d{0,2}(?:(?:,\d{3})+|(?:,\d\d)+,\d{3}|(?:[ '.]\d{3}){2,}|[ ']\d00)(?!\d)`;
/** An unsigned number with a decimal point or a decimal comma. It has no capture group. */
export const NUMBER = String.raw`(?:(?:${GROUPED_INTEGER}|\d+)(?:\.\d+|(?<!\d,\d+),\d\d?(?!,?\d))?|(?<![\p{L}\d.!?])\.\d+)`;
const NUMBER_PARTS_PATTERN = new RegExp(String.raw`^(${GROUPED_INTEGER}|\d*)[.,]?(\d*)$`);

export const readCardinal = (value: string | number): string => toCardinal(BigInt(value));
export const readOrdinal = (value: string | number): string => toOrdinal(BigInt(value));

export function readDigits(digits: string): string {
  return [...digits].map(readCardinal).join(' ');
}

/** Returns the name of each letter. The full stop tells the letter "a." from the article. */
export function spellLetters(letters: string): string {
  return [...letters.toLowerCase()].map((letter) => `${letter}.`).join(' ');
}

/** Returns the digits on each side of the decimal separator of a match of `NUMBER`. */
export function splitNumber(text: string): { integer: string; fraction: string } {
  const [, integer = '', fraction = ''] = NUMBER_PARTS_PATTERN.exec(text) ?? [];
  return { integer: integer.replace(/\D/g, ''), fraction };
}

/** Reads a match of `NUMBER`. */
export function readNumber(text: string): string {
  const { integer, fraction } = splitNumber(text);
  const isQuantity = !text.startsWith(integer) || integer.endsWith('0000');
  const maxDigitCount = isQuantity ? MAX_CARDINAL_DIGIT_COUNT : MAX_UNGROUPED_DIGIT_COUNT;
  const isCardinal = /^[1-9]/.test(integer) && integer.length <= maxDigitCount;
  const integerWords = isCardinal ? readCardinal(integer) : readDigits(integer);
  return fraction ? `${integerWords} point ${readDigits(fraction)}` : integerWords;
}

/** Reads the two last digits of a time or a year: "05" is "oh five". */
export function readDigitPair(digits: string): string {
  return `${digits.startsWith('0') ? 'oh ' : ''}${readCardinal(digits)}`;
}

/** Reads a year or a house number of up to four digits: "1905" is "nineteen oh five". */
export function readInPairs(digits: string): string {
  if (digits.length <= 2) return readDigitPair(digits);
  if (/^\d00\d$/.test(digits)) return readCardinal(digits);
  const lastPair = digits.slice(-2);
  return `${readCardinal(digits.slice(0, -2))} ${lastPair === '00' ? 'hundred' : readDigitPair(lastPair)}`;
}

export function readFraction(numerator: number, denominator: number): string {
  const singular = { 2: 'half', 4: 'quarter' }[denominator] ?? readOrdinal(denominator);
  if (numerator === 1) return `${singular.startsWith('e') ? 'an' : 'a'} ${singular}`;
  return `${readCardinal(numerator)} ${singular}s`;
}
