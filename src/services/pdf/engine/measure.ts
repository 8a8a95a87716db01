import type { PageSize } from '../protocol';
import type { OpenPdf } from './OpenPdf';
import { bytesAt, floatsAt, Refused, storeWords, withMemory } from './pdfium';

/** Up to this file size every page's unit is looked up, and beyond it one page of each shape. */
const ALL_UNITS_READ = 1024 * 1024;
const MOST_SHAPES_READ = 4;

function boxSizes({ api, document }: OpenPdf, count: number): (PageSize | null)[] {
    return withMemory(api, 8, (size) =>
        Array.from({ length: count }, (_, index) => {
            if (!api.FPDF_GetPageSizeByIndexF(document, index, size)) return null;
            const [width = 0, height = 0] = floatsAt(api, size, 2);
            return width > 0 && height > 0 ? { width, height } : null;
        }),
    );
}

/**
 * The UserUnit of some pages, by which their boxes are scaled. PDFium has no call for it, but
 * keeps it when it copies a page, and writes a copy's keys in order and in the clear.
 */
function userUnits({ api, document }: OpenPdf, indices: readonly number[]): number[] {
    const copy = api.FPDF_CreateNewDocument();
    const list = storeWords(api, indices);
    const writer = api.PDFiumExt_OpenFileWriter();
    api.FPDF_ImportPagesByIndex(copy, document, list, indices.length, 0);
    api.PDFiumExt_SaveAsCopy(copy, writer);
    const length = api.PDFiumExt_GetFileWriterSize(writer);
    const written = withMemory(api, length, (pointer) => {
        api.PDFiumExt_GetFileWriterData(writer, pointer, length);
        return new TextDecoder().decode(bytesAt(api, pointer, length));
    });
    api.PDFiumExt_CloseFileWriter(writer);
    api.pdfium.wasmExports.free(list);
    api.FPDF_CloseDocument(copy);
    const pages = written.matchAll(/\/Type\/Page\b(?:\/UserUnit ([\d.]+)[/>])?/g);
    return Array.from(pages, ([, unit]) => Number(unit) || 1);
}

/** Alike for pages within a few percent of each other, as those of a scan are. */
function groupOf({ width, height }: PageSize): string {
    return [width, height].map((side) => Math.round(Math.log(side) * 8)).join();
}

export function pageShape(pdf: OpenPdf, pageNumber: number): PageSize {
    const page = pdf.page(pageNumber);
    return { width: pdf.api.FPDF_GetPageWidthF(page), height: pdf.api.FPDF_GetPageHeightF(page) };
}

/** Every page's size in points, as shown: cropped, rotated and scaled. */
export function measurePages(pdf: OpenPdf, pageLimit: number): PageSize[] {
    const count = pdf.api.FPDF_GetPageCount(pdf.document);
    if (count > pageLimit) throw new Refused('tooManyPages');
    const boxes = boxSizes(pdf, count);
    const firstBox = boxes.find((box) => box !== null);
    if (!firstBox || pdf.file.misses.length > 0) throw new Refused('damaged');

    const readsAll = pdf.file.size <= ALL_UNITS_READ;
    const groups = boxes.map((box, index) => box && (readsAll ? index : groupOf(box)));
    const read = [...new Set(groups)]
        .filter((group) => group !== null)
        .slice(0, readsAll ? count : MOST_SHAPES_READ);
    const units = userUnits(
        pdf,
        read.map((group) => groups.indexOf(group)),
    );
    const unitOf = new Map(read.map((group, i) => [group, units[i]]));

    return boxes.map((box, index) => {
        // A page that can't be read keeps its place, and says so when it is drawn.
        const { width, height } = box ?? firstBox;
        const unit = unitOf.get(groups[index]!) ?? 1;
        return { width: width * unit, height: height * unit };
    });
}
