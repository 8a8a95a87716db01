import { joinBytes } from '@/services/files';
import { box, fullBox, u16, u32, u8, zeros, type Field } from './boxes';
import { BIT_RATE } from './types';

/** What a player must know to decode a stream's frames. */
export interface Codec {
    readonly sampleRate: number;
    readonly samplesPerFrame: number;
    readonly sampleEntry: Field;
}

/** A way of writing frames one after another, so that a cut loses only the last. */
export interface Framing {
    /** The length, with its header, of the frame that starts at `at`; 0 if none does. */
    frameBytes(bytes: Uint8Array, at: number): number;
    headerBytes(bytes: Uint8Array, at: number): number;
    codec(bytes: Uint8Array, at: number): Codec;
    /** Whether the frame holds exact silence, which no live microphone gives. */
    isSilent(bytes: Uint8Array, body: number): boolean;
}

function sampleEntry(type: string, channels: number, sampleRate: number, config: Field): Field {
    return box(type, zeros(6), u16(1), zeros(8), u16(channels, 16, 0, 0, sampleRate, 0), config);
}

function descriptor(tag: number, ...fields: Field[]): Field {
    const content = joinBytes(fields);
    return joinBytes([u8(tag, content.length), content]);
}

const AAC_RATES = [
    96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000,
];

const rateIndexAt = (bytes: Uint8Array, at: number): number => (bytes[at + 2]! >> 2) & 0xf;

const SINGLE_CHANNEL = 0;
const SHORT_WINDOWS = 2;
const ZERO_CODEBOOK = 0;
const LENGTH_GOES_ON = 31;

/** An AAC frame is silent when it has no bands, or when one section of zeros covers them all. */
function isSilentAac(bytes: Uint8Array, body: number): boolean {
    // After the element's type, its tag and its gain.
    const bits = (bytes[body + 2]! << 16) | (bytes[body + 3]! << 8) | bytes[body + 4]!;
    if (bytes[body]! >> 5 !== SINGLE_CHANNEL || bits >> 22 === SHORT_WINDOWS) return false;
    const bands = (bits >> 15) & 0x3f;
    const codebook = (bits >> 10) & 0xf;
    const length = (bits >> 5) & 0x1f;
    const sectionBands = length === LENGTH_GOES_ON ? length + (bits & 0x1f) : length;
    return bands === 0 || (codebook === ZERO_CODEBOOK && sectionBands === bands);
}

/** AAC as the phones' recorders write it (ISO 14496-3, 1.A.2). */
const ADTS: Framing = {
    frameBytes(bytes, at) {
        if (bytes[at] !== 0xff || (bytes[at + 1]! & 0xf6) !== 0xf0) return 0;
        if (rateIndexAt(bytes, at) >= AAC_RATES.length) return 0;
        return ((bytes[at + 3]! & 3) << 11) | (bytes[at + 4]! << 3) | (bytes[at + 5]! >> 5);
    },
    headerBytes: (bytes, at) => (bytes[at + 1]! & 1 ? 7 : 9),
    codec(bytes, at) {
        const objectType = (bytes[at + 2]! >> 6) + 1;
        const rateIndex = rateIndexAt(bytes, at);
        const channels = ((bytes[at + 2]! & 1) << 2) | (bytes[at + 3]! >> 6);
        const sampleRate = AAC_RATES[rateIndex]!;
        const config = descriptor(5, u16((objectType << 11) | (rateIndex << 7) | (channels << 3)));
        // MPEG-4 audio in an audio stream, then its buffer size, and its peak and mean rates.
        const decoder = descriptor(4, u8(0x40, 0x15, 0, 0x18, 0), u32(BIT_RATE, BIT_RATE), config);
        const esds = fullBox('esds', descriptor(3, zeros(3), decoder, descriptor(6, u8(2))));
        const entry = sampleEntry('mp4a', channels, sampleRate, esds);
        return { sampleRate, samplesPerFrame: 1024, sampleEntry: entry };
    },
    isSilent: isSilentAac,
};

export const OPUS_RATE = 48_000;
export const OPUS_FRAME_SAMPLES = 960;
const OPUS_MARK = 0x4f;
const OPUS_HEADER_BYTES = 3;
const OPUS_PRE_SKIP = 312;

/** A packet of mono Opus as the web build writes it: a mark, its length, then the packet. */
export function opusFrame(packet: Uint8Array): Uint8Array {
    return joinBytes([u8(OPUS_MARK), u16(packet.length), packet]);
}

const OPUS: Framing = {
    frameBytes: (bytes, at) =>
        bytes[at] === OPUS_MARK ? OPUS_HEADER_BYTES + ((bytes[at + 1]! << 8) | bytes[at + 2]!) : 0,
    headerBytes: () => OPUS_HEADER_BYTES,
    codec() {
        const config = box('dOps', u8(0, 1), u16(OPUS_PRE_SKIP), u32(OPUS_RATE), zeros(3));
        const entry = sampleEntry('Opus', 1, OPUS_RATE, config);
        return { sampleRate: OPUS_RATE, samplesPerFrame: OPUS_FRAME_SAMPLES, sampleEntry: entry };
    },
    // Only the phones' streams are checked for silence.
    isSilent: () => false,
};

/** Told from the stream itself, since a backup can carry it to another platform. */
export function framingOf(firstByte: number): Framing {
    return firstByte === OPUS_MARK ? OPUS : ADTS;
}
