import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import { normalizeLoudness } from '../../core/speech/loudness';
import { applyHighPass, getDurationMs } from '../../core/speech/pcm';
import { MODEL_SAMPLE_RATE } from '../../core/speech/recognition/acousticModel';
import { speakReading } from '../../core/speech/synthesis/speakReading';
import { formatSpokenText, readText } from '../../core/speech/text/readText';
import { trimSilence, type TrimmedSpeech } from '../../core/speech/trimSilence';
import { encodeWav } from '../../core/speech/wav';
import type { Base64 } from '../../types/binary';
import type { JobHandlers } from '../../types/mediaWorker';
import type { Speech, SpeechJobs, TimedWord } from '../../types/speech';
import { registerAacEncoder } from '../support/aacEncoder';
import { decodeBase64, encodeBase64 } from '../support/base64';
import { yieldToEventLoop } from '../support/yieldToEventLoop';
import { isDayFirstRegion } from './dateOrder';
import { decodeAudioFile, decodeSpeechAudio } from './decodeAudio';
import { encodeM4a } from './encodeM4a';
import { loadRecognizer } from './recognizer';
import { loadLexicon, VOICE_LOADERS } from './synthesisEngine';

/** The rate of stored recordings and of played voice effects. */
const OUTPUT_SAMPLE_RATE = 32_000;
/** Removes a DC offset and handling noise from a recording. */
const RECORDING_CUTOFF_HZ = 70;
/** No voice averages less per word, so a text with more words is rejected without synthesis. */
const MIN_WORD_DURATION_MS = 230;

type AnalyzedAudio = Pick<TrimmedSpeech, 'pcm' | 'visemes'>;

async function analyzeRecording(audio: Base64): Promise<AnalyzedAudio> {
  const file = decodeBase64(audio);
  const [recognizeVisemes, analysisPcm, outputPcm] = await Promise.all([
    loadRecognizer(),
    decodeAudioFile(file, MODEL_SAMPLE_RATE),
    decodeAudioFile(file, OUTPUT_SAMPLE_RATE),
  ]);
  const visemes = await recognizeVisemes(analysisPcm);
  return { pcm: applyHighPass(outputPcm, RECORDING_CUTOFF_HZ), visemes };
}

async function encodeSpeech({ pcm, visemes }: AnalyzedAudio, words: TimedWord[]): Promise<Speech> {
  // Without a voice, normalisation would only amplify the room's noise.
  const hasVoice = visemes.some(({ shape }) => shape !== 'rest');
  const data = encodeBase64(await encodeM4a(hasVoice ? normalizeLoudness(pcm) : pcm));
  const audio = { data, format: 'm4a', effect: 'normal' } as const;
  return { audio, durationMs: getDurationMs(pcm), visemes, words, mood: null };
}

export const speechJobs: JobHandlers<SpeechJobs> = {
  async prepareSpeechEngine({ engine }) {
    const loaders =
      engine === 'recognizer' ? [loadRecognizer] : [loadLexicon, VOICE_LOADERS[engine]];
    await Promise.all([...loaders, registerAacEncoder].map((loadPart) => loadPart()));
  },

  async synthesizeSpeech({ text, voiceId, regionCode }, { signal, reportProgress }) {
    const lexicon = await loadLexicon();
    const result = readText(text, {
      isKnownWord: lexicon.isKnownWord,
      isDayFirst: isDayFirstRegion(regionCode),
    });
    if ('rejection' in result) return result;
    const { reading } = result;
    if (reading.spokenWords.length * MIN_WORD_DURATION_MS > MAX_SPEECH_DURATION_MS) {
      return { rejection: { reason: 'tooLong' } };
    }

    const voice = await VOICE_LOADERS[voiceId]();
    signal.throwIfAborted();
    const spoken = await speakReading(reading, lexicon, voice, async (ratio) => {
      reportProgress(ratio);
      await yieldToEventLoop();
      signal.throwIfAborted();
    });
    if (getDurationMs(spoken.pcm) > MAX_SPEECH_DURATION_MS)
      return { rejection: { reason: 'tooLong' } };
    return {
      speech: await encodeSpeech(spoken, spoken.words),
      spokenText: formatSpokenText(reading),
    };
  },

  async analyzeSpeech({ audio, maxDurationMs }) {
    const { pcm, visemes } = await analyzeRecording(audio);
    const trimmed = trimSilence(pcm, visemes, maxDurationMs);
    if (!trimmed) return { rejection: { reason: 'silent' } };
    return { speech: await encodeSpeech(trimmed, []), trimStartMs: trimmed.startMs };
  },

  analyzeTake: async ({ audio }) => encodeSpeech(await analyzeRecording(audio), []),

  async applyVoiceEffect(audio) {
    const pcm = await decodeSpeechAudio(audio, OUTPUT_SAMPLE_RATE);
    return { data: encodeBase64(encodeWav(pcm)), format: 'wav' };
  },
};
