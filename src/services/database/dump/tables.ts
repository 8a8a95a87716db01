import type { Sql } from '../sql';

/** Triggers fill these from other tables, so their rows are neither dumped nor copied. */
const DERIVED_TABLES = ['day_totals', 'note_totals'];

export interface Column {
    readonly name: string;
    readonly type: string;
    /** The table whose id this column holds, if any. */
    readonly parent: string | null;
    readonly onDelete: string | null;
}

export interface Table {
    readonly name: string;
    readonly columns: readonly Column[];
}

/** The tables as the schema itself gives them, oldest first, so that none is left out of a backup. */
export async function describeTables(sql: Sql): Promise<Table[]> {
    const columns = await sql.all<Column & { owner: string }>(
        `SELECT owner.name AS owner, info.name, info.type,
                link."table" AS parent, link.on_delete AS onDelete
         FROM main.sqlite_schema AS owner
         JOIN pragma_table_info(owner.name, 'main') AS info
         LEFT JOIN pragma_foreign_key_list(owner.name, 'main') AS link ON link."from" = info.name
         WHERE owner.type = 'table' AND owner.name NOT GLOB 'sqlite_*'
         ORDER BY owner.rowid, info.cid`,
    );
    const names = [...new Set(columns.map((column) => column.owner))];
    return names
        .filter((name) => !DERIVED_TABLES.includes(name))
        .map((name) => ({
            name,
            columns: columns.filter((column) => column.owner === name),
        }));
}

export function columnNames(table: Table): string[] {
    return table.columns.map((column) => column.name);
}
