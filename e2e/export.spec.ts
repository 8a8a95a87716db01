import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { unpackPoints } from '../src/page/model/points';
import {
    backToTabs,
    button,
    chooseFor,
    enter,
    expect,
    newNotebook,
    openApp,
    openTab,
    press,
    row,
    runSql,
    startWriting,
    stored,
    test,
} from './support';
import { storedFiles } from './support/backup';
import { canvasPicture, colourAt, colourGap, download, readPdf } from './support/export';
import { importPdf, numberedPdf, numberShown } from './support/pdf';
import { Glass, line, PEN } from './support/pen';

const INK = line({ x: 200, y: 200 }, { x: 800, y: 200 });
const BAND = line({ x: 500, y: 100 }, { x: 500, y: 300 });
const PLACES = {
    paper: { x: 300, y: 300 },
    ink: { x: 300, y: 200 },
    band: { x: 500, y: 140 },
    inkOnBand: { x: 500, y: 200 },
};

const coloursAt = (read) =>
    Object.fromEntries(Object.entries(PLACES).map(([name, { x, y }]) => [name, read(x, y)]));

/** The colours of the exported page at the places where they lie on the screen. */
async function exportedColours(page) {
    await press(page, 'Export');
    const pdf = readPdf((await download(page)).path);
    expect(pdf.sizes).toEqual([[595, 842]]);
    expect(pdf.images).toMatchObject([{ dpi: [200, 200] }]);

    const [{ hex }] = await stored(
        page,
        "SELECT hex(points) AS hex FROM strokes WHERE tool = 'pen'",
    );
    const points = unpackPoints(Buffer.from(hex, 'hex'));
    const pointsPerPixel = (points.at(-3) - points[0]) / (INK.at(-1).x - INK[0].x);
    const picture = pdf.picture(1, 3);
    const inPicture = (pixels, axis) => 3 * (points[axis] + (pixels - 200) * pointsPerPixel);
    return {
        ...coloursAt((x, y) => colourAt(picture, inPicture(x, 0), inPicture(y, 1))),
        corner: colourAt(picture, picture.width - 1, picture.height - 1),
    };
}

/** Case H4: an independent reader shows what the screen does, with the highlight under the ink. */
async function expectExportLikeScreen(page) {
    const exported = await exportedColours(page);
    await expect(async () => {
        const picture = await canvasPicture(page);
        const shown = coloursAt((x, y) => colourAt(picture, x, y));
        for (const place of Object.keys(PLACES)) {
            // JPEG keeps colour at half the resolution, so a thin line takes a tinge from a band.
            const tolerance = place === 'inkOnBand' ? 40 : 16;
            expect(colourGap(shown[place], exported[place]), place).toBeLessThan(tolerance);
        }
    }).toPass({ timeout: 45_000 });
    expect(colourGap(exported.corner, exported.paper)).toBeLessThan(4);
    expect(colourGap(exported.band, exported.paper)).toBeGreaterThan(40);
    expect(colourGap(exported.inkOnBand, exported.ink)).toBeLessThan(40);
    return exported;
}

test('check 8: in Dark, black ink is light on a dark page, on screen and in the PDF', async ({
    page,
}) => {
    await startWriting(page);
    const glass = await Glass.of(page);
    await glass.draw(INK, { ...PEN, pressure: 1 });
    await press(page, 'Highlighter');
    await glass.draw(BAND);

    const light = await expectExportLikeScreen(page);
    expect(Math.max(...light.ink)).toBeLessThan(60);
    expect(Math.min(...light.paper)).toBeGreaterThan(240);

    await backToTabs(page);
    await openTab(page, 'Settings');
    await page.getByLabel('Dark', { exact: true }).click();
    await openTab(page, 'Home');
    await row(page, 'Untitled').first().click();

    const dark = await expectExportLikeScreen(page);
    expect(Math.min(...dark.ink)).toBeGreaterThan(200);
    expect(Math.max(...dark.paper)).toBeLessThan(50);
});

/** Adds a note with one page, whose width tells it from the others. */
const noteSql = (section, title, width) => `
    INSERT INTO notes (id, notebook_id, section_id, title, folded, paper_style, created_at,
                       updated_at, last_opened_at)
    SELECT '${width}', id, '${section}', '${title}', '', 'blank', ${width}, 0, 0 FROM notebooks;
    INSERT INTO pages (id, note_id, page_index, paper_style, width, height)
    VALUES ('${width}', '${width}', 0, 'grid', ${width}, 200);`;

const sectionSql = (id, parent, name, depth, order) => `
    INSERT INTO sections (id, notebook_id, parent_section_id, name, folded, depth, sort_index)
    SELECT '${id}', id, ${parent}, '${name}', '', ${depth}, ${order} FROM notebooks;`;

const elementSql = (type, y, payload) => `
    INSERT INTO elements SELECT '${type}', id, '${type}', 100, ${y}, 300, 60, ${y},
        '${JSON.stringify({ ...payload, colourToken: 'ink-blue' })}', '', ''
    FROM pages WHERE pdf_page = 1;`;

const COMPOSED_SQL = [
    `INSERT INTO text_lines SELECT 'line', id, 0, 'Mitosis', '', 'body', 'right', NULL, 'ink-blue'
     FROM pages WHERE pdf_page = 1;`,
    elementSql('textbox', 500, { text: 'Remember' }),
    elementSql('table', 600, { cells: [['', 'Prophase']] }),
    elementSql('shape', 700, { kind: 'ellipse', width: 2 }),
].join('');

