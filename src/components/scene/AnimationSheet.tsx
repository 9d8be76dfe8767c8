import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '../../constants/theme';
import { EXPRESSION_HOLD_MS } from '../../core/animation/timing';
import { EXPRESSION_LABELS } from '../../data/expressionLabels';
import { REACTIONS } from '../../data/reactions';
import type { AnimationStore } from '../../stores/animationStore';
import { EXPRESSION_IDS, REACTION_IDS, type ExpressionId } from '../../types/animation';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { AnimationGrid } from './AnimationGrid';
import type { SceneSheetProps } from './sceneSheet';

const SEGMENTS = [
  { value: 'expressions', label: 'Expressions' },
  { value: 'reactions', label: 'Reactions' },
] as const;

/** Widths in points at a font scale of 1: of the segments, and of a header that fits Loop's label. */
const SEGMENTS_WIDTH = 228;
const LABELLED_HEADER_WIDTH = 350;

interface AnimationSheetProps extends SceneSheetProps {
  animationStore: AnimationStore;
}

export function AnimationSheet({
  animationStore,
  ...sheetProps
}: AnimationSheetProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('expressions');
  const [isLoopOn, setIsLoopOn] = useState(false);
  const track = useStore(animationStore, (state) => state.playingTrack);
  const playingExpressionId = track?.kind === 'expression' ? track.expressionId : null;
  const { playTrack, stopTrack } = animationStore.getState();

  const playExpression = (expressionId: ExpressionId, isLooping: boolean): void => {
    playTrack({ kind: 'expression', expressionId, holdMs: EXPRESSION_HOLD_MS, isLooping });
  };

  const handleToggleLoop = (): void => {
    setIsLoopOn(!isLoopOn);
    if (isLoopOn) stopTrack('expression');
    else if (playingExpressionId) playExpression(playingExpressionId, true);
  };

  const loopProps = {
    role: 'switch',
    icon: 'repeat',
    label: 'Loop',
    onPress: handleToggleLoop,
  } as const;
  const loopControl =
    width >= LABELLED_HEADER_WIDTH * fontScale ? (
      <Chip {...loopProps} isSelected={isLoopOn} />
    ) : (
      <IconButton
        {...loopProps}
        aria-checked={isLoopOn}
        color={isLoopOn ? 'lightAccent' : 'text'}
        style={isLoopOn && styles.selectedLoop}
      />
    );

  return (
    <Sheet
      {...sheetProps}
      title="Animation"
      isTitleHidden
      isModal={false}
      headerAccessory={
        <>
          <SegmentedControl
            label="Kind of animation"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
            style={[styles.segments, { maxWidth: SEGMENTS_WIDTH * fontScale }]}
          />
          {segment === 'expressions' && loopControl}
        </>
      }
    >
      {segment === 'expressions' ? (
        <AnimationGrid
          ids={EXPRESSION_IDS}
          playingId={playingExpressionId}
          getLabel={(expressionId) => EXPRESSION_LABELS[expressionId]}
          onPlay={(expressionId) => playExpression(expressionId, isLoopOn)}
        />
      ) : (
        <AnimationGrid
          ids={REACTION_IDS}
          playingId={track?.kind === 'reaction' ? track.reactionId : null}
          getLabel={(reactionId) => REACTIONS[reactionId].label}
          onPlay={(reactionId) => playTrack({ kind: 'reaction', reactionId })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1, marginRight: 'auto' },
  selectedLoop: { borderColor: colors.accent, backgroundColor: colors.selectedChip },
});
