// Thousands of random actions, with failed writes and kills. MONKEY_SEED=N plays another game.
import { launch } from './launch';
import { fakeClock } from '../clock';
import { disk } from '../standIns/expo-sqlite';
import { storage } from '../standIns/expo-file-system';
import { digest, expectSoundLibrary, storedPages } from './checks';
import { LIBRARY_ACTIONS } from './libraryActions';
import { Monkey } from './Monkey';
import { PAGE_ACTIONS } from './pageActions';

const SEED = Number(process.env.MONKEY_SEED ?? 1);
const LAUNCHES = 30;
const VISITS_PER_LAUNCH = 4;
/** Long enough for autosave, also when it is waiting to try again. */
const SAVED_WITHIN_MS = 10_000;

const OFTEN = {
    newNotebook: 2,
    newSection: 2,
    newNote: 3,
    tag: 3,
    delete: 2,
    write: 10,
    erase: 3,
    undo: 4,
    redo: 2,
};

const done = {};

async function doOneOf(monkey, actions, ...context) {
    if (monkey.below(6) === 0) monkey.breakDisk(monkey.below(12), monkey.pick([1, 1, 5]));
    const name = monkey.pick(
        Object.keys(actions).flatMap((each) => Array(OFTEN[each] ?? 1).fill(each)),
    );
    done[name] = (done[name] ?? 0) + 1;
    await actions[name](monkey, ...context);
}

/** Edits a note, and gives every state that it has been in since it was last surely saved. */
async function editNote(monkey, { document }) {
    const { pages } = monkey.expected;
    const { noteId } = document;
    const digests = new Map(pages[noteId]);
    let states = [pages[noteId]];
    for (let steps = monkey.below(50); steps > 0; steps--) {
        const page = monkey.pick(document.pages);
        const content = await document.load(page.id);
        expect(digest(content)).toBe(digests.get(page.id));
        await doOneOf(monkey, PAGE_ACTIONS, { document, page, content });

        for (const { id } of document.pages) {
            if (document.contentOf(id)) digests.set(id, digest(document.contentOf(id)));
        }
        pages[noteId] = document.pages.map(({ id }) => [id, digests.get(id)]);
        states.push(pages[noteId]);
        await jest.advanceTimersByTimeAsync(monkey.pick([0, 0, 300, 1200]));
        if (monkey.below(15) > 0) continue;

        monkey.mendDisk();
        await jest.advanceTimersByTimeAsync(SAVED_WITHIN_MS);
        expect(await storedPages(monkey, noteId)).toEqual(pages[noteId]);
        states = [pages[noteId]];
    }
    return states;
}

async function browseThenOpenNote(monkey) {
    for (let steps = monkey.below(16); steps > 0; steps--) await doOneOf(monkey, LIBRARY_ACTIONS);
    const noteId = monkey.pick(monkey.idsOf('note'));
    return noteId && monkey.app.openNote(noteId);
}

async function relaunch(monkey) {
    monkey.mendDisk();
    monkey.app = await launch();
}

test(`a monkey with seed ${SEED} leaves a sound library, and loses no stroke`, async () => {
    fakeClock();
    disk.files.clear();
    storage.wipe();
    const monkey = new Monkey(SEED);
    await relaunch(monkey);

    for (let launches = 0; launches < LAUNCHES; launches++) {
        for (let visits = 1; visits < VISITS_PER_LAUNCH; visits++) {
            const note = await browseThenOpenNote(monkey);
            if (!note) continue;
            await editNote(monkey, note);
            await monkey.tries(note.close);
        }
        monkey.mendDisk();
        await jest.advanceTimersByTimeAsync(SAVED_WITHIN_MS);

        // The app is killed with a note open, which may cost its latest edits, but only whole ones.
        const note = await browseThenOpenNote(monkey);
        const states = note && (await editNote(monkey, note));
        await relaunch(monkey);
        if (note) {
            const { noteId } = note.document;
            monkey.expected.pages[noteId] = await storedPages(monkey, noteId);
            expect(states).toContainEqual(monkey.expected.pages[noteId]);
        }
        await expectSoundLibrary(monkey);
    }

    expect(Object.keys(done).sort()).toEqual(
        Object.keys({ ...LIBRARY_ACTIONS, ...PAGE_ACTIONS }).sort(),
    );
    expect(Object.values(done).reduce((sum, count) => sum + count)).toBeGreaterThan(3000);
    expect(monkey.faults).toBeGreaterThan(200);
});
