import * as Haptics from 'expo-haptics';

/** Haptics are optional feedback: a device without an actuator rejects, which is not an error. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playPressHaptic(): void {
  ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function playSelectionHaptic(): void {
  ignoreRejection(Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
