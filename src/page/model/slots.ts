// The pages lie in one column, each as wide as the column whatever its size in points.
import type { Point } from './geometry';
import type { Size } from './ruling';

/** A page's size in points, and its top and bottom in column widths. */
export interface Slot extends Size {
    readonly id: string;
    readonly top: number;
    readonly bottom: number;
}

export const PAGE_GAP = 0.02;

export function layOut(pages: readonly (Size & { id: string })[]): Slot[] {
    let next = 0;
    return pages.map(({ id, width, height }) => {
        const top = next;
        next += height / width + PAGE_GAP;
        return { id, width, height, top, bottom: next - PAGE_GAP };
    });
}

/** The same place in the column, in the points of another page. */
export function carried({ x, y }: Point, from: Slot, to: Slot): Point {
    const growth = to.width / from.width;
    return { x: x * growth, y: y * growth + (from.top - to.top) * to.width };
}
