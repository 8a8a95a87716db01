import { t } from '@/i18n';
import { NAME_LIMIT } from '@/services/database/names';

/** "Biology (restored)", then "Biology (restored 2)". A long name gives way to the ending. */
export function restoredName(name: string, attempt: number): string {
    const suffix =
        attempt === 1 ? t('backup.restoredSuffix') : t('backup.restoredAgainSuffix', { attempt });
    return (
        [...name]
            .slice(0, NAME_LIMIT - suffix.length)
            .join('')
            .trimEnd() + suffix
    );
}
