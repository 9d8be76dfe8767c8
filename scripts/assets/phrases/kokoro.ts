import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { isVowel } from '../../../src/core/speech/synthesis/lexicon';
import { CONSONANT_SYMBOLS, STRESS_MARKS } from '../../../src/core/speech/synthesis/piperSymbols';
import type { PronouncedWord } from '../../../src/core/speech/synthesis/pronounceWords';
import type { SpeechSynthesizer } from '../../../src/core/speech/synthesis/speakReading';
import { parseTable } from '../../../src/core/speech/text/tokenClass';
import type { VoiceId } from '../../../src/types/speech';

const VOICE_NAMES: Record<VoiceId, string> = { female: 'af_heart', male: 'am_michael' };
const SAMPLE_RATE = 24_000;
const FRAME_MS = 25;
/** A symbol starts to sound this long before the middle of its predecessor's duration. */
const AUDIO_LEAD_MS = 35;

/** Kokoro's American symbols, where they differ from `CONSONANT_SYMBOLS`. */
const KOKORO_SYMBOLS = parseTable(`AA ɑ, AE æ, AH ʌ, AH0 ə, AO ɔ, AW W, AY I, EH ɛ, ER ɜɹ, ER0 əɹ,
  EY A, IH ɪ, IY i, OW O, OY Y, UH ʊ, UW u, CH ʧ, JH ʤ`);

function transcribeWord({ phones }: PronouncedWord): string[] {
  return phones.map((phone, index) => {
    // Kokoro omits an unstressed "I" after a pause.
    if (phone === 'AY0' && index === 0) return 'ˌI';
    const isAfterVowel = isVowel(phones[index - 1]) || phones[index - 1] === 'R';
    if (phone === 'T' && isAfterVowel && phones[index + 1]?.endsWith('0')) return 'T';
    const symbols =
      KOKORO_SYMBOLS.get(phone) ??
      CONSONANT_SYMBOLS.get(phone) ??
      KOKORO_SYMBOLS.get(phone.slice(0, -1));
    if (!symbols) throw new RangeError(`phone=${phone} has no Kokoro symbol`);
    return (STRESS_MARKS[Number(phone.at(-1))] ?? '') + symbols;
  });
}

/** Starts the model in Python. `voicesDirectory` holds the voice files of the package kokoro-js. */
export function startKokoro(voicesDirectory: string): {
  getVoice(voiceId: VoiceId): SpeechSynthesizer;
  stopProcess(): void;
} {
  const { stdin, stdout } = spawn('python3', [join(__dirname, 'run_kokoro.py'), voicesDirectory], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(stdout)[Symbol.asyncIterator]();
  return {
    stopProcess: () => stdin.end(),
    getVoice: (voiceId) => ({
      sampleRate: SAMPLE_RATE,
      // Kokoro's intonation spans sentences.
      sentenceMarks: '',
      transcribeWord,
      async synthesizeSymbols(symbols) {
        stdin.write(`${JSON.stringify({ symbols, voiceName: VOICE_NAMES[voiceId] })}\n`);
        const line = await lines.next();
        if (line.done) throw new Error(`run_kokoro.py exited before symbols=${symbols}`);
        const response = JSON.parse(line.value) as {
          samples: string;
          frameCounts: number[];
        };
        let frame = 0;
        return {
          samples: new Float32Array(
            Uint8Array.from(Buffer.from(response.samples, 'base64')).buffer,
          ),
          boundariesMs: response.frameCounts.map(
            (frameCount) => ((frame += frameCount) - frameCount / 2) * FRAME_MS - AUDIO_LEAD_MS,
          ),
        };
      },
    }),
  };
}
