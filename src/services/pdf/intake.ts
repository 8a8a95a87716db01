import { newId } from '@/page/model/ids';
import type { ImportedPdf } from '@/services/database/pdfs';
import {
    freeSpace,
    mediaPath,
    openFile,
    releasePicked,
    removePath,
    takeIn,
    type PickedDocument,
} from '@/services/files';
import { Cancelled, isFault, PDF_LIMITS, PdfError } from './PdfError';
import type { PageSize } from './protocol';
import { rasteriser } from './sharedRasteriser';

const MOST_BYTES = PDF_LIMITS.megabytes * 1024 * 1024;
/** Readers allow this much before the header. */
const HEADER_REACH = 1024;
const HEADER = '%PDF-';
/** A file that takes more bytes than this to measure is being searched from end to end. */
const SOUND_FILE_READING = 4 * 1024 * 1024;

/** A file in the library's folder that has been found to open. It has no row yet. */
export interface ExaminedPdf extends ImportedPdf {
    readonly pageSizes: readonly PageSize[];
}

export interface IntakeProgress {
    readonly step: 'copying' | 'reading';
    /** Null where the end is not known. */
    readonly fraction: number | null;
}

interface IntakeOptions {
    readonly signal: AbortSignal;
    onProgress(progress: IntakeProgress): void;
}

function checkSize(bytes: number): void {
    if (bytes > MOST_BYTES) throw new PdfError('tooLarge');
}

/** Some of Android's providers give no size, or 0, so the limit is checked on the way too. */
async function copy(
    picked: PickedDocument,
    filePath: string,
    { signal, onProgress }: IntakeOptions,
): Promise<void> {
    const size = picked.size ?? 0;
    checkSize(size);
    if (size > (await freeSpace())) throw new PdfError('noSpace');
    await takeIn(picked.uri, mediaPath(filePath), (copied) => {
        if (signal.aborted) throw new Cancelled();
        checkSize(copied);
        onProgress({ step: 'copying', fraction: size ? copied / size : null });
    });
}

async function measure(
    filePath: string,
    { signal, onProgress }: IntakeOptions,
): Promise<PageSize[]> {
    onProgress({ step: 'reading', fraction: null });
    const { size, read } = await openFile(mediaPath(filePath));
    if (size === 0) throw new PdfError('empty');
    checkSize(size);
    const start = await read(0, HEADER_REACH + HEADER.length);
    if (!String.fromCharCode(...start).includes(HEADER)) throw new PdfError('notPdf');

    const onSent = (bytes: number): void => {
        if (bytes > SOUND_FILE_READING) onProgress({ step: 'reading', fraction: bytes / size });
    };
    const run = (skipsUnits: boolean): Promise<PageSize[]> =>
        rasteriser.run(
            filePath,
            { kind: 'measure', pageLimit: PDF_LIMITS.pages, skipsUnits },
            { urgency: 'now', signal, onSent },
        );
    try {
        // Reading units overflows PDFium's stack on a long chain, such as a magazine's article thread.
        return await run(false).catch((error: unknown) =>
            isFault(error, 'crashed') ? run(true) : Promise.reject(error),
        );
    } catch (error) {
        throw isFault(error, 'hung', 'crashed') ? new PdfError('damaged') : error;
    }
}

/**
 * Copies a picked file into the library's folder and measures its pages. A refusal or a cancel
 * leaves nothing behind. The caller holds the media until the file has a page that shows it.
 */
export async function takeInPdf(
    picked: PickedDocument,
    signal: AbortSignal,
    onProgress: IntakeOptions['onProgress'],
): Promise<ExaminedPdf> {
    const id = newId();
    const filePath = `pdfs/${id}.pdf`;
    const options = { signal, onProgress };
    try {
        await copy(picked, filePath, options).finally(() => releasePicked(picked.uri));
        const pageSizes = await measure(filePath, options);
        return { id, fileName: picked.name, filePath, pageCount: pageSizes.length, pageSizes };
    } catch (error) {
        await discardPdf({ filePath });
        throw error;
    }
}

/** Removes a file that was taken in but not imported. */
export function discardPdf({ filePath }: Pick<ImportedPdf, 'filePath'>): Promise<void> {
    return removePath(mediaPath(filePath));
}
