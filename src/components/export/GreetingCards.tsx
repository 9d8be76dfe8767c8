import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, glows, radii, spacing } from '../../constants/theme';
import { GREETING_IDS, GREETINGS } from '../../data/export/greetings';
import { SCENERIES } from '../../data/export/sceneries';
import type { GreetingId } from '../../types/clip';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';

const ICONS: Record<GreetingId, IconName> = {
  birthday: 'cake-variant',
  congratulations: 'trophy',
  love: 'heart',
  thanks: 'flower',
  sorry: 'weather-pouring',
  morning: 'coffee',
  dramatic: 'drama-masks',
  deal: 'sunglasses',
};

const CARDS = [
  {
    id: null,
    label: 'Custom',
    icon: 'tune-variant',
    gradient: [colors.sceneBackground, colors.strongBorder],
  } as const,
  ...GREETING_IDS.map((id) => {
    const { label, sceneryId } = GREETINGS[id];
    return { id, label, icon: ICONS[id], gradient: SCENERIES[sceneryId].gradient };
  }),
];

interface GreetingCardsProps {
  selectedId: GreetingId | null;
  onSelect: (greetingId: GreetingId | null) => void;
}

export function GreetingCards({ selectedId, onSelect }: GreetingCardsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="radiogroup"
      aria-label="Greeting"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {CARDS.map(({ id, label, icon, gradient }) => (
        <SpringPressable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={id === selectedId}
          haptic="selection"
          onPress={() => onSelect(id)}
          style={[cardStyles.surface, styles.card, id === selectedId && styles.selected]}
        >
          <LinearGradient colors={gradient} style={styles.picture}>
            <Icon name={icon} size={24} />
          </LinearGradient>
          <AppText
            variant="strongSmall"
            color={id === selectedId ? 'lightAccent' : 'text'}
            align="center"
            style={styles.label}
          >
            {label}
          </AppText>
        </SpringPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  card: { minWidth: 84, padding: 3, gap: 2, borderWidth: 2 },
  selected: { borderColor: colors.accent, boxShadow: glows.selection },
  picture: { height: 42, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  label: { paddingHorizontal: 6 },
});
