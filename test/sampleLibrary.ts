import { createHash, randomUUID } from 'node:crypto';
import { packPoints } from '@/page/model/points';
import { read, write } from '@/services/database/connection';
import { foldCase, foldText } from '@/services/database/fold';
import { insertRows } from '@/services/database/sql';
import { listFiles, MEDIA_FOLDER, mediaPath, readFile, writeFile } from '@/services/files';
import { freshLibrary } from './database';
import { storage } from './standIns/expo-file-system';

const MOMENT = Date.UTC(2026, 2, 14, 9, 26, 53, 589);

/** An empty library and an empty disk, as after a reinstall. */
export async function freshDevice() {
    storage.wipe();
    await freshLibrary();
}

/** Adds a notebook with a row in every table and a file of every kind. Gives its ids and paths. */
export async function addFullNotebook(name, { tag = `${name} tag`, strokeCount = 3 } = {}) {
    const [notebook, outer, inner, note, page, pdf, recording, tagId] = Array.from(
        { length: 8 },
        () => randomUUID(),
    );
    const files = {
        pdf: `pdfs/${pdf}.pdf`,
        photo: `photos/${randomUUID()}.jpg`,
        audio: `audio/${recording}.m4a`,
    };
    for (const [kind, path] of Object.entries(files)) {
        await writeFile(mediaPath(path), new TextEncoder().encode(`The ${kind} of ${name}`));
    }
    const named = (column, text) => ({ [column]: text, folded: foldText(text) });
    const dates = { created_at: MOMENT, updated_at: MOMENT };
    const frame = { page_id: page, x: 0.1 + 0.2, y: 1 / 3, w: 100, h: 50, z: 1 };
    const rows = {
        imported_pdfs: [{ id: pdf, file_name: 'Slides.pdf', page_count: 1, file_path: files.pdf }],
        pdf_texts: [{ pdf_id: pdf, pdf_page: 1, ...named('text', 'Prophase') }],
        notebooks: [
            { id: notebook, ...named('name', name), colour: 'blue', sort_index: 0, ...dates },
        ],
        sections: [
            { id: outer, parent_section_id: null, ...named('name', 'Term 1'), depth: 1 },
            { id: inner, parent_section_id: outer, ...named('name', '細胞 🧬'), depth: 2 },
        ].map((section) => ({ ...section, notebook_id: notebook, sort_index: 0 })),
        notes: [
            {
                id: note,
                notebook_id: notebook,
                section_id: inner,
                ...named('title', `'); DROP TABLE notes; --`),
                paper_style: 'ruled',
                source_pdf_id: pdf,
                last_opened_at: MOMENT,
                ...dates,
            },
        ],
        recordings: [
            {
                id: recording,
                note_id: note,
                file_path: files.audio,
                started_at: MOMENT,
                duration_ms: 61_000,
                state: 'saved',
            },
        ],
        pages: [
            {
                id: page,
                note_id: note,
                page_index: 0,
                paper_style: 'blank',
                pdf_id: pdf,
                pdf_page: 1,
                width: 595.276,
                height: 841.89,
            },
        ],
        strokes: Array.from({ length: strokeCount }, (_, order) => ({
            id: randomUUID(),
            page_id: page,
            paint_order: order,
            tool: 'pen',
            colour_token: 'ink-dark',
            width: 1.6,
            points: packPoints([order % 500, 10, 0.5, 40, order % 800, 1]),
            created_at: MOMENT,
            recording_id: recording,
            audio_offset_ms: order,
        })),
        elements: [
            {
                id: randomUUID(),
                type: 'image',
                ...frame,
                payload: JSON.stringify({ filePath: files.photo }),
                ...named('text', ''),
            },
        ],
        text_lines: [
            {
                id: randomUUID(),
                page_id: page,
                line_order: 0.5,
                ...named('text', 'Mitosis\n"é"\\'),
                style: 'h1',
                align: 'left',
                colour_token: 'ink-dark',
            },
        ],
        tags: [{ id: tagId, caseless: foldCase(tag), ...named('name', tag) }],
        note_tags: [{ note_id: note, tag_id: tagId }],
        time_entries: [
            {
                id: randomUUID(),
                note_id: note,
                kind: 'edit',
                start: MOMENT,
                day: '2026-03-14',
                seconds: 180,
            },
        ],
        focus_sessions: [
            { id: randomUUID(), planned_min: 25, actual_sec: 1500, completed: 1, ended_at: MOMENT },
        ],
    };
    await write(async (sql) => {
        for (const [table, list] of Object.entries(rows)) await insertRows(sql, table, list);
    });
    return { notebook, note, page, pdf, recording, files };
}

export const query = (statement, params = []) => read((sql) => sql.all(statement, params));

/** Every row of every table, and the hash of every media file. */
export async function libraryState() {
    const rows = {};
    for (const { name } of await query("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
        rows[name] = await query(`SELECT * FROM ${name}`);
    }
    const media = {};
    for (const file of await listFiles(MEDIA_FOLDER)) {
        media[file] = createHash('sha256')
            .update(await readFile(mediaPath(file)))
            .digest('hex');
    }
    return { rows, media };
}
