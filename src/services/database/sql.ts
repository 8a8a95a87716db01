export type SqlValue = string | number | Uint8Array | null;

/** The open database, inside one `read` or `write`. Values are always bound, never spliced. */
export interface Sql {
    all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
    first<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row | undefined>;
    run(statement: string, params?: readonly SqlValue[]): Promise<void>;
    script(statements: string): Promise<void>;
}

// One statement for many rows is two to four times as fast as one each.
const ROWS_PER_STATEMENT = 200;

export function placeholders(count: number): string {
    return Array(count).fill('?').join(', ');
}

export function* batches<T>(items: readonly T[]): Generator<T[]> {
    for (let at = 0; at < items.length; at += ROWS_PER_STATEMENT) {
        yield items.slice(at, at + ROWS_PER_STATEMENT);
    }
}

/** Inserts rows that share their columns. `onConflict` is the statement's ending, if any. */
export async function insertRows(
    sql: Sql,
    table: string,
    rows: readonly Readonly<Record<string, SqlValue>>[],
    onConflict = '',
): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    const tuple = `(${placeholders(columns.length)})`;
    for (const batch of batches(rows)) {
        const tuples = batch.map(() => tuple).join(', ');
        await sql.run(
            `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples} ${onConflict}`,
            batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
        );
    }
}

/** Inserts rows, or updates those whose id exists. REPLACE would delete their children. */
export function upsertRows(
    sql: Sql,
    table: string,
    rows: readonly Readonly<Record<string, SqlValue>>[],
): Promise<void> {
    const updates = Object.keys(rows[0] ?? {})
        .filter((column) => column !== 'id')
        .map((column) => `${column} = excluded.${column}`);
    return insertRows(sql, table, rows, `ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`);
}

export async function deleteRows(sql: Sql, table: string, ids: readonly string[]): Promise<void> {
    for (const batch of batches(ids)) {
        await sql.run(`DELETE FROM ${table} WHERE id IN (${placeholders(batch.length)})`, batch);
    }
}
