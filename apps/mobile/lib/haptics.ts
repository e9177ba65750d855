import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A browser refuses to vibrate unless it has just been tapped, so only phones do. */
export function feelSuccess(): void {
  if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType.Success);
}
