import { askToConfirm, reportIfUnsaved } from '@/components';
import { t } from '@/i18n';
import { sweepMedia } from '@/services/database/mediaSweep';
import type { ItemRef } from '@/services/database/place';
import { deleteItem } from '@/services/database/treeEdits';

export async function confirmDelete(item: ItemRef, name: string, message: string): Promise<void> {
    const title = t('library.deleteTitle', { name });
    if (!(await askToConfirm({ title, message, action: t('common.delete'), danger: true }))) return;
    if (!(await reportIfUnsaved(deleteItem(item)))) return;
    // Files that can't be removed now are swept at the next launch.
    await sweepMedia().catch(console.warn);
}
