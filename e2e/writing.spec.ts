import { readFileSync } from 'node:fs';
import { HIGHLIGHT_TOKENS } from '../src/theme/pagePalette';
import { contrast, deltaE } from '../test/colour';
import {
    backToTabs,
    becomePro,
    button,
    enter,
    expect,
    newNote,
    newNotebook,
    newSection,
    openApp,
    openTab,
    press,
    row,
    runSql,
    startWriting,
    stored,
    test,
} from './support';
import { inkPicture, strokesShown } from './support/ink';
import { Glass, Hand, line, FINGER, PEN } from './support/pen';

const COLOUR_NAMES = HIGHLIGHT_TOKENS.map((token) =>
    token.replace(/.*-(.)/, (_, first) => first.toUpperCase()),
);

async function reopen(page, ...folders) {
    await openApp(page);
    await openTab(page, 'Library');
    await enter(page, ...folders);
    await row(page, 'Untitled').click();
    await page.getByTestId('page-canvas').waitFor();
}

test('check 4: pen strokes stay fully visible above a highlight, in each colour and theme', async ({
    page,
}) => {
    await startWriting(page);
    const glass = await Glass.of(page);
    await press(page, 'Broad');
    await glass.draw(line({ x: 300, y: 40 }, { x: 300, y: 500 }));
    const rows = COLOUR_NAMES.map((_, i) => 80 + i * 60);
    const across = (y) => line({ x: 200, y }, { x: 500, y });
    const ink = (await inkPicture(page))(300, 80);

    await press(page, 'Highlighter');
    for (const [i, name] of COLOUR_NAMES.entries()) {
        await press(page, name);
        await glass.draw(across(rows[i]));
    }
    // A loop, which holding still doesn't straighten.
    const again = [...across(rows[0]), ...across(rows[0]).reverse()];
    await glass.play(new Hand().press(PEN, again));
    const whileDown = await inkPicture(page);
    expect(whileDown(300, rows[0])).toEqual(ink);
    expect(whileDown(400, rows[0])).toEqual(whileDown(400, rows.at(-1)));
    await glass.play(new Hand().report(PEN, 'up', again.at(-1)));
    await press(page, 'Undo');

    for (const theme of ['Light', 'Dark', 'Sepia', 'Sage']) {
        await backToTabs(page);
        await openTab(page, 'Settings');
        await press(page, theme);
        await openTab(page, 'Home');
        await row(page, 'Untitled').first().click();
        await page.getByTestId('page-canvas').waitFor();
        const at = await inkPicture(page);
        for (const y of rows) {
            expect(at(300, y)).toEqual(at(300, 470));
            expect(deltaE(at(400, y), at(700, y))).toBeGreaterThanOrEqual(15);
            expect(contrast(at(300, y), at(400, y))).toBeGreaterThanOrEqual(4.5);
        }
    }
});

test('H3, H5: a lingering figure of eight is one colour, and is erased without the writing', async ({
    page,
}) => {
    await startWriting(page);
    const glass = await Glass.of(page);
    await glass.draw(line({ x: 500, y: 100 }, { x: 500, y: 400 }));
    const ink = (await inkPicture(page))(500, 250);
    const eight = Array.from({ length: 41 }, (_, i) => ({
        x: 400 + 200 * Math.sin((i * Math.PI) / 20),
        y: 250 + 100 * Math.sin((i * Math.PI) / 10),
    }));
    const across = line({ x: 200, y: 250 }, { x: 600, y: 250 });
    await press(page, 'Highlighter');
    await glass.draw(eight.toSpliced(20, 0, ...Array(50).fill(eight[20])));
    await glass.draw(across);
    const at = await inkPicture(page);
    const onBand = eight.filter(({ x }) => Math.abs(x - 500) > 4).map(({ x, y }) => at(x, y));
    expect(new Set(onBand.map(String)).size).toBe(1);
    expect(onBand[0]).not.toEqual(at(900, 250));

    await press(page, 'Eraser');
    await press(page, 'Highlights only');
    await glass.draw(across);
    const erased = await inkPicture(page);
    expect([erased(400, 250), erased(500, 250)]).toEqual([at(900, 250), ink]);
    expect(await strokesShown(page)).toBe(1);
});

