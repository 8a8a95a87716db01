import { cachePath, listFiles, MEDIA_FOLDER, mediaPath, removePath } from '@/services/files';
import { read } from './connection';
import { mediaRefs } from './mediaRefs';
import type { Sql } from './sql';

const PHOTO_FOLDER = 'photos/';
const UNUSED_PDF = 'NOT EXISTS (SELECT 1 FROM pages WHERE pdf_id = imported_pdfs.id)';

const holds = new Set<symbol>();

/**
 * Keeps `sweepMedia` from removing anything until the returned function is called. Hold it while
 * a file is needed that no saved row names: an import in flight, or a photo that Undo can return.
 */
export function holdMedia(): () => void {
    const hold = Symbol();
    holds.add(hold);
    return () => holds.delete(hold);
}

export async function withMediaHeld<T>(work: () => Promise<T>): Promise<T> {
    const release = holdMedia();
    try {
        return await work();
    } finally {
        release();
    }
}

async function unnamedFiles(sql: Sql, files: readonly string[]): Promise<string[]> {
    const named = new Set((await mediaRefs(sql)).map((ref) => ref.path));
    // A damaged row might name any of the photos.
    const keepsPhotos = named.has(null);
    return files.filter(
        (file) => !named.has(file) && !(keepsPhotos && file.startsWith(PHOTO_FOLDER)),
    );
}

/** Drops the PDFs that no page shows, then the media files that no row names. */
export async function sweepMedia(): Promise<void> {
    // Listed before the rows are read, so that a file stored meanwhile is not a candidate.
    const files = await listFiles(MEDIA_FOLDER);
    // Not a `write`: nothing on screen shows an unused PDF, so nothing needs to be read again.
    const strays = await read(async (sql) => {
        if (holds.size > 0) return [];
        await sql.run(`DELETE FROM imported_pdfs WHERE ${UNUSED_PDF}`);
        return unnamedFiles(sql, files);
    });
    for (const stray of strays) {
        // What is made from a media file, such as a PDF's page images, is cached under its path.
        await removePath(cachePath(stray));
        await removePath(mediaPath(stray));
    }
}
