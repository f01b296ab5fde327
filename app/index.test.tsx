import './src/device/testing/hermesGlobals';
import { getNativeModule } from './src/device/testing/nativeModules';

import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { roundTrip, spot } from '@yamashiori/core/guidance/testing/walks';
import { newItinerary } from '@yamashiori/core/plan/itinerary';
import { registerRootComponent } from 'expo';
import { cloneElement } from 'react';
import { ActivityIndicator, AppState, Platform, StyleSheet, Vibration } from 'react-native';
import NATIVE_STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { Provider as StoreProvider } from 'react-redux';
import { outsideFile } from '../dev/standins/scriptedDocuments';
import './index';
import { SCREENS } from './src/components/Navigator/screens';
import { wordingFor } from './src/locales/wording';
import { addOneOfEach } from './src/services/safekeeping/testing/hikerData';
import { queries } from './src/store/queries';

jest.mock('expo/src/launch/registerRootComponent', () => jest.fn());

const OFF_ROUTE_POSITIONS = new Array(5).fill(spot(60, 20));

const rootElement = registerRootComponent.mock.lastCall[0]();
const consoleError = jest.spyOn(console, 'error');
let services;
let recordId;

beforeAll(async () => {
    services = await rootElement.props.openServices();
    services.events.on('problem', (problem) => console.error(problem));
    recordId = (await addOneOfEach(services)).record.id;
});

const startHike = () => services.hike.start(newItinerary(roundTrip(), Date.now()));

function setAppState(state) {
    AppState.currentState = state;
    return act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
    );
}

/** Emits a task event as the operating system does, and waits until the task has finished. */
function runBackgroundTask(taskName, data) {
    const taskManager = getNativeModule('ExpoTaskManager');
    return new Promise((resolve) => {
        taskManager.notifyTaskFinishedAsync = resolve;
        taskManager.emit(taskManager.EVENT_NAME, { data, executionInfo: { taskName } });
    });
}

function deliverPositions(positions) {
    const locations = positions.map(([longitude, latitude], index) => ({
        timestamp: Date.now() + index * 10_000,
        coords: { longitude, latitude, altitude: 500, accuracy: 5 },
    }));
    return runBackgroundTask('hike-positions', { locations });
}

/** Makes the document picker return the file that was last given to the share sheet. */
function pickLastSharedFile() {
    const [uri] = getNativeModule('ExpoSharing').shareAsync.mock.lastCall;
    getNativeModule('ExpoDocumentPicker').getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });
    return services.adapters.documents.pick();
}

describe('with no screen mounted', () => {
    beforeEach(startHike);
    afterEach(() => services.hike.discard());

    test('leaving the route speaks, vibrates and notifies', async () => {
        await deliverPositions(OFF_ROUTE_POSITIONS);
        expect(getNativeModule('ExpoSpeech').speak).toHaveBeenCalledWith(
            expect.any(String),
            expect.stringContaining('You are off route'),
            expect.anything()
        );
        expect(Vibration.vibrate).toHaveBeenCalled();
        expect(
            getNativeModule('ExpoNotificationScheduler').scheduleNotificationAsync
        ).toHaveBeenCalledWith(
            'route',
            expect.objectContaining({ title: 'You are off route' }),
            Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'hike-alerts-1' }
        );
    });

    test('a notification action reaches the hike', async () => {
        getNativeModule('ExpoNotificationsEmitter').emit('onDidReceiveNotificationResponse', {
            actionIdentifier: 'descent',
            notification: { date: 1, request: { content: {} } },
        });
        await waitFor(async () =>
            expect((await services.hike.view()).guidance.descentAt).not.toBeNull()
        );
    });
});

describe('with only the globals of Hermes', () => {
    test('a Japanese text with a count of 1 is translated', () => {
        const { t } = wordingFor('ja', 'metric');
        expect(t('logbook.count', { count: 1 })).toBe('1件の記録');
    });

    test('an exported GPX file can be imported', async () => {
        await services.recordExports.shareRecord(
            await services.storage.records.table.get(recordId),
            'gpx'
        );
        const { files } = await services.imports.read(
            services.imports.stage([await pickLastSharedFile()])
        );
        expect(files).toMatchObject([{ hikes: [{ facts: { name: '高尾山 🗻' } }] }]);
    });

    test('a backup restores a deleted track', async () => {
        const expectedTrack = await services.storage.records.track(recordId);
        await services.backup.offer(await services.backup.make());
        await services.records.remove(recordId);
        await services.restore.from(await pickLastSharedFile());
        expect(await services.storage.records.track(recordId)).toEqual(expectedTrack);
    });
});

