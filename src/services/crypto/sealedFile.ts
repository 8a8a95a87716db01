import { CryptoDigestAlgorithm, digest, getRandomBytes } from 'expo-crypto';
import {
    fileSize,
    joinBytes,
    readRange,
    uint32At,
    uint32Bytes,
    writeInPieces,
    type Bytes,
    type StoredPath,
} from '@/services/files';
import { aesGcm } from './aesGcm';
import { NONCE_BYTES, TAG_BYTES } from './types';

// The layout is in docs/formats.md. The secret is in every copy of the app, so that a new device
// can restore. It shows that a file is unaltered; it is no password.
const APP_SECRET = 'd28c3aaa1840b32341077baac802bb0f11adb191161b67d67b42e372301736e0';
const MAGIC = 'STUDYNBK';
const FORMAT_AT = MAGIC.length;
const SALT_BYTES = 16;
const HEADER_BYTES = FORMAT_AT + 4 + SALT_BYTES;

const SEGMENT_BYTES = 4 * 2 ** 20;
const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;
const BODY_AT = HEADER_BYTES + SEAL_BYTES;

export class BrokenSealError extends Error {}

/** Told how much is done, from 0 to 1. Throwing stops the work. */
type OnSegment = (fraction: number) => void;

/** Segment 0 is empty, and vouches for the header alone. */
interface Segment {
    readonly index: number;
    readonly isLast: boolean;
}

const HEADER_SEGMENT: Segment = { index: 0, isLast: false };

interface Sealer {
    seal(segment: Segment, plain: Bytes): Promise<Bytes>;
    open(segment: Segment, sealed: Bytes): Promise<Bytes>;
}

const ascii = (text: string): Bytes => new TextEncoder().encode(text);

async function sealerFor(header: Bytes): Promise<Sealer> {
    const material = joinBytes([ascii(APP_SECRET), header]);
    const key = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, material));
    // Ties a segment to its file and its place, so none can be moved, dropped or added.
    const contextOf = ({ index, isLast }: Segment): Bytes =>
        joinBytes([header, uint32Bytes(index), [Number(isLast)]]);

    return {
        async seal(segment, plain) {
            const nonce = getRandomBytes(NONCE_BYTES) as Bytes;
            const params = { key, nonce, context: contextOf(segment) };
            return joinBytes([nonce, await aesGcm.encrypt(params, plain)]);
        },
        async open(segment, sealed) {
            if (sealed.length < SEAL_BYTES) throw new BrokenSealError('The file is cut short');
            const nonce = sealed.subarray(0, NONCE_BYTES);
            const params = { key, nonce, context: contextOf(segment) };
            return aesGcm.decrypt(params, sealed.subarray(NONCE_BYTES)).catch(() => {
                throw new BrokenSealError(`Segment ${segment.index} is altered`);
            });
        },
    };
}

/** Converts a file as one or more segments, each while the one before is being written. */
async function convertSegments(
    source: { path: StoredPath; start: number; pieceBytes: number },
    convert: (segment: Segment, piece: Bytes) => Promise<Bytes>,
    append: (bytes: Bytes) => Promise<void>,
    onSegment: OnSegment,
): Promise<void> {
    const { path, start, pieceBytes } = source;
    const count = Math.max(1, Math.ceil((((await fileSize(path)) ?? 0) - start) / pieceBytes));
    const next = async (index: number): Promise<Bytes> => {
        const piece = await readRange(path, start + (index - 1) * pieceBytes, pieceBytes);
        return convert({ index, isLast: index === count }, piece);
    };
    let converted = await next(1);
    for (let index = 2; index <= count; index++) {
        [converted] = await Promise.all([next(index), append(converted)]);
        onSegment(index / count);
    }
    await append(converted);
}

export async function sealFile(
    from: StoredPath,
    to: StoredPath,
    format: number,
    onSegment: OnSegment,
): Promise<void> {
    const header = joinBytes([ascii(MAGIC), uint32Bytes(format), getRandomBytes(SALT_BYTES)]);
    const { seal } = await sealerFor(header);
    await writeInPieces(to, async (append) => {
        await append(joinBytes([header, await seal(HEADER_SEGMENT, new Uint8Array())]));
        await convertSegments(
            { path: from, start: 0, pieceBytes: SEGMENT_BYTES },
            seal,
            append,
            onSegment,
        );
    });
}

export interface SealedFile {
    readonly format: number;
    unsealTo(to: StoredPath, onSegment: OnSegment): Promise<void>;
}

/** Checks the header alone, so that a newer format is told from an altered one. */
export async function openSealedFile(path: StoredPath): Promise<SealedFile> {
    const start = await readRange(path, 0, BODY_AT);
    const header = start.subarray(0, HEADER_BYTES);
    const { open } = await sealerFor(header);
    await open(HEADER_SEGMENT, start.subarray(HEADER_BYTES));
    const body = { path, start: BODY_AT, pieceBytes: SEGMENT_BYTES + SEAL_BYTES };
    return {
        format: uint32At(header, FORMAT_AT),
        unsealTo: (to, onSegment) =>
            writeInPieces(to, (append) => convertSegments(body, open, append, onSegment)),
    };
}
