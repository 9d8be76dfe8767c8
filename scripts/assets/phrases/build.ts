/** Writes assets/phrases/. Requires `festival` with `festvox-us-slt-hts`, and `ffmpeg`. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { normalizeLoudness } from '../../../src/core/speech/loudness';
import { getDurationMs, type Pcm } from '../../../src/core/speech/pcm';
import { convertPhonesToVisemes, type TimedPhone } from '../../../src/core/speech/phonemes';
import { trimSilence } from '../../../src/core/speech/trimSilence';
import type { SpeechClip } from '../../../src/types/speech';
import { PHRASE_TEXTS } from './phraseTexts';

const OUTPUT_DIRECTORY = join(__dirname, '../../../assets/phrases');
const MAX_DURATION_MS = 4500;
const SAMPLE_RATE = 48_000;
/**
 * The samples by which LAME delays its input. Only some decoders honour the gapless (Xing) header,
 * so the files have none, and this much leading silence is dropped instead.
 */
const CODEC_DELAY = 1105;
const PCM_OPTIONS = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE)];
const MP3_OPTIONS = [
  '-c:a',
  'libmp3lame',
  '-b:a',
  '56k',
  '-id3v2_version',
  '0',
  '-write_xing',
  '0',
];

function runFestival(text: string): { pcm: Pcm; phones: TimedPhone[] } {
  const directory = mkdtempSync(join(tmpdir(), 'facelet-phrase-'));
  try {
    execFileSync('festival', ['--pipe'], {
      cwd: directory,
      input: `(voice_cmu_us_slt_arctic_hts)
        (set! utterance (utt.synth (Utterance Text ${JSON.stringify(text)})))
        (utt.save.wave utterance "speech.wav" 'riff)
        (utt.save.segs utterance "speech.segs")`,
    });
    const wavPath = join(directory, 'speech.wav');
    const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', wavPath, ...PCM_OPTIONS, '-'], {
      maxBuffer: Infinity,
    });
    const segments = readFileSync(join(directory, 'speech.segs'), 'utf8');
    return {
      pcm: { samples: new Float32Array(Uint8Array.from(bytes).buffer), sampleRate: SAMPLE_RATE },
      phones: [...segments.matchAll(/^([\d.]+) \d+ (\S+)$/gm)].map(([, endSeconds, phone]) => ({
        phone,
        endMs: Number(endSeconds) * 1000,
      })),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function buildPhrase({ id, label, text }: (typeof PHRASE_TEXTS)[number]): SpeechClip {
  const { pcm, phones } = runFestival(text);
  const speech = trimSilence(pcm, convertPhonesToVisemes(phones));
  if (!speech) throw new Error(`festival produced no phones for id=${id}`);
  const durationMs = getDurationMs(speech.pcm);
  if (durationMs >= MAX_DURATION_MS) {
    throw new RangeError(`durationMs=${durationMs} of id=${id} is not below ${MAX_DURATION_MS}`);
  }
  const audioFile = `phrase_${id}`;
  const audioPath = join(OUTPUT_DIRECTORY, `${audioFile}.bin`);
  execFileSync(
    'ffmpeg',
    ['-v', 'error', ...PCM_OPTIONS, '-i', '-', ...MP3_OPTIONS, '-f', 'mp3', audioPath],
    {
      input: normalizeLoudness(speech.pcm).samples.subarray(CODEC_DELAY),
    },
  );
  console.log(`${audioFile}: ${durationMs} ms`);
  const { visemes } = speech;
  return {
    id,
    source: 'bundled',
    label,
    audioFile,
    durationMs,
    visemes,
    effect: 'normal',
    mood: null,
  };
}

// Metro's watcher loses a directory that is removed and created again.
for (const fileName of readdirSync(OUTPUT_DIRECTORY)) rmSync(join(OUTPUT_DIRECTORY, fileName));
const indexPath = join(OUTPUT_DIRECTORY, 'phrases.json');
writeFileSync(indexPath, JSON.stringify(PHRASE_TEXTS.map(buildPhrase)));
execFileSync('npx', ['prettier', '--write', indexPath]);
