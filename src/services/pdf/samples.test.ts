import { examine, freshShelf, importPages, printOf, rowsOf } from '@test/pdf/library';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { foldText } from '@/services/database/fold';
import { indexPdfTexts, PdfError } from '.';

const SAMPLES_DIR = process.env.SAMPLES_DIR;
const pathOf = (file) => join(SAMPLES_DIR, 'pdf', file);
const manifest = SAMPLES_DIR ? JSON.parse(readFileSync(pathOf('manifest.json'), 'utf8')) : [];

const LONG_SIDE = 480;
const CELLS = 20;

/** How dark each channel of each cell is, which is blind to how a renderer smooths its edges. */
function cellsOf({ width, height, data }) {
    const channels = data.length / (width * height);
    const cells = new Float64Array(CELLS * CELLS * 3);
    for (let y = 0, at = 0; y < height; y++) {
        for (let x = 0; x < width; x++, at += channels) {
            // A hairline on the page's very edge falls inside it or outside it by rounding.
            if (y === 0 || y === height - 1) continue;
            const cell = (((y * CELLS) / height) | 0) * CELLS + (((x * CELLS) / width) | 0);
            for (let c = 0; c < 3; c++) cells[cell * 3 + c] += 255 - data[at + c];
        }
    }
    return cells;
}

/** The cosine between two pictures: 1 for the same marks in the same places, 0 if one is blank. */
function likeness(a, b) {
    const dot = (p, q) => p.reduce((sum, value, i) => sum + value * q[i], 0);
    const [ours, theirs] = [cellsOf(a), cellsOf(b)];
    return dot(ours, theirs) / (Math.sqrt(dot(ours, ours) * dot(theirs, theirs)) || 1);
}

function popplerPage(file, { width, height }) {
    const size = ['-scale-to-x', width, '-scale-to-y', height, '-scale-dimension-before-rotation'];
    const flags = ['-cropbox', '-l', 1, '-q', ...size].map(String);
    const ppm = execFileSync('pdftoppm', [...flags, pathOf(file)]);
    return { width, height, data: ppm.subarray(-width * height * 3) };
}

beforeEach(freshShelf);

if (!SAMPLES_DIR) test.skip('the sample PDFs were skipped, since SAMPLES_DIR is unset', () => {});

for (const { file, expect: outcome, pages: count, sizes, word } of manifest) {
    const bytes = () => readFileSync(pathOf(file));
    if (outcome === 'refused') {
        test(`${file} is refused`, () => expect(examine(bytes())).rejects.toThrow(PdfError));
        continue;
    }
    test(`${file} has its pages, sizes and text, and looks as in poppler`, async () => {
        const pages = await importPages(bytes(), sizes.length);
        expect((await rowsOf('imported_pdfs'))[0].page_count).toBe(count);
        expect(pages.map((page) => [page.width, page.height])).toEqual(
            sizes.map((size) => size.map((side) => expect.closeTo(side, 1))),
        );

        const [first] = pages;
        const [ours] = (await printOf(first, LONG_SIDE / Math.max(first.width, first.height)))
            .patches;
        expect(likeness(ours, popplerPage(file, ours))).toBeGreaterThan(0.95);

        await indexPdfTexts();
        expect((await rowsOf('pdf_texts'))[0].folded).toContain(foldText(word ?? ''));
    });
}
