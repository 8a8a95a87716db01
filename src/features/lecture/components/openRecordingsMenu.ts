import { format } from 'date-fns/format';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Trash from 'lucide-react-native/icons/trash';
import { askToConfirm, openMenu, reportIfUnsaved } from '@/components';
import { t } from '@/i18n';
import { deleteRecording, type Recording } from '@/services/database/recordings';
import { mediaPath, removePath } from '@/services/files';
import { cue } from '../stores/playback';
import { clockTime } from '../utils/clockTime';

/** Chooses among a note's recordings, or deletes the one on the scrubber. */
export function openRecordingsMenu(recordings: readonly Recording[], cued: Recording): void {
    const number = recordings.findIndex(({ id }) => id === cued.id) + 1;

    async function askToDelete(): Promise<void> {
        const confirmed = await askToConfirm({
            title: t('lecture.deleteTitle', { number }),
            message: t('lecture.deleteMessage'),
            action: t('common.delete'),
            danger: true,
        });
        if (!confirmed || !(await reportIfUnsaved(deleteRecording(cued.id)))) return;
        cue(recordings.filter(({ id }) => id !== cued.id).at(-1) ?? null);
        await removePath(mediaPath(cued.filePath));
    }

    openMenu(t('lecture.recordings'), [
        ...recordings.map((recording, index) => ({
            icon: AudioLines,
            label: t('lecture.recordingName', {
                number: index + 1,
                start: format(recording.startedAt, 'd MMM, p'),
            }),
            note: clockTime(recording.durationMs),
            selected: recording.id === cued.id,
            onPress: () => cue(recording),
        })),
        { icon: Trash, label: t('lecture.delete', { number }), danger: true, onPress: askToDelete },
    ]);
}
