import * as v from 'valibot';
import { newId } from '@/page/model/ids';
import { createPage, type PageFormat, type PaperStyle } from '@/page/model/page';
import { read, write } from './connection';
import { foldText } from './fold';
import { nameSchema, TITLE_LIMIT } from './names';
import { pageRow } from './pageRows';
import type { Place } from './place';
import { currentPlace } from './sections';
import { insertRows, type Sql, type SqlValue } from './sql';

export interface Note extends Place {
    readonly id: string;
    readonly title: string;
    readonly favourite: boolean;
    readonly paperStyle: PaperStyle;
    readonly sourcePdfId: string | null;
    readonly keepsPdfColours: boolean;
    /** Where the editor left it, as JSON. */
    readonly lastView: string | null;
    readonly createdAt: number;
    readonly updatedAt: number;
    readonly lastOpenedAt: number;
    readonly firstPageId: string | null;
    readonly pageCount: number;
    /** Its notebook's cover token. */
    readonly colour: string;
}

export interface NewNote {
    readonly place: Place;
    readonly title: string;
    readonly formats: readonly PageFormat[];
    readonly sourcePdfId?: string;
}

/** Notes by a clause of the caller's own, such as `WHERE favourite ORDER BY folded`. */
export async function selectNotes(
    sql: Sql,
    clause: string,
    params: readonly SqlValue[] = [],
): Promise<Note[]> {
    const rows = await sql.all<Note>(
        `SELECT id, notebook_id AS notebookId, section_id AS sectionId, title, favourite,
                paper_style AS paperStyle, source_pdf_id AS sourcePdfId,
                keeps_pdf_colours AS keepsPdfColours, last_view AS lastView,
                created_at AS createdAt, updated_at AS updatedAt, last_opened_at AS lastOpenedAt,
                (SELECT id FROM pages WHERE note_id = notes.id ORDER BY page_index) AS firstPageId,
                (SELECT COUNT(*) FROM pages WHERE note_id = notes.id) AS pageCount,
                (SELECT colour FROM notebooks WHERE id = notes.notebook_id) AS colour
         FROM notes ${clause}`,
        params,
    );
    return rows.map((row) => ({
        ...row,
        favourite: Boolean(row.favourite),
        keepsPdfColours: Boolean(row.keepsPdfColours),
    }));
}

export async function readNote(id: string): Promise<Note | null> {
    const [note] = await read((sql) => selectNotes(sql, 'WHERE id = ?', [id]));
    return note ?? null;
}

/** Adds a note and its pages within the caller's transaction. */
export async function insertNote(sql: Sql, note: NewNote): Promise<string> {
    const { title, formats, sourcePdfId = null } = note;
    const place = await currentPlace(sql, note.place);
    const id = newId();
    const now = Date.now();
    await insertRows(sql, 'notes', [
        {
            id,
            notebook_id: place.notebookId,
            section_id: place.sectionId,
            title,
            folded: foldText(title),
            paper_style: formats[0]?.paperStyle ?? 'blank',
            source_pdf_id: sourcePdfId,
            created_at: now,
            updated_at: now,
            last_opened_at: now,
        },
    ]);
    await insertRows(
        sql,
        'pages',
        formats.map((format, index) => pageRow(createPage(id, index, format))),
    );
    return id;
}

export function createNote(note: NewNote): Promise<string> {
    return write((sql) => insertNote(sql, note));
}

function setColumns(id: string, columns: Readonly<Record<string, SqlValue>>): Promise<void> {
    const assignments = Object.keys(columns).map((column) => `${column} = ?`);
    return write((sql) =>
        sql.run(`UPDATE notes SET ${assignments.join(', ')} WHERE id = ?`, [
            ...Object.values(columns),
            id,
        ]),
    );
}

export async function renameNote(id: string, typedTitle: string): Promise<void> {
    const title = v.parse(nameSchema(TITLE_LIMIT), typedTitle);
    await setColumns(id, { title, folded: foldText(title), updated_at: Date.now() });
}

export function moveNote(id: string, place: Place): Promise<void> {
    return write(async (sql) => {
        const { notebookId, sectionId } = await currentPlace(sql, place);
        await sql.run('UPDATE notes SET notebook_id = ?, section_id = ? WHERE id = ?', [
            notebookId,
            sectionId,
            id,
        ]);
    });
}

export function setNoteFavourite(id: string, favourite: boolean): Promise<void> {
    return setColumns(id, { favourite: Number(favourite) });
}

export function setKeepsPdfColours(id: string, keeps: boolean): Promise<void> {
    return setColumns(id, { keeps_pdf_colours: Number(keeps) });
}

export function markOpened(id: string): Promise<void> {
    return setColumns(id, { last_opened_at: Date.now() });
}

export function saveLastView(id: string, view: object): Promise<void> {
    return setColumns(id, { last_view: JSON.stringify(view) });
}
