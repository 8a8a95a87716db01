import type { Bytes } from './types';

export function joinBytes(parts: readonly ArrayLike<number>[]): Bytes {
    const joined = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
    let at = 0;
    for (const part of parts) {
        joined.set(part, at);
        at += part.length;
    }
    return joined;
}

/** A number as four bytes, the highest first. */
export function uint32Bytes(value: number): Bytes {
    const bytes = new Uint8Array(4);
    new DataView(bytes.buffer).setUint32(0, value);
    return bytes;
}

export function uint32At(bytes: Bytes, at: number): number {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(at);
}
