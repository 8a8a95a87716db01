import type { PageContent } from '../model/content';
import { overlaps, type Point } from '../model/geometry';
import type { Stroke } from '../model/stroke';
import { strokesNear } from '../model/strokesNear';
import { centreLineOf } from './centreLine';
import { sweepBetween, sweptSpans, type Sweep } from './sweep';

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
