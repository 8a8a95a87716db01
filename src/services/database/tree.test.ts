import fc from 'fast-check';
import { disk, freshLibrary } from '@test/database';
import { change, rows } from '@test/study/library';
import { paperFormat } from '@/page/model/page';
import { createNotebook, readNotebooks, reorderNotebook } from './notebooks';
import { createNote, moveNote, readNote, renameNote } from './notes';
import { createSection, renameSection } from './sections';
import { branchOf, readContents, readOutline, walkNotes } from './tree';
import { deleteItem, MoveIntoItselfError, moveSection, nestNotebook } from './treeEdits';

const notebook = async (name) => ({
    notebookId: await createNotebook(name, 'clay'),
    sectionId: null,
});
const section = async (place, name) => ({ ...place, sectionId: await createSection(place, name) });
const note = (place, title) => createNote({ place, title, formats: [paperFormat('blank')] });
const count = async (table) => (await rows(`SELECT COUNT(*) AS n FROM ${table}`))[0].n;
const sketch = async () =>
    (await readOutline()).map(
        (folder) => `${'-'.repeat(folder.depth)}${folder.name} ${folder.noteCount}`,
    );

beforeEach(freshLibrary);

describe('names', () => {
    test.each(['', ' \n\t', '\u200b \u200e', 'x'.repeat(61)])('%j is refused', async (name) => {
        await expect(createNotebook(name, 'clay')).rejects.toThrow(/name/);
        const place = await section(await notebook('Maths'), 'Limits');
        await expect(createSection(place, name)).rejects.toThrow(/name/);
        await expect(renameSection(place.sectionId, name)).rejects.toThrow(/name/);
        expect(await sketch()).toEqual(['Maths 0', '-Limits 0']);
    });

    test.each(['🧬'.repeat(60), `'); DROP TABLE notes; --`, '100% _'])(
        '%j is kept',
        async (name) => {
            await notebook(` ${name}\n`);
            expect((await readNotebooks())[0].name).toBe(name);
        },
    );

    test('a renamed note is folded again for Search', async () => {
        await renameNote(await note(await notebook('French'), 'Untitled'), 'Été');
        expect(await rows('SELECT title, folded FROM notes')).toEqual([
            { title: 'Été', folded: 'ete' },
        ]);
    });
});

test('a walk gives a folder’s own notes by title, then each section’s', async () => {
    const biology = await notebook('Biology');
    const cells = await section(biology, 'Cells');
    await note(await section(biology, 'Animals'), 'Frogs');
    await note(await section(cells, 'Division'), 'Mitosis');
    for (const title of ['Lecture 10', 'lecture 2']) await note(cells, title);
    await note(biology, 'Syllabus');

    const paths = async (item) =>
        (await walkNotes(item)).notes.map((step) =>
            [...step.folders.map(({ name }) => name), step.note.title].join('/'),
        );
    expect(await paths({ kind: 'notebook', id: biology.notebookId })).toEqual([
        'Syllabus',
        'Cells/lecture 2',
        'Cells/Lecture 10',
        'Cells/Division/Mitosis',
        'Animals/Frogs',
    ]);
    expect(await paths({ kind: 'section', id: cells.sectionId })).toEqual([
        'lecture 2',
        'Lecture 10',
        'Division/Mitosis',
    ]);
});

test('a notebook can be reordered, or become a section of another', async () => {
    const physics = await notebook('Physics');
    const optics = await notebook('Optics');
    const art = await notebook('Art');
    await note(optics, 'Overview');
    await note(await section(optics, 'Lenses'), 'Focus');

    await reorderNotebook(art.notebookId, 0);
    await nestNotebook(optics.notebookId, await section(physics, 'Waves'));
    expect(await sketch()).toEqual(['Art 0', 'Physics 2', '-Waves 2', '--Optics 2', '---Lenses 1']);
});

test('what is put in a section that has just moved goes to its new notebook', async () => {
    const [from, to, art] = [await notebook('From'), await notebook('To'), await notebook('Art')];
    const asShown = await section(from, 'Moved');
    await moveSection(asShown.sectionId, to);

    await note(asShown, 'New');
    await section(asShown, 'New');
    await moveNote(await note(from, 'Old'), asShown);
    await moveSection((await section(from, 'Old')).sectionId, asShown);
    await note(await section(art, 'Oils'), 'Nested');
    await nestNotebook(art.notebookId, asShown);
    await deleteItem({ kind: 'notebook', id: from.notebookId });

    expect(await sketch()).toEqual([
        'To 3',
        '-Moved 3',
        '--New 0',
        '--Old 0',
        '--Art 1',
        '---Oils 1',
    ]);
});

