import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import {
    ActionButton,
    askForName,
    Block,
    Label,
    Loaded,
    openSheet,
    reportIfUnsaved,
    useStored,
} from '@/components';
import { t } from '@/i18n';
import { listTags, TAG_LIMIT, tagIdsOf, tagNote, untagNote } from '@/services/database/tags';
import { TagChips } from './TagChips';

function NoteTags({ noteId }: { noteId: string }): ReactNode {
    const query = useStored(['tagsOfNote', noteId], () =>
        Promise.all([listTags(), tagIdsOf(noteId)]),
    );
    const askForTag = (): void =>
        askForName({
            title: t('search.tags.new'),
            limit: TAG_LIMIT,
            save: (name) => tagNote(noteId, name),
        });
    return (
        <Loaded query={query}>
            {([tags, chosenIds]) => (
                <>
                    <Label variant="detail" textAlign="center">
                        {t(tags.length > 0 ? 'search.tags.choose' : 'search.tags.purpose')}
                    </Label>
                    <Block
                        flexDirection="row"
                        flexWrap="wrap"
                        justifyContent="center"
                        columnGap="s"
                    >
                        <TagChips
                            tags={tags}
                            chosenIds={chosenIds}
                            onToggle={({ id, name }) =>
                                reportIfUnsaved(
                                    chosenIds.includes(id)
                                        ? untagNote(noteId, id)
                                        : tagNote(noteId, name),
                                )
                            }
                        />
                    </Block>
                    <ActionButton
                        kind="secondary"
                        icon={Plus}
                        label={t('search.tags.new')}
                        onPress={askForTag}
                    />
                </>
            )}
        </Loaded>
    );
}

export function openTagSheet(noteId: string): void {
    openSheet({ title: t('search.tags.title'), content: () => <NoteTags noteId={noteId} /> });
}
