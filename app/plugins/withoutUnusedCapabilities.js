const {
    AndroidConfig,
    withEntitlementsPlist,
    withInfoPlist,
    withPlugins,
} = require('expo/config-plugins');

/** Declared by Expo's template or by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    'android.permission.SYSTEM_ALERT_WINDOW',
    // expo-notifications: push messages, and icon badges through ShortcutBadger.
    'com.google.android.c2dm.permission.RECEIVE',
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications adds the push entitlement, but every notification here is local. */
function removePushEntitlement(mod) {
    delete mod.modResults['aps-environment'];
    return mod;
}

/** expo-task-manager adds this mode, but location tasks do not need it. */
function removeBackgroundFetch(mod) {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
}

module.exports = (config) =>
    withPlugins(config, [
        [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
        [withEntitlementsPlist, removePushEntitlement],
        [withInfoPlist, removeBackgroundFetch],
    ]);
