import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Notebook from 'lucide-react-native/icons/notebook';
import type { ReactNode } from 'react';
import { Block, Glyph, Label, Tappable } from '@/components';
import { t } from '@/i18n';
import type { SearchHit } from '@/services/database/search';
import { coverColour } from '@/theme';
import { snippetOf } from '../utils/snippet';

const ICONS = { notebook: Notebook, section: Folder, note: FileText };

function whereabouts({ kind, notebookName: notebook, pageNumber: page }: SearchHit): string {
    if (kind !== 'note') return t(`search.${kind}`, { notebook });
    return page === null ? notebook : t('search.page', { notebook, page });
}

function Excerpt({ text, words }: { text: string; words: readonly string[] }): ReactNode {
    const { before, match, after } = snippetOf(text, words);
    return (
        <Label variant="detail" numberOfLines={2}>
            {before}
            <Label variant="detailStrong" textDecorationLine="underline">
                {match}
            </Label>
            {after}
        </Label>
    );
}

export function HitRow({ hit, words }: { hit: SearchHit; words: readonly string[] }): ReactNode {
    const navigation = useNavigation();
    const { kind, id, notebookId, pageId } = hit;
    const open = (): void => {
        if (kind === 'note')
            navigation.navigate('Editor', { noteId: id, pageId: pageId ?? undefined });
        else
            navigation.navigate('Contents', {
                notebookId,
                sectionId: kind === 'section' ? id : null,
            });
    };
    return (
        <Tappable
            flexDirection="row"
            alignItems="center"
            gap="sm"
            marginBottom="s"
            paddingRight="m"
            borderRadius="l"
            borderWidth={1}
            borderColor="hairline"
            backgroundColor="card"
            overflow="hidden"
            onPress={open}
        >
            <Block
                alignSelf="stretch"
                width={4}
                style={{ backgroundColor: coverColour(hit.colour) }}
            />
            <Glyph icon={ICONS[kind]} colour="quiet" />
            <Block flex={1} paddingVertical="sm">
                <Label variant="strong" numberOfLines={2}>
                    {hit.name}
                </Label>
                {hit.text !== null && <Excerpt text={hit.text} words={words} />}
                <Label variant="small" numberOfLines={1} marginTop="xs">
                    {whereabouts(hit)}
                </Label>
            </Block>
        </Tappable>
    );
}
