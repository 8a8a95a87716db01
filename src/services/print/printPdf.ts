import type { SkImage } from '@shopify/react-native-skia';
import type { StoredPath } from '@/services/files';
import { bulk } from '@/services/files/bulk';
import { PdfJoiner } from './PdfJoiner';
import { openPrinter } from './printer';
import type { PageSize } from './types';

export interface PrintJob<Page extends PageSize> {
    readonly title: string;
    readonly pages: readonly Page[];
    /** Its image is disposed of before the next page is drawn. */
    draw(page: Page): Promise<SkImage>;
}

/** Each batch is printed and joined while the next is drawn. */
async function printPages<Page extends PageSize>(
    pdf: PdfJoiner,
    { pages, draw }: PrintJob<Page>,
): Promise<void> {
    const printer = openPrinter();
    const batch: Page[] = [];
    let joining: Promise<void> | undefined;
    let joiningEnded: Promise<void> | undefined;
    try {
        for (const [index, page] of pages.entries()) {
            const image = await draw(page);
            await printer.add(image).finally(() => image.dispose());
            batch.push(page);
            if (!printer.isFull() && index < pages.length - 1) continue;
            await joining;
            const sizes = batch.splice(0);
            joining = printer.print().then((sheets) => pdf.add(sheets, sizes));
            joiningEnded = joining.catch(() => undefined);
        }
        await joining;
    } finally {
        await joiningEnded;
    }
}

/** Writes a PDF in which each page has its own size and is filled by its image. */
export function printPdf<Page extends PageSize>(
    path: StoredPath,
    job: PrintJob<Page>,
): Promise<void> {
    return bulk.writeInPieces(path, async (append) => {
        const pdf = new PdfJoiner(append);
        await pdf.begin();
        await printPages(pdf, job);
        await pdf.end(job.title);
    });
}
