// Keeps the library on an Android device: no network in release builds, and no system backups.
const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Only in release, since a debug build loads its code from the developer's computer.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `        <exclude domain="${domain}" path="." />`)
    .join('\n');

// From Android 12, allowBackup no longer stops transfers to a new device.
const EXTRACTION_RULES = `<data-extraction-rules>
    <cloud-backup>
${EVERYTHING}
    </cloud-backup>
    <device-transfer>
${EVERYTHING}
    </device-transfer>
</data-extraction-rules>
`;

const FILES = {
    'release/AndroidManifest.xml': RELEASE_MANIFEST,
    'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
};

async function writeFiles(mod) {
    for (const [name, text] of Object.entries(FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, text);
    }
    return mod;
}

function nameTheRules(mod) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
}

module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeFiles]), nameTheRules);
