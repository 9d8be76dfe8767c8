import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { HairStyle } from '../../data/hairStyles';
import { AppText } from '../common/AppText';
import { SpringPressable } from '../common/SpringPressable';
import { StyleImage } from './StyleImage';

interface StyleCardProps {
  /** Null is the person's own hair. */
  hairStyle: HairStyle | null;
  /** The front render under the style's image. */
  headUri: string | undefined;
  color: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function StyleCard({
  hairStyle,
  headUri,
  color,
  isSelected,
  onPress,
}: StyleCardProps): ReactElement {
  const name = hairStyle?.name ?? 'None';
  return (
    <SpringPressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      tabIndex={isSelected ? 0 : -1}
      haptic="selection"
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>
          <View style={styles.image}>
            <Image
              source={headUri}
              accessibilityLabel=""
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
            {hairStyle && <StyleImage hairStyle={hairStyle} color={color} />}
          </View>
        </View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'lightAccent' : 'secondaryText'}
        align="center"
        numberOfLines={1}
      >
        {name}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs / 2 },
  ring: {
    aspectRatio: 1,
    padding: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  selectedRing: { borderColor: colors.lightAccent },
  preview: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.sceneBackground,
  },
  // Crops the margin of the front render.
  image: { position: 'absolute', top: '-4%', left: '-9%', width: '118%', height: '118%' },
});
