import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const EFFECTS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // Haptics only repeat what the screen shows, so a device that lacks them needs no message.
  EFFECTS[effect]().catch(() => undefined);
}
