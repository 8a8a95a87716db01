import { PdfError } from './PdfError';
import type { ByteRange, FallbackFont, Request } from './protocol';

/** The most that one message carries, so that the bridge never holds a thread for long. */
const MESSAGE_BYTES = 512 * 1024;

/** Where the engine's bytes come from. */
export interface Sources {
    /** Null when there is no such file. */
    sizeOf(path: string): Promise<number | null>;
    read(path: string, ranges: readonly ByteRange[]): Promise<Uint8Array[]>;
    font(font: FallbackFont): Promise<Uint8Array>;
}

/** The ranges, cut and grouped so that no group is longer than a message. */
function inMessages(ranges: readonly ByteRange[]): ByteRange[][] {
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

/** Sends the engine what it said it needs, reading each message only when it is next. */
export async function supply(
    sources: Sources,
    path: string,
    needs: { ranges: readonly ByteRange[]; fonts: readonly FallbackFont[] },
    send: (request: Request) => Promise<unknown>,
): Promise<void> {
    for (const ranges of inMessages(needs.ranges)) {
        const parts = await sources.read(path, ranges);
        if (parts.some((bytes, i) => bytes.length < ranges[i]!.length))
            throw new PdfError('missing');
        const pieces = parts.map((bytes, i) => ({ start: ranges[i]!.start, bytes }));
        await send({ type: 'pieces', path, pieces });
    }
    for (const font of needs.fonts) {
        const file = await sources.font(font);
        for (let start = 0; start < file.length; start += MESSAGE_BYTES) {
            const piece = { start, bytes: file.slice(start, start + MESSAGE_BYTES) };
            await send({ type: 'font', font, size: file.length, piece });
        }
    }
}
