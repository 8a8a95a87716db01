import { useIsFocused, useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { RowGroup, ValueRow } from '@/components';
import { t } from '@/i18n';
import { useClockReading } from '../hooks/useClockReading';
import { focusBlock, focusMinutes, secondsLeft } from '../stores/focusBlock';
import { formatDuration } from '../utils/formatDuration';

/** The way to the Focus screen, which says how the block under way stands. */
export function FocusButton(): ReactNode {
    const navigation = useNavigation();
    const block = focusBlock.useValue();
    const length = formatDuration(focusMinutes.useValue() * 60);
    const status = useClockReading(useIsFocused() && block ? 1000 : null, (now) => {
        if (!block) return length;
        if (block.runningSince === null) return t('study.focus.paused');
        return t('study.focus.minutesLeft', { minutes: Math.ceil(secondsLeft(block, now) / 60) });
    });
    return (
        <RowGroup>
            <ValueRow
                icon={Timer}
                label={t('study.focus.title')}
                value={status}
                onPress={() => navigation.navigate('Focus')}
            />
        </RowGroup>
    );
}
