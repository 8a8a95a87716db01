import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { added } from '@/page/model/edit';
import { paperFormat } from '@/page/model/page';
import { createNotebook } from '@/services/database/notebooks';
import { createNote } from '@/services/database/notes';
import { listFiles, TEMP_FOLDER } from '@/services/files';
import { nativeUri } from '@/services/files/disk';
import { openNote } from '@/services/pages';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { freshLibrary } from '@test/database';
import { colourAt, readPdf } from '@test/export/poppler';
import { query } from '@test/sampleLibrary';
import { storage } from '@test/standIns/expo-file-system';
import { strokeThrough } from '@test/stylus/sheet';
import { exportItem } from './exportItem';

const SMALL_PAGE = { ...paperFormat('blank'), width: 50, height: 50 };

let notebookId;

const addNote = (pageCount = 5) =>
    createNote({
        place: { notebookId, sectionId: null },
        title: 'Cells',
        formats: Array(pageCount).fill(SMALL_PAGE),
    });

const exportNotebook = (job) =>
    exportItem({
        item: { kind: 'notebook', id: notebookId },
        format: 'pdf',
        palette: PAGE_PALETTES.light,
        signal: new AbortController().signal,
        onProgress: () => {},
        ...job,
    });

beforeEach(async () => {
    storage.wipe();
    await freshLibrary();
    notebookId = await createNotebook('Biology', 'blue');
});

it('refuses a notebook with no notes', async () => {
    await expect(exportNotebook()).rejects.toThrow('There are no notes here to export.');
});

it.each(['pdf', 'zip'])('stops a cancelled %s at once, and leaves no file', async (format) => {
    await addNote();
    await addNote();
    const stop = new AbortController();
    const reports = [];
    const onProgress = (progress) => reports.push(progress) === 2 && stop.abort();

    await expect(exportNotebook({ format, onProgress, signal: stop.signal })).rejects.toThrow();

    expect(reports).toEqual([1, 2].map((done) => ({ done, total: 10 })));
    expect(await listFiles(TEMP_FOLDER)).toEqual([]);
});

it('leaves no file when it is cancelled after the last page', async () => {
    await addNote(1);
    const stop = new AbortController();
    const job = { onProgress: () => stop.abort(), signal: stop.signal };
    await expect(exportNotebook(job)).rejects.toThrow('cancelled');
    expect(await listFiles(TEMP_FOLDER)).toEqual([]);
});

it('names a note whose only page is damaged', async () => {
    await addNote(1);
    await query("UPDATE pages SET width = 'wide'");
    await expect(exportNotebook({ format: 'zip' })).rejects.toThrow('Page 1 of “Cells”');
});

it.each([
    ['page', "UPDATE pages SET width = 'wide' WHERE page_index = 2", 3],
    [
        'set of pages',
        "UPDATE pages SET width = 'wide' WHERE note_id = (SELECT id FROM notes WHERE title = 'Cells')",
        1,
    ],
    [
        'stroke',
        `INSERT INTO strokes SELECT 's', id, 0, 'pen', 'ink-dark', 1.6, x'ff', 0, NULL, NULL
         FROM pages WHERE page_index = 2`,
        4,
    ],
])('names the note with a damaged %s, and exports the rest', async (_, damage, pageCount) => {
    await addNote(1);
    await query("UPDATE notes SET title = 'Sound'");
    await addNote(3);
    await query(damage);
    const onDamage = jest.fn();

    const pdf = readPdf(fileURLToPath(nativeUri(await exportNotebook({ onDamage }))));

    expect(onDamage.mock.calls).toEqual([[['Cells']]]);
    expect(pdf.sizes).toHaveLength(pageCount);
});

it('gives a note with no page left no file in a ZIP', async () => {
    await addNote(1);
    await query("UPDATE notes SET title = 'Sound'");
    await query(`DELETE FROM pages WHERE note_id = '${await addNote(1)}'`);
    const onDamage = jest.fn();

    const zip = fileURLToPath(nativeUri(await exportNotebook({ format: 'zip', onDamage })));

    expect(onDamage.mock.calls).toEqual([[['Cells']]]);
    const names = execFileSync('unzip', ['-Z1', zip], { encoding: 'utf8' });
    expect(names.match(/\w+\.pdf/g)).toEqual(['Sound.pdf']);
});

it('shows ink that had not been saved yet, on its own page', async () => {
    const { document, close } = await openNote(await addNote(3));
    const pageId = document.pages[1].id;
    await document.load(pageId);
    const across = [
        [5, 25],
        [45, 25],
    ];
    // With the clock stopped, only the export can save it.
    jest.useFakeTimers();
    document.commit([added('stroke', strokeThrough(across, { pageId, order: 0, width: 6 }))]);
    jest.useRealTimers();

    const pdf = readPdf(fileURLToPath(nativeUri(await exportNotebook())));

    const isInked = (page) => colourAt(pdf.picture(page), 25, 25)[0] < 100;
    expect([1, 2, 3].map(isInked)).toEqual([false, true, false]);
    await close();
});

it('leaves no file when the disk fills', async () => {
    await addNote();
    storage.onChange = (action) => {
        if (action === 'write') throw new Error('No space left on device');
    };
    await expect(exportNotebook()).rejects.toThrow('No space');
    expect(await listFiles(TEMP_FOLDER)).toEqual([]);
});
