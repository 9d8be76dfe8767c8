import type { MorphWeights } from '../data/morphTargets';
import type { HeadRotation, Pose } from './animation';
import type { Base64, EncodedImage } from './binary';
import type { PoseFrame } from './poseFrame';

/** The user's own, unmirrored pose. The rotation is relative to the camera. */
export interface TrackedPose extends HeadRotation, Pick<Pose, 'gazeYaw' | 'gazePitch'> {
  /** The user's usual pitch, which depends on the height of the phone. */
  neutralPitch: number;
  weights: MorphWeights;
}

export type TrackingHint = 'noFace' | 'dark';

/** `frame.tMs` is the time of capture on the page's clock. */
export interface TrackingEvent {
  frame: PoseFrame;
  hint: TrackingHint | null;
}

export interface VoiceChunk {
  /** 16-bit mono samples. Their count is a multiple of 3, so that chunks concatenate as text. */
  data: Base64;
  sampleRate: number;
  /** An upper bound of the time of the recording's first sample, on the page's clock. */
  maxStartMs: number;
}

/** Why a camera or a microphone did not start, or has stopped. */
export type CaptureEnd = 'denied' | 'missing' | 'busy' | 'interrupted';

/** These jobs run until they are cancelled or the device becomes unavailable. */
export interface CaptureJobs {
  /** Shows the front camera in the page, and sends a `TrackingEvent` per tracked frame. */
  trackFace(): Promise<CaptureEnd>;
  /** Sends the microphone's signal as `VoiceChunk` events. */
  recordVoice(): Promise<CaptureEnd>;
}

export interface TrackingJobs extends CaptureJobs {
  /** Tracks `frameCount` frames that show `photo`. Returns the frames per second. */
  measureTrackingRate(request: { photo: EncodedImage; frameCount: number }): Promise<number>;
}

/** In points, from the top left of the window. */
export interface SelfViewBounds {
  left: number;
  top: number;
  width: number;
  height: number;
  borderRadius: number;
}

export interface CameraPermission {
  /** Prompts if the system still does. Resolves to false after a denial. */
  requestCameraPermission(): Promise<boolean>;
  /** Never prompts. */
  hasCameraPermission(): Promise<boolean>;
}