test('pages, undo and the place in a note survive closing the app at once', async ({ page }) => {
    await startWriting(page);
    const number = page.getByTestId('page-number');
    const glass = await Glass.of(page);
    await glass.draw(line({ x: 200, y: 100 }, { x: 400, y: 100 }), FINGER);
    await press(page, 'Add page');
    await press(page, 'Add page');
    await expect(number).toHaveText('3 / 3');

    await press(page, 'Pages');
    await press(page, 'Options for page 1');
    await press(page, 'Move later');
    await press(page, 'Options for page 2');
    await press(page, 'Delete page');
    await expect(number).toHaveText('2 / 2');
    await press(page, 'Undo');
    await press(page, 'Page 2');
    await expect(number).toHaveText('2 / 3');
    await expect
        .poll(
            async () =>
                (
                    await stored(
                        page,
                        'SELECT last_view FROM notes JOIN strokes ON instr(last_view, page_id)',
                    )
                ).length,
        )
        .toBe(1);

    await glass.draw(line({ x: 200, y: 200 }, { x: 400, y: 200 }));
    await reopen(page, 'Biology');
    await expect(number).toHaveText('2 / 3');
    const at = await inkPicture(page);
    expect(contrast(at(300, 100), at(300, 150))).toBeGreaterThan(4.5);
    expect(contrast(at(300, 200), at(300, 150))).toBeGreaterThan(4.5);
});

test('D2: a failed save shows a lasting notice, and the ink is saved once writes work', async ({
    page,
}) => {
    await startWriting(page);
    await runSql(
        page,
        "CREATE TRIGGER full BEFORE INSERT ON strokes BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );
    await (await Glass.of(page)).draw(line({ x: 200, y: 200 }, { x: 400, y: 200 }));
    await expect(page.getByText(/^Not saved/)).toBeVisible();
    expect(await strokesShown(page)).toBe(1);
    await runSql(page, 'DROP TRIGGER full');
    await expect(page.getByText(/^Not saved/)).toBeHidden();
    expect(await stored(page, 'SELECT id FROM strokes')).toHaveLength(1);
});

test('a page of real handwriting, written offline three sections deep, is all there after a reload', async ({
    page,
    context,
}, testInfo) => {
    test.skip(!process.env.SAMPLES_DIR, 'SAMPLES_DIR is unset');
    const { strokes } = JSON.parse(
        readFileSync(`${process.env.SAMPLES_DIR}/ink/lecture-page.json`, 'utf8'),
    ).pages[0];
    await page.setViewportSize({ width: 595, height: 990 });
    await becomePro(page);
    await context.setOffline(true);
    const folders = ['Biology', 'Term 1', 'Cells', 'Week 3'];
    await newNotebook(page, folders[0]);
    await enter(page, folders[0]);
    for (const name of folders.slice(1)) {
        await newSection(page, name);
        await enter(page, name);
    }
    await newNote(page);
    await press(page, 'Fine');

    // One event a stroke carries all of its samples, as a fast pen's does.
    await page.getByTestId('page-canvas').evaluate(async (surface, all) => {
        const { top } = surface.getBoundingClientRect();
        const event = (type, [x, y, pressure], more) =>
            new PointerEvent(type, {
                pointerType: 'pen',
                pointerId: 7,
                buttons: Number(type !== 'pointerup'),
                clientX: x,
                clientY: top + y,
                pressure,
                ...more,
            });
        for (const [i, { points }] of all.entries()) {
            const coalescedEvents = points.slice(1).map((point) => event('pointermove', point));
            surface.dispatchEvent(event('pointerdown', points[0]));
            surface.dispatchEvent(event('pointermove', points.at(-1), { coalescedEvents }));
            surface.dispatchEvent(event('pointerup', points.at(-1)));
            if (i % 20 === 0) await new Promise(requestAnimationFrame);
        }
    }, strokes);
    await expect.poll(() => strokesShown(page)).toBe(776);
    await expect(page.getByRole('alert')).toBeHidden();

    await context.setOffline(false);
    await reopen(page, ...folders);
    const at = await inkPicture(page, testInfo.outputPath('handwriting.png'));
    expect(await strokesShown(page)).toBe(776);
    const samples = strokes.flatMap(({ points }) => points);
    const inked = samples.filter(([x, y]) => contrast(at(x, y), [255, 255, 255]) > 1.3);
    expect(inked.length / samples.length).toBeGreaterThan(0.9);
    await expect(button(page, 'Fine')).toHaveAttribute('aria-pressed', 'true');
});
