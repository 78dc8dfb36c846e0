import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticEffect, Haptics } from '../services/Haptics';

const effectPlayers: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playEffect(effect) {
    effectPlayers[effect]().catch(console.warn);
  },
};
