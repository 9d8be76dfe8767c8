import { readCardinal, readNumber, readOrdinal, spellLetters } from './numberWords';
import { defineTokenClass, parseTable, TOKEN_END, type TokenContext } from './tokenClass';

const ABBREVIATIONS = parseTable(`ok okay, k okay, kk okay, bday birthday, b'day birthday,
  hbd happy birthday, xmas Christmas, pls please, plz please, thx thanks, thnx thanks,
  ty thank you, tysm thank you so much, ily I love you, ilysm I love you so much, luv love, u you,
  ur your, r are, n and, ppl people, bc because, cuz because, coz because, tmrw tomorrow,
  tmr tomorrow, 2moro tomorrow, 2day today, 2nite tonight, 2night tonight, b4 before, gr8 great,
  l8 late, l8r later, m8 mate, 4ever forever, btw by the way, idk I don't know, omw on my way,
  brb be right back, tbh to be honest, imo in my opinion, nvm never mind, np no problem,
  lmk let me know, ttyl talk to you later, rn right now, jk just kidding, gn good night,
  sry sorry, msg message, txt text, appt appointment, approx approximately, wknd weekend,
  bf boyfriend, gf girlfriend, bbq barbecue, xoxo hugs and kisses, xo hugs and kisses,
  xx kiss kiss, xxx kiss kiss kiss, etc et cetera, vs versus, mr Mister, mrs Missus, ms Ms,
  prof Professor, jr Junior, sr Senior, mt Mount, ave Avenue, rd Road, blvd Boulevard, ln Lane,
  dept department, mins minutes, hrs hours, yrs years, tsp teaspoon, tbsp tablespoon, mon Monday,
  tue Tuesday, tues Tuesday, weds Wednesday, thu Thursday, thur Thursday, thurs Thursday,
  fri Friday, im I'm, ive I've, dont don't, didnt didn't, doesnt doesn't, isnt isn't,
  wasnt wasn't, couldnt couldn't, wouldnt wouldn't, havent haven't, youre you're, theyre they're,
  thats that's, whats what's`);
/** A full stop after one of these does not end the sentence. */
const TITLE = 'mrs?|ms|prof|mt|vs|approx|dept';
/** Abbreviations that are words too. */
const WEEKDAYS = parseTable('wed Wednesday, sat Saturday, sun Sunday');
/** Spelled out in either case. */
const INITIALISM_PATTERN =
  /^(lol|lmao|omg|fyi|asap|diy|eta|uk|usa|eu|nyc|ceo|vip|ufo|url|www|atm)$/i;
/** Spelled out only in capitals. */
const CAPITAL_INITIALISM_PATTERN = /^(AI|BC|ER|ID|IQ|LA|NY|PE|RN|UN|CA|PA|UAE|SOS|ICU|IOU)$/;
const ROMAN_NUMERALS = 'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI'.split(' ');
const MONARCH_PATTERN =
  /\b((King|Queen|Pope) \p{L}+|Henry|Elizabeth|Charles|George|Edward|Louis|William|Richard|James) $/u;
const ADDRESS_SYMBOLS = parseTable('. dot, @ at, / slash, - dash, _ underscore, + plus');
/** Words whose stretched form would otherwise be reduced to another word, such as "hoot". */
const STRETCHED_WORD_PATTERN =
  /^(hot|lot|not|stop|long|mom|love|best|yes|red|boo|woo|too|ooh|see|free|off|miss|all|aww|hmm|mmm|shh|zzz|brr|grr)$/;
/** Bounds the number of candidates, which doubles with each run. */
const MAX_STRETCHED_RUN_COUNT = 6;

const LETTER = String.raw`\p{Script=Latin}`;

