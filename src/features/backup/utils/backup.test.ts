import { readdirSync, statSync } from 'node:fs';
import * as v from 'valibot';
import { saveLastView } from '@/services/database/notes';
import { defineSetting } from '@/services/database/settings';
import { cachePath, fileSize, mediaPath, readFile, removePath, writeFile } from '@/services/files';
import { backUp, leftovers, newJob, restore } from '@test/backups';
import { disk } from '@test/database';
import { addFullNotebook, freshDevice, libraryState, query } from '@test/sampleLibrary';
import { storage } from '@test/standIns/expo-file-system';
import { shared } from '@test/standIns/expo-sharing';
import { lastBackupAt } from '../stores/lastBackup';
import { createBackup } from './createBackup';
import { CancelledError } from './Job';

const theme = defineSetting('look', v.string(), 'light');
const isPro = defineSetting('device.pro', v.boolean(), false);

const notebookNames = async () =>
    (await query('SELECT name FROM notebooks ORDER BY sort_index, name')).map((row) => row.name);

beforeEach(freshDevice);

describe('a full backup', () => {
    test('brings every row and file to a new device', async () => {
        await addFullNotebook('Biology', { strokeCount: 2100 });
        await addFullNotebook('Physics');
        await theme.set('dark');
        const before = await libraryState();
        expect(Object.keys(before.rows).filter((table) => before.rows[table].length === 0)).toEqual(
            [],
        );
        const backup = await backUp();
        expect(await leftovers()).toEqual([]);
        expect(backup.includes('Biology')).toBe(false);

        await freshDevice();
        await restore(backup);

        expect(await libraryState()).toEqual(before);
        expect(theme.get()).toBe('dark');
        expect(await leftovers()).toEqual([]);
    });

    test('stays for its receiver when it has left no room to note its date', async () => {
        disk.onStatement = (statement) => {
            if (statement.includes('INTO settings')) throw new Error('The disk is full');
        };
        const { bytes } = await createBackup(null, newJob());
        expect(statSync(shared.at(-1).path).size).toBe(bytes);
    });

    test('neither grants nor removes Pro', async () => {
        const free = await backUp();
        await isPro.set(true);
        const pro = await backUp();
        await restore(free);
        expect(isPro.get()).toBe(true);

        await freshDevice();
        await restore(pro);
        expect(isPro.get()).toBe(false);
    });

    test('takes its own library back in time, with sound files and fresh previews', async () => {
        const { files } = await addFullNotebook('Biology');
        const hashes = Object.values((await libraryState()).media).sort();
        const backup = await backUp();
        await addFullNotebook('Later');
        await query('UPDATE pages SET revision = 7');
        await writeFile(mediaPath(files.pdf), Uint8Array.of(0));
        const cachedPage = cachePath(`${files.pdf}/1.jpg`);
        await writeFile(cachedPage, Uint8Array.of(0));

        await restore(backup);

        const { rows, media } = await libraryState();
        expect(await notebookNames()).toEqual(['Biology']);
        expect(Object.values(media).sort()).toEqual(hashes);
        expect(
            Buffer.from(await readFile(mediaPath(rows.imported_pdfs[0].file_path))).toString(),
        ).toBe('The pdf of Biology');
        expect(rows.pages.map((page) => page.revision)).toEqual([8]);
        expect(await fileSize(cachedPage)).toBeNull();
    });

    test('carries damaged rows as they are, and counts a missing file', async () => {
        const { files } = await addFullNotebook('Biology');
        await query("UPDATE strokes SET points = 'not ink', tool = x'00ff' WHERE paint_order = 1");
        await query(`UPDATE elements SET payload = '{"filePath":"photos//#"}'`);
        await removePath(mediaPath(files.photo));
        await removePath(mediaPath(files.audio));
        const before = await libraryState();
        expect(await createBackup(null, newJob())).toMatchObject({ missingFiles: 1 });
        const backup = await backUp();

        await freshDevice();
        await restore(backup);

        expect(await libraryState()).toEqual(before);
    });
});

describe('choosing notebooks', () => {
    test.each(['backup', 'restore'])(
        'for a %s takes all that is theirs and nothing else',
        async (when) => {
            const { notebook } = await addFullNotebook('Biology');
            const { rows, media } = await libraryState();
            await addFullNotebook('Diary');
            const backup = await backUp(when === 'backup' ? [notebook] : null);

            await freshDevice();
            await restore(backup, { selection: when === 'restore' ? [notebook] : null });

            expect(await libraryState()).toEqual({ rows: { ...rows, focus_sessions: [] }, media });
        },
    );

    test("doesn't count as the last backup", async () => {
        await backUp([(await addFullNotebook('Biology')).notebook]);
        expect(lastBackupAt.get()).toBeNull();
        await backUp();
        expect(Date.now() - lastBackupAt.get()).toBeLessThan(60_000);
    });
});

