import type { Job, Reply, Request } from '../protocol';
import { drawCut, imageTypeFor, type Bitmap, type ImageType } from './draw';
import { FallbackFonts } from './FallbackFonts';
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
}

/** What a job came to, before it is known whether PDFium had all that it asked for. */
type Outcome = Reply | { type: 'drawn'; bitmap: Bitmap };

class Engine {
    /** Least recently used first. */
    private readonly files = new Map<string, Held>();
    private readonly fonts: FallbackFonts;

    constructor(private readonly api: Pdfium) {
        this.fonts = new FallbackFonts(api);
    }

    answer(request: Request): Outcome {
        if (request.type === 'job') {
            return this.attempt(this.hold(request.path, request.size), request.job);
        }
        if (request.type === 'font') this.fonts.add(request.font, request.size, request.piece);
        if (request.type === 'pieces') {
            for (const piece of request.pieces) this.files.get(request.path)!.file.add(piece);
        }
        return { type: 'done' };
    }

    private hold(path: string, size: number): Held {
        const held = this.files.get(path) ?? { file: new SparseFile(size), pdf: null };
        this.files.delete(path);
        this.files.set(path, held);
        for (const [oldPath, { pdf }] of [...this.files].slice(0, -FILES_KEPT)) {
            pdf?.close();
            this.files.delete(oldPath);
        }
        return held;
    }

    private attempt(held: Held, job: Job): Outcome {
        const { file } = held;
        const pdf = (held.pdf ??= new OpenPdf(this.api, file));
        // After a miss while opening, PDFium searches the whole file. Only the first one counts.
        const [openingMiss] = file.misses;
        const outcome = openingMiss ? null : this.perform(pdf, job);

        // Only drawing needs images and fonts, so a scan's text is read without its bulk.
        const draws = job.kind === 'draw';
        const misses = openingMiss
            ? [file.doubled(openingMiss)]
            : file.misses.filter((miss) => draws || !file.isImageData(miss));
        const fonts = draws ? [...this.fonts.missing] : [];
        if (file.misses.length > 0 || this.fonts.missing.size > 0) {
            // PDFium remembers what it couldn't read as broken, so it has to start afresh.
            pdf.close();
            held.pdf = null;
            file.misses = [];
            this.fonts.missing.clear();
        }

        if (outcome && misses.length + fonts.length === 0) {
            file.trim();
            return outcome;
        }
        return { type: 'needs', ranges: misses.length > 0 ? file.wanted(misses) : [], fonts };
    }

    private perform(pdf: OpenPdf, job: Job): Outcome {
        try {
            if (pdf.refusal) throw new Refused(pdf.refusal);
            switch (job.kind) {
                case 'measure':
                    return { type: 'done', output: measurePages(pdf, job.pageLimit) };
                case 'shape':
                    return { type: 'done', output: pageShape(pdf, job.pageNumber) };
                case 'words':
                    return { type: 'done', output: pageWords(pdf, job.pageNumber, job.size) };
                case 'text':
                    return { type: 'done', output: job.pageNumbers.map((n) => pageText(pdf, n)) };
                case 'draw':
                    pdf.page(job.pageNumber);
                    if (pdf.file.misses.length > 0) throw new Refused('pageDamaged');
                    return { type: 'drawn', bitmap: drawCut(pdf, job) };
            }
        } catch (error) {
            if (error instanceof Refused) return { type: 'refused', refusal: error.refusal };
            throw error;
        }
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
