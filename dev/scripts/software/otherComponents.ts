import { createLicenceText, META, type LicensedSoftware } from './licenceText';

const ANDROID = 'The Android Open Source Project';

type Component = [name: string, licence: string, holder: string];

/** CocoaPods and Gradle download these, so node_modules does not hold their licence files. */
const NATIVE_LIBRARIES: Component[] = [
    ['Android Image Cropper', 'Apache-2.0', 'Arthur Teplitzki'],
    ['AndroidX', 'Apache-2.0', ANDROID],
    ['Apache Commons', 'Apache-2.0', 'The Apache Software Foundation'],
    ['BlurView', 'Apache-2.0', 'Dmitry Saviuk'],
    ['Boost', 'BSL-1.0', 'the Boost authors'],
    ['Brotli', 'MIT', 'the Brotli Authors'],
    ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
    ['fast_float', 'MIT', 'The fast_float authors'],
    ['fbjni', 'Apache-2.0', META],
    ['Firebase Cloud Messaging', 'Apache-2.0', 'Google LLC'],
    ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
    ['Folly', 'Apache-2.0', META],
    ['Fresco', 'MIT', META],
    ['Glide', 'BSD-2-Clause-Views', 'Google, Inc.'],
    ['glog', 'BSD-3-Clause', 'Google Inc.'],
    ['Hermes', 'MIT', META],
    ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and Kotlin Programming Language contributors'],
    ['libwebp', 'BSD-3-Clause', 'Google Inc.'],
    [
        'MapLibre Native',
        'BSD-2-Clause',
        '2021 MapLibre contributors, 2018-2021 MapTiler.com, 2014-2020 Mapbox',
    ],
    ['Material Components for Android', 'Apache-2.0', ANDROID],
    ['OkHttp', 'Apache-2.0', 'Square, Inc.'],
    ['Okio', 'Apache-2.0', 'Square, Inc.'],
    ['OpenIAP', 'MIT', 'hyochan'],
    ['SDWebImage', 'MIT', 'Olivier Poitrey'],
    ['ShortcutBadger', 'Apache-2.0', 'Leo Lin'],
    ['SocketRocket', 'BSD-3-Clause', 'Facebook, Inc.'],
    ['SoLoader', 'Apache-2.0', META],
    ['Zstandard', 'BSD-3-Clause', META],
];

/** Data and artwork whose licence requires its text to be distributed with them. */
const ASSETS: Component[] = [
    ['kongo', 'MIT', '2022 ryunosuke'],
    ['Material Design Icons', 'Apache-2.0', 'Pictogrammers'],
    ['山名一覧 on the Web地図', 'MIT', 'Nyanta Anineco'],
];

export function listOtherComponents(): LicensedSoftware[] {
    return [...NATIVE_LIBRARIES, ...ASSETS].map(([name, licence, holder]) => ({
        name,
        licence,
        text: createLicenceText(licence, holder),
    }));
}