describe('merging', () => {
    test('a library into itself makes a copy that stands on its own', async () => {
        const original = await addFullNotebook('Biology');
        const before = await libraryState();
        const backup = await backUp();

        await restore(backup, { mode: 'merge' });

        const merged = await libraryState();
        expect(merged.media).toMatchObject(before.media);
        expect(merged.rows.time_entries).toEqual(before.rows.time_entries);
        expect(merged.rows.day_totals).toEqual(before.rows.day_totals);
        expect(merged.rows.tags).toEqual(before.rows.tags);
        await query('DELETE FROM notebooks WHERE id = ?', [original.notebook]);
        const [copy, ...others] = await query(`
            SELECT notebooks.name, notebooks.folded, parent.name AS section, tags.name AS tag, pdf_texts.text,
                   imported_pdfs.file_path AS pdf, recordings.file_path AS audio,
                   payload ->> 'filePath' AS photo, count(strokes.id) AS strokes
            FROM notebooks
            JOIN notes ON notes.notebook_id = notebooks.id
            JOIN sections ON sections.id = section_id
            JOIN sections AS parent ON parent.id = sections.parent_section_id
            JOIN note_tags ON note_tags.note_id = notes.id JOIN tags ON tags.id = tag_id
            JOIN pages ON pages.note_id = notes.id AND pages.pdf_id = source_pdf_id
            JOIN imported_pdfs ON imported_pdfs.id = pages.pdf_id
            JOIN pdf_texts ON pdf_texts.pdf_id = pages.pdf_id
            JOIN elements ON elements.page_id = pages.id
            JOIN text_lines ON text_lines.page_id = pages.id
            JOIN strokes ON strokes.page_id = pages.id
            JOIN recordings ON recordings.id = recording_id
            GROUP BY notebooks.id`);
        expect(others).toEqual([]);
        expect(copy).toMatchObject({
            name: 'Biology (restored)',
            folded: 'biology (restored)',
            section: 'Term 1',
            tag: 'Biology tag',
            text: 'Prophase',
            strokes: 3,
        });
        for (const [kind, path] of Object.entries(original.files)) {
            expect(copy[kind]).not.toBe(path);
            expect(merged.media[copy[kind]]).toBe(before.media[path]);
        }
    });

    test('reopens a copy where its original was left', async () => {
        const { note, page } = await addFullNotebook('Biology');
        await addFullNotebook('Physics');
        await query("UPDATE notes SET last_view = '{damaged'");
        await saveLastView(note, { pageId: page, y: 300 });

        await restore(await backUp(), { mode: 'merge' });

        const left = await query(`
            SELECT last_view, pages.id FROM notes JOIN pages ON note_id = notes.id
            WHERE json_valid(last_view)`);
        expect(left).toHaveLength(2);
        for (const { last_view, id } of left) {
            expect(JSON.parse(last_view)).toEqual({ pageId: id, y: 300 });
        }
    });

    test("gives a row that comes without its file no hold on the library's", async () => {
        const { files } = await addFullNotebook('Biology');
        await removePath(mediaPath(files.audio));
        const backup = await backUp();
        await writeFile(mediaPath(files.audio), Uint8Array.of(1));
        const owners = () => query('SELECT 1 FROM recordings WHERE file_path = ?', [files.audio]);

        await restore(backup, { mode: 'merge' });
        expect(await owners()).toHaveLength(1);

        // With no other owner left, the device's file is better than none.
        await restore(backup);
        expect([(await owners()).length, await fileSize(mediaPath(files.audio))]).toEqual([1, 1]);
    });

    test('gives a new id to a section that has the id of a notebook', async () => {
        await addFullNotebook('Biology');
        await query("INSERT INTO sections SELECT 'twin', id, NULL, 'A', 'a', 1, 1 FROM notebooks");
        const backup = await backUp();
        await freshDevice();
        await query("INSERT INTO notebooks VALUES ('twin', 'B', 'b', 'clay', 0, 0, 0, 0)");

        await restore(backup, { mode: 'merge' });

        expect(await query("SELECT 1 FROM sections WHERE id <> 'twin'")).toHaveLength(3);
    });

    test('keeps names distinct and within their limit, joins tags and leaves settings', async () => {
        const long = '🧬'.repeat(60);
        await addFullNotebook('Biology', { tag: 'Exam' });
        await addFullNotebook(long);
        await addFullNotebook('Physics');
        await theme.set('dark');
        const backup = await backUp();
        await freshDevice();
        await addFullNotebook('BIOLOGY', { tag: 'exam' });
        await addFullNotebook('Biology (restored)');
        await addFullNotebook(long, { tag: 'Other' });

        await restore(backup, { mode: 'merge' });

        expect((await notebookNames()).slice(3).sort()).toEqual([
            'Biology (restored 2)',
            'Physics',
            `${'🧬'.repeat(49)} (restored)`,
        ]);
        expect(
            await query(
                "SELECT name, count(*) AS notes FROM tags JOIN note_tags ON tag_id = id WHERE folded = 'exam' GROUP BY id",
            ),
        ).toEqual([{ name: 'exam', notes: 2 }]);
        expect(theme.get()).toBe('light');
    });

    test('brings back a deleted notebook as it was, with its study time', async () => {
        await addFullNotebook('Biology');
        const { rows } = await libraryState();
        const backup = await backUp();
        await query('DELETE FROM notebooks');

        await restore(backup, { mode: 'merge' });

        expect((await libraryState()).rows).toMatchObject({
            notebooks: rows.notebooks,
            strokes: rows.strokes,
            time_entries: rows.time_entries,
        });
    });
});

