import * as v from 'valibot';
import type { Sql, SqlValue } from './sql';

/** A row that names a file of the media folder. `path` is null when the row is damaged. */
export interface MediaRef {
    readonly table: 'imported_pdfs' | 'recordings' | 'elements';
    readonly id: string;
    readonly path: string | null;
}

/** A condition on each table's rows, and the values that it binds. */
export interface RowFilter {
    where(table: string): string;
    readonly params: readonly SqlValue[];
}

const EVERY_ROW: RowFilter = { where: () => 'TRUE', params: [] };

const MEDIA_PATH = /^[a-z]{1,20}\/[\w-][\w.-]{0,99}$/;

/** Whether a path is as the app writes them. A row with another travels, but without a file. */
export function isMediaPath(path: string | null): path is string {
    return typeof path === 'string' && MEDIA_PATH.test(path);
}

const PhotoPayload = v.pipe(v.string(), v.parseJson(), v.object({ filePath: v.string() }));

function photoPathIn(payload: unknown): string | null {
    const parsed = v.safeParse(PhotoPayload, payload);
    return parsed.success ? parsed.output.filePath : null;
}

export async function mediaRefs(sql: Sql, { where, params } = EVERY_ROW): Promise<MediaRef[]> {
    const files = await sql.all<MediaRef>(
        `SELECT 'imported_pdfs' AS "table", id, file_path AS path
         FROM imported_pdfs WHERE ${where('imported_pdfs')}
         UNION ALL
         SELECT 'recordings', id, file_path FROM recordings WHERE ${where('recordings')}`,
        params,
    );
    // An element whose type is damaged may be a photo too.
    const images = await sql.all<{ id: string; payload: unknown }>(
        `SELECT id, payload FROM elements
         WHERE type NOT IN ('textbox', 'table', 'shape') AND ${where('elements')}`,
        params,
    );
    const photos = images.map(({ id, payload }): MediaRef => ({
        table: 'elements',
        id,
        path: photoPathIn(payload),
    }));
    return [...files, ...photos];
}

export function repointMedia(sql: Sql, { table, id }: MediaRef, path: string): Promise<void> {
    const change =
        table === 'elements' ? "payload = json_set(payload, '$.filePath', ?)" : 'file_path = ?';
    return sql.run(`UPDATE ${table} SET ${change} WHERE id = ?`, [path, id]);
}
