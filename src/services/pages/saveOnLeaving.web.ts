import type { Edit } from '@/page/model/edit';
import { saveEdit } from '../database/pages';
import { saveOpenNotes, unsavedEdits } from './openNotes';

// A closing tab gives the database no time, so unsaved edits wait here for the next launch.
const STASH = 'unsaved-edits';

function stash(): void {
    const plain = (_: string, value: unknown): unknown =>
        value instanceof Float32Array ? [...value] : value;
    localStorage.setItem(STASH, JSON.stringify(unsavedEdits(), plain));
}

/** Saves open notes as the tab is hidden or closed. Call it once, at launch. */
export async function saveOnLeaving(): Promise<void> {
    const stashed = JSON.parse(localStorage.getItem(STASH) ?? '[]') as [string, Edit][];
    for (const [noteId, edit] of stashed) await saveEdit(noteId, edit);
    localStorage.removeItem(STASH);

    addEventListener('pagehide', stash);
    addEventListener('pageshow', () => localStorage.removeItem(STASH));
    document.addEventListener('visibilitychange', () => {
        saveOpenNotes().catch(() => undefined);
    });
}
