import { read, write } from './connection';
import type { ItemRef } from './place';
import { SECTION_AND_BELOW } from './sections';

/** A local date as `yyyy-MM-dd`. It is fixed when the time is spent, so travel doesn't move it. */
export type Day = string;

export type TimeKind = 'read' | 'edit';

export interface TimeEntry {
    readonly id: string;
    readonly noteId: string;
    readonly kind: TimeKind;
    readonly start: number;
    readonly day: Day;
    readonly seconds: number;
}

export interface DayTotal {
    readonly day: Day;
    readonly seconds: number;
}

/** The note or notebook with the most time. */
export interface Leader {
    readonly id: string;
    readonly name: string;
    readonly seconds: number;
}

export interface WeekOfStudy {
    /** Only the days that have time. */
    readonly totals: readonly DayTotal[];
    readonly streak: number;
    readonly topNote: Leader | null;
    readonly topNotebook: Leader | null;
}

const STREAK_SECONDS = 60;

/** Adds entries, or lengthens those already stored. Time in a note since deleted counts too. */
export function saveTimeEntries(entries: readonly TimeEntry[]): Promise<void> {
    return write(async (sql) => {
        for (const { id, noteId, kind, start, day, seconds } of entries) {
            await sql.run(
                `INSERT INTO time_entries (id, note_id, kind, start, day, seconds)
                 VALUES (?, (SELECT id FROM notes WHERE id = ?), ?, ?, ?, ?)
                 ON CONFLICT (id) DO UPDATE SET seconds = excluded.seconds`,
                [id, noteId, kind, start, day, seconds],
            );
        }
    });
}

const NOTES_WITHIN: Readonly<Record<ItemRef['kind'], string>> = {
    note: 'SELECT ?',
    notebook: 'SELECT id FROM notes WHERE notebook_id = ?',
    section: `SELECT id FROM notes WHERE section_id IN ${SECTION_AND_BELOW}`,
};

/** All the time spent in a note, or in the notes that a section or notebook now holds. */
export async function secondsSpentIn(item: ItemRef): Promise<number> {
    const row = await read((sql) =>
        sql.first<{ seconds: number }>(
            `SELECT total(seconds) AS seconds FROM note_totals
             WHERE note_id IN (${NOTES_WITHIN[item.kind]})`,
            [item.id],
        ),
    );
    return row!.seconds;
}

// The walk starts at today whatever its total, since today can't break a streak until it ends.
const STREAK = `
    WITH RECURSIVE run(day) AS (
        SELECT ?1
        UNION ALL
        SELECT earlier.day FROM run JOIN day_totals AS earlier ON earlier.day = date(run.day, '-1 day')
        WHERE earlier.seconds >= ?2
    )
    SELECT count(*) - NOT EXISTS (SELECT 1 FROM day_totals WHERE day = ?1 AND seconds >= ?2) AS days
    FROM run`;

// CROSS JOIN makes SQLite start from the week's entries rather than from every note.
const WEEK_ENTRIES = 'time_entries CROSS JOIN notes ON notes.id = note_id';
const TOP_OF_WEEK = 'WHERE day BETWEEN ? AND ? GROUP BY 1 ORDER BY seconds DESC, 2 LIMIT 1';

export function weekOfStudy(monday: Day, sunday: Day, today: Day): Promise<WeekOfStudy> {
    const week = [monday, sunday];
    return read(async (sql) => {
        const totals = await sql.all<DayTotal>(
            'SELECT day, seconds FROM day_totals WHERE day BETWEEN ? AND ?',
            week,
        );
        const streak = await sql.first<{ days: number }>(STREAK, [today, STREAK_SECONDS]);
        const topNote = await sql.first<Leader>(
            `SELECT notes.id, title AS name, sum(seconds) AS seconds
             FROM ${WEEK_ENTRIES} ${TOP_OF_WEEK}`,
            week,
        );
        const topNotebook = await sql.first<Leader>(
            `SELECT notebooks.id, name, sum(seconds) AS seconds
             FROM ${WEEK_ENTRIES} CROSS JOIN notebooks ON notebooks.id = notebook_id ${TOP_OF_WEEK}`,
            week,
        );
        return {
            totals,
            streak: streak!.days,
            topNote: topNote ?? null,
            topNotebook: topNotebook ?? null,
        };
    });
}
