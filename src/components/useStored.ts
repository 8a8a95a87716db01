import { useIsFocused } from '@react-navigation/native';
import {
    keepPreviousData,
    QueryClient,
    useQuery,
    type QueryKey,
    type UseQueryResult,
} from '@tanstack/react-query';
import { onWrite } from '@/services/database/connection';

export const queryClient = new QueryClient({
    // By default, queries pause while the device is offline.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});

onWrite(() => void queryClient.invalidateQueries());

/**
 * A read of the database that follows every write. Only the focused screen reads again at once,
 * so nothing runs under the editor; the others catch up when they return. `load` gives null, not
 * undefined, for nothing. With `keepPrevious`, the last key's data stays until the next arrives.
 */
export function useStored<T>(
    queryKey: QueryKey,
    load: () => Promise<T>,
    { enabled = true, keepPrevious = false } = {},
): UseQueryResult<T> {
    return useQuery({
        queryKey,
        queryFn: load,
        enabled,
        subscribed: useIsFocused(),
        placeholderData: keepPrevious ? keepPreviousData : undefined,
    });
}
