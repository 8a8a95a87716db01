export const FRAME_MS = 1024 / 44.1;

/** A frame of mono AAC-LC at 44.1 kHz around `payload`, as the phones' recorders write it. */
export function adtsFrame(payload) {
    const length = payload.length + 7;
    const header = [
        0xff,
        0xf1,
        0x50,
        0x40 | (length >> 11),
        length >> 3,
        (length << 5) | 0x1f,
        0xfc,
    ];
    return Buffer.concat([Buffer.from(header), Buffer.from(payload)]);
}

/** One channel with no spectral bands, which every decoder plays as silence. */
const SILENCE = [0x01, 0x18, 0x20, 0x07];

export const adtsFrames = (count) => Buffer.concat(Array(count).fill(adtsFrame(SILENCE)));
