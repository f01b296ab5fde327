import { once } from '@yamashiori/core/once';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ActionButton, Note, Notifier } from '../../interfaces/hike/alerts';
import { hike } from '../../locales/hike';
import { ALERT_PATTERN_MS } from './vibrator';

/** Android freezes a channel's settings when it is made, so a change needs a new id. */
const ALERT_CHANNEL = 'hike-alerts-1';
export const STATUS_CHANNEL = 'hike-status-1';

export const createChannels = once(async () => {
    if (Platform.OS !== 'android') return;
    const names = hike[getLocales()[0].languageCode === 'ja' ? 'ja' : 'en'].channels;
    const lockscreenVisibility = Notifications.AndroidNotificationVisibility.PUBLIC;
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
        name: names.alerts,
        importance: Notifications.AndroidImportance.MAX,
        enableVibrate: true,
        vibrationPattern: ALERT_PATTERN_MS,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        lockscreenVisibility,
    });
    await Notifications.setNotificationChannelAsync(STATUS_CHANNEL, {
        name: names.status,
        importance: Notifications.AndroidImportance.DEFAULT,
        sound: null,
        enableVibrate: false,
        lockscreenVisibility,
    });
});

/** Registers the buttons, and gives the id under which a notification takes them. */
export async function categoryOf(buttons: ActionButton[]): Promise<string | undefined> {
    if (buttons.length === 0) return undefined;
    const id = buttons.map(({ action }) => action).join('_');
    await Notifications.setNotificationCategoryAsync(
        id,
        buttons.map(({ action, title }) => ({
            identifier: action,
            buttonTitle: title,
            // Android lets only an app in front change how it tracks.
            options: {
                opensAppToForeground: action === 'savePower',
                isAuthenticationRequired: false,
            },
        }))
    );
    return id;
}

export const atOnceOn = (channelId: string) => (Platform.OS === 'android' ? { channelId } : null);

async function post(note: Note, trigger: Notifications.NotificationTriggerInput) {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
        identifier: note.id,
        content: {
            title: note.title,
            body: note.body,
            sound: true,
            priority: Notifications.AndroidNotificationPriority.MAX,
            interruptionLevel: 'timeSensitive',
            categoryIdentifier: await categoryOf(note.buttons),
        },
        trigger,
    });
}

export const notifier: Notifier = {
    show: (note) => post(note, atOnceOn(ALERT_CHANNEL)),
    schedule: (note, date) =>
        post(note, {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date,
            channelId: ALERT_CHANNEL,
        }),
    async withdraw(id) {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    },
};
