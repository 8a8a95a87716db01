import { InvalidBackupError, stageLibrary } from '@/services/database/dump';
import type { Notebook } from '@/services/database/notebooks';
import {
    childPath,
    removePath,
    withTempFolder,
    type PickedDocument,
    type StoredPath,
} from '@/services/files';
import { DUMP_NAME, openBackup, SPACE_PER_BYTE, type OpenBackup } from './archive';
import type { Job } from './Job';

// Rows stand in the dump, then in the staged database, the library and its journal, with indexes.
const SPACE_PER_DUMP_BYTE = 4;
// A file takes whole blocks of the disk.
const SPACE_PER_FILE = 4096;

/** The rows are staged as soon as the dump is out, while the media files follow. */
async function unpack(
    { format, zip }: OpenBackup,
    into: StoredPath,
    job: Job,
): Promise<Notebook[]> {
    const dump = childPath(into, DUMP_NAME);
    let staging: Promise<Notebook[]> | undefined;
    let onBlock: Job['advance'] | undefined;
    job.begin('unpacking');
    try {
        await zip.unzip(into, job.advance, (name) => {
            if (name !== DUMP_NAME) return;
            staging = stageLibrary(dump, format, (fraction) => onBlock?.(fraction));
            staging.catch(() => undefined);
        });
        job.begin('checking');
        onBlock = job.advance;
    } catch (error) {
        // It has to stop before its database and dump are removed.
        onBlock = () => {
            throw error;
        };
        await staging?.catch(() => undefined);
        throw error;
    }
    if (!staging) throw new InvalidBackupError('There is no dump');
    const notebooks = await staging;
    await removePath(dump);
    return notebooks;
}

/** Checks a whole backup, with its files put in a folder and its rows in the staged database. */
export async function stageBackup(
    picked: PickedDocument,
    into: StoredPath,
    job: Job,
): Promise<Notebook[]> {
    await job.needSpace(SPACE_PER_BYTE * (picked.size ?? 0));
    return withTempFolder(async (spare) => {
        const backup = await openBackup(picked, spare, job);
        const needs = backup.zip.entries.map(
            ({ name, size }) =>
                SPACE_PER_FILE + size * (name === DUMP_NAME ? SPACE_PER_DUMP_BYTE : 1),
        );
        await job.needSpace(needs.reduce((total, need) => total + need, 0));
        return unpack(backup, into, job);
    });
}
