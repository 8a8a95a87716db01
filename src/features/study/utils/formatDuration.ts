import { t } from '@/i18n';

/** Rounded down to the minute, or to the second below one. */
export function formatDuration(totalSeconds: number): string {
    const seconds = Math.floor(totalSeconds);
    const hours = Math.floor(seconds / 3600);
    const minutes = Math.floor(seconds / 60) % 60;
    if (seconds > 0 && seconds < 60) return t('study.seconds', { seconds });
    if (hours === 0) return t('study.minutes', { minutes });
    return t(minutes === 0 ? 'study.hours' : 'study.hoursAndMinutes', { hours, minutes });
}
