import { Box3, Group, Vector3, type Matrix4, type Texture } from 'three';
import { createStore } from 'zustand/vanilla';
import { FRONT_VIEW } from '../../core/animation/orbit';
import { createNeutralPose } from '../../core/animation/pose';
import { RADIANS_PER_DEGREE } from '../../core/math';
import { HEAD_ASSET_NAME, parseHeadAsset, type HeadAsset } from '../../core/mesh/headAsset';
import { createPlainFaceMesh } from '../../core/mesh/plainFaceMesh';
import { parseReliefModel, type ReliefModel } from '../../core/mesh/reliefModel';
import { clampFraming, computePhotoWindow } from '../../core/photoView/photoFraming';
import { convertToPhotoPose } from '../../core/photoView/reliefPose';
import type { Pose } from '../../types/animation';
import type { HeadAppearance } from '../../types/appearance';
import { createFunnyFace } from '../funnyFace';
import { loadHairStyle } from '../hair/hairStyle';
import { FIXED_CAMERA_FRAME, placeOrbitCamera } from '../headCamera';
import type { HeadLoader } from '../headLoader';
import type { HeadScene } from '../headScene';
import { createBackgroundMesh } from './backgroundMesh';
import { createPictureUniforms, setBoundsVector } from './pictureShading';
import { createReliefAccessories } from './reliefAccessories';
import { frameHead, includeHat, placePictureCamera } from './reliefCamera';
import { createSheetMesh } from './sheetMesh';
import { COMPOSITING } from './sheetShaders';

/** In view space. It is nearer to the face than a neck is, so that the outline uncovers less. */
const HEAD_PIVOT = new Vector3(0, -0.45, 0);
/** The head's rise at full inhalation, in view space units. */
const BREATH_RISE = 0.008;

export interface ReliefScene extends HeadScene {
  model: ReliefModel;
  atlas: Texture;
  /** Null in Photo view. */
  rearMap: Texture | null;
}

/** Returns the generic head's positions with its layout points replaced by XYZ `controls` of view space. */
function substituteControls(
  asset: HeadAsset,
  controls: Float32Array,
  faceMatrix: Matrix4,
): Float32Array {
  const [positions, inverse] = [asset.positions.slice(), faceMatrix.clone().invert()];
  asset.controlIndices.forEach((vertex, index) =>
    new Vector3()
      .fromArray(controls, 3 * index)
      .applyMatrix4(inverse)
      .toArray(positions, 3 * vertex),
  );
  return positions;
}

/** Loads a relief: in its picture for `viewMode: 'photo'`, and otherwise as a character's closed head. */
export async function loadReliefScene(
  loader: HeadLoader,
  appearance: HeadAppearance,
): Promise<ReliefScene> {
  const isClosedHead = appearance.viewMode !== 'photo';
  const [asset, model, atlas, rearMap] = await Promise.all([
    loader.loadAssetBytes(HEAD_ASSET_NAME).then(parseHeadAsset),
    loader.loadFaceMesh().then(parseReliefModel),
    loader.loadAtlas(),
    isClosedHead ? loader.loadHairTexture() : null,
  ]);
  const sheetData = isClosedHead ? model.headSheet : model.sheet;
  if (!sheetData) throw new TypeError(`viewMode=${appearance.viewMode} requires a headSheet`);
  const faceMesh = createPlainFaceMesh(asset);
  const hair = isClosedHead ? await loadHairStyle(loader, asset, faceMesh, appearance) : null;
  const plainPerson = { faceMesh, drawn: { asset, faceMesh }, atlas, hair, hasHeadwear: false };
  const accessories = createReliefAccessories(asset, plainPerson, model, isClosedHead);
  const { faceMatrix } = accessories;
  const funnyFace = createFunnyFace(asset, substituteControls(asset, model.controls, faceMatrix));

  const head = Object.assign(new Group().add(...accessories.objects), { name: 'head' });
  const pictureUniforms = createPictureUniforms(model, atlas);
  const sheet = createSheetMesh(model, sheetData, {
    pictureUniforms,
    rearMap,
    faceMatrix,
    headMatrix: head.matrix,
  });
  const subject = new Group().add(sheet.mesh, head).rotateZ(isClosedHead ? 0 : model.roll);
  subject.updateMatrix();
  const background = Object.assign(createBackgroundMesh(pictureUniforms), {
    visible: !isClosedHead,
  });
  const { minX, minY, maxX, maxY } = model.headBounds;
  const headBox = new Box3(new Vector3(minX, minY), new Vector3(maxX, maxY));

  let pose = createNeutralPose();
  let headFrame = FIXED_CAMERA_FRAME;
  let pictureFrame = model.cropBounds;
  function applyAppearance(nextAppearance: HeadAppearance): void {
    const wornBox = accessories
      .applyAppearance(nextAppearance)
      .clone()
      .applyMatrix4(subject.matrix);
    funnyFace.bindMaterials(subject);
    funnyFace.applyAppearance(nextAppearance);
    headFrame = funnyFace.extendFrame(frameHead(headBox.clone().union(wornBox)));
    const { framed, visible } = computePhotoWindow(model, nextAppearance.photoFraming);
    setBoundsVector(pictureUniforms.visibleBounds.value, visible);
    pictureFrame = includeHat(model, framed, wornBox.max.y);
  }
  applyAppearance(appearance);
  const appearanceStore = createStore(() => appearance);
  appearanceStore.subscribe(applyAppearance);

  function poseHead(drawnPose: Pose): void {
    const { pitch, yaw, roll, breath } = drawnPose;
    head.rotation.set(
      pitch * RADIANS_PER_DEGREE,
      yaw * RADIANS_PER_DEGREE,
      roll * RADIANS_PER_DEGREE,
      'YXZ',
    );
    head.position.copy(HEAD_PIVOT).applyQuaternion(head.quaternion).negate().add(HEAD_PIVOT);
    head.position.y += BREATH_RISE * breath;
    head.updateMatrix();
    sheet.applyExpression(drawnPose);
  }

  return {
    root: new Group().add(background, subject),
    model,
    atlas,
    rearMap,
    appearanceStore,
    clampFraming: (framing) => clampFraming(model, framing),

    // In a picture the view turns the head, so `placeCamera` applies the pose.
    applyPose: (nextPose) => void (pose = nextPose),

    setLayer(layer) {
      sheet.mesh.material.colorWrite = layer !== 'hair';
      if (isClosedHead) return;
      background.visible = layer === 'all';
      sheet.mesh.material.uniforms.compositing.value =
        COMPOSITING[background.visible ? 'overPicture' : 'cutOut'];
    },

    placeCamera(camera, view, aspect, framing = 'fit') {
      poseHead(isClosedHead ? pose : convertToPhotoPose(pose, view));
      if (background.visible) return placePictureCamera(camera, pictureFrame, aspect);
      const frame = framing === 'fit' ? headFrame : FIXED_CAMERA_FRAME;
      placeOrbitCamera(camera, isClosedHead ? view : FRONT_VIEW, aspect, frame);
    },

    dispose() {
      for (const resource of [
        sheet,
        accessories,
        background.geometry,
        background.material,
        atlas,
        rearMap,
      ])
        resource?.dispose();
    },
  };
}
