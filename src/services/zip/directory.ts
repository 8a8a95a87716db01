// Reads a ZIP's central directory, by the layout in PKWARE's APPNOTE. The phones' library doesn't
// tell where an entry lies. Whatever another reader could take in a second way is refused.
import type { Bytes, ByteSource } from '@/services/files';
import { demand, numberAt, readRecord, SEE_ZIP64 } from './records';
import type { ZipEntry } from './types';

const ENTRY = { signature: 0x02014b50, bytes: 46 };
const END = { signature: 0x06054b50, bytes: 22 };
const END_64 = { signature: 0x06064b50, bytes: 56 };
const END_64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_FIELD = 1;

/** It is read whole. This is room for about 250,000 files. */
const MOST_DIRECTORY_BYTES = 2 ** 25;

export interface PlacedEntry extends ZipEntry {
    readonly method: number;
    readonly packedSize: number;
    /** Where its own header starts. */
    readonly offset: number;
    /** Where the next entry or the directory starts. */
    readonly limit: number;
}

async function findDirectory(zip: ByteSource): Promise<{ start: number; length: number }> {
    let endAt = zip.size - END.bytes;
    const locatorAt = endAt - END_64_LOCATOR.bytes;
    const locator = await readRecord(zip, locatorAt, END_64_LOCATOR.bytes);
    const end = await readRecord(zip, endAt, END.bytes);
    demand(numberAt(end, 0, 4) === END.signature, 'The archive has no end');
    let [length, start] = [numberAt(end, 12, 4), numberAt(end, 16, 4)];

    if (numberAt(locator, 0, 4) === END_64_LOCATOR.signature) {
        endAt = numberAt(locator, 8, 8);
        const end64 = await readRecord(zip, endAt, END_64.bytes);
        const [length64, start64] = [numberAt(end64, 40, 8), numberAt(end64, 48, 8)];
        demand(
            numberAt(end64, 0, 4) === END_64.signature &&
                endAt + END_64.bytes === locatorAt &&
                [length64, SEE_ZIP64].includes(length) &&
                [start64, SEE_ZIP64].includes(start),
            'The archive has two directories',
        );
        [length, start] = [length64, start64];
    }
    demand(start + length === endAt, 'The directory is not at the end');
    demand(length <= MOST_DIRECTORY_BYTES, 'The directory is too large');
    return { start, length };
}

/** Gives a function that widens each short field in turn, where the extra fields hold its value. */
function widener(extras: Bytes): (value: number) => number {
    let at = 0;
    while (at + 4 <= extras.length && numberAt(extras, at, 2) !== ZIP64_FIELD)
        at += 4 + numberAt(extras, at + 2, 2);
    let taken = 0;
    return (value) => {
        if (value !== SEE_ZIP64) return value;
        const field = extras.subarray(at + 4, at + 4 + numberAt(extras, at + 2, 2));
        return numberAt(field, 8 * taken++, 8);
    };
}

/** The entries in the order in which they lie. */
export async function readDirectory(zip: ByteSource): Promise<PlacedEntry[]> {
    const { start, length } = await findDirectory(zip);
    const entries: Omit<PlacedEntry, 'limit'>[] = [];
    for (let rest = await zip.read(start, length); rest.length > 0;) {
        demand(numberAt(rest, 0, 4) === ENTRY.signature, 'The directory is broken');
        const extrasAt = ENTRY.bytes + numberAt(rest, 28, 2);
        const commentAt = extrasAt + numberAt(rest, 30, 2);
        const widen = widener(rest.subarray(extrasAt, commentAt));
        entries.push({
            name: new TextDecoder().decode(rest.subarray(ENTRY.bytes, extrasAt)),
            method: numberAt(rest, 10, 2),
            size: widen(numberAt(rest, 24, 4)),
            packedSize: widen(numberAt(rest, 20, 4)),
            offset: widen(numberAt(rest, 42, 4)),
        });
        rest = rest.subarray(commentAt + numberAt(rest, 32, 2));
    }
    const names = new Set(entries.map(({ name }) => name.toLowerCase()));
    demand(names.size === entries.length, 'Two entries have one name');
    entries.sort((a, b) => a.offset - b.offset);
    return entries.map((entry, index) => {
        const limit = entries[index + 1]?.offset ?? start;
        demand(entry.offset + entry.packedSize < limit, 'Two entries overlap');
        demand(entry.size <= entry.packedSize, 'An entry is compressed');
        return { ...entry, limit };
    });
}
