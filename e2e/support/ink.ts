import { PNG } from 'pngjs';
import { colourAt } from '../../test/export/poppler';

/** The drawing area once it is sharp, as a function from a place to its colour. */
export async function inkPicture(page, path?) {
    await page.evaluate(() => window.bench.settled());
    const picture = PNG.sync.read(
        await page.getByTestId('page-canvas').screenshot({ path, scale: 'css' }),
    );
    return (x, y) => colourAt(picture, x, y);
}

export const strokesShown = (page) => page.evaluate(() => window.bench.count());
