import { createClip } from '../../core/export/createClip';
import {
  createInitialOptions,
  getOutputFormat,
  PLAIN_BACKDROP,
} from '../../core/export/exportOptions';
import { DEFAULT_APPEARANCE } from '../../core/projects/appearance';
import { createProjectRecord } from '../../core/projects/projectRecord';
import { DEFAULT_FACE_FIT } from '../../data/defaultFace';
import { getBundledClip } from '../../data/speechPhrases';
import type { FaceModel, ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { readHeadDescription } from '../model/headDescription';
import { createModelFiles } from '../model/modelFiles';
import { generateProjectModel } from '../model/portraitJobs';
import { createLocalFilePath } from '../projects/projectPaths';
import { readProjectPhoto } from '../projects/projectPhoto';
import { loadSpeech } from '../speech/loadSpeech';
import { speakText } from '../speech/speakText';

/** No record has this id, so start-up removes any file that the checks leave in its directory. */
export const CHECK_PROJECT_ID = 'phone-check';
const CHECK_KEY = 'facelet/phone-check';
const VIDEO_DURATION_MS = 1000;
const TRACKED_FRAME_COUNT = 30;

export interface CheckContext {
  services: Services;
  signal: AbortSignal;
  /** The default face. The generation check gives it a stored model. */
  record: ProjectRecord;
  /** Resolves once the screen has drawn `faceModel`. */
  drawModel(faceModel: FaceModel): Promise<void>;
}

interface PhoneCheck {
  label: string;
  /** Resolves to a detail for the report, if there is one. */
  runCheck(context: CheckContext): Promise<string | void>;
}

export function createCheckRecord(): ProjectRecord {
  const identity = { id: CHECK_PROJECT_ID, name: CHECK_PROJECT_ID, source: 'default' } as const;
  return createProjectRecord(
    { ...identity, createdAt: new Date().toISOString(), photoPath: null, thumbPath: '' },
    DEFAULT_FACE_FIT,
  );
}

async function checkStorage({ services, record }: CheckContext): Promise<void> {
  const { storage } = services;
  const { data } = await readProjectPhoto(services, record.project);
  const path = createLocalFilePath(CHECK_PROJECT_ID, 'photo.jpg');
  await storage.writeFile(path, data);
  await storage.writeValue(CHECK_KEY, path);
  const [storedPath] = await storage.readValues([CHECK_KEY]);
  await storage.removeValue(CHECK_KEY);
  if (storedPath !== path || (await storage.readFile(path)) !== data) {
    throw new Error('A value or a file differs from what was written');
  }
}

async function checkDetection({ services, signal, record }: CheckContext): Promise<void> {
  const photo = await readProjectPhoto(services, record.project);
  const faces = await services.mediaWorker.detectFaces({ photo }, { signal });
  if (faces.length !== 1) throw new Error(`faceCount=${faces.length}, expected 1`);
}

async function checkGeneration({ services, signal, record }: CheckContext): Promise<string> {
  const model = await generateProjectModel(services, record, signal);
  const { faceModel, files } = createModelFiles(record, model);
  for (const { path, data } of files) await services.storage.writeFile(path, data);
  record.faceModel = faceModel;
  return `vertexCount=${model.vertexCount}`;
}

async function checkRendering({ record, drawModel }: CheckContext): Promise<void> {
  if (!record.faceModel) throw new Error('The generation check left faceModel=null');
  await drawModel(record.faceModel);
}

async function checkSpeech({ services, signal, record }: CheckContext): Promise<string> {
  const request = { text: 'This phone can speak.', voiceId: record.project.voiceId, signal };
  const result = await speakText(services.mediaWorker, request);
  if ('rejection' in result) throw new Error(`rejection.reason=${result.rejection.reason}`);
  return `speechDurationMs=${result.speech.durationMs}`;
}

/** Tracks a still picture, so it needs no camera. */
async function checkTracking({ services, signal, record }: CheckContext): Promise<string> {
  const photo = await readProjectPhoto(services, record.project);
  const request = { photo, frameCount: TRACKED_FRAME_COUNT };
  const frameRate = await services.mediaWorker.measureTrackingRate(request, { signal });
  return `framesPerSecond=${Math.round(frameRate)}`;
}

async function checkEncoder({ services, signal, record }: CheckContext): Promise<string> {
  const phrase = getBundledClip('hello', record.project.voiceId);
  const options = createInitialOptions(phrase);
  const { clip, soundtrack } = createClip(options, {
    speech: await loadSpeech(services, phrase),
    backdrop: PLAIN_BACKDROP,
    accessories: DEFAULT_APPEARANCE,
  });
  let chunkCount = 0;
  await services.mediaWorker.exportMedia(
    {
      format: 'mp4',
      head: await readHeadDescription(services.storage, record),
      output: getOutputFormat(options),
      clip: { ...clip, durationMs: VIDEO_DURATION_MS },
      soundtrack: { ...soundtrack, durationMs: VIDEO_DURATION_MS },
    },
    { signal, onChunk: async () => void chunkCount++ },
  );
  if (chunkCount === 0) throw new Error('exportMedia resolved with chunkCount=0');
  return `videoDurationMs=${VIDEO_DURATION_MS}`;
}

/** One real job of each kind, in the order in which they must run. */
export const PHONE_CHECKS: readonly PhoneCheck[] = [
  { label: 'Saving', runCheck: checkStorage },
  {
    label: 'Starting up',
    runCheck: ({ services, signal }) => services.mediaWorker.getUserAgent(undefined, { signal }),
  },
  { label: 'Finding a face', runCheck: checkDetection },
  { label: 'Building a head', runCheck: checkGeneration },
  { label: 'Drawing in 3D', runCheck: checkRendering },
  { label: 'Speaking', runCheck: checkSpeech },
  { label: 'Following a face', runCheck: checkTracking },
  { label: 'Making a video', runCheck: checkEncoder },
];
