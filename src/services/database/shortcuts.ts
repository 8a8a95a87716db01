import { read } from './connection';
import { selectNotebooks, type Notebook } from './notebooks';
import { selectNotes, type Note } from './notes';

const RECENT_NOTES = 10;

/** What Home offers to open. */
export interface Shortcuts {
    readonly hasNotebooks: boolean;
    /** The last opened first. */
    readonly recent: readonly Note[];
    readonly favourites: {
        readonly notebooks: readonly Notebook[];
        readonly notes: readonly Note[];
    };
}

export function readShortcuts(): Promise<Shortcuts> {
    return read(async (sql) => {
        // Reading a notebook counts its notes, so only the favourites are read.
        const notebooks: Notebook[] = [];
        for (const { id } of await sql.all<{ id: string }>(
            'SELECT id FROM notebooks WHERE favourite ORDER BY sort_index',
        )) {
            notebooks.push(...(await selectNotebooks(sql, id)));
        }
        const notes = await selectNotes(sql, 'WHERE favourite ORDER BY folded');
        return {
            hasNotebooks: Boolean(await sql.first('SELECT 1 FROM notebooks LIMIT 1')),
            recent: await selectNotes(sql, 'ORDER BY last_opened_at DESC LIMIT ?', [RECENT_NOTES]),
            favourites: { notebooks, notes },
        };
    });
}
