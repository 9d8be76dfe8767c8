import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { usePressGuard } from '../../hooks/common/usePressGuard';

interface BackdropProps {
  onPress: () => void;
}

export function Backdrop({ onPress }: BackdropProps): ReactElement {
  // A browser sends the click that ends a long press to the element that has appeared under it.
  const hasPressStartedRef = useRef(false);
  const runGuarded = usePressGuard('backdrop', false);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={() => (hasPressStartedRef.current = true)}
      onPress={(event) => hasPressStartedRef.current && runGuarded(onPress, event)}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
