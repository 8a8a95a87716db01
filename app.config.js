const { version } = require('./package.json');

const APP_ID = 'app.studynotebook';
const PAPER = '#F5F0E6';
const INK = '#1C1917';

// Libraries and the template ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
];

module.exports = {
    name: 'Study Notebook',
    slug: 'study-notebook',
    version,
    icon: './assets/icon.png',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: PAPER,
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: INK },
        blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    // The web builds set this to ".", so that they work from any folder of a site.
    experiments: { baseUrl: process.env.WEB_BASE_URL },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/splash.png',
                imageWidth: 160,
                backgroundColor: PAPER,
                dark: { image: './assets/splash.png', backgroundColor: '#0C0A09' },
            },
        ],
        [
            'expo-audio',
            {
                microphonePermission:
                    'Study Notebook records lectures while you write. Recordings stay on this device.',
                enableBackgroundRecording: true,
                enableBackgroundPlayback: false,
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission: 'Study Notebook puts the photos that you choose on your pages.',
                cameraPermission: false,
            },
        ],
        'react-native-quick-crypto',
        './plugins/withNothingLeaving',
    ],
};
