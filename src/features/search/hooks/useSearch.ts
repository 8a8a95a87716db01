import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStored } from '@/components';
import { searchLibrary, searchWords, type GroupOfHits } from '@/services/database/search';

// Queries take turns on one connection, so one for each key would leave the last waiting.
const TYPING_PAUSE_MS = 120;

export interface Findings {
    readonly words: readonly string[];
    readonly groups: readonly GroupOfHits[];
}

/** Null while there is nothing to look for. The last findings stay until the next arrive. */
export function useSearch(
    typed: string,
    tagIds: readonly string[],
): UseQueryResult<Findings | null> {
    const [query, setQuery] = useState(typed);
    useEffect(() => {
        const pause = setTimeout(() => setQuery(typed), TYPING_PAUSE_MS);
        return () => clearTimeout(pause);
    }, [typed]);

    const words = searchWords(query);
    const find = async (): Promise<Findings | null> =>
        words.length + tagIds.length === 0
            ? null
            : { words, groups: await searchLibrary(words, tagIds) };
    return useStored(['search', words, tagIds], find, { keepPrevious: true });
}
