import { finishRecording, startRecording, useRecorder } from '@/features/lecture/stores/recorder';
import { added } from '@/page/model/edit';
import { listRecordings } from '@/services/database/recordings';
import { cachePath, fileSize, mediaPath, readFile, writeFile } from '@/services/files';
import { openNote } from '@/services/pages';
import { backUp, restore } from '@test/backups';
import { fakeClock } from '@test/clock';
import { disk } from '@test/database';
import { readMp4 } from '@test/lecture/readMp4';
import { addFullNotebook, freshDevice, libraryState, query } from '@test/sampleLibrary';
import { storage } from '@test/standIns/expo-file-system';
import { shared } from '@test/standIns/expo-sharing';
import { strokeThrough } from '@test/stylus/sheet';

let library;
let note;

/** Leaves three seconds being recorded, and a stroke that no timer will save. */
async function workOn() {
    fakeClock();
    await startRecording(library.note);
    await jest.advanceTimersByTimeAsync(3000);
    const stroke = strokeThrough(
        [
            [1, 2],
            [3, 4],
        ],
        { pageId: library.page, id: 'fresh', order: 9 },
    );
    note.document.commit([added('stroke', stroke)]);
}

async function expectWorkStored() {
    expect(await query("SELECT 1 FROM strokes WHERE id = 'fresh'")).toHaveLength(1);
    const { state, filePath } = (await listRecordings(library.note)).find(
        ({ id }) => id !== library.recording,
    );
    expect(state).toBe('saved');
    expect((await readMp4(await readFile(mediaPath(filePath)))).seconds).toBeCloseTo(3, 0);
}

beforeEach(async () => {
    await freshDevice();
    library = await addFullNotebook('Biology');
    note = await openNote(library.note);
    await note.document.load(library.page);
});

afterEach(async () => {
    await note.close();
    jest.useRealTimers();
});

test('a backup holds unsaved ink and the running recording', async () => {
    await workOn();
    const backup = await backUp();
    expect(useRecorder.getState().take).toBeNull();

    await freshDevice();
    await restore(backup);

    await expectWorkStored();
});

test('a backup holds a recording that a full disk left unsaved', async () => {
    await workOn();
    storage.onChange = () => {
        throw new Error('The disk is full');
    };
    expect(await finishRecording()).toBeNull();
    storage.onChange = () => {};
    const backup = await backUp();

    await freshDevice();
    await restore(backup);

    await expectWorkStored();
});

test("a merge leaves the cache, where a browser keeps an unsaved recording's audio", async () => {
    const piece = cachePath('capture/0');
    await writeFile(piece, Uint8Array.of(1));
    await restore(await backUp(), { mode: 'merge' });
    expect(await fileSize(piece)).toBe(1);
});

test('no backup is offered while ink cannot be saved', async () => {
    await workOn();
    const offered = shared.length;
    disk.onStatement = (statement) => {
        if (statement.includes('INTO strokes')) throw new Error('The disk is full');
    };
    await expect(backUp()).rejects.toThrow('full');
    disk.onStatement = () => {};
    expect(shared).toHaveLength(offered);
});

test('a merge keeps both', async () => {
    const backup = await backUp();
    await workOn();
    await restore(backup, { mode: 'merge' });
    await expectWorkStored();
});

test('neither lands in a library that has been replaced', async () => {
    const backup = await backUp();
    const { rows } = await libraryState();
    await workOn();

    await restore(backup);
    await note.close();

    expect(useRecorder.getState().take).toBeNull();
    expect((await libraryState()).rows.strokes).toEqual(rows.strokes);
    expect(await listRecordings(library.note)).toHaveLength(1);
});