/** Returns `word` with each run of a letter cut to one or two letters, the likeliest first. */
function listUnstretchedForms(word: string): string[] {
  let forms = [''];
  for (const { 0: run, 1: letter, index } of word.matchAll(/(.)\1*/gu)) {
    const isFinal = index + run.length === word.length;
    const prefersPair = run.length === 2 ? !isFinal : !isFinal && !'aiuy'.includes(letter);
    const endings =
      run.length === 1
        ? [letter]
        : prefersPair
          ? [letter + letter, letter]
          : [letter, letter + letter];
    forms = forms
      .flatMap((form) => endings.map((ending) => form + ending))
      .slice(0, 2 ** MAX_STRETCHED_RUN_COUNT);
  }
  return forms;
}

/** Returns the known word of which `word` is a stretched form, such as "so" for "sooo". */
function findUnstretchedWord(word: string, { isKnownWord }: TokenContext): string | undefined {
  const hasLongRun = /(.)\1\1/u.test(word);
  if (!hasLongRun && !/^[sn]oo$/.test(word) && (isKnownWord(word) || !/([^e])\1$/.test(word)))
    return undefined;
  const forms = listUnstretchedForms(word);
  return (
    [word, ...forms].find((form) => STRETCHED_WORD_PATTERN.test(form)) ??
    forms.find((form) => /[aeiouy]/.test(form) && form.length > 1 && isKnownWord(form)) ??
    (hasLongRun ? word.replace(/(.)\1{2,}/gu, '$1$1') : undefined)
  );
}

function isInitialism(word: string, { before, after, isKnownWord }: TokenContext): boolean {
  if (/^[A-Z]{2}$/.test(word) && /^\d/.test(after)) return true;
  if (INITIALISM_PATTERN.test(word) || CAPITAL_INITIALISM_PATTERN.test(word)) return true;
  if (/^(US|IT|WHO)$/.test(word)) return /\b(the|an|our) $/i.test(before) || /\bin $/.test(before);
  if (isKnownWord(word.toLowerCase())) return false;
  return /^[A-Z]{2,3}$/.test(word) || /^[b-df-hj-np-tv-xz]+$/i.test(word);
}

