import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import { measureEye } from '../features/measureEye';
import { createSubjectField, sampleFrame } from '../parsing/viewFrame';
import { clamp, lerp, smoothstep } from '../../math';
import type { FaceShape } from '../shape/faceShape';
import { mapViewToPhoto, projectToView, type PhotoCamera } from '../camera/photoCamera';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { computeLuma, sampleImage, type RgbaImage } from '../../raster/image';
import { sampleProfile, smoothProfile } from '../../raster/profile';
import { sampleAtVertex, type ProjectedSurface } from './projection';

/** Luma of the sclera, or of the head's highlights, in a photo that is just bright enough. */
const MIN_WHITE_LUMA = 135;
const MAX_EXPOSURE_GAIN = 3;

/** Distance in head space units between the columns at which the two sides are compared. */
const COLUMN_SPACING = 0.06;
const COLUMN_COUNT = 11;

/** Log luma ratio between the two sides that counts as natural shading and is kept. */
const KEPT_IMBALANCE = 0.16;

const MAX_CHEEK_LIFT = 0.35;

/**
 * Returns the gain that brightens an underexposed photo, or 1. It is measured on the sclera and on
 * highlights, never on the skin, so dark skin in a well-exposed photo is left as it is.
 */
function estimateExposureGain(photo: RgbaImage, shape: FaceShape): number {
  const color = new Float64Array(3);
  const lumas = createField(48, (_, column, row) => {
    const { x, y } = mapViewToPhoto(shape.camera, { x: column / 48 - 0.5, y: 0.5 - row / 32 });
    sampleImage(photo, x, y, color);
    return computeLuma(color[0], color[1], color[2]);
  }).sort();
  const whiteLuma = Math.max(
    lumas[Math.floor(0.99 * lumas.length)] * 0.8,
    computeLuma(...measureEye(photo, shape, 'eyeL').scleraColor),
    computeLuma(...measureEye(photo, shape, 'eyeR').scleraColor),
  );
  const gain = clamp(MIN_WHITE_LUMA / whiteLuma, 1, MAX_EXPOSURE_GAIN);
  return lerp(1, gain, smoothstep(1.3, 1.7, gain));
}

/** Returns `photo`, or a correctly exposed copy of it. Every later stage takes its colours from it. */
export function correctLight(photo: RgbaImage, shape: FaceShape): RgbaImage {
  const gain = estimateExposureGain(photo, shape);
  return gain === 1 ? photo : { ...photo, data: photo.data.map((value) => value * gain) };
}

/** Returns, per column, the median log luma ratio of mirrored skin on the image's right and left. */
function measureImbalance(
  analysis: PhotoAnalysis,
  luma: Float32Array,
  camera: PhotoCamera,
): number[] {
  const ratios = Array.from({ length: COLUMN_COUNT }, (_, column) => {
    const x = column * COLUMN_SPACING;
    const z = Math.sqrt(1 - (x / 0.72) ** 2);
    const samples: number[] = [];
    for (let y = -0.8; y < 0.55; y += 0.03) {
      const [right, left] = [x, -x].map((sideX) => projectToView(camera, { x: sideX, y, z }).x);
      const isFaceSkin = (viewX: number): boolean =>
        sampleFrame(analysis.skin, viewX, y) * sampleFrame(analysis.regions.face, viewX, y) > 0.9;
      if (isFaceSkin(right) && isFaceSkin(left)) {
        samples.push(
          Math.log((sampleFrame(luma, right, y) + 4) / (sampleFrame(luma, left, y) + 4)),
        );
      }
    }
    return samples.length > 8
      ? samples.sort((first, second) => first - second)[samples.length >> 1]
      : null;
  });
  let lastRatio = 0;
  return smoothProfile(
    ratios.map((ratio) => (lastRatio = ratio ?? lastRatio)),
    1,
  ).fill(0, 0, 1);
}

/**
 * Multiplies `gains` to lift the shading at the edge of the cheeks and temples, which belongs to the frontal
 * view and would show as a dark band on a turned head. Stubble is grainy and is left as it is.
 */
export function liftCheekShading(
  gains: Float32Array,
  head: ProjectedSurface,
  { frame, regions, skin, skinColor }: PhotoAnalysis,
): void {
  const targetLuma = 0.76 * computeLuma(...skinColor);
  const [red, green, blue] = frame.channels;
  const deficits = blurField(
    createSubjectField(frame, (cell) => {
      const deficit = targetLuma / (computeLuma(red[cell], green[cell], blue[cell]) + 1) - 1;
      return (
        clamp(deficit, 0, MAX_CHEEK_LIFT) *
        skin[cell] *
        smoothstep(0.09, 0.05, frame.smoothContrast[cell])
      );
    }),
    2,
  );
  head.facings.forEach((_, vertex) => {
    const y = head.positions[vertex * 3 + 1];
    const weight =
      smoothstep(
        0.38,
        0.54,
        Math.abs(head.positions[vertex * 3]) - 0.1 * smoothstep(-0.2, -0.05, y),
      ) *
      smoothstep(-1, -0.7, y) *
      smoothstep(0.45, 0.25, y) *
      (1 - sampleAtVertex(regions.brows, head, vertex));
    gains[vertex] *= 1 + weight * sampleAtVertex(deficits, head, vertex);
  });
}

/**
 * Returns a function that gives each vertex of a surface the gain that evens out one-sided light
 * and dims glare on the hair. Mirrored vertices move towards their mean, which keeps the skin tone.
 */
export function createLightingCorrection(
  analysis: PhotoAnalysis,
  { camera }: FaceShape,
): (surface: ProjectedSurface) => Float32Array {
  const { frame, hair, hairColor } = analysis;
  const [red, green, blue] = frame.channels;
  const luma = createSubjectField(frame, (cell) => computeLuma(red[cell], green[cell], blue[cell]));
  const imbalances = measureImbalance(analysis, luma, camera);
  const strength = 1 - KEPT_IMBALANCE / Math.max(KEPT_IMBALANCE, ...imbalances.map(Math.abs));
  const hairProximity = blurField(hair, 3);
  const hairLumas = blurField(
    createSubjectField(frame, (cell) => luma[cell] * hair[cell]),
    3,
  );
  const glareLuma = 1.4 * computeLuma(...hairColor) + 20;
  return (surface) =>
    surface.facings.map((_, vertex) => {
      const x = surface.positions[vertex * 3];
      const imbalance = sampleProfile(imbalances, Math.abs(x) / COLUMN_SPACING);
      const sideGain = (1 + Math.exp(clamp(-Math.sign(x) * imbalance * strength, -1.4, 1.4))) / 2;
      const hairWeight = sampleAtVertex(hairProximity, surface, vertex);
      const hairLuma = sampleAtVertex(hairLumas, surface, vertex) / (hairWeight + 1e-3);
      const glareGain = Math.min(1, glareLuma / (Math.abs(hairLuma) + 1)) ** 0.8;
      return sideGain * lerp(1, glareGain, smoothstep(0.4, 0.8, hairWeight));
    });
}
