import * as Haptics from 'expo-haptics';

// Feedback is optional: a device without a vibration motor rejects the call.
function ignoreRejection() {}

export const haptics = {
  playImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreRejection);
  },
  playSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
  },
};
