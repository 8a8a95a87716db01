import type { Job, PageCut, Reply, Request } from '../protocol';
import { hasUnreadableCommands, showsOnlyBrokenImages } from './blankPages';
import { drawCut, imageTypeFor, isBlank, type Bitmap, type ImageType } from './draw';
import { absentLetters } from './fonts/absentLetters';
import { FallbackFonts } from './fonts/FallbackFonts';
import { FontShelf } from './fonts/FontShelf';
import { measurePages, pageShape } from './measure';
import { OpenPdf } from './OpenPdf';
import { Refused, startPdfium, type Pdfium } from './pdfium';
import { SparseFile } from './SparseFile';
import { pageText, pageWords } from './text';

const FILES_KEPT = 3;

export type Encode = (bitmap: Bitmap, type: ImageType) => Promise<Uint8Array>;

interface Held {
    readonly file: SparseFile;
    pdf: OpenPdf | null;
    /** The `absentLetters` of each page that has been drawn. */
    readonly letters: Map<number, string>;
    /** The pages that have been seen to show something, or to have nothing to show. */
    readonly sound: Set<number>;
}

/** What a job came to, before it is known whether PDFium had all that it asked for. */
type Outcome = Reply | { type: 'drawn'; bitmap: Bitmap };

function forget(held: Held): void {
    held.pdf?.close();
    held.pdf = null;
}

/** For a page that has come out blank. */
function isDamaged(held: Held, pdf: OpenPdf, pageNumber: number): boolean {
    const damaged =
        showsOnlyBrokenImages(pdf, pageNumber) || hasUnreadableCommands(pdf, pageNumber);
    // The page's own parts were read to draw it. What else it lists may be the whole file.
    if (held.file.misses.splice(0).length > 0) forget(held);
    return damaged;
}

class Engine {
    /** Least recently used first. */
    private readonly files = new Map<string, Held>();
    private readonly shelf = new FontShelf();
    private readonly fonts: FallbackFonts;

    constructor(private readonly api: Pdfium) {
        this.fonts = new FallbackFonts(api, this.shelf);
    }

    answer(request: Request): Outcome {
        if (request.type === 'job') {
            return this.attempt(this.hold(request.path, request.size), request.job);
        }
        if (request.type === 'font') this.shelf.add(request.font, request.size, request.piece);
        if (request.type === 'pieces') {
            for (const piece of request.pieces) this.files.get(request.path)!.file.add(piece);
        }
        return { type: 'done' };
    }

    private hold(path: string, size: number): Held {
        const held = this.files.get(path) ?? {
            file: new SparseFile(size),
            pdf: null,
            letters: new Map(),
            sound: new Set(),
        };
        this.files.delete(path);
        this.files.set(path, held);
        for (const [oldPath, old] of [...this.files].slice(0, -FILES_KEPT)) {
            forget(old);
            this.files.delete(oldPath);
        }
        return held;
    }

    private attempt(held: Held, job: Job): Outcome {
        const { file } = held;
        const draws = job.kind === 'draw';
        const letters = (draws && held.letters.get(job.pageNumber)) || '';
        if (held.pdf?.letters !== letters) forget(held);
        this.fonts.provideFor(letters);
        const pdf = (held.pdf ??= new OpenPdf(this.api, file, letters));
        // After a miss while opening, PDFium searches the whole file. Only the first one counts.
        const [openingMiss] = file.misses;
        const outcome = openingMiss ? null : this.perform(held, pdf, job);

        // Only drawing needs images and fonts, so a scan's text is read without its bulk.
        const misses = openingMiss
            ? [file.doubled(openingMiss)]
            : file.misses.filter((miss) => draws || !file.isImageData(miss));
        const fonts = draws ? [...this.shelf.missing] : [];
        if (file.misses.length > 0 || this.shelf.missing.size > 0 || job.kind === 'measure') {
            // PDFium remembers what it couldn't read as broken, so it has to start afresh.
            // Measuring always leaves it so, since it skims.
            forget(held);
            file.misses = [];
            this.shelf.missing.clear();
        }

        if (outcome && misses.length + fonts.length === 0) {
            // A file with a broken index is searched whole each time that it is opened.
            if (pdf.soundlyIndexed) file.trim();
            return outcome;
        }
        return { type: 'needs', ranges: misses.length > 0 ? file.wanted(misses) : [], fonts };
    }

    private perform(held: Held, pdf: OpenPdf, job: Job): Outcome | null {
        try {
            if (pdf.refusal) throw new Refused(pdf.refusal);
            switch (job.kind) {
                case 'measure':
                    return { type: 'done', output: measurePages(pdf, job) };
                case 'shape':
                    return { type: 'done', output: pageShape(pdf, job.pageNumber) };
                case 'words':
                    return { type: 'done', output: pageWords(pdf, job.pageNumber, job.size) };
                case 'text':
                    return { type: 'done', output: job.pageNumbers.map((n) => pageText(pdf, n)) };
                case 'draw':
                    return this.draw(held, pdf, job);
            }
        } catch (error) {
            if (error instanceof Refused) return { type: 'refused', refusal: error.refusal };
            throw error;
        }
    }

    /** Null where it has to be tried again, with more of the file or with other fonts. */
    private draw(held: Held, pdf: OpenPdf, cut: PageCut): Outcome | null {
        const { file, letters, sound } = held;
        const { pageNumber } = cut;
        const absent = letters.get(pageNumber) ?? absentLetters(pdf, pageNumber);
        pdf.makeDrawable(pageNumber, this.shelf);
        if (file.misses.length > 0) return null;
        letters.set(pageNumber, absent);
        if (absent !== pdf.letters) return null;

        const bitmap = drawCut(pdf, cut);
        if (!sound.has(pageNumber) && isBlank(bitmap)) {
            if (file.misses.length > 0) return null;
            if (isDamaged(held, pdf, pageNumber)) throw new Refused('pageDamaged');
        }
        sound.add(pageNumber);
        return { type: 'drawn', bitmap };
    }
}

/** Starts PDFium, and gives the function that answers the app. After `crashed` it is unusable. */
export function serveRequests(
    wasm: Promise<ArrayBuffer>,
    encode: Encode,
): (request: Request) => Promise<Reply> {
    const engine = wasm.then(startPdfium).then((api) => new Engine(api));
    return async (request) => {
        try {
            const outcome = (await engine).answer(request);
            if (outcome.type !== 'drawn') return outcome;
            const { bitmap } = outcome;
            return { type: 'done', output: await encode(bitmap, imageTypeFor(bitmap)) };
        } catch (error) {
            console.warn('The PDF engine failed', error);
            return { type: 'crashed' };
        }
    };
}
