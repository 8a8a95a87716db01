import { expect } from '@playwright/test';

export { numberedPdf, numberShown, PRINTED_LINE } from '../../test/pdf/fixtures';

/** Presses the button that opens the file picker, and picks a path or `{ name, buffer }`. */
export async function choosePdf(page, file, button = 'Import PDF') {
    const picker = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: button, exact: true }).click();
    await (await picker).setFiles(file.buffer ? { mimeType: 'application/pdf', ...file } : file);
}

/** From a notebook or section, imports a file and waits for the editor. */
export async function importPdf(page, file, confirm = 'Import') {
    await choosePdf(page, file);
    await page.getByRole('button', { name: confirm, exact: true }).click();
    await expect(page.getByTestId('page-canvas')).toBeVisible();
}
