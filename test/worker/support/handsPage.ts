import { findHands } from '../../../src/worker/parsing/findHands';
import { serveJobs } from '../../../src/worker/support/hostChannel';
import { decodeBitmap } from '../../../src/worker/support/images';

serveJobs({ findHands: async ({ frame }) => findHands(await decodeBitmap(frame)) });
