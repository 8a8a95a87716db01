// The whole app, with the phone's files in place of the web's, under each phone's preset.
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useSheets } from '@/components/sheet/sheets';
import { queryClient } from '@/components/useStored';
import { mediaPath, fileSize, writeFile } from '@/services/files';
import { pixelsOf } from './ink/easel';
import App from '../App';
import { disk, freshLibrary } from './database';
import { storage } from './standIns/expo-file-system';
import { excludedFromBackup } from './standIns/react-native-blob-util';
import { change, rows } from './study/library';
import { seedLibrary } from './study/seedLibrary';
import { BUTTON_HELD, Hand, line, PEN } from './stylus/hand';
import { android, callsOf, ios } from './stylus/phonePayloads';
import { phoneSurfaceIn } from './stylus/phoneSurface';

// Skia's native view, which shows the last picture that it was handed.
const canvasSize = { width: 595, height: 200 };
const nativeView = Skia.Surface.Make(canvasSize.width, canvasSize.height);
globalThis.SkiaViewApi = {
    setJsiProperty: (_id, _name, picture) => nativeView.getCanvas().drawPicture(picture),
};
require('react-native').View.prototype.nativeId = 1;

const SOON = { timeout: 20_000, interval: 10 };
const find = (name) => screen.findByLabelText(name, {}, SOON);
const shown = (text) => screen.findByText(text, {}, SOON);
const sheetsClose = () => waitFor(() => expect(useSheets.getState()).toEqual([]), SOON);

async function press(...names) {
    for (const name of names) {
        const control = await find(name);
        await act(async () => void fireEvent.press(control));
    }
}

async function giveName(name, submit = 'Create') {
    fireEvent.changeText(await find('Name'), name);
    await press(submit);
}

beforeEach(async () => {
    storage.wipe();
    await freshLibrary();
});
afterEach(() => {
    for (const sheet of useSheets.getState()) sheet.close();
    queryClient.clear();
});

test('a student builds a tree, upgrades to nest it, and moves a section', async () => {
    render(<App />);
    await press('Library', 'New notebook');
    await giveName('Biology');
    await press(/^Biology, /, 'New section');
    await giveName('Cells');
    await press(/^Cells, /, 'New section', 'Buy');
    await giveName('Division');
    await press('Options for Division', 'Move', 'Move to Biology');
    await shown('Nothing here yet');

    expect(await rows('SELECT name, depth FROM sections ORDER BY sort_index')).toEqual([
        { name: 'Cells', depth: 1 },
        { name: 'Division', depth: 1 },
    ]);
    expect([...excludedFromBackup]).toEqual(Platform.OS === 'ios' ? ['/container/Documents'] : []);
});

test('deleting a notebook by long press gives the count, and removes its files', async () => {
    await change(`${seedLibrary(2, 1)}
        INSERT INTO imported_pdfs (id, file_name, page_count, file_path) VALUES ('p', 'a.pdf', 1, 'pdfs/p.pdf');
        UPDATE pages SET pdf_id = 'p', pdf_page = 1 WHERE id = 'page1'`);
    await writeFile(mediaPath('pdfs/p.pdf'), new Uint8Array(4));
    render(<App />);
    await press('Library');
    fireEvent(await find(/^Subject 1, /), 'longPress');
    await press('Delete');
    await shown(/The 2 notes inside/);
    expect(await fileSize(mediaPath('pdfs/p.pdf'))).toBe(4);

    await press('Delete');
    await shown('Your shelf is empty');
    await waitFor(async () => expect(await fileSize(mediaPath('pdfs/p.pdf'))).toBeNull(), SOON);
    expect(await rows('SELECT id FROM pages')).toEqual([]);
});

test('a name outlasts a double tap, a failed save and the back button', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = () => act(async () => expect(listening.mock.lastCall[1]()).toBe(true));
    render(<App />);
    await press('Library');
    const add = await find('New notebook');
    await act(async () => [1, 2].forEach(() => fireEvent.press(add)));
    expect(useSheets.getState()).toHaveLength(1);

    disk.onStatement = (statement) => {
        if (statement.includes('INSERT')) throw new Error('database or disk is full');
    };
    await giveName('History');
    await shown(/wasn’t saved/);
    await pressBack();
    await shown('Discard what you typed?');
    await pressBack();

    disk.onStatement = () => {};
    await press('Create');
    await sheetsClose();
    expect(await rows('SELECT name FROM notebooks')).toEqual([{ name: 'History' }]);
});

test('a library that won’t open says so, and is whole on the next try', async () => {
    await change(seedLibrary(1, 1));
    disk.onStatement = () => {
        throw new Error('unable to open database file');
    };
    render(<App />);
    await shown('Your library couldn’t be opened');
    await shown(/unable to open database file/);

    disk.onStatement = () => {};
    await press('Try again', 'Library');
    expect(await find(/^Subject 1, 1 note/)).toBeOnTheScreen();
});

test('a student writes, highlights and erases in the editor, and it is saved on leaving', async () => {
    render(<App />);
    await press('Library', 'New notebook');
    await giveName('Biology');
    await press(/^Biology, /, 'New note');
    const canvas = await screen.findByTestId('page-canvas', {}, SOON);
    await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: canvasSize } }));

    const hand = new Hand();
    const colourAt = (x, y) => pixelsOf(nativeView.makeImageSnapshot(), 1).at(x, y);
    const untilShown = (check) => waitFor(check, { ...SOON, interval: 100 });
    async function draw(actor, from, to) {
        // The chosen tool reaches the UI runtime with the next frame.
        await act(
            () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))),
        );
        const done = hand.samples.length;
        const samples = hand.wait(1000).draw(actor, line(from, to)).samples.slice(done);
        const surface = phoneSurfaceIn(screen);
        await act(async () =>
            callsOf(samples, { android: android(), ios }[Platform.OS]).forEach(surface.deliver),
        );
    }
    await untilShown(() => expect(colourAt(100, 50)).toEqual([255, 255, 255]));

    await press('Broad');
    await draw(PEN, { x: 100, y: 20 }, { x: 100, y: 180 });
    await draw(PEN, { x: 400, y: 20 }, { x: 400, y: 180 });
    await press('Highlighter');
    await draw(PEN, { x: 50, y: 50 }, { x: 200, y: 50 });
    await untilShown(() => expect(colourAt(150, 50)[2]).toBeLessThan(120));
    expect(Math.max(...colourAt(100, 50))).toBeLessThan(60);

    // Apple Pencil has no side button.
    if (Platform.OS === 'ios') await press('Eraser');
    await draw(BUTTON_HELD, { x: 350, y: 100 }, { x: 450, y: 100 });
    await untilShown(() => expect(colourAt(400, 50)).toEqual([255, 255, 255]));

    await press('Back');
    const saved = () => rows('SELECT tool FROM strokes ORDER BY paint_order');
    await waitFor(
        async () => expect(await saved()).toEqual([{ tool: 'pen' }, { tool: 'highlighter' }]),
        SOON,
    );
});
