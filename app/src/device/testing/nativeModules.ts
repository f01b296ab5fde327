import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Image, NativeModules } from 'react-native';
import { sqliteModule } from './sqlite';

const { SharedObject } = globalThis.expo;
const resolveWith = (value?: unknown) => jest.fn(async () => value);
const grantPermission = resolveWith({ status: 'granted', granted: true, canAskAgain: true });

/** Members that jest-expo's generated mocks lack, or for which they return nothing. */
const EXPO_MODULE_MEMBERS = {
    ExpoAudio: {
        AudioPlayer: class extends SharedObject {},
        AudioPlaylist: class extends SharedObject {},
        AudioRecorder: class extends SharedObject {},
        getRecordingPermissionsAsync: grantPermission,
    },
    ExpoBattery: { getBatteryLevelAsync: resolveWith(0.9) },
    ExpoCrypto: {
        randomUUID,
        digestAsync: async (_algorithm, bytes) =>
            Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
    },
    ExpoIap: { initConnection: resolveWith(true), getAvailableItems: resolveWith([]) },
    ExpoLocalization: { getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }] },
    ExpoLocation: {
        getForegroundPermissionsAsync: grantPermission,
        getBackgroundPermissionsAsync: grantPermission,
        hasServicesEnabledAsync: resolveWith(true),
    },
    ExpoMediaLibraryNext: {
        Album: class {},
        Asset: class {},
        Query: class {},
        getPermissionsAsync: resolveWith({ granted: false, canAskAgain: true }),
    },
    ExpoNetwork: { getNetworkStateAsync: resolveWith({ isConnected: false }) },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: resolveWith() },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: grantPermission },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoSQLite: sqliteModule,
    ExpoSpeech: {
        speak: jest.fn(async (id: string) => {
            getNativeModule('ExpoSpeech').emit('Exponent.speakingStarted', { id });
            getNativeModule('ExpoSpeech').emit('Exponent.speakingDone', { id });
        }),
    },
    ExpoSpeechRecognition: {},
    ExpoTaskManager: { EVENT_NAME: 'TaskManager.executeTask' },
    ExpoVideo: { VideoPlayer: class extends SharedObject {} },
    ExpoWidgets: {
        LiveActivityFactory: class {
            start() {}
            getInstances = () => [];
        },
    },
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireOptionalNativeModule } = expoModulesCore;
const modulesByName = new Map([['ExpoGo', null]]);

/** Unlike jest-expo, returns one instance for each `name`, so that a test can emit its events. */
export function getNativeModule(name: string) {
    if (!modulesByName.has(name)) {
        const nativeModule =
            requireOptionalNativeModule(name) ?? new expoModulesCore.NativeModule();
        // The generated stub shadows the working method of the prototype.
        delete nativeModule.addListener;
        Object.assign(nativeModule, { __expo_module_name__: name }, EXPO_MODULE_MEMBERS[name]);
        modulesByName.set(name, nativeModule);
    }
    return modulesByName.get(name);
}
expoModulesCore.requireNativeModule = getNativeModule;

const MAPLIBRE_MODULES =
    'Camera GeoJSONSource Images Location Log MapView Network Offline StaticMap TransformRequest VectorSource';
for (const name of MAPLIBRE_MODULES.split(' ')) {
    NativeModules[`MLRN${name}Module`] = { onLog: () => ({ remove() {} }) };
}
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${name}Picker`] = { open: jest.fn() };
}
NativeModules.SourceCode = { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) };
Image.resolveAssetSource = () => ({ uri: 'image', scale: 1 });

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));
jest.mock('@expo/dom-webview', () => ({ WebView: 'WebView' }));
jest.mock('axios', () => ({ get: () => Promise.reject(new Error('Network Error')) }));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

/** Every asset has the same module id under Jest, and only the catalog's content matters. */
jest.mock('expo-asset', () => {
    const { File, Paths } = jest.requireActual('expo-file-system');
    class Asset {
        hash = 'asset-hash';
        static fromModule = () => new Asset();
        async downloadAsync() {
            const file = new File(Paths.cache, 'asset');
            if (!file.exists) file.write(mockReadCatalog());
            return Object.assign(this, { downloaded: true, localUri: file.uri });
        }
    }
    return { Asset };
});
const mockReadCatalog = () => readFileSync(require.resolve('../../../assets/catalog.db'));
