import type { Append, ByteSource, StoredPath } from '@/services/files';

/** The archive is broken, or is not as the app writes them. */
export class BadZipError extends Error {}

export interface ZipEntry {
    readonly name: string;
    /** Unpacked. No more than this is ever written. */
    readonly size: number;
}

/** Told how much is done, from 0 to 1. Throwing stops the work, where it can be stopped. */
export type OnProgress = (fraction: number) => void;

export interface OpenZip {
    readonly entries: readonly ZipEntry[];
    /**
     * Refuses a compressed entry. The caller vouches for the names. `onFile` is told of each file
     * once it is whole, which may be while others are still being written.
     */
    unzip(
        folder: StoredPath,
        onProgress: OnProgress,
        onFile: (name: string) => void,
    ): Promise<void>;
}

/** Works in bounded memory. Nothing is compressed, since media and ink already are. */
export interface Archiver {
    /** Packs what a folder holds, with its subfolders. */
    zipFolder(folder: StoredPath, zip: StoredPath): Promise<void>;
    /** Packs files side by side, each under its own name, and hands over the archive in pieces. */
    zipFiles(files: readonly StoredPath[], append: Append, onProgress: OnProgress): Promise<void>;
    /** Where an archive can't be read in its place, it is first copied to `spare`. */
    openZip(source: ByteSource, spare: StoredPath, onProgress: OnProgress): Promise<OpenZip>;
}

/** Browsers reuse buffers of this size, where each larger one is fresh memory from the system. */
export const CHUNK_BYTES = 2 ** 19;
