import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const patterns = {
  success: NotificationFeedbackType.Success,
  failure: NotificationFeedbackType.Error,
};

export function buzz(outcome: keyof typeof patterns): void {
  // Some phones have no motor, and the screen says the same thing.
  notificationAsync(patterns[outcome]).catch(() => undefined);
}
