import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { EXPRESSION_LABELS } from '../../data/expressionLabels';
import { EFFECT_OPTIONS } from '../../data/speechOptions';
import { useSpeechDraft } from '../../hooks/speech/useSpeechDraft';
import type { SpeechLibrary } from '../../hooks/speech/useSpeechLibrary';
import { EXPRESSION_IDS } from '../../types/animation';
import type { SpeechStyle } from '../../types/speech';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { SpringPressable } from '../common/SpringPressable';

interface StyleMenu {
  field: keyof SpeechStyle;
  label: string;
  options: readonly { value: SpeechStyle[keyof SpeechStyle]; label: string }[];
}

const MENUS: readonly StyleMenu[] = [
  { field: 'effect', label: 'Effect', options: EFFECT_OPTIONS },
  {
    field: 'mood',
    label: 'Mood',
    options: [
      { value: null, label: 'None' },
      ...EXPRESSION_IDS.map((value) => ({ value, label: EXPRESSION_LABELS[value] })),
    ],
  },
];

interface SpeechStyleBarProps {
  library: SpeechLibrary;
}

/** Shows the selected effect and mood. A tap on either replaces the row with its options. */
export function SpeechStyleBar({ library }: SpeechStyleBarProps): ReactElement {
  const [openMenu, setOpenMenu] = useState<StyleMenu | null>(null);
  const speechStyle: SpeechStyle = {
    effect: useSpeechDraft(library.projectId, 'effect'),
    mood: useSpeechDraft(library.projectId, 'mood'),
  };

  if (openMenu) {
    const { field, label, options } = openMenu;
    return (
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label="Effect and mood"
          variant="plain"
          onPress={() => setOpenMenu(null)}
        />
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={label}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.options}
        >
          {options.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option.value === speechStyle[field]}
              onPress={() => library.changeStyle({ [field]: option.value })}
              style={styles.option}
            />
          ))}
        </ScrollView>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      {MENUS.map((menu) => {
        const selectedOption = menu.options.find(({ value }) => value === speechStyle[menu.field]);
        return (
          <SpringPressable
            key={menu.field}
            aria-label={`${menu.label} ${selectedOption?.label}`}
            onPress={() => setOpenMenu(menu)}
            style={styles.menuButton}
          >
            <AppText variant="small" color="secondaryText">
              {menu.label}
            </AppText>
            <AppText
              variant="strongSmall"
              color={selectedOption === menu.options[0] ? 'text' : 'lightAccent'}
              numberOfLines={1}
              style={styles.value}
            >
              {selectedOption?.label}
            </AppText>
            <Icon name="chevron-right" size={16} color="secondaryText" />
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  menuButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  value: { flexShrink: 1 },
  options: { flexGrow: 1, gap: spacing.xs, paddingRight: spacing.md },
  option: { flexGrow: 1 },
});
