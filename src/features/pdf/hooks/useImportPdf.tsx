import { useNavigation } from '@react-navigation/native';
import { openSheet, showFailure } from '@/components';
import { t } from '@/i18n';
import type { PageFormat } from '@/page/model/page';
import type { Place } from '@/services/database/place';
import { pickDocument } from '@/services/files';
import { indexPdfTexts, type ExaminedPdf } from '@/services/pdf';
import { ImportSheet } from '../components/ImportSheet';
import { startImport } from '../stores/importRun';
import type { PageRange } from '../utils/pageRange';
import { storeAsNote, storeAsPages } from '../utils/storeImport';

/** Leaves the database and the rasteriser to the editor while it opens. */
const INDEXING_DELAY_MS = 800;

/** Picks a file and asks which pages to take. Null if the user leaves off. */
async function askAndImport<Result>(
    save: (pdf: ExaminedPdf, range: PageRange) => Promise<Result>,
): Promise<Result | null> {
    const picked = await pickDocument('application/pdf').catch(() => showFailure(t('pdf.notRead')));
    if (!picked) return null;
    const run = startImport(picked, save);
    await new Promise<void>((onClose) =>
        openSheet({
            title: t('pdf.importTitle'),
            content: (close) => <ImportSheet run={run} close={close} />,
            onClose,
        }),
    );
    return run.end();
}

interface PdfImports {
    /** Makes a note of a PDF, and opens it. */
    asNote(place: Place): Promise<void>;
    /** Gives the pages to insert into an open note: none if the user leaves off. */
    asPages(): Promise<PageFormat[]>;
}

export function useImportPdf(): PdfImports {
    const navigation = useNavigation();
    return {
        async asNote(place) {
            const noteId = await askAndImport((pdf, range) => storeAsNote(pdf, range, place));
            if (!noteId) return;
            navigation.navigate('Editor', { noteId });
            setTimeout(indexPdfTexts, INDEXING_DELAY_MS);
        },
        asPages: async () => (await askAndImport(storeAsPages)) ?? [],
    };
}
