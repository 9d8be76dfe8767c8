import { colors } from '../../src/constants/theme';
import { createNeutralPose } from '../../src/core/animation/pose';
import { createProjectRecord } from '../../src/core/projects/projectRecord';
import { EXPRESSIONS } from '../../src/data/expressions';
import { createWeightArray, type MorphWeights } from '../../src/data/morphTargets';
import type { ViewMode } from '../../src/types/appearance';
import type { ImageShot } from '../../src/types/head';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { NewProject } from '../../src/types/project';
import { generateModel, generateRelief } from '../support/generateModel';

const RENDER_SIZE = 512;

function createYawShot(yaw: number): ImageShot {
  return { view: { yaw, pitch: 0, zoom: 1 } };
}

export function createPoseShot(weights: MorphWeights): ImageShot {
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

/** Generates a new project for `viewMode`. Returns its mesh file and one PNG file per key of `shots`. */
export async function renderProject(
  mediaWorker: MediaWorker,
  newProject: NewProject,
  viewMode: ViewMode,
  shots: Record<string, ImageShot>,
): Promise<{ mesh: string; files: Record<string, Buffer> }> {
  const { project, featureGroups, hasOpenMouth, isCharacter } = createProjectRecord(
    { id: '', name: '', createdAt: '', source: newProject.source, photoPath: null, thumbPath: '' },
    newProject.fit,
  );
  const model = await (viewMode === 'photo' ? generateRelief : generateModel)(mediaWorker, {
    photo: newProject.photo ?? '',
    source: newProject.sourcePicture,
    fit: { featureGroups, hasOpenMouth, isCharacter },
  });
  const images = await mediaWorker.renderImages({
    head: { ...model, isCharacter, appearance: { ...project, viewMode } },
    size: RENDER_SIZE,
    background: colors.sceneBackground,
    mimeType: 'image/png',
    shots: Object.values(shots),
  });
  const files = Object.keys(shots).map((name, index) => [
    name,
    Buffer.from(images[index].data, 'base64'),
  ]);
  return { mesh: model.mesh, files: Object.fromEntries(files) };
}

/** Returns one PNG file of a new project's 3D head per key of `shots`. */
export async function renderHead(
  mediaWorker: MediaWorker,
  newProject: NewProject,
  shots = DEFAULT_SHOTS,
): Promise<Record<string, Buffer>> {
  return (await renderProject(mediaWorker, newProject, '3d', shots)).files;
}
