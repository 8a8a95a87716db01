import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Panel } from '@/components';
import { t } from '@/i18n';
import { isNotebook, type Folder } from '@/services/database/folder';
import { openFolderMenu, type Rank } from '../utils/menus';
import { FolderPicture } from './FolderPicture';
import { ItemRow } from './ItemRow';

interface FolderRowProps {
    folder: Folder;
    rank?: Rank;
    children?: ReactNode;
}

export function FolderRow({ folder, rank, children }: FolderRowProps): ReactNode {
    const navigation = useNavigation();
    return (
        <ItemRow
            item={folder}
            name={folder.name}
            detail={t('library.notes', { count: folder.noteCount })}
            picture={<FolderPicture folder={folder} />}
            favourite={isNotebook(folder) && folder.favourite}
            onOpen={() => navigation.navigate('Contents', folder.place)}
            onMenu={() => openFolderMenu(folder, rank)}
        >
            {children}
        </ItemRow>
    );
}

export function NotebookCard({ notebook }: { notebook: Folder }): ReactNode {
    return (
        <Panel>
            <FolderRow folder={notebook} />
        </Panel>
    );
}
