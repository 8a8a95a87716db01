import { newId } from '../model/ids';
import { storedCoordinate, storedPressure, STRIDE, type Points } from '../model/points';
import { inkBounds, type Stroke } from '../model/stroke';
import { centreLineOf } from './centreLine';
import { sweepBetween, sweptSpans, type Span, type Sweep } from './sweep';

/** Cuts go this much wider, so that rounding can't leave a cut end touching the eraser. */
const CLEARANCE = 0.25;
/** A piece shorter than this, in points, would be left as a speck. */
const SHORTEST_PIECE = 0.75;

function partOf(line: Points, [start, end]: Span): number[] {
    const part: number[] = [];
    const pushAt = (place: number): void => {
        const before = Math.floor(place) * STRIDE;
        const after = Math.ceil(place) * STRIDE;
        for (let i = 0; i < STRIDE; i++) {
            part.push(line[before + i]! + (line[after + i]! - line[before + i]!) * (place % 1));
        }
    };
    pushAt(start);
    for (let i = (Math.floor(start) + 1) * STRIDE; i < Math.ceil(end) * STRIDE; i++) {
        part.push(line[i]!);
    }
    pushAt(end);
    return part;
}

function isSpeck(line: Points): boolean {
    let length = 0;
    for (let at = STRIDE; at < line.length && length < SHORTEST_PIECE; at += STRIDE) {
        length += Math.hypot(
            line[at]! - line[at - STRIDE]!,
            line[at + 1]! - line[at - STRIDE + 1]!,
        );
    }
    return length < SHORTEST_PIECE;
}

function cutLine(stroke: Stroke, line: Points, { from, to, reach }: Sweep): Points[] {
    const gaps = sweptSpans(stroke, line, sweepBetween(from, to, reach + CLEARANCE));
    if (gaps.length === 0) return [line];
    const kept: Span[] = [];
    let start = 0;
    for (const gap of gaps) {
        kept.push([start, gap[0]]);
        start = gap[1];
    }
    kept.push([start, line.length / STRIDE - 1]);
    return kept
        .filter((span) => span[0] < span[1])
        .map((span) => partOf(line, span))
        .filter((part) => !isSpeck(part));
}

function pieceOf(stroke: Stroke, line: Points): Stroke {
    const points = new Float32Array(line.length);
    for (let at = 0; at < line.length; at += STRIDE) {
        points[at] = storedCoordinate(line[at]!);
        points[at + 1] = storedCoordinate(line[at + 1]!);
        points[at + 2] = storedPressure(line[at + 2]!);
    }
    return { ...stroke, id: newId(), points, bounds: inkBounds(stroke, points) };
}

/** What the sweeps leave of a stroke. Each piece keeps its nib, order, pressure and audio mark. */
export function cutStroke(stroke: Stroke, sweeps: readonly Sweep[]): Stroke[] {
    let lines = [centreLineOf(stroke)];
    for (const sweep of sweeps) lines = lines.flatMap((line) => cutLine(stroke, line, sweep));
    return lines.map((line) => pieceOf(stroke, line));
}
