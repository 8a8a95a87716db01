import * as v from 'valibot';
import { newId } from '@/page/model/ids';
import { read, write } from './connection';
import { foldCase, foldText } from './fold';
import { nameSchema } from './names';

export interface Tag {
    readonly id: string;
    readonly name: string;
    readonly noteCount: number;
}

export const TAG_LIMIT = 40;

const TAG = 'id, name, (SELECT count(*) FROM note_tags WHERE tag_id = tags.id) AS noteCount';

export function listTags(): Promise<Tag[]> {
    return read((sql) => sql.all<Tag>(`SELECT ${TAG} FROM tags ORDER BY folded, name`));
}

export async function tagIdsOf(noteId: string): Promise<string[]> {
    const rows = await read((sql) =>
        sql.all<{ tag_id: string }>('SELECT tag_id FROM note_tags WHERE note_id = ?', [noteId]),
    );
    return rows.map((row) => row.tag_id);
}

/** Uses the tag that has this name in any case, or else makes it. */
export async function tagNote(noteId: string, typedName: string): Promise<void> {
    const name = v.parse(nameSchema(TAG_LIMIT), typedName);
    const caseless = foldCase(name);
    return write(async (sql) => {
        await sql.run(
            `INSERT INTO tags (id, name, caseless, folded) VALUES (?, ?, ?, ?)
             ON CONFLICT (caseless) DO NOTHING`,
            [newId(), name, caseless, foldText(name)],
        );
        await sql.run('INSERT OR IGNORE INTO note_tags SELECT ?, id FROM tags WHERE caseless = ?', [
            noteId,
            caseless,
        ]);
    });
}

export function untagNote(noteId: string, tagId: string): Promise<void> {
    return write((sql) =>
        sql.run('DELETE FROM note_tags WHERE note_id = ? AND tag_id = ?', [noteId, tagId]),
    );
}

/** Another tag that has the name already is merged into this one. */
export async function renameTag(id: string, typedName: string): Promise<'renamed' | 'merged'> {
    const name = v.parse(nameSchema(TAG_LIMIT), typedName);
    const caseless = foldCase(name);
    return write(async (sql) => {
        const clash = await sql.first<{ id: string }>(
            'SELECT id FROM tags WHERE caseless = ? AND id <> ?',
            [caseless, id],
        );
        if (clash) {
            await sql.run('UPDATE OR IGNORE note_tags SET tag_id = ? WHERE tag_id = ?', [
                id,
                clash.id,
            ]);
            await sql.run('DELETE FROM tags WHERE id = ?', [clash.id]);
        }
        await sql.run('UPDATE tags SET name = ?, caseless = ?, folded = ? WHERE id = ?', [
            name,
            caseless,
            foldText(name),
            id,
        ]);
        return clash ? 'merged' : 'renamed';
    });
}

export function deleteTag(id: string): Promise<void> {
    return write((sql) => sql.run('DELETE FROM tags WHERE id = ?', [id]));
}
