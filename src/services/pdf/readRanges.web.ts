import type { StoredPath } from '@/services/files';
import { blobAt } from '@/services/files/disk.web';
import type { ByteRange } from './protocol';

/** Finds the file once, since that takes a browser far longer than reading a range of it. */
export async function readRanges(
    path: StoredPath,
    ranges: readonly ByteRange[],
): Promise<Uint8Array[]> {
    const file = await blobAt(path);
    const parts = ranges.map(({ start, length }) =>
        file.slice(start, start + length).arrayBuffer(),
    );
    return (await Promise.all(parts)).map((part) => new Uint8Array(part));
}
