import {
  Group,
  LinearFilter,
  Matrix4,
  MirroredRepeatWrapping,
  PerspectiveCamera,
  Vector2,
  Vector3,
  Vector4,
  type Texture,
  type WebGLRenderer,
} from 'three';
import { computePose } from '../../core/animation/computePose';
import { sampleNoise } from '../../core/animation/curves';
import { sampleCamera } from '../../core/export/cameraTrack';
import { createEmitterSprites, STATIC_SPRITE } from '../../core/export/emitterSprites';
import { getFrameLayout, type FrameBand } from '../../core/export/frameLayout';
import { createCaptionSprites, createHeadlineSprites } from '../../core/export/textSprites';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { HeadAppearance } from '../../types/appearance';
import type { CameraState, Clip, OutputFormat } from '../../types/clip';
import type { ClipArtwork } from '../../types/sprite';
import type { HeadScene } from '../headScene';
import type { ShadedMesh } from '../shaderMaterial';
import { createSpriteMaterial, type SpriteUniforms } from './spriteMaterial';
import { createSpriteMesh } from './spriteMesh';

/** The point in head space about which the camera zooms and rolls. */
const FOCUS_POINT = new Vector3(0, 0.1, 0);
/** The backdrop is mirrored beyond each edge by this fraction of its size, for camera moves. */
const BACKDROP_MARGIN = 0.25;
const SHAKE_PERIOD_MS = 45;
/** `height` is in head units. */
const GLASSES_DESCENT = { height: 3.4, durationMs: 1200 };

/** What a clip needs of any kind of portrait. It looks up the objects named `head` and `glasses`. */
export type Portrait = Pick<
  HeadScene,
  'root' | 'appearanceStore' | 'applyPose' | 'setLayer' | 'placeCamera'
>;

/** Draws the frames of one clip, for the preview and for every exported file. */
export interface ClipScene {
  drawFrame(renderer: WebGLRenderer, portrait: Portrait, timeMs: number): void;
  /** Also disposes the textures of the artwork. */
  dispose(): void;
}

function createBackdropMesh(
  map: Texture,
  format: OutputFormat,
  uniforms: SpriteUniforms,
): ShadedMesh {
  map.generateMipmaps = false;
  map.minFilter = LinearFilter;
  map.wrapS = map.wrapT = MirroredRepeatWrapping;
  const scale = 1 + 2 * BACKDROP_MARGIN;
  const region = {
    left: -BACKDROP_MARGIN * format.width,
    top: -BACKDROP_MARGIN * format.height,
    width: scale * format.width,
    height: scale * format.height,
  };
  return createSpriteMesh(
    [{ ...STATIC_SPRITE, region, width: scale, parallax: 0.25 }],
    format,
    createSpriteMaterial(uniforms, { map, isAtlas: false, isInFront: false }),
  );
}

