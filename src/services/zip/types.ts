import type { Append, ByteSource, StoredPath } from '@/services/files';

export interface ZipEntry {
    readonly name: string;
    /** The unpacked size that the archive declares. */
    readonly size: number;
}

/** Told how much is done, from 0 to 1. Throwing stops the work, where it can be stopped. */
export type OnProgress = (fraction: number) => void;

export interface OpenZip {
    entries(): Promise<ZipEntry[]>;
    unzip(folder: StoredPath, onProgress: OnProgress): Promise<void>;
}

/** Works in bounded memory. Nothing is compressed, since media and ink already are. */
export interface Archiver {
    /** Packs what a folder holds, with its subfolders. */
    zipFolder(folder: StoredPath, zip: StoredPath, onProgress?: OnProgress): Promise<void>;
    /** Packs files side by side, each under its own name, and hands over the archive in pieces. */
    zipFiles(files: readonly StoredPath[], append: Append, onProgress: OnProgress): Promise<void>;
    /** Where an archive can't be read in its place, it is first copied to `spare`. */
    openZip(source: ByteSource, spare: StoredPath, onProgress: OnProgress): Promise<OpenZip>;
}

export const CHUNK_BYTES = 4 * 2 ** 20;
