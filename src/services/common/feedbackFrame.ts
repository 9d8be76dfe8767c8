/** The actions that wait for a pressed state to be drawn; null while no such frame is pending. */
let deferredActions: (() => void)[] | null = null;

function flushDeferredActions(): void {
  const actions = deferredActions;
  deferredActions = null;
  actions?.forEach((action) => action());
}

/** Marks the start of a press. Actions deferred by an earlier press run now, which keeps their order. */
export function requestFeedbackFrame(): void {
  flushDeferredActions();
  const actions = (deferredActions = []);
  // An animation frame callback precedes its frame's paint; a timer that it starts follows it.
  requestAnimationFrame(() =>
    setTimeout(() => deferredActions === actions && flushDeferredActions(), 0),
  );
}

export function isFeedbackFramePending(): boolean {
  return deferredActions !== null;
}

/**
 * Runs `action` immediately, unless the current press is too short to have been drawn yet. Its
 * render would then block the first frame with feedback, so it waits for that frame.
 */
export function runAfterFeedbackFrame(action: () => void): void {
  if (deferredActions) deferredActions.push(action);
  else action();
}
