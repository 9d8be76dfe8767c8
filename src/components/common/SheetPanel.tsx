import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useDragToClose } from '../../hooks/common/useDragToClose';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetPanelProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /**
   * False attaches the sheet to the bottom of its parent view, which should clip its overflow, and
   * leaves the rest of that view undimmed and interactive.
   */
  isModal?: boolean;
  /** Drawn between the title and the Close button. */
  headerAccessory?: ReactNode;
  /** Gives the title's space to `headerAccessory`. */
  isTitleHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  onLayout?: (event: LayoutChangeEvent) => void;
  /** Not padded, so that a list can scroll from edge to edge; align with `spacing.md`. */
  children: ReactNode;
}

export function SheetPanel({
  isVisible,
  onClose,
  title,
  isModal = true,
  headerAccessory,
  isTitleHidden = false,
  style,
  onLayout,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { translateY, responderProps } = useDragToClose(isVisible, onClose);
  return (
    <Animated.View
      role="group"
      aria-label={title}
      onAccessibilityEscape={onClose}
      onLayout={onLayout}
      style={[
        styles.sheet,
        isModal && { paddingBottom: insets.bottom + spacing.md },
        style,
        { transform: [{ translateY }] },
      ]}
    >
      <View {...responderProps}>
        <View style={styles.handle} />
        <View style={styles.header}>
          {!isTitleHidden && (
            <AppText role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
          )}
          {headerAccessory}
          <IconButton
            icon="close"
            label="Close"
            variant="plain"
            color="secondaryText"
            onPress={onClose}
          />
        </View>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '85%',
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },

  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 5,
    marginBottom: 4,
    borderRadius: 2,
    backgroundColor: colors.strongBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, userSelect: 'none' },
});
