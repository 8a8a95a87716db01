import { CryptoDigestAlgorithm, digest, getRandomBytes } from 'expo-crypto';
import {
    joinBytes,
    type Append,
    type ByteSource,
    uint32At,
    uint32Bytes,
    type Bytes,
    type StoredPath,
} from '@/services/files';
import { bulk } from '@/services/files/bulk';
import { aesGcm } from './aesGcm';
import { NONCE_BYTES, TAG_BYTES } from './types';

// The layout is in docs/formats.md. The secret is in every copy of the app, so that a new device
// can restore. It shows that a file is unaltered; it is no password.
const APP_SECRET = 'd28c3aaa1840b32341077baac802bb0f11adb191161b67d67b42e372301736e0';
const MAGIC = 'STUDYNBK';
const FORMAT_AT = MAGIC.length;
const SALT_BYTES = 16;
const HEADER_BYTES = FORMAT_AT + 4 + SALT_BYTES;

const SEGMENT_BYTES = 2 ** 19;
const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;
const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + SEAL_BYTES;
const BODY_AT = HEADER_BYTES + SEAL_BYTES;

// Reads mostly run on from the last, so the next segments are opened meanwhile.
const SEGMENTS_AHEAD = 3;
const SEGMENTS_KEPT = SEGMENTS_AHEAD + 2;

export class BrokenSealError extends Error {}

/** Segment 0 is empty, and vouches for the header alone. */
interface Segment {
    readonly index: number;
    readonly isLast: boolean;
}

const HEADER_SEGMENT: Segment = { index: 0, isLast: false };

interface Sealer {
    /** Gives the segment in parts, since joining them would copy every byte again. */
    seal(segment: Segment, plain: Bytes): Promise<Bytes[]>;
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
            return [nonce, await aesGcm.encrypt(params, plain)];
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

/** Writes all that `produce` appends, sealed, while holding one segment at a time. */
export async function writeSealed(
    to: StoredPath,
    format: number,
    produce: (append: Append) => Promise<void>,
): Promise<void> {
    const header = joinBytes([ascii(MAGIC), uint32Bytes(format), getRandomBytes(SALT_BYTES)]);
    const { seal } = await sealerFor(header);
    await bulk.writeInPieces(to, async (write) => {
        const plain = new Uint8Array(SEGMENT_BYTES);
        let filled = 0;
        let index = 0;
        let unwritten = [header, ...(await seal(HEADER_SEGMENT, new Uint8Array()))];
        const flush = async (): Promise<void> => {
            for (const part of unwritten) await write(part);
        };

        // Each segment is sealed while the one before it is being written.
        const endSegment = async (isLast: boolean): Promise<void> => {
            const sealing = seal({ index: ++index, isLast }, plain.subarray(0, filled));
            [unwritten] = await Promise.all([sealing, flush()]);
            filled = 0;
        };

        await produce(async (bytes) => {
            for (let at = 0; at < bytes.length;) {
                if (filled === SEGMENT_BYTES) await endSegment(false);
                const piece = bytes.subarray(at, at + SEGMENT_BYTES - filled);
                plain.set(piece, filled);
                filled += piece.length;
                at += piece.length;
            }
        });
        await endSegment(true);
        await flush();
    });
}

function unsealed(file: ByteSource, { open }: Sealer): ByteSource {
    const count = Math.ceil((file.size - BODY_AT) / SEALED_SEGMENT_BYTES);
    const size = file.size - BODY_AT - count * SEAL_BYTES;
    if (size <= (count - 1) * SEGMENT_BYTES || count < 1)
        throw new BrokenSealError('The file is cut short');

    const recent = new Map<number, Promise<Bytes>>();
    const segmentAt = (place: number): Promise<Bytes> => {
        const segment =
            recent.get(place) ??
            file
                .read(BODY_AT + place * SEALED_SEGMENT_BYTES, SEALED_SEGMENT_BYTES)
                .then((sealed) => open({ index: place + 1, isLast: place + 1 === count }, sealed));
        recent.delete(place);
        recent.set(place, segment);
        if (recent.size > SEGMENTS_KEPT) recent.delete(recent.keys().next().value!);
        return segment;
    };

    return {
        size,
        async read(start, length) {
            const pieces: Bytes[] = [];
            const end = Math.min(start + length, size);
            for (let at = start; at < end; at += pieces.at(-1)!.length) {
                const place = Math.floor(at / SEGMENT_BYTES);
                const opening = segmentAt(place);
                for (let next = place + 1; next < count && next <= place + SEGMENTS_AHEAD; next++) {
                    // A broken one is reported to the read that needs it.
                    segmentAt(next).catch(() => undefined);
                }
                const segment = await opening;
                pieces.push(segment.subarray(at % SEGMENT_BYTES).subarray(0, end - at));
            }
            return pieces.length === 1 ? pieces[0]! : joinBytes(pieces);
        },
    };
}

interface SealedFile {
    readonly format: number;
    /** What was sealed. A read rejects if any byte that it depends on is altered. */
    contents(): ByteSource;
}

/** Checks the header alone, so that a newer format is told from an altered one. */
export async function openSealed(file: ByteSource): Promise<SealedFile> {
    const start = await file.read(0, BODY_AT);
    const header = start.subarray(0, HEADER_BYTES);
    const sealer = await sealerFor(header);
    await sealer.open(HEADER_SEGMENT, start.subarray(HEADER_BYTES));
    return { format: uint32At(header, FORMAT_AT), contents: () => unsealed(file, sealer) };
}
