import { useEffect } from 'react';
import { timeNote } from '../utils/noteTimer';

/** Counts time for a note for as long as the calling screen is open. */
export function useNoteTimer(noteId: string): void {
    useEffect(() => timeNote(noteId), [noteId]);
}
