import { copyInPieces } from './copyInPieces';
import { fileName, type StoredPath } from './paths';
import type { ByteSource, Disk, FolderEntry } from './types';

/** `move` is in the browsers, but not yet in TypeScript's description of them. */
interface MovableFile extends FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
}

const parentOf = (path: StoredPath, create = false): Promise<FileSystemDirectoryHandle> =>
    folderAt(path.split('/').slice(0, -1), create);

const handleAt = async (path: StoredPath, create = false): Promise<FileSystemFileHandle> =>
    (await parentOf(path, create)).getFileHandle(fileName(path), { create });

/** The stored file as a Blob, which reads from the disk as it is used. */
export const blobAt = async (path: StoredPath): Promise<Blob> => (await handleAt(path)).getFile();

// The address is a blob: one, so nothing leaves the browser.
const pickedBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

const sourceOf = (blob: Blob): ByteSource => ({
    size: blob.size,
    read: async (start, length) =>
        new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
});

function nullIfAbsent(error: DOMException): null {
    if (error.name !== 'NotFoundError') throw error;
    return null;
}

export const disk: Disk = {
    async writeInPieces(path, produce) {
        const stream = await (await handleAt(path, true)).createWritable();
        try {
            await produce((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>));
        } catch (error) {
            await stream.abort();
            throw error;
        }
        await stream.close();
    },

    readFile: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),

    openFile: (path) => blobAt(path).then(sourceOf),

    fileSize: (path) => blobAt(path).then((blob) => blob.size, nullIfAbsent),

    async listFolder(path) {
        const folder = await folderAt(path.split('/')).catch(nullIfAbsent);
        const entries: FolderEntry[] = [];
        for await (const { name, kind } of folder?.values() ?? []) {
            entries.push({ name, isFolder: kind === 'directory' });
        }
        return entries;
    },

    async moveFile(from, to) {
        const file = (await handleAt(from)) as MovableFile;
        await file.move(await parentOf(to, true), fileName(to));
    },

    async removePath(path) {
        await parentOf(path)
            .then((parent) => parent.removeEntry(fileName(path), { recursive: true }))
            .catch(nullIfAbsent);
    },

    fileUri: async (path) => URL.createObjectURL(await blobAt(path)),

    releaseUri: (uri) => URL.revokeObjectURL(uri),

    async takeIn(uri, to, onCopied) {
        const { read } = sourceOf(await pickedBlob(uri));
        await disk.writeInPieces(to, (append) => copyInPieces(read, append, onCopied));
    },

    releasePicked: (uri) => disk.releaseUri(uri),

    async freeSpace() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
    },
};
