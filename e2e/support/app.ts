import { expect } from '@playwright/test';

// The app as a student drives it: by the names that a screen reader would speak.

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A notebook's, section's or note's row. */
export const row = (page, title) =>
    page.getByRole('button', { name: new RegExp(`^${title.replace(/[^\w ]/g, '\\$&')}, `) });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const press = (page, name) => button(page, name).click();

export const openTab = (page, name) => tab(page, name).click();

/** Loads the app, or loads it again, and waits for its tabs. */
export async function openApp(page, url = './') {
    await page.goto(url);
    await tab(page, 'Library').waitFor({ timeout: 30_000 });
}

/** Presses Back until the tabs show. */
export async function backToTabs(page) {
    await expect(async () => {
        if (await button(page, 'Back').isVisible())
            await button(page, 'Back').click({ timeout: 2000 });
        await expect(tab(page, 'Library')).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [0] });
}

/** Fills in and submits an open naming sheet. */
export async function giveName(page, name, submit = 'Create') {
    const field = page.getByRole('textbox', { name: 'Name', exact: true });
    await field.fill(name);
    await press(page, submit);
    await field.waitFor({ state: 'hidden' });
}

/** From any tab: makes a notebook, and stays in the library. */
export async function newNotebook(page, name) {
    await openTab(page, 'Library');
    await press(page, 'New notebook');
    await giveName(page, name);
}

/** In a notebook or section: makes a section, and stays on the list. */
export async function newSection(page, name) {
    await press(page, 'New section');
    await giveName(page, name);
}

/** Opens each named notebook or section in turn. */
export async function enter(page, ...names) {
    for (const name of names) {
        await row(page, name).click();
        await page.getByRole('heading', { name, exact: true }).waitFor();
    }
}

/** In a notebook or section: makes a note, and waits for the editor. */
export async function newNote(page) {
    await press(page, 'New note');
    await page.getByTestId('page-canvas').waitFor();
}

/** From any tab: makes a notebook with a note, and ends in the editor. */
export async function startWriting(page, notebook = 'Biology') {
    await newNotebook(page, notebook);
    await enter(page, notebook);
    await newNote(page);
}

/** Chooses an action from a row's menu. */
export async function chooseFor(page, title, action) {
    await press(page, `Options for ${title}`);
    await press(page, action);
}

/** From any tab: buys Pro from the stand-in store, and stays in Settings. */
export async function becomePro(page) {
    await openTab(page, 'Settings');
    await press(page, 'Upgrade to Pro');
    await press(page, 'Buy');
    await page.getByTestId('upgrade-sheet').waitFor({ state: 'hidden' });
}

/** The rows of a query on the app's own database. */
export const stored = (page, statement, params = []) =>
    page.evaluate((query) => window.database.all(...query), [statement, params]);

/** Runs statements on the app's own database, as one write. */
export const runSql = (page, script) =>
    page.evaluate((text) => window.database.script(text), script);
