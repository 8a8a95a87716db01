import type { PageElement } from '../model/element';
import { boundsOfFrame, clamp, contains, inflate, type Frame, type Point } from '../model/geometry';
import type { Size } from '../model/ruling';
import { hasEnds } from '../model/shapes';
import { columnCount, isWorded, LEAST_COLUMN_WIDTH } from '../text/cells';
import { snapToAngles } from './ruler';

const LEAST_SIDE = 12;

/** A corner or end that resizes an element, while `anchor` stays where it is. */
export interface Handle extends Point {
    readonly anchor: Point;
}

export function distance(a: Point, b: Point): number {
    return Math.hypot(b.x - a.x, b.y - a.y);
}

export function isLine(element: PageElement): boolean {
    return element.type === 'shape' && hasEnds(element.payload.kind);
}

export function pointWithin({ x, y }: Point, page: Size): Point {
    return { x: clamp(x, 0, page.width), y: clamp(y, 0, page.height) };
}

/** Slides a frame by as little as keeps it on the page. */
export function frameWithin(frame: Frame, page: Size): Frame {
    const { left, top, right, bottom } = boundsOfFrame(frame);
    return {
        ...frame,
        x: frame.x + Math.max(-left, Math.min(0, page.width - right)),
        y: frame.y + Math.max(-top, Math.min(0, page.height - bottom)),
    };
}

export function frameAround({ x, y }: Point, { width, height }: Size): Frame {
    return { x: x - width / 2, y: y - height / 2, w: width, h: height };
}

export function lineFrame(from: Point, to: Point): Frame {
    return { x: from.x, y: from.y, w: to.x - from.x, h: to.y - from.y };
}

export function handlesOf(element: PageElement): Handle[] {
    const { x, y, w, h } = element.frame;
    const corner = (across: number, down: number): Handle => ({
        x: x + across * w,
        y: y + down * h,
        anchor: { x: x + (1 - across) * w, y: y + (1 - down) * h },
    });
    const ends = [corner(0, 0), corner(1, 1)];
    return isLine(element) ? ends : [...ends, corner(1, 0), corner(0, 1)];
}

/** The frame with `handle` dragged to a point. A photo keeps its proportions, and a line snaps. */
export function resizedFrame(element: PageElement, handle: Handle, to: Point): Frame {
    const { frame } = element;
    const { anchor } = handle;
    if (isLine(element)) {
        const end = snapToAngles(anchor, to);
        return distance(handle, frame) === 0 ? lineFrame(end, anchor) : lineFrame(anchor, end);
    }
    const leftwards = handle.x < anchor.x;
    const upwards = handle.y < anchor.y;
    const leastWidth = isWorded(element) ? columnCount(element) * LEAST_COLUMN_WIDTH : LEAST_SIDE;
    let w = Math.max(leastWidth, leftwards ? anchor.x - to.x : to.x - anchor.x);
    let h = Math.max(LEAST_SIDE, upwards ? anchor.y - to.y : to.y - anchor.y);
    if (element.type === 'image') {
        const scale = Math.min(w / frame.w, h / frame.h);
        [w, h] = [frame.w * scale, frame.h * scale];
    }
    return { x: anchor.x - (leftwards ? w : 0), y: anchor.y - (upwards ? h : 0), w, h };
}

function distanceToLine({ x, y, w, h }: Frame, at: Point): number {
    const along = clamp(((at.x - x) * w + (at.y - y) * h) / (w * w + h * h || 1), 0, 1);
    return distance(at, { x: x + along * w, y: y + along * h });
}

function isHit(element: PageElement, at: Point, reach: number): boolean {
    if (isLine(element)) return distanceToLine(element.frame, at) <= reach;
    return contains(inflate(boundsOfFrame(element.frame), reach), at);
}

/** The smallest element at a point, so that one inside another can always be reached. */
export function elementAt(
    elements: readonly PageElement[],
    at: Point,
    reach: number,
): PageElement | undefined {
    const area = (element: PageElement): number =>
        isLine(element) ? 0 : Math.round(element.frame.w * element.frame.h);
    return elements
        .filter((element) => isHit(element, at, reach))
        .sort((a, b) => area(a) - area(b) || b.z - a.z)[0];
}
