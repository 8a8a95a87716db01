import { examine, freshShelf, importPages, printOf, rowsOf, webView } from '@test/pdf/library';
import { degrees, PDFDocument, PDFName, rgb } from '@cantoo/pdf-lib';
import { addContent, makePdf, numberedPdf, numberShown, scanPdf } from '@test/pdf/fixtures';
import { boundsOfSize } from '@/page/model/geometry';
import { BITMAP_CAP } from '@/page/paint/ImageCache';
import { write } from '@/services/database/connection';
import { sweepMedia } from '@/services/database/mediaSweep';
import { CACHE_FOLDER, listFiles, MEDIA_FOLDER, removePath } from '@/services/files';
import { indexPdfTexts, loadPrint } from '.';

const MB = 1024 * 1024;
const settled = () => new Promise((resolve) => setTimeout(resolve, 20));

beforeEach(freshShelf);

test('P2: every page keeps its size, rotation, crop and unit, and a circle stays round', async () => {
    const pages = await importPages(
        await makePdf((pdf) => {
            const added = [0, 1, 2, 3, 4, 5, 6].map(() => pdf.addPage([300, 200]));
            for (const page of added)
                page.drawCircle({ x: 100, y: 120, size: 30, color: rgb(0, 0, 0) });
            added[1].setRotation(degrees(90));
            added[2].setCropBox(50, 60, 120, 100);
            added[3].node.set(PDFName.of('UserUnit'), pdf.context.obj(1.5));
            added[4].setMediaBox(-100, 50, 300, 200);
            added[5].setCropBox(400, 400, 50, 50);
            added[6].node.set(PDFName.of('MediaBox'), pdf.context.obj([300, 200, 0, 0]));
        }),
    );
    const seen = [];
    for (const page of pages) {
        const { markedIn } = await printOf(page);
        seen.push([page.width, page.height, markedIn([0, 0, page.width, page.height])]);
    }
    expect(seen).toEqual([
        [300, 200, [70, 50, 130, 110]],
        [200, 300, [90, 70, 150, 130]],
        [120, 100, [20, 10, 80, 70]],
        [450, 300, [105, 75, 195, 165]],
        [300, 200, [170, 100, 230, 160]],
        [300, 200, [70, 50, 130, 110]],
        [300, 200, [70, 50, 130, 110]],
    ]);
});

test('a page too large or too small to write on keeps its shape at a size that is not', async () => {
    const { pageSizes } = await examine(
        await makePdf((pdf) => {
            pdf.addPage([400, 200]).node.set(PDFName.of('UserUnit'), pdf.context.obj(75_000));
            pdf.addPage([0.25, 0.5]);
        }),
    );
    expect(pageSizes).toEqual([
        { width: 100_000, height: 50_000 },
        { width: 1.5, height: 3 },
    ]);
});

test.each([4, 13.7, 64])(
    'P1, P4: a poster at %d pixels a point is sharp, in capped pieces',
    async (scale) => {
        const [page] = await importPages(
            await makePdf((pdf) =>
                addContent(pdf.addPage([14400, 14400]), '7200 0 7200 14400 re f'),
            ),
        );
        const reach = 256 / scale;
        const region = { left: 7200 - reach, top: 900, right: 7200 + reach, bottom: 900 + reach };
        const { patches, colourAt } = await printOf(page, scale, region);
        for (const { width, height, bounds } of patches) {
            expect(Math.max(width, height)).toBeLessThanOrEqual(BITMAP_CAP);
            expect(width / (bounds.right - bounds.left)).toBeCloseTo(scale);
        }
        expect(patches[0].bounds.left).toBeLessThanOrEqual(region.left);
        expect(patches.at(-1).bounds.right).toBeGreaterThanOrEqual(region.right);
        expect([
            colourAt(7200 - 1.5 / scale, 901)[0],
            colourAt(7200 + 1.5 / scale, 901)[0],
        ]).toEqual([255, 0]);
    },
);

test('a page is drawn once for all its tiles, and not at all if they have scrolled away', async () => {
    const [first, passed, reached] = await importPages(await numberedPdf(3));
    await printOf(first, 0.5);
    webView.reset();
    const scrolling = new AbortController();
    const tile = (page, top, signal) =>
        loadPrint(page, {
            region: { left: 0, top, right: 256, bottom: top + 256 },
            scale: 1,
            signal,
        });
    const tiles = [
        tile(reached, 0, scrolling.signal),
        tile(reached, 256),
        tile(reached, 512),
        tile(passed, 0, scrolling.signal),
    ];
    scrolling.abort();
    const outcomes = await Promise.allSettled(tiles);
    expect(outcomes.map(({ status }) => status)).toEqual([
        'rejected',
        'fulfilled',
        'fulfilled',
        'rejected',
    ]);
    expect(webView.jobs('draw').map((job) => job.pageNumber)).toEqual([3]);
});

