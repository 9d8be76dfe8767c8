import type { TimedWord } from '../../../types/speech';
import { listSoundIntervals, type TimeInterval } from '../intervals';
import { concatenateSamples, getSampleCount, measureFrameLevels, type Pcm } from '../pcm';
import { convertPhonesToVisemes, SILENCE_PHONE, type TimedPhone } from '../phonemes';
import type { Reading } from '../text/readText';
import { trimSilence, type TrimmedSpeech } from '../trimSilence';
import type { Lexicon } from './lexicon';
import { pronounceWords, splitAtPunctuation, type PronouncedWord } from './pronounceWords';

/** A neural voice that reports how long it holds each of its input symbols. */
export interface SpeechSynthesizer {
  sampleRate: number;
  /** The punctuation marks after which a text is split into separate runs of the model. */
  sentenceMarks: string;
  /** Returns the symbols of each phone. `nextPhone` follows the word without a pause. */
  transcribeWord(word: PronouncedWord, nextPhone: string | undefined): string[];
  /** `boundariesMs` has the start of each character of `symbols`, and the end of the last. */
  synthesizeSymbols(
    symbols: string,
    onProgress: (ratio: number) => Promise<void>,
  ): Promise<{ samples: Float32Array; boundariesMs: number[] }>;
}

export interface SpokenReading extends TrimmedSpeech {
  words: TimedWord[];
}

/** Silence before and after each sentence; a voice can start speaking at its first sample. */
const SENTENCE_GAP_MS = 200;
/** A voice counts a pause as part of the phone before it, so pauses are found by their level. */
const SPEECH_RANGE_DB = 36;
const LEVEL_WINDOW_MS = 20;
/** A stop next to a pause can be silent, but its lip closure must be seen. */
const MIN_OUTER_PHONE_MS = 60;

interface AlignedPhone {
  phone: string;
  /** Null for a pause. */
  typedWordIndex: number | null;
}

/** Returns the symbols of a sentence, and the offset in them at which each phone ends. */
function transcribeSentence(
  words: readonly PronouncedWord[],
  synthesizer: SpeechSynthesizer,
): { symbols: string; phones: (AlignedPhone & { endOffset: number })[] } {
  let symbols = '';
  const createPause = (): AlignedPhone & { endOffset: number } => ({
    phone: SILENCE_PHONE,
    typedWordIndex: null,
    endOffset: symbols.length,
  });
  const phones = [createPause()];
  words.forEach((word, wordIndex) => {
    const nextWord = words.at(wordIndex + 1);
    const nextPhone = word.punctuation ? undefined : nextWord?.phones[0];
    synthesizer.transcribeWord(word, nextPhone).forEach((phoneSymbols, index) => {
      if (!phoneSymbols) return;
      symbols += phoneSymbols;
      phones.push({
        phone: word.phones[index],
        typedWordIndex: word.typedWordIndex,
        endOffset: symbols.length,
      });
    });
    // A voice finishes a word's last phone during the space or the mark that follows it.
    symbols += nextWord ? word.punctuation || ' ' : word.punctuation.replace(/^,?$/, '.');
    phones[phones.length - 1].endOffset = symbols.length;
    if (!nextWord || !word.punctuation) return;
    symbols += ' ';
    phones.push(createPause());
  });
  return { symbols, phones };
}

