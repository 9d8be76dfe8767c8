import { getFaceAdvice } from '../../core/detection/advice';
import type { DetectFacesRequest, SelectableFace } from '../../types/detection';
import type { WorkerServices } from '../../types/mediaWorker';
import { logError } from '../common/logger';
import { JobCancelledError } from '../mediaWorker/errors';

export type FaceSearchOutcome =
  | { status: 'found'; faces: SelectableFace[] }
  /** `profile`: the detector sees a face that the landmark model cannot fit. */
  | { status: 'none' | 'profile' }
  | { status: 'failed'; cause: unknown };

/** Never rejects. A failure, such as a worker restart or an unreadable asset, is retried once. */
export function findFaces(
  { mediaWorker }: Pick<WorkerServices, 'mediaWorker'>,
  request: DetectFacesRequest,
  signal?: AbortSignal,
): Promise<FaceSearchOutcome> {
  async function runSearch(): Promise<FaceSearchOutcome> {
    const faces = await mediaWorker.detectFaces(request, { signal });
    if (faces.length > 0) {
      return {
        status: 'found',
        faces: faces.map((face) => ({ ...face, advice: getFaceAdvice(face) })),
      };
    }
    const hasProfile = !request.region && (await mediaWorker.detectProfile(request, { signal }));
    return { status: hasProfile ? 'profile' : 'none' };
  }

  return runSearch()
    .catch((error: unknown) => {
      if (error instanceof JobCancelledError) throw error;
      logError('detectFaces', error);
      return runSearch();
    })
    .catch((cause: unknown) => {
      logError('detectFaces', cause);
      return { status: 'failed', cause };
    });
}
