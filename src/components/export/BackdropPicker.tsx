import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, exportBackgrounds, spacing } from '../../constants/theme';
import { SCENERIES } from '../../data/export/sceneries';
import type { SceneryId } from '../../types/clip';
import type { BackdropChoice } from '../../types/export';
import { ColorSwatches, type Swatch } from '../common/ColorSwatches';
import type { IconName } from '../common/Icon';
import { FormSection } from './FormSection';
import type { OptionsProps } from './optionsProps';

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

const PHOTO_BACKGROUND = { kind: 'photo' } as const;

const SWATCHES: Swatch<BackdropChoice | typeof PHOTO_BACKGROUND>[] = [
  {
    value: PHOTO_BACKGROUND,
    label: 'As in the photo',
    color: colors.raisedCard,
    icon: 'account-box-outline',
  },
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

interface BackdropPickerProps extends Pick<OptionsProps, 'options' | 'onChange'> {
  onPickPicture: () => Promise<void>;
}

export function BackdropPicker({
  options: { backdrop, format, hasPhotoBackground },
  onChange,
  onPickPicture,
}: BackdropPickerProps): ReactElement {
  const isPhotoView = hasPhotoBackground !== null;
  const value = hasPhotoBackground ? PHOTO_BACKGROUND : backdrop;
  const swatches = SWATCHES.filter(
    ({ value: { kind } }) =>
      (kind !== 'transparent' || format === 'png') && (kind !== 'photo' || isPhotoView),
  );
  const selected = swatches.find(
    (swatch) => JSON.stringify(swatch.value) === JSON.stringify(value),
  );

  const handleChange = (choice: typeof value): void | Promise<void> => {
    if (choice.kind === 'picture') return onPickPicture();
    return onChange(choice.kind === 'photo' ? { hasPhotoBackground: true } : { backdrop: choice });
  };

  return (
    <FormSection title="Backdrop">
      <View style={styles.row}>
        <ColorSwatches
          label="Backdrop"
          options={swatches}
          value={selected?.value ?? value}
          onChange={handleChange}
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
