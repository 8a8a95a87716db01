import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStored } from '@/components';
import { folderAt } from '@/services/database/folder';
import type { Place } from '@/services/database/place';
import { readContents, type Contents } from '@/services/database/tree';

/** What a place holds. The screen leaves once the place is gone. */
export function useContents(place: Place): UseQueryResult<Contents | null> {
    const navigation = useNavigation();
    const query = useStored(['contents', folderAt(place).id], () => readContents(place));
    const gone = useIsFocused() && query.data === null && !query.isFetching;
    useEffect(() => {
        if (gone) navigation.goBack();
    }, [gone, navigation]);
    return query;
}
