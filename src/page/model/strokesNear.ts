import { inflate, type Bounds } from './geometry';
import type { Stroke } from './stroke';

/** In points. */
const NEIGHBOURHOOD = 32;

// An erase move and the tiles that it spoils ask about one place, so they share one pass of the page.
const lastAsked = new WeakMap<readonly Stroke[], { around: Bounds; strokes: Stroke[] }>();

/** `overlaps` written out, since with no JIT a call for each of 5,000 strokes is most of a move. */
function touching(strokes: readonly Stroke[], { left, top, right, bottom }: Bounds): Stroke[] {
    const near: Stroke[] = [];
    for (let i = 0, { length } = strokes; i < length; i++) {
        const { bounds } = strokes[i]!;
        if (bounds.top > bottom || bounds.bottom < top) continue;
        if (bounds.left <= right && bounds.right >= left) near.push(strokes[i]!);
    }
    return near;
}

function holds(outer: Bounds, { left, top, right, bottom }: Bounds): boolean {
    return outer.left <= left && outer.top <= top && outer.right >= right && outer.bottom >= bottom;
}

/** The strokes whose bounds touch an area, in painting order. */
export function strokesNear(strokes: readonly Stroke[], area: Bounds): Stroke[] {
    let last = lastAsked.get(strokes);
    if (!last || !holds(last.around, area)) {
        const around = inflate(area, NEIGHBOURHOOD);
        last = { around, strokes: touching(strokes, around) };
        lastAsked.set(strokes, last);
    }
    return touching(last.strokes, area);
}
