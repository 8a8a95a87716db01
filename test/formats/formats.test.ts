// Each folder here holds what a released format wrote. scripts/keepFormat.ts makes one.
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import { openLibrary } from '@/services/database/connection';
import { LIBRARY_FORMAT } from '@/services/database/migrations';
import { readElement, readLine, readPage, readStroke } from '@/services/database/pageRows';
import { searchLibrary } from '@/services/database/search';
import { walkNotes } from '@/services/database/tree';
import { backUp, restore } from '../backups';
import { disk } from '../database';
import { freshDevice, libraryState } from '../sampleLibrary';
import { Paths } from '../standIns/expo-file-system';

const FORMATS = Array.from({ length: LIBRARY_FORMAT }, (_, index) => index + 1);

beforeEach(freshDevice);

describe.each(FORMATS)('D4: format %i', (format) => {
    const kept = (name) => join(__dirname, String(format), name);

    async function expectAllOfIt() {
        const contents = JSON.parse(readFileSync(kept('contents.json'), 'utf8'));
        const { rows, media } = await libraryState();
        expect(media).toEqual(contents.media);
        for (const [table, keptRows] of Object.entries(contents.rows)) {
            const expected = keptRows.map((row) =>
                expect.objectContaining(
                    row.points ? { ...row, points: Uint8Array.from(row.points) } : row,
                ),
            );
            expect(rows[table]).toEqual(expect.arrayContaining(expected));
        }

        // The rows must also still mean what they did.
        const { notes } = await walkNotes({ kind: 'notebook', id: rows.notebooks[0].id });
        expect(
            notes
                .map(({ folders, note }) =>
                    [...folders.map(({ name }) => name), note.title].join('/'),
                )
                .sort(),
        ).toEqual(['Slides', 'Term 1/Cells/Untitled']);
        expect(rows.pages.map((row) => readPage(row).pdfPageRef?.pageNumber).sort()).toEqual([
            1,
            2,
            undefined,
        ]);
        const [pen, highlight] = rows.strokes.map((row) => readStroke(row, row.page_id));
        expect([pen.tool, highlight.tool]).toEqual(['pen', 'highlighter']);
        expect(pen.audio.recordingId).toBe(rows.recordings[0].id);
        const [x, y] = [0, 1].map((axis) => pen.points.at(axis - 3) - pen.points[axis]);
        expect(x / y).toBeCloseTo(300 / 20, 0);
        expect(rows.elements.map((row) => readElement(row, row.page_id).type).sort()).toEqual([
            'image',
            'shape',
            'table',
            'textbox',
        ]);
        expect(rows.text_lines.map((row) => readLine(row, row.page_id).text)).toEqual(['Mitosis']);
        for (const word of ['mitosis', 'prophase', 'exam']) {
            expect(JSON.stringify(await searchLibrary([word], []))).toContain('Untitled');
        }
    }

    test('its library opens', async () => {
        const { Database } = await initSqlJs();
        disk.files.set(
            'library.db',
            new Database(new Uint8Array(readFileSync(kept('library.db')))),
        );
        cpSync(kept('media'), join(Paths.document.path, 'media'), { recursive: true });
        await openLibrary();
        await expectAllOfIt();
        if (process.env.KEEP_PHONE_BACKUP && format === LIBRARY_FORMAT) {
            writeFileSync(kept('phone.snbackup'), await backUp());
        }
    });

    test.each(['web', 'phone'])('its %s backup restores', async (platform) => {
        await restore(readFileSync(kept(`${platform}.snbackup`)));
        await expectAllOfIt();
    });
});
