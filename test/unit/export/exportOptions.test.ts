import {
  applyOptionChanges,
  createInitialOptions,
  findOptionsError,
  findSpeechClip,
  getClipDuration,
  listAvailableLengths,
} from '../../../src/core/export/exportOptions';
import { createExportFileName, getContentLabel } from '../../../src/core/export/fileName';
import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';
import { INITIAL_OPTIONS } from './exportFixtures';

const LONG_CLIP = { ...SPEECH_PHRASES[0], id: 'long', durationMs: 15_000 };
const LONG_CONTENT = { ...createInitialOptions(LONG_CLIP), speech: LONG_CLIP };

test.each(SPEECH_PHRASES)('the initial selection with the phrase $id lasts 5 s', (speech) => {
  const options = createInitialOptions(speech);

  expect(options).toMatchObject({ greetingId: null, format: 'mp4', shape: 'square' });
  expect(getClipDuration(options.length, { ...options, speech })).toBe(5000);
});

test('the length rises to hold the content and returns when the content is removed', () => {
  expect(listAvailableLengths(LONG_CONTENT)).toEqual([15, 'fit']);
  expect(getClipDuration(5, LONG_CONTENT)).toBe(15_000);
  expect(getClipDuration(5, { ...LONG_CONTENT, speech: null })).toBe(5000);
});

test.each([
  [500, 2000],
  [6000, 6800],
  [14_900, 15_000],
])('Fit gives %i ms of speech a clip of %i ms', (durationMs, expectedMs) => {
  expect(getClipDuration('fit', { ...LONG_CONTENT, hasWink: false, speech: { durationMs } })).toBe(
    expectedMs,
  );
});

test('content over 15 s blocks a video but no format without sound', () => {
  const errors = ['mp4', 'gif', 'png', 'glb'].map((format) => {
    const options = { ...LONG_CONTENT, hasSwitch: true, format };
    return findOptionsError(options, findSpeechClip(options, [LONG_CLIP]));
  });

  expect(errors).toEqual([expect.stringContaining('15 s'), null, null, null]);
});

test('a headline is limited to 80 graphemes', () => {
  const findError = (headline) => findOptionsError({ ...INITIAL_OPTIONS, headline }, null);

  expect(findError('👨‍👩‍👧‍👦'.repeat(80))).toBeNull();
  expect(findError('a'.repeat(81))).toContain('80 characters');
  expect(findError(`a${'\u0301'.repeat(5000)}`)).toContain('80 characters');
});

test('a greeting brings its backdrop, and excludes a 3D file; only a picture is transparent', () => {
  const select = (...changes) => changes.reduce(applyOptionChanges, INITIAL_OPTIONS);
  const transparent = { format: 'png', backdrop: { kind: 'transparent' } };

  expect(select({ format: 'glb' }, { greetingId: 'sorry' })).toMatchObject({
    format: 'mp4',
    backdrop: { sceneryId: 'rain' },
  });
  expect(select({ greetingId: 'sorry' }, { format: 'glb' }).greetingId).toBeNull();
  expect(select(transparent, { shape: 'story' }).backdrop.kind).toBe('transparent');
  expect(select(transparent, { format: 'gif' }).backdrop.kind).toBe('color');
});

test.each([
  ['Face 1', 'Facelet-Face-1.mp4'],
  ['Zoë’s café', 'Facelet-Zoes-cafe.mp4'],
  ['../../a/b?c#d%20+.exe', 'Facelet-a-b-c-d-20-exe.mp4'],
  ['顔 😀', 'Facelet.mp4'],
])('the project %j exports as %s', (projectName, expectedName) => {
  expect(createExportFileName([projectName], 'mp4')).toBe(expectedName);
});

test.each([
  [{ greetingId: 'thanks' }, null, 'Thank you'],
  [{ format: 'png', picturePose: 'kiss' }, null, 'Kiss'],
  [{}, { source: 'typed', label: 'My PIN is 1234' }, 'Message'],
])('%j with the clip %j is labelled %j', (changes, clip, expectedLabel) => {
  expect(getContentLabel({ ...INITIAL_OPTIONS, ...changes }, clip)).toBe(expectedLabel);
});
