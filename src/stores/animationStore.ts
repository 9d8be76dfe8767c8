import { createStore, type StoreApi } from 'zustand';
import { computePose } from '../core/animation/computePose';
import type { FrameMotion } from '../core/animation/frameScheduler';
import {
  alignSpeechTrack,
  appendTrack,
  appendWink,
  findPlayingTrack,
  isTimelineSettled,
} from '../core/animation/timeline';
import type { EyeSide, Pose, Timeline, Track } from '../types/animation';

interface AnimationState {
  /** Changes only when a track starts or ends, so a component can subscribe to it. */
  playingTrack: Track | null;
  /** Increments on every request, which restarts an idle render loop. */
  requestCount: number;
  /** The player's position, which a speech track follows instead of the clock. */
  getAudioPositionMs: () => number;
  /** Replaces the playing track. */
  playTrack(track: Track): void;
  /** Blends to the neutral pose; with `kind`, only if the latest track is of that kind. */
  stopTrack(kind?: Track['kind']): void;
  playWink(eye: EyeSide): void;
  samplePose(): { pose: Pose; motion: FrameMotion };
}

export type AnimationStore = StoreApi<AnimationState>;

interface AnimationStoreOptions {
  idleSeed: number | null;
  getTimeMs(): number;
}

/** Turns the 3D Scene's requests into a timeline whose time 0 is the creation of the store. */
export function createAnimationStore({
  idleSeed,
  getTimeMs,
}: AnimationStoreOptions): AnimationStore {
  const originMs = getTimeMs();
  let timeline: Timeline = { tracks: [], winks: [], idleSeed };

  return createStore<AnimationState>()((set, get) => ({
    playingTrack: null,
    requestCount: 0,
    getAudioPositionMs: () => 0,

    playTrack(track) {
      timeline = appendTrack(timeline, track, getTimeMs() - originMs);
      set({
        playingTrack: track.kind === 'rest' ? null : track,
        requestCount: get().requestCount + 1,
      });
    },

    stopTrack(kind) {
      const latestKind = timeline.tracks.at(-1)?.kind ?? 'rest';
      if (latestKind !== 'rest' && latestKind === (kind ?? latestKind)) {
        get().playTrack({ kind: 'rest' });
      }
    },

    playWink(eye) {
      timeline = appendWink(timeline, eye, getTimeMs() - originMs);
      set({ requestCount: get().requestCount + 1 });
    },

    samplePose() {
      const timeMs = getTimeMs() - originMs;
      timeline = alignSpeechTrack(timeline, timeMs, get().getAudioPositionMs());
      if (get().playingTrack && !findPlayingTrack(timeline, timeMs)) set({ playingTrack: null });
      const restMotion = timeline.idleSeed === null ? 'settled' : 'idle';
      return {
        pose: computePose(timeline, timeMs),
        motion: isTimelineSettled({ ...timeline, idleSeed: null }, timeMs) ? restMotion : 'active',
      };
    },
  }));
}
