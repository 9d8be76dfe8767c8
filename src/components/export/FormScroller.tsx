import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';

/** The distance from the top of the list to a focused field, which shows its label. */
const FIELD_MARGIN = 40;

interface FormScrollerProps {
  isKeyboardOpen: boolean;
  children: ReactNode;
}

/** Scrolls the form, and keeps the focused field in view when the keyboard shrinks it. */
export function FormScroller({ isKeyboardOpen, children }: FormScrollerProps): ReactElement {
  const scrollerRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const handleLayout = (): void => {
    if (!isKeyboardOpen || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollerRef.current?.scrollTo({ y: top - FIELD_MARGIN }),
    );
  };

  return (
    <ScrollView
      ref={scrollerRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      style={styles.scroller}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1.3, flexBasis: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    gap: 12,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
