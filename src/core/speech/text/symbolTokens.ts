import { WEEKDAY } from './dateTimeTokens';
import { defineTokenClass, parseTable, TOKEN_END, type TokenContext } from './tokenClass';

const SYMBOL_NAMES = parseTable(`& and, @ at, + plus, = equals, × times, ÷ divided by, % percent,
  ° degrees, ± plus or minus, ≈ about, → to, ∞ infinity, π pi, √ the square root of, § section`);

const HEART = String.raw`(?:[❤♥♡❣💓-💗💙-💜🖤🤍🤎🧡🩵-🩷🫶]|<3+(?!\d))`;
const SUBJECT_PATTERN =
  /\b(i|we|they|you|u|i'd|i'll|we'll)( (really|just|still|do|all|both|will|would|always|so))* ?$/i;
const THIRD_PERSON_PATTERN = /\b(he|she|who|everyone|everybody)( (really|just|still))* ?$/i;
const OBJECT_PATTERN = /^ ?(you|u|ya)\b(?!'| (are|were|have|make|mean|look|did|r)\b)/i;

/** A heart between a subject and an object is the verb; any other is decoration. */
function readHeart({ before, after }: TokenContext): string | null {
  if (!/^ ?[\p{L}\d]/u.test(after)) return null;
  if (THIRD_PERSON_PATTERN.test(before)) return 'loves';
  // "You" is the object in "Thank you ❤️ See you soon".
  const isAfterObject =
    /\p{L} (you|u) ?$/iu.test(before) && !/\b(do|if|know|hope) (you|u) ?$/i.test(before);
  if (SUBJECT_PATTERN.test(before) && !isAfterObject) return 'love';
  if (!OBJECT_PATTERN.test(after) || /\blove ?$/i.test(before)) return null;
  return /(^|[.!?,\n]) ?$/.test(before) ? 'love' : 'loves';
}

/** Reads a dash between two numbers as a subtraction, a score or a range. */
function readNumericDash(isSpaced: boolean, { before, after }: TokenContext): string {
  if (/^[\d\s.+×*x/-]+=/.test(after)) return 'minus';
  const isScore = /\b(won|win|lost|lose|beat|drew|score|up|down)\b[\p{L} :]*\d+$/iu.test(before);
  const isAscending = Number(/\d+$/.exec(before)?.[0] ?? 0) < Number.parseInt(after, 10);
  const isTimeSpan =
    /^\d+([:.]\d\d| ?[ap]\.?m)/i.test(after) || /\b(from|open|work) \d+$/i.test(before);
  if (isTimeSpan || (isAscending && !isScore)) return 'to';
  return isSpaced && !isScore ? ',' : '';
}

/** Classes that can start with a letter or a digit, and therefore precede words and numbers. */
export const PICTURE_TOKENS = [
  defineTokenClass(`${HEART}+`, (_, context) => readHeart(context)),
  defineTokenClass(
    String.raw`(?:[\p{Extended_Pictographic}\p{Regional_Indicator}♡]|</?3+(?!\d)|[:;]'?-?[()]+|(?<!\S)(?:[:;=]-?[dpo3/*|)]|xd|\^_*\^|-_+-)(?!\S))+`,
    // People use a picture in place of the punctuation between two sentences.
    (_, { after }) => (/^ \p{Lu}/u.test(after) ? ',' : ''),
  ),
  defineTokenClass(String.raw`(?<=\d) ?[x*] ?(?=\d)`, () => 'times'),
  defineTokenClass(String.raw`(?:#|no\. ?)(?=\d)`, () => 'number'),
  defineTokenClass(`w/(o${TOKEN_END})?`, ([, suffix]) => (suffix ? 'without' : 'with')),
];

export const SYMBOL_TOKENS = [
  defineTokenClass(String.raw`(?<=\b${WEEKDAY}) ?[-–] ?(?=${WEEKDAY}\b)`, () => 'to'),
  defineTokenClass(
    String.raw`(?<=\d(?: ?[ap]m|st|nd|rd|th|%)?)( ?)[-–]\1(?=\d)`,
    ([, space], context) => readNumericDash(space !== '', context),
  ),
  defineTokenClass(String.raw`(?<![\p{L}\d-])[-–](?=\p{Sc}?\.?\d)`, () => 'minus'),
  defineTokenClass(String.raw`(?<=\d )[<>/](?= \d)`, ([symbol]) =>
    symbol === '/' ? 'divided by' : `is ${symbol === '<' ? 'less' : 'more'} than`,
  ),
  defineTokenClass(String.raw`~(?=\p{Sc}?\d)`, () => 'about'),
  defineTokenClass(String.raw`#(?=\p{L})`, () => 'hashtag'),
  defineTokenClass(String.raw`(?<=\d)\.(?=\d)`, () => 'point'),
  defineTokenClass(
    `([${[...SYMBOL_NAMES.keys()].join('')}])\\1*`,
    ([, symbol]) => SYMBOL_NAMES.get(symbol) ?? null,
  ),
  defineTokenClass('[.!?。]+', ([marks], { after }) => {
    if (marks.includes('?')) return '?';
    if (marks.includes('!')) return '!';
    return marks.length > 1 && /^ ?\p{Ll}/u.test(after) ? ',' : '.';
  }),
  defineTokenClass(String.raw`(?<=[\p{L}\d])-(?=[\p{L}\d])`, () => ''),
  defineTokenClass(String.raw`[-–—,;:()\n•|、]`, () => ','),
  // A currency sign that no price has consumed is not decoration if it precedes an amount.
  defineTokenClass(String.raw`(?!\p{Sc}\d)[^\p{L}\p{N}]`, () => ''),
];
