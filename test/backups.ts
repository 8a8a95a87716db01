import { readFileSync } from 'node:fs';
import { createBackup } from '@/features/backup/utils/createBackup';
import { Job } from '@/features/backup/utils/Job';
import { restoreBackup } from '@/features/backup/utils/restoreBackup';
import { listFiles, TEMP_FOLDER } from '@/services/files';
import { disk } from './database';
import { chooseDocument } from './standIns/expo-document-picker';
import { shared } from './standIns/expo-sharing';

export const newJob = (watcher = {}) =>
    new Job({ onProgress() {}, onShortage: async () => false, ...watcher });

/** The bytes that the share sheet is given. */
export async function backUp(selection = null, job = newJob()) {
    await createBackup(selection, job);
    return readFileSync(shared.at(-1).path);
}

export function restore(bytes, { mode = 'replace', selection = null, job = newJob() } = {}) {
    return restoreBackup(chooseDocument('a.snbackup', bytes), job, async () => ({
        mode,
        selection,
    }));
}

/** Whatever a backup or restore has left lying about, other than a sealed file. */
export async function leftovers() {
    const files = (await listFiles(TEMP_FOLDER)).filter((file) => !file.endsWith('.snbackup'));
    return [...files, ...[...disk.files.keys()].filter((name) => name !== 'library.db')];
}
