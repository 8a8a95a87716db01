import { serve } from './support/host';
import { button, expect, newNotebook, openApp, openTab, press, row, runSql, test } from './support';

test('a second tab, a missing WebGL and a newer library each say why', async ({
    page,
    context,
}) => {
    await newNotebook(page, 'Biology');
    const second = await context.newPage();
    await second.goto('./');
    await expect(second.getByText('open in another tab')).toBeVisible();

    await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
    await page.reload();
    await expect(page.getByText('needs WebGL')).toBeVisible();

    await press(second, 'Try again');
    await openTab(second, 'Library');
    await expect(row(second, 'Biology')).toBeVisible();

    await runSql(second, 'PRAGMA user_version = 999');
    await second.reload();
    await expect(second.getByText('needs a newer Study Notebook')).toBeVisible();
});

test('start-up loads neither the PDF engine nor the fonts for typing', async ({ page }) => {
    await newNotebook(page, 'Biology');
    const loaded = [];
    page.context().on('request', (request) => loaded.push(request.url()));
    await openApp(page);
    await openTab(page, 'Library');
    await row(page, 'Biology').waitFor();

    expect(loaded.filter((url) => /canvaskit/.test(url))).not.toEqual([]);
    expect(loaded.filter((url) => /pdfium|noto/i.test(url))).toEqual([]);
});

test.describe('served from a sub-folder', () => {
    test.use({
        colorScheme: 'dark',
        baseURL: async ({}, provide) => {
            const site = await serve('.');
            await provide(`${site.url}dist-e2e/`);
            site.close();
        },
    });

    test('the theme follows the system until one is chosen, which is kept', async ({ page }) => {
        const title = page.getByRole('heading', { name: 'Settings' });
        await openTab(page, 'Settings');
        await expect(title).toHaveCSS('color', 'rgb(245, 240, 230)');
        await page.emulateMedia({ colorScheme: 'light' });
        await expect(title).toHaveCSS('color', 'rgb(28, 25, 23)');

        await press(page, 'Sage');
        await newNotebook(page, 'Biology');
        await openApp(page);
        await openTab(page, 'Settings');
        await expect(title).toHaveCSS('color', 'rgb(18, 38, 26)');
        await expect(button(page, 'Sage')).toHaveAttribute('aria-pressed', 'true');
    });
});
