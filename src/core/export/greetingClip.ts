import { GREETINGS } from '../../data/export/greetings';
import type { Clip, GreetingId } from '../../types/clip';
import type { Speech } from '../../types/speech';
import type { Emitter } from '../../types/sprite';
import { createSpeechTrack } from '../speech/speechTrack';
import { createSpeechGestures } from './gestures';
import { findOutroStart, getSectionDuration } from './music';
import { roundUpDuration } from './timeline';

/** The least time from the end of the line to the outro. */
const LINE_PAUSE_MS = 60;
const IDLE_SEED = 2;

interface GreetingSchedule extends Pick<
  Clip,
  'durationMs' | 'timeline' | 'camera' | 'emitters' | 'glassesLandingMs'
> {
  headlineMs: number;
  outroStartMs: number;
}

function delayKeyframes<Item extends { tMs: number }>(
  keyframes: readonly Item[],
  delayMs: number,
): Item[] {
  return keyframes.map((keyframe) => ({ ...keyframe, tMs: keyframe.tMs + delayMs }));
}

function delayEmitter({ startMs = 0, ...emitter }: Emitter, delayMs: number): Emitter {
  const [earliestMs, latestMs] = typeof startMs === 'number' ? [startMs, startMs] : startMs;
  return { ...emitter, startMs: [earliestMs + delayMs, latestMs + delayMs] };
}

/** Places `speech` between the intro and the outro of a greeting. */
export function scheduleGreeting(greetingId: GreetingId, speech: Speech): GreetingSchedule {
  const { intro, speechStartMs, outro } = GREETINGS[greetingId];
  const outroStartMs = findOutroStart(
    greetingId,
    speechStartMs + speech.durationMs + LINE_PAUSE_MS,
  );
  const durationMs = roundUpDuration(outroStartMs + getSectionDuration(greetingId, 'outro'));
  const keyframes = [
    ...intro.keyframes,
    ...delayKeyframes(outro.keyframes, outroStartMs),
    { ...outro.keyframes[outro.keyframes.length - 1], tMs: durationMs },
  ];
  return {
    durationMs,
    outroStartMs,
    headlineMs: intro.headlineMs ?? outroStartMs + (outro.headlineMs ?? 0),
    glassesLandingMs: outro.glassesLandingMs ? outroStartMs + outro.glassesLandingMs : 0,
    timeline: {
      tracks: [{ ...createSpeechTrack(speech), mood: null, startMs: speechStartMs }],
      layers: [{ startMs: 0, keyframes }, createSpeechGestures(speech, speechStartMs, 0)],
      winks: [],
      idleSeed: IDLE_SEED,
      // Idle motion ends with the line, so that no blink interrupts the outro.
      loopDurationMs: outroStartMs,
    },
    camera: [...intro.camera, ...delayKeyframes(outro.camera, outroStartMs)],
    emitters: [
      ...intro.emitters,
      ...outro.emitters.map((emitter) => delayEmitter(emitter, outroStartMs)),
    ],
  };
}

/** Returns the greeting's own line, addressed to `name` unless that is empty. */
export function getGreetingLine(greetingId: GreetingId, name: string): string {
  return GREETINGS[greetingId].line.join(name && `, ${name}`);
}

/** Returns the two paragraphs of a headline. The closing punctuation of `title` follows `name`. */
export function addressHeadline(title: string, name: string): { title: string; name: string } {
  const [, text, punctuation] = /^(.*?)([!?]*)$/.exec(title) as RegExpExecArray;
  return name ? { title: text, name: name + punctuation } : { title, name };
}
