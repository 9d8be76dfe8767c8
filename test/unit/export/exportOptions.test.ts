import {
  createInitialOptions,
  isSelectionValid,
  listAvailableDurations,
  resolveSelection,
} from '../../../src/core/export/exportOptions';
import { createExportFileName } from '../../../src/core/export/fileName';
import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';

const LONG_CLIP = { ...SPEECH_PHRASES[0], id: 'long', durationMs: 15_000 };

const selectLongClip = (changes) =>
  resolveSelection({ ...createInitialOptions(LONG_CLIP, false), ...changes }, [LONG_CLIP]);

test.each(SPEECH_PHRASES)('the initial selection with the phrase $id fits 5 s', (phrase) => {
  const selection = resolveSelection(createInitialOptions(phrase, true), SPEECH_PHRASES);

  expect(selection).toMatchObject({
    speechClip: phrase,
    options: { format: 'mp4', durationS: 5, glassesOn: true },
  });
});

test('the length rises to hold the content and returns when the content is removed', () => {
  expect(listAvailableDurations(selectLongClip({}))).toEqual([15]);
  expect(selectLongClip({}).options.durationS).toBe(15);
  expect(selectLongClip({ speechClipId: null }).options.durationS).toBe(5);
});

test('content over 15 s blocks a video but no format without sound', () => {
  expect(isSelectionValid(selectLongClip({ hasMorph: true }))).toBe(false);
  for (const format of ['gif', 'png', 'glb']) {
    expect(isSelectionValid(selectLongClip({ hasMorph: true, format }))).toBe(true);
  }
});

test.each([
  ['Face 1', 'Facelet-Face-1.mp4'],
  ['Zoë’s café', 'Facelet-Zoes-cafe.mp4'],
  ['../../a/b?c#d%20+.exe', 'Facelet-a-b-c-d-20-exe.mp4'],
  ['顔 😀', 'Facelet.mp4'],
])('the project %j exports as %s', (projectName, expectedName) => {
  expect(createExportFileName(projectName, 'mp4')).toBe(expectedName);
});
