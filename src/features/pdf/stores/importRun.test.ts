import { freshShelf, rowsOf, shelf } from '@test/pdf/library';
import { existsSync } from 'node:fs';
import { disk } from '@test/database';
import { makePdf, numberedPdf, scanPdf } from '@test/pdf/fixtures';
import { providedDocument } from '@test/pdf/provider';
import { chooseDocument } from '@test/standIns/expo-document-picker';
import { storage } from '@test/standIns/expo-file-system';
import { sweepMedia } from '@/services/database/mediaSweep';
import { listFiles, MEDIA_FOLDER, mediaPath, readFile, TEMP_FOLDER } from '@/services/files';
import { PIECE_BYTES } from '@/services/files/copyInPieces';
import { readRange } from '../utils/pageRange';
import { storeAsNote } from '../utils/storeImport';
import { startImport } from './importRun';

const start = (picked) => startImport(picked, (pdf, range) => storeAsNote(pdf, range, shelf.place));

const examined = (run) =>
    new Promise((resolve) =>
        run.state.subscribe((state) => !('fraction' in state) && resolve(state)),
    );

const stored = async () => ({
    files: (await listFiles(MEDIA_FOLDER)).length,
    pdfs: (await rowsOf('imported_pdfs')).length,
    notes: (await rowsOf('notes')).map((note) => note.title),
    pages: (await rowsOf('pages')).map((page) => page.pdf_page),
});
const NOTHING = { files: 0, pdfs: 0, notes: [], pages: [] };

const encrypted = (passwords) =>
    makePdf((pdf) => {
        pdf.addPage();
        pdf.encrypt(passwords);
    });

beforeEach(freshShelf);

test('a range becomes one note, however often it is confirmed, and a sweep meanwhile spares the file', async () => {
    const run = start(chooseDocument('Week 3\n100%_.PDF', await numberedPdf(14)));
    await examined(run);
    await sweepMedia();
    const range = { from: 4, to: 6 };
    expect(await Promise.all([run.confirm(range), run.confirm(range)])).toEqual([true, false]);
    await run.end();
    await sweepMedia();
    expect(await stored()).toEqual({
        files: 1,
        pdfs: 1,
        notes: ['Week 3 100%_'],
        pages: [4, 5, 6],
    });
});

test.each([
    ['needs a password', () => encrypted({ userPassword: 'user', ownerPassword: 'owner' })],
    ['damaged', async () => (await numberedPdf(3)).subarray(0, 600)],
    ['damaged', () => makePdf(() => {})],
    ['empty', () => Buffer.alloc(0)],
    ['not a PDF', () => Buffer.from('<html>Sign in to download</html>')],
    [
        'more than 5000 pages',
        () => makePdf((pdf) => Array.from({ length: 5001 }, () => pdf.addPage())),
    ],
])('a refusal says "%s" and changes nothing', async (cause, bytes) => {
    const run = start(chooseDocument('Notes.pdf', await bytes()));
    expect(await examined(run)).toEqual({ step: 'refused', cause: expect.stringContaining(cause) });
    expect(await stored()).toEqual(NOTHING);
    expect(await run.end()).toBeNull();
});

test.each([
    ['larger than 500 MB', 501, 2 ** 40],
    ['not enough free space', 300, 2 ** 20],
])('"%s" is said before anything is copied', async (cause, megabytes, freeBytes) => {
    const picked = {
        ...chooseDocument('Atlas.pdf', Buffer.from('%PDF-')),
        size: megabytes * 2 ** 20,
    };
    storage.freeBytes = freeBytes;
    storage.onChange = jest.fn();
    const run = start(picked);
    expect((await examined(run)).cause).toMatch(cause);
    expect(storage.onChange.mock.calls.map(([action]) => action)).toEqual(['delete']);
    expect(existsSync(new URL(picked.uri).pathname)).toBe(false);
    await run.end();
});

describe('a document that Android’s provider holds', () => {
    let scan;
    beforeAll(async () => (scan = await scanPdf(5, PIECE_BYTES / 2)));

    test.each([
        ['that tells its size', true, [0.4, 0.8, 1].map((part) => expect.closeTo(part, 2))],
        ['that does not', false, [null, null, null]],
    ])('is copied whole, with progress, from one %s', async (_, tellsSize, fractions) => {
        const run = start({ ...providedDocument(scan), size: tellsSize ? scan.length : null });
        const seen = [];
        run.state.subscribe(({ step, fraction }) => step === 'copying' && seen.push(fraction));
        const { pdf } = await examined(run);
        expect(seen).toEqual(fractions);
        expect(scan.equals(await readFile(mediaPath(pdf.filePath)))).toBe(true);
        await run.end();
    });

    test('P3: is read no further after a cancel, which leaves nothing', async () => {
        const picked = providedDocument(scan);
        const run = start(picked);
        await new Promise((resolve) => run.state.subscribe(() => resolve()));
        await run.end();
        expect(picked.bytesRead()).toBeLessThan(scan.length);
        expect(await stored()).toEqual(NOTHING);
        expect(await listFiles(TEMP_FOLDER)).toEqual([]);
    });
});

test('a file with only an owner password opens', async () => {
    const run = start(chooseDocument('Exam.pdf', await encrypted({ ownerPassword: 'owner' })));
    expect((await examined(run)).step).toBe('choosing');
    await run.end();
});

test.each(['while it is copied', 'at the range'])(
    'P3: a cancel %s leaves nothing',
    async (when) => {
        const run = start(chooseDocument('Notes.pdf', await numberedPdf(3)));
        if (when === 'at the range') await examined(run);
        expect(await run.end()).toBeNull();
        expect(await run.confirm({ from: 1, to: 3 })).toBe(false);
        expect(await stored()).toEqual(NOTHING);
    },
);

test.each(['INTO imported_pdfs', 'INTO notes', 'INTO pages', 'COMMIT'])(
    'D1: a failure at %s leaves no half note, and the import can be tried again',
    async (statement) => {
        const run = start(chooseDocument('Notes.pdf', await numberedPdf(2)));
        await examined(run);
        disk.onStatement = (source) => {
            if (source.includes(statement)) throw new Error('disk full');
        };
        expect(await run.confirm({ from: 1, to: 2 })).toBe(false);
        expect(run.state.getState().step).toBe('unsaved');
        expect(await stored()).toEqual({ ...NOTHING, files: 1 });

        disk.onStatement = () => {};
        expect(await run.confirm({ from: 1, to: 2 })).toBe(true);
        await run.end();
        expect((await stored()).pages).toEqual([1, 2]);
    },
);

test.each([
    [' 2 ', '14', { from: 2, to: 14 }, []],
    ['0', '15', null, ['from', 'to']],
    ['5', '4', null, ['to']],
    ['1.5', '', null, ['from', 'to']],
    ['-1', '1e1', null, ['from', 'to']],
])('the range "%s" to "%s" of 14 pages', (from, to, range, faulty) => {
    const result = readRange({ from, to }, 14);
    expect(result.range).toEqual(range);
    expect(Object.keys(result.errors).filter((end) => result.errors[end])).toEqual(faulty);
});
