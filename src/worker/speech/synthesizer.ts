import { File, OpenFile, PreopenDirectory, WASI } from '@bjorn3/browser_wasi_shim';
import { memoizeAsync } from '../../core/memoizeAsync';
import type { Pcm } from '../../core/speech/pcm';
import type { TimedPhone } from '../../core/speech/phonemes';
import type { VoiceId } from '../../types/speech';
import { loadAsset } from '../support/assets';
import { decodeAudioFile } from './decodeAudio';

const VOICE_SAMPLE_RATE = 16_000;
const OUTPUT_FILE_NAME = 'speech.wav';

export const loadSynthesizer = memoizeAsync(async () =>
  WebAssembly.compile(await loadAsset('flite_wasm')),
);

/** Runs flite on `text`, which must be ASCII. Each call has its own instance and memory. */
export async function synthesizeText(
  text: string,
  voiceId: VoiceId,
): Promise<{ pcm: Pcm; phones: TimedPhone[] }> {
  const [stdin, stdout, stderr, outputFile] = Array.from({ length: 4 }, () => new File([]));
  const wasi = new WASI(
    // The argument after `-t` is always literal text, never an option or a file name.
    ['flite', '-voice', voiceId, '-psdur', '-t', text, '-o', OUTPUT_FILE_NAME],
    [],
    [
      ...[stdin, stdout, stderr].map((file) => new OpenFile(file)),
      new PreopenDirectory('.', new Map([[OUTPUT_FILE_NAME, outputFile]])),
    ],
    { debug: false },
  );
  const instance = await WebAssembly.instantiate(await loadSynthesizer(), {
    wasi_snapshot_preview1: wasi.wasiImport,
  });
  const exitCode = wasi.start(instance as unknown as Parameters<WASI['start']>[0]);
  const decoder = new TextDecoder();
  if (exitCode !== 0) {
    throw new Error(`flite failed with exitCode=${exitCode}: ${decoder.decode(stderr.data)}`);
  }

  // `-psdur` prints `<phone>:<end time in seconds>` for each phone.
  const matches = [...decoder.decode(stdout.data).matchAll(/(\w+):([\d.]+)/g)];
  return {
    pcm: await decodeAudioFile(outputFile.data, VOICE_SAMPLE_RATE),
    phones: matches.map(([, phone, endSeconds]) => ({ phone, endMs: Number(endSeconds) * 1000 })),
  };
}
