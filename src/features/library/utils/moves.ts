import { showToast, reportIfUnsaved } from '@/components';
import { ensureAllowed } from '@/features/pro';
import { t } from '@/i18n';
import type { Folder } from '@/services/database/folder';
import { reorderNotebook } from '@/services/database/notebooks';
import { moveNote } from '@/services/database/notes';
import type { ItemRef } from '@/services/database/place';
import { moveSection, nestNotebook } from '@/services/database/treeEdits';

const MOVES = { note: moveNote, section: moveSection, notebook: nestNotebook };

export async function moveItem(item: ItemRef, target: Folder): Promise<void> {
    const moved = await reportIfUnsaved(MOVES[item.kind](item.id, target.place));
    if (moved) showToast(t('library.moved', { name: target.name }));
}

export async function reorder(notebook: Folder, position: number): Promise<void> {
    if (await ensureAllowed({ kind: 'move' }))
        await reportIfUnsaved(reorderNotebook(notebook.id, position));
}
