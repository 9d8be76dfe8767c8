import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, spacing } from '../../constants/theme';
import { EXPRESSION_HOLD_MS } from '../../core/animation/timing';
import { EXPRESSION_LABELS } from '../../data/expressionLabels';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { AnimationStore } from '../../stores/animationStore';
import { EXPRESSION_IDS, type ExpressionId } from '../../types/animation';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { SpringPressable } from '../common/SpringPressable';
import { ExpressionIcon } from './ExpressionIcon';
import type { SceneSheetProps } from './sceneSheet';

interface AnimationSheetProps extends SceneSheetProps {
  animationStore: AnimationStore;
}

export function AnimationSheet({
  animationStore,
  ...sheetProps
}: AnimationSheetProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const { fontScale } = useWindowDimensions();
  const [isLoopOn, setIsLoopOn] = useState(false);
  const playingExpression = useStore(animationStore, ({ playingTrack }) =>
    playingTrack?.kind === 'expression' ? playingTrack : null,
  );
  const { playTrack, stopTrack } = animationStore.getState();

  const playExpression = (expressionId: ExpressionId, isLooping: boolean): void => {
    playTrack({ kind: 'expression', expressionId, holdMs: EXPRESSION_HOLD_MS, isLooping });
  };

  const handleToggleLoop = (): void => {
    setIsLoopOn(!isLoopOn);
    if (isLoopOn) stopTrack('expression');
    else if (playingExpression) playExpression(playingExpression.expressionId, true);
  };

  // With large text, a small screen has room for the title and only one chip.
  const stopControl =
    isCompact && fontScale > 1 ? (
      <IconButton icon="stop" label="Stop" variant="plain" onPress={() => stopTrack()} />
    ) : (
      <Chip role="button" icon="stop" label="Stop" onPress={() => stopTrack()} />
    );

  return (
    <Sheet
      {...sheetProps}
      title="Animation"
      isModal={false}
      headerAccessory={
        <>
          {playingExpression?.isLooping && stopControl}
          <Chip
            role="switch"
            icon={isCompact ? undefined : 'repeat'}
            label="Loop"
            isSelected={isLoopOn}
            onPress={handleToggleLoop}
          />
        </>
      }
    >
      <View style={[styles.grid, isCompact && styles.compactGrid]}>
        {EXPRESSION_IDS.map((expressionId) => {
          const isPlaying = playingExpression?.expressionId === expressionId;
          const color = isPlaying ? 'lightAccent' : 'text';
          return (
            <SpringPressable
              key={expressionId}
              aria-label={EXPRESSION_LABELS[expressionId]}
              aria-pressed={isPlaying}
              accessibilityState={{ selected: isPlaying }}
              haptic="selection"
              onPress={() => playExpression(expressionId, isLoopOn)}
              style={[
                cardStyles.surface,
                styles.card,
                isCompact && styles.compactCard,
                isPlaying && cardStyles.selected,
              ]}
            >
              <ExpressionIcon
                expressionId={expressionId}
                size={isCompact ? 26 : 32}
                color={color}
              />
              <AppText variant={isCompact ? 'caption' : 'strongSmall'} color={color}>
                {EXPRESSION_LABELS[expressionId]}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  compactGrid: { paddingTop: 0, paddingBottom: spacing.sm },
  card: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    backgroundColor: colors.raisedCard,
  },
  compactCard: { paddingVertical: 6 },
});
