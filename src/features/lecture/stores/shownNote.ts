import { create } from 'zustand';

/** The note whose lecture bar is on screen. Any other's recording shows below the whole app. */
export const useShownNote = create<{ noteId: string | null }>(() => ({ noteId: null }));
