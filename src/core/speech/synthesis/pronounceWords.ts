import type { SpokenWord } from '../text/readText';
import { parseTable } from '../text/tokenClass';
import { isVowel, type Lexicon } from './lexicon';

export interface PronouncedWord extends SpokenWord {
  /** ARPAbet with stress. */
  phones: string[];
}

/** The reading as a verb in the present, then the other reading. */
const HOMOGRAPHS = parseTable(`live L IH1 V|L AY1 V, lives L IH1 V Z|L AY1 V Z,
  close K L OW1 Z|K L OW1 S, use Y UW1 Z|Y UW1 S, excuse IH0 K S K Y UW1 Z|IH0 K S K Y UW1 S,
  wind W AY1 N D|W IH1 N D, tear T EH1 R|T IH1 R, tears T EH1 R Z|T IH1 R Z,
  present P R IH0 Z EH1 N T|P R EH1 Z AH0 N T, presents P R IH0 Z EH1 N T S|P R EH1 Z AH0 N T S,
  record R IH0 K AO1 R D|R EH1 K ER0 D, records R IH0 K AO1 R D Z|R EH1 K ER0 D Z,
  project P R AH0 JH EH1 K T|P R AA1 JH EH0 K T, object AH0 B JH EH1 K T|AA1 B JH EH0 K T,
  subject S AH0 B JH EH1 K T|S AH1 B JH IH0 K T, desert D IH0 Z ER1 T|D EH1 Z ER0 T,
  progress P R AH0 G R EH1 S|P R AA1 G R EH2 S, permit P ER0 M IH1 T|P ER1 M IH2 T,
  suspect S AH0 S P EH1 K T|S AH1 S P EH2 K T, perfect P ER1 F IH0 K T, lead L IY1 D,
  wound W UW1 N D, reading R IY1 D IH0 NG`);

const VERB_CUE_PATTERN =
  /(^|\b(i|you|we|they|he|she|it|who|to|will|would|can|could|should|must|might|please|let's|just|still|never|always|long|and|\w+n't|\w+'ll|\w+'d))$/;
const NOUN_CUE_PATTERN =
  /\b(a|an|the|no|my|your|his|her|our|their|of|in|any|good|nine|many|save|saves|saved)$/;
const PAST_CUE_PATTERN =
  /\b(have|has|had|\w+'ve|haven't|hasn't|was|were|been|already|just|well|he|she)( you)?$/;

const UNSTRESSED_WORD_PATTERN =
  /^(an?|and|or|of|in|at|for|from|with|by|as|if|is|am|are|was|were|be|has|had|have|will|would|can|could|that|than|my|your|his|her|its|their|them|(i|you|he|she|it|we|they)('\w+)?)$/;
const WEAK_WORD_PATTERN = /^(me|him|us|our|on|but|so|been|into|about|over|should|did|some|going)$/;
/** These stay weak at the end of a clause. */
const OBJECT_PRONOUN_PATTERN = /^(you|me|him|her|it|us|them)$/;

/** `before` and `after` are the rest of the clause, in lower case. */
function findHomographPhones(word: string, before: string, after: string): string | undefined {
  if (word === 'read') {
    const isPast =
      PAST_CUE_PATTERN.test(before) ||
      (/\b(yesterday|ago|last)\b/.test(after) && !/\b(did|didn't|to)\b/.test(before));
    return isPast ? 'R EH1 D' : 'R IY1 D';
  }
  const [verbPhones, otherPhones = verbPhones] = HOMOGRAPHS.get(word)?.split('|') ?? [];
  if (/^(use|lives)$/.test(word)) return NOUN_CUE_PATTERN.test(before) ? otherPhones : verbPhones;
  if (word === 'live' && /^(in|with|here|there|near|without|forever)\b/.test(after))
    return verbPhones;
  const isModifier =
    /^(music|show|stream|from|call|friends?|enough|time|of)\b/.test(after) ||
    (word === 'close' && /^to\b/.test(after));
  return VERB_CUE_PATTERN.test(before) && !isModifier ? verbPhones : otherPhones;
}

/** Returns the phones of `word` in connected speech, where function words lose their stress. */
function reduceStress(
  word: PronouncedWord,
  nextWord: PronouncedWord | undefined,
  isFirst: boolean,
): string[] {
  const text = word.text.toLowerCase();
  if (word.isLetter || (!nextWord && (isFirst || !OBJECT_PRONOUN_PATTERN.test(text))))
    return word.phones;
  const isBeforeVowel = isVowel(nextWord?.phones[0]);
  if (text === 'the') return ['DH', isBeforeVowel ? 'IY0' : 'AH0'];
  if (text === 'to') return ['T', isBeforeVowel ? 'UH0' : 'AH0'];
  const stress = UNSTRESSED_WORD_PATTERN.test(text)
    ? '0'
    : WEAK_WORD_PATTERN.test(text)
      ? '2'
      : '1';
  return word.phones.map((phone) => phone.replace('1', stress));
}

/** Splits `words` after each word whose punctuation is among `marks`. */
export function splitAtPunctuation<Word extends SpokenWord>(
  words: readonly Word[],
  marks: string,
): Word[][] {
  const groups: Word[][] = [[]];
  for (const word of words) {
    groups[groups.length - 1].push(word);
    if (word.punctuation && marks.includes(word.punctuation)) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

export function pronounceWords(words: readonly SpokenWord[], lexicon: Lexicon): PronouncedWord[] {
  return splitAtPunctuation(words, ',.!?').flatMap((clause) => {
    const texts = clause.map(({ text }) => text.toLowerCase());
    const pronouncedWords = clause.map((word, index) => {
      const phones =
        word.isLetter && word.text === 'a'
          ? 'EY1'
          : findHomographPhones(
              texts[index],
              texts.slice(0, index).join(' '),
              texts.slice(index + 1).join(' '),
            );
      return { ...word, phones: phones?.split(' ') ?? lexicon.pronounceWord(word.text) };
    });
    return pronouncedWords.map((word, index) => ({
      ...word,
      phones: reduceStress(word, pronouncedWords[index + 1], index === 0),
    }));
  });
}
