import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { weekOfStudy, type Day, type WeekOfStudy } from '@/services/database/time';
import { dayOf } from './days';

export interface Weekday {
    readonly day: Day;
    readonly date: Date;
    readonly seconds: number;
    readonly isToday: boolean;
}

export interface StudyWeek extends Omit<WeekOfStudy, 'totals'> {
    /** Monday to Sunday. */
    readonly days: readonly Weekday[];
    readonly seconds: number;
    /** Over the days so far, today included. */
    readonly averageSeconds: number;
}

export async function loadWeek(now: Date): Promise<StudyWeek> {
    const monday = startOfISOWeek(now);
    const today = dayOf(now);
    const { totals, ...records } = await weekOfStudy(
        dayOf(monday),
        dayOf(addDays(monday, 6)),
        today,
    );
    const days = Array.from({ length: 7 }, (_, offset): Weekday => {
        const date = addDays(monday, offset);
        const day = dayOf(date);
        const seconds = totals.find((total) => total.day === day)?.seconds ?? 0;
        return { day, date, seconds, isToday: day === today };
    });
    const seconds = days.reduce((sum, day) => sum + day.seconds, 0);
    const daysSoFar = days.findIndex((day) => day.isToday) + 1;
    return { ...records, days, seconds, averageSeconds: seconds / daysSoFar };
}
