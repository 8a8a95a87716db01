import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { reportIfUnsaved } from '@/components';
import { paperForNewNote } from '@/features/paper';
import { t } from '@/i18n';
import { paperFormat } from '@/page/model/page';
import { createNote } from '@/services/database/notes';
import type { Place } from '@/services/database/place';

/** Creates a note and opens it. A double tap makes one note. */
export function useNewNote(place: Place): () => Promise<void> {
    const navigation = useNavigation();
    const creating = useRef(false);
    return async () => {
        if (creating.current || !navigation.isFocused()) return;
        creating.current = true;
        const note = {
            place,
            title: t('common.untitled'),
            formats: [paperFormat(paperForNewNote())],
        };
        await reportIfUnsaved(
            createNote(note).then((noteId) => navigation.navigate('Editor', { noteId })),
        );
        creating.current = false;
    };
}
