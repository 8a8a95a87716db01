import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { Block } from '@/components';
import { PagePreview } from '@/components/PagePreview';
import { t } from '@/i18n';
import type { Note } from '@/services/database/notes';
import { coverColour } from '@/theme';
import { openNoteMenu } from '../utils/menus';
import { ItemRow, Tile } from './ItemRow';

const PREVIEW = { width: 48, height: 64 };

export function NoteCard({ note }: { note: Note }): ReactNode {
    const navigation = useNavigation();
    const changed = format(note.updatedAt, isToday(note.updatedAt) ? 'p' : 'PP');
    const preview = (
        <Block {...PREVIEW} borderRadius="s" backgroundColor="recessed" overflow="hidden">
            {note.firstPageId && (
                <PagePreview key={note.firstPageId} pageId={note.firstPageId} {...PREVIEW} />
            )}
            <Block
                position="absolute"
                width="100%"
                height="100%"
                borderRadius="s"
                borderWidth={1}
                borderColor="hairline"
            />
            <Block
                position="absolute"
                width={3}
                height="100%"
                style={{ backgroundColor: coverColour(note.colour) }}
            />
        </Block>
    );
    return (
        <Tile>
            <ItemRow
                item={{ kind: 'note', id: note.id }}
                name={note.title}
                detail={`${changed} · ${t('library.pages', { count: note.pageCount })}`}
                picture={preview}
                favourite={note.favourite}
                onOpen={() => navigation.navigate('Editor', { noteId: note.id })}
                onMenu={() => openNoteMenu(note)}
            />
        </Tile>
    );
}
