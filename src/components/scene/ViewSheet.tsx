import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { OrbitChange } from '../../core/animation/orbit';
import type { FramingControls } from '../../hooks/scene/usePhotoFraming';
import type { CameraStore } from '../../stores/cameraStore';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { MoveButtons } from '../common/MoveButtons';
import { Sheet } from '../common/Sheet';
import { ToolButton } from '../common/ToolButton';
import type { SceneSheetProps } from './sceneSheet';

/** Directions are those in which the face turns on screen; the camera orbits the opposite way. */
const VIEW_CONTROLS: { label: string; icon: IconName; change: OrbitChange }[] = [
  { label: 'Left', icon: 'arrow-left', change: { yaw: 20 } },
  { label: 'Right', icon: 'arrow-right', change: { yaw: -20 } },
  { label: 'Up', icon: 'arrow-up', change: { pitch: -10 } },
  { label: 'Down', icon: 'arrow-down', change: { pitch: 10 } },
  { label: 'Zoom in', icon: 'magnify-plus-outline', change: { zoom: 1.25 } },
  { label: 'Zoom out', icon: 'magnify-minus-outline', change: { zoom: 0.8 } },
];

/** In head space units. */
const REFRAME_STEP = 0.2;

interface ViewSheetProps extends SceneSheetProps {
  cameraStore: CameraStore;
  /** Null in 3D. */
  framing: FramingControls | null;
}

/** The alternative to the drag, pinch and double-tap gestures. */
export function ViewSheet({ cameraStore, framing, ...sheetProps }: ViewSheetProps): ReactElement {
  const { animateView, resetView } = cameraStore.getState();

  const handleReframe: FramingControls['moveFraming'] = (change) => {
    framing?.moveFraming(change);
    framing?.saveFraming();
  };

  const handleReset = (): void => {
    resetView();
    framing?.resetFraming();
  };

  return (
    <Sheet
      {...sheetProps}
      title="View"
      isModal={false}
      headerAccessory={
        <Chip role="button" icon="restore" label="Reset view" onPress={handleReset} />
      }
    >
      <View style={styles.row}>
        {VIEW_CONTROLS.map(({ label, icon, change }) => (
          <ToolButton
            key={label}
            icon={icon}
            label={label}
            onPress={() => (framing && change.zoom ? handleReframe : animateView)(change)}
          />
        ))}
      </View>
      {framing && (
        <View style={styles.moveRow}>
          <AppText variant="small" color="secondaryText">
            Move picture
          </AppText>
          <MoveButtons step={REFRAME_STEP} onMove={(x, y) => handleReframe({ x, y: -y })} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
  },
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
