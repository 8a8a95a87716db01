import { joinBytes } from '@/services/files';

/** The pieces of an MP4 file. Every number in it is big-endian. */
export type Field = Uint8Array;

export const u8 = (...values: number[]): Field => Uint8Array.from(values);

export const u16 = (...values: number[]): Field =>
    Uint8Array.from(values.flatMap((value) => [value >> 8, value]));

export function u32s(values: readonly number[]): Field {
    const view = new DataView(new ArrayBuffer(values.length * 4));
    values.forEach((value, index) => view.setUint32(index * 4, value));
    return new Uint8Array(view.buffer);
}

export const u32 = (...values: number[]): Field => u32s(values);

export const zeros = (count: number): Field => new Uint8Array(count);

export const ascii = (text: string): Field => Uint8Array.from(text, (char) => char.charCodeAt(0));

export const BOX_HEADER_BYTES = 8;

export function boxHeader(type: string, contentBytes: number): Field {
    return joinBytes([u32(BOX_HEADER_BYTES + contentBytes), ascii(type)]);
}

export function startsBox(type: string, bytes: Uint8Array, at: number): boolean {
    return [...type].every((char, index) => bytes[at + 4 + index] === char.charCodeAt(0));
}

export function box(type: string, ...fields: Field[]): Field {
    const content = joinBytes(fields);
    return joinBytes([boxHeader(type, content.length), content]);
}

/** A box that starts with a version and flags, here all zero. */
export const fullBox = (type: string, ...fields: Field[]): Field => box(type, u32(0), ...fields);
