import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'offline' | 'notification';

const HAPTIC_TYPES: Record<ToastType, Haptics.NotificationFeedbackType> = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
  offline: Haptics.NotificationFeedbackType.Warning,
  notification: Haptics.NotificationFeedbackType.Success,
};

export function showToast(type: ToastType, message: string, onPress?: () => void): void {
  Toast.show({ type, text1: message, onPress });
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.notificationAsync(HAPTIC_TYPES[type]);
}

export function hideToast(): void {
  Toast.hide();
}
