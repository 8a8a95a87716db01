import { freshShelf, importPages, webView } from '@test/pdf/library';
import { degrees } from '@cantoo/pdf-lib';
import { A4, makePdf, printWithoutFont, scanPdf } from '@test/pdf/fixtures';
import { loadWords } from '@/services/pdf';
import { snapsToText } from '../stores/snapsToText';
import { snapToPrint } from './snapToPrint';

const LINE = 'alpha bravo charlie delta';
const SIZE = 10;
const LEFT = 60;
/** The middle of the small letters of each line, from the top. */
const middleOfLine = (line) => 100 + line * 12 - 3;

let page, turned, widthOf, secondColumn;

beforeAll(async () => {
    await freshShelf();
    const twoColumns = (pdf, font) => {
        widthOf = (text) => [...text].reduce((sum, c) => sum + font.widthOfTextAtSize(c, SIZE), 0);
        // The gutter is as narrow as LaTeX's.
        secondColumn = LEFT + widthOf(LINE) + SIZE;
        for (const angle of [0, 90]) {
            const sheet = pdf.addPage(A4);
            for (const x of [LEFT, secondColumn]) {
                for (const line of [0, 1, 2])
                    sheet.drawText(LINE, { x, y: 742 - line * 12, size: SIZE, font });
            }
            printWithoutFont(sheet, {
                text: '日本語の文章',
                collection: 'Japan1',
                encoding: 'UniJIS-UCS2-H',
                x: 60,
                y: 542,
            });
            sheet.setRotation(degrees(angle));
        }
    };
    [page, turned] = await importPages(await makePdf(twoColumns));
    await Promise.all([page, turned].map(loadWords));
});

/** A hand's stroke from one place to another, which wavers by `waver`. */
const stroke = ([x0, y0], [x1, y1], waver = 1.5) =>
    Array.from({ length: 21 }, (_, i) => {
        const off = Math.sin(i) * waver;
        return [
            x0 + ((x1 - x0) * i) / 20 + (x0 === x1 ? off : 0),
            y0 + ((y1 - y0) * i) / 20 + (x0 === x1 ? 0 : off),
            0.5,
        ];
    }).flat();

/** Checks that the band runs along `axis` over `start` to `end`, at the level `across`. */
function expectBand({ points, width }, axis, [start, end], across) {
    expect(points).toHaveLength(6);
    expect(points[1 - axis]).toBe(points[4 - axis]);
    expect(Math.abs(points[1 - axis] - across)).toBeLessThan(width / 6);
    expect(points[axis] - width / 4).toBeCloseTo(start, 0);
    expect(points[3 + axis] + width / 4).toBeCloseTo(end, 0);
}

const bravoToCharlie = () => [LEFT + widthOf('alpha '), LEFT + widthOf('alpha bravo charlie')];

test.each([-4, 0, 4])('a stroke %d pt off a line snaps to it, and to whole words', async (off) => {
    const y = middleOfLine(1);
    const [start, end] = bravoToCharlie();
    for (const [from, to] of [
        [start + 9, end - 9],
        [end + 5, start - 5],
    ]) {
        const band = await snapToPrint(page, stroke([from, y + off], [to, y + off]));
        expectBand(band, 0, [start, end], y);
        expect(band.width).toBeGreaterThan(SIZE * 0.9);
        expect(band.width).toBeLessThan(SIZE * 1.25);
    }
});

test('a stroke that runs over the gutter keeps to its column', async () => {
    const y = middleOfLine(0);
    const first = await snapToPrint(page, stroke([LEFT - 20, y], [secondColumn + 35, y]));
    expectBand(first, 0, [LEFT, LEFT + widthOf(LINE)], y);
    const second = await snapToPrint(page, stroke([secondColumn - 35, y], [secondColumn + 130, y]));
    expectBand(second, 0, [secondColumn, secondColumn + widthOf(LINE)], y);
});

test('on a turned page it snaps down the line, and not across the lines', async () => {
    const x = 842 - middleOfLine(1);
    const [start, end] = bravoToCharlie();
    expectBand(await snapToPrint(turned, stroke([x, start + 5], [x, end - 5])), 1, [start, end], x);
    expect(await snapToPrint(turned, stroke([x - 20, start + 9], [x + 20, start + 9]))).toBeNull();
});

test('in a script without spaces it ends on any character', async () => {
    expectBand(await snapToPrint(page, stroke([88, 291], [130, 291])), 0, [84, 132], 291);
});

test.each([
    ['in the margin', stroke([60, 500], [200, 500])],
    ['that crosses lines', stroke([60, middleOfLine(0)], [170, middleOfLine(2)])],
    ['that scribbles over a paragraph', stroke([60, middleOfLine(1)], [170, middleOfLine(1)], 14)],
    ['down a paragraph', stroke([70, 85], [70, 130])],
    ['that is a dot', [70, middleOfLine(0), 0.5]],
])('a stroke %s stays freehand', async (_, points) => {
    expect(await snapToPrint(page, points)).toBeNull();
});

test('it stays freehand on a scan, with the switch off, and while the engine is busy', async () => {
    const along = stroke([70, middleOfLine(0)], [150, middleOfLine(0)]);
    await snapsToText.set(false);
    expect(await snapToPrint(page, along)).toBeNull();
    await snapsToText.set(true);

    const [scan] = await importPages(await scanPdf(1, 10_000));
    expect(await snapToPrint(scan, stroke([70, 600], [300, 600]))).toBeNull();

    let release;
    webView.intercept = () => new Promise((resolve) => (release = resolve));
    expect(await snapToPrint({ ...page, id: 'unread' }, along)).toBeNull();
    release({ type: 'done', output: [] });
});
