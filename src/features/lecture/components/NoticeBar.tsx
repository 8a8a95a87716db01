import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ActionButton, Glyph, IconButton, Label } from '@/components';
import { t } from '@/i18n';
import { microphone } from '@/services/audio';
import { setNotice, type Mishap } from '../stores/notice';
import { clockTime } from '../utils/clockTime';
import { LONGEST_HOURS } from '../utils/limits';
import { Bar } from './Bar';

function messageOf({ notice, silence }: Mishap): string {
    const key = notice === 'denied' && !microphone.openSettings ? 'deniedInBrowser' : notice;
    const cause = key && t(`lecture.notice.${key}`, { hours: LONGEST_HOURS });
    const gaps =
        silence &&
        t('lecture.notice.silence', {
            length: clockTime(silence.totalMs),
            start: clockTime(silence.firstAtMs),
        });
    return [cause, gaps].filter(Boolean).join(' ');
}

export function NoticeBar(mishap: Mishap): ReactNode {
    const { openSettings } = microphone;
    const needsPermission = mishap.notice === 'denied' || mishap.notice === 'foregroundOnly';
    const message = messageOf(mishap);
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

    return (
        <Bar paddingLeft="m" paddingVertical="s" gap="sm">
            <Glyph icon={Info} size={20} />
            <Label variant="detail" color="text" role="alert" flex={1}>
                {message}
            </Label>
            {needsPermission && openSettings && (
                <ActionButton
                    label={t('lecture.openSettings')}
                    maxWidth="35%"
                    onPress={openSettings}
                />
            )}
            <IconButton
                icon={X}
                colour="quiet"
                label={t('lecture.dismiss')}
                onPress={() => setNotice(null)}
            />
        </Bar>
    );
}
