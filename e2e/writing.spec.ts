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
import { choose, coloursAt, inkPicture, strokesShown } from './support/ink';
import { Glass, line, FINGER } from './support/pen';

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

test('check 4, H3, H5, H6: highlights are even, under the pen and erasable alone, in each colour and theme', async ({
    page,
}) => {
    const rows = COLOUR_NAMES.map((name, i) => ({ name, y: 60 + i * 80 }));
    const upright = (x) => line({ x, y: 20 }, { x, y: 540 });
    const [earlier, later, paper] = [300, 500, 800];
    const across = (y) => line({ x: 200, y }, { x: 600, y });
    const eight = (y) =>
        Array.from({ length: 41 }, (_, i) => ({
            x: 400 + 200 * Math.sin((i * Math.PI) / 20),
            y: y + 18 * Math.sin((i * Math.PI) / 10),
        }));
    const lingering = (path) => path.toSpliced(20, 0, ...Array(50).fill(path[20]));
    const clearOfInk = (y) =>
        [...eight(y), ...across(y)].filter(({ x }) =>
            [earlier, later].every((ink) => Math.abs(x - ink) > 12),
        );

    /** For each row: the bare ink and paper, the ink where it crosses, and the band's colours. */
    async function survey(ys, inkXs) {
        const places = ys.map((y) => [
            { x: earlier, y: 530 },
            { x: paper, y },
            ...inkXs.map((x) => ({ x, y })),
            ...clearOfInk(y),
        ]);
        const colours = await coloursAt(page, places.flat());
        return places.map(({ length }) => {
            const [ink, ground, ...rest] = colours.splice(0, length);
            const crossings = rest.splice(0, inkXs.length);
            expect(crossings).toEqual(inkXs.map(() => ink));
            for (const colour of rest) expect(colour).toEqual(rest[0]);
            return { ink, ground, band: rest[0] };
        });
    }
    async function expectBands(ys, inkXs) {
        const found = await survey(ys, inkXs);
        for (const { ink, ground, band } of found) {
            expect(deltaE(band, ground)).toBeGreaterThanOrEqual(15);
            expect(contrast(ink, band)).toBeGreaterThanOrEqual(4.5);
        }
        return found.map(({ band }) => band);
    }
    const everyRow = rows.map(({ y }) => y);

    await startWriting(page);
    const glass = await Glass.of(page);
    await choose(page, 'Broad');
    await glass.dash([upright(earlier)]);
    await choose(page, 'Eraser', 'Highlights only');

    for (const [round, theme] of ['Light', 'Dark', 'Sepia', 'Sage'].entries()) {
        if (round > 0) {
            await backToTabs(page);
            await openTab(page, 'Settings');
            await press(page, theme);
            await openTab(page, 'Home');
            await row(page, 'Untitled').first().click();
            await glass.whenReady();
            await expectBands(everyRow, [earlier]);
            await glass.dash([upright(earlier)], { sideButton: true });
        }

        await choose(page, 'Highlighter');
        const whileDown = [];
        for (const { name, y } of rows) {
            await press(page, name);
            // A loop, which holding still doesn't straighten.
            await glass.dash([across(y), lingering(eight(y))], { staysDown: true });
            whileDown.push(...(await expectBands([y], [earlier])));
        }
        await choose(page, 'Pen');
        await glass.dash([upright(later)]);
        const lifted = await expectBands(everyRow, [earlier, later]);
        expect(lifted).toEqual(whileDown);
        expect(new Set(whileDown.map(String)).size).toBe(rows.length);

        await glass.dash([upright(later)], { sideButton: true });
        for (const { band, ground } of await survey(everyRow, [earlier, later]))
            expect(band).toEqual(ground);
        expect(await strokesShown(page)).toBe(2);
        // The erasing, and the later ink.
        await press(page, 'Undo');
        await press(page, 'Undo');
    }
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
    await choose(page, 'Fine');

    const paths = strokes.map(({ points }) =>
        points.map(([x, y, pressure]) => ({ x, y, pressure })),
    );
    await (await Glass.of(page)).dash(paths);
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
