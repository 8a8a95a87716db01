import { releaseUri, takeIn, type StoredPath } from '@/services/files';
import { blobAt } from '@/services/files/disk.web';
import type { FileEnds } from './types';

/** A browser can't write in place. It writes a copy, and swaps it in when that is complete. */
export async function overwriteEnds(
    path: StoredPath,
    { head, tail, tailAt }: FileEnds,
): Promise<void> {
    const old = await blobAt(path);
    const parts = [head, old.slice(head.length, tailAt), tail, old.slice(tailAt + tail.length)];
    const uri = URL.createObjectURL(new Blob(parts));
    await takeIn(uri, path).finally(() => releaseUri(uri));
}
