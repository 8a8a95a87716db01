import { write } from './connection';
import type { ItemRef, Place } from './place';
import {
    currentPlace,
    insertSection,
    nextSlot,
    SECTION_AND_BELOW,
    selectSection,
} from './sections';
import type { Sql } from './sql';

export class MoveIntoItselfError extends Error {}

export function moveSection(id: string, place: Place): Promise<void> {
    return write(async (sql) => {
        const target = await currentPlace(sql, place);
        const inside = await sql.first(`SELECT 1 WHERE ? IN ${SECTION_AND_BELOW}`, [
            target.sectionId,
            id,
        ]);
        if (inside) throw new MoveIntoItselfError();
        const section = await selectSection(sql, id);
        if (!section) return;

        const slot = await nextSlot(sql, target);
        await sql.run(
            `UPDATE sections SET notebook_id = ?, depth = depth + ? WHERE id IN ${SECTION_AND_BELOW}`,
            [target.notebookId, slot.depth - section.depth, id],
        );
        await sql.run(`UPDATE notes SET notebook_id = ? WHERE section_id IN ${SECTION_AND_BELOW}`, [
            target.notebookId,
            id,
        ]);
        await sql.run('UPDATE sections SET parent_section_id = ?, sort_index = ? WHERE id = ?', [
            target.sectionId,
            slot.sort_index,
            id,
        ]);
    });
}

/** Turns a notebook into a section of another, with all that it holds. */
export function nestNotebook(id: string, place: Place): Promise<void> {
    return write(async (sql) => {
        const target = await currentPlace(sql, place);
        if (target.notebookId === id) throw new MoveIntoItselfError();
        const notebook = await sql.first<{ name: string }>(
            'SELECT name FROM notebooks WHERE id = ?',
            [id],
        );
        if (!notebook) return;

        const { depth } = await nextSlot(sql, target);
        const sectionId = await insertSection(sql, target, notebook.name);
        await sql.run(
            `UPDATE sections
             SET notebook_id = ?, parent_section_id = COALESCE(parent_section_id, ?),
                 depth = depth + ?
             WHERE notebook_id = ?`,
            [target.notebookId, sectionId, depth, id],
        );
        await sql.run(
            'UPDATE notes SET notebook_id = ?, section_id = COALESCE(section_id, ?) WHERE notebook_id = ?',
            [target.notebookId, sectionId, id],
        );
        await sql.run('DELETE FROM notebooks WHERE id = ?', [id]);
    });
}

// SQLite gives up on a cascade a thousand levels deep, so a branch is flattened before it goes.
const DELETIONS: Record<ItemRef['kind'], (sql: Sql, id: string) => Promise<void>> = {
    async notebook(sql, id) {
        await sql.run('UPDATE sections SET parent_section_id = NULL WHERE notebook_id = ?', [id]);
        await sql.run('DELETE FROM notebooks WHERE id = ?', [id]);
    },
    async section(sql, id) {
        await sql.run(
            `UPDATE sections SET parent_section_id = ? WHERE id IN ${SECTION_AND_BELOW}`,
            [id, id],
        );
        await sql.run('DELETE FROM sections WHERE id = ?', [id]);
    },
    note: (sql, id) => sql.run('DELETE FROM notes WHERE id = ?', [id]),
};

/** Deletes an item with all that it holds. Its files stay until the next `sweepMedia`. */
export function deleteItem({ kind, id }: ItemRef): Promise<void> {
    return write((sql) => DELETIONS[kind](sql, id));
}
