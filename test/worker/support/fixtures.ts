import { test as baseTest } from '@playwright/test';
import { openMediaWorker } from '../../../scripts/support/mediaWorker';
import { nodeAssets } from '../../../scripts/support/nodeAssets';
import type { AssetReader, MediaWorker } from '../../../src/types/mediaWorker';

export { expect } from '@playwright/test';

/** All tests of one Playwright process share one worker page, as all screens of the app do. */
export const test = baseTest.extend<object, { mediaWorker: MediaWorker; assetReader: AssetReader }>(
  {
    mediaWorker: [
      async ({ browser }, provide) => {
        const session = await openMediaWorker({ browser });
        await provide(session.mediaWorker);
        await session.close();
      },
      { scope: 'worker' },
    ],
    assetReader: [nodeAssets, { scope: 'worker' }],
  },
);
