import type { ItemRef } from '@/services/database/place';

// PENDING
export const FocusScreen = (): null => null;
export const FocusHost = (): null => null;
export const TimeTotal = (_: { item: ItemRef }): null => null;
export const useNoteTimer = (_noteId: string): void => undefined;
export const reportActivity = (_kind: 'edit' | 'read'): void => undefined;
