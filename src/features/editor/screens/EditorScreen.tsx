import type { StaticScreenProps } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Block, Notice, StackFrame, useStored } from '@/components';
import { t } from '@/i18n';
import { readNote } from '@/services/database/notes';
import type { NoteFacts } from '../components/NoteMenu';
import { Workspace } from '../components/Workspace';
import { useSession } from '../hooks/useSession';

// Only what the editor shows, so that a save doesn't re-render it.
async function readFacts(id: string): Promise<NoteFacts | null> {
    const note = await readNote(id);
    return (
        note && {
            id,
            title: note.title,
            favourite: note.favourite,
            keepsPdfColours: note.keepsPdfColours,
        }
    );
}

export function EditorScreen({
    route,
}: StaticScreenProps<ReactNavigation.RootParamList['Editor']>): ReactNode {
    const { noteId, pageId } = route.params;
    const { data: note } = useStored(['noteFacts', noteId], () => readFacts(noteId));
    const session = useSession(noteId, pageId);

    if (session instanceof Error) {
        return (
            <StackFrame title={note?.title ?? ''}>
                <Notice icon={FileX} title={t('editor.notOpened')} message={session.message} />
            </StackFrame>
        );
    }
    if (!note || session?.document.noteId !== noteId)
        return <Block flex={1} backgroundColor="screen" />;
    return <Workspace key={`${noteId} ${pageId}`} session={session} note={note} />;
}