function readSingleLetter(letter: string, { before, after }: TokenContext): string {
  const isAttached = /[\d&]$/.test(before) || /^(\d|[&+]|-\p{L}|,? B\b(?!['-]))/u.test(after);
  const isLabel = /\b(plan|vitamin|grade|row|gate|type|option|letter|size|an|team|block) $/i.test(
    before,
  );
  if (
    isAttached ||
    (isLabel && /\p{Lu}/u.test(letter) && /\p{Ll}/u.test(before) && letter !== 'I')
  ) {
    return spellLetters(letter);
  }
  if (letter === 'x' && !/[\p{L}\d]/u.test(after)) return 'kiss';
  if (/^[ai]$/i.test(letter))
    return /^ *([.,!?]|$)/.test(after) && letter !== 'I' ? spellLetters(letter) : letter;
  const isInitial = /\p{Lu}/u.test(letter) && letter !== 'U' && before !== '';
  return (isInitial ? undefined : ABBREVIATIONS.get(letter.toLowerCase())) ?? spellLetters(letter);
}

function readWord(word: string, context: TokenContext): string {
  const lowerCaseWord = word.toLowerCase();
  if (word.length === 1) return readSingleLetter(word, context);
  const expansion = CAPITAL_INITIALISM_PATTERN.test(word)
    ? undefined
    : ABBREVIATIONS.get(lowerCaseWord);
  if (expansion) return expansion;
  if (/^a?(h[aeo]){2,}h?$/.test(lowerCaseWord)) {
    return lowerCaseWord
      .replace(/^a|h$/g, '')
      .replace(/h./g, (syllable) => `${syllable.replace('e', 'ee')} `);
  }
  const unstretchedWord = INITIALISM_PATTERN.test(word)
    ? undefined
    : findUnstretchedWord(lowerCaseWord, context);
  if (unstretchedWord && unstretchedWord !== lowerCaseWord)
    return readWord(unstretchedWord, context);
  if (isInitialism(word, context)) return spellLetters(word);
  if (context.isKnownWord(lowerCaseWord)) return word;
  const parts = word.split(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll}{2})/u);
  return parts.length > 1 ? parts.map((part) => readWord(part, context)).join(' ') : word;
}

/** An e-mail address or a web address. It precedes every class that would match a part of it. */
export const INTERNET_ADDRESS_TOKEN = defineTokenClass(
  String.raw`(?:https?://)?([\w.+-]+@[\w-]+(?:\.[a-z]{2,})+|(?:[\w-]+\.)+(?:com|org|net|edu|gov|io|app|co|uk|de|tv)\b(?:/[\w/-]*\w)?)`,
  ([, address], context) =>
    [...address.matchAll(/[a-z]+|\d+|./gi)]
      .map(([part]) => {
        if (/\d/.test(part)) return readNumber(part);
        if (/^([a-z]|io|de|edu)$/i.test(part)) return spellLetters(part);
        return ADDRESS_SYMBOLS.get(part) ?? readWord(part, context);
      })
      .join(' '),
);

/** "gr8" and "2day". It precedes numbers. */
export const ALPHANUMERIC_WORD_TOKEN = defineTokenClass(
  String.raw`[a-z]*\d[a-z]*${TOKEN_END}`,
  ([word]) => (/^[A-Z]\d$/.test(word) ? null : (ABBREVIATIONS.get(word.toLowerCase()) ?? null)),
);

export const WORD_TOKENS = [
  defineTokenClass(String.raw`[a-z](?:\.[a-z])+${TOKEN_END}\.?`, ([text]) => {
    const letters = text.replace(/\./g, '').toLowerCase();
    return { eg: 'for example', ie: 'that is' }[letters] ?? spellLetters(letters);
  }),
  defineTokenClass(
    String.raw`(st|dr)${TOKEN_END}(\.?)`,
    ([, word, fullStop], { before, after }) => {
      const [title, roadType] = /st/i.test(word) ? ['Saint', 'Street'] : ['Doctor', 'Drive'];
      const hasHouseNumber = /\d\w* (\p{Lu}[\p{L}.]* ){1,3}$|\d(st|nd|rd|th) $/u.test(before);
      const isRoad =
        hasHouseNumber ||
        (!/^ \p{Lu}/u.test(after) &&
          (/st/i.test(word) ? /\p{L} $/u : / \p{Lu}\p{L}+ $/u).test(before));
      return isRoad ? `${roadType} ${/^ \p{Ll}/u.test(after) ? '' : fullStop}` : title;
    },
  ),
  defineTokenClass(String.raw`(${TITLE})\.`, ([, word], context) => readWord(word, context)),
  defineTokenClass(String.raw`apt\.?(?= ?#?\d)`, () => 'apartment'),
  defineTokenClass(`b-day${TOKEN_END}`, () => 'birthday'),
  defineTokenClass(`(?:wed|sat|sun)${TOKEN_END}`, ([word], { before, after }) => {
    const hasCue = /\b(on|next|this|last|every|until|see you) $/i.test(before);
    const isWeekday = hasCue || (/^[A-Z][a-z]/.test(word) && /^,? (\d|night|morning)/.test(after));
    return isWeekday ? (WEEKDAYS.get(word.toLowerCase()) ?? null) : null;
  }),
  defineTokenClass(`[ivx]{2,4}${TOKEN_END}`, ([numeral], { before }) => {
    const value = ROMAN_NUMERALS.indexOf(numeral) + 1;
    if (value === 0 || !/\p{Lu}\p{L}+ $/u.test(before)) return null;
    return MONARCH_PATTERN.test(before) ? `the ${readOrdinal(value)}` : readCardinal(value);
  }),
  defineTokenClass(`${LETTER}+(?:'${LETTER}+)*`, ([word], context) => readWord(word, context)),
];
