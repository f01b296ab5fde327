const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

/** Android gives up on an app's cloud backup past 25 MB, so what can be had again stays out. */
const excludes = ['catalog', 'maps', 'outbox', 'restore']
    .map((folder) => `<exclude domain="file" path="${folder}/"/>`)
    .join('');

const RULES = {
    'android:fullBackupContent': [
        'backup_rules',
        `<full-backup-content>${excludes}</full-backup-content>`,
    ],
    'android:dataExtractionRules': [
        'extraction_rules',
        `<data-extraction-rules><cloud-backup>${excludes}</cloud-backup></data-extraction-rules>`,
    ],
};

function writeRules(mod) {
    const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    mkdirSync(folder, { recursive: true });
    for (const [name, xml] of Object.values(RULES)) writeFileSync(join(folder, `${name}.xml`), xml);
    return mod;
}

function nameRules(mod) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(RULES))
        application.$[attribute] = `@xml/${name}`;
    return mod;
}

module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
