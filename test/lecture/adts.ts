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

/** Part of a 440 Hz tone. */
export const TONE = Buffer.from(
    '01082a86aaaf9fffacffd7febabd6a5d759befebb12d73cb2c31d7af5ce729b5a537d28b1280d82dc0',
    'hex',
);

/** One channel with no spectral bands, which every decoder plays as silence. */
export const SILENCE = Buffer.from('01182007', 'hex');

export const adtsFrames = (count, payload) => Buffer.concat(Array(count).fill(adtsFrame(payload)));
