/**
 * Both Piper voices are American, but were trained on eSpeak's British transcription. They speak
 * most clearly when ARPAbet is converted to those conventions.
 */
import { parseTable } from '../text/tokenClass';
import { isVowel } from './lexicon';
import type { PronouncedWord } from './pronounceWords';

export const CONSONANT_SYMBOLS = parseTable(`B b, CH tʃ, D d, DH ð, F f, G ɡ, HH h, JH dʒ, K k, L l,
  M m, N n, NG ŋ, P p, R ɹ, S s, SH ʃ, T t, TH θ, V v, W w, Y j, Z z, ZH ʒ`);
const VOWEL_SYMBOLS = parseTable(`AA ɑː, AE a, AH ʌ, AH0 ə, AO ɔː, AW aʊ, AY aɪ, EH ɛ, ER ɜː, ER0 ə,
  EY eɪ, IH ɪ, IY iː, IY0 ɪ, OW əʊ, OY ɔɪ, UH ʊ, UW uː`);
/** Vowels that absorb a following R. */
const CENTRING_VOWEL_SYMBOLS = parseTable('EH eə, IH iə, IY iə, UH ʊə');
/** Indexed by ARPAbet's stress digit. */
export const STRESS_MARKS = ['', 'ˈ', 'ˌ'];

/** Words in which eSpeak has the vowel of "father" for that of "cat". */
const BROAD_A_PATTERN = /^(can't|[ch]alf|rather|aunt(ie)?)$/;

function getVowelSymbols(
  phones: readonly string[],
  index: number,
  spelling: string,
): string | undefined {
  const phone = phones[index];
  const vowel = phone.slice(0, -1);
  const [nextPhone, secondNextPhone] = phones.slice(index + 1);
  if (nextPhone === 'R' && !isVowel(secondNextPhone)) {
    return CENTRING_VOWEL_SYMBOLS.get(vowel) ?? VOWEL_SYMBOLS.get(vowel);
  }
  if (vowel === 'EH' && nextPhone === 'R' && /ai?r(?!r)|ear/.test(spelling)) return 'eə';
  if (phone === 'ER1' && /[ou]rr/.test(spelling)) return 'ʌ';
  if (vowel === 'AA' && /o|wh?a|qua/.test(spelling)) return 'ɒ';
  if (vowel === 'AO' && nextPhone !== 'R' && !/a[luw]|ough|oa|wat/.test(spelling)) return 'ɒ';
  if (vowel === 'AH' && /^(what|what's|of|from)$/.test(spelling)) return 'ɒ';
  if (vowel === 'AE' && BROAD_A_PATTERN.test(spelling)) return 'ɑː';
  if (phone === 'AH0' && index === 0 && spelling.startsWith('a')) return 'ɐ';
  if (phone === 'IY0' && phones.filter(isVowel).length === 1)
    return spelling === 'the' ? 'ɪ' : 'iː';
  if (phone === 'IY0' && nextPhone === undefined) return 'i';
  return VOWEL_SYMBOLS.get(phone) ?? VOWEL_SYMBOLS.get(vowel);
}

/** eSpeak marks one primary stress in a word, and no stress on a syllable next to it. */
function getStressMark(phones: readonly string[], index: number): string {
  const primaryIndex = phones.map((phone) => phone.at(-1)).lastIndexOf('1');
  if (index === primaryIndex) return STRESS_MARKS[1];
  if (!/[12]$/.test(phones[index])) return '';
  const between = phones.slice(Math.min(index, primaryIndex) + 1, Math.max(index, primaryIndex));
  return primaryIndex < 0 || between.some(isVowel) ? STRESS_MARKS[2] : '';
}

/** Returns the symbols of each phone of `word`. An R that the vowel before it implies has none. */
export function transcribeForPiper(
  { text, phones }: PronouncedWord,
  nextPhone: string | undefined,
): string[] {
  return phones.map((phone, index) => {
    const isBeforeVowel = isVowel(phones[index + 1] ?? nextPhone);
    if (phone === 'R' && !isBeforeVowel) return '';
    const symbols = isVowel(phone)
      ? getVowelSymbols(phones, index, text.toLowerCase())
      : CONSONANT_SYMBOLS.get(phone);
    if (!symbols) throw new RangeError(`phone=${phone} has no Piper symbol`);
    const linkingSymbol = phone.startsWith('ER') && isBeforeVowel ? 'ɹ' : '';
    return getStressMark(phones, index) + symbols + linkingSymbol;
  });
}