/** Boxes in points: left, top, right and bottom. */
const COMPOSED_PLACES = {
    typedLine: [450, 30, 580, 110],
    textBox: [100, 500, 250, 560],
    tableRule: [246, 610, 254, 650],
    emptyCell: [106, 606, 244, 654],
    filledCell: [256, 606, 394, 654],
    ellipseTop: [240, 696, 260, 704],
    ellipseCorner: [96, 696, 116, 706],
};

/** The places that show blue ink, in a picture at two pixels a point. */
const inkedPlaces = (picture) =>
    Object.keys(COMPOSED_PLACES).filter((name) => {
        const [left, top, right, bottom] = COMPOSED_PLACES[name].map((points) => 2 * points);
        for (let y = top; y < bottom; y++) {
            for (let x = left; x < right; x++) {
                const [red, , blue] = colourAt(picture, x, y);
                if (blue - red > 30) return true;
            }
        }
        return false;
    });

test('a notebook exports in tree order, with pages never shown, as a PDF or a ZIP', async ({
    page,
}, { outputDir }) => {
    test.slow();
    await newNotebook(page, 'Bio/chem 🧪');
    await enter(page, 'Bio/chem 🧪');
    await importPdf(page, { name: 'Slides.pdf', buffer: await numberedPdf(9) });
    await runSql(
        page,
        [
            sectionSql('b', null, 'Week 1', 1, 1),
            sectionSql('a', null, 'Week 1', 1, 0),
            sectionSql('deep', "'a'", '..', 2, 0),
            noteSql('b', '<img src=x>', 304),
            noteSql('deep', 'v1.2', 303),
            noteSql('a', 'Cells', 301),
            noteSql('a', 'Cells?', 302),
        ].join(''),
    );
    await openApp(page);
    await openTab(page, 'Library');

    await test.step('it needs Pro, and each imported page shows its own number (case P5)', async () => {
        await chooseFor(page, 'Bio/chem 🧪', 'Export');
        await press(page, 'Export PDF');
        const file = await download(page, 'Buy');
        const pdf = readPdf(file.path);
        expect(file.name).toBe('Bio chem.pdf');
        expect(pdf.sizes.slice(8).map(([width]) => width)).toEqual([595, 301, 302, 303, 304]);
        for (let number = 1; number <= 9; number++) {
            const picture = pdf.picture(number, 0.5);
            expect(numberShown((x, y) => colourAt(picture, x / 2, y / 2))).toBe(number);
        }
    });

    await test.step('a page that cannot be drawn fails the export by name (case P5)', async () => {
        await runSql(page, 'UPDATE pages SET pdf_page = 99 WHERE page_index = 1');
        await chooseFor(page, 'Bio/chem 🧪', 'Export');
        await press(page, 'Export PDF');
        await expect(page.getByText('Page 2 of “Slides” couldn’t be drawn')).toBeVisible();
        await expect(button(page, 'Cancel')).toBeHidden();
        await runSql(page, 'DELETE FROM pages WHERE page_index > 0');
    });

    await test.step('the ZIP has a folder for each section, with safe and distinct names', async () => {
        await runSql(page, COMPOSED_SQL);
        await chooseFor(page, 'Bio/chem 🧪', 'Export');
        await press(page, 'ZIP with a PDF for each note');
        const { path } = await download(page, 'Export ZIP');
        const entries = String(execFileSync('unzip', ['-Z1', path])).match(/.*[^/\n]$/gm);
        expect(entries.sort()).toEqual([
            'Slides.pdf',
            'Week 1 (2)/img src x.pdf',
            'Week 1/Cells (2).pdf',
            'Week 1/Cells.pdf',
            'Week 1/Untitled/v1 2.pdf',
        ]);
        execFileSync('unzip', ['-q', path, '-d', outputDir]);
        expect(readPdf(join(outputDir, 'Week 1 (2)/img src x.pdf'))).toMatchObject({
            title: '<img src=x>',
            sizes: [[304, 200]],
        });
    });

    await test.step('text, a table and a shape show over the print of a PDF page', async () => {
        const picture = readPdf(join(outputDir, 'Slides.pdf')).picture(1, 2);
        expect(numberShown((x, y) => colourAt(picture, 2 * x, 2 * y))).toBe(1);
        expect(inkedPlaces(picture)).toEqual([
            'typedLine',
            'textBox',
            'tableRule',
            'filledCell',
            'ellipseTop',
        ]);
    });

    await test.step('a damaged part is left out only after a question', async () => {
        await runSql(page, "UPDATE elements SET payload = '{}' WHERE type = 'table'");
        const exports = async () =>
            Object.keys(await storedFiles(page, 'temp'))
                .filter((name) => name.endsWith('.pdf'))
                .sort();
        const before = await exports();
        const question = page.getByRole('dialog', { name: 'This export is incomplete' });

        await chooseFor(page, 'Bio/chem 🧪', 'Export');
        await press(page, 'Export PDF');
        await expect(question).toContainText('Part of “Slides” is damaged');
        await press(question, 'Cancel');
        await expect(button(page, 'Cancel')).toHaveCount(0);
        expect(await exports()).toEqual(before);

        await chooseFor(page, 'Bio/chem 🧪', 'Export');
        await press(page, 'Export PDF');
        expect(readPdf((await download(page, 'Export the rest')).path).sizes).toHaveLength(5);
    });
});
