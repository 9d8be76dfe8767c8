import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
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
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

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

  const renderMoveButton = (
    direction: 'left' | 'up' | 'down' | 'right',
    signX: number,
    signY: number,
  ): ReactElement =>
    renderButton(`arrow-${direction}`, `Move ${direction}`, (group) =>
      onEditGroup(
        handleIndex === null
          ? translateFeatureGroup(
              group,
              signX * GROUP_TRANSLATION_STEP,
              signY * GROUP_TRANSLATION_STEP,
            )
          : translateHandle(
              group,
              fit.hasOpenMouth,
              handleIndex,
              signX * HANDLE_TRANSLATION_STEP,
              signY * HANDLE_TRANSLATION_STEP,
            ),
      ),
    );

  const renderHandleStepper = (group: FeatureGroup, index: number): ReactElement => {
    const handleCount = getHandlePoints(group, fit.hasOpenMouth).length;
    const selectHandle = (offset: number): void =>
      onSelect({
        groupId: group.groupId,
        handleIndex: (index + offset + handleCount) % handleCount,
      });
    return (
      <View style={styles.cluster}>
        {renderButton('chevron-left', 'Previous dot', () => selectHandle(-1))}
        <AppText
          aria-live="polite"
          variant="caption"
          color="secondaryText"
        >{`Dot ${index + 1} of ${handleCount}`}</AppText>
        {renderButton('chevron-right', 'Next dot', () => selectHandle(1))}
      </View>
    );
  };

  const shapeCluster =
    selectedGroup && handleIndex !== null ? (
      renderHandleStepper(selectedGroup, handleIndex)
    ) : (
      <View style={styles.cluster}>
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
      </View>
    );

  const moveCluster = (
    <View style={styles.cluster}>
      {renderMoveButton('left', -1, 0)}
      {renderMoveButton('up', 0, -1)}
      {renderMoveButton('down', 0, 1)}
      {renderMoveButton('right', 1, 0)}
    </View>
  );

  return (
    <View style={styles.row}>
      {(!isNarrow || !showsMoveCluster) && shapeCluster}
      {(!isNarrow || showsMoveCluster) && moveCluster}
      {isNarrow && (
        <IconButton
          icon="dots-horizontal"
          label="More adjustments"
          disabled={selectedGroup === null}
          onPress={() => setShowsMoveCluster(!showsMoveCluster)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  cluster: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.button,
    backgroundColor: colors.raisedCard,
  },
});
