import { clamp } from '@/page/model/geometry';
import type { Job, PageSize } from '../protocol';
import type { OpenPdf } from './OpenPdf';
import { floatsAt, Refused, withMemory } from './pdfium';
import { userUnits } from './userUnits';

/** In points. A page beyond these keeps its shape at the nearest, where ink can still be placed. */
const LONG_SIDE = { least: 3, most: 100_000 };
const MEDIA_BOX = 0;

function mediaSize({ api, document }: OpenPdf, index: number): number[] {
    return withMemory(api, 16, (box) => {
        if (!api.EPDF_GetPageBoxByIndex(document, index, MEDIA_BOX, box)) return [];
        const [left = 0, top = 0, right = 0, bottom = 0] = floatsAt(api, box, 4);
        const sides = [Math.abs(right - left), Math.abs(top - bottom)];
        return api.EPDF_GetPageRotationByIndex(document, index) % 2 ? sides.reverse() : sides;
    });
}

function boxSizes(pdf: OpenPdf, count: number): (PageSize | null)[] {
    const { api, document } = pdf;
    return withMemory(api, 8, (size) =>
        Array.from({ length: count }, (_, index) => {
            if (!api.FPDF_GetPageSizeByIndexF(document, index, size)) return null;
            const cropped = floatsAt(api, size, 2);
            // A crop that misses the page is ignored, as it is when the page is loaded.
            const [width = 0, height = 0] =
                Math.min(...cropped) > 0 ? cropped : mediaSize(pdf, index);
            return width > 0 && height > 0 ? { width, height } : null;
        }),
    );
}

export function pageShape(pdf: OpenPdf, pageNumber: number): PageSize {
    const page = pdf.page(pageNumber);
    return { width: pdf.api.FPDF_GetPageWidthF(page), height: pdf.api.FPDF_GetPageHeightF(page) };
}

/** Every page's size in points, as shown: cropped, rotated and scaled. */
export function measurePages(pdf: OpenPdf, { pageLimit, skipsUnits }: Job<'measure'>): PageSize[] {
    const count = pdf.api.FPDF_GetPageCount(pdf.document);
    if (count > pageLimit) throw new Refused('tooManyPages');
    const boxes = boxSizes(pdf, count);
    const firstBox = boxes.find((box) => box !== null);
    if (!firstBox || pdf.file.misses.length > 0) throw new Refused('damaged');

    const readable = boxes.flatMap((box, index) => (box ? [index] : []));
    const units = skipsUnits ? null : userUnits(pdf, readable);
    return boxes.map((box, index) => {
        // A page that can't be read keeps its place, and says so when it is drawn.
        const { width, height } = box ?? firstBox;
        const long = Math.max(width, height);
        const unit = clamp(units?.get(index) ?? 1, LONG_SIDE.least / long, LONG_SIDE.most / long);
        return { width: width * unit, height: height * unit };
    });
}
