import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { IconButton } from '@/components';
import { ensureAllowed } from '@/features/pro';
import { t } from '@/i18n';
import { useRecordings } from '../hooks/useRecordings';
import { cue, usePlayback } from '../stores/playback';
import { startRecording, useRecorder } from '../stores/recorder';

/** Record, and Listen once the note has a recording. Listening doesn't need Pro. */
export function RecordButton({ noteId }: { noteId: string }): ReactNode {
    const isRecording = useRecorder(({ take }) => take !== null);
    const isListening = usePlayback(({ recording }) => recording?.noteId === noteId);
    const latest = useRecordings(noteId).at(-1);

    async function record(): Promise<void> {
        if (await ensureAllowed({ kind: 'recording' })) await startRecording(noteId);
    }

    return (
        <>
            <IconButton
                icon={Mic}
                label={t('lecture.record')}
                disabled={isRecording}
                onPress={record}
            />
            {latest && (
                <IconButton
                    icon={Headphones}
                    label={t('lecture.listen')}
                    selected={isListening}
                    disabled={isRecording}
                    onPress={() => cue(isListening ? null : latest)}
                />
            )}
        </>
    );
}
