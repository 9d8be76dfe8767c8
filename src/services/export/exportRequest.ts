import { getClipContent, type ExportSelection } from '../../core/export/exportOptions';
import { createPictureShot } from '../../core/export/pictureShot';
import { createExportTimeline } from '../../core/export/timeline';
import type { ExportRequest } from '../../types/exportJobs';
import type { ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { readHeadDescription } from '../model/headDescription';
import { readSpeechAudio } from '../speech/speechAudio';

/** Reads the model and the audio that the media worker needs to export `selection`. */
export async function createExportRequest(
  services: Pick<Services, 'storage' | 'assetReader'>,
  record: ProjectRecord,
  selection: ExportSelection,
): Promise<ExportRequest> {
  const { options, speechClip } = selection;
  const { format, durationS, background, glassesOn } = options;
  const head = await readHeadDescription(services.storage, record, {
    ...record.project,
    glassesOn,
  });
  if (format === 'glb') return { format, head };
  if (format === 'png') {
    const shot = createPictureShot(options.picturePose);
    return { format, head, shot, background: options.isTransparent ? null : background };
  }

  const timeline = createExportTimeline(getClipContent(selection), 1000 * durationS);
  const clip = { head, timeline, durationS, background };
  if (format === 'gif') return { format, ...clip };
  const speechTrack = timeline.tracks.find(({ kind }) => kind === 'speech');
  if (!speechClip || !speechTrack) return { format, ...clip, speech: null };
  const audio = await readSpeechAudio(services, speechClip);
  return { format, ...clip, speech: { audio, startMs: speechTrack.startMs } };
}
