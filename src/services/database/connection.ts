import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { takingTurns } from '@/page/model/turns';
import { migrate } from './migrations';
import type { Sql } from './sql';

const FILE_NAME = 'library.db';

/** Ids are random, so a large change writes all over their indexes. The size is in KB. */
export const LARGE_CACHE = 'PRAGMA cache_size = -32000';

type Work<T> = (sql: Sql) => Promise<T>;

let connection: Sql | undefined;
// One connection serves the app, so work takes turns: no query lands in another's transaction.
const inTurn = takingTurns();
const writeListeners = new Set<() => void>();

export function wrap(database: SQLiteDatabase): Sql {
    const all: Sql['all'] = (statement, params = []) =>
        database.getAllAsync(statement, [...params]);
    return {
        all,
        first: async <Row>(...query: Parameters<Sql['all']>) => (await all<Row>(...query))[0],
        run: async (statement, params = []) => {
            await database.runAsync(statement, [...params]);
        },
        script: (statements) => database.execAsync(statements),
    };
}

async function transaction<T>(sql: Sql, work: Work<T>): Promise<T> {
    await sql.script('BEGIN IMMEDIATE');
    try {
        const result = await work(sql);
        await sql.script('COMMIT');
        return result;
    } catch (error) {
        // After some failures, such as a full disk, SQLite has already rolled back.
        await sql.script('ROLLBACK').catch(() => undefined);
        throw error;
    }
}

export async function openLibrary(): Promise<void> {
    const sql = wrap(await openDatabaseAsync(FILE_NAME));
    await sql.script(`PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; ${LARGE_CACHE}`);
    await transaction(sql, migrate);
    connection = sql;
}

/** Runs queries in their turn. `work` must not call `read` or `write`, which would wait for it. */
export function read<T>(work: Work<T>): Promise<T> {
    return inTurn(() => {
        if (!connection) throw new Error('The library is not open');
        return work(connection);
    });
}

/** Runs `work` in its turn as one transaction. */
export async function write<T>(work: Work<T>): Promise<T> {
    const result = await read((sql) => transaction(sql, work));
    for (const listener of writeListeners) listener();
    return result;
}

export function onWrite(listener: () => void): () => void {
    writeListeners.add(listener);
    return () => writeListeners.delete(listener);
}
