import { boundsBetween, inflate, type Bounds, type Point } from '../model/geometry';
import { STRIDE, type Points } from '../model/points';
import { radiusAt, type Nib } from '../model/stroke';

/** All that a disc of radius `reach` covers as it slides from one point to another. */
export interface Sweep {
    readonly from: Point;
    readonly to: Point;
    readonly reach: number;
    readonly bounds: Bounds;
}

/** A stretch of a line, in samples from its start: 2.5 is halfway from the third to the fourth. */
export type Span = [start: number, end: number];

export function sweepBetween(from: Point, to: Point, reach: number): Sweep {
    return { from, to, reach, bounds: inflate(boundsBetween(from, to), reach) };
}

// These three find the values of t for which `start + t * step` lies in a shape.

function withinDisc(start: Point, step: Point, centre: Point, radius: number): Span | null {
    const x = start.x - centre.x;
    const y = start.y - centre.y;
    const a = step.x * step.x + step.y * step.y;
    const b = x * step.x + y * step.y;
    const c = x * x + y * y - radius * radius;
    if (a === 0) return c <= 0 ? [-Infinity, Infinity] : null;
    const root = Math.sqrt(b * b - a * c);
    return Number.isNaN(root) ? null : [(-b - root) / a, (-b + root) / a];
}

function withinRange(start: number, step: number, least: number, most: number): Span | null {
    if (step === 0) return start >= least && start <= most ? [-Infinity, Infinity] : null;
    const a = (least - start) / step;
    const b = (most - start) / step;
    return a < b ? [a, b] : [b, a];
}

function withinBand(start: Point, step: Point, { from, to }: Sweep, radius: number): Span | null {
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    if (length === 0) return null;
    const cos = (to.x - from.x) / length;
    const sin = (to.y - from.y) / length;
    const x = start.x - from.x;
    const y = start.y - from.y;
    const along = withinRange(x * cos + y * sin, step.x * cos + step.y * sin, 0, length);
    const across = withinRange(y * cos - x * sin, step.y * cos - step.x * sin, -radius, radius);
    if (!along || !across) return null;
    const span: Span = [Math.max(along[0], across[0]), Math.min(along[1], across[1])];
    return span[0] <= span[1] ? span : null;
}

/** A sweep is convex, so the stretches in its two ends and its middle join into one. */
function sweptPart(start: Point, step: Point, sweep: Sweep, radius: number): Span | null {
    let enters = Infinity;
    let leaves = -Infinity;
    for (const span of [
        withinDisc(start, step, sweep.from, radius),
        withinDisc(start, step, sweep.to, radius),
        withinBand(start, step, sweep, radius),
    ]) {
        if (!span) continue;
        enters = Math.min(enters, span[0]);
        leaves = Math.max(leaves, span[1]);
    }
    return enters <= 1 && leaves >= 0 ? [Math.max(0, enters), Math.min(1, leaves)] : null;
}

/** The stretches of `line` whose ink the sweep touches, in order, and at most `limit` of them. */
export function sweptSpans(nib: Nib, line: Points, sweep: Sweep, limit = Infinity): Span[] {
    const spans: Span[] = [];
    const { left, top, right, bottom } = inflate(sweep.bounds, radiusAt(nib, 1));
    const last = line.length - STRIDE;

    // A dot is one segment, from its only sample to itself.
    for (let at = 0; (at < last || at === 0) && spans.length < limit; at += STRIDE) {
        const next = at < last ? at + STRIDE : at;
        const x = line[at]!;
        const nextX = line[next]!;
        if ((x < left && nextX < left) || (x > right && nextX > right)) continue;
        const y = line[at + 1]!;
        const nextY = line[next + 1]!;
        if ((y < top && nextY < top) || (y > bottom && nextY > bottom)) continue;

        const radius = sweep.reach + radiusAt(nib, Math.max(line[at + 2]!, line[next + 2]!));
        const part = sweptPart({ x, y }, { x: nextX - x, y: nextY - y }, sweep, radius);
        if (!part) continue;
        const index = at / STRIDE;
        const previous = spans[spans.length - 1];
        if (previous?.[1] === index + part[0]) previous[1] = index + part[1];
        else spans.push([index + part[0], index + part[1]]);
    }
    return spans;
}
