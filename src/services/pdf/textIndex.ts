import { onWrite } from '@/services/database/connection';
import { pagesWithoutText, storePdfTexts } from '@/services/database/pdfs';
import { isFault } from './PdfError';
import { rasteriser } from './sharedRasteriser';

/** Few enough that a page to be drawn doesn't wait long behind them. */
const PAGES_A_JOB = 4;
const PAGES_A_WRITE = 48;
/** Longer than the gap between saves in steady writing, so that the work starts in a pause. */
const QUIET_MS = 2500;

async function textsOf(filePath: string, pageNumbers: readonly number[]): Promise<string[]> {
    try {
        return await rasteriser.run(filePath, { kind: 'text', pageNumbers }, { urgency: 'idle' });
    } catch (error) {
        if (!isFault(error, 'pageDamaged', 'damaged', 'hung', 'crashed')) throw error;
        // A page that can't be read has no text, and costs its neighbours nothing.
        if (pageNumbers.length === 1) return [''];
        const texts: string[] = [];
        for (const pageNumber of pageNumbers)
            texts.push(...(await textsOf(filePath, [pageNumber])));
        return texts;
    }
}

async function indexFile(pdfId: string, filePath: string, pageNumbers: number[]): Promise<void> {
    for (let at = 0; at < pageNumbers.length; at += PAGES_A_WRITE) {
        const batch = pageNumbers.slice(at, at + PAGES_A_WRITE);
        const texts: string[] = [];
        while (texts.length < batch.length) {
            const next = batch.slice(texts.length, texts.length + PAGES_A_JOB);
            texts.push(...(await textsOf(filePath, next)));
        }
        await storePdfTexts(
            pdfId,
            batch.map((pageNumber, i) => ({ pageNumber, text: texts[i]! })),
        );
    }
}

let indexing: Promise<void> = Promise.resolve();

/** Stores, for Search, the text of each imported page that lacks it. Never rejects. */
export function indexPdfTexts(): Promise<void> {
    const index = async (): Promise<void> => {
        for (const { pdfId, filePath, pageNumbers } of await pagesWithoutText()) {
            // Whatever fails is still without text at the next pass.
            await indexFile(pdfId, filePath, pageNumbers).catch(() => undefined);
        }
    };
    return (indexing = indexing.then(index).catch(() => undefined));
}

/** Catches up after a launch, a restore or inserted pages. Returns the function that stops it. */
export function keepPdfTextsIndexed(): () => void {
    let timer = setTimeout(indexPdfTexts, QUIET_MS);
    const unsubscribe = onWrite(() => {
        clearTimeout(timer);
        timer = setTimeout(indexPdfTexts, QUIET_MS);
    });
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
}
