import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { closePlayback, cue, usePlayback } from '../stores/playback';
import { finishRecording, useRecorder } from '../stores/recorder';
import { useShownNote } from '../stores/shownNote';
import { PlaybackBar } from './PlaybackBar';
import { RecorderBar } from './RecorderBar';

async function stopAndListen(): Promise<void> {
    const saved = await finishRecording();
    if (saved?.noteId === useShownNote.getState().noteId) cue(saved);
}

export function LectureBar({ noteId }: { noteId: string }): ReactNode {
    const take = useRecorder((state) => state.take);
    const cued = usePlayback((state) => state.recording);
    useFocusEffect(
        useCallback(() => {
            useShownNote.setState({ noteId });
            return () => {
                useShownNote.setState({ noteId: null });
                closePlayback();
            };
        }, [noteId]),
    );

    if (take?.recording.noteId === noteId) {
        return <RecorderBar phase={take.phase} onStop={stopAndListen} />;
    }
    return cued?.noteId === noteId && <PlaybackBar recording={cued} />;
}
