// What a student does outside the editor. Each changes `expected` only if the app says it worked.
import { newId } from '@/page/model/ids';
import { paperFormat } from '@/page/model/page';
import { chooseDocument } from '../standIns/expo-document-picker';
import { storedLibrary, storedPages } from './checks';

export const WORDS = ['Écologie', 'Биология', "100% O'Brien", '細胞', 'Straße', '😀 a_b'];
const TAGS = ['bio', 'BIO', 'Éxam', 'éxam', 'exam', 'hard'];
const FOLDERS = ['notebook', 'section'];

const pickedPdf = () => chooseDocument('Slides.pdf', Buffer.from('%PDF-1.7 slides'));

/** Takes a PDF through the import sheet, and gives what `save` stored, or null. */
export async function runImport(monkey, save) {
    const run = monkey.app.startImport(pickedPdf(), save);
    await new Promise((resolve) =>
        run.state.subscribe(({ step }) => step !== 'reading' && resolve()),
    );
    if (monkey.below(4) > 0) await run.confirm({ from: 1 + monkey.below(3), to: 3 });
    return run.end();
}

async function expectNote(monkey, id, parentId, name) {
    monkey.expected.items[id] = { kind: 'note', parentId, name };
    monkey.expected.pages[id] = await storedPages(monkey, id);
    monkey.expected.tags[id] = new Set();
}

/** An action on one item of the given kinds, which is skipped while there is none. */
const onOne = (kinds, action) => async (monkey) => {
    const id = monkey.pick(monkey.idsOf(...kinds));
    if (id) await monkey.tries(() => action(monkey, id, monkey.expected.items[id]));
};

const onATag = (action) => async (monkey) => {
    const tag = monkey.pick(await monkey.app.listTags());
    if (tag) await monkey.tries(() => action(monkey, tag.id, tag.name.toLowerCase()));
};

export const LIBRARY_ACTIONS = {
    newNotebook: (monkey) =>
        monkey.tries(async () => {
            const name = monkey.pick(WORDS);
            const id = await monkey.app.createNotebook(name, 'clay');
            monkey.expected.items[id] = { kind: 'notebook', parentId: null, name };
        }),

    newSection: onOne(FOLDERS, async (monkey, parentId) => {
        const name = monkey.pick(WORDS);
        const id = await monkey.app.createSection(monkey.placeIn(parentId), name);
        monkey.expected.items[id] = { kind: 'section', parentId, name };
    }),

    newNote: onOne(FOLDERS, async (monkey, parentId) => {
        const note = {
            place: monkey.placeIn(parentId),
            title: 'Untitled',
            formats: [paperFormat('ruled')],
        };
        await expectNote(monkey, await monkey.app.createNote(note), parentId, note.title);
    }),

    importPdf: onOne(FOLDERS, async (monkey, parentId) => {
        const place = monkey.placeIn(parentId);
        const id = await runImport(monkey, (pdf, range) =>
            monkey.app.storeAsNote(pdf, range, place),
        );
        if (id) await expectNote(monkey, id, parentId, 'Slides');
    }),

    rename: onOne(['section', 'note'], async (monkey, id, item) => {
        const name = monkey.pick(WORDS);
        await (item.kind === 'note' ? monkey.app.renameNote : monkey.app.renameSection)(id, name);
        item.name = name;
    }),

    move: onOne(['section', 'note'], async (monkey, id, item) => {
        const { app } = monkey;
        const parentId = monkey.pick(monkey.idsOf(...FOLDERS));
        const moving = (item.kind === 'note' ? app.moveNote : app.moveSection)(
            id,
            monkey.placeIn(parentId),
        );
        if (monkey.lineage(parentId).includes(id)) {
            return expect(moving).rejects.toBeInstanceOf(app.MoveIntoItselfError);
        }
        await moving;
        item.parentId = parentId;
    }),

    nestNotebook: onOne(['notebook'], async (monkey, id, { name }) => {
        const { items } = monkey.expected;
        const parentId = monkey.pick(monkey.idsOf(...FOLDERS));
        if (monkey.lineage(parentId).includes(id)) return;
        await monkey.app.nestNotebook(id, monkey.placeIn(parentId));
        const sections = await monkey.app.read((sql) => sql.all('SELECT id FROM sections'));
        const sectionId = sections.find((section) => !items[section.id]).id;
        for (const item of Object.values(items))
            if (item.parentId === id) item.parentId = sectionId;
        items[sectionId] = { kind: 'section', parentId, name };
        delete items[id];
    }),

    delete: onOne([...FOLDERS, 'note'], async (monkey, id, { kind }) => {
        const { items, pages, tags } = monkey.expected;
        await monkey.app.deleteItem({ kind, id });
        for (const gone of Object.keys(items).filter((each) => monkey.lineage(each).includes(id))) {
            for (const byId of [items, pages, tags]) delete byId[gone];
        }
        await monkey.app.sweepMedia();
    }),

    tag: onOne(['note'], async (monkey, id) => {
        const name = monkey.pick(TAGS);
        await monkey.app.tagNote(id, name);
        monkey.expected.tags[id].add(name.toLowerCase());
    }),

    renameTag: onATag(async (monkey, id, oldName) => {
        const name = monkey.pick(TAGS);
        await monkey.app.renameTag(id, name);
        for (const names of Object.values(monkey.expected.tags)) {
            if (names.delete(oldName)) names.add(name.toLowerCase());
        }
    }),

    deleteTag: onATag(async (monkey, id, name) => {
        await monkey.app.deleteTag(id);
        for (const names of Object.values(monkey.expected.tags)) names.delete(name);
    }),

    study: onOne(['note'], async (monkey, noteId) => {
        const entry = {
            id: newId(),
            noteId,
            kind: 'edit',
            start: 0,
            day: '2026-03-04',
            seconds: 40,
        };
        await monkey.app.saveTimeEntries([entry]);
        monkey.expected.seconds += entry.seconds;
    }),

    backUp: (monkey) =>
        monkey.tries(async () => {
            monkey.backup = { bytes: await monkey.app.backUp(), expected: copyOf(monkey.expected) };
        }),

    async restore(monkey) {
        const { app, backup } = monkey;
        if (backup && (await monkey.tries(() => app.restore(backup.bytes)))) {
            monkey.expected = copyOf(backup.expected);
        }
    },

    async merge(monkey) {
        const { app, backup, expected: before } = monkey;
        if (!backup || monkey.idsOf('note').length > 10) return;
        if (!(await monkey.tries(() => app.restore(backup.bytes, { mode: 'merge' })))) return;
        // The copies have ids of the app's choosing, so they are compared by what they hold.
        const after = await storedLibrary(monkey);
        const strokeCounts = (...libraries) =>
            libraries
                .flatMap(({ pages }) => Object.values(pages))
                .map((pages) => pages.map(([, held]) => parseInt(held)).join())
                .sort();
        expect(after).toMatchObject({
            items: before.items,
            pages: before.pages,
            tags: before.tags,
        });
        expect(strokeCounts(after)).toEqual(strokeCounts(before, backup.expected));
        // The library has lived through all the time that its own backup holds.
        expect(after.seconds).toBe(before.seconds);
        monkey.expected = after;
    },
};

function copyOf({ items, pages, tags, seconds }) {
    const copyEach = (byId, copy) =>
        Object.fromEntries(Object.entries(byId).map(([id, value]) => [id, copy(value)]));
    return {
        items: copyEach(items, (item) => ({ ...item })),
        pages: { ...pages },
        tags: copyEach(tags, (names) => new Set(names)),
        seconds,
    };
}
