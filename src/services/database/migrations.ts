import { LIBRARY_TABLES } from './schema/library';
import { PAGE_TABLES } from './schema/pages';
import { PDF_TABLES } from './schema/pdfs';
import { RECORDING_TABLES } from './schema/recordings';
import { SETTING_TABLES } from './schema/settings';
import { STUDY_TABLES } from './schema/study';
import type { Sql } from './sql';

/** Entry N takes a library from format N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
    [SETTING_TABLES, PDF_TABLES, LIBRARY_TABLES, RECORDING_TABLES, PAGE_TABLES, STUDY_TABLES],
];

export const LIBRARY_FORMAT = MIGRATIONS.length;

export class LibraryTooNewError extends Error {}

export async function migrate(sql: Sql, target = LIBRARY_FORMAT): Promise<void> {
    const row = await sql.first<{ user_version: number }>('PRAGMA user_version');
    const format = row!.user_version;
    if (format > LIBRARY_FORMAT) throw new LibraryTooNewError(`The library has format ${format}`);
    if (format >= target) return;
    for (const script of MIGRATIONS.slice(format, target).flat()) await sql.script(script);
    await sql.script(`PRAGMA user_version = ${target}`);
}
