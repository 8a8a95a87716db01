import type { UseQueryResult } from '@tanstack/react-query';
import { useStored } from '@/components';
import { searchLibrary, searchWords, type GroupOfHits } from '@/services/database/search';

export interface Findings {
    readonly words: readonly string[];
    readonly groups: readonly GroupOfHits[];
}

/** Null while there is nothing to look for. The last findings stay until the next arrive. */
export function useSearch(
    query: string,
    tagIds: readonly string[],
): UseQueryResult<Findings | null> {
    const words = searchWords(query);
    const find = async (): Promise<Findings | null> =>
        words.length + tagIds.length === 0
            ? null
            : { words, groups: await searchLibrary(words, tagIds) };
    return useStored(['search', words, tagIds], find, { keepPrevious: true });
}
