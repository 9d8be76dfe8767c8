import { generateHeadInSteps } from '../../src/core/generation/generateHead';

/** Runs every step of `generateHeadInSteps` synchronously. */
export function generateHead(...parameters: Parameters<typeof generateHeadInSteps>) {
  const steps = generateHeadInSteps(...parameters);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
