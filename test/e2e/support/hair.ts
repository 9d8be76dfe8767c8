/** Matches the Hair view's picture once every render has arrived. */
export const RENDERED_HAIR_SELECTOR = '[data-testid="hair-canvas"]:not([aria-busy="true"])';
