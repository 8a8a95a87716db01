import { read, write } from './connection';

export interface FocusSession {
    readonly id: string;
    readonly plannedMin: number;
    readonly actualSec: number;
    readonly completed: boolean;
    readonly endedAt: number;
}

/** Saving a session again changes nothing, so a save that was cut short can be repeated. */
export function saveFocusSession(session: FocusSession): Promise<void> {
    const { id, plannedMin, actualSec, completed, endedAt } = session;
    return write((sql) =>
        sql.run(
            `INSERT INTO focus_sessions (id, planned_min, actual_sec, completed, ended_at)
             VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
            [id, plannedMin, actualSec, Number(completed), endedAt],
        ),
    );
}

/** Newest first. */
export async function focusSessionsSince(epochMs: number): Promise<FocusSession[]> {
    const rows = await read((sql) =>
        sql.all<Omit<FocusSession, 'completed'> & { completed: number }>(
            `SELECT id, planned_min AS plannedMin, actual_sec AS actualSec, completed,
                    ended_at AS endedAt
             FROM focus_sessions WHERE ended_at >= ? ORDER BY ended_at DESC`,
            [epochMs],
        ),
    );
    return rows.map((row) => ({ ...row, completed: Boolean(row.completed) }));
}
