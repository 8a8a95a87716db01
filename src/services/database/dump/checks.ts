import type { Sql } from '../sql';
import { InvalidBackupError } from './dumpFile';
import type { Column, Table } from './tables';

/** Their readers set a damaged row aside, so it travels as it is and costs only itself. */
const FORGIVING_TABLES = ['pages', 'strokes', 'elements', 'text_lines'];

// The furthest that a Date reaches.
const LARGEST_NUMBER = 8.64e15;

const BROKEN_RULES = {
    'A row belongs to one that is missing': 'SELECT 1 FROM pragma_foreign_key_check',
    // Each is one deeper than its parent, which also rules out a loop.
    'The sections are not a tree': `
        SELECT 1 FROM sections AS own LEFT JOIN sections AS up ON up.id = own.parent_section_id
        WHERE own.depth <> coalesce(up.depth, 0) + 1 OR own.notebook_id <> up.notebook_id`,
    'A section has the id of a notebook': 'SELECT 1 FROM sections JOIN notebooks USING (id)',
    'A note is in a section of another notebook': `
        SELECT 1 FROM notes JOIN sections ON sections.id = section_id
        WHERE sections.notebook_id <> notes.notebook_id`,
};

function holdsWrongType({ name, type }: Column): string {
    return type === 'INTEGER' || type === 'REAL'
        ? `${name} NOT BETWEEN ${-LARGEST_NUMBER} AND ${LARGEST_NUMBER}`
        : `typeof(${name}) NOT IN ('null', lower('${type}'))`;
}

/** Refuses rows that the app could not have written, and on which its screens would fail. */
export async function checkLibrary(sql: Sql, tables: readonly Table[]): Promise<void> {
    const typeRules = tables
        .filter((table) => !FORGIVING_TABLES.includes(table.name))
        .map(({ name, columns }): [string, string] => [
            `A value in ${name} has the wrong type`,
            `SELECT 1 FROM ${name} WHERE ${columns.map(holdsWrongType).join(' OR ')}`,
        ]);
    for (const [fault, query] of [...Object.entries(BROKEN_RULES), ...typeRules]) {
        if (await sql.first(`${query} LIMIT 1`)) throw new InvalidBackupError(fault);
    }
}
