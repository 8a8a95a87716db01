import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import {
    childPath,
    openFile,
    withTempFolder,
    writeInPieces,
    type Append,
    type ByteSource,
    type StoredPath,
} from '@/services/files';
import { destination, nativeUri } from '@/services/files/disk';
import { CHUNK_BYTES, type Archiver, type OnProgress } from './types';

// The library drops "file://" but decodes nothing.
const plainPath = (path: StoredPath): string => decodeURIComponent(nativeUri(path));

async function follow(work: Promise<string>, onProgress?: OnProgress): Promise<void> {
    const subscription = subscribe(({ progress }) => {
        try {
            onProgress?.(progress);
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

async function pack(
    from: string | string[],
    to: StoredPath,
    onProgress?: OnProgress,
): Promise<void> {
    // Android would add to an archive that is already there.
    const old = destination(to);
    if (old.exists) old.delete();
    await follow(zip(from, plainPath(to), NO_COMPRESSION), onProgress);
}

async function pour(source: ByteSource, append: Append, onProgress: OnProgress): Promise<void> {
    for (let at = 0; at < source.size; at += CHUNK_BYTES) {
        onProgress(at / source.size);
        await append(await source.read(at, CHUNK_BYTES));
    }
}

// The library works from file to file only.
export const archiver: Archiver = {
    zipFolder: (folder, to, onProgress) => pack(plainPath(folder), to, onProgress),

    zipFiles: (files, append, onProgress) =>
        withTempFolder(async (folder) => {
            const to = childPath(folder, 'archive.zip');
            await pack(files.map(plainPath), to, (packed) => onProgress(packed / 2));
            await pour(await openFile(to), append, (poured) => onProgress((1 + poured) / 2));
        }),

    async openZip(source, spare, onCopied) {
        await writeInPieces(spare, (append) => pour(source, append, onCopied));
        return {
            async entries() {
                const entries = await listContents(plainPath(spare));
                return entries.map(({ path, size }) => ({ name: path, size }));
            },
            unzip: (folder, onProgress) =>
                follow(unzip(plainPath(spare), plainPath(folder)), onProgress),
        };
    },
};
