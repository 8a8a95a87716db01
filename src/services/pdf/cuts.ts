import { clamp, type Bounds } from '@/page/model/geometry';
import type { Page } from '@/page/model/page';
import type { PageCut } from './protocol';

/** The most pixels that a page is drawn at in one piece: A4 at 200 dpi, with a little to spare. */
const WHOLE_PIXELS = 2048 * 2048;
const WHOLE_SIDE = 4096;
/** Twice a tile's side, so that no tile needs two pieces. */
const PIECE_SIDE = 1024;
/** In pixels. Keeps a rounding error from adding a row of pixels, or of pieces. */
const SLACK = 0.01;

const pixelsIn = (points: number, scale: number): number =>
    Math.max(1, Math.ceil(points * scale - SLACK));

/**
 * The images that cover `region` at exactly `scale` pixels a point, so that print is never
 * resampled: the whole page where that is small enough, or else pieces of a fixed grid.
 */
export function cutsCovering(page: Page, region: Bounds, scale: number): PageCut[] {
    const { pageNumber } = page.pdfPageRef!;
    const size = { width: pixelsIn(page.width, scale), height: pixelsIn(page.height, scale) };
    const { width, height } = size;
    if (width * height <= WHOLE_PIXELS && Math.max(width, height) <= WHOLE_SIDE) {
        return [{ pageNumber, size, crop: { left: 0, top: 0, right: width, bottom: height } }];
    }

    const starts = (from: number, to: number, length: number): number[] => {
        const pieceAt = (pixel: number): number =>
            Math.floor(clamp(pixel, 0, length - 1) / PIECE_SIDE);
        const first = pieceAt(from * scale + SLACK);
        const count = Math.max(1, pieceAt(to * scale - SLACK) - first + 1);
        return Array.from({ length: count }, (_, i) => (first + i) * PIECE_SIDE);
    };
    return starts(region.top, region.bottom, height).flatMap((top) =>
        starts(region.left, region.right, width).map((left) => {
            const right = Math.min(left + PIECE_SIDE, width);
            const bottom = Math.min(top + PIECE_SIDE, height);
            return { pageNumber, size, crop: { left, top, right, bottom } };
        }),
    );
}

/** Where a cut lies on its page. It may pass the page's edge by less than a pixel. */
export function boundsOfCut({ crop }: PageCut, scale: number): Bounds {
    return {
        left: crop.left / scale,
        top: crop.top / scale,
        right: crop.right / scale,
        bottom: crop.bottom / scale,
    };
}

export function nameOfCut({ pageNumber, size, crop }: PageCut): string {
    return `${pageNumber}-${size.width}x${size.height}-${crop.left}-${crop.top}`;
}
