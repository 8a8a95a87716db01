import { t } from '@/i18n';
import { BackupTooNewError, isDamage } from './archive';
import type { CreatedBackup } from './createBackup';
import type { RestoredBackup } from './restoreBackup';
import { contentsText, sizeText } from './wording';

/** How a backup or restore ended, in the user's words. */
export interface Outcome {
    readonly failed: boolean;
    readonly title: string;
    readonly detail: string;
}

export function createdOutcome({ name, bytes, missingFiles }: CreatedBackup): Outcome {
    const lines: string[] = [t('backup.createdDetail', { name, size: sizeText(bytes) })];
    if (missingFiles > 0) lines.push(t('backup.missingFiles', { count: missingFiles }));
    return { failed: false, title: t('backup.created'), detail: lines.join('\n') };
}

export function restoredOutcome({ mode, notebooks, selection }: RestoredBackup): Outcome {
    const detail = t(`backup.doneDetail.${mode}`, { contents: contentsText(notebooks, selection) });
    return { failed: false, title: t(`backup.done.${mode}`), detail };
}

/** `title` is for a failure with no name of its own. */
export function failedOutcome(error: unknown, title: string): Outcome {
    if (isDamage(error)) {
        return { failed: true, title: t('backup.damaged'), detail: t('backup.damagedDetail') };
    }
    if (error instanceof BackupTooNewError) {
        return { failed: true, title: t('backup.tooNew'), detail: t('backup.tooNewDetail') };
    }
    return { failed: true, title, detail: t('backup.failedDetail', { cause: String(error) }) };
}
