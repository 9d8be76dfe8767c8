import { test } from 'node:test';
import { JOB_CHECKS } from './jobChecks';
import { runInWebKit } from './webKitWorker';

void test('the built worker page in WebKit', (context) =>
  runInWebKit(async (mediaWorker) => {
    for (const [jobName, checkJob] of Object.entries(JOB_CHECKS)) {
      await context.test(jobName, () => checkJob(mediaWorker));
    }
  }));
