import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Refusal } from '../protocol';

export type Pdfium = WrappedPdfiumModule;

/** PDFium can't do what was asked of this file, but is still in working order. */
export class Refused extends Error {
    constructor(readonly refusal: Refusal) {
        super(refusal);
    }
}

export async function startPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
    // Without `locateFile` the loader works out an address that it won't use, and may throw.
    const api = await init({ wasmBinary, locateFile: (name) => name });
    api.PDFiumExt_Init();
    return api;
}

/** A view of PDFium's memory, which lasts only until PDFium next allocates. */
export function bytesAt(api: Pdfium, pointer: number, length: number): Uint8Array<ArrayBuffer> {
    return new Uint8Array(api.pdfium.HEAPU8.buffer as ArrayBuffer, pointer >>> 0, length);
}

export function floatsAt(api: Pdfium, pointer: number, count: number): number[] {
    return Array.from(new Float32Array(api.pdfium.HEAPU8.buffer, pointer >>> 0, count));
}

/** Copies 32-bit values, such as a struct's fields, into memory that the caller frees. */
export function storeWords(api: Pdfium, words: readonly number[]): number {
    const pointer = api.pdfium.wasmExports.malloc(words.length * 4);
    words.forEach((word, i) => api.pdfium.setValue(pointer + i * 4, word, 'i32'));
    return pointer;
}

/** A string that PDFium copies out as UTF-16, after saying how much room it needs. */
export function readString(api: Pdfium, copy: (to: number, room: number) => number): string {
    const room = copy(0, 0);
    if (room <= 2) return '';
    return withMemory(api, room, (to) => {
        copy(to, room);
        return api.pdfium.UTF16ToString(to);
    });
}

export function withString<T>(api: Pdfium, text: string, work: (pointer: number) => T): T {
    const room = (text.length + 1) * 2;
    return withMemory(api, room, (pointer) => {
        api.pdfium.stringToUTF16(text, pointer, room);
        return work(pointer);
    });
}

export function withFloats<T>(api: Pdfium, values: number[], work: (pointer: number) => T): T {
    return withMemory(api, values.length * 4, (pointer) => {
        values.forEach((value, i) => api.pdfium.setValue(pointer + i * 4, value, 'float'));
        return work(pointer);
    });
}

export function withMemory<T>(api: Pdfium, length: number, work: (pointer: number) => T): T {
    const pointer = api.pdfium.wasmExports.malloc(length);
    try {
        return work(pointer);
    } finally {
        api.pdfium.wasmExports.free(pointer);
    }
}
