// Starts the app's storage as a new process would: on the same disk, with nothing in memory.

const OUTLIVE_THE_APP = [
    'expo-sqlite',
    'expo-file-system',
    'expo-sharing',
    'expo-document-picker',
    'react-native-zip-archive',
    // These hold no state, and are slow to load.
    'react-native',
    '@shopify/react-native-skia',
    'valibot',
    '@/i18n',
];
for (const name of OUTLIVE_THE_APP) {
    const loaded = require(name);
    jest.doMock(name, () => loaded);
}

// Every PDF has three pages here, since the engine stores nothing.
jest.mock('@/services/pdf/sharedRasteriser', () => ({
    rasteriser: { run: async () => Array(3).fill({ width: 720, height: 405 }) },
}));
jest.mock('@/services/pdf', () => ({
    ...require('@/services/pdf/intake'),
    ...require('@/services/pdf/PdfError'),
}));
jest.mock('@/features/lecture', () => ({ finishRecording: async () => {} }));
// The clock is fake, so nothing may wait on it.
jest.mock('@/page/paint/nextTask', () => ({ nextTask: async () => {} }));

export async function launch() {
    jest.clearAllTimers();
    jest.resetModules();
    const app = {
        ...require('@/features/pdf/stores/importRun'),
        ...require('@/features/pdf/utils/storeImport'),
        ...require('@/services/database/connection'),
        ...require('@/services/database/dump'),
        ...require('@/services/database/mediaSweep'),
        ...require('@/services/database/notebooks'),
        ...require('@/services/database/notes'),
        ...require('@/services/database/sections'),
        ...require('@/services/database/settings'),
        ...require('@/services/database/tags'),
        ...require('@/services/database/time'),
        ...require('@/services/database/treeEdits'),
        ...require('@/services/files'),
        ...require('@/services/pages'),
        ...require('../backups'),
    };
    await app.clearTempFolders();
    await app.discardStaged();
    await app.openLibrary();
    await app.loadSettings();
    await app.sweepMedia();
    return app;
}
