import { Directory, File, FileMode, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { newId } from '@/page/model/ids';
import { copyInPieces } from './copyInPieces';
import { childPath, MEDIA_FOLDER, TEMP_FOLDER, type StoredPath } from './paths';
import type { Bytes, Disk, OnCopied } from './types';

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

/** A file:// address is the app's own copy. Android's content:// is the user's original. */
const isOwnCopy = (uri: string): boolean => uri.startsWith('file:');

/** blob-util doesn't decode an address. */
const placeOf = (file: File): string => decodeURIComponent(file.uri.slice('file://'.length));

/**
 * expo-file-system's copy can't be followed or stopped, and its handles would wait on the JS
 * thread for a provider that is still downloading. blob-util cuts a piece on a native thread.
 */
async function copyFromProvider(uri: string, to: StoredPath, onCopied: OnCopied): Promise<void> {
    const piecePath = childPath(TEMP_FOLDER, newId());
    const piece = destination(piecePath);
    const read = async (start: number, length: number): Promise<Bytes> => {
        // At a start of 0 blob-util first looks the file up by a path, which a document may lack.
        await BlobUtil.fs.slice(uri, placeOf(piece), start || Number.MIN_VALUE, start + length);
        return piece.bytes();
    };
    try {
        await disk.writeInPieces(to, (append) => copyInPieces(read, append, onCopied));
    } finally {
        await disk.removePath(piecePath);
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

    async takeIn(uri, to, onCopied) {
        if (isOwnCopy(uri)) await new File(uri).move(destination(to), { overwrite: true });
        else if (onCopied) await copyFromProvider(uri, to, onCopied);
        // expo-file-system's copy makes an empty file of a document that its provider streams.
        else await BlobUtil.fs.cp(uri, placeOf(destination(to)));
    },

    releasePicked(uri) {
        const copy = isOwnCopy(uri) ? new File(uri) : null;
        if (copy?.exists) copy.delete();
    },

    freeSpace: async () => Paths.availableDiskSpace,
};
