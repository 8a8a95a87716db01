import * as v from 'valibot';
import { joinBytes, uint32At, uint32Bytes, type Bytes, type StoredPath } from '@/services/files';
import { bulk } from '@/services/files/bulk';
import type { SqlValue } from '../sql';

// A dump is a run of blocks: two lengths, JSON, then the blobs that the JSON leaves out.
const LENGTHS_BYTES = 8;
const MOST_BLOCK_BYTES = 2 ** 28;

export class InvalidBackupError extends Error {}

/** Some rows of one table. */
export interface RowBlock {
    readonly table: string;
    readonly columns: readonly string[];
    readonly rows: readonly (readonly SqlValue[])[];
}

export function encodeBlock({ table, columns, rows }: RowBlock): Bytes {
    const blobs: Uint8Array[] = [];
    const encodeCell = (value: SqlValue): unknown => {
        // JSON would turn a damaged row's infinity into null, which the table would refuse.
        if (value === Infinity || value === -Infinity) return String(value);
        if (!ArrayBuffer.isView(value)) return value;
        blobs.push(value);
        return [value.length];
    };
    const cells = rows.map((row) => row.map(encodeCell));
    const json = new TextEncoder().encode(JSON.stringify({ table, columns, rows: cells }));
    const blobBytes = joinBytes(blobs);
    return joinBytes([uint32Bytes(json.length), uint32Bytes(blobBytes.length), json, blobBytes]);
}

// The cells are checked without a schema, since a library has millions.
const BlockJson = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
        table: v.string(),
        columns: v.array(v.string()),
        rows: v.array(v.custom<unknown[]>(Array.isArray)),
    }),
);

function decodeBlock(json: Bytes, blobs: Bytes): RowBlock {
    const parsed = v.safeParse(BlockJson, new TextDecoder().decode(json));
    if (!parsed.success) throw new InvalidBackupError('A block of rows is unreadable');
    let at = 0;
    const decodeCell = (cell: unknown): SqlValue => {
        if (cell === null || typeof cell === 'string' || typeof cell === 'number') return cell;
        const length: unknown = Array.isArray(cell) && cell[0];
        if (typeof length === 'number' && length >= 0 && at + length <= blobs.length) {
            return blobs.slice(at, (at += length));
        }
        throw new InvalidBackupError('A value is unreadable');
    };
    return { ...parsed.output, rows: parsed.output.rows.map((row) => row.map(decodeCell)) };
}

/** Reads a dump one block at a time, and says what part of the file is behind. */
export async function readBlocks(
    dump: StoredPath,
    take: (block: RowBlock, fraction: number) => Promise<void>,
): Promise<void> {
    const { size, read } = await bulk.openFile(dump);
    const exactly = async (start: number, length: number): Promise<Bytes> => {
        if (length <= MOST_BLOCK_BYTES && start + length <= size) return read(start, length);
        throw new InvalidBackupError('A block of rows has the wrong length');
    };
    for (let at = 0; at < size;) {
        const lengths = await exactly(at, LENGTHS_BYTES);
        const jsonBytes = uint32At(lengths, 0);
        const body = await exactly(at + LENGTHS_BYTES, jsonBytes + uint32At(lengths, 4));
        at += LENGTHS_BYTES + body.length;
        await take(decodeBlock(body.subarray(0, jsonBytes), body.subarray(jsonBytes)), at / size);
    }
}