test('the page after one on screen is drawn ahead, and a preview starts nothing', async () => {
    const [first, second] = await importPages(await numberedPdf(3));
    await printOf(first, 0.25);
    await printOf(first, 1, { left: 0, top: 0, right: 256, bottom: 256 });
    const drawn = () => webView.jobs('draw').map((job) => `${job.pageNumber}@${job.size.width}`);
    while (!drawn().includes('2@595')) await settled();
    expect(drawn()).not.toContain('2@149');

    expect(numberShown((await printOf(second)).colourAt)).toBe(2);
    expect(drawn().filter((page) => page === '2@595')).toHaveLength(1);
});

test('a page that memory has dropped comes from the disk, or is drawn again if that was cleared', async () => {
    const [page, ...others] = await importPages(await numberedPdf(5));
    const crowdOut = async () => {
        for (const other of others)
            (await loadPrint(other, { region: boundsOfSize(other), scale: 2.6 })).release();
    };
    await printOf(page);
    await crowdOut();
    webView.reset();
    expect(numberShown((await printOf(page)).colourAt)).toBe(1);
    expect(webView.jobs('draw')).toEqual([]);

    await crowdOut();
    await removePath(CACHE_FOLDER);
    expect(numberShown((await printOf(page)).colourAt)).toBe(1);
    expect(webView.jobs('draw')).toHaveLength(1);
});

test('the file, its text and its images go with the last page that uses it', async () => {
    const [first, second] = await importPages(await numberedPdf(2));
    await printOf(first, 0.5);
    await indexPdfTexts();
    await settled();
    const left = async () => [
        (await listFiles(MEDIA_FOLDER)).length,
        (await listFiles(CACHE_FOLDER)).length,
        (await rowsOf('pdf_texts')).length,
    ];
    for (const [page, expected] of [
        [first, [1, 1, 2]],
        [second, [0, 0, 0]],
    ]) {
        await write((sql) => sql.run('DELETE FROM pages WHERE id = ?', [page.id]));
        await sweepMedia();
        expect(await left()).toEqual(expected);
    }
});

describe('a large scan', () => {
    let scan;
    beforeAll(async () => (scan = await scanPdf(60, 300_000)));

    test('is measured, shown and indexed from a small part of the file', async () => {
        const pages = await importPages(scan);
        const { colourAt, markedIn } = await printOf(pages[41]);
        expect(numberShown(colourAt)).toBe(42);
        expect(markedIn([0, 800, 20, 840])).toEqual([0, 800, 20, 840]);
        expect(webView.fileBytesSent()).toBeLessThan(1.2 * MB);

        await indexPdfTexts();
        expect((await rowsOf('pdf_texts')).map((row) => row.text.split(' ')[1])).toEqual(
            pages.map((page) => String(page.index + 1)),
        );
        expect(webView.fileBytesSent()).toBeLessThan(scan.length / 4);
        // Reading the text without the images must not leave them blank.
        expect((await printOf(pages[59])).colourAt(10, 830)).not.toEqual([0, 0, 0]);
    });

    test.each([true, false])(
        'has each page’s own unit, read without its image (object streams: %s)',
        async (useObjectStreams) => {
            const pdf = await PDFDocument.load(scan);
            const units = pdf.getPages().map((page, index) => {
                const unit = index % 7 === 3 ? 1 + index / 4 : 1;
                if (unit !== 1) page.node.set(PDFName.of('UserUnit'), pdf.context.obj(unit));
                return unit;
            });
            const { pageSizes } = await examine(await pdf.save({ useObjectStreams }));
            expect(pageSizes.map(({ width }) => width / 595)).toEqual(units);
            expect(webView.fileBytesSent()).toBeLessThan(MB / 2);
        },
    );

    test('opens with a broken cross-reference table, as in a desktop reader', async () => {
        const broken = Buffer.from(scan);
        broken.write('1234', broken.lastIndexOf('startxref') + 10);
        expect((await examine(broken)).pageCount).toBe(60);
    });
});
