import type { JobHandlers, PageJobs } from '../../types/mediaWorker';

const clearFunctions: (() => void)[] = [];

/** Every cache of the page that holds a user's picture, head, text or audio must register here. */
export function registerPersonalCache(clearCache: () => void): void {
  clearFunctions.push(clearCache);
}

export const pageJobs: JobHandlers<PageJobs> = {
  clearPersonalData: async () => clearFunctions.forEach((clearCache) => clearCache()),
  getUserAgent: async () => navigator.userAgent,
};
