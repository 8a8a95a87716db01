import { newId } from '@/page/model/ids';
import type { ImportedPdf } from '@/services/database/pdfs';
import {
    fileSize,
    freeSpace,
    mediaPath,
    readRange,
    removePath,
    takeIn,
    type PickedDocument,
} from '@/services/files';
import { isFault, PDF_LIMITS, PdfError } from './PdfError';
import type { PageSize } from './protocol';
import { rasteriser } from './sharedRasteriser';

const MOST_BYTES = PDF_LIMITS.megabytes * 1024 * 1024;
/** Readers allow this much before the header. */
const HEADER_REACH = 1024;
const HEADER = '%PDF-';

/** A file in the library's folder that has been found to open. It has no row yet. */
export interface ExaminedPdf extends ImportedPdf {
    readonly pageSizes: readonly PageSize[];
}

function checkSize(bytes: number | null | undefined): void {
    if (bytes === 0) throw new PdfError('empty');
    if (bytes && bytes > MOST_BYTES) throw new PdfError('tooLarge');
}

async function measure(filePath: string, signal: AbortSignal): Promise<PageSize[]> {
    const path = mediaPath(filePath);
    checkSize(await fileSize(path));
    const start = await readRange(path, 0, HEADER_REACH + HEADER.length);
    if (!String.fromCharCode(...start).includes(HEADER)) throw new PdfError('notPdf');
    const job = { kind: 'measure', pageLimit: PDF_LIMITS.pages } as const;
    return rasteriser.run(filePath, job, { urgency: 'now', signal }).catch((error: unknown) => {
        throw isFault(error, 'hung', 'crashed') ? new PdfError('damaged') : error;
    });
}

/**
 * Copies a picked file into the library's folder and measures its pages. A refusal or a cancel
 * leaves nothing behind. The caller holds the media until the file has a page that shows it.
 */
export async function takeInPdf(
    picked: PickedDocument,
    signal: AbortSignal,
    onCopied: () => void,
): Promise<ExaminedPdf> {
    // Some of Android's providers give 0 for a size that they don't know.
    checkSize(picked.size || null);
    if ((picked.size ?? 0) > (await freeSpace())) throw new PdfError('noSpace');
    const id = newId();
    const filePath = `pdfs/${id}.pdf`;
    try {
        await takeIn(picked.uri, mediaPath(filePath));
        onCopied();
        const pageSizes = await measure(filePath, signal);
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
