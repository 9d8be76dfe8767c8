import type { BrowserContextOptions } from '@playwright/test';

/** A touch phone. Reduce Motion and pixel ratio 1 keep software WebGL fast. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1,
  hasTouch: true,
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
