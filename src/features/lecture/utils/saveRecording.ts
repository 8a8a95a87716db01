import { indexStream, microphone, type Silence } from '@/services/audio';
import { isMediaPath } from '@/services/database/mediaRefs';
import { withMediaHeld } from '@/services/database/mediaSweep';
import { deleteRecording, updateRecording, type Recording } from '@/services/database/recordings';
import { fileSize, mediaPath, removePath } from '@/services/files';

interface Saved {
    readonly recording: Recording;
    readonly silence: Silence | null;
}

/**
 * Turns what a capture left into a seekable file, whether it was stopped or cut off. One with no
 * sound is dropped, and gives null. It can be tried again after a failure or a crash at any step.
 */
export async function saveRecording(unsaved: Recording): Promise<Saved | null> {
    // A backup can bring such a row, which would stand in the way of every new recording.
    if (!isMediaPath(unsaved.filePath)) {
        await deleteRecording(unsaved.id);
        return null;
    }
    const file = mediaPath(unsaved.filePath);
    // A browser writes through a second file, which no row names.
    const sound = await withMediaHeld(async () => {
        if (!(await fileSize(file))) await microphone.collect(file);
        return (await fileSize(file)) ? indexStream(file) : null;
    });
    if (!sound) {
        await deleteRecording(unsaved.id);
        await removePath(file);
        return null;
    }
    const recording = {
        ...unsaved,
        durationMs: Math.round(sound.lengthMs),
        state: 'saved' as const,
    };
    await updateRecording(recording);
    return { recording, silence: sound.silence };
}
