import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { toApiError } from '@/api/api-error';

const ERROR_DURATION_MS = 6_000;

export function playSuccessHaptic() {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function showSuccess(message: string) {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, type: 'success' });
}

export function showRefusal(message: string) {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, type: 'danger', duration: ERROR_DURATION_MS });
}

export function showError(error: unknown) {
  showRefusal(toApiError(error).message);
}