/** Fits the first and last phone of each clause to its sound interval; the remainder is a pause. */
function insertPauses(
  phones: readonly (AlignedPhone & TimedPhone)[],
  intervals: readonly TimeInterval[],
): (AlignedPhone & TimedPhone)[] {
  return phones.flatMap((phone, index) => {
    const startMs = phones[index - 1]?.endMs ?? 0;
    if (phone.phone === SILENCE_PHONE) {
      const latestEndMs = phones[index + 1].endMs - MIN_OUTER_PHONE_MS;
      const onsetMs =
        intervals.filter((interval) => interval.startMs <= phones[index + 1].endMs).at(-1)
          ?.startMs ?? 0;
      return { ...phone, endMs: Math.max(phone.endMs, Math.min(onsetMs, latestEndMs)) };
    }
    const soundEndMs =
      intervals.filter((interval) => interval.startMs <= startMs).at(-1)?.endMs ?? 0;
    const endMs = Math.max(soundEndMs, startMs + MIN_OUTER_PHONE_MS);
    const isFinal = (phones[index + 1]?.phone ?? SILENCE_PHONE) === SILENCE_PHONE;
    if (endMs >= phone.endMs || (!isFinal && soundEndMs <= startMs)) return phone;
    return [
      { ...phone, endMs },
      { phone: SILENCE_PHONE, typedWordIndex: null, endMs: phone.endMs },
    ];
  });
}

/** A typed word that starts no spoken word, such as an emoji, joins the word before it. */
function listTimedWords(
  typedWords: readonly string[],
  phones: readonly (AlignedPhone & TimedPhone)[],
  originMs: number,
): TimedWord[] {
  const spans = new Map<number, { startMs: number; endMs: number }>();
  phones.forEach(({ typedWordIndex, endMs }, index) => {
    if (typedWordIndex === null) return;
    const startMs =
      spans.get(typedWordIndex)?.startMs ?? Math.round(phones[index - 1].endMs) - originMs;
    spans.set(typedWordIndex, { startMs, endMs: Math.round(endMs) - originMs });
  });
  const wordIndices = [...spans.keys()];
  return [...spans.values()].map((span, index) => ({
    text: typedWords.slice(index === 0 ? 0 : wordIndices[index], wordIndices[index + 1]).join(' '),
    ...span,
  }));
}

/** Speaks `reading` sentence by sentence. A rejection of `onProgress` cancels the synthesis. */
export async function speakReading(
  { typedWords, spokenWords }: Reading,
  lexicon: Lexicon,
  synthesizer: SpeechSynthesizer,
  onProgress: (ratio: number) => Promise<void>,
): Promise<SpokenReading> {
  const { sampleRate, sentenceMarks } = synthesizer;
  const sentences = splitAtPunctuation(pronounceWords(spokenWords, lexicon), sentenceMarks).map(
    (words) => transcribeSentence(words, synthesizer),
  );
  const symbolCount = sentences.reduce((sum, { symbols }) => sum + symbols.length, 0);
  const gap = new Float32Array(getSampleCount(SENTENCE_GAP_MS, sampleRate));
  const parts: Float32Array[] = [gap];
  const timedPhones: (AlignedPhone & TimedPhone)[] = [];
  let spokenSymbolCount = 0;
  let sentenceStartMs = SENTENCE_GAP_MS;
  for (const { symbols, phones } of sentences) {
    const { samples, boundariesMs } = await synthesizer.synthesizeSymbols(symbols, (ratio) =>
      onProgress((spokenSymbolCount + ratio * symbols.length) / symbolCount),
    );
    timedPhones.push(
      ...phones.map((phone) => ({
        ...phone,
        endMs: sentenceStartMs + boundariesMs[phone.endOffset],
      })),
    );
    parts.push(samples, gap);
    spokenSymbolCount += symbols.length;
    sentenceStartMs += ((samples.length + gap.length) * 1000) / sampleRate;
  }

  const pcm: Pcm = { samples: concatenateSamples(parts), sampleRate };
  const levels = measureFrameLevels(pcm, LEVEL_WINDOW_MS);
  const intervals = listSoundIntervals(levels, Math.max(...levels) - SPEECH_RANGE_DB);
  const phones = insertPauses(timedPhones, intervals);
  const speech = trimSilence(pcm, convertPhonesToVisemes(phones));
  if (!speech) throw new Error(`spokenWordCount=${spokenWords.length} produced no phones`);
  return { ...speech, words: listTimedWords(typedWords, phones, speech.startMs) };
}
