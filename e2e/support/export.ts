import { PNG } from 'pngjs';
import { press } from './app';

export * from '../../test/export/poppler';

/** In the export sheet: presses `action`, and gives the download's name and place. */
export async function download(page, action = 'Export PDF') {
    const started = page.waitForEvent('download', { timeout: 600_000 });
    await press(page, action);
    const file = await started;
    return { name: file.suggestedFilename(), path: await file.path() };
}

export async function canvasPicture(page) {
    return PNG.sync.read(await page.getByTestId('page-canvas').screenshot());
}
