import type { Note } from './notes';

export const NOTE_ORDERS = ['updated', 'title'] as const;
export type NoteOrder = (typeof NOTE_ORDERS)[number];

// Numeric, so that "Lecture 2" comes before "Lecture 10".
const TITLES = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMPARISONS: Record<NoteOrder, (a: Note, b: Note) => number> = {
    updated: (a, b) => b.updatedAt - a.updatedAt,
    title: (a, b) => TITLES.compare(a.title, b.title) || a.createdAt - b.createdAt,
};

export function sortNotes(notes: readonly Note[], order: NoteOrder): Note[] {
    return [...notes].sort(COMPARISONS[order]);
}
