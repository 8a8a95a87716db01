import { readNote } from '@/services/database/notes';
import type { ItemRef } from '@/services/database/place';
import { readSection } from '@/services/database/sections';

/** The notebook that holds a note or a section. */
export async function notebookOf({ kind, id }: ItemRef): Promise<ItemRef> {
    const held = await (kind === 'note' ? readNote(id) : readSection(id));
    return { kind: 'notebook', id: held!.notebookId };
}
