import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, exportBackgrounds, spacing } from '../../constants/theme';
import { SCENERIES } from '../../data/export/sceneries';
import type { SceneryId } from '../../types/clip';
import type { BackdropChoice } from '../../types/export';
import { ColorSwatches, type Swatch } from '../common/ColorSwatches';
import type { IconName } from '../common/Icon';
import { FormSection } from './FormSection';

const SCENERY_ICONS: Record<SceneryId, IconName> = {
  party: 'balloon',
  gala: 'star-four-points',
  hearts: 'heart',
  blossom: 'flower',
  rain: 'weather-pouring',
  sunrise: 'white-balance-sunny',
  drama: 'curtains',
  neon: 'grid',
};

const [SLATE, ...OTHER_COLORS] = exportBackgrounds.map(
  ({ name, color }): Swatch<BackdropChoice> => ({
    value: { kind: 'color', color },
    label: name,
    color,
  }),
);

const SWATCHES: Swatch<BackdropChoice>[] = [
  {
    value: { kind: 'picture' },
    label: 'Your picture',
    color: colors.raisedCard,
    icon: 'image-plus',
  },
  {
    value: { kind: 'transparent' },
    label: 'Transparent',
    color: colors.raisedCard,
    icon: 'checkerboard',
  },
  SLATE,
  ...(Object.keys(SCENERIES) as SceneryId[]).map((sceneryId): Swatch<BackdropChoice> => {
    const { label, gradient } = SCENERIES[sceneryId];
    return {
      value: { kind: 'scenery', sceneryId },
      label,
      color: gradient,
      icon: SCENERY_ICONS[sceneryId],
    };
  }),
  ...OTHER_COLORS,
];

interface BackdropPickerProps {
  value: BackdropChoice;
  allowsTransparency: boolean;
  onChange: (backdrop: BackdropChoice) => void;
  onPickPicture: () => Promise<void>;
}

export function BackdropPicker({
  value,
  allowsTransparency,
  onChange,
  onPickPicture,
}: BackdropPickerProps): ReactElement {
  const swatches = SWATCHES.filter(
    (swatch) => allowsTransparency || swatch.value.kind !== 'transparent',
  );
  const selected = swatches.find(
    (swatch) => JSON.stringify(swatch.value) === JSON.stringify(value),
  );
  return (
    <FormSection title="Backdrop">
      <View style={styles.row}>
        <ColorSwatches
          label="Backdrop"
          options={swatches}
          value={selected?.value ?? value}
          onChange={(backdrop) =>
            backdrop.kind === 'picture' ? onPickPicture() : onChange(backdrop)
          }
          contentStyle={styles.swatches}
        />
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter },
  swatches: { gap: 3, paddingHorizontal: spacing.gutter - 5 },
});
