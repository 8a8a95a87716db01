import { openTab, press, stored } from './app';

const LARGE_FILE_MS = 300_000;
const EVERY_FAILURE = 'Your library is unchanged';

/** From any tab. */
export async function openBackups(page) {
    await openTab(page, 'Settings');
    await press(page, 'Backup and restore');
}

/** Gives the finished download. */
export async function createBackup(page) {
    const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: LARGE_FILE_MS }),
        press(page, 'Create backup'),
    ]);
    await download.path();
    return download;
}

/** `file` is a path or the bytes. */
export async function chooseBackup(page, file) {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(page, 'Restore backup'),
    ]);
    const mimeType = 'application/octet-stream';
    await chooser.setFiles(
        typeof file === 'string' ? file : { name: 'a.snbackup', mimeType, buffer: file },
    );
}

/** Playwright's own waits back off to half a second, which the bench would count. */
async function untilShown(page, text) {
    const shown = await page.waitForFunction(
        (texts) => texts.find((each) => document.body.textContent.includes(each)),
        [text, EVERY_FAILURE],
        { polling: 25, timeout: LARGE_FILE_MS },
    );
    if ((await shown.jsonValue()) !== text)
        throw new Error(await page.getByRole('alert').innerText());
}

export async function replaceLibrary(page, file) {
    await chooseBackup(page, file);
    await untilShown(page, 'Replace library');
    await press(page, 'Replace library');
    await untilShown(page, 'Library restored');
}

/** The SHA-256 of every file below one of the app's folders, by its path from there. */
export const storedFiles = (page, top) =>
    page.evaluate(async (name) => {
        const hashes = {};
        const root = await navigator.storage.getDirectory();
        const folders = [['', await root.getDirectoryHandle(name, { create: true })]];
        for (const [prefix, folder] of folders) {
            for await (const entry of folder.values()) {
                if (entry.kind === 'directory') {
                    folders.push([`${prefix}${entry.name}/`, entry]);
                    continue;
                }
                const hash = await crypto.subtle.digest(
                    'SHA-256',
                    await (await entry.getFile()).arrayBuffer(),
                );
                hashes[prefix + entry.name] = Array.from(new Uint8Array(hash), (byte) =>
                    byte.toString(16).padStart(2, '0'),
                ).join('');
            }
        }
        return hashes;
    }, top);

/** Every row that belongs in a backup, and the hash of every media file. */
export async function libraryState(page) {
    const rows = {};
    for (const { name } of await stored(
        page,
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
    )) {
        const travels = name === 'settings' ? "key NOT LIKE 'device.%'" : 'TRUE';
        rows[name] = await stored(page, `SELECT * FROM ${name} WHERE ${travels} ORDER BY 1, 2`);
    }
    return { rows, media: await storedFiles(page, 'media') };
}
