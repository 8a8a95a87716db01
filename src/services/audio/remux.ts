import { joinBytes, readRange, writeInPieces, type StoredPath } from '@/services/files';
import { nextTask } from '@/page/paint/nextTask';
import { ascii, box, boxHeader, u32 } from './boxes';
import { framingOf, type Codec } from './framings';
import { movieBox } from './movieBox';

const WINDOW_BYTES = 256 * 1024;
/** More than any frame, so that a frame that starts before this margin is wholly in the window. */
const MARGIN_BYTES = 16 * 1024;
const FILE_TYPE = box('ftyp', ascii('mp42'), u32(0), ascii('isommp42'));

/** Hands over a stream's whole frames without their headers, a window of the file at a time. */
async function readFrames(
    stream: StoredPath,
    onFrames: (frames: Uint8Array[]) => Promise<void> | void,
): Promise<Codec | undefined> {
    const framing = framingOf(await readRange(stream, 0, 1));
    let codec: Codec | undefined;
    for (let start = 0, isLast = false; !isLast;) {
        const bytes = await readRange(stream, start, WINDOW_BYTES);
        isLast = bytes.length < WINDOW_BYTES;
        const end = isLast ? bytes.length : bytes.length - MARGIN_BYTES;
        const frames: Uint8Array[] = [];
        let at = 0;
        while (at < end) {
            const length = framing.frameBytes(bytes, at);
            const header = framing.headerBytes(bytes, at);
            if (length <= header) {
                // A crash can leave a run of zeros.
                at++;
                continue;
            }
            if (at + length <= bytes.length) {
                codec ??= framing.codec(bytes, at);
                frames.push(bytes.subarray(at + header, at + length));
            }
            at += length;
        }
        start += at;
        if (frames.length > 0) await onFrames(frames);
        if (!isLast) await nextTask();
    }
    return codec;
}

/**
 * Copies a stream of frames, which may be cut anywhere, into an MP4 file that players can seek.
 * Resolves with its length in milliseconds. With no whole frame that is 0, and nothing is written.
 */
export async function remux(stream: StoredPath, target: StoredPath): Promise<number> {
    const dataStart = FILE_TYPE.length + boxHeader('mdat', 0).length;
    const frameSizes: number[] = [];
    const chunks: { offset: number; frames: number }[] = [];
    let dataBytes = 0;
    const codec = await readFrames(stream, (frames) => {
        chunks.push({ offset: dataStart + dataBytes, frames: frames.length });
        for (const { length } of frames) {
            frameSizes.push(length);
            dataBytes += length;
        }
    });
    if (!codec) return 0;

    await writeInPieces(target, async (append) => {
        await append(joinBytes([FILE_TYPE, boxHeader('mdat', dataBytes)]));
        await readFrames(stream, (frames) => append(joinBytes(frames)));
        await append(movieBox({ codec, frameSizes, chunks }));
    });
    return Math.round((frameSizes.length * codec.samplesPerFrame * 1000) / codec.sampleRate);
}
