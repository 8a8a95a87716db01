import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { Panel } from '@/components';
import { t } from '@/i18n';
import type { Note } from '@/services/database/notes';
import { openNoteMenu } from '../utils/menus';
import { ItemRow } from './ItemRow';
import { NotePicture } from './NotePicture';

export function NoteCard({ note }: { note: Note }): ReactNode {
    const navigation = useNavigation();
    const changed = format(note.updatedAt, isToday(note.updatedAt) ? 'p' : 'PP');
    return (
        <Panel>
            <ItemRow
                item={{ kind: 'note', id: note.id }}
                name={note.title}
                detail={`${changed} · ${t('library.pages', { count: note.pageCount })}`}
                picture={<NotePicture note={note} width={51} height={68} />}
                favourite={note.favourite}
                onOpen={() => navigation.navigate('Editor', { noteId: note.id })}
                onMenu={() => openNoteMenu(note)}
            />
        </Panel>
    );
}
