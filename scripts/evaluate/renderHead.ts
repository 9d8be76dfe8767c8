import { colors } from '../../src/constants/theme';
import { createNeutralPose } from '../../src/core/animation/pose';
import { createProjectRecord } from '../../src/core/projects/projectRecord';
import { EXPRESSIONS } from '../../src/data/expressions';
import { createWeightArray, type MorphWeights } from '../../src/data/morphTargets';
import type { ImageShot } from '../../src/types/head';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { NewProject } from '../../src/types/projectStore';
import { generateModel } from '../support/generateModel';

const RENDER_SIZE = 512;

function createYawShot(yaw: number): ImageShot {
  return { view: { yaw, pitch: 0, zoom: 1 } };
}

function createPoseShot(weights: MorphWeights): ImageShot {
  return { pose: { ...createNeutralPose(), morphWeights: [...createWeightArray(weights)] } };
}

/** Each key names an output file. */
const DEFAULT_SHOTS: Record<string, ImageShot> = {
  front: createYawShot(0),
  yaw35: createYawShot(35),
  yaw80: createYawShot(80),
  ...Object.fromEntries(
    Object.entries(EXPRESSIONS).map(([id, { morphWeights }]) => [id, createPoseShot(morphWeights)]),
  ),
};

/** Generates the head of a new project and returns one PNG file per key of `shots`. */
export async function renderHead(
  mediaWorker: MediaWorker,
  newProject: NewProject,
  shots = DEFAULT_SHOTS,
): Promise<Record<string, Buffer>> {
  const { project, featureGroups, hasOpenMouth } = createProjectRecord(
    { id: '', name: '', createdAt: '', source: newProject.source, photoPath: null, thumbPath: '' },
    newProject.fit,
  );
  const [photo, source] = [newProject.photo ?? '', newProject.sourcePicture];
  const fit = { featureGroups, hasOpenMouth };
  const { mesh, texture, hairTexture } = await generateModel(mediaWorker, { photo, source, fit });
  const images = await mediaWorker.renderImages({
    head: { mesh, texture, hairTexture, appearance: project },
    size: RENDER_SIZE,
    background: colors.sceneBackground,
    mimeType: 'image/png',
    shots: Object.values(shots),
  });
  return Object.fromEntries(
    Object.keys(shots).map((name, index) => [name, Buffer.from(images[index].data, 'base64')]),
  );
}
