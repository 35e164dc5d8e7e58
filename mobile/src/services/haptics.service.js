import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects these calls, which changes nothing for the user.

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(() => {});
}
