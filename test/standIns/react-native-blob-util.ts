/** The folders that iCloud was told to leave out. */
export const excludedFromBackup = new Set();

export default {
    fs: { dirs: { DocumentDir: '/container/Documents' } },
    ios: { excludeFromBackupKey: async (path) => void excludedFromBackup.add(path) },
};
