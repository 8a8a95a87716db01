import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Block, Chip, Loaded, Notice, TabFrame, useBottomClearance } from '@/components';
import { t } from '@/i18n';
import { HitList } from '../components/HitList';
import { QueryField } from '../components/QueryField';
import { TagChips } from '../components/TagChips';
import { useSearch, type Findings } from '../hooks/useSearch';
import { useTags } from '../hooks/useTags';

export function SearchTab(): ReactNode {
    const navigation = useNavigation();
    const [query, setQuery] = useState('');
    const [tappedIds, setTappedIds] = useState<readonly string[]>([]);
    // A tag that is deleted, or comes off its last note, loses its chip and stops filtering.
    const tags = useTags().data?.filter((tag) => tag.noteCount > 0) ?? [];
    const chosenIds = tappedIds.filter((id) => tags.some((tag) => tag.id === id));
    const search = useSearch(query, chosenIds);

    const toggle = ({ id }: { id: string }): void =>
        setTappedIds(
            chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
        );
    const toTags = (
        <Chip
            icon={Tags}
            label={t('search.tags.title')}
            onPress={() => navigation.navigate('Tags')}
        />
    );

    return (
        <TabFrame title={t('search.title')} trailing={toTags} scroll={false}>
            <Block paddingHorizontal="m" paddingVertical="s">
                <QueryField onQuery={setQuery} />
            </Block>
            <Block>
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
                >
                    <TagChips tags={tags} chosenIds={chosenIds} onToggle={toggle} />
                </ScrollView>
            </Block>
            <Loaded query={search}>
                {(findings) => <Outcome findings={findings} filtered={chosenIds.length > 0} />}
            </Loaded>
        </TabFrame>
    );
}

function Outcome({
    findings,
    filtered,
}: {
    findings: Findings | null;
    filtered: boolean;
}): ReactNode {
    const paddingBottom = useBottomClearance();
    if (findings?.groups.length) return <HitList {...findings} />;
    const hint = t(filtered ? 'search.noMatchesWithTags' : 'search.noMatchesHint');
    // Near the top, where the keyboard doesn't cover it.
    return (
        <ScrollView contentContainerStyle={{ paddingBottom }}>
            {findings ? (
                <Notice icon={SearchX} title={t('search.noMatches')} message={hint} />
            ) : (
                <Notice
                    icon={Search}
                    title={t('search.promptTitle')}
                    message={t('search.prompt')}
                />
            )}
        </ScrollView>
    );
}
