import type { ByteSource } from '@/services/files';
import type { PlacedEntry } from './directory';
import { demand, numberAt, readRecord, SEE_ZIP64 } from './records';

const HEADER = { signature: 0x04034b50, bytes: 30 };
const STORED = 0;
const DEFLATED = 8;

// From RFC 1951. A block's first bit says that it is the last, and the next two how it is coded.
const BLOCK_HEADER_BYTES = 5;
const EMPTY_LAST_BLOCK = 0x0003;

/** Told where some of a file's bytes lie in the archive, as they are. */
type TakeRun = (start: number, length: number) => Promise<void> | void;

/** Android deflates even at level 0, which gives blocks that hold their bytes as they are. */
async function eachBlock(
    zip: ByteSource,
    start: number,
    { size, packedSize }: PlacedEntry,
    take: TakeRun,
): Promise<void> {
    let left = size;
    for (let at = start, isLast = false; !isLast;) {
        const header = await readRecord(zip, at, BLOCK_HEADER_BYTES);
        if (numberAt(header, 0, 2) === EMPTY_LAST_BLOCK) break;
        demand((header[0]! & 0b110) === 0, 'An entry is compressed');
        isLast = (header[0]! & 1) === 1;
        const length = numberAt(header, 1, 2);
        at += BLOCK_HEADER_BYTES + length;
        left -= length;
        demand(left >= 0 && at <= start + packedSize, 'An entry is larger than it says');
        await take(at - length, length);
    }
    demand(left === 0, 'An entry is smaller than it says');
}

/**
 * Goes through an entry's contents without inflating anything, and refuses one that would need it.
 * So an entry that passes can't unpack to more than its `size`, whoever unpacks it.
 */
export async function eachRun(zip: ByteSource, entry: PlacedEntry, take: TakeRun): Promise<void> {
    const { method, offset, size, packedSize, limit } = entry;
    const header = await readRecord(zip, offset, HEADER.bytes);
    // Some readers follow the entry's own header, and some the directory.
    const agrees = (at: number, value: number): boolean =>
        [value, 0, SEE_ZIP64].includes(numberAt(header, at, 4));
    demand(
        numberAt(header, 0, 4) === HEADER.signature &&
            numberAt(header, 8, 2) === method &&
            agrees(18, packedSize) &&
            agrees(22, size),
        'An entry differs from the directory',
    );
    const start = offset + HEADER.bytes + numberAt(header, 26, 2) + numberAt(header, 28, 2);
    demand(start + packedSize <= limit, 'Two entries overlap');

    if (method === DEFLATED) return eachBlock(zip, start, entry, take);
    demand(method === STORED && size === packedSize, 'An entry is compressed');
    await take(start, size);
}
