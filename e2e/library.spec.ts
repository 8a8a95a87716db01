import { seedLibrary } from '../test/study/seedLibrary';
import {
    becomePro,
    button,
    chooseFor,
    enter,
    expect,
    giveName,
    newNote,
    newNotebook,
    newSection,
    openApp,
    openTab,
    press,
    row,
    runSql,
    stored,
    test,
} from './support';

/** The titles of the rows that match, in reading order. Recycled rows stand in any order in the DOM. */
const listed = (page, name) =>
    page.getByRole('button', { name }).evaluateAll((rows) =>
        rows
            .map((element) => ({
                title: element.ariaLabel.split(',')[0],
                ...element.getBoundingClientRect().toJSON(),
            }))
            .sort((a, b) => Math.round(a.top - b.top) || a.left - b.left)
            .map(({ title }) => title),
    );

test('check 1: the fourth notebook opens the Upgrade sheet', async ({ page }) => {
    await press(page, 'Create your first notebook');
    await press(page, 'Create');
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Name' }).fill('x'.repeat(61));
    await press(page, 'Create');
    await expect(page.getByText('Use at most 60 characters.')).toBeVisible();
    await giveName(page, 'Biology');
    await expect(row(page, 'Biology')).toBeVisible();
    await newNotebook(page, 'History');
    await newNotebook(page, 'Maths');

    await press(page, 'New notebook');
    await expect(page.getByTestId('upgrade-sheet')).toContainText('holds 3 notebooks');
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('upgrade-sheet')).toBeHidden();
    await expect.poll(() => listed(page, /, No notes/)).toEqual(['Biology', 'History', 'Maths']);
});

test('check 2: a sub-section takes Pro, and stays editable without it', async ({ page }) => {
    await newNotebook(page, 'Biology');
    await enter(page, 'Biology');
    await newSection(page, 'Cells');
    await enter(page, 'Cells');
    await press(page, 'New section');
    await expect(page.getByTestId('upgrade-sheet')).toBeVisible();
    await press(page, 'Buy');
    await giveName(page, 'Division');
    expect(await stored(page, 'SELECT name, depth FROM sections ORDER BY depth')).toEqual([
        { name: 'Cells', depth: 1 },
        { name: 'Division', depth: 2 },
    ]);

    await runSql(
        page,
        `UPDATE settings SET value = json_set(value, '$.purchaseToken', 'refunded') WHERE key = 'device.pro'`,
    );
    await openApp(page);
    await openTab(page, 'Library');
    await press(page, 'Show sections of Biology');
    await press(page, 'Show sections of Cells');
    await chooseFor(page, 'Division', 'Rename');
    await giveName(page, 'Mitosis', 'Save');
    await enter(page, 'Mitosis');
    await press(page, 'New section');
    await expect(page.getByTestId('upgrade-sheet')).toBeVisible();
});

test('check 12: Buy with no connection says so, and grants nothing', async ({ page, context }) => {
    await openTab(page, 'Settings');
    await press(page, 'Upgrade to Pro');
    await context.setOffline(true);
    await press(page, 'Buy');
    await expect(page.getByText("Can't reach the store, try later")).toBeVisible();
    expect(await stored(page, `SELECT * FROM settings WHERE value LIKE '%"isPro":true%'`)).toEqual(
        [],
    );
    await press(page, 'Close');
    await expect(button(page, 'Upgrade to Pro')).toBeVisible();

    await context.setOffline(false);
    await press(page, 'Restore purchase');
    await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test('notes sort and move, and notebooks reorder, nest and go', async ({ page }) => {
    await runSql(page, seedLibrary(3, 1));
    await becomePro(page);
    await newNotebook(page, 'Archive');
    await chooseFor(page, 'Archive', 'Move up');
    await expect.poll(() => listed(page, /, \w+ notes/)).toEqual(['Archive', 'Subject 1']);

    await enter(page, 'Subject 1', 'Topic 1');
    await chooseFor(page, 'Note 3', 'Rename');
    await giveName(page, 'Note 10', 'Save');
    await expect.poll(() => listed(page, /^Note \d/)).toEqual(['Note 10', 'Note 1', 'Note 2']);
    await press(page, 'Sort notes');
    await press(page, 'Title');
    await expect.poll(() => listed(page, /^Note \d/)).toEqual(['Note 1', 'Note 2', 'Note 10']);

    await row(page, 'Note 2').click({ delay: 700 });
    await press(page, 'Move');
    await press(page, 'Move to Archive');
    await expect(row(page, 'Note 2')).toBeHidden();
    await press(page, 'Go to Subject 1');
    await expect(row(page, 'Topic 1')).toContainText('2 notes');

    await chooseFor(page, 'Subject 1', 'Move into another notebook');
    await expect(button(page, 'Move to Topic 1')).toBeHidden();
    await press(page, 'Move to Archive');
    await expect(row(page, 'Archive')).toContainText('3 notes');

    await enter(page, 'Archive', 'Subject 1');
    await chooseFor(page, 'Subject 1', 'Delete');
    await expect(page.getByRole('dialog')).toContainText('The 2 notes inside');
    await press(page, 'Delete');
    await expect(row(page, 'Note 2')).toBeVisible();
    expect(await stored(page, 'SELECT title FROM notes')).toEqual([{ title: 'Note 2' }]);
});

test('the Move sheet opens down to a section made since the library was shown', async ({
    page,
}) => {
    await newNotebook(page, 'Biology');
    await enter(page, 'Biology');
    await newSection(page, 'Cells');
    await newSection(page, 'Genes');
    await enter(page, 'Cells');
    await newNote(page);
    await press(page, 'Back');
    await chooseFor(page, 'Untitled', 'Move');
    await expect(button(page, 'Move to Genes')).toBeEnabled();
    await expect(button(page, 'Move to Cells')).toBeDisabled();
});
