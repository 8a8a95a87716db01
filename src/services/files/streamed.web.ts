import { takingTurns } from '@/page/model/turns';
import type { Bytes, ByteSource } from './types';

// Chromium collects a BYOB reader that only its own pending read leads to, and that read never ends.
const heldWhileReading = new Set<ReadableStreamBYOBReader>();

async function readExactly(reader: ReadableStreamBYOBReader, length: number): Promise<Bytes> {
    let bytes = new Uint8Array(length);
    heldWhileReading.add(reader);
    try {
        for (let filled = 0; filled < length;) {
            // Each read takes the buffer away and hands it back.
            const { value, done } = await reader.read(bytes.subarray(filled));
            if (done) throw new Error('The file changed while it was read');
            bytes = new Uint8Array(value.buffer);
            filled += value.length;
        }
        return bytes;
    } finally {
        heldWhileReading.delete(reader);
    }
}

/** Keeps one stream open for as long as each read starts where the last one ended. */
export function streamed(blob: Blob): ByteSource {
    const inTurn = takingTurns();
    let reader: ReadableStreamBYOBReader | undefined;
    let position = 0;
    return {
        size: blob.size,
        read: (start, length) =>
            inTurn(async () => {
                if (!reader || start !== position) {
                    await reader?.cancel();
                    reader = blob.slice(start).stream().getReader({ mode: 'byob' });
                }
                const available = Math.max(0, Math.min(length, blob.size - start));
                position = start + available;
                const bytes = await readExactly(reader, available);
                // Otherwise its pipe would stay until it is collected.
                if (position >= blob.size) await reader.cancel();
                return bytes;
            }),
    };
}
