import type { StoredPath } from '@/services/files';
import { bulk } from '@/services/files/bulk';
import { read } from '../connection';
import { isMediaPath, mediaRefs, type RowFilter } from '../mediaRefs';
import type { Sql, SqlValue } from '../sql';
import { encodeBlock, type RowBlock } from './dumpFile';
import { selectedRows, type Selection } from './selection';
import { columnNames, describeTables, type Table } from './tables';

const ROWS_PER_BLOCK = 1000;

async function eachBlock(
    sql: Sql,
    table: Table,
    filter: RowFilter,
    take: (block: RowBlock) => Promise<void>,
): Promise<void> {
    const columns = columnNames(table);
    for (let after = 0; ;) {
        // NOT INDEXED keeps to one pass by rowid, where an index would sort again for each block.
        const found = await sql.all<Record<string, SqlValue> & { position: number }>(
            `SELECT rowid AS position, * FROM ${table.name} NOT INDEXED
             WHERE ${filter.where(table.name)} AND rowid > ?2 ORDER BY rowid LIMIT ${ROWS_PER_BLOCK}`,
            [...filter.params, after],
        );
        if (found.length === 0) return;
        const rows = found.map((row) => columns.map((column) => row[column] ?? null));
        await take({ table: table.name, columns, rows });
        after = found.at(-1)!.position;
    }
}

async function mediaFiles(sql: Sql, filter: RowFilter): Promise<string[]> {
    const refs = await mediaRefs(sql, filter);
    return [...new Set(refs.map((ref) => ref.path).filter(isMediaPath))];
}

/**
 * Writes a selection's rows as they are at one moment, and gives the media files that they name.
 * `onBlock` stops it by throwing.
 */
export function dumpLibrary(
    selection: Selection,
    to: StoredPath,
    onBlock: (fraction: number) => void,
): Promise<string[]> {
    return read(async (sql) => {
        const tables = await describeTables(sql);
        const filter = selectedRows(tables, selection);
        await bulk.writeInPieces(to, async (append) => {
            for (const [index, table] of tables.entries()) {
                await eachBlock(sql, table, filter, (block) => {
                    onBlock(index / tables.length);
                    return append(encodeBlock(block));
                });
            }
        });
        return mediaFiles(sql, filter);
    });
}

/** About how many bytes a selection's dump takes, and the media files that go with it. */
export function weighLibrary(selection: Selection): Promise<{ rowBytes: number; media: string[] }> {
    return read(async (sql) => {
        const filter = selectedRows(await describeTables(sql), selection);
        // The database's size, by the selection's share of the pages.
        const weight = await sql.first<{ bytes: number }>(
            `SELECT (page_count - freelist_count) * page_size
                  * (1 + (SELECT count(*) FROM pages WHERE ${filter.where('pages')}))
                  / (1 + (SELECT count(*) FROM pages)) AS bytes
             FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
            filter.params,
        );
        return { rowBytes: weight!.bytes, media: await mediaFiles(sql, filter) };
    });
}
