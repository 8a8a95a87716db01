import { t } from '@/i18n';
import type { Refusal } from './protocol';

export const PDF_LIMITS = { megabytes: 500, pages: 5000 } as const;

export type PdfFault =
    | Refusal
    | 'empty'
    | 'notPdf'
    | 'tooLarge'
    | 'noSpace'
    | 'missing'
    | 'hung'
    | 'crashed'
    | 'engine';

/** Its message tells the user the cause. */
export class PdfError extends Error {
    constructor(readonly fault: PdfFault) {
        super(t(`pdf.faults.${fault}`, PDF_LIMITS));
    }
}

export function isFault(error: unknown, ...faults: PdfFault[]): error is PdfError {
    return error instanceof PdfError && faults.includes(error.fault);
}

/** Hermes's AbortSignal has neither `reason` nor `throwIfAborted`. */
export class Cancelled extends Error {}
