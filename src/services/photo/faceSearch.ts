import type { EncodedImage } from '../../types/binary';
import type { DetectedFace, DetectFacesRequest } from '../../types/detection';
import type { WorkerServices } from '../../types/mediaWorker';

/** Covers a cold start of the worker and an exhaustive search on a slow phone. */
const DETECTION_TIMEOUT_MS = 15_000;
const CROPPED_DETECTION_TIMEOUT_MS = 5000;

type FaceSearchServices = Pick<WorkerServices, 'mediaWorker'>;

/** Loads the detector, and never rejects. After a failure, `findFaces` loads it again. */
export function warmUpFaceSearch({ mediaWorker }: FaceSearchServices): Promise<void> {
  return mediaWorker.warmUpDetection().catch(() => undefined);
}

async function runDetection(
  { mediaWorker }: FaceSearchServices,
  request: DetectFacesRequest,
  timeoutMs: number,
): Promise<DetectedFace[]> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await mediaWorker.detectFaces(request, { signal: controller.signal });
  } catch {
    return [];
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to the faces in `photo`, largest first; to none on a timeout or a worker failure. */
export function findFaces(
  services: FaceSearchServices,
  photo: EncodedImage,
): Promise<DetectedFace[]> {
  return runDetection(services, { photo }, DETECTION_TIMEOUT_MS);
}

/** Like `findFaces`, for a photo that the user has cropped and is waiting for. */
export function findUprightFaces(
  services: FaceSearchServices,
  photo: EncodedImage,
): Promise<DetectedFace[]> {
  return runDetection(services, { photo, isCropped: true }, CROPPED_DETECTION_TIMEOUT_MS);
}