export function createClipScene(
  clip: Clip,
  format: OutputFormat,
  { layout, atlas, backdrop }: ClipArtwork<Texture>,
  portraitBand: FrameBand = getFrameLayout(clip, format).portrait,
): ClipScene {
  const aspect = format.width / format.height;
  const uniforms: SpriteUniforms = {
    time: { value: 0 },
    aspect: { value: aspect },
    cameraMove: { value: new Vector4() },
    focus: { value: new Vector2() },
    headMatrix: { value: new Matrix4() },
  };
  const sprites = [createEmitterSprites, createHeadlineSprites, createCaptionSprites].flatMap(
    (createSprites) => createSprites(clip, layout, format),
  );
  const [backMesh, frontMesh] = [false, true].map((isInFront) =>
    createSpriteMesh(
      sprites.filter(({ layer }) => (layer !== 'back') === isInFront),
      layout,
      createSpriteMaterial(uniforms, { map: atlas, isAtlas: true, isInFront }),
    ),
  );
  const meshes = [
    Object.assign(backMesh, { renderOrder: -1000 }),
    Object.assign(frontMesh, { renderOrder: 1000 }),
  ];
  if (backdrop) {
    meshes.push(
      Object.assign(createBackdropMesh(backdrop, format, uniforms), { renderOrder: -1001 }),
    );
  }
  const root = new Group().add(...meshes);
  const camera = new PerspectiveCamera();
  const focus = new Vector3();
  const imageTransform = new Matrix4();
  let appliedAppearance: HeadAppearance | null = null;

  function updateAccessories(portrait: Portrait, timeMs: number): void {
    const { getState, setState } = portrait.appearanceStore;
    if (getState() !== appliedAppearance) setState(clip.accessories);
    appliedAppearance = getState();
    const glasses = portrait.root.getObjectByName('glasses');
    if (!glasses) return;
    const heightRatio = Math.max(0, clip.glassesLandingMs - timeMs) / GLASSES_DESCENT.durationMs;
    glasses.position.y = GLASSES_DESCENT.height * heightRatio;
    glasses.visible = heightRatio < 1;
  }

  function updateCamera(portrait: Portrait, state: CameraState, timeMs: number): void {
    const { yaw, pitch, zoom, roll, offsetY, shake } = state;
    const bandHeight = portraitBand.bottom - portraitBand.top;
    camera.clearViewOffset();
    portrait.placeCamera(camera, { yaw, pitch, zoom: 1 }, aspect / bandHeight);
    camera.setViewOffset(aspect, bandHeight, 0, -portraitBand.top, aspect, 1);
    camera.updateMatrixWorld();
    focus.copy(FOCUS_POINT).project(camera);

    // The move is a similarity transform of the image, which each sprite applies in part.
    const angle = roll * RADIANS_PER_DEGREE;
    const shiftX = shake * sampleNoise(1, timeMs / SHAKE_PERIOD_MS);
    const shiftY = shake * sampleNoise(2, timeMs / SHAKE_PERIOD_MS);
    uniforms.cameraMove.value.set(zoom, angle, shiftX, shiftY);
    uniforms.focus.value.set(focus.x / 2, -focus.y / (2 * aspect));
    const { elements } = imageTransform;
    elements[0] = elements[5] = zoom * Math.cos(angle);
    elements[1] = -zoom * Math.sin(angle) * aspect;
    elements[4] = (zoom * Math.sin(angle)) / aspect;
    elements[12] = focus.x - elements[0] * focus.x - elements[4] * focus.y + 2 * shiftX;
    elements[13] =
      focus.y - elements[1] * focus.x - elements[5] * focus.y - 2 * (aspect * shiftY + offsetY);
    camera.projectionMatrix.premultiply(imageTransform);
  }

  return {
    drawFrame(renderer, portrait, timeMs) {
      const cameraState = sampleCamera(clip.camera, timeMs);
      updateAccessories(portrait, timeMs);
      portrait.setLayer(clip.hasPhotoBackground ? 'all' : 'subject');
      portrait.applyPose(computePose({ ...clip.timeline, gazeTarget: cameraState }, timeMs));
      updateCamera(portrait, cameraState, timeMs);
      const head = portrait.root.getObjectByName('head') ?? portrait.root;
      head.updateWorldMatrix(true, false);
      uniforms.headMatrix.value
        .multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse)
        .multiply(head.matrixWorld);
      uniforms.time.value = timeMs / 1000;

      const { backdrop: fill } = clip;
      renderer.setClearColor(
        fill.kind === 'color' ? fill.color : 0,
        fill.kind === 'transparent' ? 0 : 1,
      );
      // expo-gl presents after every `render` call, so all layers are drawn in one.
      renderer.render(root.add(portrait.root), camera);
      root.remove(portrait.root);
    },

    dispose() {
      for (const { geometry, material } of meshes) {
        geometry.dispose();
        material.dispose();
      }
      atlas.dispose();
      backdrop?.dispose();
    },
  };
}
