import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { readPageState } from '@/services/database/pages';
import { drawPreview } from '@/services/pages';
import { useThemeName } from '@/theme';
import { useStored } from './useStored';

interface PagePreviewProps {
    pageId: string;
    width: number;
    height: number;
}

/** The top of a page as the painter draws it. It is drawn again only when the page changes. */
export function PagePreview({ pageId, ...size }: PagePreviewProps): ReactNode {
    const theme = useThemeName();
    const { data: state } = useStored(['pageState', pageId], () => readPageState(pageId));
    const { data: uri } = useQuery({
        queryKey: ['preview', pageId, state?.revision, state?.keepsPdfColours, theme],
        queryFn: state ? ({ signal }) => drawPreview(state, theme, signal) : skipToken,
        staleTime: 'static',
        subscribed: useIsFocused(),
        placeholderData: keepPreviousData,
    });
    return <Image source={uri} style={size} contentPosition="top left" cachePolicy="none" alt="" />;
}
