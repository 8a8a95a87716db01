import type { Page } from '@/page/model/page';
import type { PrintedWord } from '@/page/tools/snapToWords';
import { filePathOf, rasteriser } from './sharedRasteriser';

const PAGES_KEPT = 8;

/** Oldest first. */
const wordsByPage = new Map<string, Promise<PrintedWord[]>>();

async function readWords(page: Page): Promise<PrintedWord[]> {
    const { pageNumber } = page.pdfPageRef!;
    const size = { width: page.width, height: page.height };
    return rasteriser.run(
        await filePathOf(page),
        { kind: 'words', pageNumber, size },
        { urgency: 'now' },
    );
}

/** The words of a PDF page. None where it is a scan, or can't be read just now. */
export function loadWords(page: Page): Promise<PrintedWord[]> {
    const known = wordsByPage.get(page.id);
    if (known) return known;
    const words = readWords(page).catch(() => {
        wordsByPage.delete(page.id);
        return [];
    });
    wordsByPage.set(page.id, words);
    for (const id of [...wordsByPage.keys()].slice(0, -PAGES_KEPT)) wordsByPage.delete(id);
    return words;
}
