import fc from 'fast-check';
import { translateFeatureGroup } from '../../../src/core/layout/featureGroups';
import { computePointsHash } from '../../../src/core/mesh/pointsHash';
import { assembleTake } from '../../../src/core/tracking/assembleTake';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { WorkerUnavailableError } from '../../../src/services/mediaWorker/errors';
import { listReferencedPaths } from '../../../src/services/projects/projectPaths';
import { createExportStore } from '../../../src/stores/export/exportStore';
import { createModelStore } from '../../../src/stores/modelStore';
import { createSpeechStores } from '../../../src/stores/speech/speechStore';
import { createFakeExportServices } from '../../fakes/exportServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { createFakeSpeechJobs } from '../../fakes/speechServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';
import { createTestFrame } from '../../support/poseFrames';
import {
  createNewProject,
  encodeText,
  openProjectStore,
  SOURCE_PICTURE,
} from '../../support/projectFixtures';
import { createTestDraft } from '../export/exportFixtures';
import { GENERATED_MODEL } from '../model/modelFixtures';

/** The content of a file whose write has failed. */
const PARTIAL_FILE = Buffer.from('partial');

// The model maps each project id to the summary that its last acknowledged operation produced.
const NEW_SUMMARY = {
  name: null,
  layoutHash: computePointsHash({ ...createNewProject().fit, sourcePicture: SOURCE_PICTURE }),
  modelHash: null,
  clipLabels: [],
};

function summarizeRecord(record) {
  return {
    name: record.project.name.startsWith('Face') ? null : record.project.name,
    layoutHash: computePointsHash(record),
    modelHash: record.faceModel?.pointsHash ?? null,
    clipLabels: record.speechClips.map(({ label }) => label),
  };
}

/** Each operation resolves to its change of the summary, null for a deletion, or false on failure. */
const OPERATIONS = {
  async edit({ actions, getRecords }, projectId, stepIndex) {
    const featureGroups = TEMPLATE_LAYOUT.map((group) =>
      translateFeatureGroup(group, 0.005 * stepIndex, 0),
    );
    actions.editFit(projectId, { featureGroups, hasOpenMouth: false });
    const layoutHash = computePointsHash(getRecords()[projectId]);
    return (await actions.flushPendingWrites()) && { layoutHash };
  },
  rename: async ({ actions }, projectId, stepIndex) =>
    (await actions.updateProject(projectId, { name: `${stepIndex}` })) && { name: `${stepIndex}` },
  async generate({ modelStore, getRecords }, projectId) {
    const modelHash = computePointsHash(getRecords()[projectId]);
    const { status } = await modelStore.getState().ensureModel(projectId, { isForced: true });
    return status === 'ready' && { modelHash };
  },
  /** Saves a held recording, whose files are its audio and its timing. */
  async record({ getSpeechStore, getRecords }, projectId) {
    const { setState, getState } = getSpeechStore(projectId);
    const { clipLabels } = summarizeRecord(getRecords()[projectId]);
    const label = `Recording ${clipLabels.filter((text) => text.startsWith('Recording')).length + 1}`;
    setState({ recording: { status: 'unsaved', unsaved: { audio: encodeText('audio') } } });
    await getState().retrySaving();
    return getState().recording.status === 'idle' && { clipLabels: [label, ...clipLabels] };
  },
  /** Saves a take, whose raw files are then replaced by the worker's. */
  async take({ getSpeechStore, getRecords }, projectId) {
    const { clipLabels } = summarizeRecord(getRecords()[projectId]);
    const chunks = [{ data: 'VOICE123', sampleRate: 8000, maxStartMs: 0 }];
    const speech = assembleTake([createTestFrame(0), createTestFrame(50)], chunks);
    const clip = await getSpeechStore(projectId).getState().saveTake(speech);
    return clip !== null && { clipLabels: [clip.label, ...clipLabels] };
  },
  /** Edits the typed clip, or creates it. */
  async type({ getSpeechStore, getRecords }, projectId, stepIndex) {
    const { getState } = getSpeechStore(projectId);
    const { speechClips } = getRecords()[projectId];
    const typedClip = speechClips.find(({ source }) => source === 'typed');
    if (typedClip) getState().startEdit(typedClip);
    await getState().sayText(`${stepIndex}`);
    const otherLabels = speechClips.filter((clip) => clip !== typedClip).map(({ label }) => label);
    return (
      getState().clips[0].label === `${stepIndex}` && {
        clipLabels: [`${stepIndex}`, ...otherLabels],
      }
    );
  },
  /** At an odd `stepIndex`, the result is still on screen when the process ends. */
  async export({ services, store }, projectId, stepIndex) {
    const exportStore = createExportStore(services, store, projectId, () => {});
    const { startExport, discardExport } = exportStore.getState();
    const hasResult = await startExport(createTestDraft(services, {}), { savesToLibrary: true });
    if (stepIndex % 2 === 0) await discardExport();
    return hasResult && {};
  },
  delete: async ({ actions }, projectId) => (await actions.deleteProject(projectId)) && null,
};

