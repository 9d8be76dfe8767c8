import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { STEP_COUNT, StepBar } from './StepBar';

interface ScreenProps {
  title: string;
  /** Without it, the header has no Back button and uses the large title. */
  onBack?: () => void;
  /** One-based step of the new-face flow; shows the step bar. */
  step?: number;
  headerAccessory?: ReactNode;
  /** Pinned below the content, inside the gutter. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** The content has the horizontal gutter unless this overrides `paddingHorizontal`. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of a route: safe area, header, content and footer. */
export function Screen({
  title,
  onBack,
  step,
  headerAccessory,
  footer,
  isScrollable = false,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const paddingVertical = isCompact ? spacing.sm : spacing.md;
  // Without a footer, content scrolls under the home indicator.
  const scrollInset = isScrollable && !footer ? insets.bottom : 0;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom - scrollInset },
      ]}
    >
      {step !== undefined && <StepBar step={step} />}
      <View style={[styles.gutter, styles.header, { paddingVertical }]}>
        {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
        <View style={styles.fill}>
          <AppText
            role="heading"
            variant={!onBack ? 'title' : isCompact ? 'subheading' : 'heading'}
            numberOfLines={1}
          >
            {title}
          </AppText>
          {step !== undefined && (
            <AppText
              variant="strongSmall"
              color="lightAccent"
            >{`Step ${step} of ${STEP_COUNT}`}</AppText>
          )}
        </View>
        {headerAccessory}
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.gutter,
            styles.scrollContent,
            { paddingBottom: scrollInset + spacing.md },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.gutter, contentStyle]}>{children}</View>
      )}
      {Boolean(footer) && (
        <View style={[styles.gutter, styles.footer, { paddingVertical }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.sm },
});
