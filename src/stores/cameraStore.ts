import { createStore, type StoreApi } from 'zustand';
import { applyOrbitChange, FRONT_VIEW, type OrbitChange } from '../core/animation/orbit';
import { lerp } from '../core/math';
import type { ViewMode } from '../types/appearance';
import type { OrbitView } from '../types/head';

const UNSET_INSETS: CanvasInsets = { top: 0, bottom: 0 };
const TRANSITION_MS = 360;

/** A cubic ease-out over a distance of velocity × this duration starts at that velocity. */
const INERTIA_SECONDS = TRANSITION_MS / 3 / 1000;

/** Heights in points of the parts of the canvas that other views cover. */
interface CanvasInsets {
  top: number;
  bottom: number;
}

interface CameraSample {
  view: OrbitView;
  insets: CanvasInsets;
  /** False while a transition needs further frames. */
  isSettled: boolean;
}

interface Transition<Values> {
  from: Values;
  to: Values;
  endMs: number;
}

interface CameraState {
  viewMode: ViewMode;
  view: Transition<OrbitView>;
  insets: Transition<CanvasInsets>;
  /** Applies `change` to the visible view immediately, which interrupts a transition. */
  moveView(change: OrbitChange): void;
  /** Starts a transition to the target view after `change`. */
  animateView(change: OrbitChange): void;
  /** Continues a drag released at `velocity`, in degrees per second. */
  flingView(velocity: { yaw: number; pitch: number }): void;
  resetView(): void;
  /** Selects the limits of the view, and returns it to the front at once. */
  setViewMode(viewMode: ViewMode): void;
  /** Every call after the first starts a transition. */
  setInsets(insets: CanvasInsets): void;
  sampleCamera(): CameraSample;
}

export type CameraStore = StoreApi<CameraState>;

interface CameraStoreOptions {
  /** True completes every transition immediately. */
  isMotionReduced: boolean;
  getTimeMs(): number;
}

function createConstantTransition<Values>(values: Values): Transition<Values> {
  return { from: values, to: values, endMs: -Infinity };
}

function sampleTransition<Key extends string>(
  { from, to, endMs }: Transition<Record<Key, number>>,
  timeMs: number,
): Record<Key, number> {
  if (timeMs >= endMs) return to;
  const remainder = ((endMs - timeMs) / TRANSITION_MS) ** 3;
  const values = { ...to };
  for (const key in values) values[key] = lerp(to[key], from[key], remainder);
  return values;
}

/** Holds the 3D Scene's camera, which the render loop samples on each frame. */
export function createCameraStore({ isMotionReduced, getTimeMs }: CameraStoreOptions): CameraStore {
  function startTransition<Key extends string>(
    current: Transition<Record<Key, number>>,
    to: Record<Key, number>,
  ): Transition<Record<Key, number>> {
    if (isMotionReduced) return createConstantTransition(to);
    const timeMs = getTimeMs();
    return { from: sampleTransition(current, timeMs), to, endMs: timeMs + TRANSITION_MS };
  }

  return createStore<CameraState>()((set, get, { getInitialState }) => ({
    viewMode: '3d',
    view: createConstantTransition(FRONT_VIEW),
    insets: createConstantTransition(UNSET_INSETS),

    moveView(change) {
      set({
        view: createConstantTransition(
          applyOrbitChange(get().sampleCamera().view, change, get().viewMode),
        ),
      });
    },
    animateView(change) {
      set(({ view, viewMode }) => ({
        view: startTransition(view, applyOrbitChange(view.to, change, viewMode)),
      }));
    },
    flingView({ yaw, pitch }) {
      if (isMotionReduced) return;
      get().animateView({ yaw: yaw * INERTIA_SECONDS, pitch: pitch * INERTIA_SECONDS });
    },
    resetView() {
      set({ view: startTransition(get().view, FRONT_VIEW) });
    },
    setViewMode: (viewMode) => set({ viewMode, view: getInitialState().view }),
    setInsets(to) {
      const { insets } = get();
      set({
        insets:
          insets.to === UNSET_INSETS ? createConstantTransition(to) : startTransition(insets, to),
      });
    },

    sampleCamera() {
      const state = get();
      const timeMs = getTimeMs();
      return {
        view: sampleTransition(state.view, timeMs),
        insets: sampleTransition(state.insets, timeMs),
        isSettled: timeMs >= Math.max(state.view.endMs, state.insets.endMs),
      };
    },
  }));
}
