import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { formatCssColor } from '../../core/hair/hairColor';
import { HAIR_COLORS } from '../../data/hairColors';
import type { HairDraft } from '../../hooks/hair/useHairDraft';
import type { OwnHair } from '../../hooks/hair/useOwnHair';
import { ColorSwatches } from '../common/ColorSwatches';

const BUNDLED_COLOR_OPTIONS = HAIR_COLORS.map(({ id, name, color }) => ({
  value: id,
  label: name,
  color: formatCssColor(color),
}));

interface HairSwatchesProps {
  draft: HairDraft;
  ownHair: OwnHair | null;
}

/** Colours the selected style, or dyes the person's own hair. */
export function HairSwatches({ draft, ownHair }: HairSwatchesProps): ReactElement {
  const ownColor = ownHair ? formatCssColor(ownHair.hairColor) : colors.raisedCard;
  return (
    <ColorSwatches<string | null>
      label="Hair colour"
      options={[
        { value: null, label: 'Your own colour', color: ownColor, icon: 'account' },
        ...BUNDLED_COLOR_OPTIONS,
      ]}
      value={draft.style ? draft.colorId : draft.dyeId}
      onChange={draft.selectColor}
      disabled={draft.style ? !draft.isAdjustable : ownHair?.canBeDyed === false}
      contentStyle={styles.swatches}
    />
  );
}

const styles = StyleSheet.create({
  // A swatch is inset by its selection ring.
  swatches: { paddingHorizontal: spacing.gutter - 5 },
});
