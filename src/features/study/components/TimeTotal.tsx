import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Block, Glyph, Label, useStored } from '@/components';
import { t } from '@/i18n';
import type { ItemRef } from '@/services/database/place';
import { secondsSpentIn } from '@/services/database/time';
import { formatDuration } from '../utils/formatDuration';

/** All the time spent in a note, section or notebook. Nothing shows until there is some. */
export function TimeTotal({ item }: { item: ItemRef }): ReactNode {
    const { data: seconds } = useStored(['timeSpent', item.kind, item.id], () =>
        secondsSpentIn(item),
    );
    if (!seconds) return null;
    const time = formatDuration(seconds);
    return (
        <Block flexDirection="row" alignItems="center" gap="xs">
            <Glyph icon={Clock} colour="quiet" size={14} />
            <Label variant="detail" aria-label={t('study.studied', { time })}>
                {time}
            </Label>
        </Block>
    );
}
