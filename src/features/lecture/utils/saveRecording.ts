import { newId } from '@/page/model/ids';
import { microphone, remux } from '@/services/audio';
import { withMediaHeld } from '@/services/database/mediaSweep';
import { deleteRecording, updateRecording, type Recording } from '@/services/database/recordings';
import {
    childPath,
    fileSize,
    mediaPath,
    moveFile,
    removePath,
    withTempFolder,
} from '@/services/files';

function indexedCopy(recording: Recording): Promise<Recording | null> {
    return withTempFolder(async (folder) => {
        const stream = mediaPath(recording.filePath);
        const draft = childPath(folder, 'draft');
        const durationMs = (await fileSize(stream)) ? await remux(stream, draft) : 0;
        if (durationMs === 0) return null;
        const filePath = `audio/${newId()}.m4a`;
        await moveFile(draft, mediaPath(filePath));
        return { ...recording, filePath, durationMs, state: 'saved' };
    });
}

/**
 * Turns what a capture left into a seekable file, whether it was stopped or cut off. One with no
 * sound is dropped, and gives null. The stream goes last, so this can be tried again after a
 * failure or a crash at any step.
 */
export function saveRecording(recording: Recording): Promise<Recording | null> {
    return withMediaHeld(async () => {
        const stream = mediaPath(recording.filePath);
        if (!(await fileSize(stream))) await microphone.collect(stream);
        const saved = await indexedCopy(recording);
        await (saved ? updateRecording(saved) : deleteRecording(recording.id));
        await removePath(stream);
        return saved;
    });
}
