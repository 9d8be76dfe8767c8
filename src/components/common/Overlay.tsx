import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { Backdrop } from './Backdrop';
import { ToastHost } from './ToastHost';

const TRANSITION_MS = 220;

interface OverlayProps {
  isVisible: boolean;
  /** The accessible name. */
  label: string;
  placement: 'bottom' | 'center';
  /** A modal overlay covers the window and dims it; any other stays inside its parent view. */
  isModal: boolean;
  onClose: () => void;
  /** Defaults to `onClose`. */
  onBackdropPress?: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The only importer of react-native-modal. */
export function Overlay({
  isVisible,
  label,
  placement,
  isModal,
  onClose,
  onBackdropPress = onClose,
  onHidden,
  children,
}: OverlayProps): ReactElement {
  const { width, height } = useWindowDimensions();
  // react-native-animatable treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_MS;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={isModal ? label : undefined}
      coverScreen={isModal}
      hasBackdrop={isModal}
      // The default backdrop reads `element.ref`, which React 19 reports as an error.
      customBackdrop={<Backdrop onPress={onBackdropPress} />}
      backdropOpacity={1}
      // By default the backdrop keeps the size that the window had on mount.
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      animationIn={placement === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={placement === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      style={styles.modal}
    >
      <View style={[styles.content, styles[placement]]}>{children}</View>
      {/* A native modal hides the root's toasts. */}
      {isModal && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
