import { projectNameSchema } from '../../../src/core/projects/projectName';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([FAMILY.repeat(40), 'e\u0301'.repeat(40), '🇬🇧', 'नमस्ते', '李', '?'])(
  'accepts %j',
  (name) => {
    expect(projectNameSchema.parse(` ${name}\n`)).toBe(name);
  },
);

test.each([
  ...['', '\u200b', '\u00a0\u2060', '\u3164', '\u2800', '\ufe0f'].map((name) => [
    name,
    'Enter a name.',
  ]),
  ...[FAMILY.repeat(41), `a${'\u0301'.repeat(5000)}`].map((name) => [
    name,
    'Use 40 characters or fewer.',
  ]),
])('rejects name %#', (name, expectedMessage) => {
  expect(projectNameSchema.safeParse(name).error.issues[0].message).toBe(expectedMessage);
});
