import { WorkerUnavailableError } from '../../../src/services/mediaWorker/errors';
import { loadSpeech } from '../../../src/services/speech/loadSpeech';
import { createSpeechStores } from '../../../src/stores/speech/speechStore';
import { createFakeSpeechJobs, createFakeSpeechServices } from '../../fakes/speechServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';
import { createNewProject, encodeText, openProjectStore } from '../../support/projectFixtures';

const advanceTime = (durationMs = 200) => jest.advanceTimersByTimeAsync(durationMs);

async function openSpeechStore(segment) {
  const project = await openProjectStore();
  const projectId = await project.actions.createProject(createNewProject());
  const jobs = createFakeSpeechJobs();
  const services = {
    ...createFakeWorkerServices(jobs),
    ...createFakeSpeechServices(),
    storage: project.storage,
  };
  const showError = jest.fn();
  const getSpeechStore = createSpeechStores(services, project.store, showError);
  const { getState } = getSpeechStore(projectId);
  const actions = getState();
  actions.setSheetActive(true);
  actions.setSegment(segment);
  return {
    ...services,
    ...jobs,
    services,
    showError,
    actions,
    getState,
    getRecord: () => project.getRecords()[projectId],
    findClip: (label) => getState().clips.find((clip) => clip.label === label),
    async recordFor(durationMs, previousClip) {
      void actions.startRecording(previousClip);
      await advanceTime(durationMs);
      return (await Promise.all([actions.finishRecording(), advanceTime()]))[0];
    },
    async deleteProject() {
      await project.actions.deleteProject(projectId);
      return getSpeechStore(projectId).getState();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('playback', () => {
  test('of two overlapping requests only the latest plays, with its default mood', async () => {
    const { actions, getState, findClip, playAudio } = await openSpeechStore('phrases');
    await Promise.all(['Hello', 'I am sorry'].map(findClip).map(actions.playClip));
    expect(playAudio).toHaveBeenCalledTimes(1);
    expect(getState().playback).toMatchObject({ clipId: 'sorry', track: { mood: 'sadness' } });
  });

  test('a player that starts after stopPlayback is released', async () => {
    const { actions, getState, findClip, playAudio } = await openSpeechStore('phrases');
    const stop = jest.fn();
    playAudio.mockImplementation(async () => {
      actions.stopPlayback();
      return { stop };
    });
    await actions.playClip(findClip('Hello'));
    expect([stop.mock.calls.length, getState().playback.status]).toEqual([1, 'idle']);
  });

  test('an interruption ends the playback without an error', async () => {
    const { actions, getState, findClip, playAudio, showError } = await openSpeechStore('phrases');
    await actions.playClip(findClip('Hello'));
    playAudio.mock.lastCall[1](false);
    expect([getState().playback.status, showError.mock.calls]).toEqual(['idle', []]);
  });

  test.each([
    ['a missing audio file', (storage, clip) => storage.contents.files.delete(clip.audioFile)],
    [
      'a bad viseme',
      (storage, clip) =>
        storage.writeFile(
          clip.timingFile,
          encodeText('{"visemes":[{"tMs":0,"shape":"?"}],"words":[]}'),
        ),
    ],
  ])('%s affects only its clip, which can be deleted', async (_, damageClip) => {
    const { actions, getState, findClip, storage, showError } = await openSpeechStore('type');
    for (const text of ['One', 'Two']) await actions.sayText(text);
    await damageClip(storage, findClip('One'));
    await actions.playClip(findClip('One'));
    await actions.playClip(findClip('Two'));
    expect(showError.mock.calls).toEqual([[expect.stringContaining('damaged')]]);
    expect(getState().playback.status).toBe('playing');
    await actions.deleteClip(findClip('One').id);
    expect(findClip('One')).toBeUndefined();
  });
});

describe('voice, effect and mood', () => {
  test('the project keeps its voice, which the phrases use', async () => {
    const { actions, getRecord, findClip } = await openSpeechStore('phrases');
    actions.changeVoice('male');
    await advanceTime();
    expect([getRecord().project.voiceId, findClip('Hello').audioFile]).toEqual([
      'male',
      'phrase_hello_male',
    ]);
  });

  test("a clip's effect and mood reach neither a phrase nor the next clip", async () => {
    const { actions, findClip, recordFor } = await openSpeechStore('record');
    await recordFor(1000);
    actions.changeStyle({ effect: 'high', mood: 'anger' });
    await recordFor(1000);
    actions.toggleClip(findClip('Recording 1'));
    actions.setSegment('phrases');
    actions.toggleClip(findClip('Good night'));
    expect(['Recording 1', 'Recording 2', 'Good night'].map(findClip)).toMatchObject([
      { effect: 'high', mood: 'anger' },
      { effect: 'normal', mood: null },
      { effect: 'normal', mood: null },
    ]);
  });

  test('an effect chosen without a selection applies to the next phrase only', async () => {
    const { actions, findClip } = await openSpeechStore('phrases');
    actions.changeStyle({ effect: 'deep' });
    for (const label of ['Hello', 'Call me']) actions.toggleClip(findClip(label));
    expect(['Hello', 'Call me'].map((label) => findClip(label).effect)).toEqual(['deep', 'normal']);
  });
});

describe('typed clips', () => {
  test('a clip keeps its word times, and its request has the region', async () => {
    const { actions, findClip, services, synthesizeSpeech } = await openSpeechStore('type');
    await actions.sayText('Zoë🎉');
    expect(synthesizeSpeech.mock.lastCall[0].regionCode).toBe('GB');
    expect((await loadSpeech(services, findClip('Zoë🎉'))).words).toEqual([
      { text: 'Zoë🎉', startMs: 0, endMs: 900 },
    ]);
  });

  test('a text is spoken after a worker restart during its synthesis', async () => {
    const { actions, findClip, synthesizeSpeech } = await openSpeechStore('type');
    synthesizeSpeech.mockRejectedValueOnce(new WorkerUnavailableError('terminated'));
    await actions.sayText('One');
    expect(findClip('One')).toMatchObject({ source: 'typed' });
  });

  test('a text in another voice is a second clip, and in the same voice is not', async () => {
    const { actions, findClip, getRecord } = await openSpeechStore('type');
    for (const text of ['One', 'Two', 'Two']) await actions.sayText(text);
    actions.toggleClip(findClip('One'));
    actions.changeVoice('male');
    await advanceTime();
    expect(getRecord().speechClips.map(({ label, voiceId }) => `${label} ${voiceId}`)).toEqual([
      'One male',
      'Two female',
      'One female',
    ]);
  });

  test('deleting the project aborts its synthesis and drops its text', async () => {
    const { actions, synthesizeSpeech, deleteProject } = await openSpeechStore('type');
    synthesizeSpeech.mockReturnValue(new Promise(() => {}));
    actions.setText('Private');
    void actions.sayText();
    expect((await deleteProject()).text).toBe('');
    expect(synthesizeSpeech.mock.lastCall[1].signal.aborted).toBe(true);
  });
});

describe('recordings', () => {
  test('closing the sheet during a retake keeps both clips until the retake is accepted', async () => {
    const { actions, findClip, getRecord, recordFor } = await openSpeechStore('record');
    await recordFor(1000);
    const firstClip = findClip('Recording 1');
    void actions.startRecording(firstClip);
    await advanceTime(2000);
    actions.setSheetActive(false);
    await advanceTime();
    const [retake, ...otherClips] = getRecord().speechClips;
    expect(otherClips).toEqual([firstClip]);
    await actions.acceptRetake();
    expect(getRecord().speechClips).toEqual([{ ...retake, label: 'Recording 1' }]);
  });

  test('a deleted retake cannot replace the first recording', async () => {
    const { actions, findClip, getRecord, recordFor } = await openSpeechStore('record');
    await recordFor(1000);
    await recordFor(1000, findClip('Recording 1'));
    await actions.deleteClip(findClip('Recording 2').id);
    await actions.acceptRetake();
    expect(getRecord().speechClips).toHaveLength(1);
  });

  test.each(['analysis', 'write'])(
    'a recording whose %s fails is held for a retry',
    async (step) => {
      const { actions, getState, findClip, recordFor, analyzeSpeech, storage } =
        await openSpeechStore('record');
      (step === 'analysis'
        ? analyzeSpeech
        : jest.spyOn(storage, 'writeFile')
      ).mockRejectedValueOnce(new Error('Injected fault'));
      expect(await recordFor(950)).toBe(false);
      actions.setSheetActive(false);
      await actions.startRecording();
      expect(getState().recording.status).toBe('unsaved');
      await actions.retrySaving();
      expect(atob(await storage.readFile(findClip('Recording 1').audioFile))).toBe(
        'durationMs=1000',
      );
    },
  );

  test('finishRecording resolves once the recording is the clip that Export selects', async () => {
    const { getState, findClip, recordFor } = await openSpeechStore('record');
    expect(await recordFor(1000)).toBe(true);
    expect(getState().lastPlayedClipId).toBe(findClip('Recording 1').id);
  });
});
