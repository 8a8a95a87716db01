import { useEffect, type ReactNode } from 'react';
import { useNotice } from '../stores/notice';
import { finishRecording, recoverRecordings, useRecorder } from '../stores/recorder';
import { useShownNote } from '../stores/shownNote';
import { NoticeBar } from './NoticeBar';
import { RecorderBar } from './RecorderBar';

/** Lies below every screen, so that a live microphone is never out of sight. */
export function LectureHost(): ReactNode {
    const mishap = useNotice();
    const take = useRecorder((state) => state.take);
    const shownNoteId = useShownNote((state) => state.noteId);
    useEffect(() => void recoverRecordings(), []);

    if (take && take.recording.noteId !== shownNoteId) {
        return <RecorderBar phase={take.phase} onStop={finishRecording} />;
    }
    return (mishap.notice ?? mishap.silence) && <NoticeBar {...mishap} />;
}
