import type { StoredPath } from '@/services/files';

export interface ZipEntry {
    readonly name: string;
    /** The unpacked size that the archive declares. */
    readonly size: number;
}

/** Told how much is done, from 0 to 1. It must not throw. */
export type OnProgress = (fraction: number) => void;

/** File to file, in bounded memory. Nothing is compressed, since media and ink already are. */
export interface Archiver {
    /** Packs what a folder holds, with its subfolders. */
    zipFolder(folder: StoredPath, zip: StoredPath, onProgress?: OnProgress): Promise<void>;
    /** Packs files side by side, each under its own name. */
    zipFiles(files: readonly StoredPath[], zip: StoredPath, onProgress: OnProgress): Promise<void>;
    listZip(zip: StoredPath): Promise<ZipEntry[]>;
    unzip(zip: StoredPath, folder: StoredPath, onProgress: OnProgress): Promise<void>;
}
