import type { PageContent } from '../model/content';
import { overlaps, type Bounds, type Point } from '../model/geometry';
import type { Stroke } from '../model/stroke';
import { centreLineOf } from './centreLine';
import { sweepBetween, sweptSpans, type Sweep } from './sweep';

/** `overlaps` written out, since with no JIT a call for each of 5,000 strokes is most of a move. */
export function strokesNear(strokes: readonly Stroke[], area: Bounds): Stroke[] {
    const { left, top, right, bottom } = area;
    const near: Stroke[] = [];
    for (let i = 0; i < strokes.length; i++) {
        const { bounds } = strokes[i]!;
        if (bounds.top > bottom || bounds.bottom < top) continue;
        if (bounds.left <= right && bounds.right >= left) near.push(strokes[i]!);
    }
    return near;
}

export function touches(sweep: Sweep, stroke: Stroke): boolean {
    if (!overlaps(sweep.bounds, stroke.bounds)) return false;
    return sweptSpans(stroke, centreLineOf(stroke), sweep, 1).length > 0;
}

/** Tried in turn, so that a stroke under the point wins over one that is merely in reach. */
const SHARES_OF_REACH = [0, 0.25, 0.5, 1];

/** The stroke nearest to `point`, within `reach` points. Of equals, the one written last. */
export function strokeAt(
    { strokes }: Pick<PageContent, 'strokes'>,
    point: Point,
    reach: number,
): Stroke | undefined {
    const near = strokesNear(strokes, sweepBetween(point, point, reach).bounds).reverse();
    for (const share of SHARES_OF_REACH) {
        const spot = sweepBetween(point, point, reach * share);
        const hit = near.find((stroke) => touches(spot, stroke));
        if (hit) return hit;
    }
    return undefined;
}
