import { useIsFocused } from '@react-navigation/native';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { lastBackupAt } from '../stores/lastBackup';

/** Such as "3 days", or null before the first full backup. */
export function useBackupAge(): string | null {
    // A tab stays mounted for days, so it works the age out again whenever it is shown.
    useIsFocused();
    const moment = lastBackupAt.useValue();
    return moment === null ? null : formatDistanceToNow(moment);
}
