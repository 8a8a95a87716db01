import { PNG } from 'pngjs';
import { backToTabs, enter, openApp, openTab, press, row, stored } from './app';

export const typedLine = (page) => page.getByRole('textbox', { name: 'Typed line' });

export const storedLines = (page) =>
    stored(
        page,
        `SELECT page_index AS page, text, style, align, colour_token AS colour, list_start AS start
         FROM text_lines JOIN pages ON pages.id = page_id ORDER BY page_index, line_order`,
    );

export async function storedElements(page) {
    const rows = await stored(page, 'SELECT type, x, y, w, h, payload FROM elements ORDER BY z');
    return rows.map(({ payload, ...rest }) => ({ ...rest, ...JSON.parse(payload) }));
}

/** From any tab: opens the note that `startWriting` made. */
async function reopenNote(page) {
    await openTab(page, 'Library');
    await enter(page, 'Biology');
    await row(page, 'Untitled').click();
    await page.getByTestId('page-canvas').waitFor();
}

export async function restart(page) {
    await backToTabs(page);
    await openApp(page);
    await reopenNote(page);
}

/** A white JPEG with a red top left quarter as stored, which EXIF `orientation` then turns. */
export async function makeJpeg(page, width, height, orientation = 1) {
    const base64 = await page.evaluate(
        ([width, height]) => {
            const canvas = Object.assign(document.createElement('canvas'), { width, height });
            const pen = canvas.getContext('2d', { willReadFrequently: true });
            pen.fillStyle = 'white';
            pen.fillRect(0, 0, width, height);
            pen.fillStyle = 'red';
            pen.fillRect(0, 0, width / 2, height / 2);
            return canvas.toDataURL('image/jpeg').split(',')[1];
        },
        [width, height],
    );
    const jpeg = Buffer.from(base64, 'base64');
    const tiff = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
    const exif = Buffer.from(`ffe10022 457869660000 ${tiff}`.replaceAll(' ', ''), 'hex');
    const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
    return { name: 'board.jpg', mimeType: 'image/jpeg', buffer };
}

export async function addPhoto(page, file) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Photo');
    await (await chooser).setFiles(file);
}

/** The drawing area's pixels, and where those of a kind lie. */
export async function look(page) {
    const clip = await page.getByTestId('page-canvas').boundingBox();
    const { data, width, height } = PNG.sync.read(await page.screenshot({ clip }));
    const at = (x, y) => [...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3)];
    return {
        data,
        at,
        extentOf(isWanted, { left = 40, top = 20, right = width - 40, bottom = height - 80 } = {}) {
            const found = { left: Infinity, top: Infinity, right: 0, bottom: 0, count: 0 };
            for (let y = top; y < bottom; y++) {
                for (let x = left; x < right; x++) {
                    const i = (y * width + x) * 4;
                    if (!isWanted(data[i], data[i + 1], data[i + 2])) continue;
                    found.left = Math.min(found.left, x);
                    found.top = Math.min(found.top, y);
                    found.right = Math.max(found.right, x);
                    found.bottom = y;
                    found.count++;
                }
            }
            return found;
        },
    };
}

/** The mean difference between two looks, from 0 to 255. */
export function difference(a, b) {
    let sum = 0;
    for (let i = 0; i < a.data.length; i++) sum += Math.abs(a.data[i] - b.data[i]);
    return sum / a.data.length;
}

/** A look at the page once it has stopped changing. */
export async function settledLook(page) {
    await page.evaluate(() => window.bench.settled());
    for (let last = await look(page); ;) {
        const next = await look(page);
        if (next.data.equals(last.data)) return next;
        last = next;
    }
}

/** A stored photo's width and height in pixels. */
export function storedSize(page, filePath) {
    return page.evaluate(async (path) => {
        const names = path.split('/');
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
        const file = await (await folder.getFileHandle(names.at(-1))).getFile();
        const { width, height } = await createImageBitmap(file);
        return [width, height];
    }, `media/${filePath}`);
}
