import type { Append, ByteSource } from '@/services/files';
import { CHUNK_BYTES, type OnProgress } from './types';

/** Copies a range, a chunk at a time. Progress is by the place in the whole source. */
export async function pour(
    source: ByteSource,
    append: Append,
    onProgress: OnProgress,
    start = 0,
    length = source.size,
): Promise<void> {
    for (let at = start, end = start + length; at < end; at += CHUNK_BYTES) {
        onProgress(at / source.size);
        await append(await source.read(at, Math.min(CHUNK_BYTES, end - at)));
    }
}
