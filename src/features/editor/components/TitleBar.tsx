import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import { useSyncExternalStore, type ReactNode } from 'react';
import { BackButton, Block, IconButton, Label, openSheet, Tappable } from '@/components';
import { openExportSheet } from '@/features/export';
import { t } from '@/i18n';
import { showChange } from '../utils/pageActions';
import type { Session } from '../utils/Session';
import { askForTitle, NoteMenu, type NoteFacts } from './NoteMenu';

interface TitleBarProps {
    session: Session;
    note: NoteFacts;
    /** The tools, where there is room for them beside the title. */
    children?: ReactNode;
}

export function TitleBar({ session, note, children }: TitleBarProps): ReactNode {
    const { document } = session;
    const canUndo = useSyncExternalStore(document.subscribe, () => document.canUndo);
    const canRedo = useSyncExternalStore(document.subscribe, () => document.canRedo);
    const openOptions = (): void =>
        void openSheet({
            title: note.title,
            content: (close) => <NoteMenu session={session} note={note} close={close} />,
        });
    return (
        <Block flexDirection="row" alignItems="center" paddingHorizontal="xs">
            <Block flex={1} flexDirection="row" alignItems="center">
                <BackButton />
                <Tappable
                    label={t('editor.renameTitled', { title: note.title })}
                    flex={1}
                    justifyContent="center"
                    onPress={() => askForTitle(note)}
                >
                    <Label variant="strong" numberOfLines={1}>
                        {note.title}
                    </Label>
                </Tappable>
            </Block>
            {children}
            <Block flex={children ? 1 : undefined} flexDirection="row" justifyContent="flex-end">
                <IconButton
                    label={t('editor.undo')}
                    icon={Undo}
                    disabled={!canUndo}
                    onPress={() => showChange(session, document.undo())}
                />
                <IconButton
                    label={t('editor.redo')}
                    icon={Redo}
                    disabled={!canRedo}
                    onPress={() => showChange(session, document.redo())}
                />
                <IconButton
                    label={t('editor.export')}
                    icon={Share}
                    onPress={() => openExportSheet({ kind: 'note', id: note.id })}
                />
                <IconButton label={t('editor.more')} icon={Ellipsis} onPress={openOptions} />
            </Block>
        </Block>
    );
}
