import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { MenuRow, reportIfUnsaved } from '@/components';
import { t } from '@/i18n';
import type { NoteDocument } from '@/page/model/NoteDocument';
import type { Page } from '@/page/model/page';
import { readNote, setKeepsPdfColours } from '@/services/database/notes';
import { pdfFileOf } from '@/services/database/pdfs';
import { viewOriginal } from './OriginalViewer';

interface PdfMenuRowsProps {
    document: NoteDocument;
    page: Page;
    close(): void;
}

/** The rows of the editor's menu for a note that has PDF pages. */
export function PdfMenuRows({ document, page, close }: PdfMenuRowsProps): ReactNode {
    const { noteId } = document;
    const { data: keepsColours = false } = useQuery({
        queryKey: ['keepsPdfColours', noteId],
        queryFn: async () => (await readNote(noteId))?.keepsPdfColours ?? false,
    });
    const shown = page.pdfPageRef ?? document.pages.find((other) => other.pdfPageRef)?.pdfPageRef;
    if (!shown) return null;

    return (
        <>
            <MenuRow
                icon={FileText}
                label={t('pdf.viewOriginal')}
                onPress={async () => {
                    close();
                    viewOriginal((await pdfFileOf(shown.pdfId))!, shown.pageNumber);
                }}
            />
            <MenuRow
                icon={Palette}
                label={t('pdf.keepColours')}
                selected={keepsColours}
                onPress={() => {
                    close();
                    void reportIfUnsaved(setKeepsPdfColours(noteId, !keepsColours));
                }}
            />
        </>
    );
}
