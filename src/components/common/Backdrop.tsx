import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';

interface BackdropProps {
  onPress: () => void;
}

export function Backdrop({ onPress }: BackdropProps): ReactElement {
  // A browser sends the click that ends a long press to the element that has appeared under it.
  const hasPressStartedRef = useRef(false);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={() => (hasPressStartedRef.current = true)}
      onPress={() => hasPressStartedRef.current && onPress()}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
