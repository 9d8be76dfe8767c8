import { MAX_FACE_COUNT } from '../../constants/limits';
import { getFaceCircle } from '../../core/crop/faceCrop';
import { listSearchWindows, listWindowSizes } from '../../core/detection/searchWindows';
import { isPointInPolygon } from '../../core/layout/geometry';
import type { DetectedFace } from '../../types/detection';
import type { Point } from '../../types/layout';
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

const FALLBACK_ROTATIONS = [180, 90, 270];
const FALLBACK_LEVEL_COUNT = 2;

interface FaceSearch {
  bitmap: ImageBitmap;
  signal: AbortSignal;
  /** Largest first. */
  faces: DetectedFace[];
  rejectionCount: number;
}

function isInsideAnyFace(point: Point, faces: DetectedFace[]): boolean {
  return faces.some(({ outlines }) => isPointInPolygon(point, outlines.contour));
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
    if (faces.length === MAX_FACE_COUNT || search.rejectionCount === MAX_REJECTION_COUNT) break;
    const face = await fitFace(bitmap, box);
    if (face && !isInsideAnyFace(getFaceCircle(face).center, faces)) faces.push(face);
    else search.rejectionCount++;
  }
  faces.sort((first, second) => getFaceCircle(second).radius - getFaceCircle(first).radius);
}

/** Searches the whole photo, then ever smaller tiles, then, if it found nothing, other orientations. */
export async function detectFaces(
  bitmap: ImageBitmap,
  isCropped: boolean,
  signal: AbortSignal,
): Promise<DetectedFace[]> {
  const faces: DetectedFace[] = [];
  const search: FaceSearch = { bitmap, signal, faces, rejectionCount: 0 };
  const sizes = listWindowSizes(bitmap);
  for (const size of sizes) {
    await searchWindows(search, listSearchWindows(bitmap, size, 0));
    const hasDominantFace =
      faces.length > 0 && getFaceCircle(faces[0]).radius >= DOMINANT_RADIUS_RATIO * size;
    if (isCropped || hasDominantFace) return faces;
  }
  for (const size of sizes.slice(0, FALLBACK_LEVEL_COUNT)) {
    for (const rotation of FALLBACK_ROTATIONS) {
      if (faces.length > 0) return faces;
      await searchWindows(search, listSearchWindows(bitmap, size, rotation));
    }
  }
  return faces;
}
