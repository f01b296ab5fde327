import licences from '@yamashiori/app/src/components/Licences/licences.generated.json';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Reads what `expo export --source-maps` and `expo prebuild` have written in app/.
const APP = join(__dirname, '../../app');
const read = (path: string) => readFileSync(join(APP, path), 'utf8');
const compact = (path: string) => read(path).replace(/>\s+</g, '><');
const captures = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map((match) => match[1]).sort();

function assertHolds(path: string, ...parts: string[]) {
    for (const part of parts) assert(compact(path).includes(part), `${path} lacks ${part}`);
}

// @expo/cli contributes only the bundler's module loader.
const licensedNames = new Set(['@expo/cli', ...licences.entries.map(({ name }) => name)]);

for (const platform of ['ios', 'android']) {
    const folder = `dist/_expo/static/js/${platform}`;
    const sources = readdirSync(join(APP, folder))
        .filter((name) => name.endsWith('.map'))
        .flatMap(
            (name) => (JSON.parse(read(`${folder}/${name}`)) as { sources: string[] }).sources
        );
    assert(
        sources.some((path) => path.includes('src/device/')),
        `The ${platform} bundle has no adapters`
    );
    const isDevOnly = (path: string) =>
        path.includes('node_modules/')
            ? /\/(@yamashiori\/dev|sql\.js|maplibre-gl|idb-keyval)\//.test(path)
            : /(^|\/)(dev|testing)\//.test(path);
    assert.deepEqual(sources.filter(isDevOnly), [], `The ${platform} bundle holds code of dev/`);

    const packageNames = captures(sources.join('\n'), /.*node_modules\/((?:@[^/]+\/)?[^/]+)/g);
    assert.deepEqual(
        [...new Set(packageNames)].filter((name) => !licensedNames.has(name)),
        [],
        `The ${platform} bundle has packages that are missing from licences.generated.json`
    );
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
assert.deepEqual(
    captures(
        read(MANIFEST),
        /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g
    ),
    [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_MEDIA_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECEIVE_BOOT_COMPLETED',
        'RECORD_AUDIO',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        // Up to Android 12, expo-media-library requires it even to read a photo's location.
        'WRITE_EXTERNAL_STORAGE',
    ]
);
assertHolds(
    MANIFEST,
    'application/gpx+xml',
    'com.google.android.as',
    'com.android.vending.BILLING',
    'c2dm.permission.RECEIVE" tools:node="remove"',
    '@drawable/notification_icon',
    '@xml/extraction_rules'
);
assertHolds('android/app/src/main/res/xml/extraction_rules.xml', 'path="maps/"', 'path="catalog/"');

const PLIST = 'ios/Yamashiori/Info.plist';
assert.deepEqual(captures(read(PLIST), /<key>NS(\w+)UsageDescription/g), [
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
    'PhotoLibrary',
    'PhotoLibraryAdd',
    'SpeechRecognition',
]);
const [modes] = captures(compact(PLIST), /UIBackgroundModes<\/key><array>(.*?)<\/array>/g);
assert.deepEqual(captures(modes, /<string>(.*?)</g), ['audio', 'location']);
assertHolds(
    PLIST,
    '<key>NSSupportsLiveActivities</key><true/>',
    '<key>NSAllowsArbitraryLoads</key><false/>',
    '<key>RCTAsyncStorageExcludeFromBackup</key><false/>',
    'com.topografix.gpx'
);

const ENTITLEMENTS = 'ios/Yamashiori/Yamashiori.entitlements';
assertHolds(
    ENTITLEMENTS,
    'usernotifications.time-sensitive</key><true/>',
    'CloudDocuments',
    'application-groups'
);
assert(
    !read(ENTITLEMENTS).includes('aps-environment'),
    'The app asks for push, which it never uses'
);

console.log('The phone bundles, manifest, plist and entitlements are as expected.');
