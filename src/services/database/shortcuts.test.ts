import { freshLibrary } from '@test/database';
import { unstudiedLibrary } from '@test/study/library';
import { setNotebookFavourite } from './notebooks';
import { markOpened, setNoteFavourite } from './notes';
import { readShortcuts } from './shortcuts';

test('Home offers the 10 notes opened last, and the favourites', async () => {
    await unstudiedLibrary(300);
    await markOpened('note250');
    await setNoteFavourite('note1', false);
    await setNotebookFavourite('notebook0', false);
    const { recent, favourites } = await readShortcuts();
    expect(recent.map((note) => note.id)).toEqual(
        [250, 0, 1, 2, 3, 4, 5, 6, 7, 8].map((n) => `note${n}`),
    );
    expect(favourites.notes.map((note) => note.id)).toEqual(['note0', 'note2']);
    expect(favourites.notebooks).toMatchObject([{ id: 'notebook1', noteCount: 100 }]);
});

test('a new library has no notebooks', async () => {
    await freshLibrary();
    expect((await readShortcuts()).hasNotebooks).toBe(false);
});
