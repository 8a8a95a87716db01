import type { StoredPath } from './paths';

export type Bytes = Uint8Array<ArrayBuffer>;

export type Append = (bytes: Uint8Array) => Promise<void>;

/** Hears how many bytes a copy has reached, and stops it by throwing. */
export type OnCopied = (bytes: number) => void;

/** A file that is read by ranges. A range is shorter where the file ends first. */
export interface ByteSource {
    readonly size: number;
    readonly read: (start: number, length: number) => Promise<Bytes>;
}

export interface FolderEntry {
    readonly name: string;
    readonly isFolder: boolean;
}

/** What each platform provides. Whatever writes makes missing folders and replaces an old file. */
export interface Disk {
    /** Writes a file piece by piece. */
    writeInPieces(path: StoredPath, produce: (append: Append) => Promise<void>): Promise<void>;
    readFile(path: StoredPath): Promise<Bytes>;
    openFile(path: StoredPath): Promise<ByteSource>;
    /** Null when there is no such file. */
    fileSize(path: StoredPath): Promise<number | null>;
    /** Empty when there is no such folder. */
    listFolder(path: StoredPath): Promise<FolderEntry[]>;
    moveFile(from: StoredPath, to: StoredPath): Promise<void>;
    /** Removes a file, or a folder with all that it holds. One that is absent is no error. */
    removePath(path: StoredPath): Promise<void>;
    /** An address for players, viewers and native modules. Give it to `releaseUri` when done. */
    fileUri(path: StoredPath): Promise<string>;
    releaseUri(uri: string): void;
    /** Stores what a picker, camera or recorder made, without holding it in memory. */
    takeIn(uri: string, to: StoredPath, onCopied?: OnCopied): Promise<void>;
    /** Lets go of a picked file, taken in or not. The user's original is never touched. */
    releasePicked(uri: string): void;
    freeSpace(): Promise<number>;
}
