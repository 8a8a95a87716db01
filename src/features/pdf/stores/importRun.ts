import { createStore, type StoreApi } from 'zustand';
import { t } from '@/i18n';
import { holdMedia } from '@/services/database/mediaSweep';
import type { PickedDocument } from '@/services/files';
import {
    discardPdf,
    PdfError,
    takeInPdf,
    type ExaminedPdf,
    type IntakeProgress,
} from '@/services/pdf';
import type { PageRange } from '../utils/pageRange';

export type ImportState =
    | IntakeProgress
    | { readonly step: 'choosing' | 'saving' | 'unsaved'; readonly pdf: ExaminedPdf }
    | { readonly step: 'refused'; readonly cause: string };

/** One picked file on its way into the library. */
export interface ImportRun<Result = unknown> {
    readonly fileName: string;
    readonly state: StoreApi<ImportState>;
    /** Resolves with whether the pages were saved. If not, it can be tried again. */
    confirm(range: PageRange): Promise<boolean>;
    /** Gives what was saved. If nothing was, the work stops and the copy of the file goes. */
    end(): Promise<Result | null>;
}

export function startImport<Result>(
    picked: PickedDocument,
    save: (pdf: ExaminedPdf, range: PageRange) => Promise<Result>,
): ImportRun<Result> {
    const state = createStore<ImportState>(() => ({ step: 'copying', fraction: null }));
    const show = (next: ImportState): void => state.setState(next, true);
    const releaseMedia = holdMedia();
    const cancelling = new AbortController();
    let saved: Promise<Result | null> = Promise.resolve(null);

    const intake = takeInPdf(picked, cancelling.signal, show);
    intake.then(
        (pdf) => show({ step: 'choosing', pdf }),
        (error: unknown) =>
            show({
                step: 'refused',
                cause: error instanceof PdfError ? error.message : t('pdf.notRead'),
            }),
    );

    return {
        fileName: picked.name,
        state,
        async confirm(range) {
            const now = state.getState();
            if (now.step !== 'choosing' && now.step !== 'unsaved') return false;
            if (cancelling.signal.aborted) return false;
            const { pdf } = now;
            show({ step: 'saving', pdf });
            saved = save(pdf, range).catch(() => {
                show({ step: 'unsaved', pdf });
                return null;
            });
            return (await saved) !== null;
        },
        async end() {
            cancelling.abort();
            const result = await saved;
            if (result === null) await intake.then(discardPdf).catch(() => undefined);
            releaseMedia();
            return result;
        },
    };
}
