import type { SkImage } from '@shopify/react-native-skia';
import { writeInPieces, type StoredPath } from '@/services/files';
import { PdfJoiner } from './PdfJoiner';
import { startBatch } from './printBatch';
import type { PageSize } from './types';

/** A batch crosses to a web view as one string, which has to stay at a few megabytes. */
const PAGES_PER_BATCH = 8;

export interface PrintJob<Page extends PageSize> {
    readonly title: string;
    readonly pages: readonly Page[];
    /** Its image is disposed of before the next page is drawn. */
    draw(page: Page): Promise<SkImage>;
}

/** Writes a PDF in which each page has its own size and is filled by its image. */
export function printPdf<Page extends PageSize>(
    path: StoredPath,
    { title, pages, draw }: PrintJob<Page>,
): Promise<void> {
    return writeInPieces(path, async (append) => {
        const pdf = new PdfJoiner(append);
        await pdf.begin();
        for (let first = 0; first < pages.length; first += PAGES_PER_BATCH) {
            const batchPages = pages.slice(first, first + PAGES_PER_BATCH);
            const batch = startBatch();
            for (const page of batchPages) {
                const image = await draw(page);
                await batch.add(image).finally(() => image.dispose());
            }
            await pdf.add(await batch.print(), batchPages);
        }
        await pdf.end(title);
    });
}
