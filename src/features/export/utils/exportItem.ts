import type { SkImage } from '@shopify/react-native-skia';
import { t } from '@/i18n';
import type { Page } from '@/page/model/page';
import { listPages } from '@/services/database/pages';
import type { ItemRef } from '@/services/database/place';
import { walkNotes } from '@/services/database/tree';
import {
    childPath,
    newTempFolder,
    removePath,
    withTempFolder,
    type StoredPath,
} from '@/services/files';
import { renderPage, saveOpenNotes } from '@/services/pages';
import { printPdf } from '@/services/print';
import { nextTask } from '@/page/paint/nextTask';
import { zipFolder } from '@/services/zip';
import type { PagePalette } from '@/theme/pagePalette';
import { archivePaths, safeName } from './fileNames';
import { ExportRefusal, type ExportFormat, type ExportProgress } from './formats';

const PIXELS_PER_POINT = 200 / 72;

export interface ExportJob {
    readonly item: ItemRef;
    readonly format: ExportFormat;
    readonly palette: PagePalette;
    readonly signal: AbortSignal;
    onProgress(progress: ExportProgress): void;
}

interface NoteToPrint {
    readonly title: string;
    /** Its place in a ZIP. */
    readonly path: string;
    readonly pages: readonly Page[];
}

type Draw = (page: Page) => Promise<SkImage>;

async function listNotes(item: ItemRef): Promise<{ name: string; notes: NoteToPrint[] }> {
    const { name, notes: found } = await walkNotes(item);
    const pathOf = archivePaths(t('common.untitled'));
    const notes: NoteToPrint[] = [];
    for (const { note, folders } of found) {
        const path = `${pathOf([...folders, { id: note.id, name: note.title }])}.pdf`;
        notes.push({ title: note.title, path, pages: await listPages(note.id) });
    }
    return { name, notes };
}

function pageDrawer(notes: readonly NoteToPrint[], job: ExportJob): Draw {
    const { palette, signal, onProgress } = job;
    const total = notes.reduce((sum, note) => sum + note.pages.length, 0);
    let done = 0;
    return async (page) => {
        await nextTask();
        if (signal.aborted) throw new Error('The export was cancelled');
        try {
            const image = await renderPage(page, { palette, scale: PIXELS_PER_POINT, signal });
            onProgress({ done: ++done, total });
            return image;
        } catch (cause) {
            const { title, pages } = notes.find((note) => note.pages.includes(page))!;
            const where = { title, page: pages.indexOf(page) + 1 };
            throw new ExportRefusal(t('export.pageFailed', where), { cause });
        }
    };
}

function printZip(file: StoredPath, notes: readonly NoteToPrint[], draw: Draw): Promise<void> {
    return withTempFolder(async (folder) => {
        for (const { path, title, pages } of notes) {
            await printPdf(childPath(folder, path), { title, pages, draw });
        }
        await zipFolder(folder, file);
    });
}

/** Makes the file, in a temporary folder. A failure or a cancel leaves nothing behind. */
export async function exportItem(job: ExportJob): Promise<StoredPath> {
    await saveOpenNotes();
    const { name, notes } = await listNotes(job.item);
    if (notes.length === 0) throw new ExportRefusal(t('export.empty'));

    const draw = pageDrawer(notes, job);
    const folder = newTempFolder();
    const file = childPath(folder, `${safeName(name, t('common.untitled'))}.${job.format}`);
    try {
        if (job.format === 'zip') await printZip(file, notes, draw);
        else
            await printPdf(file, { title: name, pages: notes.flatMap(({ pages }) => pages), draw });
        return file;
    } catch (error) {
        await removePath(folder);
        throw error;
    }
}
