import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import {
  getFeatureGroup,
  rotateFeatureGroup,
  scaleFeatureGroup,
  translateFeatureGroup,
} from '../../core/layout/featureGroups';
import { getHandlePoints, translateHandle } from '../../core/layout/fineTuning';
import type { EditorSelection } from '../../types/editor';
import type { FaceFit, FeatureGroup } from '../../types/layout';
import { AppText } from '../common/AppText';
import { ButtonCluster } from '../common/ButtonCluster';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { MoveButtons } from '../common/MoveButtons';

const SCALE_STEP = 1.04;
const ROTATION_STEP = 2;

/** Steps in normalised image coordinates. */
const GROUP_TRANSLATION_STEP = 0.005;
const HANDLE_TRANSLATION_STEP = 0.002;

/** A narrower window shows one cluster of four buttons at a time. */
const MIN_TWO_CLUSTER_WIDTH = 8 * MIN_TOUCH_TARGET + spacing.xs;

interface AdjustmentButtonsProps {
  fit: FaceFit;
  selection: EditorSelection | null;
  onSelect: (selection: EditorSelection) => void;
  onEditGroup: (group: FeatureGroup) => void;
}

/** The alternative to every editing gesture, for a mouse or a screen reader. */
export function AdjustmentButtons({
  fit,
  selection,
  onSelect,
  onEditGroup,
}: AdjustmentButtonsProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_TWO_CLUSTER_WIDTH;
  const [showsMoveCluster, setShowsMoveCluster] = useState(false);
  const selectedGroup = selection && getFeatureGroup(fit.featureGroups, selection.groupId);
  const handleIndex = selection?.handleIndex ?? null;

  const renderButton = (
    icon: IconName,
    label: string,
    onPress: (group: FeatureGroup) => void,
  ): ReactElement => (
    <IconButton
      variant="plain"
      haptic="selection"
      icon={icon}
      label={label}
      disabled={selectedGroup === null}
      onPress={() => selectedGroup && onPress(selectedGroup)}
    />
  );

  const handleMove = (deltaX: number, deltaY: number): void => {
    if (selectedGroup === null) return;
    onEditGroup(
      handleIndex === null
        ? translateFeatureGroup(selectedGroup, deltaX, deltaY)
        : translateHandle(selectedGroup, fit.hasOpenMouth, handleIndex, deltaX, deltaY),
    );
  };

  const renderHandleStepper = (group: FeatureGroup, index: number): ReactElement => {
    const handleCount = getHandlePoints(group, fit.hasOpenMouth).length;
    const selectHandle = (offset: number): void =>
      onSelect({
        groupId: group.groupId,
        handleIndex: (index + offset + handleCount) % handleCount,
      });
    const position = `Dot ${index + 1} of ${handleCount}`;
    return (
      <ButtonCluster style={styles.stepper}>
        {renderButton('chevron-left', 'Previous dot', () => selectHandle(-1))}
        <AppText
          aria-live="polite"
          variant="caption"
          color="secondaryText"
          aria-label={position}
          style={styles.counter}
        >
          {isNarrow ? `${index + 1}/${handleCount}` : position}
        </AppText>
        {renderButton('chevron-right', 'Next dot', () => selectHandle(1))}
      </ButtonCluster>
    );
  };

  const shapeCluster =
    selectedGroup && handleIndex !== null ? (
      renderHandleStepper(selectedGroup, handleIndex)
    ) : (
      <ButtonCluster>
        {renderButton('minus', 'Smaller', (group) =>
          onEditGroup(scaleFeatureGroup(group, 1 / SCALE_STEP)),
        )}
        {renderButton('plus', 'Larger', (group) =>
          onEditGroup(scaleFeatureGroup(group, SCALE_STEP)),
        )}
        {renderButton('rotate-left', 'Rotate left', (group) =>
          onEditGroup(rotateFeatureGroup(group, -ROTATION_STEP)),
        )}
        {renderButton('rotate-right', 'Rotate right', (group) =>
          onEditGroup(rotateFeatureGroup(group, ROTATION_STEP)),
        )}
      </ButtonCluster>
    );

  // The handle stepper is narrow enough to share the row with the move buttons.
  const hasToggle = isNarrow && handleIndex === null;

  return (
    <View style={styles.row}>
      {(!hasToggle || !showsMoveCluster) && shapeCluster}
      {(!hasToggle || showsMoveCluster) && (
        <MoveButtons
          step={handleIndex === null ? GROUP_TRANSLATION_STEP : HANDLE_TRANSLATION_STEP}
          disabled={selectedGroup === null}
          onMove={handleMove}
        />
      )}
      {hasToggle && (
        <IconButton
          icon={showsMoveCluster ? 'plus-minus-variant' : 'cursor-move'}
          label={showsMoveCluster ? 'Resize and rotate' : 'Move'}
          disabled={selectedGroup === null}
          onPress={() => setShowsMoveCluster(!showsMoveCluster)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  // Its width must not depend on the text.
  stepper: { flexBasis: '40%', flexGrow: 4 },
  // Overlaps the padding of the adjacent buttons.
  counter: { marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
