import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';
import { colourAt } from '../test/export/poppler';
import {
    A4,
    makePdf,
    numberedPdf,
    numberShown,
    printByUnicodeMap,
    scanPdf,
} from '../test/pdf/fixtures';
import { embedEnginePage, phoneRasteriser } from './support/phoneBridge';

const MB = 1024 * 1024;

test('the phone’s engine runs from file://, on byte ranges, through a reload', async ({
    browser,
}) => {
    const thai = await makePdf((pdf) => printByUnicodeMap(pdf.addPage(A4), ['ก'], { x: 9, y: 9 }));
    const files = { thai, slides: await numberedPdf(14), scan: await scanPdf(500, 420_000) };
    const { bridge, measure, draw, close } = phoneRasteriser(browser, embedEnginePage(), files);

    await test.step('a reload in mid-import is recovered from', async () => {
        bridge.intercept = async (request, view) => {
            if (request.type !== 'pieces' || bridge.views.length > 1) return false;
            void view.reload().catch(() => undefined);
            return true;
        };
        expect(await measure('slides')).toEqual(Array(14).fill({ width: 595, height: 842 }));
        expect(bridge.views).toHaveLength(2);
        const picture = PNG.sync.read(await draw('slides', 11));
        expect(numberShown((x, y) => colourAt(picture, x, y))).toBe(11);
    });

    await test.step('a font that a file leaves out is joined from faces sent over the bridge', async () => {
        expect(PNG.sync.read(await draw('thai', 1)).data.includes(0)).toBe(true);
    });

    await test.step('one page of a 200 MB scan takes under 10 MB, in short messages', async () => {
        expect(files.scan.length).toBeGreaterThan(200 * MB);
        bridge.bytes = 0;
        expect(await measure('scan')).toHaveLength(500);
        const image = await draw('scan', 400, 2);
        expect(image.subarray(0, 2).toString('hex'), 'a scan comes back as a JPEG').toBe('ffd8');
        expect(bridge.bytes).toBeLessThan(10 * MB);
        expect(bridge.longestMessage).toBeLessThan(MB);
    });

    expect(bridge.requested.filter((url) => !/^file:.*\.(html|js)$/.test(url))).toEqual([]);
    await close();
});
