import type { ReactNode } from 'react';
import { Captioned, Label } from '@/components';
import { NotebookCard, NoteCard } from '@/features/library';
import { t } from '@/i18n';
import type { Shortcuts } from '@/services/database/shortcuts';

export function Favourites({ notebooks, notes }: Shortcuts['favourites']): ReactNode {
    return (
        <Captioned caption={t('home.favourites')}>
            {notebooks.map((notebook) => (
                <NotebookCard key={notebook.id} notebook={notebook} />
            ))}
            {notes.map((note) => (
                <NoteCard key={note.id} note={note} />
            ))}
            {notebooks.length + notes.length === 0 && (
                <Label variant="detail" paddingLeft="xs">
                    {t('home.noFavourites')}
                </Label>
            )}
        </Captioned>
    );
}
