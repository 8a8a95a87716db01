import { boundsOfSize } from '@/page/model/geometry';
import type { Page } from '@/page/model/page';
import { pdfPageAfter } from '@/services/database/pdfs';
import { prepareCut } from './cutImages';
import { cutsCovering } from './cuts';
import { loadWords } from './words';

const PAGES_FOLLOWED = 3;
/** Beyond this many pixels across, the reader has zoomed in on a detail and is not reading on. */
const WIDEST_READING = 3200;

/** By page and scale, oldest first. */
const followed = new Map<string, AbortController>();

async function prepareNext(page: Page, scale: number, signal: AbortSignal): Promise<void> {
    const next = await pdfPageAfter(page);
    if (!next || Math.max(next.width, next.height / 2) * scale > WIDEST_READING) return;
    for (const cut of cutsCovering(next, boundsOfSize(next), scale))
        await prepareCut(next, cut, signal);
}

/** Readies what a page on screen will need: its words for a highlight, and the page after it. */
export function lookAhead(page: Page, scale: number): void {
    const key = `${page.id}@${scale}`;
    if (followed.has(key)) return;
    const leaving = new AbortController();
    followed.set(key, leaving);
    for (const [oldKey, old] of [...followed].slice(0, -PAGES_FOLLOWED)) {
        old.abort();
        followed.delete(oldKey);
    }
    void loadWords(page);
    // A page that fails says so when it comes into view.
    prepareNext(page, scale, leaving.signal).catch(() => undefined);
}
