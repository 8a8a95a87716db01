import {
    cachePath,
    fileSize,
    listFiles,
    MEDIA_FOLDER,
    mediaPath,
    writeFile,
} from '@/services/files';
import { addFullNotebook, freshDevice, query } from '@test/sampleLibrary';
import { holdMedia, sweepMedia, withMediaHeld } from './mediaSweep';

const BYTES = Uint8Array.of(1);
const stored = async () => (await listFiles(MEDIA_FOLDER)).sort();

beforeEach(freshDevice);

test("a deleted notebook's files, PDF and cached pages go, and another's stay", async () => {
    const kept = await addFullNotebook('Kept');
    const gone = await addFullNotebook('Gone');
    const cachedPage = cachePath(`${gone.files.pdf}/1.jpg`);
    await writeFile(cachedPage, BYTES);
    await query('DELETE FROM notebooks WHERE id = ?', [gone.notebook]);

    await sweepMedia();

    expect(await stored()).toEqual(Object.values(kept.files).sort());
    expect(await query('SELECT id FROM imported_pdfs')).toEqual([{ id: kept.pdf }]);
    expect(await fileSize(cachedPage)).toBeNull();
});

test('a file whose row is yet to come stays until the last hold ends', async () => {
    const release = holdMedia();
    await withMediaHeld(() => writeFile(mediaPath('pdfs/importing.pdf'), BYTES));
    await sweepMedia();
    expect(await stored()).toEqual(['pdfs/importing.pdf']);

    release();
    await sweepMedia();
    expect(await stored()).toEqual([]);
});

test('an import that starts during a sweep keeps its file', async () => {
    const sweep = sweepMedia();
    await withMediaHeld(async () => {
        await writeFile(mediaPath('photos/new.jpg'), BYTES);
        await sweep;
    });
    expect(await stored()).toEqual(['photos/new.jpg']);
});

test.each(["payload = '{\"fileP'", "type = 'imag#'"])(
    'a photo outlives damage to its row: %s',
    async (damage) => {
        const { files } = await addFullNotebook('Biology');
        await writeFile(mediaPath('audio/stray.m4a'), BYTES);
        await query(`UPDATE elements SET ${damage}`);

        await sweepMedia();

        expect(await stored()).toEqual(Object.values(files).sort());
    },
);
