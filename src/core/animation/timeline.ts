import type { EyeSide, PoseLayer, ScheduledTrack, Timeline, Track } from '../../types/animation';
import type { PoseFrame } from '../../types/poseFrame';
import { retargetLiveTrack } from './poseFrames';
import { getKeyframesDuration, getTrackDuration, MAX_BLEND_MS, WINK_DURATION_MS } from './timing';

/** Returns the index of the last track that starts at or before `timeMs`, or -1. */
export function findTrackIndex(tracks: readonly ScheduledTrack[], timeMs: number): number {
  let index = tracks.length - 1;
  while (index >= 0 && tracks[index].startMs > timeMs) index--;
  return index;
}

/** Returns the track that is playing at `timeMs`, or null. */
export function findPlayingTrack({ tracks }: Timeline, timeMs: number): ScheduledTrack | null {
  const track: ScheduledTrack | undefined = tracks[findTrackIndex(tracks, timeMs)];
  return track && timeMs < track.startMs + getTrackDuration(track) ? track : null;
}

/** Returns `timeline` with `track` starting at `startMs`, less the tracks that no longer show. */
export function appendTrack(timeline: Timeline, track: Track, startMs: number): Timeline {
  const tracks = [...timeline.tracks, { ...track, startMs }];
  // A track shows through its successor only if that one was replaced during its blend.
  let firstIndex = Math.max(tracks.length - 2, 0);
  while (
    firstIndex > 0 &&
    tracks[firstIndex + 1].startMs - tracks[firstIndex].startMs < MAX_BLEND_MS
  ) {
    firstIndex--;
  }
  return { ...timeline, tracks: tracks.slice(firstIndex) };
}

/** Returns `timeline` with a wink starting at `startMs`, less the winks that have ended. */
export function appendWink(timeline: Timeline, eye: EyeSide, startMs: number): Timeline {
  const winks = timeline.winks.filter((wink) => startMs < wink.startMs + WINK_DURATION_MS);
  return { ...timeline, winks: [...winks, { eye, startMs }] };
}

function listActiveLayers({ layers = [] }: Timeline, timeMs: number): PoseLayer[] {
  return layers.filter((layer) => timeMs < layer.startMs + getKeyframesDuration(layer.keyframes));
}

/** Returns `timeline` with `layer`, less the layers that have ended by its start. */
export function appendLayer(timeline: Timeline, layer: PoseLayer): Timeline {
  return { ...timeline, layers: [...listActiveLayers(timeline, layer.startMs), layer] };
}

/** Returns `timeline` with its last track, if that is speech, at `positionMs` at `timeMs`. */
export function alignSpeechTrack(timeline: Timeline, timeMs: number, positionMs: number): Timeline {
  const track = timeline.tracks.at(-1);
  if (track?.kind !== 'speech') return timeline;
  const audioDelayMs = timeMs - track.startMs - positionMs;
  return { ...timeline, tracks: [...timeline.tracks.slice(0, -1), { ...track, audioDelayMs }] };
}

/** Returns `timeline` with a live track, its last or a new one, that moves to `frame` from `timeMs`. */
export function appendLiveFrame(timeline: Timeline, frame: PoseFrame, timeMs: number): Timeline {
  const track = timeline.tracks.at(-1);
  if (track?.kind !== 'live') {
    return appendTrack(timeline, { kind: 'live', frames: [frame], captureMs: frame.tMs }, timeMs);
  }
  const nextTrack = { ...track, ...retargetLiveTrack(track, frame, timeMs - track.startMs) };
  return { ...timeline, tracks: [...timeline.tracks.slice(0, -1), nextTrack] };
}

/** Returns true if the pose of `timeline` is constant from `timeMs` on. */
export function isTimelineSettled(timeline: Timeline, timeMs: number): boolean {
  const track = timeline.tracks.at(-1);
  return (
    timeline.idleSeed === null &&
    listActiveLayers(timeline, timeMs).length === 0 &&
    timeline.winks.every((wink) => timeMs >= wink.startMs + WINK_DURATION_MS) &&
    (!track || timeMs >= track.startMs + getTrackDuration(track) + MAX_BLEND_MS)
  );
}
