// Imported PDFs in a fresh library, by the app's own steps.
import { webView } from './phoneEngine';
import { storeAsNote } from '@/features/pdf/utils/storeImport';
import { boundsOfSize } from '@/page/model/geometry';
import { read } from '@/services/database/connection';
import { createNotebook } from '@/services/database/notebooks';
import { readPage } from '@/services/database/pageRows';
import { loadPrint, takeInPdf } from '@/services/pdf';
import { freshLibrary } from '../database';
import { chooseDocument } from '../standIns/expo-document-picker';
import { storage } from '../standIns/expo-file-system';

export { webView };

export const shelf = { place: null };

export async function freshShelf() {
    storage.wipe();
    webView.reset();
    await freshLibrary();
    shelf.place = { notebookId: await createNotebook('Biology', 'clay'), sectionId: null };
}

export const rowsOf = (table) => read((sql) => sql.all(`SELECT * FROM ${table}`));

export const examine = (bytes) =>
    takeInPdf(chooseDocument('Cells.pdf', bytes), new AbortController().signal, () => {});

/** Imports a file, or its first `count` pages, as a note, and gives its pages. */
export async function importPages(bytes, count) {
    const pdf = await examine(bytes);
    const noteId = await storeAsNote(pdf, { from: 1, to: count ?? pdf.pageCount }, shelf.place);
    return (await rowsOf('pages')).map(readPage).filter((page) => page.noteId === noteId);
}

/** A page's print, and its colour at a place in points. */
export async function printOf(page, scale = 1, region = boundsOfSize(page)) {
    const lease = await loadPrint(page, { region, scale });
    const patches = lease.value.map(({ image, bounds }) => ({
        bounds,
        width: image.width(),
        height: image.height(),
        data: image.readPixels(),
    }));
    lease.release();
    const colourAt = (x, y) => {
        const { bounds, width, data } = patches.find(
            ({ bounds }) => x < bounds.right && y < bounds.bottom,
        );
        const at =
            Math.floor((y - bounds.top) * scale) * width + Math.floor((x - bounds.left) * scale);
        return [...data.subarray(at * 4, at * 4 + 3)];
    };
    /** The smallest box, in points, around what is not white within `box`. Null if all is. */
    const markedIn = ([left, top, right, bottom]) => {
        const [xs, ys] = [new Set(), new Set()];
        for (let y = top; y < bottom; y++) {
            for (let x = left; x < right; x++) {
                if (Math.min(...colourAt(x, y)) > 160) continue;
                xs.add(x);
                ys.add(y);
            }
        }
        if (xs.size === 0) return null;
        return [Math.min(...xs), Math.min(...ys), Math.max(...xs) + 1, Math.max(...ys) + 1];
    };
    return { patches, colourAt, markedIn };
}
