import FileUp from 'lucide-react-native/icons/file-up';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { askForName, MenuRow, reportIfUnsaved, type Icon } from '@/components';
import { PdfMenuRows, useImportPdf } from '@/features/pdf';
import { openTagSheet } from '@/features/search';
import { t } from '@/i18n';
import { TITLE_LIMIT } from '@/services/database/names';
import { renameNote, setNoteFavourite, type Note } from '@/services/database/notes';
import { insertAndShow } from '../utils/pageActions';
import type { Session } from '../utils/Session';

export type NoteFacts = Pick<Note, 'id' | 'title' | 'favourite' | 'keepsPdfColours'>;

export function askForTitle({ id, title }: NoteFacts): void {
    askForName({
        title: t('editor.renameNote'),
        initial: title,
        limit: TITLE_LIMIT,
        save: (name) => renameNote(id, name),
    });
}

export function NoteMenu({
    session,
    note,
    close,
}: {
    session: Session;
    note: NoteFacts;
    close(): void;
}): ReactNode {
    const { document, engine } = session;
    const importPdf = useImportPdf();
    const insertPdf = async (): Promise<void> => {
        const formats = await importPdf.asPages();
        insertAndShow(session, engine.pageIndex + 1, formats);
    };
    const row = (label: string, icon: Icon, act: () => unknown): ReactNode => (
        <MenuRow
            label={label}
            icon={icon}
            onPress={() => {
                close();
                act();
            }}
        />
    );
    return (
        <>
            {row(t('common.rename'), Pencil, () => askForTitle(note))}
            {row(t(note.favourite ? 'editor.unfavourite' : 'editor.favourite'), Star, () =>
                reportIfUnsaved(setNoteFavourite(note.id, !note.favourite)),
            )}
            {row(t('editor.tags'), Tag, () => openTagSheet(note.id))}
            {row(t('editor.fit'), MoveHorizontal, () => engine.fitToWidth())}
            {row(t('editor.insertPdf'), FileUp, insertPdf)}
            <PdfMenuRows document={document} page={engine.focus().page} close={close} />
        </>
    );
}
