import type { ByteSource } from '@/services/files';
import { PdfError } from './PdfError';
import type { ByteRange, FallbackFont, Piece, Request } from './protocol';

/** The most that one message carries, so that the bridge never holds a thread for long. */
const MESSAGE_BYTES = 512 * 1024;

/** Where the engine's bytes come from. */
export interface Sources {
    /** Null when there is no such file. */
    open(path: string): Promise<ByteSource | null>;
    font(font: FallbackFont): Promise<Uint8Array>;
}

/** The ranges, cut and grouped so that no group is longer than a message. */
export function inMessages(ranges: readonly ByteRange[]): ByteRange[][] {
    const messages: ByteRange[][] = [];
    let room = 0;
    for (const range of ranges) {
        for (let at = 0; at < range.length; at += MESSAGE_BYTES) {
            const length = Math.min(MESSAGE_BYTES, range.length - at);
            if (length > room) {
                messages.push([]);
                room = MESSAGE_BYTES;
            }
            messages.at(-1)!.push({ start: range.start + at, length });
            room -= length;
        }
    }
    return messages;
}

export function readPieces(file: ByteSource, ranges: readonly ByteRange[]): Promise<Piece[]> {
    const readPiece = async ({ start, length }: ByteRange): Promise<Piece> => {
        const bytes = await file.read(start, length);
        if (bytes.length < length) throw new PdfError('missing');
        return { start, bytes };
    };
    return Promise.all(ranges.map(readPiece));
}

type Send = (request: Request) => Promise<unknown>;

export async function sendFont(font: FallbackFont, file: Uint8Array, send: Send): Promise<void> {
    for (let start = 0; start < file.length; start += MESSAGE_BYTES) {
        const piece = { start, bytes: file.slice(start, start + MESSAGE_BYTES) };
        await send({ type: 'font', font, size: file.length, piece });
    }
}
