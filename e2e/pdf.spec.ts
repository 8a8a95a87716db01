import { unpackPoints } from '../src/page/model/points';
import { endlessPagePdf } from '../test/pdf/fixtures';
import { contrast, luminance } from '../test/colour';
import {
    backToTabs,
    button,
    enter,
    expect,
    newNotebook,
    openApp,
    openTab,
    press,
    row,
    startWriting,
    stored,
    test,
} from './support';
import {
    choosePdf,
    findWhitePage,
    importPdf,
    lookAt,
    numberedPdf,
    numberShown,
    PRINTED_LINE,
} from './support/pdf';
import { inkPicture } from './support/ink';
import { Glass, line } from './support/pen';

/** The contrast between the lightest and the darkest of some colours. */
function contrastIn(colours) {
    const sorted = [...colours].sort((a, b) => luminance(a) - luminance(b));
    return contrast(sorted[0], sorted.at(-1));
}

const storedPdfFiles = (page) =>
    page.evaluate(async () => {
        const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
        return (await Array.fromAsync((await media.getDirectoryHandle('pdfs')).keys())).length;
    });

const pdfPages = async (page) =>
    (await stored(page, 'SELECT pdf_page FROM pages ORDER BY page_index')).map(
        (row) => row.pdf_page,
    );

const INK_LEVEL = 260;
const AROUND_INK = [200, INK_LEVEL - 6, 204, INK_LEVEL + 6];
const { baseline } = PRINTED_LINE;
/** The word "make", and the space after it. */
const WORD = [182, baseline - 13, 226, baseline + 1];
const SPACE = [231, baseline - 7];

async function isEngineRunning(page) {
    const names = page.workers().map((worker) => worker.evaluate(() => self.name));
    return (await Promise.all(names)).some((name) => name.includes('pdfium'));
}

