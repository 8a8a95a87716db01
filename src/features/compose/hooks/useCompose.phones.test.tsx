import '@test/compose/fonts';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '@shopify/restyle';
import { PNG } from 'pngjs';
import { useState } from 'react';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import Toast from 'react-native-toast-message';
import { SheetHost } from '@/components/sheet/SheetHost';
import { listFiles, MEDIA_FOLDER } from '@/services/files';
import { loadPhoto } from '@/services/photos';
import { lookOf } from '@/theme/look';
import { openNote, textByPage } from '@test/compose/note';
import { freshLibrary } from '@test/database';
import { chooseDocument } from '@test/standIns/expo-document-picker';
import { storage } from '@test/standIns/expo-file-system';
import { photoLibrary } from '@test/standIns/expo-image-picker';
import { useCompose } from './useCompose';

// React Native's mock leaves this method out.
const setSelection = (TextInput.prototype.setSelection = jest.fn());

async function openEditor(firstTool) {
    await freshLibrary();
    storage.wipe();
    jest.spyOn(Toast, 'show').mockClear();
    const { document } = await openNote();
    const page = document.pages[0];
    const view = {
        placementOf: () => ({ x: 10, y: 20, zoom: 2 }),
        subscribe: () => () => undefined,
        focus: () => ({ page, at: { x: 300, y: 400 } }),
        reveal: jest.fn(),
        inkAt: () => 'black',
        conceal: jest.fn(),
    };
    const editor = {
        document,
        view,
        renders: jest.fn(),
        elements: () => document.contentOf(page.id).elements,
    };
    function Editor() {
        const [tool, pickTool] = useState(firstTool);
        const compose = useCompose({ document, view, tool, pickTool, colourToken: 'ink-dark' });
        editor.renders(compose);
        return [compose.bar, compose.overlay, <SheetHost key="" />].map((part, i) => (
            <ThemeProvider key={i} theme={lookOf('light')}>
                {part}
            </ThemeProvider>
        ));
    }
    render(<Editor />);
    return { ...editor, addPhoto: () => editor.renders.mock.lastCall[0].addPhoto() };
}

const transparentPng = (width, height) => PNG.sync.write(new PNG({ width, height }));

test('a phone’s input types, joins lines and stays above the keyboard', async () => {
    const { document, view, renders } = await openEditor('keyboard');
    const input = await screen.findByLabelText('Typed line');
    const backspace = () =>
        act(async () => {
            input.props.onKeyPress({ nativeEvent: { key: 'Backspace' }, preventDefault() {} });
        });
    await act(async () => fireEvent.changeText(input, 'one\ntwo'));
    expect(input).toHaveStyle({ left: 106, top: 164, fontSize: 30, lineHeight: 48 });

    // Android reports the key after it has deleted a composed word's first letter.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    fireEvent.changeText(input, 'wo');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 0 } } });
    await backspace();
    expect(await textByPage(document)).toEqual([['one', 'wo']]);
    clock.mockReturnValue(Date.now() + 500);
    await backspace();
    expect(await textByPage(document)).toEqual([['onewo']]);
    expect(setSelection).toHaveBeenLastCalledWith(3, 3);
    clock.mockRestore();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
    const [, bounds, covered] = view.reveal.mock.lastCall;
    expect([bounds.top < 48, bounds.bottom > 72, covered]).toEqual([true, true, 300]);
    expect(renders).toHaveBeenCalledTimes(1);
});

test('a photo comes in without permission, scaled down and set on white', async () => {
    const { addPhoto, elements } = await openEditor(null);
    photoLibrary.granted = false;
    photoLibrary.choice = chooseDocument('diagram.png', transparentPng(4096, 40));
    const adding = addPhoto();
    // Android's own picker needs none.
    if (Platform.OS === 'ios') fireEvent.press(await screen.findByText('Choose a file'));
    await act(() => adding);

    expect(screen.getByLabelText('Delete photo')).toBeTruthy();
    const { value: image } = await loadPhoto(elements()[0].payload.filePath);
    expect([image.width(), image.height()]).toEqual([2048, 20]);
    expect([...image.readPixels().slice(0, 4)]).toEqual([255, 255, 255, 255]);
});

test('the picker’s full-size copy of a photo is not left behind', async () => {
    const { addPhoto, elements } = await openEditor(null);
    const copy = chooseDocument('photo.png', transparentPng(8, 8));
    Object.assign(photoLibrary, { granted: true, choice: copy });
    await act(addPhoto);
    expect([elements().length, existsSync(fileURLToPath(copy.uri))]).toEqual([1, false]);
});

test.each([
    ['is not a picture', Buffer.from('Dear reader'), false, /isn’t a picture/],
    ['can’t be stored', transparentPng(8, 8), true, /free space/],
])('a photo that %s says so and leaves nothing', async (_, bytes, isFull, message) => {
    const { addPhoto, document } = await openEditor(null);
    Object.assign(photoLibrary, { granted: true, choice: chooseDocument('photo.jpg', bytes) });
    storage.onChange = () => {
        if (isFull) throw new Error('No space left on device');
    };
    await act(addPhoto);
    expect(Toast.show.mock.lastCall[0].text1).toMatch(message);
    expect([document.canUndo, await listFiles(MEDIA_FOLDER)]).toEqual([false, []]);
});
