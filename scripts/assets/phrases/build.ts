/** Writes assets/phrases/. The argument and the requirements are in docs/speech.md. */
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { normalizeLoudness } from '../../../src/core/speech/loudness';
import { getDurationMs, type Pcm } from '../../../src/core/speech/pcm';
import {
  speakReading,
  type SpeechSynthesizer,
} from '../../../src/core/speech/synthesis/speakReading';
import { readText } from '../../../src/core/speech/text/readText';
import { VOICE_IDS, type BundledClip, type VoiceId } from '../../../src/types/speech';
import { createNodeLexicon } from '../../support/lexicon';
import { startKokoro } from './kokoro';
import { PHRASE_TEXTS } from './phraseTexts';

const OUTPUT_DIRECTORY = join(__dirname, '../../../assets/phrases');
const MAX_DURATION_MS = 4500;
/**
 * The samples by which LAME delays its input. Only some decoders honour the gapless (Xing) header,
 * so the files have none, and this much leading silence is dropped instead.
 */
const CODEC_DELAY = 1105;
const MP3_OPTIONS = '-c:a libmp3lame -b:a 56k -id3v2_version 0 -write_xing 0 -f mp3'.split(' ');

const lexicon = createNodeLexicon();

function writeMp3({ samples, sampleRate }: Pcm, outputPath: string): void {
  const inputOptions = `-v error -f f32le -ac 1 -ar ${sampleRate} -i -`.split(' ');
  execFileSync('ffmpeg', [...inputOptions, ...MP3_OPTIONS, outputPath], {
    input: samples.subarray(CODEC_DELAY),
  });
}

async function buildPhrase(
  { id, label, text, mood }: (typeof PHRASE_TEXTS)[number],
  voiceId: VoiceId,
  voice: SpeechSynthesizer,
): Promise<BundledClip> {
  const result = readText(text, { isKnownWord: lexicon.isKnownWord, isDayFirst: false });
  if ('rejection' in result)
    throw new Error(`id=${id} is rejected with reason=${result.rejection.reason}`);
  const { pcm, visemes, words } = await speakReading(result.reading, lexicon, voice, () =>
    Promise.resolve(),
  );
  const durationMs = getDurationMs(pcm);
  if (durationMs >= MAX_DURATION_MS) {
    throw new RangeError(`durationMs=${durationMs} of id=${id} is not below ${MAX_DURATION_MS}`);
  }
  const audioFile = `phrase_${id}_${voiceId}`;
  writeMp3(normalizeLoudness(pcm), join(OUTPUT_DIRECTORY, `${audioFile}.bin`));
  console.log(`${audioFile}: ${durationMs} ms`);
  return {
    id,
    source: 'bundled',
    label,
    voiceId,
    audioFile,
    durationMs,
    effect: 'normal',
    mood,
    visemes,
    words,
  };
}

async function buildPhrases(voicesDirectory: string | undefined): Promise<void> {
  if (!voicesDirectory) throw new Error('Usage: npm run assets:phrases -- <voices_directory>');
  // Metro's watcher loses a directory that is removed and created again.
  for (const fileName of readdirSync(OUTPUT_DIRECTORY)) rmSync(join(OUTPUT_DIRECTORY, fileName));
  const kokoro = startKokoro(voicesDirectory);
  const clips: BundledClip[] = [];
  for (const voiceId of VOICE_IDS) {
    for (const phrase of PHRASE_TEXTS)
      clips.push(await buildPhrase(phrase, voiceId, kokoro.getVoice(voiceId)));
  }
  kokoro.stopProcess();
  const indexPath = join(OUTPUT_DIRECTORY, 'phrases.json');
  writeFileSync(indexPath, JSON.stringify(clips));
  execFileSync('npx', ['prettier', '--write', indexPath]);
}

void buildPhrases(process.argv[2]);
