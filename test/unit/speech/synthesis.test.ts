import fc from 'fast-check';
import PIPER_SYMBOLS from '../../../assets/voices/symbols.json';
import { createNodeLexicon } from '../../../scripts/support/lexicon';
import { isVowel } from '../../../src/core/speech/synthesis/lexicon';
import { transcribeForPiper } from '../../../src/core/speech/synthesis/piperSymbols';
import { pronounceWords } from '../../../src/core/speech/synthesis/pronounceWords';
import { speakReading } from '../../../src/core/speech/synthesis/speakReading';
import { readText } from '../../../src/core/speech/text/readText';

const SYMBOL_MS = 50;
const lexicon = createNodeLexicon();
const getReading = (text) => readText(text, { ...lexicon, isDayFirst: true }).reading;
const pronounceText = (text) => pronounceWords(getReading(text).spokenWords, lexicon);

/** Holds each symbol for `SYMBOL_MS`, and is silent for `pauseMs` on the final punctuation. */
function createSynthesizer(pauseMs = 0) {
  return {
    sampleRate: 1000,
    sentenceMarks: '.!?',
    transcribeWord: transcribeForPiper,
    synthesizeSymbols: jest.fn(async (symbols, onProgress) => {
      await onProgress(1);
      const soundMs = symbols.length * SYMBOL_MS;
      return {
        samples: new Float32Array(soundMs + pauseMs).fill(0.5, 0, soundMs),
        boundariesMs: [...[...symbols].map((_, index) => index * SYMBOL_MS), soundMs + pauseMs],
      };
    }),
  };
}

const speakWith = (synthesizer, text, onProgress = async () => {}) =>
  speakReading(getReading(text), lexicon, synthesizer, onProgress);

test.each([
  ['Nguyễn', 2],
  ['Beyoncé', 3],
  ['José', 2],
  ['Søren', 2],
  ['résumé', 3],
])('%s is one word of %d syllables', (text, syllableCount) => {
  expect(pronounceText(text).map(({ phones }) => phones.filter(isVowel).length)).toEqual([
    syllableCount,
  ]);
});

test.each([
  ['I live here', 1, 'L IH1 V'],
  ['some live music', 1, 'L AY1 V'],
  ['please read it', 1, 'R IY1 D'],
  ["I've read it", 1, 'R EH1 D'],
  ['close the door', 0, 'K L OW1 Z'],
  ['so close', 1, 'K L OW1 S'],
  ['got a cat', 1, 'AH0'],
  ['plan A works', 1, 'EY1'],
])('in "%s", the word at index %d is %s', (text, index, expected) => {
  expect(pronounceText(text)[index].phones.join(' ')).toBe(expected);
});

test('words are timed as typed, with pictures and the parts of a number joined', async () => {
  const { words } = await speakWith(createSynthesizer(), '🎉 Hi! 🎂 I ❤️ you 1 000 000 times');
  expect(words.map(({ text }) => text)).toEqual([
    '🎉 Hi! 🎂',
    'I',
    '❤️',
    'you',
    '1 000 000',
    'times',
  ]);
  // "hˈaɪ!" has five symbols and follows the leading margin.
  expect(words[0]).toMatchObject({ startMs: 120, endMs: 120 + 5 * SYMBOL_MS });
});

test('the mouth rests in a pause that the voice counts as part of a phone', async () => {
  const { visemes, words } = await speakWith(createSynthesizer(1000), 'Hi! Bye.');
  expect(words[0].endMs).toBeLessThan(500);
  expect(visemes).toContainEqual({ tMs: words[0].endMs, shape: 'rest' });
});

test('a rejected progress report stops the synthesis before the next sentence', async () => {
  const synthesizer = createSynthesizer();
  await expect(
    speakWith(synthesizer, 'One. Two.', () => Promise.reject(new Error('aborted'))),
  ).rejects.toThrow('aborted');
  expect(synthesizer.synthesizeSymbols).toHaveBeenCalledTimes(1);
});

test('any word in Latin letters is spoken, in symbols that the voices have', async () => {
  const unit = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyzaeiouéñçłßøAZ');
  const property = fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (word) => {
    const synthesizer = createSynthesizer();
    expect((await speakWith(synthesizer, word)).words).toMatchObject([{ text: word }]);
    const [symbols] = synthesizer.synthesizeSymbols.mock.lastCall;
    expect([...symbols].filter((symbol) => !PIPER_SYMBOLS.includes(symbol))).toEqual([]);
  });
  await fc.assert(property, { numRuns: 200, seed: 1 });
});
