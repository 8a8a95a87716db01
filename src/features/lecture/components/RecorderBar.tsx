import Circle from 'lucide-react-native/icons/circle';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { Glyph, IconButton, Label } from '@/components';
import { t } from '@/i18n';
import { pauseRecording, resumeRecording, useRecorder, type Phase } from '../stores/recorder';
import { Bar } from './Bar';
import { Clock } from './Clock';

export function RecorderBar({ phase, onStop }: { phase: Phase; onStop(): void }): ReactNode {
    const recordedMs = useRecorder((state) => Math.floor(state.recordedMs / 1000) * 1000);
    const isSilent = useRecorder((state) => state.isSilent);
    const isLive = phase === 'recording';
    const disabled = phase === 'saving';
    return (
        <Bar paddingLeft="m" gap="s">
            <Glyph icon={Circle} colour={isLive ? 'danger' : 'quiet'} size={12} filled />
            <Clock ms={recordedMs} testID="recorded-time" />
            <Label variant="detail" aria-live="polite" flex={1}>
                {t(`lecture.phase.${isLive && isSilent ? 'silent' : phase}`)}
            </Label>
            <IconButton
                icon={isLive ? Pause : Mic}
                label={t(isLive ? 'lecture.pauseRecording' : 'lecture.resumeRecording')}
                disabled={disabled}
                onPress={isLive ? pauseRecording : resumeRecording}
            />
            <IconButton
                icon={Square}
                colour="danger"
                backgroundColor="dangerFill"
                label={t('lecture.stopRecording')}
                disabled={disabled}
                onPress={onStop}
            />
        </Bar>
    );
}
