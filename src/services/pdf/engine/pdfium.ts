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

export function withMemory<T>(api: Pdfium, length: number, work: (pointer: number) => T): T {
    const pointer = api.pdfium.wasmExports.malloc(length);
    try {
        return work(pointer);
    } finally {
        api.pdfium.wasmExports.free(pointer);
    }
}
