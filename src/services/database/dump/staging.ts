import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { StoredPath } from '@/services/files';
import { LARGE_CACHE, read, wrap, write } from '../connection';
import { isMediaPath, mediaRefs, repointMedia } from '../mediaRefs';
import { migrate } from '../migrations';
import { selectNotebooks, type Notebook } from '../notebooks';
import { insertRows, type Sql } from '../sql';
import { checkLibrary } from './checks';
import { InvalidBackupError, readBlocks, type RowBlock } from './dumpFile';
import { selectedRows, type Selection } from './selection';
import { columnNames, describeTables, type Table } from './tables';

// A backup's rows wait in a database of their own, made by this app's migrations.
const FILE_NAME = 'restoring.db';

async function withStaged<T>(work: (sql: Sql, path: string) => Promise<T>): Promise<T> {
    const database = await openDatabaseAsync(FILE_NAME);
    try {
        const sql = wrap(database);
        // After any failure this database is thrown away, so it needs no journal.
        await sql.script(
            'PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA foreign_keys = OFF',
        );
        return await work(sql, database.databasePath);
    } finally {
        await database.closeAsync();
    }
}

/** Also for launch, in case the app was stopped in the middle of a restore. */
export async function discardStaged(): Promise<void> {
    // Phones refuse to delete a database that isn't there.
    await deleteDatabaseAsync(FILE_NAME).catch(() => undefined);
}

async function insertBlock(sql: Sql, tables: readonly Table[], block: RowBlock): Promise<void> {
    // Only the schema's own names reach a statement.
    const table = tables.find(({ name }) => name === block.table);
    const columns = table ? columnNames(table) : [];
    if (!table || JSON.stringify(columns) !== JSON.stringify(block.columns)) {
        throw new InvalidBackupError('A table or column is unknown');
    }
    const rows = block.rows.map((cells) =>
        Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? null])),
    );
    await insertRows(sql, table.name, rows).catch((error: unknown) => {
        throw /constraint/i.test(String(error)) ? new InvalidBackupError(String(error)) : error;
    });
}

/** Clears optional links to rows that a selection left behind, as deleting those would have. */
async function dropLooseLinks(sql: Sql, tables: readonly Table[]): Promise<void> {
    for (const table of tables) {
        for (const { name, parent, onDelete } of table.columns) {
            if (onDelete !== 'SET NULL') continue;
            await sql.run(
                `UPDATE ${table.name} SET ${name} = NULL
                 WHERE ${name} IS NOT NULL AND ${name} NOT IN (SELECT id FROM ${parent})`,
            );
        }
    }
}

/** Builds a library from a dump of any released format, brings it up to date and checks it. */
export async function stageLibrary(
    dump: StoredPath,
    format: number,
    onBlock: (fraction: number) => void,
): Promise<Notebook[]> {
    await discardStaged();
    return withStaged(async (sql) => {
        await sql.script(`${LARGE_CACHE}; BEGIN`);
        await migrate(sql, format);
        const dumpedTables = await describeTables(sql);
        await readBlocks(dump, async (block, fraction) => {
            await insertBlock(sql, dumpedTables, block);
            onBlock(fraction);
        });
        await migrate(sql);
        const tables = await describeTables(sql);
        await dropLooseLinks(sql, tables);
        await checkLibrary(sql, tables);
        await sql.script('COMMIT');
        return selectNotebooks(sql);
    });
}

/** Leaves only the rows that travel with a selection. */
export function narrowStaged(selection: Selection): Promise<void> {
    return withStaged(async (sql) => {
        const tables = await describeTables(sql);
        const { where, params } = selectedRows(tables, selection);
        for (const { name } of tables) {
            await sql.run(`DELETE FROM ${name} WHERE ${where(name)} IS NOT TRUE`, params);
        }
        await dropLooseLinks(sql, tables);
    });
}

/** Asks `place` where each media file goes, once a file, points the rows there and gives the answers. */
export function placeStagedMedia(place: (path: string) => string): Promise<Map<string, string>> {
    return withStaged(async (sql) => {
        const places = new Map<string, string>();
        for (const ref of await mediaRefs(sql)) {
            if (!isMediaPath(ref.path)) continue;
            const path = places.get(ref.path) ?? place(ref.path);
            places.set(ref.path, path);
            if (path !== ref.path) await repointMedia(sql, ref, path);
        }
        return places;
    });
}

/** Runs `work` as one transaction on the library, in which the staged one is `staged`. */
export async function writeWithStaged(work: (sql: Sql) => Promise<void>): Promise<void> {
    const path = await withStaged(async (_sql, at) => at);
    await read((sql) => sql.run('ATTACH ? AS staged', [path]));
    try {
        // With no journal of its own, the staged database takes no part in the commit.
        await read((sql) => sql.script('PRAGMA staged.journal_mode = OFF'));
        await write(async (sql) => {
            await sql.script('PRAGMA defer_foreign_keys = ON');
            await work(sql);
        });
    } finally {
        await read((sql) => sql.script('DETACH staged'));
    }
}
