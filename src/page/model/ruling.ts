import type { Point } from './geometry';
import type { PaperStyle } from './page';

/** The distance between ruled lines, which is also the height of a row of typed text. */
export const PITCH = 24;
export const MARGIN = 2 * PITCH;

export interface Size {
    readonly width: number;
    readonly height: number;
}

export type Segment = readonly [from: Point, to: Point];

/** Straight marks of one thickness, with round ends. A mark of no length is a dot. */
export interface Rules {
    readonly thickness: number;
    readonly segments: readonly Segment[];
}

const fine = (segments: Segment[]): Rules => ({ thickness: 0.4, segments });
const plain = (segments: Segment[]): Rules => ({ thickness: 0.8, segments });
const heavy = (segments: Segment[]): Rules => ({ thickness: 1.8, segments });

const segment = (x1: number, y1: number, x2: number, y2: number): Segment => [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
];

function steps(from: number, below: number, step: number): number[] {
    return Array.from({ length: Math.ceil((below - from) / step) }, (_, i) => from + i * step);
}

function across({ width }: Size, ys: number[]): Segment[] {
    return ys.map((y) => segment(0, y, width, y));
}

function down({ height }: Size, xs: number[]): Segment[] {
    return xs.map((x) => segment(x, 0, x, height));
}

function ruled(size: Size, pitch: number): Rules[] {
    return [plain(across(size, steps(MARGIN, size.height - PITCH, pitch)))];
}

function squares(size: Size, side: number): Segment[] {
    return [
        ...across(size, steps(side, size.height, side)),
        ...down(size, steps(side, size.width, side)),
    ];
}

function dotted({ width, height }: Size): Rules[] {
    const dots = steps(PITCH, height, PITCH).flatMap((y) =>
        steps(PITCH, width, PITCH).map((x) => segment(x, y, x, y)),
    );
    return [{ thickness: 2.6, segments: dots }];
}

/** A title strip, a cue column beside ruled notes, and a summary below. */
function cornell(size: Size): Rules[] {
    const cues = size.width * 0.3;
    const summary = Math.round((size.height * 0.8) / PITCH) * PITCH;
    const rows = steps(MARGIN + PITCH, summary, PITCH);
    return [
        plain(rows.map((y) => segment(cues, y, size.width, y))),
        heavy([...across(size, [MARGIN, summary]), segment(cues, MARGIN, cues, summary)]),
    ];
}

function music({ width, height }: Size): Rules[] {
    const gap = PITCH / 3;
    const lines = steps(MARGIN, height - MARGIN - 4 * gap, 10 * gap).flatMap((top) =>
        steps(top, top + 5 * gap, gap).map((y) => segment(PITCH, y, width - PITCH, y)),
    );
    return [{ thickness: 1, segments: lines }];
}

function isometric(size: Size): Rules[] {
    const { width, height } = size;
    const drop = width * Math.tan(Math.PI / 6);
    const overhang = Math.ceil(drop / PITCH) * PITCH;
    const slopes = steps(-overhang, height + overhang, PITCH).flatMap((y) => [
        segment(0, y, width, y + drop),
        segment(0, y, width, y - drop),
    ]);
    const column = PITCH * Math.cos(Math.PI / 6);
    return [plain([...slopes, ...down(size, steps(column, width, column))])];
}

/** Each cell draws its two upper edges and its left one; its neighbours draw the rest. */
function hexagonal({ width, height }: Size): Rules[] {
    const side = 16;
    const half = side * Math.cos(Math.PI / 6);
    const edges = steps(0, height, 1.5 * side).flatMap((y, row) =>
        steps(row % 2 ? -half : 0, width, 2 * half).flatMap((x) => [
            segment(x, y + side / 2, x + half, y),
            segment(x + half, y, x + 2 * half, y + side / 2),
            segment(x, y + side / 2, x, y + 1.5 * side),
        ]),
    );
    return [plain(edges)];
}

const RULINGS: Record<PaperStyle, (size: Size) => Rules[]> = {
    blank: () => [],
    ruled: (size) => ruled(size, PITCH),
    grid: (size) => [plain(squares(size, PITCH))],
    dotted,
    graph: (size) => [fine(squares(size, 6)), { thickness: 1.2, segments: squares(size, 30) }],
    cornell,
    music,
    isometric,
    narrowRuled: (size) => ruled(size, 18),
    hexagonal,
};

export function rulingOf(style: PaperStyle, size: Size): Rules[] {
    return RULINGS[style](size);
}
