import { NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import {
    childPath,
    fileSize,
    openFile,
    withTempFolder,
    writeInPieces,
    type ByteSource,
    type StoredPath,
} from '@/services/files';
import { destination, nativeUri } from '@/services/files/disk';
import { whenSliceHasRoom } from '@/page/paint/slices';
import { readDirectory, type PlacedEntry } from './directory';
import { pour } from './pour';
import { demand } from './records';
import { eachRun } from './runs';
import type { Archiver, OnProgress } from './types';

// The library drops "file://" but decodes nothing.
const plainPath = (path: StoredPath): string => decodeURIComponent(nativeUri(path));

async function follow(work: Promise<string>, onProgress: OnProgress): Promise<void> {
    const subscription = subscribe(({ progress }) => {
        try {
            onProgress(progress);
        } catch {
            // Android goes on writing after a cancel, so the work is left to end by itself.
        }
    });
    try {
        await work;
    } finally {
        subscription.remove();
    }
}

async function pack(from: string | string[], to: StoredPath): Promise<void> {
    // Android would add to an archive that is already there.
    const old = destination(to);
    if (old.exists) old.delete();
    await zip(from, plainPath(to), NO_COMPRESSION);
}

/** The library inflates whatever it is given, for as long as there is room on the disk. */
async function refuseCompressed(
    archive: ByteSource,
    entries: readonly PlacedEntry[],
    onStep: () => void,
): Promise<void> {
    for (const entry of entries) {
        await eachRun(archive, entry, () => {
            onStep();
            return whenSliceHasRoom();
        });
    }
}

// The library works from file to file only.
export const archiver: Archiver = {
    zipFolder: (folder, to) => pack(plainPath(folder), to),

    zipFiles: (files, append, onProgress) =>
        withTempFolder(async (folder) => {
            const to = childPath(folder, 'archive.zip');
            // Android's progress for a list of files is always 1, so it isn't followed.
            await pack(files.map(plainPath), to);
            const archive = await openFile(to);
            // An archive that a restore would refuse must never pass for a backup.
            await refuseCompressed(archive, await readDirectory(archive), () => onProgress(0));
            await pour(archive, append, onProgress);
        }),

    async openZip(source, spare, onCopied) {
        await writeInPieces(spare, (append) => pour(source, append, onCopied));
        const archive = await openFile(spare);
        const entries = await readDirectory(archive);
        return {
            entries,
            async unzip(folder, onProgress, onFile) {
                await refuseCompressed(archive, entries, () => onProgress(0));
                await follow(unzip(plainPath(spare), plainPath(folder)), onProgress);
                // The library passes over links, and doesn't check its last write to a file.
                for (const { name, size } of entries) {
                    const found = await fileSize(childPath(folder, name));
                    demand(found === size, 'A file is not of its declared size');
                    onFile(name);
                }
            },
        };
    },
};
