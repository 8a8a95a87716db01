import { BARB, type ShapeKind } from './element';
import type { Frame, Point } from './geometry';

type Polyline = readonly Point[];
/** Corners within a square of side 1. */
type Corners = readonly (readonly [x: number, y: number])[];

const STAR_WAIST = 0.382;

/** Corners spaced evenly round a centre from the top, then stretched to fill the square. */
function ring(count: number, radiusOf: (corner: number) => number = () => 1): Corners {
    const along = (axis: (angle: number) => number): number[] => {
        const values = Array.from(
            { length: count },
            (_, i) => radiusOf(i) * axis((2 * Math.PI * i) / count - Math.PI / 2),
        );
        const least = Math.min(...values);
        const span = Math.max(...values) - least;
        return values.map((value) => (value - least) / span);
    };
    const ys = along(Math.sin);
    return along(Math.cos).map((x, i) => [x, ys[i]!]);
}

// prettier-ignore
const POLYGONS = {
    rectangle: [[0, 0], [1, 0], [1, 1], [0, 1]],
    rightTriangle: [[0, 0], [1, 1], [0, 1]],
    ellipse: ring(144),
    triangle: ring(3),
    diamond: ring(4),
    pentagon: ring(5),
    hexagon: ring(6),
    star: ring(10, (corner) => (corner % 2 ? STAR_WAIST : 1)),
} satisfies Partial<Record<ShapeKind, Corners>>;

function arrowhead(from: Point, tip: Point): Polyline {
    const heading = Math.atan2(tip.y - from.y, tip.x - from.x);
    const length = Math.min(BARB, Math.hypot(tip.x - from.x, tip.y - from.y) / 3);
    const barb = (turn: number): Point => ({
        x: tip.x - length * Math.cos(heading + turn),
        y: tip.y - length * Math.sin(heading + turn),
    });
    return [barb(Math.PI / 7), tip, barb(-Math.PI / 7)];
}

/** Whether the shape runs between two ends, where others fill a box. */
export function hasEnds(kind: ShapeKind): boolean {
    return kind === 'line' || kind === 'arrow' || kind === 'doubleArrow';
}

export function shapeOutline(kind: ShapeKind, { x, y, w, h }: Frame): Polyline[] {
    const at = (across: number, down: number): Point => ({ x: x + across * w, y: y + down * h });
    const arrow = (from: Point, tip: Point): Polyline[] => [[from, tip], arrowhead(from, tip)];
    switch (kind) {
        case 'line':
            return [[at(0, 0), at(1, 1)]];
        case 'arrow':
            return arrow(at(0, 0), at(1, 1));
        case 'doubleArrow':
            return [...arrow(at(0, 0), at(1, 1)), arrowhead(at(1, 1), at(0, 0))];
        case 'axes':
            return [...arrow(at(0, 0.5), at(1, 0.5)), ...arrow(at(0.5, 1), at(0.5, 0))];
        default: {
            const corners: Corners = POLYGONS[kind];
            return [[...corners, corners[0]!].map(([across, down]) => at(across, down))];
        }
    }
}
