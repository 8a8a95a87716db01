import { create } from 'zustand';
import type { Edit } from '@/page/model/edit';
import { NoteDocument } from '@/page/model/NoteDocument';
import { holdMedia, sweepMedia } from '../database/mediaSweep';
import { readContent, readPages, saveEdit, type Salvage } from '../database/pages';
import { Autosave } from './Autosave';

export interface OpenNote {
    readonly document: NoteDocument;
    /** Saves at once. A note that can't be saved stays in memory until it can. */
    close(): Promise<void>;
}

interface Held {
    readonly document: NoteDocument;
    readonly autosave: Autosave;
    readonly releaseMedia: () => void;
    users: number;
}

const held = new Map<string, Held>();

/** The notes whose last save failed, and the notes in which a damaged row was passed over. */
export const useNoteTroubles = create<Record<'unsaved' | 'damaged', readonly string[]>>(() => ({
    unsaved: [],
    damaged: [],
}));

function flag(trouble: 'unsaved' | 'damaged', noteId: string, present: boolean): void {
    const ids = useNoteTroubles.getState()[trouble];
    if (ids.includes(noteId) === present) return;
    useNoteTroubles.setState({
        [trouble]: present ? [...ids, noteId] : ids.filter((id) => id !== noteId),
    });
}

function salvaged<T>(noteId: string, { value, damaged }: Salvage<T>): T {
    if (damaged > 0) flag('damaged', noteId, true);
    return value;
}

function letGoIfDone(noteId: string): void {
    const note = held.get(noteId);
    if (!note || note.users > 0 || note.autosave.unsaved.length > 0) return;
    held.delete(noteId);
    note.releaseMedia();
    // Whatever this misses goes at the next launch.
    sweepMedia().catch(() => undefined);
}

function holdOpen(note: Held): OpenNote['close'] {
    note.users++;
    return () => {
        note.users--;
        return note.autosave.flush().catch(() => undefined);
    };
}

export async function openNote(noteId: string): Promise<OpenNote> {
    const { value: pages, damaged } = await readPages(noteId);
    if (pages.length === 0) throw new Error('The note has no readable page');
    if (!held.has(noteId)) {
        // Afresh, since a restore may have mended the note.
        flag('damaged', noteId, damaged > 0);
        const autosave = new Autosave(
            (edit) => saveEdit(noteId, edit),
            (saved) => {
                flag('unsaved', noteId, !saved);
                letGoIfDone(noteId);
            },
        );
        const document = new NoteDocument(noteId, pages, {
            loadPage: async (pageId) => salvaged(noteId, await readContent(pageId)),
            save: (edit) => autosave.add(edit),
        });
        // Undo can bring back a photo or a PDF page, so their files stay while the note is open.
        held.set(noteId, { document, autosave, releaseMedia: holdMedia(), users: 0 });
    }
    const note = held.get(noteId)!;
    return { document: note.document, close: holdOpen(note) };
}

/** Keeps an open note open until `work` has edited it, even if its editor closes meanwhile. */
export function keepingOpen<T>({ noteId }: NoteDocument, work: () => Promise<T>): Promise<T> {
    const note = held.get(noteId);
    return work().finally(note && holdOpen(note));
}

/** Rejects if some ink couldn't be saved. */
export async function saveOpenNotes(): Promise<void> {
    await Promise.all([...held.values()].map((note) => note.autosave.flush()));
}

export function unsavedEdits(): [noteId: string, edit: Edit][] {
    return [...held].flatMap(([noteId, note]) =>
        note.autosave.unsaved.map((edit): [string, Edit] => [noteId, edit]),
    );
}
