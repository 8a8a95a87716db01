import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { unzipSync } from 'fflate';
import { zipFolder } from '@/services/zip';
import { providedDocument } from '@test/pdf/provider';
import { chooseDocument } from '@test/standIns/expo-document-picker';
import { storage } from '@test/standIns/expo-file-system';
import {
    childPath,
    clearTempFolders,
    fileSize,
    listFiles,
    mediaPath,
    newTempFolder,
    pickDocument,
    readFile,
    readRange,
    takeIn,
    TEMP_FOLDER,
    withTempFolder,
    writeFile,
} from '.';

const DIGITS = Uint8Array.of(0, 1, 2, 3, 4);

beforeEach(() => storage.wipe());

test('a range is cut short at the end of the file', async () => {
    const path = mediaPath('pdfs/a.pdf');
    await writeFile(path, DIGITS);
    expect(await readRange(path, 1, 2)).toEqual(Uint8Array.of(1, 2));
    expect(await readRange(path, 3, 9)).toEqual(Uint8Array.of(3, 4));
});

test('a failed write leaves the old file whole, and no draft', async () => {
    const path = mediaPath('photos/a.jpg');
    await writeFile(path, DIGITS);
    storage.onChange = (action) => {
        if (action === 'write') throw new Error('No space left');
    };
    await expect(writeFile(path, Uint8Array.of(9))).rejects.toThrow('No space left');
    expect(await readFile(path)).toEqual(DIGITS);
    expect(await listFiles(TEMP_FOLDER)).toEqual([]);
});

test.each(['../a', 'a/../../b', '/a', 'a//b', '.', '', 'a\\..\\b', 'a\0'])(
    '%j is no path of the library',
    (path) => {
        expect(() => mediaPath(path)).toThrow('leaves its folder');
    },
);

test("the picker's copy is moved in, and a cancelled picker gives null", async () => {
    expect(await pickDocument('*/*')).toBeNull();
    chooseDocument('My slides.pdf', DIGITS);
    const { uri } = await pickDocument('*/*');
    await takeIn(uri, mediaPath('pdfs/a.pdf'));
    expect(await readFile(mediaPath('pdfs/a.pdf'))).toEqual(DIGITS);
    expect(existsSync(fileURLToPath(uri))).toBe(false);
});

test('a document that an Android provider streams is taken in whole', async () => {
    const copy = childPath(newTempFolder(), 'backup');
    await takeIn(providedDocument(DIGITS).uri, copy);
    expect(await readFile(copy)).toEqual(DIGITS);
});

test('launch clears the temporary folders only', async () => {
    const shared = childPath(newTempFolder(), 'Essay.pdf');
    await writeFile(shared, DIGITS);
    await writeFile(mediaPath('pdfs/a.pdf'), DIGITS);
    await clearTempFolders();
    expect([await fileSize(shared), await fileSize(mediaPath('pdfs/a.pdf'))]).toEqual([null, 5]);
});

test("names with an address's special characters reach the disk and a ZIP as they are", async () => {
    const name = 'Lab [1] ^ 50%25 #2?/é 🧬.pdf';
    const zip = childPath(newTempFolder(), 'My [own] notes.zip');
    await withTempFolder(async (folder) => {
        await writeFile(childPath(folder, name), DIGITS);
        await zipFolder(folder, zip);
    });
    expect(unzipSync(await readFile(zip))).toEqual({ [name]: DIGITS });
});
