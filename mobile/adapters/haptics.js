import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export default {
  playSelection: () => selectionAsync(),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
