import type { Refusal } from '../protocol';
import { completeAnnotations } from './annotations';
import { bytesAt, Refused, storeWords, type Pdfium } from './pdfium';
import type { SparseFile } from './SparseFile';

const REFUSAL_BY_ERROR: Readonly<Record<number, Refusal>> = { 4: 'password', 5: 'protected' };

/** A file as PDFium has parsed it, with the page that was last used still loaded. */
export class OpenPdf {
    /** 0 if the file couldn't be opened. */
    readonly document: number;
    readonly refusal: Refusal | null;
    /** The form environment, which draws what fields hold. 0 if the file has no form. */
    readonly form: number = 0;
    private readonly formInfo: number = 0;
    private readonly reader: number;
    private readonly access: number;
    private loaded: { pageNumber: number; page: number } | null = null;

    constructor(
        readonly api: Pdfium,
        readonly file: SparseFile,
    ) {
        const read = (_: number, start: number, pointer: number, length: number): number =>
            Number(file.read(start >>> 0, bytesAt(api, pointer, length)));
        this.reader = api.pdfium.addFunction(read, 'iiiii');
        this.access = storeWords(api, [file.size, this.reader, 0]);
        this.document = api.FPDF_LoadCustomDocument(this.access, '');
        this.refusal = this.document
            ? null
            : (REFUSAL_BY_ERROR[api.FPDF_GetLastError()] ?? 'damaged');
        if (this.document && file.misses.length === 0 && api.FPDF_GetFormType(this.document)) {
            this.formInfo = api.PDFiumExt_OpenFormFillInfo();
            this.form = api.PDFiumExt_InitFormFillEnvironment(this.document, this.formInfo);
        }
    }

    /** The page's handle, which lasts until another page is asked for. */
    page(pageNumber: number): number {
        if (this.loaded?.pageNumber === pageNumber) return this.loaded.page;
        this.closePage();
        const page = this.api.FPDF_LoadPage(this.document, pageNumber - 1);
        if (!page) throw new Refused('pageDamaged');
        this.loaded = { pageNumber, page };
        completeAnnotations(this.api, page);
        if (this.form) this.api.FORM_OnAfterLoadPage(page, this.form);
        return page;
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

    private closePage(): void {
        if (!this.loaded) return;
        if (this.form) this.api.FORM_OnBeforeClosePage(this.loaded.page, this.form);
        this.api.FPDF_ClosePage(this.loaded.page);
        this.loaded = null;
    }
}
