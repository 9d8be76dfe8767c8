import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { logRejection } from './logger';

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

/**
 * On Android the iOS functions run the motor for 50 ms and ignore the system's touch feedback
 * setting. `androidType` must exist at every API level, which `Confirm` and `Reject` do not.
 */
function playHaptic(androidType: Haptics.AndroidHaptics, playOnIos: () => Promise<void>): void {
  void logRejection(
    'playHaptic',
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(androidType) : playOnIos(),
  );
}

export function playPressHaptic(): void {
  playHaptic(AndroidHaptics.Virtual_Key, () => Haptics.impactAsync(ImpactFeedbackStyle.Light));
}

export function playSelectionHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, Haptics.selectionAsync);
}

export function playSuccessHaptic(): void {
  playHaptic(AndroidHaptics.Context_Click, () =>
    Haptics.notificationAsync(NotificationFeedbackType.Success),
  );
}

export function playErrorHaptic(): void {
  playHaptic(AndroidHaptics.Long_Press, () =>
    Haptics.notificationAsync(NotificationFeedbackType.Error),
  );
}
