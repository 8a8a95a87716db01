import { readFileSync } from 'node:fs';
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
    stored,
    test,
} from './support';
import {
    chooseBackup,
    createBackup,
    libraryState,
    openBackups,
    replaceLibrary,
    storedFiles,
} from './support/backup';
import { makeFullLibrary } from './support/fullLibrary';

const notebookNames = async (page) =>
    (await stored(page, 'SELECT name FROM notebooks ORDER BY sort_index')).map(({ name }) => name);

/** Tried again, since a preview that is being cached passes through the same folder. */
const expectNothingDecrypted = (page) =>
    expect(async () => {
        const files = Object.keys(await storedFiles(page, 'temp'));
        expect(files.filter((file) => !file.endsWith('.snbackup'))).toEqual([]);
    }).toPass({ timeout: 30_000 });

test('check 9: a backup with one byte changed is refused, and the library is unchanged', async ({
    page,
}) => {
    await newNotebook(page, 'Biology');
    await newNotebook(page, 'Chemistry');
    await openBackups(page);
    const backup = readFileSync(await (await createBackup(page)).path());
    await backToTabs(page);
    await expect(button(page, 'Backup and restore')).toContainText(/Last backup .*minutes? ago/);
    await newNotebook(page, 'Physics');
    const before = await libraryState(page);

    // The format's number, the body and the last tag.
    for (const at of [11, backup.length >> 1, backup.length - 1]) {
        await backToTabs(page);
        await openBackups(page);
        await chooseBackup(
            page,
            backup.map((byte, index) => (index === at ? byte ^ 2 : byte)),
        );
        await expect(page.getByText('Backup damaged or altered')).toBeVisible();
    }
    expect(await libraryState(page)).toEqual(before);

    await test.step('the unchanged file is asked about first', async () => {
        await chooseBackup(page, backup);
        await expect(page.getByText('on this device now: 3 notebooks')).toBeVisible();
        await press(page, 'Close');
        await expect(button(page, 'Restore backup')).toBeEnabled();
        expect(await libraryState(page)).toEqual(before);
        await expectNothingDecrypted(page);
    });

    await test.step('choosing and merging need Pro', async () => {
        await chooseBackup(page, backup);
        await press(page, 'Merge into library');
        await page.getByTestId('upgrade-sheet').waitFor();
        await press(page, 'Close');
        await press(page, 'Choose notebooks');
        await press(page, 'Buy');
        await page.getByRole('checkbox', { name: 'Biology' }).click();
        await press(page, 'Done');
        await press(page, 'Merge into library');
        await expect(page.getByText('Backup merged')).toBeVisible();
        expect(await notebookNames(page)).toEqual([
            'Biology',
            'Chemistry',
            'Physics',
            'Chemistry (restored)',
        ]);
    });
});

test('check 10: a new profile gets the same tree, pages and media back', async ({
    page,
    browser,
    baseURL,
}) => {
    test.slow();
    await makeFullLibrary(page);
    await openBackups(page);
    const backup = await (await createBackup(page)).path();
    const before = await libraryState(page);
    expect(
        Object.keys(before.media)
            .map((path) => path.split('/')[0])
            .sort(),
    ).toEqual(['audio', 'pdfs', 'photos']);

    const reinstalled = await browser.newPage({ baseURL });
    await openApp(reinstalled);
    await openBackups(reinstalled);
    await replaceLibrary(reinstalled, backup);

    expect(await libraryState(reinstalled)).toEqual(before);
    await expectNothingDecrypted(reinstalled);
    await backToTabs(reinstalled);
    await expect(button(reinstalled, 'Upgrade to Pro')).toBeVisible();
    await openTab(reinstalled, 'Library');
    await enter(reinstalled, 'Biology', 'Term 1', 'Cells');
    await expect(row(reinstalled, 'Untitled')).toBeVisible();
    await reinstalled.close();
});

test("D4: a format 1 backup from the phone's code restores in the browser", async ({ page }) => {
    await openBackups(page);
    await replaceLibrary(page, 'test/formats/1/phone.snbackup');
    const { rows, media } = await libraryState(page);
    const kept = JSON.parse(readFileSync('test/formats/1/contents.json', 'utf8'));
    expect(media).toEqual(kept.media);
    expect(rows.strokes.map(({ points }) => [...points])).toEqual(
        kept.rows.strokes.map(({ points }) => points),
    );
});

test('a restore finishes when garbage is collected during each read of the file', async ({
    page,
}) => {
    await openBackups(page);
    await page.evaluate(() => {
        const { slice } = Blob.prototype;
        Blob.prototype.slice = function (...range) {
            window.gc({ type: 'major', execution: 'async' });
            return slice.apply(this, range);
        };
    });
    await chooseBackup(page, 'test/formats/1/phone.snbackup');
    await press(page, 'Replace library');
    await expect(page.getByText('Library restored')).toBeVisible();
});
