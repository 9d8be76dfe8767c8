import createSoundSwallower from 'soundswallower';
import { memoizeAsync } from '../../core/memoizeAsync';
import type { TimedPhone } from '../../core/speech/phonemes';
import { loadAsset } from '../support/assets';
import { encodeBase64 } from '../support/base64';

export const RECOGNIZER_SAMPLE_RATE = 16_000;

/** Configuration keys whose values are URLs of the acoustic model's files. */
const MODEL_FILE_KEYS = ['featparams', 'mdef', 'mean', 'var', 'sendump', 'tmat'];

const PHONES = `AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH
  UH UW V W Y Z ZH`.split(/\s+/);

const SEARCH_CONFIG = { cionly: true, wip: 0.01, lw: 1, silprob: 0.1, bestpath: false };

/** SoundSwallower reads its model with `fetch`, and the page's CSP allows only data URLs. */
async function loadModelFileUrl(key: string): Promise<string> {
  return `data:application/octet-stream;base64,${encodeBase64(await loadAsset(`recognizer_${key}`))}`;
}

function createTextUrl(text: string): string {
  return `data:,${encodeURIComponent(text)}`;
}

/** Resolves to a decoder whose grammar accepts any sequence of phones, and so any language. */
export const loadRecognizer = memoizeAsync(async () => {
  const { Decoder } = await createSoundSwallower({
    wasmBinary: (await loadAsset('recognizer_wasm')).buffer,
    // Without `locateFile` the module reads `import.meta.url`, which a classic script lacks.
    locateFile: (fileName) => fileName,
  });
  const decoder = new Decoder({ ...SEARCH_CONFIG, samprate: RECOGNIZER_SAMPLE_RATE });
  for (const key of MODEL_FILE_KEYS) decoder.set_config(key, await loadModelFileUrl(key));
  decoder.set_config('dict', createTextUrl(PHONES.map((phone) => `${phone} ${phone}\n`).join('')));
  decoder.set_config('fdict', createTextUrl('<sil> SIL\n'));
  // The model has no feature transform. A malformed data URL fails without a request.
  decoder.set_config('lda', 'data:');
  await decoder.initialize();
  decoder.set_grammar(`#JSGF V1.0; grammar phones; public <phones> = (${PHONES.join(' | ')})+;`);
  return decoder;
});

/** `samples` has the rate `RECOGNIZER_SAMPLE_RATE`. */
export async function recognizePhones(samples: Float32Array): Promise<TimedPhone[]> {
  const decoder = await loadRecognizer();
  decoder.start();
  decoder.process_audio(samples, false, true);
  decoder.stop();
  const segments = decoder.get_alignment().w ?? [];
  return segments.map(({ t: phone, b: start, d: duration }) => ({
    phone,
    endMs: (start + duration) * 1000,
  }));
}
