import type { PDFDocument } from '@cantoo/pdf-lib';
import type { SkImage } from '@shopify/react-native-skia';

/** In points. */
export interface PageSize {
    readonly width: number;
    readonly height: number;
}

/**
 * Every image is printed stretched over a square of this side, at the top of its sheet, and gets
 * its shape back when the batches are joined. It is a whole number of points, CSS pixels, WebKit's
 * print pixels and Android's mils, so no engine rounds it and leaves a white edge.
 */
export const SQUARE = 576;

/** Taller than the square, so that no image spills onto a blank page. */
export const SHEET: PageSize = { width: SQUARE, height: 648 };

export const JPEG_QUALITY = 80;

export const PAGES_PER_BATCH = 8;

/** What each platform provides. */
export interface Printer {
    /** Has done with `image` when it resolves. */
    add(image: SkImage): Promise<void>;
    isFull(): boolean;
    /** Makes a PDF with a sheet for each image so far, and at once has room for more. */
    print(): Promise<PDFDocument>;
}
