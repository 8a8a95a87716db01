import { newId } from '@/page/model/ids';
import { disk } from './disk';
import { childPath, TEMP_FOLDER, type StoredPath } from './paths';
import type { Bytes } from './types';

/** Every file below a folder, by its path from there. */
export async function listFiles(folder: StoredPath): Promise<string[]> {
    const files: string[] = [];
    for (const { name, isFolder } of await disk.listFolder(folder)) {
        if (!isFolder) files.push(name);
        else
            for (const file of await listFiles(childPath(folder, name)))
                files.push(`${name}/${file}`);
    }
    return files;
}

/** Gives fewer bytes where the file ends first. */
export async function readRange(path: StoredPath, start: number, length: number): Promise<Bytes> {
    return (await disk.openFile(path)).read(start, length);
}

/** The path of a new, empty folder that lasts until the next launch at most. */
export function newTempFolder(): StoredPath {
    return childPath(TEMP_FOLDER, newId());
}

/** Lends `work` a folder, and removes it however `work` ends. */
export async function withTempFolder<T>(work: (folder: StoredPath) => Promise<T>): Promise<T> {
    const folder = newTempFolder();
    try {
        return await work(folder);
    } finally {
        // A failure here says nothing of `work`, and the next launch clears the folder.
        await disk.removePath(folder).catch(() => undefined);
    }
}

/** For launch: removes what was shared, or was being worked on, when the app last ran. */
export function clearTempFolders(): Promise<void> {
    return disk.removePath(TEMP_FOLDER);
}

/** Writes a whole file. No reader ever sees half of it, even after a crash. */
export function writeFile(path: StoredPath, bytes: Uint8Array): Promise<void> {
    return withTempFolder(async (folder) => {
        const draft = childPath(folder, 'draft');
        await disk.writeInPieces(draft, (append) => append(bytes));
        await disk.moveFile(draft, path);
    });
}
