import type EnglishG2P from 'phonemize/en-g2p';
import { memoizeAsync } from '../../core/memoizeAsync';
import { createLexicon } from '../../core/speech/synthesis/lexicon';
import type { SpeechSynthesizer } from '../../core/speech/synthesis/speakReading';
import type { VoiceId } from '../../types/speech';
import { loadAsset, loadScriptAsset } from '../support/assets';
import { loadCompressedAsset } from './compressedAsset';
import { loadOnnxRuntime } from './onnxRuntime';
import { createPiperVoice } from './piperVoice';

/** Defined by the `spelling_rules` script asset. */
declare const SpellingRules: { default: typeof EnglishG2P };

/** The first run compiles the runtime's kernels, which would otherwise delay the first text. */
const WARM_UP_SYMBOLS = 'həlˈəʊ.';

export const loadLexicon = memoizeAsync(async () => {
  const [dictionary] = await Promise.all([
    loadCompressedAsset('pronouncing_dictionary'),
    loadScriptAsset('spelling_rules'),
  ]);
  const rules = new SpellingRules.default();
  return createLexicon(new TextDecoder().decode(dictionary), (word) => rules.predict(word));
});

async function loadVoice(voiceId: VoiceId): Promise<SpeechSynthesizer> {
  const [encoderModel, vocoderModel] = await Promise.all([
    loadAsset(`voice_${voiceId}_encoder`),
    loadAsset(`voice_${voiceId}_vocoder`),
    loadOnnxRuntime(),
  ]);
  const voice = await createPiperVoice(encoderModel, vocoderModel);
  await voice.synthesizeSymbols(WARM_UP_SYMBOLS, () => Promise.resolve());
  return voice;
}

export const VOICE_LOADERS: Record<VoiceId, () => Promise<SpeechSynthesizer>> = {
  female: memoizeAsync(() => loadVoice('female')),
  male: memoizeAsync(() => loadVoice('male')),
};
