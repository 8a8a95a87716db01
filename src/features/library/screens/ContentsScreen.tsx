import type { StaticScreenProps } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, type ReactNode } from 'react';
import { Block, Label, Loaded, Notice, Panel, StackFrame } from '@/components';
import { t } from '@/i18n';
import type { Folder } from '@/services/database/folder';
import { sortNotes, type NoteOrder } from '@/services/database/noteOrder';
import type { Note } from '@/services/database/notes';
import type { Place } from '@/services/database/place';
import type { Contents } from '@/services/database/tree';
import { TOUCH_SIZE } from '@/theme';
import { CardGrid } from '../components/CardGrid';
import { ContentsHead } from '../components/ContentsHead';
import { FolderRow } from '../components/FolderCard';
import { OptionsButton } from '../components/ItemRow';
import { NoteCard } from '../components/NoteCard';
import { noteOrder, SortButton } from '../components/SortButton';
import { useContents } from '../hooks/useContents';
import { useNewNote } from '../hooks/useNewNote';
import { openFolderMenu } from '../utils/menus';

type Entry =
    | { type: 'caption'; id: 'sectionsCaption' | 'notesCaption' }
    | { type: 'section'; id: string; folder: Folder }
    | { type: 'note'; id: string; note: Note };

function entriesOf({ sections, notes }: Contents, order: NoteOrder): Entry[] {
    const captioned = (id: 'sectionsCaption' | 'notesCaption', entries: Entry[]): Entry[] =>
        entries.length > 0 ? [{ type: 'caption', id }, ...entries] : [];
    return [
        ...captioned(
            'sectionsCaption',
            sections.map((folder) => ({ type: 'section', id: folder.id, folder })),
        ),
        ...captioned(
            'notesCaption',
            sortNotes(notes, order).map((note) => ({ type: 'note', id: note.id, note })),
        ),
    ];
}

function cardOf(entry: Entry): ReactNode {
    switch (entry.type) {
        case 'note':
            return <NoteCard note={entry.note} />;
        case 'section':
            return (
                <Panel>
                    <FolderRow folder={entry.folder} />
                </Panel>
            );
        case 'caption':
            return (
                <Block
                    flexDirection="row"
                    alignItems="center"
                    justifyContent="space-between"
                    minHeight={TOUCH_SIZE}
                    paddingHorizontal="xs"
                >
                    <Label variant="caption" role="heading">
                        {t(`library.${entry.id}`)}
                    </Label>
                    {entry.id === 'notesCaption' && <SortButton />}
                </Block>
            );
    }
}

function ContentsGrid({ contents }: { contents: Contents }): ReactNode {
    const order = noteOrder.useValue();
    const entries = useMemo(() => entriesOf(contents, order), [contents, order]);
    const newNote = useNewNote(contents.folder.place);
    return (
        <CardGrid
            items={entries}
            keyOf={(entry) => entry.id}
            typeOf={(entry) => entry.type}
            spans={(entry) => entry.type === 'caption'}
            card={cardOf}
            header={<ContentsHead folder={contents.folder} trail={contents.trail} />}
            empty={
                <Notice
                    icon={NotebookPen}
                    title={t('library.emptyFolderTitle')}
                    message={t('library.emptyFolderMessage')}
                />
            }
            add={{ label: t('library.newNote'), onPress: newNote }}
        />
    );
}

export function ContentsScreen({ route }: StaticScreenProps<Readonly<Place>>): ReactNode {
    const query = useContents(route.params);
    const folder = query.data?.folder;
    return (
        <StackFrame
            title={folder?.name ?? ''}
            trailing={
                folder && (
                    <OptionsButton name={folder.name} onPress={() => openFolderMenu(folder)} />
                )
            }
            scroll={false}
        >
            <Loaded query={query}>
                {(contents) => contents && <ContentsGrid contents={contents} />}
            </Loaded>
        </StackFrame>
    );
}
