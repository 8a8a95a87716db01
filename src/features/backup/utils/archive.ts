import { BrokenSealError, openSealed, writeSealed } from '@/services/crypto';
import { InvalidBackupError } from '@/services/database/dump';
import { LIBRARY_FORMAT } from '@/services/database/migrations';
import {
    childPath,
    fileSize,
    openPicked,
    removePath,
    withTempFolder,
    type StoredPath,
} from '@/services/files';
import { openZip, zipFiles, type OpenZip, type ZipEntry } from '@/services/zip';
import type { Job } from './Job';

// A backup is a flat ZIP, of the dump and the media files, under a seal.
export const DUMP_NAME = 'library.dump';
const ENTRY_NAME = /^[\w-][\w.-]*$/;

/** On phones the ZIP and its sealed copy stand side by side for a while, in both directions. */
export const SPACE_PER_BYTE = 2;

export class BackupTooNewError extends Error {}

export function isDamage(error: unknown): boolean {
    return error instanceof BrokenSealError || error instanceof InvalidBackupError;
}

export function packBackup(files: readonly StoredPath[], to: StoredPath, job: Job): Promise<void> {
    job.begin('packing');
    return writeSealed(to, LIBRARY_FORMAT, (append) => zipFiles(files, append, job.advance));
}

/** Anyone can seal a file, so the archive is not trusted either. */
async function safeEntries(zip: OpenZip, zipBytes: number): Promise<ZipEntry[]> {
    const entries = await zip.entries().catch(() => {
        throw new InvalidBackupError('The archive is unreadable');
    });
    if (!entries.every((entry) => ENTRY_NAME.test(entry.name))) {
        throw new InvalidBackupError('The archive holds a path');
    }
    // The app compresses nothing, so what it packed is never larger than the archive.
    if (entries.reduce((total, entry) => total + entry.size, 0) > zipBytes) {
        throw new InvalidBackupError('The archive unpacks to more than its size');
    }
    return entries;
}

/** Unpacks a picked backup into a folder, and gives its format. */
export function unpackBackup(uri: string, into: StoredPath, job: Job): Promise<number> {
    return withTempFolder(async (folder) => {
        const copy = childPath(folder, 'backup');
        job.begin('decrypting');
        const { format, contents } = await openSealed(await openPicked(uri, copy));
        if (format > LIBRARY_FORMAT) throw new BackupTooNewError();
        const source = contents();
        const zip = await openZip(source, childPath(folder, 'backup.zip'), job.advance);
        // Makes room for the unpacked files.
        await removePath(copy);

        job.begin('unpacking');
        const entries = await safeEntries(zip, source.size);
        await zip.unzip(into, job.advance);
        const sizes = await Promise.all(entries.map(({ name }) => fileSize(childPath(into, name))));
        if (entries.some((entry, index) => entry.size !== sizes[index])) {
            throw new InvalidBackupError('A file is not of its declared size');
        }
        return format;
    });
}
