import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FACE_COUNT } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { isCropSharp } from '../../core/crop/cropEditing';
import { CROP_HINTS, FIT_NOTICES, TAP_HINTS } from '../../data/cropText';
import { WorkerUnavailableError } from '../../services/mediaWorker/errors';
import { describeJobFailure } from '../../services/mediaWorker/jobFailures';
import type { CropActions, ReadyCropSession } from '../../stores/cropState';
import { PillButton } from '../common/PillButton';
import { CropTools } from './CropTools';
import { FaceSelector } from './FaceSelector';
import { HintLine, type Hint } from './HintLine';

interface CropControlsProps {
  session: ReadyCropSession;
  actions: CropActions;
  isFineTuning: boolean;
}

function getSearchHint({ search }: ReadyCropSession): Hint {
  if (search.status === 'running') return { tone: 'hint', message: CROP_HINTS.searching };
  if (search.status === 'failed') {
    const message =
      search.cause instanceof WorkerUnavailableError
        ? CROP_HINTS.workerStopped
        : CROP_HINTS.loadFailed;
    return { tone: 'error', message: describeJobFailure(search.cause, message) };
  }
  return {
    tone: 'advice',
    message: search.status === 'profile' ? CROP_HINTS.profile : CROP_HINTS.noFace,
  };
}

function getHint(session: ReadyCropSession): Hint {
  const { crop, faces, faceIndex, search, tapping } = session;
  if (tapping?.status === 'fitting') return { tone: 'hint', message: TAP_HINTS.fitting };
  if (tapping) {
    const message = TAP_HINTS[tapping.status][tapping.taps.length];
    return { tone: tapping.status === 'rejected' ? 'error' : 'advice', message };
  }
  const face = faces.at(faceIndex);
  if (!isCropSharp(crop) && (face || search.status === 'none'))
    return { tone: 'advice', message: CROP_HINTS.blurry };
  if (!face) return getSearchHint(session);
  if (face.advice) return { tone: 'advice', message: FIT_NOTICES[face.advice] };
  if (search.status === 'skipped') return { tone: 'hint', message: CROP_HINTS.storedFace };
  if (face.isCharacter) return { tone: 'hint', message: CROP_HINTS.character };
  if (faces.length === 1) return { tone: 'hint', message: CROP_HINTS.oneFace };
  const count = faces.length < MAX_FACE_COUNT ? faces.length : `at least ${faces.length}`;
  return { tone: 'hint', message: `There are ${count} faces.\nTap the one to use.` };
}

/** The hint, the choice between several faces, and the tools under the crop frame. */
export function CropControls({ session, actions, isFineTuning }: CropControlsProps): ReactElement {
  const { opened, faces, faceIndex, search, tapping } = session;

  return (
    <View style={styles.controls}>
      <View style={styles.guidance}>
        <HintLine {...getHint(session)} />
        {!tapping && faces.length === 0 && search.status === 'failed' && (
          <PillButton
            isCompact
            variant="secondary"
            label="Try again"
            onPress={actions.retrySearch}
            style={styles.retry}
          />
        )}
        {!tapping && faces.length > 1 && (
          <FaceSelector
            photo={opened.photo}
            faces={faces}
            selectedIndex={faceIndex}
            onSelect={actions.selectFace}
          />
        )}
      </View>
      <CropTools session={session} actions={actions} isFineTuning={isFineTuning} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1 },
  guidance: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  retry: { alignSelf: 'center', paddingHorizontal: spacing.lg },
});
