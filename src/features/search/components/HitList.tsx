import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Label, useBottomClearance } from '@/components';
import { t } from '@/i18n';
import { HITS_PER_GROUP, type GroupOfHits, type SearchHit } from '@/services/database/search';
import type { Findings } from '../hooks/useSearch';
import { HitRow } from './HitRow';

type Line = { key: string } & (
    { type: 'heading' | 'footnote'; text: string } | { type: 'hit'; hit: SearchHit }
);

function linesOf({ group, hits, hasMore }: GroupOfHits): Line[] {
    const more = t('search.more', { limit: HITS_PER_GROUP });
    return [
        { key: group, type: 'heading', text: t(`search.groups.${group}`) },
        ...hits.map((hit): Line => ({ key: `${group} ${hit.pageId ?? hit.id}`, type: 'hit', hit })),
        ...(hasMore ? [{ key: `${group} more`, type: 'footnote', text: more } as const] : []),
    ];
}

export function HitList({ words, groups }: Findings): ReactNode {
    const paddingBottom = useBottomClearance();
    const list = useRef<FlashListRef<Line>>(null);
    const phrase = words.join(' ');
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [phrase]);

    const draw = ({ item }: { item: Line }): ReactElement => {
        if (item.type === 'hit') return <HitRow hit={item.hit} words={words} />;
        const isHeading = item.type === 'heading';
        return (
            <Label
                variant={isHeading ? 'caption' : 'detail'}
                role={isHeading ? 'heading' : undefined}
                paddingHorizontal="xs"
                paddingVertical="s"
            >
                {item.text}
            </Label>
        );
    };
    return (
        <FlashList
            ref={list}
            data={groups.flatMap(linesOf)}
            renderItem={draw}
            keyExtractor={(line) => line.key}
            getItemType={(line) => line.type}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        />
    );
}
