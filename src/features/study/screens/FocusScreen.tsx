import { format } from 'date-fns/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { Block, RowGroup, StackFrame, useStored, ValueRow } from '@/components';
import { t } from '@/i18n';
import { focusSessionsSince } from '@/services/database/focusSessions';
import { BlockControls, NewBlockControls } from '../components/FocusControls';
import { FocusRing } from '../components/FocusRing';
import { useToday } from '../hooks/useToday';
import { focusBlock, focusMinutes } from '../stores/focusBlock';
import { formatDuration } from '../utils/formatDuration';

export function FocusScreen(): ReactNode {
    const block = focusBlock.useValue();
    const minutes = focusMinutes.useValue();
    return (
        <StackFrame title={t('study.focus.title')}>
            <Block width="100%" maxWidth={440} alignSelf="center" gap="l" paddingTop="m">
                <FocusRing block={block} minutes={minutes} />
                {block ? <BlockControls block={block} /> : <NewBlockControls minutes={minutes} />}
                <TodaysBlocks />
            </Block>
        </StackFrame>
    );
}

function TodaysBlocks(): ReactNode {
    const today = useToday();
    const { data: sessions } = useStored(['focusSessions', today], () => focusSessionsSince(today));
    if (!sessions?.length) return null;
    return (
        <RowGroup caption={t('study.focus.today')}>
            {sessions.map(({ id, completed, actualSec, endedAt }) => (
                <ValueRow
                    key={id}
                    icon={completed ? CircleCheck : CircleStop}
                    label={formatDuration(actualSec)}
                    detail={t(completed ? 'study.focus.completed' : 'study.focus.stopped')}
                    value={format(endedAt, 'p')}
                />
            ))}
        </RowGroup>
    );
}
