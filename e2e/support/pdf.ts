import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { colourAt } from '../../test/export/poppler';
import { A4 } from '../../test/pdf/fixtures';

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

const canvasPicture = async (page) =>
    PNG.sync.read(await page.getByTestId('page-canvas').screenshot());

/** Where the uppermost white A4 page lies in the drawing area, as a map from points to pixels. */
export async function findWhitePage(page) {
    const { width, height, data } = await canvasPicture(page);
    const isWhite = (x, y) => data.readUInt32BE((y * width + x) * 4) === 0xffffffff;
    for (let top = 0; top < height; top++) {
        const white = [...Array(width).keys()].filter((x) => isWhite(x, top));
        if (white.length < width / 2) continue;
        const zoom = (white.at(-1) + 1 - white[0]) / A4[0];
        return (x, y) => ({ x: white[0] + x * zoom, y: top + y * zoom });
    }
    throw new Error('No white page is in view');
}

/** The drawing area as it is now, read in the points of the page that `place` maps. */
export async function lookAt(page, place) {
    const picture = await canvasPicture(page);
    const at = (x, y) => colourAt(picture, place(x, y).x, place(x, y).y);
    /** Every pixel of a box. */
    const within = (left, top, right, bottom) => {
        const [from, to] = [place(left, top), place(right, bottom)];
        const colours = [];
        for (let y = from.y; y < to.y; y++) {
            for (let x = from.x; x < to.x; x++) colours.push(colourAt(picture, x, y));
        }
        return colours;
    };
    return { at, within };
}
