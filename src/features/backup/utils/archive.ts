import { BrokenSealError, openSealed, writeSealed } from '@/services/crypto';
import { InvalidBackupError } from '@/services/database/dump';
import { LIBRARY_FORMAT } from '@/services/database/migrations';
import { childPath, removePath, type PickedDocument, type StoredPath } from '@/services/files';
import { bulk } from '@/services/files/bulk';
import { BadZipError, openZip, zipFiles, type OpenZip } from '@/services/zip';
import type { Job } from './Job';

// A backup is a flat ZIP, of the dump and the media files, under a seal.
export const DUMP_NAME = 'library.dump';
const ENTRY_NAME = /^[\w-][\w.-]*$/;

/** On phones the ZIP and its sealed copy stand side by side for a while, in both directions. */
export const SPACE_PER_BYTE = 2;

export class BackupTooNewError extends Error {}

export function isDamage(error: unknown): boolean {
    return [BrokenSealError, BadZipError, InvalidBackupError].some((kind) => error instanceof kind);
}

export function packBackup(files: readonly StoredPath[], to: StoredPath, job: Job): Promise<void> {
    job.begin('packing');
    return writeSealed(to, LIBRARY_FORMAT, (append) => zipFiles(files, append, job.advance));
}

export interface OpenBackup {
    readonly format: number;
    readonly zip: OpenZip;
}

/** Opens a picked backup, for as long as `spareFolder` lasts. */
export async function openBackup(
    picked: PickedDocument,
    spareFolder: StoredPath,
    job: Job,
): Promise<OpenBackup> {
    const copy = childPath(spareFolder, 'backup');
    job.begin('decrypting');
    const { format, contents } = await openSealed(await bulk.openPicked(picked, copy));
    if (format > LIBRARY_FORMAT) throw new BackupTooNewError();
    const source = contents();
    // Some pickers don't tell the file's size, so this may be the first that is known of it.
    await job.needSpace(source.size);
    const zip = await openZip(source, childPath(spareFolder, 'backup.zip'), job.advance);
    // Makes room for the unpacked files.
    await removePath(copy);

    // Anyone can seal a file, so the archive is not trusted either.
    if (!zip.entries.every(({ name }) => ENTRY_NAME.test(name))) {
        throw new InvalidBackupError('The archive holds a path');
    }
    return { format, zip };
}
