import { colors } from '../../src/constants/theme';
import { createNeutralPose } from '../../src/core/animation/pose';
import { EXPRESSIONS, VISEME_WEIGHTS, WINK_WEIGHTS } from '../../src/data/expressions';
import { createWeightArray, type MorphWeights } from '../../src/data/morphTargets';
import type { Base64 } from '../../src/types/binary';
import type { ImageShot } from '../../src/types/head';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { SourcePicture } from '../../src/types/photo';
import type { ProjectRecord } from '../../src/types/project';

const RENDER_SIZE = 512;

export const ANGLES = [
  { name: 'front', yaw: 0 },
  { name: 'yaw35', yaw: 35 },
  { name: 'yaw80', yaw: 80 },
];

function createPoseShot(weights: MorphWeights): ImageShot {
  return { pose: { ...createNeutralPose(), morphWeights: [...createWeightArray(weights)] } };
}

/** Generates the head and returns PNG files: `ANGLES`, then a smile, an open mouth and a wink. */
export async function renderHead(
  mediaWorker: MediaWorker,
  photo: Base64,
  source: SourcePicture | null,
  { project, featureGroups, hasOpenMouth }: ProjectRecord,
): Promise<Buffer[]> {
  const personMask = await mediaWorker.segmentPhoto({ photo, source });
  const fit = { featureGroups, hasOpenMouth };
  const { mesh, texture } = await mediaWorker.generateModel({ photo, source, fit, personMask });
  const images = await mediaWorker.renderImages({
    head: { mesh, texture, appearance: project },
    size: RENDER_SIZE,
    background: colors.sceneBackground,
    mimeType: 'image/png',
    shots: [
      ...ANGLES.map(({ yaw }) => ({ view: { yaw, pitch: 0, zoom: 1 } })),
      ...[EXPRESSIONS.happiness.morphWeights, VISEME_WEIGHTS.A, WINK_WEIGHTS.left].map(
        createPoseShot,
      ),
    ],
  });
  return images.map(({ data }) => Buffer.from(data, 'base64'));
}
