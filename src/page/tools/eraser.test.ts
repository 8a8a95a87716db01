import fc from 'fast-check';
import { sheetWith, strokeThrough } from '@test/stylus/sheet';
import { packPoints, unpackPoints } from '../model/points';
import { radiusAt } from '../model/stroke';
import { createEraser, ERASER_REACH } from './eraser';
import { strokeAt } from './hitTest';

const at = (x, y) => ({ x, y });
const level = (y, extra) =>
    strokeThrough(
        [
            [0, y, 0.2],
            [200, y, 1],
        ],
        extra,
    );
const HIGHLIGHT = { tool: 'highlighter', colourToken: 'highlight-yellow', width: 14 };
const DOWN_THE_MIDDLE = [at(100, -100), at(100, 500)];

function begin({ document, page }, from, { zoom = 1, ...settings } = {}) {
    const eraser = createEraser({ mode: 'stroke', size: 'medium', ...settings });
    return eraser.begin({ document, page, at: from, zoom });
}

function sweep(sheet, [from, ...path], settings) {
    const gesture = begin(sheet, from, settings);
    for (const to of path) gesture.extend([to]);
    gesture.end();
    return sheet.content().strokes;
}

const byLeft = (a, b) => a.bounds.left - b.bounds.left;

test.each(['small', 'medium', 'large'])('the %s eraser reaches to its ring', async (size) => {
    const edge = ERASER_REACH[size] / 2 + HIGHLIGHT.width / 2;
    const sheet = await sheetWith([level(0, HIGHLIGHT)]);

    expect(sweep(sheet, [at(100, edge + 0.1)], { size, zoom: 2 })).toHaveLength(1);
    expect(sweep(sheet, [at(100, edge - 0.1)], { size, zoom: 2 })).toHaveLength(0);
});

test.each(['stroke', 'part'])('a dot goes in %s mode', async (mode) => {
    const sheet = await sheetWith([strokeThrough([[104, 50]])]);
    expect(sweep(sheet, DOWN_THE_MIDDLE, { mode })).toEqual([]);
});

test('a fast curve is erased where it is painted, not where its samples are', async () => {
    const sheet = await sheetWith([
        strokeThrough([
            [0, 0],
            [100, 200],
            [200, 0],
        ]),
    ]);

    expect(sweep(sheet, [at(100, 200)])).toHaveLength(1);
    expect(sweep(sheet, [at(100, 150)])).toHaveLength(0);
});

test('cut pieces keep their colour, pressure, order and audio offset', async () => {
    const kept = { colourToken: 'ink-blue', audio: { recordingId: 'lecture', offsetMs: 20_000 } };
    const sheet = await sheetWith([level(-300), level(50, kept), level(700)]);

    const [, ...rest] = sweep(sheet, DOWN_THE_MIDDLE, { mode: 'part' });
    const [left, right] = rest.slice(0, 2).sort(byLeft);

    expect([left, right, rest[2]]).toMatchObject([
        { ...kept, order: 1 },
        { ...kept, order: 1 },
        { order: 2 },
    ]);
    const close = (values) => values.map((value) => expect.closeTo(value, 1));
    expect([...left.points]).toEqual(close([0, 50, 0.2, 88.25, 50, 0.55]));
    expect([...right.points]).toEqual(close([111.75, 50, 0.65, 200, 50, 1]));
    expect(unpackPoints(packPoints(left.points))).toEqual(left.points);
});

test.each(['stroke', 'part'])('H5: set to highlights, %s mode leaves the writing', async (mode) => {
    const sheet = await sheetWith([level(50), level(50, HIGHLIGHT)]);
    const [writing] = sheet.content().strokes;

    expect(sweep(sheet, [at(0, 50), at(200, 50)], { mode, highlightsOnly: true })).toEqual([
        writing,
    ]);
});

test('a sweep over a photo and nothing else changes and saves nothing', async () => {
    const photo = { id: 'photo', type: 'image', frame: { x: 0, y: 0, w: 300, h: 300 }, z: 0 };
    const sheet = await sheetWith([], [photo]);
    sweep(sheet, DOWN_THE_MIDDLE, { mode: 'part' });

    expect(sheet.content().elements).toEqual([photo]);
    expect(sheet.saved).toEqual([]);
    expect(sheet.document.canUndo).toBe(false);
});

test('a cancelled sweep puts everything back', async () => {
    const sheet = await sheetWith([level(10), level(60)]);
    const before = sheet.content();
    const gesture = begin(sheet, at(100, 0), { mode: 'part' });
    gesture.extend([at(100, 90), at(20, 0)]);
    expect(sheet.content().strokes.length).toBeGreaterThan(2);
    gesture.cancel();

    expect(sheet.content()).toEqual(before);
    expect(sheet.saved).toEqual([]);
});

test('the part eraser takes all that it sweeps and no more, in one undo step', async () => {
    const coordinate = fc.integer({ min: 0, max: 150 });
    const path = (maxLength) =>
        fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength });

    /** Places along the ink as painted, worked out apart from the eraser's own geometry. */
    const inkOf = ({ points }) =>
        Array.from({ length: points.length / 3 }).flatMap((_, i, { length }) =>
            [0, 0.2, 0.4, 0.6, 0.8, 1].map((t) => {
                const [x, y] = [0, 1].map((axis) => {
                    const [a, b, c] = [Math.max(0, i - 1), i, Math.min(length - 1, i + 1)].map(
                        (sample) => points[sample * 3 + axis],
                    );
                    return (
                        ((1 - t) ** 2 * (a + b)) / 2 + 2 * t * (1 - t) * b + (t ** 2 * (b + c)) / 2
                    );
                });
                return at(x, y);
            }),
        );
    const distanceToPath = (p, corners) =>
        Math.min(
            ...corners.map((b, i) => {
                const a = corners[i - 1] ?? b;
                const [dx, dy] = [b.x - a.x, b.y - a.y];
                const along = ((p.x - a.x) * dx + (p.y - a.y) * dy) / (dx * dx + dy * dy || 1);
                const t = Math.max(0, Math.min(1, along));
                return Math.hypot(a.x + dx * t - p.x, a.y + dy * t - p.y);
            }),
        );

    await fc.assert(
        fc.asyncProperty(path(6), path(4), async (written, swept) => {
            const sheet = await sheetWith([strokeThrough(written)]);
            const before = sheet.content();
            const corners = swept.map(([x, y]) => at(x, y));
            const edge = ERASER_REACH.medium + radiusAt(before.strokes[0], 0.5);

            const pieces = sweep(sheet, corners, { mode: 'part' });

            const missed = pieces
                .flatMap(inkOf)
                .filter((p) => distanceToPath(p, corners) < edge - 0.5);
            const lost = inkOf(before.strokes[0]).filter(
                (p) =>
                    distanceToPath(p, corners) > edge + 1.5 && !strokeAt({ strokes: pieces }, p, 0),
            );
            expect({ missed, lost }).toEqual({ missed: [], lost: [] });
            sheet.document.undo();
            expect(sheet.content()).toEqual(before);
        }),
        { seed: 4, numRuns: 150 },
    );
});

test('strokeAt finds the nearest stroke in reach, and the later of two in one place', () => {
    const strokes = [level(0), level(0), level(8)];

    expect(strokeAt({ strokes }, at(100, 1), 12)).toBe(strokes[1]);
    expect(strokeAt({ strokes }, at(100, 18), 12)).toBe(strokes[2]);
    expect(strokeAt({ strokes }, at(100, 30), 12)).toBeUndefined();
});
