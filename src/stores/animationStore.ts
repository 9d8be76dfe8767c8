import { createStore, type StoreApi } from 'zustand';
import { computePose } from '../core/animation/computePose';
import type { FrameMotion } from '../core/animation/frameScheduler';
import {
  alignSpeechTrack,
  appendLayer,
  appendLiveFrame,
  appendTrack,
  appendWink,
  findPlayingTrack,
  isTimelineSettled,
} from '../core/animation/timeline';
import {
  isFollowSettled,
  NO_TOUCH_FOLLOW,
  retargetFollow,
  sampleFollow,
} from '../core/animation/touchFollow';
import { FLINCH_KEYFRAMES, GREETING_KEYFRAMES } from '../data/reactions';
import type { EyeSide, GazeTarget, Pose, Timeline, Track } from '../types/animation';
import type { Point } from '../types/layout';
import type { PoseFrame } from '../types/poseFrame';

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
  /** Plays a smile, unless a track is playing or idle motion is off. */
  playGreeting(): void;
  /** Layers a flinch over the playing track, unless idle motion is off. */
  playFlinch(): void;
  /** Turns the eyes to a finger at `offset` from them in head space units; null releases it. */
  followTouch(offset: Point | null): void;
  /** Plays a live track that moves to the tracker's newest `frame`. */
  followFrame(frame: PoseFrame): void;
  /** The eyes keep contact with `gazeTarget`, the direction of the camera. */
  samplePose(gazeTarget?: GazeTarget): { pose: Pose; motion: FrameMotion };
}

export type AnimationStore = StoreApi<AnimationState>;

interface AnimationStoreOptions {
  /** Null disables idle motion, the greeting and the flinch, for Reduce Motion. */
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
  let follow = NO_TOUCH_FOLLOW;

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

    playGreeting() {
      if (idleSeed === null || get().playingTrack) return;
      get().playTrack({ kind: 'keyframes', keyframes: GREETING_KEYFRAMES });
    },

    playFlinch() {
      if (idleSeed === null) return;
      timeline = appendLayer(timeline, {
        startMs: getTimeMs() - originMs,
        keyframes: FLINCH_KEYFRAMES,
      });
      set({ requestCount: get().requestCount + 1 });
    },

    followTouch(offset) {
      follow = retargetFollow(follow, offset, getTimeMs() - originMs);
      set({ requestCount: get().requestCount + 1 });
    },

    followFrame(frame) {
      timeline = appendLiveFrame(timeline, frame, getTimeMs() - originMs);
      set({ requestCount: get().requestCount + 1 });
    },

    samplePose(gazeTarget) {
      const timeMs = getTimeMs() - originMs;
      timeline = alignSpeechTrack(timeline, timeMs, get().getAudioPositionMs());
      if (get().playingTrack && !findPlayingTrack(timeline, timeMs)) set({ playingTrack: null });
      const restMotion = timeline.idleSeed === null ? 'settled' : 'idle';
      const isSettled =
        isTimelineSettled({ ...timeline, idleSeed: null }, timeMs) &&
        isFollowSettled(follow, timeMs);
      const layers = [
        ...(timeline.layers ?? []),
        { startMs: timeMs, keyframes: [sampleFollow(follow, timeMs)] },
      ];
      return {
        pose: computePose({ ...timeline, layers, gazeTarget }, timeMs),
        motion: isSettled ? restMotion : 'active',
      };
    },
  }));
}
