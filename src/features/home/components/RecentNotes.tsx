import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Captioned, Label, Tappable } from '@/components';
import { NoteCard, NotePicture } from '@/features/library';
import { t } from '@/i18n';
import type { Note } from '@/services/database/notes';

const PREVIEW = { width: 96, height: 96 };

function RecentTile({ note }: { note: Note }): ReactNode {
    const navigation = useNavigation();
    return (
        <Tappable
            label={note.title}
            gap="xs"
            width={PREVIEW.width}
            onPress={() => navigation.navigate('Editor', { noteId: note.id })}
        >
            <NotePicture note={note} {...PREVIEW} />
            <Label variant="detailStrong" numberOfLines={2}>
                {note.title}
            </Label>
        </Tappable>
    );
}

export function RecentNotes({
    last,
    earlier,
}: {
    last: Note;
    earlier: readonly Note[];
}): ReactNode {
    return (
        <>
            <Captioned caption={t('home.lastNote')}>
                <NoteCard note={last} />
            </Captioned>
            {earlier.length > 0 && (
                <Captioned caption={t('home.recent')}>
                    <ScrollView
                        horizontal
                        showsHorizontalScrollIndicator={false}
                        contentContainerStyle={{ gap: 12 }}
                    >
                        {earlier.map((note) => (
                            <RecentTile key={note.id} note={note} />
                        ))}
                    </ScrollView>
                </Captioned>
            )}
        </>
    );
}
