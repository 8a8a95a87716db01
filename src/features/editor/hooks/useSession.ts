import { useEffect, useState } from 'react';
import { markOpened, readNote } from '@/services/database/notes';
import { openNote } from '@/services/pages';
import { currentThemeName } from '@/theme';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { Session } from '../utils/Session';

/** A query takes a few round trips to start, and each would wait behind the editor's mounting. */
const HEAD_START_MS = 16;

async function openSession(noteId: string, pageId?: string): Promise<Session> {
    const note = await readNote(noteId);
    if (!note) throw new Error('The note no longer exists');
    const look = {
        palette: PAGE_PALETTES[currentThemeName()],
        keepsPdfColours: note.keepsPdfColours,
    };
    const session = new Session(note, await openNote(noteId), look, pageId);
    const { firstRead } = session.engine;
    firstRead.then(() => markOpened(noteId)).catch(() => undefined);
    await Promise.race([firstRead, new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))]);
    return session;
}

/** Keeps the note open while the component is mounted. Null while it opens. */
export function useSession(noteId: string, pageId?: string): Session | Error | null {
    const [outcome, setOutcome] = useState<Session | Error | null>(null);
    useEffect(() => {
        const opening = openSession(noteId, pageId);
        opening.then(setOutcome, (error: unknown) => setOutcome(new Error(String(error))));
        return () =>
            void opening.then(
                (session) => session.close(),
                () => undefined,
            );
    }, [noteId, pageId]);
    return outcome;
}
