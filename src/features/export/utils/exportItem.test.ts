import { paperFormat } from '@/page/model/page';
import { createNotebook } from '@/services/database/notebooks';
import { createNote } from '@/services/database/notes';
import { listFiles, TEMP_FOLDER } from '@/services/files';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { freshLibrary } from '@test/database';
import { storage } from '@test/standIns/expo-file-system';
import { exportItem } from './exportItem';

const SMALL_PAGE = { ...paperFormat('blank'), width: 50, height: 50 };

let notebookId;

const addNote = () =>
    createNote({
        place: { notebookId, sectionId: null },
        title: 'Cells',
        formats: Array(5).fill(SMALL_PAGE),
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

it('leaves no file when the disk fills', async () => {
    await addNote();
    storage.onChange = (action) => {
        if (action === 'write') throw new Error('No space left on device');
    };
    await expect(exportNotebook()).rejects.toThrow('No space');
    expect(await listFiles(TEMP_FOLDER)).toEqual([]);
});