describe('low space', () => {
    test('is warned of below 1.2 times the file, and below the real need', async () => {
        await addFullNotebook('Biology');
        await writeFile(
            mediaPath((await addFullNotebook('Physics')).files.pdf),
            new Uint8Array(500_000),
        );
        const backup = await backUp();
        const warnings = async (times, work) => {
            const onShortage = jest.fn(async () => true);
            storage.freeBytes = backup.length * times;
            await work(newJob({ onShortage }));
            return onShortage.mock.calls.length;
        };
        for (const work of [(job) => restore(backup, { job }), (job) => backUp(null, job)]) {
            expect([
                await warnings(1.19, work),
                await warnings(1.9, work),
                await warnings(4, work),
            ]).toEqual([1, 1, 0]);
        }
    });

    test('stops the work before it starts, unless the user goes on', async () => {
        const backup = await backUp();
        storage.freeBytes = 0;
        const written = [];
        storage.onChange = (action) => action === 'delete' || written.push(action);
        await expect(restore(backup)).rejects.toThrow(CancelledError);
        await expect(backUp()).rejects.toThrow(CancelledError);
        expect(written).toEqual([]);
        // Nor does the picker's copy go on taking room.
        expect(readdirSync(storage.root, { recursive: true }).join()).not.toContain('a.snbackup');
    });
});

describe('D1', () => {
    /** The library with each file's hash in place of its path, which a restore may change. */
    async function outline() {
        const { rows, media } = await libraryState();
        return JSON.stringify([
            rows.notebooks.map((row) => row.name),
            Object.values(rows).map((table) => table.length),
            [...rows.imported_pdfs, ...rows.recordings].map((row) => media[row.file_path]),
            rows.elements.map((row) => media[JSON.parse(row.payload).filePath]),
        ]);
    }

    const isWrite = (statement) =>
        !/^\s*(SELECT|WITH|ROLLBACK|DETACH|PRAGMA|CREATE)/.test(statement);

    test.each(['replace', 'merge'])(
        'a crash at any write of a %s leaves the old library or the new',
        async (mode) => {
            await addFullNotebook('Biology');
            const backup = await backUp();
            await addFullNotebook('Later');
            const old = await outline();
            let crashes = 0;

            for (; (await outline()) === old; crashes++) {
                // From the crash on nothing more is written, so no clean-up can run either.
                let writesLeft = crashes;
                const spend = () => {
                    if (writesLeft-- <= 0) throw new Error('Crashed');
                };
                storage.onChange = spend;
                disk.onStatement = (statement) => isWrite(statement) && spend();
                await restore(backup, { mode }).catch((error) =>
                    expect(error.message).toBe('Crashed'),
                );
                storage.onChange = disk.onStatement = () => {};
            }

            const interrupted = JSON.parse(await outline());
            expect(crashes).toBeGreaterThan(50);
            expect(interrupted[0]).toEqual(
                mode === 'merge' ? ['Biology', 'Later', 'Biology (restored)'] : ['Biology'],
            );
            expect(interrupted.flat()).not.toContain(null);
            expect((await query('SELECT 1 FROM strokes')).length).toBe(mode === 'merge' ? 9 : 3);
        },
        60_000,
    );

    test('cancelling at any step leaves the library as it was, and nothing behind', async () => {
        await addFullNotebook('Biology');
        const backup = await backUp();
        const before = await libraryState();
        for (const stop of [
            'decrypting',
            'unpacking',
            'checking',
            'placing',
            'collecting',
            'packing',
        ]) {
            const job = newJob({ onProgress: ({ step }) => step === stop && job.cancel() });
            const work = /collecting|^packing/.test(stop)
                ? backUp(null, job)
                : restore(backup, { job });
            await expect(work).rejects.toThrow(CancelledError);
            expect(await libraryState()).toEqual(before);
            expect(await leftovers()).toEqual([]);
        }
    });
});
