import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { timeNote } from '../utils/noteTimer';

/** Counts time for a note for as long as the calling screen is the one in front. */
export function useNoteTimer(noteId: string): void {
    useFocusEffect(useCallback(() => timeNote(noteId), [noteId]));
}
