import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { scalePlacement, translatePlacement } from '../../core/hair/placement';
import type { HairDraft } from '../../hooks/hair/useHairDraft';
import type { HairPlacement } from '../../types/appearance';
import { ButtonCluster } from '../common/ButtonCluster';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { MoveButtons } from '../common/MoveButtons';

const SCALE_STEP = 1.1;

/** In pixels of the front render. */
const OFFSET_STEP = 6;

interface PlacementButtonsProps {
  draft: HairDraft;
}

/** The alternative to dragging and pinching, for a mouse or a screen reader. */
export function PlacementButtons({
  draft: { placement, setPlacement },
}: PlacementButtonsProps): ReactElement {
  const renderButton = (icon: IconName, label: string, result: HairPlacement): ReactElement => (
    <IconButton
      variant="plain"
      haptic="selection"
      icon={icon}
      label={label}
      onPress={() => setPlacement(result)}
    />
  );

  return (
    <View style={styles.row}>
      <ButtonCluster>
        {renderButton('minus', 'Smaller', scalePlacement(placement, 1 / SCALE_STEP))}
        {renderButton('plus', 'Larger', scalePlacement(placement, SCALE_STEP))}
      </ButtonCluster>
      <MoveButtons
        step={OFFSET_STEP}
        onMove={(deltaX, deltaY) => setPlacement(translatePlacement(placement, deltaX, deltaY))}
        style={styles.wideCluster}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  wideCluster: { flexGrow: 2 },
});
