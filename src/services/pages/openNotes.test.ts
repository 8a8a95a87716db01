import fc from 'fast-check';
import { AppState } from 'react-native';
import { disk, freshLibrary } from '@test/database';
import { strokeThrough } from '@test/stylus/sheet';
import { added, removed } from '@/page/model/edit';
import { paperFormat } from '@/page/model/page';
import { deletePage, insertPages, movePage } from '@/page/model/pageEdits';
import { read, write } from '../database/connection';
import { createNotebook } from '../database/notebooks';
import { createNote } from '../database/notes';
import { listPages, readContent, readPageState } from '../database/pages';
import { openNote, saveOpenNotes, useNoteTroubles } from './openNotes';
import { saveOnLeaving } from './saveOnLeaving';

async function newNote() {
    await freshLibrary();
    const place = { notebookId: await createNotebook('Biology', 'clay'), sectionId: null };
    const noteId = await createNote({ place, title: 'Cells', formats: [paperFormat('blank')] });
    const note = await openNote(noteId);
    await note.document.load(note.document.pages[0].id);
    return note;
}

let order = 0;
const scribble = (page) =>
    added(
        'stroke',
        strokeThrough(
            [
                [1, 2],
                [3, 4],
            ],
            { pageId: page.id, order: order++ },
        ),
    );

const outline = (pages, contentOf) =>
    Promise.all(
        pages.map(async (page) => [page, (await contentOf(page.id)).strokes.map(({ id }) => id)]),
    );
const inMemory = (document) => outline(document.pages, (id) => document.load(id));
const onDisk = async ({ noteId }) =>
    outline(await listPages(noteId), async (id) => (await readContent(id)).value);

afterEach(() => jest.useRealTimers());

test('any edits, then undos, restore the note in memory and on disk', async () => {
    const step = fc.tuple(
        fc.constantFrom(
            'draw',
            'draw',
            'erase',
            'insert',
            'move',
            'delete',
            'undo',
            'redo',
            'save',
        ),
        fc.nat(),
        fc.nat(),
    );
    await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
            const { document, close } = await newNote();
            const start = await inMemory(document);
            for (const [action, a, b] of steps) {
                const { pages } = document;
                const page = pages[a % pages.length];
                const content = await document.load(page.id);
                const { strokes } = content;
                await {
                    draw: () => document.commit([scribble(page)]),
                    erase: () =>
                        strokes.length &&
                        document.commit([removed('stroke', strokes[b % strokes.length])]),
                    insert: () =>
                        document.commit(
                            insertPages(pages, b % (pages.length + 1), [paperFormat('grid')]),
                        ),
                    move: () => document.commit(movePage(pages, page.index, b % pages.length)),
                    delete: () =>
                        pages.length > 1 && document.commit(deletePage(pages, page, content)),
                    undo: () => document.undo(),
                    redo: () => document.redo(),
                    save: saveOpenNotes,
                }[action]();
            }
            await saveOpenNotes();
            expect(await onDisk(document)).toEqual(await inMemory(document));

            while (document.canUndo) document.undo();
            expect(await inMemory(document)).toEqual(start);
            await close();
            expect(await onDisk(document)).toEqual(start);
        }),
        { seed: 2, numRuns: 40 },
    );
});

test('D1, D2: a save that fails at any statement changes nothing, is shown, and is made later', async () => {
    const { document, close } = await newNote();
    const before = await onDisk(document);
    document.commit([scribble(document.pages[0])]);
    document.commit(insertPages(document.pages, 0, [paperFormat('ruled')]));

    let failures = 0;
    for (;;) {
        let statements = 0;
        disk.onStatement = () => {
            if (statements++ === failures) throw new Error('database or disk is full');
        };
        const saved = await saveOpenNotes().then(
            () => true,
            () => false,
        );
        disk.onStatement = () => {};
        if (saved) break;
        failures++;
        expect(useNoteTroubles.getState().unsaved).toEqual([document.noteId]);
        expect(await onDisk(document)).toEqual(before);
    }
    expect(failures).toBeGreaterThan(4);
    expect(useNoteTroubles.getState().unsaved).toEqual([]);
    expect(await onDisk(document)).toEqual(await inMemory(document));
    await close();
});

test('D3: a damaged row costs only itself, is reported, and is never overwritten', async () => {
    const first = await newNote();
    const { noteId, pages } = first.document;
    const [bad, good] = [scribble(pages[0]), scribble(pages[0])];
    first.document.commit([bad, good]);
    await first.close();
    await write((sql) => sql.run("UPDATE strokes SET points = x'80' WHERE id = ?", [bad.after.id]));

    const { document, close } = await openNote(noteId);
    expect((await document.load(pages[0].id)).strokes.map(({ id }) => id)).toEqual([good.after.id]);
    expect(useNoteTroubles.getState().damaged).toContain(noteId);
    document.commit([scribble(pages[0])]);
    await close();
    const rows = await read((sql) => sql.all('SELECT hex(points) AS hex FROM strokes'));
    expect(rows).toHaveLength(3);
    expect(rows).toContainEqual({ hex: '80' });

    // As a restore would.
    await write((sql) => sql.run('DELETE FROM strokes WHERE id = ?', [bad.after.id]));
    const mended = await openNote(noteId);
    await mended.document.load(pages[0].id);
    expect(useNoteTroubles.getState().damaged).toEqual([]);
    await mended.close();
});

test('a page that Undo brings back has no revision that an older preview has', async () => {
    const { document, close } = await newNote();
    jest.useFakeTimers();
    document.commit(insertPages(document.pages, 1, [paperFormat('grid')]));
    const page = document.pages[1];
    const revisionOnceSaved = async () => {
        await jest.advanceTimersByTimeAsync(1000);
        return (await readPageState(page.id))?.revision;
    };
    const blank = await revisionOnceSaved();
    document.commit([scribble(page)]);
    const written = await revisionOnceSaved();
    document.commit(deletePage(document.pages, page, document.contentOf(page.id)));
    expect(await revisionOnceSaved()).toBeUndefined();
    document.undo();

    expect(written).toBeGreaterThan(blank);
    expect(await revisionOnceSaved()).toBeGreaterThan(written);
    await close();
});

test('ink is saved as the app goes to the background, with no wait for a timer', async () => {
    const { document, close } = await newNote();
    await saveOnLeaving();
    jest.useFakeTimers();
    document.commit([scribble(document.pages[0])]);
    AppState.addEventListener.mock.lastCall[1]('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(await read((sql) => sql.all('SELECT 1 FROM strokes'))).toHaveLength(1);
    await close();
});

test('D5: it saves 1 s after the last change, every 2 s in steady writing, and only what changed', async () => {
    const { document, close } = await newNote();
    jest.useFakeTimers();
    const rowsSaved = [];
    disk.onStatement = (statement) => {
        if (statement.startsWith('INSERT INTO strokes'))
            rowsSaved.push(statement.match(/\(\?/g).length);
    };
    for (let i = 0; i < 5; i++) {
        document.commit([scribble(document.pages[0])]);
        await jest.advanceTimersByTimeAsync(600);
    }
    expect(rowsSaved).toEqual([4]);
    await jest.advanceTimersByTimeAsync(400);
    expect(rowsSaved).toEqual([4, 1]);
    await close();
});
