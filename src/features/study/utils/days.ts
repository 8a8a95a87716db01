import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import type { Day } from '@/services/database/time';

export function dayOf(moment: number | Date): Day {
    return lightFormat(moment, 'yyyy-MM-dd');
}

/** When the next local day begins, which is not always at 00:00 or 24 hours after this one did. */
export function nextMidnight(epochMs: number): number {
    return startOfDay(addDays(startOfDay(epochMs), 1)).getTime();
}
