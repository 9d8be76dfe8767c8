import { nodeAssets } from '../../../scripts/support/nodeAssets';
import { getGreetingLine } from '../../../src/core/export/greetingClip';
import { GREETING_IDS } from '../../../src/data/export/greetings';
import { getBundledClip } from '../../../src/data/speechPhrases';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { createTestDraft, createTestSpeech } from './exportFixtures';

function createServices() {
  const synthesizeSpeech = jest.fn(async ({ text }) =>
    text.includes('田中')
      ? { rejection: { reason: 'unspeakable', word: '田中' } }
      : { speech: createTestSpeech(text) },
  );
  return {
    assetReader: nodeAssets,
    storage: createMemoryStorage(),
    mediaWorker: { synthesizeSpeech },
  };
}

const loadClip = (changes, clips) => createTestDraft(createServices(), changes, clips).loadClip();
const joinWords = (words) => words.map(({ text }) => text).join(' ');

test.each(GREETING_IDS)(
  '%s needs no synthesis without a name, and has the same line',
  async (greetingId) => {
    const services = createServices();

    const { clip } = await createTestDraft(services, { greetingId }).loadClip();

    expect(services.mediaWorker.synthesizeSpeech).not.toHaveBeenCalled();
    expect(joinWords(clip.captionWords)).toBe(getGreetingLine(greetingId, ''));
  },
);

test.each(GREETING_IDS)(
  '%s holds a line of any length between sorted keyframes',
  async (greetingId) => {
    for (const wordCount of [1, 9, 50]) {
      const { clip, soundtrack } = await loadClip({
        greetingId,
        greetingText: 'la '.repeat(wordCount),
      });

      const pauseMs = soundtrack.music.outroStartMs - clip.captionWords.at(-1).endMs;
      expect(pauseMs).toBeGreaterThan(0);
      expect(pauseMs).toBeLessThan(1200);
      expect((30 * clip.durationMs) % 1000).toBe(0);
      for (const keyframes of [clip.camera, clip.timeline.layers[0].keyframes]) {
        const times = keyframes.map(({ tMs }) => tMs);
        expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
        expect(times.at(-1)).toBeLessThanOrEqual(clip.durationMs);
      }
    }
  },
);

test('a name is shown, and one synthesis of the whole line serves the preview and the export', async () => {
  const services = createServices();
  const draft = createTestDraft(services, { greetingId: 'birthday', name: '  Mary\tAnn ' });

  const [{ clip }] = await Promise.all([draft.loadClip(), draft.loadClip()]);

  expect(clip.headline).toMatchObject({ title: 'Happy Birthday', name: 'Mary Ann!' });
  expect(services.mediaWorker.synthesizeSpeech.mock.calls).toMatchObject([
    [{ text: 'Happy birthday, Mary Ann! Save me a big piece of cake.', voiceId: 'male' }, {}],
  ]);
});

test('a name that cannot be spoken is only shown, but such words are an error', async () => {
  const { clip, isNameSilent } = await loadClip({ greetingId: 'love', name: '田中' });

  expect([clip.headline.name, isNameSilent]).toEqual(['田中', true]);
  expect(joinWords(clip.captionWords)).toBe('I love you. Even more than pizza.');
  await expect(loadClip({ greetingId: 'love', greetingText: 'Hi 田中' })).rejects.toMatchObject({
    message: expect.not.stringContaining('田中'),
    userMessage: expect.stringContaining('“田中”'),
  });
});

test('a failed synthesis is repeated by the next load', async () => {
  const services = createServices();
  services.mediaWorker.synthesizeSpeech.mockRejectedValueOnce(new Error('out of memory'));
  const draft = createTestDraft(services, { greetingId: 'sorry', name: 'Ada' });

  await expect(draft.loadClip()).rejects.toThrow('out of memory');

  expect((await draft.loadClip()).isNameSilent).toBe(false);
});

test('a selected clip replaces the line of a greeting, and a damaged one is named', async () => {
  const damagedClip = {
    id: 'damaged',
    source: 'recorded',
    audioFile: 'missing.wav',
    timingFile: '',
    durationMs: 900,
  };
  const clips = [{ ...getBundledClip('joke', 'male'), effect: 'deep' }, damagedClip];

  const { soundtrack } = await loadClip({ greetingId: 'deal', greetingClipId: 'joke' }, clips);

  expect(soundtrack.speech.audio).toMatchObject({
    effect: 'deep',
    data: await nodeAssets.readAsset(clips[0].audioFile),
  });
  await expect(loadClip({ speechClipId: 'damaged' }, clips)).rejects.toMatchObject({
    userMessage: expect.stringContaining('damaged'),
  });
});

test('only a picture keeps the angle of the scene', async () => {
  const view = { yaw: 35, pitch: -10 };

  expect((await loadClip({ view, format: 'png' })).clip.camera).toMatchObject([view]);
  expect((await loadClip({ view })).clip.camera).toEqual([{ tMs: 0 }]);
});
