import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LiveDisplay, LockScreen } from '../../interfaces/hike/alerts';
import { hikeActivity } from './HikeActivity';
import { atOnceOn, categoryOf, createChannels, STATUS_CHANNEL } from './notifier';

export const STATUS_NOTE_ID = 'hike-status';

/** A Live Activity's buttons wait for Face ID, so iOS gets this notification as well. */
async function postStatus(display: LiveDisplay) {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
        identifier: STATUS_NOTE_ID,
        content: {
            title: [display.title, display.distance, display.elapsed].join(' · '),
            body: [display.status, display.confirmation].filter(Boolean).join('\n'),
            sticky: true,
            autoDismiss: false,
            sound: false,
            interruptionLevel: 'passive',
            categoryIdentifier: await categoryOf(display.buttons),
        },
        trigger: atOnceOn(STATUS_CHANNEL),
    });
}

const activities = () => (Platform.OS === 'ios' ? hikeActivity.getInstances() : []);
const endActivities = (ending = activities()) =>
    Promise.all(ending.map((activity) => activity.end('immediate')));

async function replaceActivity(display: LiveDisplay) {
    if (Platform.OS !== 'ios') return;
    // The old one stays if a new one is refused.
    const old = activities();
    hikeActivity.start(display);
    await endActivities(old);
}

export const lockScreen: LockScreen = {
    // The hiker may have switched either of the two off, which must not cost them the other.
    async begin(display) {
        await Promise.allSettled([postStatus(display), replaceActivity(display)]);
    },
    async update(display) {
        await Promise.allSettled([
            postStatus(display),
            ...activities().map((activity) => activity.update(display)),
        ]);
    },
    async end() {
        await Promise.all([
            Notifications.dismissNotificationAsync(STATUS_NOTE_ID),
            endActivities(),
        ]);
    },
};
