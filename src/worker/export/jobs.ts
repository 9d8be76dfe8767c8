import { PNG_SIZE } from '../../constants/export';
import type { ExportJobs } from '../../types/exportJobs';
import type { JobHandlers } from '../../types/mediaWorker';
import { renderJobs } from '../render/jobs';
import { loadWorkerHead } from '../render/loadWorkerHead';
import { decodeBase64 } from '../support/base64';
import { exportGif } from './exportGif';
import { exportGlb } from './exportGlb';
import { exportVideo } from './exportVideo';
import { sendBytes } from './sendBytes';

export const exportJobs: JobHandlers<ExportJobs> = {
  async exportMedia(request, context) {
    if (request.format === 'png') {
      const { head, background, shot } = request;
      const [image] = await renderJobs.renderImages(
        { head, background, shots: [shot], size: PNG_SIZE, mimeType: 'image/png' },
        context,
      );
      context.reportProgress(1);
      return sendBytes(decodeBase64(image.data), context);
    }

    const headScene = await loadWorkerHead(request.head);
    try {
      if (request.format === 'mp4') await exportVideo(headScene, request, context);
      else if (request.format === 'gif') await exportGif(headScene, request, context);
      else await exportGlb(headScene, context);
    } finally {
      headScene.dispose();
    }
  },
};
