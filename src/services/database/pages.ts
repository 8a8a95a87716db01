import { sortContent, type PageContent } from '@/page/model/content';
import { pageIdOf, type Edit } from '@/page/model/edit';
import { byIndex, type Page } from '@/page/model/page';
import { runSliced } from '@/page/paint/slices';
import { read, write } from './connection';
import {
    elementRow,
    lineRow,
    pageRow,
    readElement,
    readLine,
    readPage,
    readStroke,
    strokeRow,
    type Row,
} from './pageRows';
import { ROWS_PER_READ } from './rowsPerRead';
import { batches, deleteRows, placeholders, upsertRows, type Sql } from './sql';

export interface Salvage<T> {
    readonly value: T;
    /** How many rows couldn't be read. They stay in the database as they are. */
    readonly damaged: number;
}

export async function readPages(noteId: string): Promise<Salvage<Page[]>> {
    const rows = await read((sql) =>
        sql.all<Row>('SELECT * FROM pages WHERE note_id = ?', [noteId]),
    );
    const pages = rows.flatMap((row) => readPage(row) ?? []).sort(byIndex);
    return { value: pages, damaged: rows.length - pages.length };
}

export async function listPages(noteId: string): Promise<Page[]> {
    return (await readPages(noteId)).value;
}

/** A page with what decides how it looks. `revision` rises with every save that touches it. */
export interface PageState {
    readonly page: Page;
    readonly revision: number;
    readonly keepsPdfColours: boolean;
}

export async function readPageState(pageId: string): Promise<PageState | null> {
    const row = await read((sql) =>
        sql.first<Row>(
            `SELECT pages.*, keeps_pdf_colours FROM pages
             JOIN notes ON notes.id = note_id WHERE pages.id = ?`,
            [pageId],
        ),
    );
    const page = row && readPage(row);
    if (!row || !page) return null;
    return { page, revision: Number(row.revision), keepsPdfColours: row.keeps_pdf_colours === 1 };
}

/** A page's rows of one table, in batches. Each is read while the last is being decoded. */
async function* rowsOf(table: string, columns: string, pageId: string): AsyncGenerator<Row[]> {
    const after = (position: number): Promise<Row[]> =>
        read((sql) =>
            sql.all<Row>(
                `SELECT rowid AS position, ${columns} FROM ${table}
                 WHERE page_id = ? AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_READ}`,
                [pageId, position],
            ),
        );
    for (let next: Promise<Row[]> | null = after(0); next;) {
        const rows: Row[] = await next;
        next = rows.length < ROWS_PER_READ ? null : after(Number(rows.at(-1)!.position));
        yield rows;
    }
}

const STROKE_COLUMNS =
    'id, paint_order, tool, colour_token, width, points, created_at, recording_id, audio_offset_ms';

export async function readContent(pageId: string): Promise<Salvage<PageContent>> {
    let damaged = 0;
    async function records<T>(
        source: AsyncGenerator<Row[]>,
        parse: (row: Row, pageId: string) => T | null,
    ): Promise<T[]> {
        const found: T[] = [];
        function* decode(rows: Row[]): Generator<void> {
            for (const row of rows) {
                const record = parse(row, pageId);
                if (record) found.push(record);
                else damaged++;
                yield;
            }
        }
        for await (const rows of source) await runSliced(decode(rows));
        return found;
    }
    const [strokes, elements, lines] = await Promise.all([
        records(rowsOf('strokes', STROKE_COLUMNS, pageId), readStroke),
        records(rowsOf('elements', '*', pageId), readElement),
        records(rowsOf('text_lines', '*', pageId), readLine),
    ]);
    return { value: sortContent({ strokes, elements, lines }), damaged };
}

/** A recording can be deleted while strokes that name it are still in memory. */
async function withoutLostAudio(sql: Sql, strokes: Row[]): Promise<Row[]> {
    const ids = [...new Set(strokes.flatMap((row) => row.recording_id ?? []))];
    if (ids.length === 0) return strokes;
    const kept = await sql.all<Row>(
        `SELECT id FROM recordings WHERE id IN (${placeholders(ids.length)})`,
        ids,
    );
    return strokes.map((row) =>
        kept.some(({ id }) => id === row.recording_id)
            ? row
            : { ...row, recording_id: null, audio_offset_ms: null },
    );
}

/** A note's paper is that of its first page, so that undo restores both. */
function followFirstPaper(sql: Sql, noteId: string): Promise<void> {
    return sql.run(
        `UPDATE notes SET paper_style = coalesce(
            (SELECT paper_style FROM pages WHERE note_id = notes.id ORDER BY page_index, id LIMIT 1),
            paper_style) WHERE id = ?`,
        [noteId],
    );
}

const TABLES = {
    page: 'pages',
    stroke: 'strokes',
    element: 'elements',
    line: 'text_lines',
} as const;

/** Stores a squashed edit, whole or not at all. An edit to a deleted note is dropped. */
export function saveEdit(noteId: string, edit: Edit): Promise<void> {
    const rows: Record<keyof typeof TABLES, Row[]> = {
        page: [],
        stroke: [],
        element: [],
        line: [],
    };
    const gone: Record<keyof typeof TABLES, string[]> = {
        page: [],
        stroke: [],
        element: [],
        line: [],
    };
    for (const change of edit) {
        if (!change.after) gone[change.kind].push(change.before!.id);
        else if (change.kind === 'page') rows.page.push(pageRow(change.after));
        else if (change.kind === 'stroke') rows.stroke.push(strokeRow(change.after));
        else if (change.kind === 'element') rows.element.push(elementRow(change.after));
        else rows.line.push(lineRow(change.after));
    }

    return write(async (sql) => {
        const note = await sql.first('UPDATE notes SET updated_at = ? WHERE id = ? RETURNING id', [
            Date.now(),
            noteId,
        ]);
        if (!note) return;
        rows.stroke = await withoutLostAudio(sql, rows.stroke);
        const kinds = ['page', 'stroke', 'element', 'line'] as const;
        // Pages go last, so that a line that moved off one isn't deleted with it.
        for (const kind of kinds) await upsertRows(sql, TABLES[kind], rows[kind]);
        for (const kind of [...kinds].reverse()) await deleteRows(sql, TABLES[kind], gone[kind]);
        if (rows.page.length + gone.page.length > 0) await followFirstPaper(sql, noteId);
        // By the clock, since a page that Undo brings back is a new row, with no count to go on from.
        for (const ids of batches([...new Set(edit.map(pageIdOf))])) {
            await sql.run(
                `UPDATE pages SET revision = max(revision + 1, ?)
                 WHERE id IN (${placeholders(ids.length)})`,
                [Date.now(), ...ids],
            );
        }
    });
}
