import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';
import { createSpeechPlaybackStore } from '../../../src/stores/speechPlaybackStore';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { createFakeSpeechServices } from '../../fakes/speechServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';

const [FIRST_PHRASE, SECOND_PHRASE] = SPEECH_PHRASES;

function createPlayback() {
  const services = {
    ...createFakeWorkerServices(),
    ...createFakeSpeechServices(),
    storage: createMemoryStorage(),
  };
  const listeners = { onStart: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  return {
    ...services,
    ...listeners,
    getState: createSpeechPlaybackStore(services, listeners).getState,
  };
}

test('of two overlapping requests only the latest plays, with its mood', async () => {
  const { getState, playAudio, onStart } = createPlayback();
  await Promise.all([
    getState().playClip(FIRST_PHRASE),
    getState().playClip({ ...SECOND_PHRASE, mood: 'fear' }),
  ]);
  const { visemes, durationMs } = SECOND_PHRASE;
  expect(playAudio).toHaveBeenCalledTimes(1);
  expect(onStart.mock.calls).toEqual([[{ kind: 'speech', visemes, durationMs, mood: 'fear' }]]);
});

test('a player that starts after stop is released', async () => {
  const { getState, playAudio, onStart } = createPlayback();
  const stop = jest.fn();
  playAudio.mockImplementation(async () => {
    getState().stop();
    return { getPositionMs: () => 0, stop };
  });
  await getState().playClip(FIRST_PHRASE);
  expect(stop).toHaveBeenCalled();
  expect(onStart).not.toHaveBeenCalled();
});

test('an interruption ends the track once, without an error', async () => {
  const { getState, playAudio, onEnd, onError } = createPlayback();
  await getState().playClip(FIRST_PHRASE);
  playAudio.mock.calls[0][1](false);
  expect(getState().activeClipId).toBeNull();
  getState().stop();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

test('a missing audio file is reported and starts no track', async () => {
  const { getState, onStart, onError } = createPlayback();
  await getState().playClip({ ...FIRST_PHRASE, source: 'typed', audioFile: 'missing.wav' });
  expect(onError).toHaveBeenCalledTimes(1);
  expect(onStart).not.toHaveBeenCalled();
  expect(getState().activeClipId).toBeNull();
});
