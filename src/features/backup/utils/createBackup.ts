import { format } from 'date-fns/format';
import { dumpLibrary, weighLibrary, type Selection } from '@/services/database/dump';
import { withMediaHeld } from '@/services/database/mediaSweep';
import {
    childPath,
    fileSize,
    mediaPath,
    removePath,
    TEMP_FOLDER,
    withTempFolder,
    type StoredPath,
} from '@/services/files';
import { shareFile } from '@/services/share';
import { lastBackupAt } from '../stores/lastBackup';
import { DUMP_NAME, packBackup, SPACE_PER_BYTE } from './archive';
import { finishOpenWork } from './finishOpenWork';
import type { Job } from './Job';

// Holds the last backup for whichever app is receiving it, until the next backup or launch.
const OUTBOX = childPath(TEMP_FOLDER, 'backup');

export interface CreatedBackup {
    readonly name: string;
    readonly bytes: number;
    /** Files that rows name, but that the device no longer has. */
    readonly missingFiles: number;
}

/** Adds the size of each file that isn't in `sizes` yet, or null where the file is missing. */
async function measure(media: readonly string[], sizes: Map<string, number | null>): Promise<void> {
    const unknown = media.filter((path) => !sizes.has(path));
    await Promise.all(
        unknown.map(async (path) => sizes.set(path, await fileSize(mediaPath(path)))),
    );
}

/** Gives the number of missing files. */
async function writeBackup(selection: Selection, to: StoredPath, job: Job): Promise<number> {
    const sizes = new Map<string, number | null>();
    const { rowBytes, media: expected } = await weighLibrary(selection);
    await measure(expected, sizes);
    const mediaBytes = expected.reduce((total, path) => total + (sizes.get(path) ?? 0), 0);
    await job.needSpace(rowBytes + SPACE_PER_BYTE * (rowBytes + mediaBytes));

    return withTempFolder(async (folder) => {
        const dump = childPath(folder, DUMP_NAME);
        const media = await dumpLibrary(selection, dump, job.advance);
        await measure(media, sizes);
        const present = media.filter((path) => sizes.get(path) !== null);
        await packBackup([dump, ...present.map(mediaPath)], to, job);
        return media.length - present.length;
    });
}

/** Makes the backup file and offers it to the share sheet. */
export async function createBackup(selection: Selection, job: Job): Promise<CreatedBackup> {
    job.begin('collecting');
    await finishOpenWork();
    await removePath(OUTBOX);

    const now = Date.now();
    const name = `Study Notebook ${format(now, 'yyyy-MM-dd HH.mm')}.snbackup`;
    const backup = childPath(OUTBOX, name);
    try {
        const missingFiles = await withMediaHeld(() => writeBackup(selection, backup, job));
        job.advance(1);
        const bytes = (await fileSize(backup))!;
        await shareFile(backup, 'application/octet-stream');
        // A backup of some notebooks says nothing of how safe the others are. The receiver may
        // still be reading, so a date that can't be stored must not take the file away.
        if (selection === null) await lastBackupAt.set(now).catch(() => undefined);
        return { name, bytes, missingFiles };
    } catch (error) {
        await removePath(OUTBOX);
        throw error;
    }
}
