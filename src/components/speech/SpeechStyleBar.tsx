import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { EXPRESSION_LABELS } from '../../data/expressionLabels';
import { EFFECT_LABELS, VOICE_LABELS } from '../../data/speechOptions';
import { getNextStyle, getSelectedClip } from '../../stores/speech/librarySlice';
import type { SpeechState, SpeechStore } from '../../stores/speech/speechState';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { SpringPressable } from '../common/SpringPressable';

const MOOD_LABELS = { none: 'None', ...EXPRESSION_LABELS };

interface StyleMenu {
  label: string;
  options: { label: string; isSelected: boolean; onPress: () => void }[];
}

function createMenu<Value extends string>(
  label: string,
  labels: Record<Value, string>,
  selectedValue: NoInfer<Value>,
  onChange: (value: Value) => void,
): StyleMenu {
  const options = (Object.keys(labels) as Value[]).map((value) => ({
    label: labels[value],
    isSelected: value === selectedValue,
    onPress: () => onChange(value),
  }));
  return { label, options };
}

function listMenus(state: SpeechState): StyleMenu[] {
  const { segment, changeStyle, changeVoice } = state;
  const clip = getSelectedClip(state);
  const { effect, mood } = clip ?? getNextStyle(state);
  return [
    ...(segment === 'record'
      ? []
      : [createMenu('Voice', VOICE_LABELS, clip?.voiceId ?? state.voiceId, changeVoice)]),
    createMenu('Effect', EFFECT_LABELS, effect ?? 'normal', (value) =>
      changeStyle({ effect: value }),
    ),
    createMenu('Mood', MOOD_LABELS, mood ?? 'none', (value) =>
      changeStyle({ mood: value === 'none' ? null : value }),
    ),
  ];
}

interface SpeechStyleBarProps {
  store: SpeechStore;
}

/** Shows the voice, effect and mood. A tap on one replaces the row with its options. */
export function SpeechStyleBar({ store }: SpeechStyleBarProps): ReactElement {
  const [openMenuLabel, setOpenMenuLabel] = useState<string | null>(null);
  const menus = listMenus(useStore(store));
  const openMenu = menus.find(({ label }) => label === openMenuLabel);

  if (openMenu) {
    return (
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label="Voice, effect and mood"
          variant="plain"
          onPress={() => setOpenMenuLabel(null)}
        />
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={openMenu.label}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.options}
        >
          {openMenu.options.map((option) => (
            <Chip key={option.label} {...option} style={styles.option} />
          ))}
        </ScrollView>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      {menus.map(({ label, options }) => {
        const valueLabel = options.find(({ isSelected }) => isSelected)?.label;
        return (
          <SpringPressable
            key={label}
            aria-label={`${label} ${valueLabel}`}
            onPress={() => setOpenMenuLabel(label)}
            style={styles.menuButton}
          >
            <View style={styles.value}>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="strongSmall" color="lightAccent" numberOfLines={1}>
                {valueLabel}
              </AppText>
            </View>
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