test('a failure at any statement of a move leaves the tree as it was', async () => {
    const [from, to] = [await notebook('From'), await notebook('To')];
    await note(await section(await section(from, 'Upper'), 'Lower'), 'Note');
    const before = await sketch();

    let failures = 0;
    for (let moved = false; !moved;) {
        let statements = 0;
        disk.onStatement = () => {
            if (statements++ === failures) throw new Error('disk I/O error');
        };
        moved = await nestNotebook(from.notebookId, to).then(
            () => true,
            () => false,
        );
        disk.onStatement = () => {};
        if (!moved) expect(await sketch()).toEqual(before);
        failures++;
    }
    expect(failures).toBeGreaterThan(5);
    expect(await sketch()).toEqual(['To 1', '-From 1', '--Upper 1', '---Lower 1']);
});

test.each(['notebook', 'section'])(
    'a %s deeper than SQLite’s cascades reads, moves and deletes',
    async (kind) => {
        const [home, away] = [await notebook('Home'), await notebook('Away')];
        await change(`
        WITH RECURSIVE levels (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM levels WHERE n < 1500)
        INSERT INTO sections
        SELECT 's' || n, '${home.notebookId}', NULLIF('s' || (n - 1), 's0'), n, n, n, 0 FROM levels`);
        const deepest = { ...home, sectionId: 's1500' };
        await note(deepest, 'Bottom');
        await moveSection('s1', await section(away, 'Shelf'));

        const { trail, notes } = await readContents(deepest);
        expect([trail.length, trail[0].name, trail[0].noteCount, notes.length]).toEqual([
            1502,
            'Away',
            1,
            1,
        ]);

        await deleteItem({ kind, id: kind === 'section' ? 's1' : away.notebookId });
        expect(await sketch()).toEqual(
            kind === 'section' ? ['Home 0', 'Away 0', '-Shelf 0'] : ['Home 0'],
        );
        expect([await count('notes'), await count('pages'), await readContents(deepest)]).toEqual([
            0,
            0,
            null,
        ]);
    },
);

test('any sequence of moves leaves a valid tree', async () => {
    const step = fc.tuple(
        fc.constantFrom('add', 'add', 'move', 'move', 'move', 'moveNote', 'delete'),
        fc.nat(),
        fc.nat(),
    );
    const property = fc.asyncProperty(
        fc.array(step, { minLength: 10, maxLength: 30 }),
        async (steps) => {
            await freshLibrary();
            // The model: what holds each section and note.
            const parents = new Map();
            const noteIds = [];
            const add = async (place, parentId) => {
                const inside = await section(place, 'Section');
                noteIds.push(await note(inside, 'Note'));
                parents.set(inside.sectionId, parentId).set(noteIds.at(-1), inside.sectionId);
            };
            const above = (id) =>
                parents.has(id) ? [parents.get(id), ...above(parents.get(id))] : [];
            for (const name of 'ABC') {
                const place = await notebook(name);
                await add(place, place.notebookId);
            }

            for (const [action, first, second] of steps) {
                const outline = await readOutline();
                const [item, target] = [first, second].map(
                    (pick) => outline[pick % outline.length],
                );
                if (action === 'add') await add(target.place, target.id);
                if (action === 'moveNote' && parents.has(noteIds[first % noteIds.length])) {
                    await moveNote(noteIds[first % noteIds.length], target.place);
                    parents.set(noteIds[first % noteIds.length], target.id);
                }
                if (action === 'delete' && item.kind === 'section') {
                    await deleteItem(item);
                    const gone = [...parents.keys()].filter((id) => above(id).includes(item.id));
                    for (const id of [item.id, ...gone]) parents.delete(id);
                }
                if (action !== 'move') continue;

                const move = (item.kind === 'section' ? moveSection : nestNotebook)(
                    item.id,
                    target.place,
                );
                if ([target.id, ...above(target.id)].includes(item.id)) {
                    await expect(move).rejects.toThrow(MoveIntoItselfError);
                    continue;
                }
                await move;
                // A notebook comes back as the target's last section, under a new id.
                const { id } = (await readContents(target.place)).sections.at(-1);
                for (const [child, parent] of parents)
                    if (parent === item.id) parents.set(child, id);
                parents.set(id, target.id);
            }

            const outline = await readOutline();
            const sections = await rows('SELECT * FROM sections');
            const notes = await Promise.all(noteIds.filter((id) => parents.has(id)).map(readNote));
            expect(sections.length + (await count('notes'))).toBe(parents.size);
            for (const { id, notebook_id, parent_section_id, depth } of sections) {
                const trail = above(id);
                expect([parent_section_id ?? notebook_id, notebook_id, depth]).toEqual([
                    trail[0],
                    trail.at(-1),
                    trail.length,
                ]);
            }
            for (const { id, notebookId, sectionId } of notes) {
                expect([sectionId ?? notebookId, notebookId]).toEqual([
                    above(id)[0],
                    above(id).at(-1),
                ]);
            }
            for (const { id, noteCount } of outline) {
                const holds = (other) => above(other.id).includes(id);
                expect(noteCount).toBe(notes.filter(holds).length);
                expect(branchOf(outline, id)).toHaveLength(1 + sections.filter(holds).length);
            }
        },
    );
    await fc.assert(property, { seed: 2, numRuns: 30 });
});
