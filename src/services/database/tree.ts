import { read } from './connection';
import { folderAt, type Folder } from './folder';
import { selectNotebooks } from './notebooks';
import { sortNotes } from './noteOrder';
import { selectNotes, type Note } from './notes';
import type { ItemRef, Place } from './place';
import { selectSection } from './sections';
import type { Sql } from './sql';

// Sections nest to any depth, so nothing here recurses.

interface SectionRow {
    id: string;
    name: string;
    parentId: string;
    depth: number;
    noteCount: number;
}

export interface Contents {
    readonly folder: Folder;
    /** From the notebook down to the folder itself. */
    readonly trail: readonly Folder[];
    readonly sections: readonly Folder[];
    readonly notes: readonly Note[];
}

export interface Walk {
    readonly name: string;
    /** Each note, with the sections between the item and it. */
    readonly notes: readonly { readonly note: Note; readonly folders: readonly Folder[] }[];
}

function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
    const groups = new Map<string, T[]>();
    for (const item of items) {
        const group = groups.get(keyOf(item));
        if (group) group.push(item);
        else groups.set(keyOf(item), [item]);
    }
    return groups;
}

async function selectOutline(sql: Sql, notebookId: string | null): Promise<Folder[]> {
    const rows = await sql.all<SectionRow>(
        `SELECT id, name, COALESCE(parent_section_id, notebook_id) AS parentId, depth,
                (SELECT COUNT(*) FROM notes WHERE section_id = sections.id) AS noteCount
         FROM sections ${notebookId ? 'WHERE notebook_id = ?' : ''}
         ORDER BY depth DESC, sort_index`,
        notebookId ? [notebookId] : [],
    );
    const children = groupBy(rows, (row) => row.parentId);
    // The deepest come first, so a section's children are totalled before it is.
    for (const row of rows) {
        for (const child of children.get(row.id) ?? []) row.noteCount += child.noteCount;
    }

    const outline: Folder[] = [];
    const waiting: Folder[] = (await selectNotebooks(sql, notebookId)).reverse();
    for (let folder = waiting.pop(); folder; folder = waiting.pop()) {
        outline.push(folder);
        for (const row of children.get(folder.id)?.reverse() ?? []) {
            const place = { notebookId: folder.place.notebookId, sectionId: row.id };
            waiting.push({ ...row, kind: 'section', colour: folder.colour, place });
        }
    }
    return outline;
}

/** The outline of the notebook that now holds a folder. It is empty if the folder is gone. */
async function outlineAround(sql: Sql, { id }: ItemRef): Promise<Folder[]> {
    return selectOutline(sql, (await selectSection(sql, id))?.notebookId ?? id);
}

/** A folder of an outline, and all that follow it at a greater depth. */
export function branchOf(outline: readonly Folder[], id: string): Folder[] {
    const start = outline.findIndex((folder) => folder.id === id);
    if (start < 0) return [];
    const end = outline.findIndex(
        (folder, at) => at > start && folder.depth <= outline[start]!.depth,
    );
    return outline.slice(start, end < 0 ? undefined : end);
}

/** The folders from a notebook down to the one with `id`. */
export function trailTo(outline: readonly Folder[], id: string | null): Folder[] {
    const trail: Folder[] = [];
    for (const folder of outline) {
        trail.splice(folder.depth, Infinity, folder);
        if (folder.id === id) return trail;
    }
    return [];
}

/** Every notebook and section, each followed by what it holds. */
export function readOutline(): Promise<Folder[]> {
    return read((sql) => selectOutline(sql, null));
}

/** What is directly inside a place, or null once the place is gone. */
export function readContents(place: Place): Promise<Contents | null> {
    const item = folderAt(place);
    return read(async (sql) => {
        const outline = await outlineAround(sql, item);
        const trail = trailTo(outline, item.id);
        const folder = trail.at(-1);
        if (!folder) return null;
        const params = [folder.place.notebookId, folder.place.sectionId];
        return {
            folder,
            trail,
            sections: outline.filter((other) => other.parentId === item.id),
            notes: await selectNotes(sql, 'WHERE notebook_id = ? AND section_id IS ?', params),
        };
    });
}

/** An item's notes in reading order: a folder's own by title, then each of its sections'. */
export function walkNotes(item: ItemRef): Promise<Walk> {
    return read(async (sql) => {
        if (item.kind === 'note') {
            const found = await selectNotes(sql, 'WHERE id = ?', [item.id]);
            return {
                name: found[0]?.title ?? '',
                notes: found.map((note) => ({ note, folders: [] })),
            };
        }
        const branch = branchOf(await outlineAround(sql, item), item.id);
        const [top] = branch;
        if (!top) return { name: '', notes: [] };
        const all = await selectNotes(sql, 'WHERE notebook_id = ?', [top.place.notebookId]);
        const byFolder = groupBy(sortNotes(all, 'title'), (note) => folderAt(note).id);
        const trail: Folder[] = [];
        const notes = branch.flatMap((folder) => {
            trail.splice(folder.depth - top.depth, Infinity, folder);
            return (byFolder.get(folder.id) ?? []).map((note) => ({
                note,
                folders: trail.slice(1),
            }));
        });
        return { name: top.name, notes };
    });
}
