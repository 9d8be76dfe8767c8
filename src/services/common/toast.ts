import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function presentToast(type: 'info' | 'error', message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('info', message, 3000);
}

export function showErrorToast(message: string): void {
  presentToast('error', message, 5000);
}
