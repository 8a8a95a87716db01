import * as v from 'valibot';
import { newId } from '@/page/model/ids';
import { read, write } from './connection';
import { foldText } from './fold';
import { NAME_LIMIT, nameSchema } from './names';
import type { Place } from './place';
import { insertRows, type Sql } from './sql';

/** The ids of the section bound to its one parameter, and of every section below it. */
export const SECTION_AND_BELOW = `(
    WITH RECURSIVE below (id) AS (
        SELECT ?
        UNION SELECT sections.id FROM sections JOIN below ON parent_section_id = below.id
    )
    SELECT id FROM below
)`;

interface Section {
    readonly notebookId: string;
    readonly depth: number;
}

export function selectSection(sql: Sql, id: string): Promise<Section | undefined> {
    return sql.first('SELECT notebook_id AS notebookId, depth FROM sections WHERE id = ?', [id]);
}

export async function readSection(id: string): Promise<Section | null> {
    return (await read((sql) => selectSection(sql, id))) ?? null;
}

/** A place as it is now. A screen's copy of it may be from before its section moved. */
export async function currentPlace(sql: Sql, { notebookId, sectionId }: Place): Promise<Place> {
    const section = sectionId ? await selectSection(sql, sectionId) : undefined;
    return { notebookId: section?.notebookId ?? notebookId, sectionId };
}

/** The depth and sort index of a section that is added at the end of `place`. */
export async function nextSlot(
    sql: Sql,
    { notebookId, sectionId }: Place,
): Promise<{ depth: number; sort_index: number }> {
    const slot = await sql.first<{ depth: number; sort_index: number }>(
        `SELECT COALESCE((SELECT depth FROM sections WHERE id = ?), 0) + 1 AS depth,
                COALESCE(MAX(sort_index), -1) + 1 AS sort_index
         FROM sections WHERE notebook_id = ? AND parent_section_id IS ?`,
        [sectionId, notebookId, sectionId],
    );
    return slot!;
}

export async function insertSection(sql: Sql, place: Place, name: string): Promise<string> {
    const id = newId();
    await insertRows(sql, 'sections', [
        {
            id,
            notebook_id: place.notebookId,
            parent_section_id: place.sectionId,
            name,
            folded: foldText(name),
            ...(await nextSlot(sql, place)),
        },
    ]);
    return id;
}

export function createSection(place: Place, name: string): Promise<string> {
    return write(async (sql) =>
        insertSection(sql, await currentPlace(sql, place), v.parse(nameSchema(NAME_LIMIT), name)),
    );
}

export function renameSection(id: string, typedName: string): Promise<void> {
    return write((sql) => {
        const name = v.parse(nameSchema(NAME_LIMIT), typedName);
        return sql.run('UPDATE sections SET name = ?, folded = ? WHERE id = ?', [
            name,
            foldText(name),
            id,
        ]);
    });
}
