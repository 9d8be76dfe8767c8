import fc from 'fast-check';
import { createNodeLexicon } from '../../../scripts/support/lexicon';
import { formatSpokenText, readText } from '../../../src/core/speech/text/readText';
import { describeRejection } from '../../../src/data/speechOptions';
import { isDayFirstRegion } from '../../../src/worker/speech/dateOrder';

const { isKnownWord } = createNodeLexicon();

/** Returns the spoken words in lower case, or the message of a rejection. */
function getSpokenText(text, regionCode = 'GB') {
  const { reading, rejection } = readText(text, {
    isKnownWord,
    isDayFirst: isDayFirstRegion(regionCode),
  });
  return reading ? formatSpokenText(reading).toLowerCase() : describeRejection(rejection);
}

/** Each row has a typed text and its reading. */
const ROWS_BY_KIND = {
  capitals: `
    Hi Mary I love you | hi mary i love you
    HI MOM | hi mom
    CALL ME | call me
    Thanks Al | thanks al
    Good Morning Miss | good morning miss
    Thanks Anna, OK | thanks anna, okay
    JOIN US, IT IS FUN | join us, it is fun
    From the US to LA ASAP | from the u s to l a a s a p
    Henry VIII and World War II | henry the eighth and world war two
    Flight BA12 | flight b a twelve
    #BestDayEver | hashtag best day ever`,
  'stretched words': `
    Noooo way | no way
    Sooo happy | so happy
    goooood, yesss, pleeease, heyy | good, yes, please, hey
    hellooo, stooop, I looove it | hello, stop, i love it
    hahaha | ha ha ha`,
  pictures: `
    I ❤️ you Mum | i love you mum
    I <3 you | i love you
    We💜💜NY | we love n y
    Grandma ❤️ you | grandma loves you
    Thank you ❤️ See you soon | thank you, see you soon
    I love you ❤️ | i love you
    Well done 👏🏽👨‍👩‍👧 🇬🇧 :) :D | well done`,
  abbreviations: `
    bday | birthday
    pls call b4 u go, thx xx | please call before you go, thanks kiss kiss
    Mr. and Mrs. Lee saw Dr. Ray | mister and missus lee saw doctor ray
    See you Sat. The sun is out | see you saturday. the sun is out`,
  numbers: `
    10, 9, 8, 7 | ten, nine, eight, seven
    3,2,1 | three, two, one
    We won 21-14 | we won twenty-one fourteen
    24/7 | twenty-four seven
    1 000 000 | one million
    1,000.25 or 1,5 | one thousand point two five or one point five
    10 - 3 = 7 | ten minus three equals seven
    3x4 | three times four
    Happy 21st, born in 1999, child of the 90s | happy twenty-first, born in nineteen ninety-nine, child of the nineties
    1½ cups, 1/2 price, 10/10 | one and a half cups, half price, ten out of ten
    You are #1 | you are number one
    Call 555-0142 | call five five five, zero one four two`,
  money: `
    $5k | five thousand dollars
    $1.5M | one point five million dollars
    $0.50 | fifty cents
    99¢ | ninety-nine cents
    £5.50, 3,20 €, $1 or 50p | five pounds fifty, three euros twenty, one dollar or fifty pence
    a $5 bill, 1.000 € | a five dollar bill, one thousand euros
    $5-10, 20 USD | five to ten dollars, twenty dollars
    ₹1,00,000 | one hundred thousand rupees`,
  'dates and times': `
    Party at 7.30pm | party at seven thirty p m
    Party on 1/2 | party on the first of february
    14/03/2027 | the fourteenth of march twenty twenty-seven
    2027-03-14 | the fourteenth of march twenty twenty-seven
    Dec 25th, 2030 or the 3rd of May | december twenty-fifth, twenty thirty or the third of may
    9:00, 10:05, at 8.15 | nine o'clock, ten oh five, at eight fifteen
    Happy 4th of July | happy fourth of july
    Mon-Fri, Sept 5-7 | monday to friday, september fifth to seventh
    It's 1 a.m. Go to bed | it's one a m. go to bed
    9am-5pm | nine a m to five p m`,
  measures: `
    5′11″ | five foot eleven
    -3°C, 50%, 1kg, 2.5 km | minus three degrees celsius, fifty percent, one kilogram, two point five kilometers
    5–10 mins, 3 in a row | five to ten minutes, three in a row
    a 10 min walk | a ten minute walk
    $15/hr | fifteen dollars per hour`,
  addresses: `
    bob@example.com | bob at example dot com
    https://www.example.org/cake | w w w dot example dot org slash cake
    221B Baker St, Apt 4 | two twenty-one b baker street, apartment four
    1450 Oak Dr, St. Louis | fourteen fifty oak drive, saint louis`,
  typography: `
    “It’s Zoë’s café” | it's zoë's café
    wait…what?!no,way | wait, what? no, way
    ＦＵＬＬ 𝓯𝓪𝓷𝓬𝔂 | full fancy
    \ufeffsoft\u00adware\u00a0test | software test
    you & me | you and me`,
};

describe.each(Object.entries(ROWS_BY_KIND))('%s', (_, rows) => {
  test.each(
    rows
      .trim()
      .split(/\n */)
      .map((row) => row.split(' | ')),
  )('%s is read as "%s"', (text, expected) => {
    expect(getSpokenText(text)).toBe(expected);
  });
});

test.each([
  ['You’re 18! 🎂\n$20 for you', "you're eighteen! twenty dollars for you"],
  ['- buy milk\r\n- buy eggs\r\n', 'buy milk, buy eggs'],
  ['Cafe\u0301', 'café'],
])('%j is read as "%s"', (text, expected) => {
  expect(getSpokenText(text)).toBe(expected);
});

test.each([
  ['US', 'on 1/2', 'on january second'],
  ['US', '14/03/2027', 'march fourteenth twenty twenty-seven'],
  ['JP', 'on 1/2', 'on january second'],
  ['DE', '1.2.2027', 'the first of february twenty twenty-seven'],
])('in the region %s, %s is read as "%s"', (regionCode, text, expected) => {
  expect(getSpokenText(text, regionCode)).toBe(expected);
});

test.each([
  ['Happy birthday 小明', /cannot say “小明”/],
  ['Hi Привет, Tom', /cannot say “Привет”/],
  [' \n ', /Type a few words/],
  ['🎉?!', /Type a few words/],
  ['a'.repeat(201), /too long/],
])('%j is rejected with %s', (text, expected) => {
  expect(getSpokenText(text)).toMatch(expected);
});

test('the length is counted in code points', () => {
  expect(getSpokenText(`Hi${'🎉'.repeat(198)}`)).toBe('hi');
});

test('any mix of digits and symbols is spelled out in words', () => {
  const unit = fc.constantFrom(..."0123456789012  .,:/-$%'kmh");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
      expect(getSpokenText(`7${text}`)).toMatch(/^[a-z][a-z' ,.-]*$/);
    }),
    { numRuns: 500, seed: 1 },
  );
});
