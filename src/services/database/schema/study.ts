export const STUDY_TABLES = `
CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    folded TEXT NOT NULL
);

CREATE TABLE note_tags (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (note_id, tag_id)
);

CREATE TABLE time_entries (
    id TEXT PRIMARY KEY NOT NULL,
    note_id TEXT REFERENCES notes ON DELETE SET NULL,
    kind TEXT NOT NULL CHECK (kind IN ('read', 'edit')),
    start INTEGER NOT NULL,
    seconds INTEGER NOT NULL
);

CREATE TABLE focus_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    planned_min INTEGER NOT NULL,
    actual_sec INTEGER NOT NULL,
    completed INTEGER NOT NULL,
    ended_at INTEGER NOT NULL
);`;
