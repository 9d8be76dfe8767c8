import { MAX_FACE_COUNT } from '../../constants/limits';
import { getFaceCircle, isInsideAnyFace } from '../../core/crop/faceCrop';
import { listSearchWindows, listWindowSizes } from '../../core/detection/searchWindows';
import type { DetectedFace } from '../../types/detection';
import type { Crop } from '../../types/photo';
import { yieldToEventLoop } from '../support/yieldToEventLoop';
import { predictFaceBoxes } from './faceDetector';
import { fitFace } from './fitFace';

/** Bounds the time spent on false positives of the detector. */
const MAX_REJECTION_COUNT = 24;

/**
 * A face whose radius is this fraction of the window ends the search, because that level also
 * finds every face of more than about 40% of its size.
 */
const DOMINANT_RADIUS_RATIO = 0.15;

/** The second window finds a small face at the region's centre. */
const REGION_WINDOW_RATIOS = [1, 0.45];

/** Profiles score from 1.8, and animals and smileys under 1. */
const MIN_PROFILE_LOGIT = 1.5;

const FALLBACK_ROTATIONS = [180, 90, 270];
const FALLBACK_LEVEL_COUNT = 2;

interface FaceSearch {
  bitmap: ImageBitmap;
  signal: AbortSignal;
  /** Largest first. */
  faces: DetectedFace[];
  rejectionCount: number;
}

async function searchWindows(search: FaceSearch, windows: Crop[]): Promise<void> {
  const { bitmap, signal, faces } = search;
  const boxes = [];
  for (const window of windows) {
    await yieldToEventLoop();
    if (signal.aborted) return;
    boxes.push(...(await predictFaceBoxes(bitmap, window)));
  }
  for (const box of boxes.sort((first, second) => second.logit - first.logit)) {
    if (isInsideAnyFace({ x: box.crop.centerX, y: box.crop.centerY }, faces)) continue;
    await yieldToEventLoop();
    if (signal.aborted) return;
    if (faces.length === MAX_FACE_COUNT || search.rejectionCount === MAX_REJECTION_COUNT) break;
    const face = await fitFace(bitmap, box);
    if (face && !isInsideAnyFace(getFaceCircle(face).center, faces)) faces.push(face);
    else search.rejectionCount++;
  }
  faces.sort((first, second) => getFaceCircle(second).radius - getFaceCircle(first).radius);
}

/** Without a `region`, searches the whole photo, then smaller tiles, then other orientations. */
export async function detectFaces(
  bitmap: ImageBitmap,
  region: Crop | undefined,
  signal: AbortSignal,
): Promise<DetectedFace[]> {
  const faces: DetectedFace[] = [];
  const search: FaceSearch = { bitmap, signal, faces, rejectionCount: 0 };
  if (region) {
    const windows = REGION_WINDOW_RATIOS.map((ratio) => ({
      ...region,
      size: ratio * region.size,
      isMirrored: false,
    }));
    await searchWindows(search, windows);
    return faces;
  }
  const sizes = listWindowSizes(bitmap);
  for (const size of sizes) {
    await searchWindows(search, listSearchWindows(bitmap, size, 0));
    const hasDominantFace =
      faces.length > 0 && getFaceCircle(faces[0]).radius >= DOMINANT_RADIUS_RATIO * size;
    if (hasDominantFace) return faces;
  }
  for (const size of sizes.slice(0, FALLBACK_LEVEL_COUNT)) {
    for (const rotation of FALLBACK_ROTATIONS) {
      if (faces.length > 0) return faces;
      await searchWindows(search, listSearchWindows(bitmap, size, rotation));
    }
  }
  return faces;
}

export async function detectProfile(bitmap: ImageBitmap): Promise<boolean> {
  const [window] = listSearchWindows(bitmap, listWindowSizes(bitmap)[0], 0);
  return (await predictFaceBoxes(bitmap, window)).some(({ logit }) => logit >= MIN_PROFILE_LOGIT);
}
