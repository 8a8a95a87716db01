import type { Page } from '@/page/model/page';
import type { Points } from '@/page/model/points';
import { snapToWords, type Band } from '@/page/tools/snapToWords';
import { loadWords } from '@/services/pdf';
import { snapsToText } from '../stores/snapsToText';

/** A page's words are read when it is shown. If they are still not in, the pen doesn't wait. */
const LONGEST_WAIT_MS = 400;

/** The straight band for a highlight along a line of a PDF's text. Null leaves it freehand. */
export async function snapToPrint(page: Page, points: Points): Promise<Band | null> {
    if (!page.pdfPageRef || !snapsToText.get()) return null;
    const late = new Promise<[]>((resolve) => setTimeout(resolve, LONGEST_WAIT_MS, []));
    return snapToWords(points, await Promise.race([loadWords(page), late]));
}
