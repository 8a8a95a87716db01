import { readFile } from 'node:fs/promises';
import { unpackPoints } from '../src/page/model/points';
import { ACROSS, STYLUS_CASES, UPRIGHTS } from '../test/stylus/cases';
import {
    backToTabs,
    button,
    expect,
    openApp,
    openTab,
    press,
    row,
    runSql,
    stored,
    test,
} from './support';
import { choose } from './support/ink';
import { BUTTON_HELD, ERASER_END, FINGER, Glass, Hand, line, PALM, PEN } from './support/pen';

const RULER = line({ x: 100, y: 560 }, { x: 1000, y: 560 }, 1);

const shifted = (path, by) => path.map((at) => ({ ...at, x: at.x + by.x, y: at.y + by.y }));
const patchOfGlass = (i) => ({ x: 70 + 210 * (i % 5), y: 60 + 160 * Math.floor(i / 5) });
const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

/** Quicker than the way through the library, which other tests take. */
const openBlankNote = (page) =>
    page.evaluate(() => window.bench.prepare('{"strokes": []}').then(window.bench.load));

async function storedStrokes(page) {
    // This saves at once.
    await page.evaluate(() => window.bench.stored().then(() => undefined));
    return stored(page, 'SELECT *, hex(points) AS points FROM strokes ORDER BY paint_order, id');
}

/** The stored strokes in screen pixels, measured by the first of them, which is `RULER`. */
async function storedInk(page) {
    const [ruler, ...strokes] = (await storedStrokes(page)).map(({ points }) =>
        unpackPoints(Buffer.from(points, 'hex')),
    );
    if (!ruler) return null;
    const zoom = (RULER[1].x - RULER[0].x) / (ruler.at(-3) - ruler[0]);
    return strokes.map((points) =>
        Array.from({ length: points.length / 3 }, (_, i) => ({
            x: Math.round(RULER[0].x + (points[i * 3] - ruler[0]) * zoom),
            y: Math.round(RULER[0].y + (points[i * 3 + 1] - ruler[1]) * zoom),
        })),
    );
}

test('S1 to S7 hold for real pen and touch events', async ({ page }) => {
    await openBlankNote(page);
    const glass = await Glass.of(page);
    await glass.draw(RULER, FINGER);

    for (const [i, { trace }] of STYLUS_CASES.entries()) {
        await glass.play({ samples: shifted(trace.samples, patchOfGlass(i)) });
    }

    const ink = STYLUS_CASES.flatMap((each, i) =>
        each.ink.map((path) => shifted(path, patchOfGlass(i))),
    );
    await expect.poll(() => storedInk(page)).toEqual(ink);
    const nibs = await stored(page, 'SELECT DISTINCT tool, colour_token, width FROM strokes');
    expect(nibs).toHaveLength(1);
});

test('S7 and S8: the stylus is remembered, and the button follows the settings', async ({
    page,
}) => {
    const corner = patchOfGlass(6);
    const across = shifted(ACROSS, corner);
    const uprights = UPRIGHTS.map((path) => shifted(path, corner));
    const glass = await Glass.of(page);
    const reopenNote = async () => {
        await row(page, 'Bench').first().click();
        await glass.whenReady();
    };
    await openBlankNote(page);
    await glass.dash([RULER, ...uprights]);
    await expect.poll(() => storedInk(page)).toEqual(uprights);
    await runSql(
        page,
        `INSERT INTO recordings (id, note_id, file_path, started_at, duration_ms, state)
            SELECT 'lecture', id, 'audio/lecture.m4a', 0, 9000, 'saved' FROM notes;
        UPDATE strokes SET recording_id = 'lecture', audio_offset_ms = 1000 * paint_order`,
    );
    const written = await storedStrokes(page);

    await test.step('after a restart, the button cuts as the eraser is set to', async () => {
        await openApp(page);
        await reopenNote();
        await expect(toggle(page, 'Draw with finger')).not.toBeChecked();
        await choose(page, 'Eraser', 'Touched part', 'Highlighter');
        await glass.play(new Hand().press(BUTTON_HELD, across));
        await expect(button(page, 'Eraser')).toHaveAttribute('aria-pressed', 'true');
        await glass.play(new Hand().report(BUTTON_HELD, 'up', across.at(-1)));
        await expect(button(page, 'Highlighter')).toHaveAttribute('aria-pressed', 'true');

        const offsets = async () => (await storedStrokes(page)).map((s) => s.audio_offset_ms);
        const [ruler, ...cut] = written.map((stroke) => stroke.audio_offset_ms);
        await expect.poll(offsets).toEqual([ruler, ...cut.flatMap((offset) => [offset, offset])]);
    });

    await test.step('one undo restores order and audio offsets', async () => {
        await press(page, 'Undo');
        await expect.poll(() => storedStrokes(page)).toEqual(written);
    });

    await test.step('a finger scrolls, until the switch lets it draw', async () => {
        await glass.play(
            new Hand()
                .press(FINGER, line({ x: 900, y: 400 }, { x: 900, y: 300 }))
                .wait(200)
                .lift(FINGER),
        );
        await press(page, 'Pen');
        await toggle(page, 'Draw with finger').click();
        await expect(toggle(page, 'Draw with finger')).toBeChecked();
        await glass.draw(across, FINGER);
        await expect
            .poll(() => storedInk(page))
            .toEqual([...uprights, shifted(across, { x: 0, y: 100 })]);
    });

    await test.step('switched off, the button writes', async () => {
        await backToTabs(page);
        await openTab(page, 'Settings');
        await toggle(page, 'Side-button erase').click();
        await expect(toggle(page, 'Side-button erase')).not.toBeChecked();
        await openTab(page, 'Home');
        await reopenNote();
        await glass.draw(across, BUTTON_HELD);
        await expect.poll(() => storedInk(page)).toHaveLength(uprights.length + 2);
    });
});

test('the test pad shows what a pen reports, and shares it as a trace', async ({ page }) => {
    const tile = (name) => expect(page.getByRole('group', { name, exact: true })).toBeVisible();
    const path = line({ x: 40, y: 90 }, { x: 280, y: 170 }, 24);
    await openTab(page, 'Settings');
    await press(page, 'Stylus test pad');
    const glass = await Glass.of(page, 'stylus-pad');

    await glass.play(
        new Hand().press(PALM, [{ x: 300, y: 260 }]).press({ ...PEN, pressure: 0.75 }, path),
    );
    await Promise.all(
        ['Type: Stylus', 'Pressure: 0.75', 'Buttons: None', 'The app would: Write'].map(tile),
    );
    await glass.play(new Hand().move(BUTTON_HELD, line({ x: 280, y: 200 }, { x: 40, y: 200 })));
    await Promise.all(['Buttons: Side button', 'The app would: Erase'].map(tile));
    await glass.play(
        new Hand().report(PEN, 'up', { x: 40, y: 200 }).report(PALM, 'up', { x: 300, y: 260 }),
    );
    await glass.draw(
        [
            { x: 40, y: 240 },
            { x: 200, y: 240 },
        ],
        ERASER_END,
    );

    const download = page.waitForEvent('download');
    await press(page, 'Share trace');
    const trace = JSON.parse(await readFile(await (await download).path(), 'utf8'));

    expect(trace.actions).toEqual(['write', 'takeBack', 'write', 'erase', 'erase']);
    const written = trace.samples.filter((sample) => sample.pressure === 0.75);
    expect(written).toMatchObject(
        path.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
    );
});
