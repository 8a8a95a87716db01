import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { colourAt } from '../../test/export/poppler';
import { button, press } from './app';

/** The drawing area once it is sharp, as a function from a place to its colour. */
export async function inkPicture(page, path?) {
    await page.evaluate(() => window.bench.settled());
    const picture = PNG.sync.read(
        await page.getByTestId('page-canvas').screenshot({ path, scale: 'css' }),
    );
    return (x, y) => colourAt(picture, x, y);
}

export const strokesShown = (page) => page.evaluate(() => window.bench.count());

/** The colours at some places once the drawing area is sharp. It is quicker than a screenshot. */
export function coloursAt(page, places) {
    return page.getByTestId('page-canvas').evaluate(async (surface, all) => {
        await window.bench.settled();
        const canvas = surface.querySelector('canvas');
        const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d', {
            willReadFrequently: true,
        });
        copy.drawImage(canvas, 0, 0);
        const ratio = devicePixelRatio;
        return all.map(({ x, y }) =>
            [...copy.getImageData(x * ratio, y * ratio, 1, 1).data].slice(0, 3),
        );
    }, places);
}

/** Presses a tool or an option, and waits until it has taken effect. */
export async function choose(page, ...names) {
    for (const name of names) {
        await press(page, name);
        await expect(button(page, name)).toHaveAttribute('aria-pressed', 'true');
    }
}
