// Makes test/formats/N for the current format, by using the app in dist-e2e as a student would.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import { openApp, stored } from '../e2e/support/app';
import { createBackup, libraryState, openBackups } from '../e2e/support/backup';
import { makeFullLibrary } from '../e2e/support/fullLibrary';
import { LAUNCH_OPTIONS, serve, WINDOW } from '../e2e/support/host';

/** Every file that the page's origin stores, by path. */
async function storedBytes(page): Promise<[string, Buffer][]> {
    const files = await page.evaluate(async () => {
        const found = [];
        const folders = [['', await navigator.storage.getDirectory()]];
        for (const [prefix, folder] of folders) {
            for await (const [name, entry] of folder) {
                if (entry.kind === 'directory') folders.push([`${prefix}${name}/`, entry]);
                else
                    found.push([
                        prefix + name,
                        new Uint8Array(await (await entry.getFile()).arrayBuffer()),
                    ]);
            }
        }
        return found;
    });
    return files.map(([path, bytes]) => [path, Buffer.from(bytes)]);
}

// expo-sqlite keeps a database in a file of its pool, after a header that starts with its name.
const POOL_HEADER_BYTES = 4096;
const holdsLibrary = (bytes: Buffer) => bytes.toString('latin1', 0, 12) === '/library.db\0';

async function main() {
    const site = await serve();
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    try {
        const page = await browser.newPage({
            baseURL: site.url,
            viewport: WINDOW,
            reducedMotion: 'reduce',
        });
        await openApp(page);
        const [{ user_version: format }] = await stored(page, 'PRAGMA user_version');
        await makeFullLibrary(page);
        await openBackups(page);
        const backup = await createBackup(page);
        await page.getByText('Backup created').waitFor();

        const folder = join('test/formats', String(format));
        // Fails for a format that is already kept: what a release wrote must never change.
        mkdirSync(folder);
        const keep = (path: string, contents) => {
            mkdirSync(dirname(join(folder, path)), { recursive: true });
            writeFileSync(join(folder, path), contents);
        };
        await backup.saveAs(join(folder, 'web.snbackup'));
        const asArrays = (_key, value) => (value instanceof Uint8Array ? [...value] : value);
        keep('contents.json', JSON.stringify(await libraryState(page), asArrays));
        for (const [path, bytes] of await storedBytes(page)) {
            if (path.startsWith('media/')) keep(path, bytes);
            else if (holdsLibrary(bytes)) keep('library.db', bytes.subarray(POOL_HEADER_BYTES));
        }
        execFileSync('npx', ['prettier', '--write', folder]);
        execFileSync('npx', ['jest', 'test/formats'], {
            stdio: 'inherit',
            env: { ...process.env, KEEP_PHONE_BACKUP: '1' },
        });
    } finally {
        await browser.close();
        site.close();
    }
}

main();
