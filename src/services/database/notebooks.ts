import * as v from 'valibot';
import { newId } from '@/page/model/ids';
import type { CoverToken } from '@/theme/colours';
import { read, write } from './connection';
import { foldText } from './fold';
import { NAME_LIMIT, nameSchema } from './names';
import type { Notebook } from './folder';
import { insertRows, type Sql } from './sql';

export type { Notebook };

type NotebookRow = Pick<Notebook, 'id' | 'name' | 'colour' | 'noteCount'> & { favourite: number };

/** Every notebook in the user's order, or only the one with `onlyId`. */
export async function selectNotebooks(sql: Sql, onlyId: string | null = null): Promise<Notebook[]> {
    const rows = await sql.all<NotebookRow>(
        `SELECT id, name, colour, favourite,
                (SELECT COUNT(*) FROM notes WHERE notebook_id = notebooks.id) AS noteCount
         FROM notebooks WHERE id = COALESCE(?, id) ORDER BY sort_index, created_at`,
        [onlyId],
    );
    return rows.map((row) => ({
        ...row,
        kind: 'notebook',
        favourite: Boolean(row.favourite),
        place: { notebookId: row.id, sectionId: null },
        parentId: null,
        depth: 0,
    }));
}

export function readNotebooks(): Promise<Notebook[]> {
    return read(selectNotebooks);
}

export function createNotebook(typedName: string, colour: CoverToken): Promise<string> {
    return write(async (sql) => {
        const name = v.parse(nameSchema(NAME_LIMIT), typedName);
        const last = await sql.first<{ at: number | null }>(
            'SELECT MAX(sort_index) AS at FROM notebooks',
        );
        const id = newId();
        const now = Date.now();
        await insertRows(sql, 'notebooks', [
            {
                id,
                name,
                folded: foldText(name),
                colour,
                sort_index: (last?.at ?? -1) + 1,
                created_at: now,
                updated_at: now,
            },
        ]);
        return id;
    });
}

export function reviseNotebook(id: string, typedName: string, colour: CoverToken): Promise<void> {
    return write((sql) => {
        const name = v.parse(nameSchema(NAME_LIMIT), typedName);
        return sql.run(
            'UPDATE notebooks SET name = ?, folded = ?, colour = ?, updated_at = ? WHERE id = ?',
            [name, foldText(name), colour, Date.now(), id],
        );
    });
}

export function setNotebookFavourite(id: string, favourite: boolean): Promise<void> {
    return write((sql) =>
        sql.run('UPDATE notebooks SET favourite = ? WHERE id = ?', [Number(favourite), id]),
    );
}

/** Puts a notebook at `position` in the library's order, counted from 0. */
export function reorderNotebook(id: string, position: number): Promise<void> {
    return write(async (sql) => {
        const order = (await selectNotebooks(sql))
            .map((notebook) => notebook.id)
            .filter((other) => other !== id);
        order.splice(position, 0, id);
        for (const [index, each] of order.entries()) {
            await sql.run('UPDATE notebooks SET sort_index = ? WHERE id = ?', [index, each]);
        }
    });
}
