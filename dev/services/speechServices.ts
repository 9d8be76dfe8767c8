import { fromByteArray } from 'base64-js';
import { measureLevel } from '../../src/core/speech/pcm';
import type {
  AudioPlayback,
  AudioRecording,
  EncodedAudio,
  SpeechServices,
} from '../../src/types/speech';
import { requestMediaPermission } from './permissions';

const MIME_TYPES = { m4a: 'audio/mp4', mp3: 'audio/mpeg', wav: 'audio/wav' };

/** A phone's recorder applies none of the browser's call processing. */
const MICROPHONE_CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

async function playAudio(
  { data, format }: EncodedAudio,
  onEnd: (hasFailed: boolean) => void,
): Promise<AudioPlayback> {
  const element = new Audio(`data:${MIME_TYPES[format]};base64,${data}`);
  await element.play();
  // `pause` also fires at the end of the audio.
  element.onpause = () => onEnd(false);
  element.onerror = () => onEnd(true);
  return {
    getPositionMs: () => element.currentTime * 1000,
    stop() {
      element.onpause = element.onerror = null;
      element.pause();
    },
  };
}

async function startRecording(): Promise<AudioRecording> {
  const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const recorder = new MediaRecorder(stream);
  const file = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  recorder.start();
  const startMs = performance.now();

  return {
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      return {
        durationMs: performance.now() - startMs,
        levelDb: measureLevel(samples),
        isRecording: recorder.state === 'recording',
      };
    },
    async stop() {
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      await context.close();
      return fromByteArray(new Uint8Array(await (await file).arrayBuffer()));
    },
  };
}

export function createBrowserSpeechServices(): SpeechServices {
  return {
    playAudio,
    requestMicrophonePermission: () => requestMediaPermission(MICROPHONE_CONSTRAINTS),
    startRecording,
  };
}
