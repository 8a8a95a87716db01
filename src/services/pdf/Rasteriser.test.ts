import { examine, freshShelf, importPages, printOf, rowsOf, webView } from '@test/pdf/library';
import { numberedPdf, numberShown } from '@test/pdf/fixtures';
import { boundsOfSize } from '@/page/model/geometry';
import { MEDIA_FOLDER, removePath } from '@/services/files';
import { indexPdfTexts, loadPrint } from '.';
import { useBridge } from './link/startLink';
import { PATIENCE_SECONDS } from './watchdog';

const NEVER = new Promise(() => {});
const numberOn = async (page, scale = 0.5) => numberShown((await printOf(page, scale)).colourAt);

let pages;
beforeEach(async () => {
    await freshShelf();
    pages = await importPages(await numberedPdf(3));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] });
});
afterEach(() => jest.useRealTimers());

/** Lets the clock run, a tenth of a second at a time, until `work` has ended. */
async function inTime(work) {
    let ended = false;
    const outcome = work.catch((error) => error.message).finally(() => (ended = true));
    while (!ended) await jest.advanceTimersByTimeAsync(100);
    return outcome;
}

test('a page that hangs the engine costs only that page, once, and says so', async () => {
    const { starts } = webView;
    webView.intercept = ({ job }) => (job?.pageNumber === 2 ? NEVER : undefined);
    const outcomes = await inTime(
        Promise.all(pages.map((page) => numberOn(page).catch((error) => error.message))),
    );
    expect(outcomes).toEqual([1, 'This page of the PDF takes too long to draw.', 3]);

    await expect(numberOn(pages[1], 1)).rejects.toThrow('takes too long');
    expect(webView.starts).toBe(starts + 1);
});

test('scrolling away from a page that hangs frees the engine soon, and does not condemn the page', async () => {
    webView.intercept = ({ job }) => (job?.pageNumber === 2 ? NEVER : undefined);
    const scrolling = new AbortController();
    const request = { region: boundsOfSize(pages[1]), scale: 1, signal: scrolling.signal };
    loadPrint(pages[1], request).catch(() => {});
    await jest.advanceTimersByTimeAsync(500);
    scrolling.abort();
    await jest.advanceTimersByTimeAsync(3000);
    expect(webView.requests.at(-1).job.pageNumber).toBe(2);
    expect(useBridge.getState().link).toBeNull();

    webView.reset();
    expect(await inTime(numberOn(pages[1]))).toBe(2);
});

test('a slow page is not taken for a hung one', async () => {
    let release;
    webView.intercept = () => new Promise((resolve) => (release = resolve));
    const drawing = numberOn(pages[0]);
    await jest.advanceTimersByTimeAsync((PATIENCE_SECONDS - 2) * 1000);
    webView.reset();
    release({ type: 'needs', ranges: [], fonts: [] });
    expect(await inTime(drawing)).toBe(1);
});

test('a page that crashes the engine loses its picture and its text, and its neighbours neither', async () => {
    const isFatal = (job) => job?.pageNumber === 2 || job?.pageNumbers?.includes(2);
    webView.intercept = ({ job }) => (isFatal(job) ? { type: 'crashed' } : undefined);
    expect(await inTime(numberOn(pages[1]))).toMatch('too complex or too damaged');
    expect(await inTime(numberOn(pages[2]))).toBe(3);
    await inTime(indexPdfTexts());
    expect((await rowsOf('pdf_texts')).map((row) => row.text.slice(0, 6))).toEqual([
        'Page 1',
        '',
        'Page 3',
    ]);
});

test('a web view that the system ends, at rest or at work, costs nothing', async () => {
    useBridge.getState().link.lose();
    expect(await inTime(numberOn(pages[0]))).toBe(1);

    webView.intercept = () => {
        webView.reset();
        void useBridge.getState().link.exchange(null);
        return NEVER;
    };
    expect(await inTime(numberOn(pages[1]))).toBe(2);
});

test('an engine that will not start is not blamed on the page', async () => {
    useBridge.getState().link.lose();
    webView.intercept = () => ({ type: 'crashed' });
    expect(await inTime(numberOn(pages[0]))).toMatch('didn’t start');
    await inTime(indexPdfTexts());
    expect(await rowsOf('pdf_texts')).toEqual([]);

    webView.reset();
    expect(await inTime(numberOn(pages[0]))).toBe(1);
});

test('a file opens even if reading its units crashes the engine', async () => {
    webView.intercept = ({ job }) => (job && !job.skipsUnits ? { type: 'crashed' } : undefined);
    expect((await inTime(examine(await inTime(numberedPdf(2))))).pageCount).toBe(2);
});

test('a file that has gone says so', async () => {
    await removePath(MEDIA_FOLDER);
    expect(await inTime(numberOn(pages[0]))).toMatch('missing from this device');
});
