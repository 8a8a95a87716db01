import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { askForName, openMenu, reportIfUnsaved } from '@/components';
import type { MenuRowProps } from '@/components/sheet/MenuRow';
import { openExportSheet } from '@/features/export';
import { ensureAllowed, isAllowed } from '@/features/pro';
import { openTagSheet } from '@/features/search';
import { t } from '@/i18n';
import { folderAt, isNotebook, type Folder, type Notebook } from '@/services/database/folder';
import { TITLE_LIMIT } from '@/services/database/names';
import { setNotebookFavourite } from '@/services/database/notebooks';
import { renameNote, setNoteFavourite, type Note } from '@/services/database/notes';
import type { ItemRef } from '@/services/database/place';
import { renameSection } from '@/services/database/sections';
import { openMoveSheet } from '../components/MoveSheet';
import { openNotebookSheet } from '../components/NotebookSheet';
import { confirmDelete } from './confirmDelete';
import { reorder } from './moves';

/** Where a notebook stands in the library's list. */
export interface Rank {
    readonly index: number;
    readonly count: number;
}

function renameRow(onPress: () => void): MenuRowProps {
    return { icon: Pencil, label: t('common.rename'), onPress };
}

function favouriteRow(item: Note | Notebook, store: typeof setNoteFavourite): MenuRowProps {
    return {
        icon: Star,
        label: item.favourite ? t('library.removeFavourite') : t('library.addFavourite'),
        onPress: () => void reportIfUnsaved(store(item.id, !item.favourite)),
    };
}

function exportRow(item: ItemRef): MenuRowProps {
    return { icon: Share, label: t('library.export'), onPress: () => openExportSheet(item) };
}

function deleteRow(item: ItemRef, name: string, message: string): MenuRowProps {
    return {
        icon: Trash,
        label: t('common.delete'),
        danger: true,
        onPress: () => void confirmDelete(item, name, message),
    };
}

function moveRows(folder: Folder, rank?: Rank): MenuRowProps[] {
    const rows: MenuRowProps[] = [];
    if (rank && rank.index > 0) {
        rows.push({
            icon: ArrowUp,
            label: t('library.moveUp'),
            onPress: () => reorder(folder, rank.index - 1),
        });
    }
    if (rank && rank.index < rank.count - 1) {
        rows.push({
            icon: ArrowDown,
            label: t('library.moveDown'),
            onPress: () => reorder(folder, rank.index + 1),
        });
    }
    rows.push({
        icon: FolderInput,
        label: isNotebook(folder) ? t('library.moveInto') : t('library.move'),
        async onPress() {
            if (await ensureAllowed({ kind: 'move' })) openMoveSheet(folder);
        },
    });
    const note = isAllowed({ kind: 'move' }) ? undefined : t('pro.badge');
    return rows.map((row) => ({ ...row, note }));
}

function rename(folder: Folder): void {
    if (isNotebook(folder)) return void openNotebookSheet(folder);
    askForName({
        title: t('library.rename.section'),
        initial: folder.name,
        save: (name) => renameSection(folder.id, name),
    });
}

export function openFolderMenu(folder: Folder, rank?: Rank): void {
    const item = folderAt(folder.place);
    openMenu(folder.name, [
        renameRow(() => rename(folder)),
        isNotebook(folder) && favouriteRow(folder, setNotebookFavourite),
        ...moveRows(folder, rank),
        exportRow(item),
        deleteRow(item, folder.name, t('library.deleteFolder', { count: folder.noteCount })),
    ]);
}

export function openNoteMenu(note: Note): void {
    const item = { kind: 'note', id: note.id } as const;
    openMenu(note.title, [
        renameRow(() =>
            askForName({
                title: t('library.rename.note'),
                initial: note.title,
                limit: TITLE_LIMIT,
                save: (title) => renameNote(note.id, title),
            }),
        ),
        favouriteRow(note, setNoteFavourite),
        { icon: Tag, label: t('library.tags'), onPress: () => openTagSheet(note.id) },
        {
            icon: FolderInput,
            label: t('library.move'),
            onPress: () =>
                openMoveSheet({ ...item, name: note.title, parentId: folderAt(note).id }),
        },
        exportRow(item),
        deleteRow(item, note.title, t('library.deleteNote')),
    ]);
}
