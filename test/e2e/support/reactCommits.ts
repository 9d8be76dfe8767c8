import type { Page } from '@playwright/test';

/** Counts the commits of every React renderer. Must be called before `page` navigates. */
export async function installReactCommitCounter(page: Page) {
  await page.addInitScript(`
    globalThis.reactCommitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => void (globalThis.reactCommitCount += 1),
      onCommitFiberUnmount() {},
    };`);
}

/** Returns the number of React commits during `action`. */
export async function countReactCommits(page: Page, action: () => Promise<unknown>) {
  const initialCount = await page.evaluate<number>('reactCommitCount');
  await action();
  return (await page.evaluate<number>('reactCommitCount')) - initialCount;
}