test('check 3: a 14-page PDF gives a free user 10 writable pages', async ({ page }) => {
    const slides = { name: 'Cell biology.pdf', buffer: await numberedPdf(14) };
    const glass = await Glass.of(page);
    let place;
    const look = () => lookAt(page, place);
    const expectNumber = (number) =>
        expect.poll(async () => numberShown((await look()).at)).toBe(number);
    await newNotebook(page, 'Biology');
    await enter(page, 'Biology');

    await test.step('the engine has not been loaded, and a refusal or a cancel leaves nothing', async () => {
        expect(await isEngineRunning(page)).toBe(false);
        await choosePdf(page, { name: 'Torn.pdf', buffer: slides.buffer.subarray(0, 900) });
        await expect(page.getByRole('alert')).toContainText(
            "This PDF can't be openedThe file is damaged",
        );
        await press(page, 'Close');
        await choosePdf(page, slides);
        await expect(page.getByRole('img', { name: 'Page 1 of the PDF' })).toBeVisible();
        await expect(page.getByText('14 pages')).toBeVisible();
        expect(await isEngineRunning(page)).toBe(true);
        await expect(button(page, 'Import')).toBeHidden();
        await press(page, 'Close');
        await expect.poll(() => storedPdfFiles(page)).toBe(0);
    });

    await test.step('the first 10 pages are imported, and take ink', async () => {
        await importPdf(page, slides, 'Import first 10');
        await expect(page.getByTestId('page-number')).toHaveText('1 / 10');
        expect(await pdfPages(page)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
        await expect(async () => (place = await findWhitePage(page))).toPass();
        await expectNumber(1);
        await glass.draw(line(place(100, INK_LEVEL), place(300, INK_LEVEL)));
        await expect
            .poll(async () => contrastIn((await look()).within(...AROUND_INK)))
            .toBeGreaterThan(4.5);
    });

    await test.step('H2: a highlight snaps to its words, leaves them readable, and five passes equal one', async () => {
        await press(page, 'Highlighter');
        place = await findWhitePage(page);
        const highlights = () =>
            stored(page, "SELECT hex(points) AS hex FROM strokes WHERE tool = 'highlighter'");
        const pass = () => glass.draw(line(place(195, baseline - 3), place(280, baseline - 10)));
        await pass();
        await expect.poll(highlights).toHaveLength(1);
        const [x0, y0, , x1, y1] = unpackPoints(Buffer.from((await highlights())[0].hex, 'hex'));
        expect(y0).toBe(y1);
        expect([x0 < 190, x1 > 285], '"make energy" is covered whole').toEqual([true, true]);

        const once = await look();
        expect(once.at(...SPACE)[2], 'the paper between words is yellow').toBeLessThan(160);
        expect(contrastIn(once.within(...WORD))).toBeGreaterThan(4.5);
        for (let again = 0; again < 4; again++) await pass();
        await expect.poll(highlights).toHaveLength(5);
        expect((await look()).within(...WORD)).toEqual(once.within(...WORD));
    });

    await test.step('after a reload, in Dark, the page is dark and the ink is light and in place', async () => {
        await openApp(page);
        await openTab(page, 'Settings');
        await press(page, 'Dark');
        await openTab(page, 'Library');
        await enter(page, 'Biology');
        await row(page, 'Cell biology').click();
        await press(page, 'Highlighter');
        await expectNumber(1);
        await expect(async () => {
            const dark = await look();
            expect(luminance(dark.at(400, INK_LEVEL))).toBeLessThan(0.05);
            expect(contrastIn(dark.within(...AROUND_INK))).toBeGreaterThan(4.5);
            expect(contrastIn(dark.within(...WORD))).toBeGreaterThan(4.5);
            expect(dark.at(...SPACE)).not.toEqual(dark.at(400, INK_LEVEL));
        }).toPass();
    });

    await test.step('Search finds a word of the slides, and opens its page', async () => {
        await backToTabs(page);
        await openTab(page, 'Search');
        await page.getByRole('textbox', { name: 'Search notes' }).fill('topic7x');
        await page.getByRole('button', { name: /^Cell biology/ }).click();
        await expect(page.getByTestId('page-number')).toHaveText('7 / 10');
    });
});

test('a purchase carries the import on, and a page that hangs costs no other', async ({ page }) => {
    const preview = (number) => page.getByRole('img', { name: `Page ${number} of the PDF` });
    const from = page.getByRole('textbox', { name: 'From page' });
    await newNotebook(page, 'Biology');
    await enter(page, 'Biology');

    await choosePdf(page, { name: 'Endless.pdf', buffer: await endlessPagePdf() });
    await expect(preview(1)).toBeVisible();
    const engine = page.workers().at(-1);
    const answers = () =>
        Promise.race([engine.evaluate('true').catch(() => false), page.waitForTimeout(300)]);
    await from.fill('2');
    await expect.poll(answers, 'the engine is stuck on page 2').toBeFalsy();
    await from.fill('9');
    await expect(page.getByText('Enter a page from 1 to 3')).toBeVisible();
    await expect(button(page, 'Import')).toBeDisabled();
    await from.fill('3');
    await expect(preview(3)).toBeVisible();
    await press(page, 'Close');

    await choosePdf(page, { name: 'Night.pdf', buffer: await numberedPdf(14, { dark: true }) });
    await from.fill('3');
    await press(page, 'Upgrade');
    await press(page, 'Buy');
    await expect.poll(() => pdfPages(page)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
});

test('P1: pages inserted into a note stay sharp, keep their ink in place, and go with their file', async ({
    page,
}) => {
    await startWriting(page);
    await press(page, 'Note options');
    await choosePdf(page, { name: 'Two.pdf', buffer: await numberedPdf(2) }, 'Insert PDF pages');
    await press(page, 'Import');
    await expect(page.getByTestId('page-number')).toHaveText('2 / 3');
    await expect.poll(() => pdfPages(page)).toEqual([null, 1, 2]);

    const { width } = await page.getByTestId('page-canvas').boundingBox();
    const inPixels = (x, y, zoom) => ({ x: x * zoom, y: y * zoom });
    const zoomNow = async () => (await page.evaluate(() => window.bench.view())).zoom;
    const first = await zoomNow();
    await (await Glass.of(page)).draw(line(inPixels(20, 20, first), inPixels(60, 20, first)));
    async function expectInkInPlace() {
        const [at, zoom] = [await inkPicture(page), await zoomNow()];
        expect(contrast(at(40 * zoom, 20 * zoom), at(40 * zoom, 26 * zoom))).toBeGreaterThan(4.5);
        return [at, zoom];
    }

    await page.setViewportSize({ width: 820, height: 1180 });
    await expect.poll(zoomNow).toBeCloseTo((first * 820) / width);
    await expectInkInPlace();

    const { x, y } = await page.getByTestId('page-canvas').boundingBox();
    await page.mouse.move(x + 1, y + 1);
    await page.keyboard.down('Control');
    for (let i = 0; i < 4; i++) await page.mouse.wheel(0, -30);
    await page.keyboard.up('Control');
    await expect.poll(zoomNow).toBeGreaterThan(4);
    await page.mouse.wheel(-50, 0);
    const [at, zoom] = await expectInkInPlace();
    // Stretched print has far more grey edge than solid black. Sharp print has less.
    const [left, top, right, bottom] = [70, baseline - 13, 170, baseline + 1].map(
        (points) => points * zoom,
    );
    const levels = [];
    for (let row = top; row < bottom; row++)
        for (let column = left; column < right; column++) levels.push(at(column, row)[0]);
    const solid = levels.filter((level) => level < 40).length;
    expect(levels.filter((level) => level >= 40 && level < 215).length).toBeLessThan(solid / 2);

    await press(page, 'Pages');
    for (const number of [3, 2]) {
        await press(page, `Options for page ${number}`);
        await press(page, 'Delete page');
    }
    await expect(page.getByTestId('page-number')).toHaveText('1 / 1');
    expect(await storedPdfFiles(page), 'Undo can still bring the pages back').toBe(1);
    await press(page, 'Back');
    await expect.poll(() => storedPdfFiles(page)).toBe(0);
});
