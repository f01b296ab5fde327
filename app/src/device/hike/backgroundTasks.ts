import type { LocationObject } from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { addUserInteractionListener } from 'expo-widgets';
import { Platform } from 'react-native';
import type { HikeInbox } from '../../interfaces/hike';
import { HIKE_ACTIONS } from '../../interfaces/hike/alerts';
import { STATUS_NOTE_ID } from './lockScreen';
import { fixesOf, POSITION_TASK } from './positions';

const BUTTON_TASK = 'hike-buttons';

/**
 * Call this as the entry point loads. The system may start the app with no screen just to deliver
 * a fix, and it drops a task for good if an event finds it undefined.
 */
export function defineBackgroundTasks(openInbox: () => Promise<HikeInbox>): void {
    async function press(identifier: string, stamp: number) {
        const action = HIKE_ACTIONS.find((known) => known === identifier);
        if (action) await (await openInbox()).press(action, `${action}@${stamp}`);
    }
    const respond = ({ actionIdentifier, notification }: Notifications.NotificationResponse) =>
        press(actionIdentifier, notification.date);

    defineTask<{ locations?: LocationObject[] } | null>(POSITION_TASK, async ({ data }) => {
        // iOS reports a passing failure as an event with no data, and then carries on.
        await (await openInbox()).receive(fixesOf(data?.locations ?? []));
    });

    Notifications.addNotificationResponseReceivedListener(respond);
    // A tap that started the app was announced before anything here could listen.
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) void respond(launchingTap);
    Notifications.setNotificationHandler({
        handleNotification: async ({ request }) => ({
            shouldShowBanner: request.identifier !== STATUS_NOTE_ID,
            shouldShowList: true,
            shouldPlaySound: request.identifier !== STATUS_NOTE_ID,
            shouldSetBadge: false,
        }),
    });

    if (Platform.OS === 'ios') {
        addUserInteractionListener(({ target, timestamp }) => press(target, timestamp));
    } else {
        defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
            if ('actionIdentifier' in data) await respond(data);
        });
        void Notifications.registerTaskAsync(BUTTON_TASK);
    }
}
