import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../types';

const EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const haptics: Haptics = { play: (feedback) => void EFFECTS[feedback]() };
