import * as Haptics from 'expo-haptics';

const FEEDBACK_BY_KIND = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** `kind` is 'tap', 'success' or 'error'. A device without haptics stays silent. */
export function playHaptic(kind) {
  Promise.allSettled([FEEDBACK_BY_KIND[kind]()]);
}
