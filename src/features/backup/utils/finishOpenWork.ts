import { finishRecording } from '@/features/lecture';
import { saveOpenNotes } from '@/services/pages';

/** Stores what is still only in memory, so that a backup holds it and a restore isn't undone. */
export async function finishOpenWork(): Promise<void> {
    await finishRecording();
    await saveOpenNotes();
}
