import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { OrbitChange } from '../../core/animation/orbit';
import type { CameraStore } from '../../stores/cameraStore';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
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

interface ViewSheetProps extends SceneSheetProps {
  cameraStore: CameraStore;
}

/** The alternative to the drag, pinch and double-tap gestures. */
export function ViewSheet({ cameraStore, ...sheetProps }: ViewSheetProps): ReactElement {
  const { animateView, resetView } = cameraStore.getState();
  return (
    <Sheet
      {...sheetProps}
      title="View"
      isModal={false}
      headerAccessory={<Chip role="button" icon="restore" label="Reset view" onPress={resetView} />}
    >
      <View style={styles.row}>
        {VIEW_CONTROLS.map(({ label, icon, change }) => (
          <ToolButton key={label} icon={icon} label={label} onPress={() => animateView(change)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
