import FileInput from 'lucide-react-native/icons/file-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { askForName, Block, Chip } from '@/components';
import { openExportSheet } from '@/features/export';
import { useImportPdf } from '@/features/pdf';
import { ensureAllowed } from '@/features/pro';
import { TimeTotal } from '@/features/study';
import { t } from '@/i18n';
import { folderAt, type Folder } from '@/services/database/folder';
import { createSection } from '@/services/database/sections';
import type { Contents } from '@/services/database/tree';
import { Breadcrumb } from './Breadcrumb';

async function startNewSection({ place, depth }: Folder): Promise<void> {
    if (!(await ensureAllowed({ kind: 'sectionDepth', depth: depth + 1 }))) return;
    askForName({
        title: t('library.newSection'),
        save: async (name) => void (await createSection(place, name)),
    });
}

export function ContentsHead({ folder, trail }: Pick<Contents, 'folder' | 'trail'>): ReactNode {
    const importPdf = useImportPdf();
    const item = folderAt(folder.place);
    return (
        <Block paddingHorizontal="xs">
            <Block flexDirection="row" alignItems="center" justifyContent="space-between" gap="m">
                <Breadcrumb folder={folder} trail={trail} />
                <TimeTotal item={item} />
            </Block>
            <Block flexDirection="row" flexWrap="wrap" columnGap="s">
                <Chip
                    icon={FolderPlus}
                    label={t('library.newSection')}
                    onPress={() => startNewSection(folder)}
                />
                <Chip
                    icon={FileInput}
                    label={t('library.importPdf')}
                    onPress={() => importPdf.asNote(folder.place)}
                />
                {folder.noteCount > 0 && (
                    <Chip
                        icon={Share}
                        label={t('library.export')}
                        onPress={() => openExportSheet(item)}
                    />
                )}
            </Block>
        </Block>
    );
}
