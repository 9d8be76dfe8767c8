import { createCameraStore } from '../../../src/stores/cameraStore';

function createTestStore(isMotionReduced = false) {
  let timeMs = 0;
  const actions = createCameraStore({
    isMotionReduced,
    getTimeMs: () => timeMs,
  }).getState();
  const sampleAt = (sampleTimeMs) => {
    timeMs = sampleTimeMs;
    return actions.sampleCamera();
  };
  return { actions, sampleAt };
}

describe('camera store', () => {
  it('limits yaw to ±80°, pitch to ±40° and zoom to [0.6, 2]', () => {
    const { actions, sampleAt } = createTestStore();
    actions.moveView({ yaw: 500, pitch: 500, zoom: 50 });
    expect(sampleAt(0).view).toEqual({ yaw: 80, pitch: 40, zoom: 2 });
    actions.moveView({ yaw: -10, zoom: 0.5 });
    expect(sampleAt(0).view).toEqual({ yaw: 70, pitch: 40, zoom: 1 });
    actions.moveView({ yaw: -500, pitch: -500, zoom: 0.01 });
    expect(sampleAt(0).view).toEqual({ yaw: -80, pitch: -40, zoom: 0.6 });
  });

  it('continues a fling at the release velocity and stops within the limits', () => {
    const { actions, sampleAt } = createTestStore();
    actions.flingView({ yaw: 200, pitch: 9000 });
    expect(sampleAt(1).view.yaw).toBeCloseTo(0.2, 2);
    expect(sampleAt(1000)).toMatchObject({ view: { yaw: 24, pitch: 40 }, isSettled: true });
  });

  it('animates a reset, and a drag continues from the visible view', () => {
    const { actions, sampleAt } = createTestStore();
    actions.moveView({ yaw: 80 });
    actions.resetView();
    expect(sampleAt(180)).toMatchObject({ view: { yaw: 10 }, isSettled: false });
    actions.moveView({ yaw: 1 });
    expect(sampleAt(1000).view.yaw).toBe(11);
  });

  it('accumulates button steps that overlap', () => {
    const { actions, sampleAt } = createTestStore();
    actions.animateView({ yaw: 20 });
    sampleAt(50);
    actions.animateView({ yaw: 20 });
    expect(sampleAt(1000).view.yaw).toBe(40);
  });

  it('applies the first insets immediately and animates later ones', () => {
    const { actions, sampleAt } = createTestStore();
    actions.setInsets({ top: 60, bottom: 0 });
    actions.setInsets({ top: 60, bottom: 200 });
    expect(sampleAt(180).insets).toEqual({ top: 60, bottom: 175 });
  });

  it('has no transition and no inertia under Reduce Motion', () => {
    const { actions, sampleAt } = createTestStore(true);
    actions.animateView({ zoom: 1.25 });
    actions.flingView({ yaw: 200, pitch: 0 });
    actions.setInsets({ top: 0, bottom: 200 });
    expect(sampleAt(0)).toEqual({
      view: { yaw: 0, pitch: 0, zoom: 1.25 },
      insets: { top: 0, bottom: 200 },
      isSettled: true,
    });
  });
});
