import type { UseQueryResult } from '@tanstack/react-query';
import { useStored } from '@/components';
import { listTags, type Tag } from '@/services/database/tags';

export function useTags(): UseQueryResult<Tag[]> {
    return useStored(['tags'], listTags);
}
