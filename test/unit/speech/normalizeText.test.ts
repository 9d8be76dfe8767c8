import fc from 'fast-check';
import { normalizeSpeechText } from '../../../src/core/speech/normalizeText';

test.each([
  ['“It’s Zoë’s café”', "It's Zoe's cafe"],
  ['Cafe\u0301 Straße', 'Cafe Strasse'],
  ['I ❤️ you 👨‍👩‍👧 🇬🇧', 'I you'],
  ['- buy milk\r\n- buy eggs\r\n', 'buy milk, buy eggs'],
  ['Hi!\nBye.', 'Hi! Bye.'],
  ['--help', 'help'],
  ['\ufeffsoft\u00adware\u00a0test', 'software test'],
  ['£5.50, 3€, $1 or $2.5 million.', '5 pounds 50, 3 euros, 1 dollar or 2.5 million dollars.'],
  ['1½ cups, 5–10 minutes — done', '1 and 1/2 cups, 5 to 10 minutes, done'],
  ['1,000.25 at 10:05, -3°C, 50%', '1,000.25 at 10:05, -3 degrees Celsius, 50 percent'],
  ['wait…what?!no,way', 'wait. what? no, way'],
  ['<b>you & me</b>', 'b you and me b'],
  ['goooood, Henry VIII :)', 'good, Henry VIII'],
  ['ＦＵＬＬ 𝓯𝓪𝓷𝓬𝔂', 'FULL fancy'],
])('normalises %j', (input, text) => {
  expect(normalizeSpeechText(input)).toEqual({ text });
});

test.each([
  [' \n ', 'empty'],
  ['🎉🎉', 'notEnglish'],
  ['?!', 'notEnglish'],
  ['生日快乐', 'notEnglish'],
  ['Привет, Tom, 2024', 'notEnglish'],
  ['a'.repeat(201), 'tooLong'],
])('rejects %j as %s', (input, rejection) => {
  expect(normalizeSpeechText(input)).toEqual({ rejection });
});

test('counts the length in code points', () => {
  expect(normalizeSpeechText(`Hi${'🎉'.repeat(198)}`)).toEqual({ text: 'Hi' });
});

test('returns only printable ASCII for any input', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (input) => {
      const result = normalizeSpeechText(`Some English words ${input}`);
      expect('text' in result ? result.text : result.rejection).toMatch(/^[ -~]+$/);
    }),
  );
});
