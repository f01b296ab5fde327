import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { Vibrator } from '../../interfaces/hike/alerts';

/** Android reads pauses and buzzes in turn. */
export const ALERT_PATTERN_MS = [0, 700, 250, 700, 250, 700];
/** An iPhone's buzz has one length, so its pattern holds only the pauses. */
const IOS_PAUSES_MS = [0, 600, 600];

export const vibrator: Vibrator = {
    // Haptics do nothing in the background; the system's vibration does.
    alert: async () => Vibration.vibrate(Platform.OS === 'ios' ? IOS_PAUSES_MS : ALERT_PATTERN_MS),
    confirm: () => notificationAsync(NotificationFeedbackType.Success),
};
