import { read, write } from './connection';
import { insertRows } from './sql';

type RecordingState = 'recording' | 'paused' | 'saved';

/** Until it is `saved`, its file is a bare stream of frames, and its duration is not final. */
export interface Recording {
    readonly id: string;
    readonly noteId: string;
    readonly filePath: string;
    readonly startedAt: number;
    readonly durationMs: number;
    readonly state: RecordingState;
}

function selectRecordings(condition: string, params: readonly string[]): Promise<Recording[]> {
    return read((sql) =>
        sql.all<Recording>(
            `SELECT id, note_id AS noteId, file_path AS filePath, started_at AS startedAt,
                    duration_ms AS durationMs, state
             FROM recordings WHERE ${condition} ORDER BY started_at, id`,
            params,
        ),
    );
}

export function listRecordings(noteId: string): Promise<Recording[]> {
    return selectRecordings('note_id = ?', [noteId]);
}

export function listUnsavedRecordings(): Promise<Recording[]> {
    return selectRecordings("state != 'saved'", []);
}

export async function findRecording(id: string): Promise<Recording | undefined> {
    return (await selectRecordings('id = ?', [id]))[0];
}

export function addRecording(recording: Recording): Promise<void> {
    const row = {
        id: recording.id,
        note_id: recording.noteId,
        file_path: recording.filePath,
        started_at: recording.startedAt,
        duration_ms: recording.durationMs,
        state: recording.state,
    };
    return write((sql) => insertRows(sql, 'recordings', [row]));
}

export function updateRecording({ id, durationMs, state }: Recording): Promise<void> {
    return write((sql) =>
        sql.run('UPDATE recordings SET duration_ms = ?, state = ? WHERE id = ?', [
            Math.round(durationMs),
            state,
            id,
        ]),
    );
}

/** Its strokes stay, with no audio. */
export function deleteRecording(id: string): Promise<void> {
    return write(async (sql) => {
        await sql.run('UPDATE strokes SET audio_offset_ms = NULL WHERE recording_id = ?', [id]);
        await sql.run('DELETE FROM recordings WHERE id = ?', [id]);
    });
}
