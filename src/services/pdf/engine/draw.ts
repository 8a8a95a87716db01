import type { PageCut } from '../protocol';
import type { OpenPdf } from './OpenPdf';
import { bytesAt } from './pdfium';

const WITH_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const FLAGS = WITH_ANNOTATIONS | RGBA_ORDER;
const WHITE = 0xffffffff;

export interface Bitmap {
    readonly width: number;
    readonly height: number;
    readonly rgba: Uint8ClampedArray<ArrayBuffer>;
}

export type ImageType = 'image/png' | 'image/jpeg';
export const JPEG_QUALITY = 0.92;

export function drawCut(pdf: OpenPdf, { pageNumber, size, crop }: PageCut): Bitmap {
    const { api, form } = pdf;
    const page = pdf.page(pageNumber);
    const width = crop.right - crop.left;
    const height = crop.bottom - crop.top;
    const bitmap = api.FPDFBitmap_Create(width, height, 0);
    if (!bitmap) throw new RangeError('PDFium is out of memory');
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    const placing = [-crop.left, -crop.top, size.width, size.height, 0, FLAGS] as const;
    api.FPDF_RenderPageBitmap(bitmap, page, ...placing);
    if (form) api.FPDF_FFLDraw(form, bitmap, page, ...placing);
    const pixels = bytesAt(api, api.FPDFBitmap_GetBuffer(bitmap), width * height * 4);
    const rgba = new Uint8ClampedArray(pixels.slice().buffer);
    api.FPDFBitmap_Destroy(bitmap);
    return { width, height, rgba };
}

export const isBlank = ({ rgba }: Bitmap): boolean =>
    new Uint32Array(rgba.buffer).every((pixel) => pixel === WHITE);

const SAMPLE_STEP = 61;
const FLAT_SHARE = 0.6;

/** PNG keeps print exact, but is slow and ten times the size for a scan or a photograph. */
export function imageTypeFor({ rgba }: Bitmap): ImageType {
    const pixels = new Uint32Array(rgba.buffer);
    let flat = 0;
    for (let i = 1; i < pixels.length; i += SAMPLE_STEP) {
        if (pixels[i] === pixels[i - 1]) flat++;
    }
    return flat * SAMPLE_STEP >= pixels.length * FLAT_SHARE ? 'image/png' : 'image/jpeg';
}
