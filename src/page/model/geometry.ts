'worklet';

/** A place on a page, in points (1/72 inch) from its top left corner. */
export interface Point {
    readonly x: number;
    readonly y: number;
}

/** Where an element sits on its page. */
export interface Frame extends Point {
    readonly w: number;
    readonly h: number;
}

/** A rectangle by its edges, so that neighbours meet exactly. */
export interface Bounds {
    readonly left: number;
    readonly top: number;
    readonly right: number;
    readonly bottom: number;
}

export function clamp(value: number, least: number, most: number): number {
    return Math.min(most, Math.max(least, value));
}

export function boundsOfSize(size: { width: number; height: number }): Bounds {
    return { left: 0, top: 0, right: size.width, bottom: size.height };
}

export function boundsBetween(a: Point, b: Point): Bounds {
    return {
        left: Math.min(a.x, b.x),
        top: Math.min(a.y, b.y),
        right: Math.max(a.x, b.x),
        bottom: Math.max(a.y, b.y),
    };
}

export function boundsOfFrame({ x, y, w, h }: Frame): Bounds {
    return boundsBetween({ x, y }, { x: x + w, y: y + h });
}

/** The same rectangle in the form that Skia takes. */
export function rectOf({ left, top, right, bottom }: Bounds): Point & {
    width: number;
    height: number;
} {
    return { x: left, y: top, width: right - left, height: bottom - top };
}

export function inflate({ left, top, right, bottom }: Bounds, by: number): Bounds {
    return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export function contains(bounds: Bounds, { x, y }: Point): boolean {
    return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

export function overlaps(a: Bounds, b: Bounds): boolean {
    return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function intersection(a: Bounds, b: Bounds): Bounds | null {
    if (!overlaps(a, b)) return null;
    return {
        left: Math.max(a.left, b.left),
        top: Math.max(a.top, b.top),
        right: Math.min(a.right, b.right),
        bottom: Math.min(a.bottom, b.bottom),
    };
}

export function union(a: Bounds | null, b: Bounds): Bounds {
    if (!a) return b;
    return {
        left: Math.min(a.left, b.left),
        top: Math.min(a.top, b.top),
        right: Math.max(a.right, b.right),
        bottom: Math.max(a.bottom, b.bottom),
    };
}

/** What is left of `whole` around `hole`, as up to four rectangles. */
export function subtract(whole: Bounds, hole: Bounds): Bounds[] {
    const cut = intersection(whole, hole);
    if (!cut) return [whole];
    return [
        { ...whole, bottom: cut.top },
        { ...whole, top: cut.bottom },
        { ...cut, left: whole.left, right: cut.left },
        { ...cut, left: cut.right, right: whole.right },
    ].filter((part) => part.right > part.left && part.bottom > part.top);
}
