import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { addUserInteractionListener } from 'expo-widgets';
import { Platform, Vibration } from 'react-native';
import { defineBackgroundTasks } from './backgroundTasks';
import { hikeActivity } from './HikeActivity';
import { lockScreen } from './lockScreen';
import { notifier } from './notifier';
import { vibrator } from './vibrator';

jest.mock('react-native', () => ({ Platform: {}, Vibration: { vibrate: jest.fn() } }));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ja' }] }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-widgets', () => {
    const running = new Set();
    function start(props) {
        const activity = {
            props,
            update: async (next) => (activity.props = next),
            end: async () => running.delete(activity),
        };
        running.add(activity);
    }
    return {
        addUserInteractionListener: jest.fn(),
        createLiveActivity: () => ({ start: jest.fn(start), getInstances: () => [...running] }),
    };
});
jest.mock('expo-notifications', () => ({
    AndroidImportance: { MAX: 'max', DEFAULT: 'default' },
    AndroidAudioUsage: { ALARM: 'alarm' },
    AndroidNotificationPriority: { MAX: 'max' },
    AndroidNotificationVisibility: { PUBLIC: 'public' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    setNotificationHandler: jest.fn(),
    registerTaskAsync: jest.fn(),
}));

const buttons = [{ action: 'summit', title: '登頂' }];
const note = { id: 'route', title: 'Off route', body: '60 m', buttons };
const display = { title: '高尾山', distance: '1.2 km', elapsed: '20分', status: '次', buttons };
const posted = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

function inboxOn(os) {
    Platform.OS = os;
    const inbox = { receive: jest.fn(), press: jest.fn() };
    defineBackgroundTasks(async () => inbox);
    return { inbox, tasks: Object.fromEntries(defineTask.mock.calls) };
}

beforeEach(() => jest.clearAllMocks());

test('an Android alert goes on a vibrating alarm channel, with buttons that need no unlocking', async () => {
    Platform.OS = 'android';
    await notifier.show(note);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        posted().trigger.channelId,
        expect.objectContaining({
            importance: 'max',
            enableVibrate: true,
            audioAttributes: { usage: 'alarm' },
        })
    );
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
        posted().content.categoryIdentifier,
        [
            {
                identifier: 'summit',
                buttonTitle: '登頂',
                options: { opensAppToForeground: false, isAuthenticationRequired: false },
            },
        ]
    );
});

test('an iPhone’s reminder passes Focus, and can be withdrawn before or after it shows', async () => {
    Platform.OS = 'ios';
    await notifier.schedule(note, 5000);
    expect(posted()).toMatchObject({
        content: { interruptionLevel: 'timeSensitive' },
        trigger: { type: 'date', date: 5000 },
    });
    await notifier.withdraw('route');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('route');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('route');
});

test.each(['ios', 'android'])(
    'an alert on %s uses the system’s vibration, not haptics',
    async (os) => {
        Platform.OS = os;
        await vibrator.alert();
        expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    }
);

test('an iPhone has one Live Activity, however often the app is opened', async () => {
    Platform.OS = 'ios';
    await lockScreen.begin(display);
    await lockScreen.begin(display);
    await lockScreen.update({ ...display, distance: '2.0 km' });
    expect(hikeActivity.getInstances()).toMatchObject([{ props: { distance: '2.0 km' } }]);
    await lockScreen.end();
    expect(hikeActivity.getInstances()).toEqual([]);
});

test('with Live Activities switched off, the quiet notification still has the buttons', async () => {
    Platform.OS = 'ios';
    hikeActivity.start.mockImplementationOnce(() => {
        throw new Error('Live Activities are not enabled');
    });
    await lockScreen.begin(display);
    expect(posted().content).toMatchObject({
        title: '高尾山 · 1.2 km · 20分',
        sticky: true,
        sound: false,
        interruptionLevel: 'passive',
        categoryIdentifier: 'summit',
    });
});

test('the position task hands fixes on, and survives an event that holds only an error', async () => {
    const { inbox, tasks } = inboxOn('ios');
    const coords = { latitude: 36, longitude: 138, altitude: 900, accuracy: 5 };
    await tasks['hike-positions']({ data: null, error: { message: 'location unknown' } });
    await tasks['hike-positions']({ data: { locations: [{ timestamp: 7.4, coords }] } });
    expect(inbox.receive).toHaveBeenLastCalledWith([
        { at: 7, lat: 36, lon: 138, eleM: 900, accuracyM: 5 },
    ]);
});

test('both deliveries of an Android tap carry one id, and opening the app is no action', async () => {
    const { inbox, tasks } = inboxOn('android');
    const [respond] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    const [task] = Notifications.registerTaskAsync.mock.lastCall;
    const response = { actionIdentifier: 'descent', notification: { date: 42 } };
    await tasks[task]({ data: response });
    await respond(response);
    await respond({ ...response, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' });
    expect(inbox.press.mock.calls).toEqual(new Array(2).fill(['descent', 'descent@42']));
});

test('a Live Activity’s button reaches the hike', async () => {
    const { inbox } = inboxOn('ios');
    await addUserInteractionListener.mock.lastCall[0]({ target: 'summit', timestamp: 9 });
    expect(inbox.press).toHaveBeenCalledWith('summit', 'summit@9');
});

test('a tap that starts an iPhone’s closed app reaches the hike', async () => {
    const tap = { actionIdentifier: 'descent', notification: { date: 42 } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tap);
    const { inbox } = inboxOn('ios');
    await Promise.resolve();
    expect(inbox.press).toHaveBeenCalledWith('descent', 'descent@42');
});
