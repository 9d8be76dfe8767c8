import { parseTable } from '../text/tokenClass';
import { convertToAscii } from '../text/typography';

/** Pronunciations in ARPAbet, whose vowels end in their stress: 0 none, 1 primary, 2 secondary. */
export interface Lexicon {
  isKnownWord(word: string): boolean;
  /** Returns the dictionary's phones, or those that spelling rules predict. */
  pronounceWord(word: string): string[];
}

/** Everyday words and names that the dictionary lacks, or lists with a rarer reading first. */
const EXTRA_ENTRIES =
  parseTable(`aww AO1, aa AA1, ahh AA1, ooh UW1, oo UW1, ew IY1 UW0, eww IY1 UW0,
  hmm HH AH1 M, mm AH1 M, mmm AH1 M, zzz Z Z Z, zz Z Z, brr B ER1, grr G ER1, psst P S T,
  mwah M W AA1, woohoo W UW2 HH UW1, yay Y EY1, congrats K AH0 N G R AE1 T S,
  emoji IH0 M OW1 JH IY0, selfie S EH1 L F IY0, facelet F EY1 S L AH0 T, wifi W AY1 F AY2,
  whatsapp W AA1 T S AE2 P, tiktok T IH1 K T AA2 K, covid K OW1 V IH0 D, gmail JH IY1 M EY2 L,
  bestie B EH1 S T IY0, missus M IH1 S IH0 Z, gps JH IY2 P IY2 EH1 S, gdp JH IY2 D IY2 P IY1,
  résumé R EH1 Z AH0 M EY2, rosé R OW0 Z EY1, siobhan SH IH0 V AO1 N, niamh N IY1 V,
  saoirse S IH1 R SH AH0, aoife IY1 F AH0, kwame K W AA1 M EY0, joão ZH W AW1, was W AA1 Z,
  because B IH0 K AH1 Z, our AW1 ER0, are AA1 R, and AE1 N D, into IH1 N T UW0`);

const PHONE_BY_IPA = parseTable(`aɪ AY, aʊ AW, eɪ EY, oʊ OW, ɔɪ OY, tʃ CH, dʒ JH, ɑ AA, a AA, ɒ AA,
  æ AE, ʌ AH, ə AH, ɔ AO, ɛ EH, e EH, ɝ ER, ɚ ER, ɜ ER, ɪ IH, i IY, o OW, ʊ UH, u UW, b B, d D,
  ð DH, f F, ɡ G, g G, h HH, j Y, k K, l L, ɫ L, m M, n N, ŋ NG, p P, ɹ R, r R, s S, ʃ SH, t T,
  ɾ T, θ TH, v V, w W, z Z, ʒ ZH`);
const IPA_SYMBOL_PATTERN = new RegExp(`${[...PHONE_BY_IPA.keys()].join('|')}|[^ː ]`, 'gu');

/** English spellings for the sounds of letters whose accent would otherwise be lost. */
const RESPELLINGS = parseTable('ñ ny, ç s, š sh, ş sh, ș sh, ś sh, č ch, ć ch, ž zh, ł w');

export function isVowel(phone: string | undefined): boolean {
  return /\d$/.test(phone ?? '');
}

/** A stress mark in `ipa` precedes its syllable. A word without one is stressed on its first vowel. */
function convertIpaToPhones(ipa: string): string[] {
  let stress = ipa.includes('ˈ') ? 0 : 1;
  return [...ipa.matchAll(IPA_SYMBOL_PATTERN)].flatMap(([symbol]) => {
    if ('ˈˌ'.includes(symbol)) {
      stress = symbol === 'ˈ' ? 1 : 2;
      return [];
    }
    const phone = PHONE_BY_IPA.get(symbol);
    if (!phone) throw new RangeError(`IPA symbol=${symbol} has no ARPAbet phone`);
    if (!/^[AEIOU]/.test(phone)) return phone;
    const vowel = `${phone}${stress}`;
    stress = 0;
    return vowel;
  });
}

function getPluralSuffix(lastPhone: string): string[] {
  if (/^(S|Z|SH|ZH|CH|JH)$/.test(lastPhone)) return ['IH0', 'Z'];
  return /^(P|T|K|F|TH)$/.test(lastPhone) ? ['S'] : ['Z'];
}

/**
 * `dictionary` has a line break before and after each entry, which is a word, a space and its
 * phones. Searching that text for the few words of a clip is faster than indexing it.
 */
export function createLexicon(
  dictionary: string,
  predictIpa: (word: string) => string | null,
): Lexicon {
  function findEntry(word: string): string[] | undefined {
    const extraEntry = EXTRA_ENTRIES.get(word);
    if (extraEntry) return extraEntry.split(' ');
    const offset = dictionary.indexOf(`\n${word} `);
    if (offset < 0) return undefined;
    return dictionary
      .slice(offset + word.length + 2, dictionary.indexOf('\n', offset + 1))
      .split(' ');
  }

  function pronounceWord(typedWord: string): string[] {
    const word = typedWord.toLowerCase();
    const entry = findEntry(word) ?? findEntry(convertToAscii(word));
    if (entry) return word.endsWith('é') && !isVowel(entry.at(-1)) ? [...entry, 'EY2'] : entry;
    if (word.endsWith("'s") || (word.endsWith('s') && EXTRA_ENTRIES.has(word.slice(0, -1)))) {
      const phones = pronounceWord(word.replace(/'?s$/, ''));
      return [...phones, ...getPluralSuffix(phones[phones.length - 1])];
    }
    const respelledWord = word
      .replace(/ée?$/, 'ay')
      .replace(/./gu, (letter) => RESPELLINGS.get(letter) ?? letter);
    const letters = convertToAscii(respelledWord).replace(/'/g, '');
    const phones = convertIpaToPhones(predictIpa(letters) ?? '');
    return phones.some(isVowel) ? phones : [...letters].flatMap(pronounceWord);
  }

  return { isKnownWord: (word) => findEntry(convertToAscii(word)) !== undefined, pronounceWord };
}
