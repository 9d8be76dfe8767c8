import {
  ATTENTION_REGIONS,
  computeRegionMatrix,
  REGION_VALUE_COUNT,
  sampleRegionFeatures,
  writeIrisPoints,
  writeRegionPoints,
} from '../../core/detection/attentionRegions';
import {
  LANDMARK_COUNT,
  LANDMARK_INPUT_SIZE,
  mapLandmarksToPicture,
  type Landmarks,
} from '../../core/detection/landmarks';
import { extractSubgraph } from '../../core/detection/tfliteGraph';
import { memoizeAsync } from '../../core/memoizeAsync';
import type { Crop } from '../../types/photo';
import { loadAsset } from '../support/assets';
import { compileModel, createInputReader } from './liteRtModel';

export interface LandmarkPrediction {
  landmarks: Landmarks;
  /** Positive if the crop shows a face. */
  presenceLogit: number;
}

/** Tensor indices of the graph's parts before and after its custom operators. */
const SUBGRAPHS = [
  // The image; to the feature map, the mesh and the presence logit.
  { inputs: [0], outputs: [35, 719, 710] },
  // The features of `REGIONS`; to their points, then the right and the left iris.
  { inputs: [199, 200, 201], outputs: [697, 700, 704, 703, 707] },
];
const REGIONS = [ATTENTION_REGIONS.lips, ATTENTION_REGIONS.eyeR, ATTENTION_REGIONS.eyeL];

const readInput = createInputReader({ inputSize: LANDMARK_INPUT_SIZE, minValue: 0 });
const regionFeatures = REGIONS.map(() => new Float32Array(REGION_VALUE_COUNT));

const loadSubgraphs = memoizeAsync(() => {
  const model = loadAsset('face_landmark_model');
  return Promise.all(
    SUBGRAPHS.map(({ inputs, outputs }) =>
      compileModel(model.then((bytes) => extractSubgraph(bytes, inputs, outputs))),
    ),
  );
});

export const warmUpAttentionMesh = memoizeAsync(async () => {
  const [runBackbone, runHeads] = await loadSubgraphs();
  await runBackbone([new Float32Array(3 * LANDMARK_INPUT_SIZE ** 2)]);
  await runHeads(regionFeatures);
});

/**
 * Runs Attention Mesh on `crop` of `image`, which can be a video. `crop` comes from
 * `predictFaceBoxes` or `getLandmarkCrop`. The result is written to `landmarks` if that is given.
 */
export async function predictLandmarks(
  image: CanvasImageSource,
  crop: Crop,
  landmarks: Landmarks = new Float32Array(3 * LANDMARK_COUNT),
): Promise<LandmarkPrediction> {
  const [runBackbone, runHeads] = await loadSubgraphs();
  const [features, mesh, [presenceLogit]] = await runBackbone([readInput(image, crop)]);
  const matrices = REGIONS.map((region) => computeRegionMatrix(mesh, region));
  matrices.forEach((matrix, index) =>
    sampleRegionFeatures(features, matrix, regionFeatures[index]),
  );
  const points = await runHeads(regionFeatures);

  landmarks.set(mesh);
  REGIONS.forEach((region, index) =>
    writeRegionPoints(landmarks, region, matrices[index], points[index]),
  );
  writeIrisPoints(landmarks, 'eyeR', matrices[1], points[3]);
  writeIrisPoints(landmarks, 'eyeL', matrices[2], points[4]);
  mapLandmarksToPicture(landmarks, crop);
  return { landmarks, presenceLogit };
}
