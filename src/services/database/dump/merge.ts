import { foldText } from '../fold';
import { selectNotebooks } from '../notebooks';
import type { Sql } from '../sql';
import { writeWithStaged } from './staging';
import { columnNames, describeTables, type Column, type Table } from './tables';

/** The name to try for a notebook whose own is taken, on attempt 1, 2 and so on. */
export type RenameClash = (name: string, attempt: number) => string;

/** Time was only spent once, so an entry that the library has gets no second id. */
const HISTORY_TABLES = ['time_entries', 'focus_sessions'];

/** The tree knows a notebook or a section by its id alone, so no id may be in both. */
const FOLDER_TABLES = ['notebooks', 'sections'];

const ON_CONFLICT: Readonly<Record<string, string>> = {
    tags: 'ON CONFLICT DO NOTHING',
    focus_sessions: 'ON CONFLICT DO NOTHING',
    // A note that had been deleted gets its time back.
    time_entries: `ON CONFLICT (id) DO UPDATE
        SET note_id = coalesce(note_id, excluded.note_id), seconds = max(seconds, excluded.seconds)`,
};

// Made in SQL, since a merge can give new ids to a million strokes.
const RANDOM_UUID = `lower(printf('%s-%s-4%.3s-a%.3s-%s',
    hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

const NEW_IDS = `CREATE TABLE staged.new_ids (
    owner TEXT, old TEXT, new TEXT, PRIMARY KEY (owner, old)) WITHOUT ROWID`;

// A tag becomes the library's tag of the same name, whatever their ids.
const JOIN_TAGS = `
    REPLACE INTO new_ids SELECT 'tags', arriving.id, present.id
    FROM staged.tags AS arriving JOIN main.tags AS present USING (caseless)`;

// The one link that is not a column.
const FOLLOW_LAST_VIEWS = `
    UPDATE staged.notes SET last_view = coalesce(
        (SELECT json_set(last_view, '$.pageId', new) FROM new_ids
         WHERE owner = 'pages' AND old = last_view ->> 'pageId'),
        last_view)
    WHERE json_valid(last_view)`;

async function renumberClashes(sql: Sql, table: Table): Promise<void> {
    if (HISTORY_TABLES.includes(table.name) || !columnNames(table).includes('id')) return;
    const rivals = FOLDER_TABLES.includes(table.name) ? FOLDER_TABLES : [table.name];
    await sql.run(
        `INSERT INTO new_ids SELECT ?, id, ${RANDOM_UUID} FROM staged.${table.name}
         WHERE ${rivals.map((rival) => `id IN (SELECT id FROM main.${rival})`).join(' OR ')}`,
        [table.name],
    );
}

/** Puts the staged notebooks after the library's, under names that the library doesn't use. */
async function seatNotebooks(sql: Sql, renameClash: RenameClash): Promise<void> {
    const present = await selectNotebooks(sql);
    const arriving = await sql.all<{ id: string; name: string }>(
        'SELECT id, name FROM staged.notebooks ORDER BY sort_index',
    );
    const presentNames = new Set(present.map(({ name }) => foldText(name)));
    const takenNames = new Set([...present, ...arriving].map(({ name }) => foldText(name)));

    const freeName = (name: string): string => {
        let attempt = 1;
        while (takenNames.has(foldText(renameClash(name, attempt)))) attempt++;
        return renameClash(name, attempt);
    };

    for (const [index, notebook] of arriving.entries()) {
        const name = presentNames.has(foldText(notebook.name))
            ? freeName(notebook.name)
            : notebook.name;
        takenNames.add(foldText(name));
        await sql.run(
            `UPDATE staged.notebooks SET name = ?, folded = ?,
                 sort_index = ? + coalesce((SELECT max(sort_index) + 1 FROM main.notebooks), 0)
             WHERE id = ?`,
            [name, foldText(name), index, notebook.id],
        );
    }
}

function remapped(table: Table, { name, parent }: Column): string {
    const owner = name === 'id' ? table.name : parent;
    if (!owner) return name;
    return `coalesce((SELECT new FROM new_ids WHERE owner = '${owner}' AND old = ${name}), ${name})`;
}

/** Adds the staged notebooks beside the library's, all or none. Settings stay as they are. */
export function mergeStaged(renameClash: RenameClash): Promise<void> {
    return writeWithStaged(async (sql) => {
        const tables = (await describeTables(sql)).filter((table) => table.name !== 'settings');
        await sql.script(NEW_IDS);
        for (const table of tables) await renumberClashes(sql, table);
        await sql.run(JOIN_TAGS);
        await sql.run(FOLLOW_LAST_VIEWS);
        await seatNotebooks(sql, renameClash);
        for (const table of tables) {
            const values = table.columns.map((column) => remapped(table, column));
            await sql.run(
                `INSERT INTO main.${table.name} SELECT ${values.join(', ')}
                 FROM staged.${table.name} ORDER BY rowid ${ON_CONFLICT[table.name] ?? ''}`,
            );
        }
    });
}
