import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../types';

const EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

// A phone without a vibrator may reject, which must not be reported as an error.
export const haptics: Haptics = {
  play: (feedback) => void Promise.allSettled([EFFECTS[feedback]()]),
};
