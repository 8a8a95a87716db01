import { startOfDay } from 'date-fns/startOfDay';
import { useClockReading } from './useClockReading';

/** When the local day began. It changes at midnight. */
export function useToday(): number {
    return useClockReading(30_000, (now) => startOfDay(now).getTime());
}
