import type { SkColor } from '@shopify/react-native-skia';
import { union, type Bounds, type Point } from '../model/geometry';
import { storedCoordinate, storedPressure, STRIDE } from '../model/points';
import { inkBounds, type Nib } from '../model/stroke';
import { makePolygon } from '../paint/skia';
import { strokeOutline } from '../paint/strokeOutline';
import type { Polygon } from '../paint/types';
import { snapToAngles } from '../tools/ruler';

/** A stroke that the stage draws itself, from pen down until its tiles are ready. */
export interface LiveStroke {
    readonly serial: number;
    readonly pageId: string;
    readonly nib: Nib;
    readonly colour: SkColor;
    readonly scale: number;
    readonly startedAt: number;
    points: number[];
    /** While set, the stroke is one line that snaps to multiples of this many degrees. */
    snapDegrees: number | null;
    /** The outline in short runs. Only the last is ever rebuilt, so a move costs the same. */
    readonly runs: { polygon: Polygon; bounds: Bounds }[];
    /** How many samples the runs were built from. */
    built: number;
}

const RUN_SAMPLES = 24;
const RULED_PRESSURE = 0.5;
/** How much longer than the line between its ends a stroke may be, and still count as a line. */
const LINE_LIKE = 1.6;

/** Returns the part of the page that changes. */
export function addSample(stroke: LiveStroke, at: Point, pressure: number): Bounds {
    'worklet';
    const { nib, points, snapDegrees } = stroke;
    if (snapDegrees === null || points.length === 0) {
        points.push(storedCoordinate(at.x), storedCoordinate(at.y), storedPressure(pressure));
        return inkBounds(nib, points.slice(-5 * STRIDE));
    }
    const start = { x: points[0]!, y: points[1]! };
    const end = snapToAngles(start, at, snapDegrees);
    const even = storedPressure(RULED_PRESSURE);
    stroke.points = [
        start.x,
        start.y,
        even,
        storedCoordinate(end.x),
        storedCoordinate(end.y),
        even,
    ];
    stroke.built = 0;
    return union(inkBounds(nib, points), inkBounds(nib, stroke.points));
}

/** Whether the stroke runs at least `leastLength` one way. A loop or a scribble doesn't. */
export function isLineLike({ points }: LiveStroke, leastLength: number): boolean {
    'worklet';
    const gap = (a: number, b: number): number =>
        Math.hypot(points[a]! - points[b]!, points[a + 1]! - points[b + 1]!);
    const span = gap(0, points.length - STRIDE);
    let length = 0;
    // In strides, so that a hand's tremor adds no length.
    for (let from = 0, i = STRIDE; i < points.length; i += STRIDE) {
        if (gap(from, i) < leastLength / 4) continue;
        length += gap(from, i);
        from = i;
    }
    return span >= leastLength && length < span * LINE_LIKE;
}

export function dropRuns(stroke: LiveStroke, keep: number): void {
    'worklet';
    for (const run of stroke.runs.splice(keep)) run.polygon.dispose();
}

export function buildRuns(stroke: LiveStroke): void {
    'worklet';
    const { nib, points, scale, runs } = stroke;
    const count = points.length / STRIDE;
    if (stroke.built === count) return;
    dropRuns(stroke, Math.floor(Math.max(0, stroke.built - 1) / RUN_SAMPLES));
    for (let from = runs.length * RUN_SAMPLES; from < count; from += RUN_SAMPLES) {
        const to = Math.min(count, from + RUN_SAMPLES);
        runs.push({
            polygon: makePolygon(strokeOutline(nib, points, scale, from, to)),
            bounds: inkBounds(nib, points.slice(Math.max(0, from - 1) * STRIDE, (to + 1) * STRIDE)),
        });
    }
    stroke.built = count;
}
