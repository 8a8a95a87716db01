import { File, FileMode } from 'expo-file-system';
import { fileUri, type StoredPath } from '@/services/files';
import type { FileEnds } from './types';

/** Writes in place. The head goes last, so a file that has it is complete. */
export async function overwriteEnds(
    path: StoredPath,
    { head, tail, tailAt }: FileEnds,
): Promise<void> {
    // This mode keeps the file's contents.
    const handle = new File(await fileUri(path)).open(FileMode.WriteOnly);
    try {
        handle.offset = tailAt;
        handle.writeBytes(tail);
        handle.offset = 0;
        handle.writeBytes(head);
    } finally {
        handle.close();
    }
}
