import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import { createSubjectField } from '../parsing/viewFrame';
import { lerp, smoothstep } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import { blurField } from '../../raster/blur';
import { sampleAtVertex, type ProjectedSurface } from './projection';

/** Returns 1 for the cells of smooth skin that are greyer than the cheeks: they reflect the room. */
function measureSheen({ frame, skin, skinColor }: PhotoAnalysis): Float32Array {
  const [red, , blue] = frame.channels;
  const cheekSaturation = Math.max(0.01, 1 - skinColor[2] / (skinColor[0] + 1));
  const sheen = createSubjectField(frame, (cell) => {
    const saturation = Math.max(0.01, 1 - blue[cell] / (red[cell] + 1));
    return (
      skin[cell] *
      smoothstep(0.95, 0.75, saturation / cheekSaturation) *
      smoothstep(0.05, 0.035, frame.smoothContrast[cell])
    );
  });
  return blurField(sheen, 3);
}

/** Returns, per vertex of the head, how well the camera sees it: 0 if it is hidden or edge-on. */
export function computeHeadPhotoWeights(
  asset: HeadAsset,
  head: ProjectedSurface,
  analysis: PhotoAnalysis,
): Float32Array {
  const { regions, skin } = analysis;
  const sheen = measureSheen(analysis);
  const skinProximity = blurField(skin, 6);
  return head.facings.map((facing, vertex) => {
    if (asset.parts[vertex] !== HEAD_PART.skin) return 0;
    const y = head.positions[vertex * 3 + 1];
    const z = head.positions[vertex * 3 + 2];
    const faceProximity = sampleAtVertex(regions.faceProximity, head, vertex);
    // The sides of the nose, the lids and the lips have no better source than the photo.
    const isFeature = smoothstep(0.8, 0.97, faceProximity) * smoothstep(0.7, 0.86, z);
    // Sheen belongs to the frontal view, and would stretch into a grey stain.
    const minFacing = lerp(
      0.15,
      0.35,
      sampleAtVertex(sheen, head, vertex) * smoothstep(0, -0.15, y),
    );
    const faceWeight = Math.max(
      isFeature,
      smoothstep(minFacing, minFacing + 0.4, facing) * smoothstep(0.2, 0.5, z),
    );
    const isOutsideFace = smoothstep(0.5, 0.35, faceProximity);
    const neckWeight =
      smoothstep(0.25, 0.75, facing) *
      isOutsideFace *
      smoothstep(-1.6, -1.3, y - 1.2 * head.positions[vertex * 3] ** 2) *
      smoothstep(0.55, 0.9, sampleAtVertex(skinProximity, head, vertex));
    const weight = lerp(faceWeight, neckWeight, asset.neckWeights[vertex] / 255);
    const earWeight = 0.85 * smoothstep(0.1, 0.6, facing) * isOutsideFace;
    return (
      lerp(weight, earWeight, asset.earWeights[vertex] / 255) *
      (1 - asset.eyelidWeights[vertex] / 255)
    );
  });
}

/** Returns the same for the hair shell, whose rear part the face and the ears can hide. */
export function computeShellPhotoWeights(
  shell: ProjectedSurface,
  { hair }: PhotoAnalysis,
): Float32Array {
  const hairProximity = blurField(hair, 3);
  return shell.facings.map((facing, vertex) => {
    const isInFront = smoothstep(0.36, 0.64, shell.positions[vertex * 3 + 2]);
    const isHair = smoothstep(0.6, 0.95, sampleAtVertex(hairProximity, shell, vertex));
    // Hanging hair is seen from the side over a large area, where stretched texels would show.
    const minFacing = lerp(0.15, 0.42, smoothstep(0.3, -0.1, shell.positions[vertex * 3 + 1]));
    return smoothstep(minFacing, minFacing + 0.4, facing) * Math.max(isInFront, isHair);
  });
}
