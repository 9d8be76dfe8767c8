import { SILENCE_PHONE } from '../../../src/core/speech/phonemes';
import { readDictionary } from '../../worker/binaries/pronouncingDictionary';

/** Frequent English words, roughly by rank. They are about half of the words in speech. */
const FREQUENT_WORDS =
  `the and to of a i in it that you was is he for this with on they but have not
  be at we so as had are his she what there my all her do or one if from were can like an me just
  when know don't about no out then them would said up by did their will see now time get go here
  think how well some could into him your who has been than these down good`.split(/\s+/);
/** The weight of the first of `FREQUENT_WORDS`, where another word has 1. Zipf's law gives the rest. */
const MAX_WORD_WEIGHT = 50_000;
const PAUSE_PROBABILITY = 0.15;
/** Added to each pair's count, which admits the sequences of other languages. */
const SMOOTHING_COUNT = 20;

/** Returns the probability that one of `phones` follows another, indexed [phone][next phone]. */
export function estimateSuccessorProbabilities(phones: readonly string[]): Float32Array {
  const indices = Object.fromEntries(phones.map((phone, index) => [phone, index]));
  const boundary = indices[SILENCE_PHONE];
  const counts = phones.map(() => phones.map(() => SMOOTHING_COUNT));
  for (const entry of readDictionary().trim().replace(/\d/g, '').split('\n')) {
    const [word, ...wordPhones] = entry.split(' ');
    const rank = FREQUENT_WORDS.indexOf(word) + 1;
    let previous = boundary;
    for (const phone of [...wordPhones, SILENCE_PHONE]) {
      counts[previous][indices[phone]] += rank > 0 ? MAX_WORD_WEIGHT / rank : 1;
      previous = indices[phone];
    }
  }
  const normalizeRow = (row: number[]): number[] => {
    const total = row.reduce((sum, count) => sum + count);
    return row.map((count) => count / total);
  };
  const startProbabilities = normalizeRow(counts[boundary]);
  return Float32Array.from(
    counts.flatMap((row) => {
      const endCount = row[boundary];
      return normalizeRow(
        row.map((count, next) =>
          next === boundary
            ? endCount * PAUSE_PROBABILITY
            : count + endCount * startProbabilities[next],
        ),
      );
    }),
  );
}
