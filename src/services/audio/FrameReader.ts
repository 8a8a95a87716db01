import { nextTask } from '@/page/paint/nextTask';
import type { ByteSource } from '@/services/files';
import { startsBox } from './boxes';
import { framingOf, type Codec, type Framing } from './framings';

const WINDOW_BYTES = 256 * 1024;
/** More than any frame, so that a frame that starts before this margin is wholly in the window. */
const MARGIN_BYTES = 16 * 1024;

/** A whole frame, by its places in the file. */
export interface Frame {
    readonly start: number;
    /** Where its header ends. */
    readonly body: number;
    readonly end: number;
    readonly ms: number;
    readonly isSilent: boolean;
}

/** Walks a stream of frames, which may be cut anywhere, or still be growing. */
export class FrameReader {
    /** Known from the first whole frame. */
    codec: Codec | undefined;
    private framing: Framing | undefined;

    /** `position` stays at the end of the last whole frame. */
    constructor(
        private readonly read: ByteSource['read'],
        public position = 0,
    ) {}

    /** Hands over the frames from `position` to the end of the file, or to an index. */
    async readOn(onFrame: (frame: Frame) => void): Promise<void> {
        let start = this.position;
        for (;;) {
            const walked = this.walk(await this.read(start, WINDOW_BYTES), start, onFrame);
            if (walked === null) return;
            start += walked;
            await nextTask();
        }
    }

    /** How far into the window it got. Null when the stream ends there. */
    private walk(bytes: Uint8Array, start: number, onFrame: (frame: Frame) => void): number | null {
        const isLast = bytes.length < WINDOW_BYTES;
        const limit = isLast ? bytes.length : bytes.length - MARGIN_BYTES;
        let at = 0;
        while (at < limit) {
            const framing = this.framing ?? framingOf(bytes[at]!);
            const body = at + framing.headerBytes(bytes, at);
            const end = at + framing.frameBytes(bytes, at);
            if (end <= body) {
                if (startsBox('moov', bytes, at)) return null;
                // A crash can leave a run of zeros.
                at++;
                continue;
            }
            if (end <= bytes.length) {
                this.framing = framing;
                this.codec ??= framing.codec(bytes, at);
                this.position = start + end;
                onFrame({
                    start: start + at,
                    body: start + body,
                    end: start + end,
                    ms: (this.codec.samplesPerFrame * 1000) / this.codec.sampleRate,
                    isSilent: framing.isSilent(bytes, body),
                });
            }
            at = end;
        }
        return isLast ? null : at;
    }
}
