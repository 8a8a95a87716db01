import ListMusic from 'lucide-react-native/icons/list-music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, type ReactNode } from 'react';
import { ActionButton, Block, IconButton, Label } from '@/components';
import { reportActivity } from '@/features/study';
import { t } from '@/i18n';
import type { Recording } from '@/services/database/recordings';
import { useRecordings } from '../hooks/useRecordings';
import { closePlayback, togglePlay, usePlayback } from '../stores/playback';
import { Bar } from './Bar';
import { openRecordingsMenu } from './openRecordingsMenu';
import { Scrubber } from './Scrubber';

export function PlaybackBar({ recording }: { recording: Recording }): ReactNode {
    const recordings = useRecordings(recording.noteId);
    const playing = usePlayback((state) => state.playing);
    useEffect(() => usePlayback.subscribe(() => reportActivity('read')), []);

    return (
        <Bar flexDirection="column" alignItems="stretch" gap="none">
            <Block flexDirection="row" alignItems="center" gap="xs" paddingLeft="s">
                <Label variant="detail" flex={1}>
                    {t('lecture.tapToHear')}
                </Label>
                <IconButton
                    icon={ListMusic}
                    label={t('lecture.recordings')}
                    onPress={() => openRecordingsMenu(recordings, recording)}
                />
                <ActionButton
                    kind="plain"
                    label={t('lecture.write')}
                    paddingVertical="s"
                    paddingHorizontal="s"
                    onPress={closePlayback}
                />
            </Block>
            <Block flexDirection="row" alignItems="center" gap="sm" paddingRight="s">
                <IconButton
                    icon={playing ? Pause : Play}
                    backgroundColor="recessed"
                    label={t(playing ? 'lecture.pause' : 'lecture.play')}
                    onPress={togglePlay}
                />
                <Scrubber key={recording.id} durationMs={recording.durationMs} />
            </Block>
        </Bar>
    );
}
