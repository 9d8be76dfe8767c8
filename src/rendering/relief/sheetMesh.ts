import {
  BufferAttribute,
  BufferGeometry,
  CustomBlending,
  Mesh,
  OneFactor,
  type Matrix4,
  type Texture,
} from 'three';
import { ASSET_TARGET_NAMES } from '../../core/mesh/morphEntries';
import { MORPH_FIXED_POINT, type ReliefModel, type ReliefSheet } from '../../core/mesh/reliefModel';
import { resolveReliefWeights } from '../../core/photoView/reliefPose';
import type { Pose } from '../../types/animation';
import { createMorphTexture } from '../morphTable';
import { createShaderMaterial, type ShadedMesh } from '../shaderMaterial';
import { createCavityShading } from './cavityShading';
import { createLidShading } from './lidShading';
import { createOpeningUniforms } from './openingShading';
import type { PictureUniforms } from './pictureShading';
import { COMPOSITING, SHEET_FRAGMENT_SHADER, SHEET_VERTEX_SHADER } from './sheetShaders';

/** Before every accessory. */
const RENDER_ORDER = -2;

/** A character with less grain than this is flat paint, whose lids and mouth take no soft shading. */
const MIN_FUR_CONTRAST = 0.01;

interface SheetOptions {
  pictureUniforms: PictureUniforms;
  /** Given for a closed head. */
  rearMap: Texture | null;
  /** The caller updates it for every pose. */
  headMatrix: Matrix4;
  faceMatrix: Matrix4;
}

export interface SheetMesh {
  mesh: ShadedMesh;
  /** Applies everything but the head's rotation. */
  applyExpression(pose: Pose): void;
  dispose(): void;
}

export function createSheetMesh(
  model: ReliefModel,
  sheet: ReliefSheet,
  { pictureUniforms, rearMap, headMatrix, faceMatrix }: SheetOptions,
): SheetMesh {
  const morphTable = {
    entries: new Float32Array(sheet.morphEntries),
    ranges: new Float32Array(sheet.morphRanges),
  };
  const morphTexture = createMorphTexture(morphTable);
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(sheet.positions, 3))
    .setAttribute('vertexWeights', new BufferAttribute(sheet.vertexWeights, 4, true))
    .setAttribute('morphRange', new BufferAttribute(morphTable.ranges, 2))
    .setIndex(new BufferAttribute(sheet.indices, 1));
  const [weights, scaledWeights] = [0, 1].map(() => new Float32Array(ASSET_TARGET_NAMES.length));
  const features = [createLidShading(model), createCavityShading(model)];
  const isCharacter = model.headSheet !== null;
  const uniforms = {
    ...pictureUniforms,
    ...createOpeningUniforms(model),
    morphEntries: { value: morphTexture },
    switchMorphEntries: { value: morphTexture },
    morphWeights: { value: scaledWeights },
    headMatrix: { value: headMatrix },
    faceMatrix: { value: faceMatrix },
    inverseFaceMatrix: { value: faceMatrix.clone().invert() },
    compositing: { value: rearMap ? COMPOSITING.closedHead : COMPOSITING.overPicture },
    rearMap: rearMap ? { value: rearMap } : pictureUniforms.map,
    furContrast: { value: model.furContrast },
    isCharacter: { value: isCharacter },
    shadingWeight: { value: Number(!isCharacter || model.furContrast > MIN_FUR_CONTRAST) },
  };
  const material = createShaderMaterial({
    uniforms: Object.assign(uniforms, ...features.map((feature) => feature.uniforms)),
    vertexShader: SHEET_VERTEX_SHADER,
    fragmentShader: SHEET_FRAGMENT_SHADER,
    transparent: true,
    blending: CustomBlending,
    blendSrc: OneFactor,
    depthTest: rearMap !== null,
    depthWrite: rearMap !== null,
  });

  return {
    mesh: Object.assign(new Mesh(geometry, material), {
      name: 'sheet',
      renderOrder: RENDER_ORDER,
      frustumCulled: false,
    }),

    applyExpression(pose) {
      resolveReliefWeights(pose.morphWeights, model.mouth.smileWeight, weights);
      for (let target = 0; target < weights.length; target++)
        scaledWeights[target] = weights[target] / MORPH_FIXED_POINT;
      for (const feature of features) feature.applyPose(pose, weights);
    },

    dispose() {
      for (const resource of [geometry, material, morphTexture]) resource.dispose();
    },
  };
}
