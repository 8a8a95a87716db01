import type { SkImage } from '@shopify/react-native-skia';
import { t } from '@/i18n';
import type { Page } from '@/page/model/page';
import { nextTask } from '@/page/paint/nextTask';
import { paintPage } from '@/page/paint/painter';
import type { Subject } from '@/page/paint/survey';
import { readPages, type Salvage } from '@/services/database/pages';
import type { ItemRef } from '@/services/database/place';
import { walkNotes } from '@/services/database/tree';
import {
    childPath,
    newTempFolder,
    removePath,
    withTempFolder,
    type StoredPath,
} from '@/services/files';
import { pageAssets, readSubject, saveOpenNotes } from '@/services/pages';
import { printPdf } from '@/services/print';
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
    /** Told which notes lack a damaged part, while the export can still be cancelled. */
    onDamage(titles: string[]): Promise<void>;
}

interface NoteToPrint {
    readonly title: string;
    /** Its place in a ZIP. */
    readonly path: string;
    readonly pages: readonly Page[];
    /** Damage on a page shows only once the page is read. */
    damaged: boolean;
}

type Draw = (page: Page) => Promise<SkImage>;

function pageRefusal(title: string, page: number, cause?: unknown): ExportRefusal {
    return new ExportRefusal(t('export.pageFailed', { title, page }), { cause });
}

function stopIfCancelled({ signal }: ExportJob): void {
    if (signal.aborted) throw new Error('The export was cancelled');
}

async function listNotes(item: ItemRef): Promise<{ name: string; notes: NoteToPrint[] }> {
    const { name, notes: found } = await walkNotes(item);
    const pathOf = archivePaths(t('common.untitled'));
    const notes: NoteToPrint[] = [];
    for (const { note, folders } of found) {
        const path = `${pathOf([...folders, { id: note.id, name: note.title }])}.pdf`;
        const { value: pages, damaged } = await readPages(note.id);
        // Only damage leaves a note with no page.
        notes.push({ title: note.title, path, pages, damaged: damaged > 0 || pages.length === 0 });
    }
    return { name, notes };
}

/** Draws the notes' pages, which must be asked for in order. */
function pageDrawer(notes: readonly NoteToPrint[], job: ExportJob): Draw {
    const { palette, signal, onProgress } = job;
    const queue = notes.flatMap((note) => note.pages);
    let done = 0;
    let reading: Promise<Salvage<Subject>> | undefined;
    return async (page) => {
        await nextTask();
        stopIfCancelled(job);
        const note = notes.find(({ pages }) => pages.includes(page))!;
        try {
            const { value: subject, damaged } = await (reading ?? readSubject(page, palette));
            note.damaged ||= damaged > 0;
            // The next page's rows are read while this one is painted, and fail in their own turn.
            const next = queue[done + 1];
            reading = next && readSubject(next, palette);
            reading?.catch(() => undefined);
            const image = await paintPage(subject, pageAssets, PIXELS_PER_POINT, signal);
            onProgress({ done: ++done, total: queue.length });
            return image;
        } catch (cause) {
            throw pageRefusal(note.title, note.pages.indexOf(page) + 1, cause);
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
    const readable = notes.filter(({ pages }) => pages.length > 0);
    if (readable.length === 0) throw pageRefusal(notes[0]!.title, 1);

    const draw = pageDrawer(notes, job);
    const folder = newTempFolder();
    const file = childPath(folder, `${safeName(name, t('common.untitled'))}.${job.format}`);
    try {
        if (job.format === 'zip') await printZip(file, readable, draw);
        else
            await printPdf(file, { title: name, pages: notes.flatMap(({ pages }) => pages), draw });
        const damaged = notes.filter((note) => note.damaged);
        if (damaged.length > 0) await job.onDamage(damaged.map(({ title }) => title));
        stopIfCancelled(job);
        return file;
    } catch (error) {
        await removePath(folder);
        throw error;
    }
}
