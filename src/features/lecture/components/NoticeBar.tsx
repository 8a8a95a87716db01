import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ActionButton, Glyph, IconButton, Label } from '@/components';
import { t } from '@/i18n';
import { microphone } from '@/services/audio';
import { setNotice, type Notice } from '../stores/notice';
import { LONGEST_HOURS } from '../utils/limits';
import { Bar } from './Bar';

export function NoticeBar({ notice }: { notice: Notice }): ReactNode {
    const { openSettings } = microphone;
    const key = notice === 'denied' && !openSettings ? 'deniedInBrowser' : notice;
    const message = t(`lecture.notice.${key}`, { hours: LONGEST_HOURS });
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

    return (
        <Bar paddingLeft="m" paddingVertical="s" gap="sm">
            <Glyph icon={Info} size={20} />
            <Label variant="detail" color="text" role="alert" flex={1}>
                {message}
            </Label>
            {notice === 'denied' && openSettings && (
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
