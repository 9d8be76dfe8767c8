import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ButtonCluster } from './ButtonCluster';
import { IconButton } from './IconButton';

const DIRECTIONS = [
  { name: 'left', signX: -1, signY: 0 },
  { name: 'up', signX: 0, signY: -1 },
  { name: 'down', signX: 0, signY: 1 },
  { name: 'right', signX: 1, signY: 0 },
] as const;

interface MoveButtonsProps {
  /** The distance of one press, in the units that `onMove` expects. */
  step: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Positive deltas are right and down. */
  onMove: (deltaX: number, deltaY: number) => void;
}

/** The alternative to a drag. */
export function MoveButtons({ step, disabled, style, onMove }: MoveButtonsProps): ReactElement {
  return (
    <ButtonCluster style={style}>
      {DIRECTIONS.map(({ name, signX, signY }) => (
        <IconButton
          key={name}
          variant="plain"
          haptic="selection"
          icon={`arrow-${name}`}
          label={`Move ${name}`}
          disabled={disabled}
          onPress={() => onMove(signX * step, signY * step)}
        />
      ))}
    </ButtonCluster>
  );
}
