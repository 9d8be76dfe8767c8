import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import { memoizeAsync } from '../../core/memoizeAsync';
import { decodeContainer } from '../../core/mesh/arrayContainer';
import { normalizeLoudness } from '../../core/speech/loudness';
import { normalizeSpeechText } from '../../core/speech/normalizeText';
import { applyHighPass, getDurationMs } from '../../core/speech/pcm';
import { convertPhonesToVisemes } from '../../core/speech/phonemes';
import { MODEL_SAMPLE_RATE, type AcousticModel } from '../../core/speech/recognition/acousticModel';
import { recognizePhones } from '../../core/speech/recognition/recognizePhones';
import { trimSilence, type TrimmedSpeech } from '../../core/speech/trimSilence';
import { detectVoiceActivity, gateVisemes } from '../../core/speech/voiceActivity';
import { encodeWav } from '../../core/speech/wav';
import type { SpeechJobs, SpeechResult } from '../../types/speech';
import { loadAsset } from '../support/assets';
import { decodeBase64, encodeBase64 } from '../support/base64';
import { decodeAudioFile, decodeSpeechAudio } from './decodeAudio';
import { loadSynthesizer, synthesizeText } from './synthesizer';

/** The rate of stored recordings and of played voice effects. */
const OUTPUT_SAMPLE_RATE = 32_000;
/** Removes a DC offset and handling noise from a recording. */
const RECORDING_CUTOFF_HZ = 70;

const loadAcousticModel = memoizeAsync(async () =>
  decodeContainer<AcousticModel>(await loadAsset('acoustic_model')),
);

function encodeSpeech({ pcm, visemes, startMs }: TrimmedSpeech): SpeechResult {
  const audio = encodeBase64(encodeWav(normalizeLoudness(pcm)));
  return { speech: { audio, durationMs: getDurationMs(pcm), visemes, trimStartMs: startMs } };
}

export const speechJobs: SpeechJobs = {
  async prepareSpeechEngine({ engine }) {
    await (engine === 'synthesis' ? loadSynthesizer() : loadAcousticModel());
  },

  async synthesizeSpeech({ text, voiceId }) {
    const normalized = normalizeSpeechText(text);
    if ('rejection' in normalized) return normalized;
    const { pcm, phones } = await synthesizeText(normalized.text, voiceId);
    const speech = trimSilence(pcm, convertPhonesToVisemes(phones));
    if (!speech) return { rejection: 'notEnglish' };
    if (getDurationMs(speech.pcm) > MAX_SPEECH_DURATION_MS) return { rejection: 'tooLong' };
    return encodeSpeech(speech);
  },

  async analyzeSpeech({ audio, maxDurationMs }) {
    const file = decodeBase64(audio);
    const [analysisPcm, outputPcm] = await Promise.all([
      decodeAudioFile(file, MODEL_SAMPLE_RATE),
      decodeAudioFile(file, OUTPUT_SAMPLE_RATE),
    ]);
    const intervals = detectVoiceActivity(analysisPcm);
    if (intervals.length === 0) return { rejection: 'silent' };
    const phones = recognizePhones(
      await loadAcousticModel(),
      normalizeLoudness(analysisPcm).samples,
    );
    const visemes = gateVisemes(convertPhonesToVisemes(phones), intervals);
    const speech = trimSilence(
      applyHighPass(outputPcm, RECORDING_CUTOFF_HZ),
      visemes,
      maxDurationMs,
    );
    return speech ? encodeSpeech(speech) : { rejection: 'silent' };
  },

  async applyVoiceEffect(audio) {
    const pcm = await decodeSpeechAudio(audio, OUTPUT_SAMPLE_RATE);
    return { data: encodeBase64(encodeWav(pcm)), format: 'wav' };
  },
};
