import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioPlayer,
} from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { createPlaybackClock } from '../../core/speech/playbackClock';
import type { Base64 } from '../../types/binary';
import type {
  AudioPlayback,
  AudioRecording,
  EncodedAudio,
  SpeechServices,
} from '../../types/speech';
import { logRejection } from '../common/logger';
import { acquireAudioSession, releaseAudioSession } from './audioSession';
import { removeEntry } from './removeEntry';

const STATUS_INTERVAL_MS = 100;
const SILENCE_LEVEL_DB = -160;

/** Returns the directory in which expo-audio creates recordings. Playback files share it. */
function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
}

/** Writes `data` to `file` and returns its player. A failure releases the audio session. */
function createFilePlayer(file: File, data: Base64): AudioPlayer {
  try {
    file.create({ intermediates: true });
    file.write(data, { encoding: 'base64' });
    return createAudioPlayer(file.uri, {
      updateInterval: STATUS_INTERVAL_MS,
      // Otherwise iOS deactivates the session 100 ms after a pause, which ends a new recording.
      keepAudioSessionActive: true,
    });
  } catch (error) {
    releaseAudioSession();
    removeEntry(file);
    throw error;
  }
}

async function playAudio(
  { data, format }: EncodedAudio,
  onEnd: (hasFailed: boolean) => void,
): Promise<AudioPlayback> {
  await acquireAudioSession(false);
  // AVPlayer selects its parser by the file extension.
  const file = new File(getCacheDirectory(), `${randomUUID()}.${format}`);
  const player = createFilePlayer(file, data);
  // On Android, `currentTime` blocks until the main thread responds.
  const clock = createPlaybackClock(
    () => player.currentTime * 1000,
    () => performance.now(),
  );
  let hasStarted = false;
  let isStopped = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (isStopped) return;
    const isInterrupted = hasStarted && status.timeControlStatus === 'paused';
    if (status.didJustFinish || status.error || isInterrupted) {
      stopPlayer();
      onEnd(Boolean(status.error));
    } else if (status.playing) {
      hasStarted = true;
      clock.reportPosition(status.currentTime * 1000);
    }
  });

  /** A released player is not resumed after an interruption or on return to the foreground. */
  function stopPlayer(): void {
    if (isStopped) return;
    isStopped = true;
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
    releaseAudioSession();
    removeEntry(file);
  }

  try {
    player.play();
  } catch (error) {
    stopPlayer();
    throw error;
  }
  return { getPositionMs: () => (isStopped ? 0 : clock.getPositionMs()), stop: stopPlayer };
}

/**
 * On Android, expo-audio requests audio focus only in a player's `play`. A player without a source
 * never starts or ends, so it holds the focus, and other apps stay paused, until the session ends.
 */
function requestAudioFocus(): AudioPlayer | null {
  if (Platform.OS !== 'android') return null;
  const player = createAudioPlayer(null);
  player.play();
  return player;
}

/** Records mono AAC in an MPEG-4 container on both platforms. */
async function startRecording(): Promise<AudioRecording> {
  await acquireAudioSession(true);
  const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;
  // The native constructor takes the platform's options at the top level.
  const recorder = new AudioModule.AudioRecorder({
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 96_000,
    isMeteringEnabled: true,
    ...(Platform.OS === 'ios' ? ios : android),
  });
  let focusPlayer: AudioPlayer | null = null;
  const releaseRecorder = (): void => {
    const { uri } = recorder;
    recorder.release();
    focusPlayer?.remove();
    focusPlayer?.release();
    releaseAudioSession();
    if (uri) removeEntry(new File(uri));
  };

  try {
    focusPlayer = requestAudioFocus();
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    releaseRecorder();
    throw error;
  }

  async function finishRecording(): Promise<Base64> {
    subscription.remove();
    try {
      await recorder.stop();
      return await new File(recorder.uri ?? '').base64();
    } finally {
      releaseRecorder();
    }
  }

  let audio: Promise<Base64> | null = null;
  const stopRecording = (): Promise<Base64> => (audio ??= finishRecording());
  // Android suspends timers in the background, so no poll sees the recorder pause there, and
  // expo-audio would turn the microphone on again on return. The caller's `stop` gets any failure.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') void logRejection('stopRecording', stopRecording());
  });

  return {
    stop: stopRecording,
    getStatus() {
      if (audio) return { durationMs: 0, levelDb: SILENCE_LEVEL_DB, isRecording: false };
      const { durationMillis, metering = SILENCE_LEVEL_DB, isRecording } = recorder.getStatus();
      return { durationMs: durationMillis, levelDb: metering, isRecording };
    },
  };
}

async function requestMicrophonePermission(): Promise<boolean> {
  return (
    (await getRecordingPermissionsAsync()).granted ||
    (await requestRecordingPermissionsAsync()).granted
  );
}

export function createDeviceSpeechServices(): SpeechServices {
  // Audio remains in the cache only if the process ended during a recording or playback.
  removeEntry(getCacheDirectory());
  return { playAudio, requestMicrophonePermission, startRecording };
}