/** Runs `steps`, failing the storage or worker call at `faultIndex` and, if `isKill`, every later one. */
async function runSteps(steps, faultIndex, isKill) {
  const context = await openProjectStore();
  const { storage, store } = context;
  const services = {
    storage,
    ...createFakeExportServices(),
    ...createFakeWorkerServices({
      ...createFakeSpeechJobs(),
      parsePhoto: async () => undefined,
      generateModel: async () => GENERATED_MODEL,
    }),
  };
  Object.assign(context, {
    services,
    modelStore: createModelStore(services, store),
    getSpeechStore: createSpeechStores(services, store, () => {}),
  });
  const model = {};
  const succeededKinds = [];
  let callCount = 0;
  const isFaultInjected = (callIndex) =>
    isKill ? callIndex >= faultIndex : callIndex === faultIndex;
  storage.beforeCall = (methodName, path) => {
    const callIndex = callCount++;
    if (callIndex === faultIndex && methodName === 'writeFile')
      storage.contents.files.set(path, PARTIAL_FILE);
    if (isFaultInjected(callIndex)) throw new Error(`Injected fault at callIndex=${callIndex}`);
  };
  for (const [jobName, runJob] of Object.entries(services.mediaWorker)) {
    services.mediaWorker[jobName] = async (...jobArguments) => {
      if (isFaultInjected(callCount++)) throw new WorkerUnavailableError(`job name=${jobName}`);
      return runJob(...jobArguments);
    };
  }

  for (const [stepIndex, { kind, targetIndex }] of steps.entries()) {
    const projectIds = Object.keys(model);
    if (kind === 'create' || projectIds.length === 0) {
      const projectId = await context.actions.createProject(
        createNewProject({ sourcePicture: SOURCE_PICTURE }),
      );
      if (projectId) model[projectId] = NEW_SUMMARY;
      continue;
    }
    const projectId = projectIds[targetIndex % projectIds.length];
    const change = await OPERATIONS[kind](context, projectId, stepIndex);
    if (change === false) continue;
    succeededKinds.push(kind);
    if (change === null) delete model[projectId];
    else model[projectId] = { ...model[projectId], ...change };
  }
  const memoryRecords = context.getRecords();
  return { model, callCount, succeededKinds, memoryRecords, contents: storage.contents };
}

async function expectConsistentRestart({ model, memoryRecords, contents }) {
  const { store, getRecords } = await openProjectStore(createMemoryStorage(contents));
  for (const records of [memoryRecords, getRecords()]) {
    const summaries = Object.entries(records).map(([id, record]) => [id, summarizeRecord(record)]);
    expect(Object.fromEntries(summaries)).toEqual(model);
  }
  const records = Object.values(getRecords());
  expect({
    unreadableCount: store.getState().unreadableProjects.length,
    indexedIds: JSON.parse(contents.values.get('facelet/index')).sort(),
    paths: [...contents.files.keys()].sort(),
    hasPartialFile: [...contents.files.values()].includes(PARTIAL_FILE),
    openExports: records
      .flatMap(({ exports }) => exports)
      .filter(({ state, filePath }) => state === 'rendering' || filePath !== null),
  }).toEqual({
    unreadableCount: 0,
    indexedIds: Object.keys(model).sort(),
    paths: records.flatMap(listReferencedPaths).sort(),
    hasPartialFile: false,
    openExports: [],
  });
}

function createSteps(kinds) {
  return kinds.map((kind) => ({ kind, targetIndex: 0 }));
}

test('a failure or kill at any storage or worker call loses no project, restores none and orphans no file', async () => {
  const everyStep = createSteps(['create', ...Object.keys(OPERATIONS)]);
  const { succeededKinds } = await runSteps(everyStep, Infinity, false);
  expect(succeededKinds).toEqual(Object.keys(OPERATIONS));

  const stepArbitrary = fc.record({
    kind: fc.constantFrom('create', ...Object.keys(OPERATIONS)),
    targetIndex: fc.nat(3),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 8 }),
    async (randomSteps) => {
      // An export needs a model.
      const steps = [...createSteps(['create', 'generate']), ...randomSteps];
      const { callCount } = await runSteps(steps, Infinity, false);
      for (let faultIndex = 0; faultIndex <= callCount; faultIndex++) {
        await expectConsistentRestart(await runSteps(steps, faultIndex, false));
        await expectConsistentRestart(await runSteps(steps, faultIndex, true));
      }
    },
  );
  await fc.assert(property, { seed: 1024, numRuns: 8, examples: [[everyStep]] });
});

test('a kill at any storage call of the start-up repair is repaired by the next start', async () => {
  const steps = createSteps(['create', 'create', 'generate', 'export']);
  for (let faultIndex = 0, callCount = 1; faultIndex <= callCount; faultIndex++) {
    const outcome = await runSteps(steps, Infinity, false);
    const storage = createMemoryStorage(outcome.contents);
    callCount = 0;
    storage.beforeCall = () => {
      if (callCount++ >= faultIndex) throw new Error(`Injected fault at faultIndex=${faultIndex}`);
    };
    await openProjectStore(storage);
    await expectConsistentRestart(outcome);
  }
});
