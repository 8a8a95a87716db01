import { STRIDE, type Points } from '../model/points';
import { radiusAt, type Nib } from '../model/stroke';

// All in pixels, so that a stroke has as much detail as shows and no more.
const TOLERANCE = 0.12;
const LEAST_STEP = 1;
const LEAST_RADIUS = 0.4;

/**
 * The smoothed centre line from sample `from` to before `to`, as x, y and radius. It curves
 * between the midpoints of the samples, so a new sample changes only the tip.
 */
function spineOf(nib: Nib, points: Points, scale: number, from: number, to: number): number[] {
    'worklet';
    const spine: number[] = [];
    const last = points.length - STRIDE;
    const leastSquared = (LEAST_STEP / scale) ** 2;
    const leastRadius = LEAST_RADIUS / scale;

    const add = (x: number, y: number, pressure: number, gapSquared: number): void => {
        const radius = Math.max(leastRadius, radiusAt(nib, pressure));
        const end = spine.length;
        const dx = end > 0 ? x - spine[end - 3]! : Infinity;
        const dy = end > 0 ? y - spine[end - 2]! : Infinity;
        if (dx * dx + dy * dy < gapSquared) {
            spine[end - 1] = Math.max(spine[end - 1]!, radius);
        } else {
            spine.push(x, y, radius);
        }
    };

    for (let i = from * STRIDE; i < to * STRIDE; i += STRIDE) {
        const before = Math.max(0, i - STRIDE);
        const after = Math.min(last, i + STRIDE);
        const x = points[i]!;
        const y = points[i + 1]!;
        const pressure = points[i + 2]!;
        const inX = (points[before]! - x) / 2;
        const inY = (points[before + 1]! - y) / 2;
        const inPressure = (points[before + 2]! - pressure) / 2;
        const outX = (points[after]! - x) / 2;
        const outY = (points[after + 1]! - y) / 2;
        const outPressure = (points[after + 2]! - pressure) / 2;
        if (spine.length === 0) add(x + inX, y + inY, pressure + inPressure, 0);

        const bend = i === 0 || i === last ? 0 : Math.abs(inX + outX) + Math.abs(inY + outY);
        const steps = Math.ceil(Math.sqrt((bend * scale) / (4 * TOLERANCE))) || 1;
        for (let step = 1; step <= steps; step++) {
            const t = step / steps;
            const a = (1 - t) * (1 - t);
            const b = t * t;
            const isTip = step === steps && i + STRIDE === to * STRIDE;
            add(
                x + a * inX + b * outX,
                y + a * inY + b * outY,
                pressure + a * inPressure + b * outPressure,
                isTip ? leastSquared / 100 : leastSquared,
            );
        }
    }
    return spine;
}

/** The stroke's edge as flat x, y pairs: out along one side and back along the other. */
export function strokeOutline(
    nib: Nib,
    points: Points,
    scale: number,
    from: number,
    to: number,
): number[] {
    'worklet';
    const spine = spineOf(nib, points, scale, from, to);
    const edge: number[] = [];
    const turnLimit = Math.min(
        1.1,
        2 * Math.acos(1 - TOLERANCE / Math.max(LEAST_RADIUS, radiusAt(nib, 1) * scale)),
    );
    const gentle = Math.cos(turnLimit);

    const arc = (x: number, y: number, radius: number, start: number, sweep: number): void => {
        const steps = Math.ceil(sweep / turnLimit) || 1;
        for (let step = 0; step <= steps; step++) {
            const angle = start + (sweep * step) / steps;
            edge.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
        }
    };

    const last = spine.length - 3;
    if (last === 0) arc(spine[0]!, spine[1]!, spine[2]!, 0, 2 * Math.PI);

    for (let walked = 0; walked < 2 * last; walked += 3) {
        const at = last - Math.abs(last - walked);
        const previous = walked === 0 ? 3 : last - Math.abs(last - walked + 3);
        const next = last - Math.abs(last - walked - 3);
        const x = spine[at]!;
        const y = spine[at + 1]!;
        const radius = spine[at + 2]!;
        const fromX = x - spine[previous]!;
        const fromY = y - spine[previous + 1]!;
        const toX = spine[next]! - x;
        const toY = spine[next + 1]! - y;
        const inLength = Math.sqrt(fromX * fromX + fromY * fromY);
        const outLength = Math.sqrt(toX * toX + toY * toY);
        // The unit normals on this side, arriving and leaving.
        const inX = fromY / inLength;
        const inY = -fromX / inLength;
        const outX = toY / outLength;
        const outY = -toX / outLength;
        const cos = inX * outX + inY * outY;
        const sin = previous === next ? 0 : inX * outY - inY * outX;
        // An inner corner that reached past its neighbours would fold over and leave a hole.
        const folds = -2 * radius * sin > (1 + cos) * Math.min(inLength, outLength);

        if (cos > gentle && !folds) {
            const reach = radius / (1 + cos);
            edge.push(x + (inX + outX) * reach, y + (inY + outY) * reach);
        } else if (sin >= 0) {
            arc(x, y, radius, Math.atan2(inY, inX), Math.abs(Math.atan2(sin, cos)));
        } else {
            edge.push(
                x + inX * radius,
                y + inY * radius,
                x,
                y,
                x + outX * radius,
                y + outY * radius,
            );
        }
    }
    return edge;
}
