import { test } from 'node:test';
import { checkVideo, JOB_CHECKS } from './jobChecks';
import { runInWebKit } from './webKitWorker';

void test('the built worker page in WebKit', (context) =>
  runInWebKit(async (mediaWorker, runScript) => {
    for (const [jobName, checkJob] of Object.entries(JOB_CHECKS)) {
      await context.test(jobName, () => checkJob(mediaWorker));
    }
    await context.test('exportMedia without VideoEncoder', async () => {
      await runScript('window.VideoEncoder = undefined;');
      await checkVideo(mediaWorker, 2);
    });
  }));
