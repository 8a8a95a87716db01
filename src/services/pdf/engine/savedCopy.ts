import type { OpenPdf } from './OpenPdf';
import { bytesAt, storeWords, withMemory } from './pdfium';

/**
 * Some pages as a file of their own, to read what PDFium has no call for. It is in the clear, and
 * has each page's keys in order. `reading` sets how much of the file the copy may take.
 */
export function savedCopy(
    { api, document }: OpenPdf,
    indices: readonly number[],
    reading = (copyPages: () => unknown): unknown => copyPages(),
): string {
    const copy = api.FPDF_CreateNewDocument();
    const list = storeWords(api, indices);
    const writer = api.PDFiumExt_OpenFileWriter();
    reading(() => api.FPDF_ImportPagesByIndex(copy, document, list, indices.length, 0));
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