describe('under the native renderer', () => {
    const TABS = ['Climb', 'Records', 'Peaks', 'Stats', 'Settings'];
    const layoutEvent = {
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } },
        persist() {},
    };
    const findHostElements = () =>
        screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
    let routeParams;
    let store;

    /** Lays out each new view, and waits until nothing is loading. */
    async function waitUntilLoaded() {
        const measuredElements = new Set();
        await waitFor(
            async () => {
                await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
                const pending = findHostElements().filter(
                    (element) => element.props.onLayout && !measuredElements.has(element)
                );
                pending.forEach((element) => measuredElements.add(element));
                await act(async () => pending.forEach(({ props }) => props.onLayout(layoutEvent)));
                expect(
                    pending.length + screen.UNSAFE_queryAllByType(ActivityIndicator).length
                ).toBe(0);
            },
            { timeout: 30_000 }
        );
    }

    async function openScreen(name) {
        const navigationRef = createNavigationContainerRef();
        render(cloneElement(rootElement, { navigationRef }));
        await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 30_000 });
        store = screen.UNSAFE_getByType(StoreProvider).props.store;
        const route = TABS.includes(name)
            ? { name: 'Home', params: { screen: name } }
            : { name, params: routeParams };
        act(() => navigationRef.reset({ routes: [route] }));
        await waitUntilLoaded();
    }

    const findUnsupportedStyles = () =>
        findHostElements()
            .flatMap(({ props }) => Object.keys(StyleSheet.flatten(props.style) ?? {}))
            .filter((name) => !(name in NATIVE_STYLE_ATTRIBUTES));

    const findBareStrings = () =>
        findHostElements()
            .filter(({ type }) => type !== 'Text')
            .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

    beforeAll(async () => {
        const { catalog, draftPlan, imports, maps, recordExports, storage } = services;
        const [mountain] = await catalog.searchMountains('高尾山', 1);
        const course = await catalog.course((await catalog.coursesOf(mountain.id))[0].id);
        await draftPlan.begin(course);
        await maps.requestFor(course);
        await recordExports.shareRecord(await storage.records.table.get(recordId), 'gpx');
        const gpxBytes = await (await pickLastSharedFile()).read();
        // Each screen reads only its own parameters from this.
        routeParams = {
            mountainId: mountain.id,
            courseId: course.id,
            course,
            areaId: (await maps.areas())[0].id,
            withPlan: true,
            recordId,
            index: 0,
            batchId: imports.stage([outsideFile('hike.gpx', gpxBytes)]),
            listId: mountain.listIds[0],
            search: '',
            show: 'all',
        };
    });

    // Cancels the cache's eviction timers, which would keep Jest running.
    afterAll(() => void store.dispatch(queries.util.resetApiState()));

    async function expectScreenToRender(name) {
        consoleError.mockClear();
        await openScreen(name);
        // A virtualized list updates itself from a timer, outside act().
        const errors = consoleError.mock.calls.filter(
            ([message]) => !/not wrapped in act/.test(message)
        );
        expect(errors).toEqual([]);
        expect(findUnsupportedStyles()).toEqual([]);
        expect(findBareStrings()).toEqual([]);
    }

    const HIKE_SCREENS = ['Hike', 'Emergency'];
    const otherScreens = Object.keys(SCREENS).filter(
        (name) => name !== 'Home' && !HIKE_SCREENS.includes(name)
    );

    test.each([...TABS, ...otherScreens])('%s renders', (name) => expectScreenToRender(name));

    describe('during a hike', () => {
        beforeEach(async () => {
            await startHike();
            await deliverPositions([spot(0, 0)]);
        });
        afterEach(() => act(() => services.hike.discard()));

        test.each(HIKE_SCREENS)('%s renders', (name) => expectScreenToRender(name));

        test('positions are not rendered until the app returns to the foreground', async () => {
            await openScreen('Hike');
            await setAppState('background');
            await act(() => deliverPositions(OFF_ROUTE_POSITIONS));
            await waitUntilLoaded();
            expect(screen.queryAllByText(/off route/i)).toHaveLength(0);
            await setAppState('active');
            expect(await screen.findAllByText(/off route/i)).not.toHaveLength(0);
        });
    });
});
