import type { OpenPdf } from './OpenPdf';
import { bytesAt, storeWords, withMemory } from './pdfium';

/** Some pages as a file of their own, which is in the clear and has each page's keys in order. */
function savedCopy({ api, document, file }: OpenPdf, indices: readonly number[]): string {
    const copy = api.FPDF_CreateNewDocument();
    const list = storeWords(api, indices);
    const writer = api.PDFiumExt_OpenFileWriter();
    // Skimmed, so that the copy has the pages' dictionaries and none of their content.
    file.skim(() => api.FPDF_ImportPagesByIndex(copy, document, list, indices.length, 0));
    api.PDFiumExt_SaveAsCopy(copy, writer);
    const length = api.PDFiumExt_GetFileWriterSize(writer);
    const written = withMemory(api, length, (pointer) => {
        api.PDFiumExt_GetFileWriterData(writer, pointer, length);
        return new TextDecoder().decode(bytesAt(api, pointer, length));
    });
    api.PDFiumExt_CloseFileWriter(writer);
    api.pdfium.wasmExports.free(list);
    api.FPDF_CloseDocument(copy);
    return written;
}

/**
 * The UserUnit that scales each page's boxes, by index, for pages that have been measured. PDFium
 * has no call for it, but keeps it when it copies a page.
 */
export function userUnits(pdf: OpenPdf, indices: readonly number[]): Map<number, number> {
    const written = savedCopy(pdf, indices);
    if (!written.includes('/UserUnit')) return new Map();
    const numbers = new Map(
        Array.from(written.matchAll(/^(\d+) 0 obj\s+([\d.]+)\s+endobj/gm), ([, id, value]) => [
            id,
            value,
        ]),
    );
    const pages = written.matchAll(
        /\/Type\/Page\b(?:(?:(?!endobj)[^])*?\/UserUnit ([\d.]+)( 0 R)?)?/g,
    );
    return new Map(
        Array.from(pages, ([, value, isReference], i) => [
            indices[i]!,
            Number(isReference ? numbers.get(value) : value) || 1,
        ]),
    );
}
