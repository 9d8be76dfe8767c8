import { MAX_SPEECH_TEXT_LENGTH } from '../../../constants/speech';
import type { SpeechRejection } from '../../../types/speech';
import { collapseWhitespace } from '../whitespace';
import { DATE_TIME_TOKENS, DOTTED_TIME_TOKEN } from './dateTimeTokens';
import { NUMBER_TOKENS, PHONE_NUMBER_TOKEN } from './numberTokens';
import { QUANTITY_TOKENS } from './quantityTokens';
import { PICTURE_TOKENS, SYMBOL_TOKENS } from './symbolTokens';
import type { ReadingOptions } from './tokenClass';
import { convertToAscii, normalizeTypography } from './typography';
import { ALPHANUMERIC_WORD_TOKEN, INTERNET_ADDRESS_TOKEN, WORD_TOKENS } from './wordTokens';

/** In descending priority. */
const TOKEN_CLASSES = [
  INTERNET_ADDRESS_TOKEN,
  ...PICTURE_TOKENS,
  ALPHANUMERIC_WORD_TOKEN,
  PHONE_NUMBER_TOKEN,
  ...DATE_TIME_TOKENS,
  ...QUANTITY_TOKENS,
  DOTTED_TIME_TOKEN,
  ...NUMBER_TOKENS,
  ...WORD_TOKENS,
  ...SYMBOL_TOKENS,
];

/** In ascending priority: of adjacent marks, the last in this list is kept. */
const PUNCTUATION_MARKS = ['', ',', '.', '!', '?'];

export interface SpokenWord {
  /** Latin letters and apostrophes. */
  text: string;
  /** True for the name of a letter. */
  isLetter: boolean;
  /** True for "twenty" in "twenty-one". */
  isHyphenated: boolean;
  /** The entry of `PUNCTUATION_MARKS` that follows the word. */
  punctuation: string;
  /** The entry of `typedWords` in which the word's token starts. */
  typedWordIndex: number;
}

export interface Reading {
  /** The input, split at whitespace. */
  typedWords: string[];
  spokenWords: SpokenWord[];
}

/** Returns the token at `offset`, or null if no class accepts it. */
function classifyToken(
  text: string,
  offset: number,
  options: ReadingOptions,
): { length: number; words: string } | null {
  for (const { pattern, readToken } of TOKEN_CLASSES) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (!match) continue;
    const { length } = match[0];
    const context = {
      ...options,
      before: text.slice(0, offset),
      after: text.slice(offset + length),
    };
    const words = readToken(
      Array.from(match, (group = '') => group),
      context,
    );
    if (words !== null) return { length, words };
  }
  return null;
}

function appendWords(spokenWords: SpokenWord[], words: string, typedWordIndex: number): void {
  for (const [mark, text, suffix] of words.matchAll(/([\p{L}\p{M}']+)([.-]?)|[,.!?]/gu)) {
    const previousWord = spokenWords.at(-1);
    if (text) {
      spokenWords.push({
        text,
        isLetter: suffix === '.',
        isHyphenated: suffix === '-',
        punctuation: '',
        typedWordIndex,
      });
    } else if (
      previousWord &&
      PUNCTUATION_MARKS.indexOf(mark) > PUNCTUATION_MARKS.indexOf(previousWord.punctuation)
    ) {
      previousWord.punctuation = mark;
    }
  }
}

/** Converts typed `input` to the words that a person would say, in one pass over its tokens. */
export function readText(
  input: string,
  options: ReadingOptions,
): { reading: Reading } | { rejection: SpeechRejection } {
  if ([...collapseWhitespace(input)].length > MAX_SPEECH_TEXT_LENGTH)
    return { rejection: { reason: 'tooLong' } };

  const typedWords: string[] = [];
  const endOffsets: number[] = [];
  let text = '';
  for (const [, word, whitespace] of input.normalize('NFC').matchAll(/(\S+)(\s*)/g)) {
    text += normalizeTypography(word) + (/[\n\r\u2028\u2029]/.test(whitespace) ? '\n' : ' ');
    typedWords.push(word);
    endOffsets.push(text.length);
  }
  text = text.trimEnd();

  const spokenWords: SpokenWord[] = [];
  for (let offset = 0; offset < text.length;) {
    const typedWordIndex = endOffsets.findIndex((endOffset) => offset < endOffset);
    const token = classifyToken(text, offset, options);
    if (!token || /[^ -~]/.test(convertToAscii(token.words))) {
      const word = typedWords[typedWordIndex].replace(/^\p{P}+|\p{P}+$/gu, '');
      return { rejection: { reason: 'unspeakable', word } };
    }
    appendWords(spokenWords, token.words, typedWordIndex);
    offset += token.length;
  }
  return spokenWords.length > 0
    ? { reading: { typedWords, spokenWords } }
    : { rejection: { reason: 'empty' } };
}

export function formatSpokenText({ spokenWords }: Reading): string {
  return spokenWords
    .map(({ text, punctuation, isHyphenated }) => text + (isHyphenated ? '-' : `${punctuation} `))
    .join('')
    .replace(/,? $/, '');
}
