import { examine, freshShelf, importPages, printOf, rowsOf, webView } from '@test/pdf/library';
import { degrees, PDFName, PDFString, rgb } from '@cantoo/pdf-lib';
import {
    addContent,
    makePdf,
    numberedPdf,
    numberShown,
    printWithoutFont,
    scanPdf,
} from '@test/pdf/fixtures';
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
            const added = [0, 1, 2, 3, 4].map(() => pdf.addPage([300, 200]));
            for (const page of added)
                page.drawCircle({ x: 100, y: 120, size: 30, color: rgb(0, 0, 0) });
            added[1].setRotation(degrees(90));
            added[2].setCropBox(50, 60, 120, 100);
            added[3].node.set(PDFName.of('UserUnit'), pdf.context.obj(1.5));
            added[4].setMediaBox(-100, 50, 300, 200);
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

test('P6: annotations with no drawing of their own, and filled fields, all show', async () => {
    const annotations = [
        { Subtype: 'Ink', Rect: [500, 500, 501, 501], InkList: [[10, 10, 40, 40]] },
        { Subtype: 'Highlight', Rect: [0, 0, 1, 1], QuadPoints: [60, 40, 90, 40, 60, 10, 90, 10] },
        { Subtype: 'Line', Rect: [110, 10, 140, 40], L: [110, 10, 140, 40] },
        { Subtype: 'Polygon', Rect: [160, 10, 190, 40], Vertices: [160, 10, 190, 10, 175, 40] },
        { Subtype: 'PolyLine', Rect: [210, 10, 240, 40], Vertices: [210, 10, 225, 40, 240, 10] },
        { Subtype: 'FreeText', Rect: [260, 10, 290, 40], DA: PDFString.of('/Helv 9 Tf 0 g') },
    ];
    const fill = (pdf) => {
        const page = pdf.addPage([400, 50]);
        for (const annotation of annotations) {
            const dictionary = pdf.context.obj({
                Type: 'Annot',
                C: [1, 0, 0],
                Contents: PDFString.of('Note'),
                ...annotation,
            });
            page.node.addAnnot(pdf.context.register(dictionary));
        }
        const field = pdf.getForm().createTextField('name');
        field.addToPage(page, { x: 305, y: 15, width: 40, height: 20, borderWidth: 0 });
        field.setText('Ada');
        field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
    };
    const [page] = await importPages(await makePdf(fill, { updateFieldAppearances: false }));
    const { markedIn } = await printOf(page);
    const marked = [0, 1, 2, 3, 4, 5, 6, 7].map(
        (cell) => markedIn([cell * 50, 0, cell * 50 + 50, 50]) !== null,
    );
    expect(marked).toEqual([true, true, true, true, true, true, true, false]);
});

const WESTERN_FONTS = [
    ['TrueType', 'Arial'],
    ['TrueType', 'Verdana'],
    ['Type1', 'Times-Roman'],
    ['Type1', 'Times-BoldItalic'],
    ['Type1', 'Helvetica-Bold'],
];

test('fonts that a file leaves out are drawn with the bundled ones', async () => {
    const [page] = await importPages(
        await makePdf((pdf) => {
            const page = pdf.addPage([360, 40]);
            printWithoutFont(page, {
                text: '働',
                collection: 'Japan1',
                encoding: 'UniJIS-UCS2-H',
                x: 5,
                y: 10,
            });
            printWithoutFont(page, {
                text: '简',
                collection: 'GB1',
                encoding: 'UniGB-UCS2-H',
                x: 45,
                y: 10,
            });
            printWithoutFont(page, {
                text: '龜',
                collection: 'CNS1',
                encoding: 'UniCNS-UCS2-H',
                x: 85,
                y: 10,
            });
            printWithoutFont(page, {
                text: '한',
                collection: 'Korea1',
                encoding: 'UniKS-UCS2-H',
                x: 125,
                y: 10,
            });
            const Encoding = { BaseEncoding: 'WinAnsiEncoding', Differences: [65, 'afii10024'] };
            for (const [i, [Subtype, BaseFont]] of WESTERN_FONTS.entries()) {
                const font = pdf.context.obj({ Type: 'Font', Subtype, BaseFont, Encoding });
                page.node.setFontDictionary(PDFName.of(`Cyrillic${i}`), font);
                addContent(page, `BT /Cyrillic${i} 24 Tf ${165 + i * 40} 10 Td (A) Tj ET`);
            }
        }),
    );
    const { markedIn } = await printOf(page);
    for (let cell = 0; cell < 9; cell++) {
        const [left, , right] = markedIn([cell * 40, 0, cell * 40 + 40, 40]);
        expect(right - left).toBeGreaterThan(17);
    }
});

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

    test('opens with a broken cross-reference table, as in a desktop reader', async () => {
        const broken = Buffer.from(scan);
        broken.write('1234', broken.lastIndexOf('startxref') + 10);
        expect((await examine(broken)).pageCount).toBe(60);
    });
});
