// What a student does in a hurry: taps twice, leaves early, and loses the connection.
import {
    backToTabs,
    button,
    enter,
    expect,
    giveName,
    newNotebook,
    press,
    row,
    startWriting,
    stored,
    test,
} from './support';
import { createBackup, openBackups, storedFiles } from './support/backup';
import { addPhoto, makeJpeg, storedLines, typedLine } from './support/compose';
import { download, readPdf } from './support/export';

/** The second tap lands once `appeared` is there, with the clock held so that it is in time. */
async function doubleTap(page, control, appeared) {
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    const tap = () => page.mouse.click(x + width / 2, y + height / 2);
    await page.evaluate(() => {
        const { setTimeout: later } = window;
        const [{ now }, start] = [Date, Date.now()];
        const held = [];
        Date.now = () => start;
        window.setTimeout = (task, ms) => (ms > 400 ? held.push(task) : later(task, ms));
        window.letTimePass = () => {
            [Date.now, window.setTimeout] = [now, later];
            for (const task of held) task();
        };
    });
    await tap();
    await appeared();
    await tap();
    await page.evaluate(() => window.letTimePass());
}

test('a double tap opens a sheet and leaves it open, and opens a note and leaves no dot', async ({
    page,
}) => {
    await newNotebook(page, 'Biology');
    await enter(page, 'Biology');
    await doubleTap(page, button(page, 'New section'), () => page.getByRole('dialog').waitFor());
    await giveName(page, 'Cells');

    await doubleTap(page, button(page, 'New note'), () =>
        page.waitForFunction(
            () => document.querySelector('[data-testid=page-canvas]') && window.bench.takesInput(),
        ),
    );
    await press(page, 'Back');
    await expect(row(page, 'Untitled')).toBeVisible();
    expect(await stored(page, 'SELECT id FROM strokes')).toEqual([]);
});

test('typing carries on after a button or a sheet, and on a page that is added', async ({
    page,
}) => {
    await startWriting(page);
    await press(page, 'Keyboard');
    await expect(typedLine(page)).toBeFocused();
    await page.keyboard.type('one');
    await press(page, 'Ruler');
    await page.keyboard.type(' two');
    await press(page, 'Note options');
    await press(page, 'Close');
    await page.keyboard.type(' three');
    await press(page, 'Add page');
    await expect(typedLine(page)).toHaveValue('');
    await page.keyboard.type('next page');

    await expect
        .poll(async () => (await storedLines(page)).map((line) => [line.page, line.text]))
        .toEqual([
            [0, 'one two three'],
            [1, 'next page'],
        ]);
});

test('a photo that is still being stored when its note closes is kept', async ({ page }) => {
    await startWriting(page);
    const photo = await makeJpeg(page, 120, 80);
    // Holds the photo between its file being written and its element being added.
    await page.evaluate(() => {
        const { close } = FileSystemWritableFileStream.prototype;
        FileSystemWritableFileStream.prototype.close = async function () {
            await close.call(this);
            await new Promise((resume) => (window.resume = resume));
        };
    });
    await addPhoto(page, photo);
    await page.waitForFunction(() => window.resume);
    await press(page, 'Back');
    await row(page, 'Untitled').waitFor();
    // Long enough for the closing note to sweep its files, if it were let go.
    await page.waitForTimeout(500);
    await page.evaluate(() => window.resume());

    await expect.poll(() => stored(page, 'SELECT type FROM elements')).toEqual([{ type: 'image' }]);
    expect(Object.keys(await storedFiles(page, 'media'))).toHaveLength(1);
});

test('export and backup work once the connection has gone', async ({ page, context }) => {
    await startWriting(page);
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await press(page, 'Export');
    expect(readPdf((await download(page)).path).images).toHaveLength(1);

    await backToTabs(page);
    await openBackups(page);
    await createBackup(page);
    await expect(page.getByText('Backup created')).toBeVisible();
});
