import { ascii, box, fullBox, u16, u32, u32s, zeros, type Field } from './boxes';
import type { Codec } from './framings';

/** Where an MP4 file's frames lie. A chunk is a run of frames with nothing between them. */
export interface FrameIndex {
    readonly codec: Codec;
    readonly frameSizes: readonly number[];
    readonly chunks: readonly { readonly offset: number; readonly frames: number }[];
}

const ONE = 0x10000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const FULL_VOLUME = 0x100;
const TRACK_ID = 1;
const ENABLED_AND_IN_MOVIE = 3;
const IN_THIS_FILE = 1;
const NO_LANGUAGE = 0x55c4;

function sampleTable({ codec, frameSizes, chunks }: FrameIndex): Field {
    const runs = chunks.flatMap(({ frames }, index) => [index + 1, frames, 1]);
    return box(
        'stbl',
        fullBox('stsd', u32(1), codec.sampleEntry),
        fullBox('stts', u32(1, frameSizes.length, codec.samplesPerFrame)),
        fullBox('stsc', u32(chunks.length), u32s(runs)),
        fullBox('stsz', u32(0, frameSizes.length), u32s(frameSizes)),
        fullBox('stco', u32(chunks.length), u32s(chunks.map(({ offset }) => offset))),
    );
}

/** The `moov` box of a file with one audio track (ISO 14496-12), by which players seek. */
export function movieBox(index: FrameIndex): Field {
    const { sampleRate, samplesPerFrame } = index.codec;
    const duration = index.frameSizes.length * samplesPerFrame;
    const times = u32(0, 0, sampleRate, duration);
    const matrix = u32s(IDENTITY_MATRIX);

    const movieHeader = [times, u32(ONE), u16(FULL_VOLUME), zeros(10), matrix, zeros(24)];
    const trackHeader = [u32(0, 0, TRACK_ID, 0, duration), zeros(12), u16(FULL_VOLUME, 0), matrix];
    const media = box(
        'mdia',
        fullBox('mdhd', times, u16(NO_LANGUAGE, 0)),
        fullBox('hdlr', u32(0), ascii('soun'), zeros(13)),
        box(
            'minf',
            fullBox('smhd', zeros(4)),
            box('dinf', fullBox('dref', u32(1), box('url ', u32(IN_THIS_FILE)))),
            sampleTable(index),
        ),
    );
    return box(
        'moov',
        fullBox('mvhd', ...movieHeader, u32(TRACK_ID + 1)),
        box('trak', box('tkhd', u32(ENABLED_AND_IN_MOVIE), ...trackHeader, zeros(8)), media),
    );
}
