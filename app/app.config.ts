import type { ExpoConfig } from 'expo/config';
import { ios as usage } from './systemTexts/en.json';

const APP_ID = 'app.yamashiori';
const BRAND_COLOR = '#264653';
const GPX_TYPE = 'com.topografix.gpx';

const config: ExpoConfig = {
    name: 'Yamashiori',
    slug: 'yamashiori',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: './systemTexts/en.json', ja: './systemTexts/ja.json' },
    ios: {
        bundleIdentifier: APP_ID,
        config: { usesNonExemptEncryption: false },
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: {
            // For alerts. expo-audio's own option would also add an unused Android media service.
            UIBackgroundModes: ['audio'],
            RCTAsyncStorageExcludeFromBackup: false,
            UTImportedTypeDeclarations: [
                {
                    UTTypeIdentifier: GPX_TYPE,
                    UTTypeDescription: 'GPX',
                    UTTypeConformsTo: ['public.xml'],
                    UTTypeTagSpecification: { 'public.filename-extension': ['gpx'] },
                },
            ],
            CFBundleDocumentTypes: [
                {
                    CFBundleTypeName: 'GPX',
                    LSHandlerRank: 'Alternate',
                    LSItemContentTypes: [GPX_TYPE],
                },
            ],
        },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            backgroundColor: BRAND_COLOR,
        },
        permissions: [
            'VIBRATE',
            // Location jobs are persisted, and Android refuses that without the boot permission.
            'RECEIVE_BOOT_COMPLETED',
            // Without it, the scheduled sunset and no-position reminders are inexact alarms.
            'SCHEDULE_EXACT_ALARM',
        ],
        intentFilters: [
            {
                action: 'VIEW',
                category: ['DEFAULT'],
                data: ['application/gpx+xml', 'application/octet-stream'].map((mimeType) => ({
                    scheme: 'content',
                    mimeType,
                })),
            },
        ],
    },
    plugins: [
        // First, so that it runs after the plugins whose additions it removes.
        './plugins/withoutUnusedCapabilities',
        './plugins/withBackupRules',
        [
            'expo-splash-screen',
            { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
        ],
        ['expo-localization', { supportedLocales: ['en', 'ja'] }],
        [
            'expo-location',
            {
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
                locationWhenInUsePermission: usage.NSLocationWhenInUseUsageDescription,
                locationAlwaysAndWhenInUsePermission:
                    usage.NSLocationAlwaysAndWhenInUseUsageDescription,
                locationAlwaysPermission: false,
                // Never requested, but the App Store rejects a binary that links CoreMotion without it.
                motionUsagePermission: usage.NSMotionUsageDescription,
            },
        ],
        [
            'expo-audio',
            {
                enableBackgroundPlayback: false,
                microphonePermission: usage.NSMicrophoneUsageDescription,
            },
        ],
        [
            'expo-speech-recognition',
            {
                androidSpeechServicePackages: ['com.google.android.as'],
                microphonePermission: usage.NSMicrophoneUsageDescription,
                speechRecognitionPermission: usage.NSSpeechRecognitionUsageDescription,
            },
        ],
        [
            'expo-media-library',
            {
                isAccessMediaLocationEnabled: true,
                granularPermissions: ['photo'],
                preventAutomaticLimitedAccessAlert: true,
                photosPermission: usage.NSPhotoLibraryUsageDescription,
                savePhotosPermission: usage.NSPhotoLibraryAddUsageDescription,
            },
        ],
        [
            'expo-image-picker',
            { cameraPermission: false, photosPermission: usage.NSPhotoLibraryUsageDescription },
        ],
        ['expo-file-system', { supportsOpeningDocumentsInPlace: false }],
        [
            'expo-widgets',
            { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` },
        ],
        // Any option given to expo-video could remove the background audio mode that alerts need.
        'expo-video',
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
        'expo-sqlite',
        'expo-iap',
        '@maplibre/maplibre-react-native',
        'react-native-cloud-storage',
    ],
};

export default config;
