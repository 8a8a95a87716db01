import { clamp } from '../model/geometry';
import { STRIDE, type Points } from '../model/points';
import type { Stroke } from '../model/stroke';

/** How far, in points, the line may stray from the painted curve. */
const TOLERANCE = 0.2;

const known = new WeakMap<Points, Points>();

/** How far the painted curve passes inside the corner at sample `at`. */
function cornerCut(points: Points, at: number): number {
    const backX = (points[at - STRIDE]! - points[at]!) / 2;
    const backY = (points[at - STRIDE + 1]! - points[at + 1]!) / 2;
    const chordX = (points[at + STRIDE]! - points[at]!) / 2 - backX;
    const chordY = (points[at + STRIDE + 1]! - points[at + 1]!) / 2 - backY;
    const along = -(backX * chordX + backY * chordY) / (chordX * chordX + chordY * chordY || 1);
    const t = clamp(along, 0, 1);
    return Math.hypot(backX + chordX * t, backY + chordY * t) / 2;
}

function flatten(points: Points): Points {
    const line: number[] = [];
    for (let at = 0; at < points.length; at += STRIDE) {
        const cut = at > 0 && at < points.length - STRIDE ? cornerCut(points, at) : 0;
        if (cut <= TOLERANCE) {
            line.push(points[at]!, points[at + 1]!, points[at + 2]!);
            continue;
        }
        const steps = 2 * Math.ceil(Math.sqrt(cut / TOLERANCE));
        for (let step = 0; step <= steps; step++) {
            const before = (1 - step / steps) ** 2 / 2;
            const after = (step / steps) ** 2 / 2;
            for (let i = at; i < at + STRIDE; i++) {
                const own = points[i]! * (1 - before - after);
                line.push(points[i - STRIDE]! * before + own + points[i + STRIDE]! * after);
            }
        }
    }
    return line.length === points.length ? points : line;
}

/**
 * The middle of a stroke's ink as straight segments. The painter curves through the midpoints of
 * the samples, so where a fast pen left them far apart the ink is not where the samples are.
 */
export function centreLineOf({ points }: Stroke): Points {
    if (!known.has(points)) known.set(points, flatten(points));
    return known.get(points)!;
}
