import type { WorkerJobs } from '../types/mediaWorker';
import { detectionJobs } from './detection/jobs';
import { exportJobs } from './export/jobs';
import { modelJobs } from './model/jobs';
import { parsingJobs } from './parsing/jobs';
import { renderJobs } from './render/jobs';
import { speechJobs } from './speech/jobs';
import { serveJobs } from './support/hostChannel';
import { pageJobs } from './support/pageJobs';
import { trackingJobs } from './tracking/jobs';

serveJobs<WorkerJobs>({
  ...pageJobs,
  ...detectionJobs,
  ...parsingJobs,
  ...modelJobs,
  ...renderJobs,
  ...speechJobs,
  ...trackingJobs,
  ...exportJobs,
});
