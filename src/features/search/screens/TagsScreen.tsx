import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import {
    askForName,
    askToConfirm,
    Loaded,
    Notice,
    openMenu,
    reportIfUnsaved,
    RowGroup,
    showToast,
    StackFrame,
    ValueRow,
} from '@/components';
import { t } from '@/i18n';
import { deleteTag, renameTag, TAG_LIMIT, type Tag } from '@/services/database/tags';
import { useTags } from '../hooks/useTags';

function askToRename(tag: Tag): void {
    askForName({
        title: t('search.tags.renameTitle'),
        initial: tag.name,
        limit: TAG_LIMIT,
        save: async (name) => {
            const outcome = await renameTag(tag.id, name);
            if (outcome === 'merged') showToast(t('search.tags.merged', { name }));
        },
    });
}

async function askToDelete({ id, name, noteCount }: Tag): Promise<void> {
    const confirmed = await askToConfirm({
        title: t('search.tags.deleteTitle', { name }),
        message: t('search.tags.deleteMessage', { count: noteCount }),
        action: t('common.delete'),
        danger: true,
    });
    if (confirmed) await reportIfUnsaved(deleteTag(id));
}

function openTagMenu(tag: Tag): void {
    openMenu(tag.name, [
        { icon: Pencil, label: t('common.rename'), onPress: () => askToRename(tag) },
        { icon: Trash, label: t('common.delete'), danger: true, onPress: () => askToDelete(tag) },
    ]);
}

function TagRows({ tags }: { tags: readonly Tag[] }): ReactNode {
    if (tags.length === 0) {
        return (
            <Notice icon={Tags} title={t('search.tags.none')} message={t('search.tags.noneHint')} />
        );
    }
    return (
        <RowGroup>
            {tags.map((tag) => (
                <ValueRow
                    key={tag.id}
                    icon={Hash}
                    label={tag.name}
                    value={t('search.tags.notes', { count: tag.noteCount })}
                    onPress={() => openTagMenu(tag)}
                />
            ))}
        </RowGroup>
    );
}

export function TagsScreen(): ReactNode {
    return (
        <StackFrame title={t('search.tags.title')} narrow>
            <Loaded query={useTags()}>{(tags) => <TagRows tags={tags} />}</Loaded>
        </StackFrame>
    );
}
