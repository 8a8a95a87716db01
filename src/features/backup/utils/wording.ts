import { t } from '@/i18n';
import type { Selection } from '@/services/database/dump';
import type { Notebook } from '@/services/database/notebooks';

export function sizeText(bytes: number): string {
    if (bytes >= 1e9) return t('backup.gigabytes', { size: (bytes / 1e9).toFixed(1) });
    if (bytes >= 1e6) return t('backup.megabytes', { size: (bytes / 1e6).toFixed(1) });
    return t('backup.kilobytes', { size: Math.ceil(bytes / 1e3) });
}

/** Such as "2 notebooks with 14 notes". */
export function contentsText(notebooks: readonly Notebook[], selection: Selection = null): string {
    const chosen = notebooks.filter(({ id }) => selection?.includes(id) ?? true);
    const noteCount = chosen.reduce((total, notebook) => total + notebook.noteCount, 0);
    return t('backup.contents', {
        notebooks: t('backup.notebooks', { count: chosen.length }),
        notes: t('backup.notes', { count: noteCount }),
    });
}
