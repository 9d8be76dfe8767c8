import fc from 'fast-check';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { createProjectFilePath, listReferencedPaths } from '../../../src/services/projectPaths';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import {
  commitModel,
  createNewProject,
  encodeText,
  openProjectStore,
} from '../../support/projectFixtures';

// The model maps each project id to the summary that its last acknowledged operation produced.
const NEW_SUMMARY = { name: null, rotation: 0, pointsHash: null, exportId: null };

function summarizeRecord({ project, featureGroups, faceModel, exports }) {
  return {
    name: project.name.startsWith('Face') ? null : project.name,
    rotation: featureGroups[0].rotation,
    pointsHash: faceModel?.pointsHash ?? null,
    exportId: exports.findLast(({ state }) => state === 'done')?.id ?? null,
  };
}

async function runExport({ actions, storage }, projectId, id) {
  const filePath = createProjectFilePath(projectId, 'video.mp4');
  const commitState = (state) =>
    actions.commitRecord(projectId, (record) => ({
      ...record,
      exports: [
        ...record.exports.filter((entry) => entry.id !== id),
        { id, projectId, durationS: 5, options: {}, state, filePath, error: null },
      ],
    }));
  if (!(await commitState('rendering'))) return false;
  return storage.writeFile(filePath, encodeText('video')).then(
    () => commitState('done'),
    () => false,
  );
}

/** Each operation resolves to its change of the summary, null for a deletion, or false on failure. */
const OPERATIONS = {
  async edit({ actions }, projectId, stepIndex) {
    const featureGroups = TEMPLATE_LAYOUT.map((group) => ({ ...group, rotation: stepIndex }));
    actions.editFit(projectId, { featureGroups, hasOpenMouth: false });
    return (await actions.flushPendingWrites()) && { rotation: stepIndex };
  },
  rename: async ({ actions }, projectId, stepIndex) =>
    (await actions.updateProject(projectId, { name: `${stepIndex}` })) && { name: `${stepIndex}` },
  generate: async ({ actions }, projectId, stepIndex) =>
    (await commitModel(actions, projectId, `${stepIndex}`)) && { pointsHash: `${stepIndex}` },
  export: async (context, projectId, stepIndex) =>
    (await runExport(context, projectId, `${stepIndex}`)) && { exportId: `${stepIndex}` },
  delete: async ({ actions }, projectId) => (await actions.deleteProject(projectId)) && null,
};

/** Runs `steps`, failing the storage call at `faultIndex` and, if `isKill`, every later one. */
async function runSteps(steps, faultIndex, isKill) {
  const context = await openProjectStore();
  const model = {};
  let callCount = 0;
  context.storage.beforeCall = () => {
    const callIndex = callCount++;
    if (isKill ? callIndex >= faultIndex : callIndex === faultIndex)
      throw new Error(`Injected fault at callIndex=${callIndex}`);
  };

  for (const [stepIndex, { kind, targetIndex }] of steps.entries()) {
    const projectIds = Object.keys(model);
    if (kind === 'create' || projectIds.length === 0) {
      const projectId = await context.actions.createProject(createNewProject());
      if (projectId) model[projectId] = NEW_SUMMARY;
      continue;
    }
    const projectId = projectIds[targetIndex % projectIds.length];
    const change = await OPERATIONS[kind](context, projectId, stepIndex);
    if (change === null) delete model[projectId];
    else if (change) model[projectId] = { ...model[projectId], ...change };
  }
  return {
    model,
    callCount,
    memoryRecords: context.getRecords(),
    contents: context.storage.contents,
  };
}

async function expectConsistentRestart({ model, memoryRecords, contents }) {
  const { store, getRecords } = await openProjectStore(createMemoryStorage(contents));
  for (const records of [memoryRecords, getRecords()]) {
    const summaries = Object.entries(records).map(([id, record]) => [id, summarizeRecord(record)]);
    expect(Object.fromEntries(summaries)).toEqual(model);
  }
  expect(store.getState().unreadableCount).toBe(0);
  expect([...contents.files.keys()].sort()).toEqual(
    Object.values(getRecords()).flatMap(listReferencedPaths).sort(),
  );
  expect(JSON.parse(contents.values.get('facelet/index')).sort()).toEqual(
    Object.keys(model).sort(),
  );
}

test('a failure or kill at any storage call loses no project, restores none and orphans no file', async () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('create', ...Object.keys(OPERATIONS)),
    targetIndex: fc.nat(3),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 6, maxLength: 10 }),
    async (steps) => {
      const { callCount } = await runSteps(steps, Infinity, false);
      for (let faultIndex = 0; faultIndex <= callCount; faultIndex++) {
        await expectConsistentRestart(await runSteps(steps, faultIndex, false));
        await expectConsistentRestart(await runSteps(steps, faultIndex, true));
      }
    },
  );
  await fc.assert(property, { seed: 1024, numRuns: 12 });
});
