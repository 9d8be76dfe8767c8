import { readFileSync } from 'node:fs';
import { migrateRecord } from '../../../src/core/projects/migrateRecord';
import { DamagedClipError, loadSpeech } from '../../../src/services/speech/loadSpeech';
import { createMemoryStorage } from '../../fakes/memoryStorage';

const format1Record = JSON.parse(readFileSync('test/fixtures/format1/record.json', 'utf8'));
const [format1Clip] = format1Record.speechClips;
const audio = readFileSync('test/fixtures/format1/files/f253c595-speech.wav', 'base64');

test('a clip of format 1 loads with its audio and visemes, even beside one with a bad viseme', async () => {
  const badClip = { ...format1Clip, id: 'bad', audioFile: 'bad.wav', visemes: [{ shape: 'X' }] };
  const json = JSON.stringify({ ...format1Record, speechClips: [format1Clip, badClip] });
  const { record, files } = migrateRecord(format1Record.project.id, json);
  const storage = createMemoryStorage();
  for (const { path, data } of files) await storage.writeFile(path, data);
  for (const { audioFile } of record.speechClips) await storage.writeFile(audioFile, audio);

  expect(await loadSpeech({ storage }, record.speechClips[0])).toMatchObject({
    audio: { data: audio, format: 'wav' },
    visemes: format1Clip.visemes,
    words: [],
  });
  await expect(loadSpeech({ storage }, record.speechClips[1])).rejects.toThrow(DamagedClipError);
});
