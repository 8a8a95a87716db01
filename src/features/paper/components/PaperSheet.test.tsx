import { ThemeProvider } from '@shopify/restyle';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SheetHost } from '@/components/sheet/SheetHost';
import { EMPTY_CONTENT } from '@/page/model/content';
import { NoteDocument } from '@/page/model/NoteDocument';
import { createPage, paperFormat } from '@/page/model/page';
import { write } from '@/services/database/connection';
import { createNote, readNote } from '@/services/database/notes';
import { lookOf } from '@/theme/look';
import { freshLibrary } from '@test/database';
import { defaultPaper, paperForNewNote } from '../utils/defaultPaper';
import { openPaperSheet } from './PaperSheet';

beforeEach(freshLibrary);

test('paper is set for a page or the note, and Pro paper stays without Pro', async () => {
    await write((sql) =>
        sql.run("INSERT INTO notebooks VALUES ('b', 'B', 'b', 'red', 0, 0, 0, 0)"),
    );
    const formats = [paperFormat('music'), paperFormat('music')];
    const id = await createNote({
        place: { notebookId: 'b', sectionId: null },
        title: 'N',
        formats,
    });
    const pages = formats.map((format, i) => createPage(id, i, format));
    const document = new NoteDocument(id, pages, {
        loadPage: async () => EMPTY_CONTENT,
        save() {},
    });
    render(
        <ThemeProvider theme={lookOf('light')}>
            <SheetHost />
        </ThemeProvider>,
    );
    const papers = async () => [...document.pages, await readNote(id)].map((p) => p.paperStyle);
    const choose = async (...labels) => {
        act(() => openPaperSheet(document, document.pages[0]));
        for (const label of labels)
            await act(async () => void fireEvent.press(screen.getByLabelText(label)));
    };

    await choose('Grid');
    expect(await papers()).toEqual(['grid', 'music', 'music']);
    await choose('Whole note', 'Dotted');
    expect(await papers()).toEqual(['dotted', 'dotted', 'dotted']);
    document.undo();
    expect((await papers()).slice(0, 2)).toEqual(['grid', 'music']);
    await choose('Graph');
    expect(screen.getByTestId('upgrade-sheet')).toBeTruthy();
    expect(document.pages[0].paperStyle).toBe('grid');
});

test.each([
    ['ruled', 'ruled'],
    ['cornell', 'blank'],
] as const)('without Pro, a default of %s starts notes on %s paper', async (chosen, given) => {
    await defaultPaper.set(chosen);
    expect(paperForNewNote()).toBe(given);
});
