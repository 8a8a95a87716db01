import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { StoredPath } from '@/services/files';
import { destination, nativeUri } from '@/services/files/disk';
import type { Archiver, OnProgress } from './types';

// The library drops "file://" but decodes nothing.
const plainPath = (path: StoredPath): string => decodeURIComponent(nativeUri(path));

async function follow(work: Promise<string>, onProgress?: OnProgress): Promise<void> {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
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

export const archiver: Archiver = {
    zipFolder: (folder, to, onProgress) => pack(plainPath(folder), to, onProgress),

    zipFiles: (files, to, onProgress) => pack(files.map(plainPath), to, onProgress),

    async listZip(from) {
        const entries = await listContents(plainPath(from));
        return entries.map(({ path, size }) => ({ name: path, size }));
    },

    unzip: (from, folder, onProgress) =>
        follow(unzip(plainPath(from), plainPath(folder)), onProgress),
};
