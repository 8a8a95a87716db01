import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '@/i18n';
import { useColours } from '@/theme';
import { ActionButton } from './ActionButton';
import { Block } from './Block';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';

interface NoticeProps {
    icon: Icon;
    title: string;
    message?: string;
    action?: { label: string; onPress(): void };
}

const CENTRED = {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 'l',
} as const;

/** Fills a place that is empty or has failed, and says what to do next. */
export function Notice({ icon, title, message, action }: NoticeProps): ReactNode {
    return (
        <Block {...CENTRED}>
            <Block alignItems="center" gap="s" maxWidth={400}>
                <Block padding="l" marginBottom="s" borderRadius="pill" backgroundColor="recessed">
                    <Glyph icon={icon} colour="quiet" size={32} />
                </Block>
                <Label variant="title" textAlign="center">
                    {title}
                </Label>
                {message ? (
                    <Label color="quiet" textAlign="center">
                        {message}
                    </Label>
                ) : null}
                {action && <ActionButton marginTop="m" paddingHorizontal="l" {...action} />}
            </Block>
        </Block>
    );
}

export function Spinner(): ReactNode {
    return (
        <Block {...CENTRED}>
            <ActivityIndicator aria-label={t('common.loading')} color={useColours().quiet} />
        </Block>
    );
}

interface LoadedProps<T> {
    query: UseQueryResult<T>;
    children(data: T): ReactNode;
}

/** Shows a query's data, or that it is loading, or that it failed. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
    if (query.isPending) return <Spinner />;
    if (query.isSuccess) return children(query.data);
    return (
        <Notice
            icon={TriangleAlert}
            title={t('common.notLoaded')}
            message={query.error.message}
            action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
    );
}
