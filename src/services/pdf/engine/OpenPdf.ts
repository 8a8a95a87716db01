import type { Refusal } from '../protocol';
import { completeAnnotations } from './annotations/completeAnnotations';
import { completeFields } from './annotations/completeFields';
import type { FontShelf } from './fonts/FontShelf';
import { bytesAt, Refused, storeWords, type Pdfium } from './pdfium';
import type { SparseFile } from './SparseFile';

const REFUSAL_BY_ERROR: Readonly<Record<number, Refusal>> = { 4: 'password', 5: 'protected' };
const UNCROPPED = 1e9;

/** A file as PDFium has parsed it, with the page that was last used still loaded. */
export class OpenPdf {
    /** 0 if the file couldn't be opened. */
    readonly document: number;
    readonly refusal: Refusal | null;
    readonly soundlyIndexed: boolean;
    /** The form environment, which draws what fields hold. 0 until a page with fields is drawn. */
    form = 0;
    private formInfo = 0;
    private readonly reader: number;
    private readonly access: number;
    private loaded: { pageNumber: number; page: number; drawable: boolean } | null = null;

    /** `letters` are those that the fonts standing in for the file's absent ones were made for. */
    constructor(
        readonly api: Pdfium,
        readonly file: SparseFile,
        readonly letters: string,
    ) {
        const read = (_: number, start: number, pointer: number, length: number): number =>
            Number(file.read(start >>> 0, bytesAt(api, pointer, length)));
        this.reader = api.pdfium.addFunction(read, 'iiiii');
        this.access = storeWords(api, [file.size, this.reader, 0]);
        this.document = api.FPDF_LoadCustomDocument(this.access, '');
        this.refusal = this.document
            ? null
            : (REFUSAL_BY_ERROR[api.FPDF_GetLastError()] ?? 'damaged');
        this.soundlyIndexed = api.FPDF_DocumentHasValidCrossReferenceTable(this.document);
    }

    /** The page's handle, which lasts until another page is asked for. */
    page(pageNumber: number): number {
        if (this.loaded?.pageNumber === pageNumber) return this.loaded.page;
        this.closePage();
        const page = this.api.FPDF_LoadPage(this.document, pageNumber - 1);
        if (!page) throw new Refused('pageDamaged');
        // A crop that misses the page would show nothing, or show it mirrored.
        if (Math.min(this.api.FPDF_GetPageWidthF(page), this.api.FPDF_GetPageHeightF(page)) <= 0) {
            this.api.FPDFPage_SetCropBox(page, -UNCROPPED, -UNCROPPED, UNCROPPED, UNCROPPED);
        }
        this.loaded = { pageNumber, page, drawable: false };
        return page;
    }

    /** Gives a drawing to each of the page's annotations and fields that has none. */
    makeDrawable(pageNumber: number, shelf: FontShelf): void {
        const page = this.page(pageNumber);
        if (this.loaded!.drawable) return;
        this.loaded!.drawable = true;
        completeAnnotations(this.api, page, shelf);
        completeFields(this.api, page, shelf, () => this.startForm());
    }

    close(): void {
        const { api } = this;
        this.closePage();
        if (this.form) api.PDFiumExt_ExitFormFillEnvironment(this.form);
        if (this.formInfo) api.PDFiumExt_CloseFormFillInfo(this.formInfo);
        if (this.document) api.FPDF_CloseDocument(this.document);
        api.pdfium.wasmExports.free(this.access);
        api.pdfium.removeFunction(this.reader);
    }

    /** Also for a file that lists no form, since tools that join files leave its fields behind. */
    private startForm(): number {
        this.formInfo ||= this.api.PDFiumExt_OpenFormFillInfo();
        this.form ||= this.api.PDFiumExt_InitFormFillEnvironment(this.document, this.formInfo);
        return this.form;
    }

    private closePage(): void {
        if (!this.loaded) return;
        if (this.form) this.api.FORM_OnBeforeClosePage(this.loaded.page, this.form);
        this.api.FPDF_ClosePage(this.loaded.page);
        this.loaded = null;
    }
}
