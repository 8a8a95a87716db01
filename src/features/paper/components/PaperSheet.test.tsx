import { ThemeProvider } from '@shopify/restyle';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SheetHost } from '@/components/sheet/SheetHost';
import { paperFormat } from '@/page/model/page';
import { write } from '@/services/database/connection';
import { createNote, readNote } from '@/services/database/notes';
import { openNote, saveOpenNotes } from '@/services/pages';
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
    const { document, close } = await openNote(id);
    render(
        <ThemeProvider theme={lookOf('light')}>
            <SheetHost />
        </ThemeProvider>,
    );
    const papers = async () => {
        await saveOpenNotes();
        return [...document.pages, await readNote(id)].map((p) => p.paperStyle);
    };
    const choose = async (...labels) => {
        act(() => openPaperSheet(document, document.pages[0]));
        for (const label of labels)
            await act(async () => void fireEvent.press(screen.getByLabelText(label)));
    };

    await choose('Grid');
    expect(await papers()).toEqual(['grid', 'music', 'grid']);
    await choose('Whole note', 'Dotted');
    expect(await papers()).toEqual(['dotted', 'dotted', 'dotted']);
    document.undo();
    expect(await papers()).toEqual(['grid', 'music', 'grid']);
    await choose('Graph');
    expect(screen.getByTestId('upgrade-sheet')).toBeTruthy();
    expect(document.pages[0].paperStyle).toBe('grid');
    await close();
});

test.each([
    ['ruled', 'ruled'],
    ['cornell', 'blank'],
] as const)('without Pro, a default of %s starts notes on %s paper', async (chosen, given) => {
    await defaultPaper.set(chosen);
    expect(paperForNewNote()).toBe(given);
});
