import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reportIfUnsaved, showToast } from '@/components';
import { t } from '@/i18n';
import { useClockReading } from '../hooks/useClockReading';
import { endBlock, focusBlock, secondsLeft, type FocusBlock } from '../stores/focusBlock';
import { formatDuration } from '../utils/formatDuration';

async function complete(block: FocusBlock): Promise<void> {
    if (!(await reportIfUnsaved(endBlock(block)))) return;
    showToast(t('study.focus.announcement', { time: formatDuration(block.plannedMin * 60) }));
    await notificationAsync(NotificationFeedbackType.Success);
}

/** Saves and announces a finished block on any screen, once the user is there to see it. */
export function FocusHost(): null {
    const block = focusBlock.useValue();
    const finished = useClockReading(block?.runningSince ? 1000 : null, (now) =>
        block && secondsLeft(block, now) === 0 && AppState.currentState === 'active' ? block : null,
    );
    useEffect(() => {
        if (finished) void complete(finished);
    }, [finished]);
    return null;
}
