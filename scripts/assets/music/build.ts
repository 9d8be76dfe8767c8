/** Writes assets/music/. Requires `fluidsynth`, `ffmpeg` and the FluidR3 GM sound font. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  getMusicAssetName,
  getSectionDuration,
  getSectionOffset,
} from '../../../src/core/export/music';
import { smoothstep } from '../../../src/core/math';
import { normalizeLoudness } from '../../../src/core/speech/loudness';
import { getSampleCount } from '../../../src/core/speech/pcm';
import {
  MUSIC_METERS,
  MUSIC_SECTIONS,
  MUSIC_TAIL_MS,
  type MusicSection,
} from '../../../src/data/export/musicMeters';
import type { GreetingId } from '../../../src/types/clip';
import { createMidiFile } from './notation';
import { SCORES } from './scores';

const OUTPUT_DIRECTORY = join(__dirname, '../../../assets/music');
const SOUND_FONT_PATH = process.argv[2] ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const SAMPLE_RATE = 44_100;
const SYNTHESIZER_OPTIONS = `-ni -q -r ${SAMPLE_RATE} -T raw -O float -o synth.reverb.room-size=0.5`;
const ENCODER_OPTIONS = `-v error -f f32le -ac 1 -ar ${SAMPLE_RATE} -i - -c:a libmp3lame -q:a 5 -id3v2_version 0 -f mp3 -y`;

/** Returns the mono samples of `section` and its tail, which fades out. */
function renderSection(greetingId: GreetingId, section: MusicSection): Float32Array {
  const { beatMs, [section]: beatCount } = MUSIC_METERS[greetingId];
  const directory = mkdtempSync(join(tmpdir(), 'facelet-music-'));
  try {
    const [midiPath, rawPath] = ['section.mid', 'section.raw'].map((name) => join(directory, name));
    writeFileSync(midiPath, createMidiFile(SCORES[greetingId], section, { beatMs, beatCount }));
    execFileSync('fluidsynth', [
      ...SYNTHESIZER_OPTIONS.split(' '),
      '-F',
      rawPath,
      SOUND_FONT_PATH,
      midiPath,
    ]);
    const stereo = new Float32Array(Uint8Array.from(readFileSync(rawPath)).buffer);
    const tailLength = getSampleCount(MUSIC_TAIL_MS, SAMPLE_RATE);
    const length = getSampleCount(beatMs * beatCount, SAMPLE_RATE) + tailLength;
    return Float32Array.from({ length }, (_, index) =>
      2 * index < stereo.length
        ? (stereo[2 * index] + stereo[2 * index + 1]) * smoothstep(0, tailLength, length - index)
        : 0,
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

for (const greetingId of Object.keys(SCORES) as GreetingId[]) {
  const durationMs =
    getSectionOffset(greetingId, 'outro') + getSectionDuration(greetingId, 'outro');
  const samples = new Float32Array(getSampleCount(durationMs, SAMPLE_RATE));
  for (const section of MUSIC_SECTIONS) {
    const startIndex = getSampleCount(getSectionOffset(greetingId, section), SAMPLE_RATE);
    // A clip ends with the outro, so that section needs no tail.
    samples.set(
      renderSection(greetingId, section).subarray(0, samples.length - startIndex),
      startIndex,
    );
  }
  const outputPath = join(OUTPUT_DIRECTORY, `${getMusicAssetName(greetingId)}.bin`);
  execFileSync('ffmpeg', [...ENCODER_OPTIONS.split(' '), outputPath], {
    input: normalizeLoudness({ samples, sampleRate: SAMPLE_RATE }).samples,
  });
}
