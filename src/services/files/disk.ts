import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { MEDIA_FOLDER, type StoredPath } from './paths';
import type { Bytes, Disk } from './types';

/** The `file://` address of a file or folder, whether or not it exists. */
export function nativeUri(path: StoredPath): string {
    const root = path.startsWith(MEDIA_FOLDER) ? Paths.document : Paths.cache;
    // The library's own joining leaves characters such as [ and ^, which Android then refuses.
    return root.uri + path.split('/').map(encodeURIComponent).join('/');
}

const fileAt = (path: StoredPath): File => new File(nativeUri(path));
const folderAt = (path: StoredPath): Directory => new Directory(nativeUri(path));

/** A file that is about to be written, with its folder made. */
export function destination(path: StoredPath): File {
    const parent = path.slice(0, path.lastIndexOf('/')) as StoredPath;
    folderAt(parent).create({ intermediates: true, idempotent: true });
    return fileAt(path);
}

function bytesOf(file: File, start: number, length: number): Bytes {
    const handle = file.open(FileMode.ReadOnly);
    try {
        handle.offset = start;
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

export const disk: Disk = {
    async writeInPieces(path, produce) {
        const file = fileAt(path);
        file.create({ intermediates: true, overwrite: true });
        const handle = file.open(FileMode.WriteOnly);
        try {
            await produce(async (bytes) => handle.writeBytes(bytes));
        } finally {
            handle.close();
        }
    },

    readFile: async (path) => fileAt(path).bytes(),

    async openFile(path) {
        const file = fileAt(path);
        return { size: file.size, read: async (start, length) => bytesOf(file, start, length) };
    },

    async openPicked(uri, spare) {
        await disk.takeIn(uri, spare);
        return disk.openFile(spare);
    },

    async fileSize(path) {
        const file = fileAt(path);
        return file.exists ? file.size : null;
    },

    async listFolder(path) {
        const folder = folderAt(path);
        const entries = folder.exists ? folder.list() : [];
        return entries.map((entry) => ({ name: entry.name, isFolder: entry instanceof Directory }));
    },

    moveFile: async (from, to) => fileAt(from).move(destination(to), { overwrite: true }),

    async removePath(path) {
        [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
    },

    fileUri: async (path) => nativeUri(path),

    releaseUri: () => undefined,

    async takeIn(uri, to) {
        // A file:// address is the app's own copy. Android's content:// is the user's original.
        const relocate = uri.startsWith('file:') ? 'move' : 'copy';
        await new File(uri)[relocate](destination(to), { overwrite: true });
    },

    freeSpace: async () => Paths.availableDiskSpace,
};
