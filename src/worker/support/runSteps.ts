import type { Steps } from '../../types/steps';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Runs each of `steps` in its own task. Rejects at the next step once `signal` is aborted. */
export async function runSteps<Result>(steps: Steps<Result>, signal: AbortSignal): Promise<Result> {
  for (;;) {
    signal.throwIfAborted();
    const step = steps.next();
    if (step.done) return step.value;
    await yieldToEventLoop();
  }
}
