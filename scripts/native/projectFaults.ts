import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

// All for recording and playing a lecture, but for the tab bar's tick.
const NEEDED_PERMISSIONS = [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
];

const text = (path: string) => readFileSync(path, 'utf8');

const unmet = (project: string, demands: Record<string, boolean>) =>
    Object.keys(demands)
        .filter((demand) => !demands[demand])
        .map((demand) => `${project} project: expected ${demand}`);

/** The permissions left once the app's manifests are merged with its libraries'. */
function releasePermissions(): string[] {
    const manifests = [
        'android/app/src/main',
        'android/app/src/release',
        ...Object.keys(dependencies).map((name) => `node_modules/${name}/android/src/main`),
    ].map((folder) => `${folder}/AndroidManifest.xml`);
    const tags = manifests
        .filter(existsSync)
        .flatMap((path) => text(path).match(/<uses-permission[^>]*>/g) ?? []);
    const nameIn = (tag: string) => /android:name="[^"]*?(\w+)"/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
    return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
}

export function androidFaults(): string[] {
    const manifest = text('android/app/src/main/AndroidManifest.xml');
    const rules = text('android/app/src/main/res/xml/data_extraction_rules.xml');
    const permissions = releasePermissions();
    return unmet('Android', {
        [`only the needed permissions, not ${permissions}`]:
            `${permissions}` === `${NEEDED_PERMISSIONS}`,
        'backups off': manifest.includes('android:allowBackup="false"'),
        'extraction rules': manifest.includes('dataExtractionRules="@xml/data_extraction_rules"'),
        'transfers off': /<device-transfer>\s*<exclude domain="root"/.test(rules),
        'both orientations': manifest.includes('android:screenOrientation="unspecified"'),
    });
}

export function iosFaults(): string[] {
    const info = text('ios/StudyNotebook/Info.plist');
    const project = text('ios/StudyNotebook.xcodeproj/project.pbxproj');
    return unmet('iOS', {
        'a reason for the microphone': info.includes('NSMicrophoneUsageDescription'),
        'a reason for photos': info.includes('NSPhotoLibraryUsageDescription'),
        'no camera': !info.includes('NSCameraUsageDescription'),
        'recording while locked': /UIBackgroundModes<\/key>\s*<array>\s*<string>audio/.test(info),
        'both orientations':
            /UISupportedInterfaceOrientations<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/.test(
                info,
            ),
        'iPhone and iPad': project.includes('TARGETED_DEVICE_FAMILY = "1,2"'),
    });
}
