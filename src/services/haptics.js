import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, impactAsync and notificationAsync run the vibration motor for 50 ms or more, which
// is a buzz and not a key click.
const effects = Platform.select({
  android: {
    playImpact: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
    playSuccess: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm),
  },
  default: {
    playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
});

// Feedback is optional: a device without the motor or the effect rejects the call.
function ignoreRejection() {}

export const haptics = {
  playImpact: () => effects.playImpact().catch(ignoreRejection),
  playSuccess: () => effects.playSuccess().catch(ignoreRejection),
};
