import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { scalePlacement, translatePlacement } from '../../core/hair/placement';
import type { HairDraft } from '../../hooks/useHairDraft';
import type { HairPlacement } from '../../types/project';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const SCALE_STEP = 1.025;

/** In pixels of the front render. */
const OFFSET_STEP = 6;

interface PlacementButtonsProps {
  draft: HairDraft;
}

/** The alternative to dragging and pinching, for a mouse or a screen reader. */
export function PlacementButtons({
  draft: { style, placement, setPlacement },
}: PlacementButtonsProps): ReactElement {
  const renderButton = (icon: IconName, label: string, result: HairPlacement): ReactElement => (
    <IconButton
      variant="plain"
      haptic="selection"
      icon={icon}
      label={label}
      disabled={style === null}
      onPress={() => setPlacement(result)}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.cluster}>
        {renderButton('minus', 'Smaller', scalePlacement(placement, 1 / SCALE_STEP))}
        {renderButton('plus', 'Larger', scalePlacement(placement, SCALE_STEP))}
      </View>
      <View style={[styles.cluster, styles.wideCluster]}>
        {renderButton('arrow-left', 'Move left', translatePlacement(placement, -OFFSET_STEP, 0))}
        {renderButton('arrow-up', 'Move up', translatePlacement(placement, 0, -OFFSET_STEP))}
        {renderButton('arrow-down', 'Move down', translatePlacement(placement, 0, OFFSET_STEP))}
        {renderButton('arrow-right', 'Move right', translatePlacement(placement, OFFSET_STEP, 0))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  cluster: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderRadius: radii.button,
    backgroundColor: colors.raisedCard,
  },
  wideCluster: { flex: 2 },
});
