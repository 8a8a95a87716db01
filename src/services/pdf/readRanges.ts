import { readRange, type StoredPath } from '@/services/files';
import type { ByteRange } from './protocol';

export function readRanges(path: StoredPath, ranges: readonly ByteRange[]): Promise<Uint8Array[]> {
    return Promise.all(ranges.map(({ start, length }) => readRange(path, start, length)));
}
