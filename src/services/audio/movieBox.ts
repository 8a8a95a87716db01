import { ascii, box, fullBox, u16, u32, u32s, zeros, type Field } from './boxes';
import type { Codec } from './framings';

/** Where an MP4 file's frames lie. */
export interface FrameIndex {
    readonly codec: Codec;
    readonly offsets: readonly number[];
    readonly sizes: readonly number[];
}

const ONE = 0x10000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const FULL_VOLUME = 0x100;
const TRACK_ID = 1;
const ENABLED_AND_IN_MOVIE = 3;
const IN_THIS_FILE = 1;
const NO_LANGUAGE = 0x55c4;

function sampleTable({ codec, offsets, sizes }: FrameIndex): Field {
    return box(
        'stbl',
        fullBox('stsd', u32(1), codec.sampleEntry),
        fullBox('stts', u32(1, sizes.length, codec.samplesPerFrame)),
        // Each frame is a chunk of its own, since the stream's headers lie between them.
        fullBox('stsc', u32(1, 1, 1, 1)),
        fullBox('stsz', u32(0, sizes.length), u32s(sizes)),
        fullBox('stco', u32(offsets.length), u32s(offsets)),
    );
}

/** The `moov` box of a file with one audio track (ISO 14496-12), by which players seek. */
export function movieBox(index: FrameIndex): Field {
    const { sampleRate, samplesPerFrame } = index.codec;
    const duration = index.sizes.length * samplesPerFrame;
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
