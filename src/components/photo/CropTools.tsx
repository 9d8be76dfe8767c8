import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { flipCrop, panCrop, rotateCrop, zoomCrop } from '../../core/crop/cropEditing';
import { stepFaceRoll } from '../../core/crop/faceCrop';
import type { CropActions, ReadyCropSession } from '../../stores/cropState';
import { ButtonCluster } from '../common/ButtonCluster';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MoveButtons } from '../common/MoveButtons';
import { ToolButton } from '../common/ToolButton';

const ZOOM_STEP = 1.2;
/** In fractions of the frame's side. */
const PAN_STEP = 0.03;
const TILT_STEPS = [
  { direction: 'left', degrees: -2 },
  { direction: 'right', degrees: 2 },
] as const;
const FRAME_CENTER = { x: 0.5, y: 0.5 };

interface CropToolsProps {
  session: ReadyCropSession;
  actions: CropActions;
  /** Replaces the tools with the alternatives to the drag and rotation gestures. */
  isFineTuning: boolean;
}

export function CropTools({ session, actions, isFineTuning }: CropToolsProps): ReactElement {
  const { selectFace, editCrop } = actions;
  const { photo } = session.opened;
  const face = session.faces.at(session.faceIndex);
  const handleZoom = (factor: number): void =>
    editCrop((crop) => zoomCrop(crop, photo, factor, FRAME_CENTER));

  if (isFineTuning) {
    return (
      <View style={[styles.row, styles.clusters]}>
        <ButtonCluster>
          {TILT_STEPS.map(({ direction, degrees }) => (
            <IconButton
              key={direction}
              variant="plain"
              haptic="selection"
              icon={`rotate-${direction}`}
              label={`Rotate ${direction}`}
              onPress={() => editCrop((crop) => rotateCrop(crop, degrees))}
            />
          ))}
        </ButtonCluster>
        <MoveButtons
          step={PAN_STEP}
          onMove={(x, y) => editCrop((crop) => panCrop(crop, photo, { x, y }))}
          style={styles.wideCluster}
        />
      </View>
    );
  }

  return (
    <Card style={[styles.row, styles.card]}>
      <ToolButton
        icon="rotate-right"
        label="Rotate"
        onPress={() => editCrop((crop) => (face ? stepFaceRoll(crop, face) : rotateCrop(crop, 90)))}
      />
      <ToolButton icon="flip-horizontal" label="Flip" onPress={() => editCrop(flipCrop)} />
      <ToolButton
        icon="magnify-minus-outline"
        label="Zoom out"
        onPress={() => handleZoom(1 / ZOOM_STEP)}
      />
      <ToolButton
        icon="magnify-plus-outline"
        label="Zoom in"
        onPress={() => handleZoom(ZOOM_STEP)}
      />
      <ToolButton
        icon="backup-restore"
        label="Reset"
        onPress={() => selectFace(session.faceIndex)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Both modes have one height, so that a change does not resize the photo.
  row: { height: 62, flexDirection: 'row', alignItems: 'center' },
  card: { padding: spacing.xs },
  clusters: { gap: spacing.sm },
  wideCluster: { flexGrow: 2 },
});
