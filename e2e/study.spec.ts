import { seedLibrary } from '../test/study/seedLibrary';
import {
    backToTabs,
    button,
    chooseFor,
    enter,
    expect,
    giveName,
    newNote,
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
import { typedLine } from './support/compose';
import { Glass, line } from './support/pen';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function startOnWednesday(page) {
    await page.clock.install({ time: new Date('2026-03-04T10:00:00') });
    await openApp(page);
}

test('check 6: time in a note rolls up to its section, its notebook and Home', async ({ page }) => {
    await startOnWednesday(page);
    await press(page, 'Create your first notebook');
    await giveName(page, 'Biology');
    await enter(page, 'Biology');
    await newSection(page, 'Cells');
    await enter(page, 'Cells');
    await newNote(page);

    const glass = await Glass.of(page);
    for (let stroke = 1; stroke <= 4; stroke++) {
        await glass.draw(line({ x: 200, y: 60 * stroke }, { x: 400, y: 60 * stroke }));
        // A stroke counts from when it reaches the note, which its save proves.
        await expect(async () => {
            await page.clock.fastForward(1000);
            expect(await stored(page, 'SELECT id FROM strokes')).toHaveLength(stroke);
        }).toPass();
        await page.clock.fastForward(45_000);
    }
    await press(page, 'Back');

    // The test's own time counts too.
    const total = page.getByLabel(/^[3-5] min studied$/).filter({ visible: true });
    // In each list's header, and on the row inside it.
    await expect(heading(page, 'Cells')).toBeVisible();
    await expect(total).toHaveCount(2);
    await press(page, 'Back');
    await expect(heading(page, 'Biology')).toBeVisible();
    await expect(total).toHaveCount(2);
    const edited = "SELECT sum(seconds) AS seconds FROM time_entries WHERE kind = 'edit'";
    await expect
        .poll(async () => (await stored(page, edited))[0].seconds)
        .toBeGreaterThanOrEqual(180);

    await backToTabs(page);
    await openTab(page, 'Home');
    await expect(page.getByRole('img', { name: /^Wednesday, [3-5] min$/ })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Tuesday, 0 min' })).toBeVisible();
    await expect(shown(page, '1-day streak')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Top notebook Biology/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Top note Untitled/ })).toBeVisible();

    await chooseFor(page, 'Untitled', 'Add to favourites');
    await expect(row(page, 'Untitled')).toHaveCount(2);
});

test('check 11: search finds a note by its typed text and by its tag', async ({ page }) => {
    await startWriting(page, 'Science');
    await press(page, 'Keyboard');
    await typedLine(page).fill('mitosis');
    await press(page, 'Back');
    await chooseFor(page, 'Untitled', 'Tags');
    await press(page, 'New tag');
    await giveName(page, 'bio');
    await expect(button(page, 'bio')).toHaveAttribute('aria-pressed', 'true');
    await press(page, 'Close');

    await backToTabs(page);
    await openTab(page, 'Search');
    const field = page.getByRole('textbox', { name: 'Search notes' });
    await field.fill('mito');
    await expect(heading(page, 'Body text')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Untitled mitosis/ })).toBeVisible();
    await field.fill('bio');
    await expect(heading(page, 'Tagged notes')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Untitled bio/ })).toBeVisible();
    await field.fill('%');
    await expect(shown(page, 'No matches')).toBeVisible();
});

test('tags filter results, merge and are deleted, and a result opens at its page', async ({
    page,
}) => {
    await runSql(
        page,
        `${seedLibrary(3, 1)}
        INSERT INTO pages (id, note_id, page_index, paper_style, width, height)
            VALUES ('second', 'note0', 1, 'blank', 595, 842), ('third', 'note0', 2, 'blank', 595, 842);
        UPDATE text_lines SET page_id = 'second', text = 'Écologie', folded = 'ecologie' WHERE id = 'line0'`,
    );
    await openTab(page, 'Search');
    const field = page.getByRole('textbox', { name: 'Search notes' });
    const results = page.getByRole('button', { name: /^Note \d/ });
    await field.fill('note');
    await expect(results).toHaveCount(3);
    await press(page, 'tag2');
    await expect(results).toHaveText([/^Note 2/]);

    await press(page, 'Tags');
    await expect(field).toBeHidden();
    await press(page, 'tag2');
    await press(page, 'Rename');
    await giveName(page, 'TAG3', 'Save');
    await expect(button(page, 'TAG3')).toContainText('2 notes');
    await press(page, 'TAG3');
    await press(page, 'Delete');
    await expect(shown(page, 'It comes off 2 notes. The notes are kept.')).toBeVisible();
    await press(page, 'Delete');
    await press(page, 'Back');
    await expect(results).toHaveCount(3);

    await field.fill('eco');
    await page.getByRole('button', { name: /^Note 1 Écologie/ }).click();
    await expect(page.getByTestId('page-number')).toHaveText('2 / 3');
});

test('a focus block keeps true time through a pause and a restart', async ({ page }) => {
    await startOnWednesday(page);
    await press(page, 'Focus');
    await press(page, '15 min');
    await press(page, 'Shorter');
    await press(page, 'Shorter');
    await expect(button(page, 'Shorter')).toBeDisabled();
    // The date moves only when it is set, so the test's own time adds nothing.
    const clockShows = (time) => page.clock.setFixedTime(new Date(`2026-03-04T${time}`));
    const timer = page.getByRole('timer');
    await clockShows('11:00');
    await press(page, 'Start');
    await expect(button(page, 'Pause')).toBeVisible();
    await clockShows('11:01');
    await press(page, 'Pause');
    await expect(button(page, 'Resume')).toBeVisible();
    await clockShows('11:31');
    await press(page, 'Resume');
    await expect(button(page, 'Pause')).toBeVisible();
    await expect(timer).toHaveText('4:00');
    await clockShows('11:33');
    await expect(timer).toHaveText('2:00');
    await stored(page, 'SELECT 1');

    await openApp(page);
    await expect(button(page, 'Focus')).toContainText('2 min left');
    await openTab(page, 'Library');
    // With timers paused, the announcement stays until it is seen.
    await page.clock.pauseAt(new Date('2026-03-04T11:34'));
    await clockShows('11:36');
    await page.clock.runFor(1000);
    await expect(page.getByRole('alert')).toContainText('Focus block complete: 5 min');
    expect(
        await stored(page, 'SELECT planned_min, actual_sec, completed FROM focus_sessions'),
    ).toEqual([{ planned_min: 5, actual_sec: 300, completed: 1 }]);
});
