import { clamp, intersection, boundsOfSize, type Bounds, type Point } from '../model/geometry';
import type { Size } from '../model/ruling';
import { PAGE_GAP, type Slot } from '../model/slots';
import type { Placement } from './pageView';

/** The column's top left corner and its width, in screen units. */
export interface View extends Point {
    readonly width: number;
}

export interface Viewport {
    readonly slots: readonly Slot[];
    readonly size: Size;
    readonly pixelRatio: number;
    readonly view: View;
}

/** A view that outlasts changes of pages and of screen size. Offsets are in column widths. */
export interface Anchor extends Point {
    readonly pageId: string;
    /** 1 fits the page to the width. */
    readonly magnification: number;
}

const LEAST_MAGNIFICATION = 0.25;
const MOST_MAGNIFICATION = 8;
const MOST_ZOOM = 4;
/** How much of the screen the last page still fills when scrolled to the end. */
const END_FILL = 0.4;

/** The index of the page at a height on screen, or of the nearest one. */
export function indexAt({ slots, view }: Viewport, y: number): number {
    'worklet';
    const depth = (y - view.y) / view.width - PAGE_GAP / 2;
    let low = 0;
    for (let high = slots.length - 1; low < high;) {
        const middle = (low + high) >> 1;
        if (slots[middle]!.bottom < depth) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** On whole pixels, so that tiles show without blur. */
export function place({ view, pixelRatio }: Viewport, slot: Slot): Placement {
    'worklet';
    return {
        x: Math.round(view.x * pixelRatio) / pixelRatio,
        y: Math.round((view.y + slot.top * view.width) * pixelRatio) / pixelRatio,
        zoom: view.width / slot.width,
    };
}

export function toScreen({ x, y, zoom }: Placement, bounds: Bounds): Bounds {
    'worklet';
    return {
        left: x + bounds.left * zoom,
        top: y + bounds.top * zoom,
        right: x + bounds.right * zoom,
        bottom: y + bounds.bottom * zoom,
    };
}

export function toPage({ x, y, zoom }: Placement, at: Point): Point {
    'worklet';
    return { x: (at.x - x) / zoom, y: (at.y - y) / zoom };
}

/** The part of a page, in points, that lies in an area of the screen. */
export function partIn(viewport: Viewport, slot: Slot, area: Bounds): Bounds | null {
    'worklet';
    const placement = place(viewport, slot);
    const from = toPage(placement, { x: area.left, y: area.top });
    const to = toPage(placement, { x: area.right, y: area.bottom });
    return intersection(boundsOfSize(slot), {
        left: from.x,
        top: from.y,
        right: to.x,
        bottom: to.y,
    });
}

export function withView(viewport: Viewport, { x, y, width }: View): Viewport {
    'worklet';
    const { size, slots } = viewport;
    const slack = size.width - width;
    const lowest = Math.min(0, size.height * END_FILL - slots[slots.length - 1]!.bottom * width);
    return {
        ...viewport,
        view: {
            x: clamp(x, Math.min(0, slack), Math.max(0, slack)),
            y: clamp(y, lowest, 0),
            width,
        },
    };
}

export function moved(
    viewport: Viewport,
    dx: number,
    dy: number,
    factor: number,
    around: Point,
): Viewport {
    'worklet';
    const { view, size, slots } = viewport;
    const most = Math.max(
        view.width,
        size.width * MOST_MAGNIFICATION,
        slots[indexAt(viewport, around.y)]!.width * MOST_ZOOM,
    );
    const width = clamp(view.width * factor, size.width * LEAST_MAGNIFICATION, most);
    const growth = width / view.width;
    return withView(viewport, {
        x: around.x + (view.x - around.x) * growth + dx,
        y: around.y + (view.y - around.y) * growth + dy,
        width,
    });
}

export function anchorOf(viewport: Viewport): Anchor {
    'worklet';
    const { view, size, slots } = viewport;
    const slot = slots[indexAt(viewport, 0)]!;
    return {
        pageId: slot.id,
        x: -view.x / view.width,
        y: -view.y / view.width - slot.top,
        magnification: view.width / size.width,
    };
}

/** An unknown page gives the page at `otherwise`. */
export function anchored(viewport: Viewport, anchor: Anchor, otherwise: number): Viewport {
    'worklet';
    const { slots, size } = viewport;
    const slot = slots.find(({ id }) => id === anchor.pageId);
    const depth = slot ? slot.top + anchor.y : slots[Math.min(otherwise, slots.length - 1)]!.top;
    const width = size.width * anchor.magnification;
    return withView(viewport, { x: -anchor.x * width, y: -depth * width, width });
}

/** The page being read: the one a third of the way down, or at the top if that is as far. */
export function currentIndex(viewport: Viewport): number {
    'worklet';
    const top = indexAt(viewport, 0);
    const isWhole = place(viewport, viewport.slots[top]!).y >= -1;
    return isWhole ? top : indexAt(viewport, viewport.size.height / 3);
}
