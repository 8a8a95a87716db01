export const RECORDING_TABLES = `
CREATE TABLE recordings (
    id TEXT PRIMARY KEY NOT NULL,
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    file_path TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'saved'))
);
CREATE INDEX recordings_by_note ON recordings (note_id);`;
