import sharp from 'sharp';
import { FRONT_VIEW, ORBIT_LIMITS } from '../../src/core/animation/orbit';
import { getPictureRotation } from '../../src/core/generation/relief/placePicture';
import { parseReliefModel } from '../../src/core/mesh/reliefModel';
import {
  computePhotoWindow,
  DEFAULT_PHOTO_FRAMING,
  measureBounds,
} from '../../src/core/photoView/photoFraming';
import { BLINK_WEIGHTS, VISEME_WEIGHTS } from '../../src/data/expressions';
import type { ImageShot } from '../../src/types/head';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { SourcePicture } from '../../src/types/photo';
import type { NewProject } from '../../src/types/project';
import { createPoseShot, renderProject } from './renderHead';

/** Each key names an output file. */
const PHOTO_VIEW_SHOTS: Record<string, ImageShot> = {
  'photo-rest': {},
  'photo-open': createPoseShot(VISEME_WEIGHTS.A),
  'photo-blink': createPoseShot(BLINK_WEIGHTS),
  'photo-turn': { view: { ...FRONT_VIEW, yaw: ORBIT_LIMITS.photo.maxYaw } },
};

/** Returns `frame` with its visible part replaced by that of the plain picture, resampled without the app. */
async function drawPlainPicture(
  frame: Buffer,
  mesh: string,
  { picture, crop }: SourcePicture,
): Promise<Buffer> {
  const model = parseReliefModel(Buffer.from(mesh, 'base64'));
  const { framed } = computePhotoWindow(model, DEFAULT_PHOTO_FRAMING);
  const { width, height } = measureBounds(framed);
  const { width: frameSize } = await sharp(frame).metadata();
  const scale = frameSize / Math.max(width, height);
  const [left, top] = [width, height].map((side) => (frameSize - scale * side) / 2);
  const whole = measureBounds(model.pictureBounds);
  const transform = [
    `translate(${left + scale * (whole.x - framed.minX)} ${top + scale * (framed.maxY - whole.y)})`,
    `scale(${(scale * (whole.width + whole.height)) / (picture.width + picture.height)})`,
    `scale(${crop.isMirrored ? -1 : 1} 1) rotate(${-getPictureRotation(crop)})`,
    `translate(${-picture.width / 2} ${-picture.height / 2})`,
  ].join(' ');
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${frameSize}" height="${frameSize}">
    <clipPath id="window"><rect x="${left}" y="${top}" width="${scale * width}" height="${scale * height}"/></clipPath>
    <g clip-path="url(#window)"><image transform="${transform}" width="${picture.width}" height="${picture.height}"
      href="data:${picture.mimeType};base64,${picture.data}"/></g>
  </svg>`;
  return sharp(frame)
    .composite([{ input: Buffer.from(overlay) }])
    .png()
    .toBuffer();
}

/** Returns the PNG files of a new project's Photo view. */
export async function renderPhotoView(
  mediaWorker: MediaWorker,
  newProject: NewProject,
): Promise<Record<string, Buffer>> {
  const { mesh, files } = await renderProject(mediaWorker, newProject, 'photo', PHOTO_VIEW_SHOTS);
  const { sourcePicture } = newProject;
  if (!sourcePicture) return files;
  return {
    ...files,
    'photo-source': await drawPlainPicture(files['photo-rest'], mesh, sourcePicture),
  };
}
