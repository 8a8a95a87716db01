const ADD_NEW_ENTRY = `
    INSERT INTO day_totals VALUES (new.day, new.seconds)
        ON CONFLICT (day) DO UPDATE SET seconds = seconds + excluded.seconds;
    INSERT INTO note_totals SELECT new.note_id, new.seconds WHERE new.note_id IS NOT NULL
        ON CONFLICT (note_id) DO UPDATE SET seconds = seconds + excluded.seconds;`;

const SUBTRACT_OLD_ENTRY = `
    UPDATE day_totals SET seconds = seconds - old.seconds WHERE day = old.day;
    UPDATE note_totals SET seconds = seconds - old.seconds WHERE note_id = old.note_id;`;

// Triggers derive day_totals and note_totals from time_entries, so that no screen sums the years
// and no writer, a restore included, has to know of them.
export const STUDY_TABLES = `
CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    caseless TEXT NOT NULL UNIQUE,
    folded TEXT NOT NULL
);

CREATE TABLE note_tags (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (note_id, tag_id)
);
CREATE INDEX note_tags_by_tag ON note_tags (tag_id);

CREATE INDEX favourite_notes ON notes (folded) WHERE favourite;

CREATE TABLE time_entries (
    id TEXT PRIMARY KEY NOT NULL,
    note_id TEXT REFERENCES notes ON DELETE SET NULL,
    kind TEXT NOT NULL CHECK (kind IN ('read', 'edit')),
    start INTEGER NOT NULL,
    day TEXT NOT NULL,
    seconds INTEGER NOT NULL
);
CREATE INDEX time_entries_by_note ON time_entries (note_id);
CREATE INDEX time_entries_by_day ON time_entries (day);

CREATE TABLE day_totals (
    day TEXT PRIMARY KEY NOT NULL,
    seconds INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE note_totals (
    note_id TEXT PRIMARY KEY NOT NULL REFERENCES notes ON DELETE CASCADE,
    seconds INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TRIGGER time_entry_added AFTER INSERT ON time_entries
BEGIN ${ADD_NEW_ENTRY} END;
CREATE TRIGGER time_entry_changed AFTER UPDATE ON time_entries
BEGIN ${SUBTRACT_OLD_ENTRY} ${ADD_NEW_ENTRY} END;
CREATE TRIGGER time_entry_removed AFTER DELETE ON time_entries
BEGIN ${SUBTRACT_OLD_ENTRY} END;

CREATE TABLE focus_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    planned_min INTEGER NOT NULL,
    actual_sec INTEGER NOT NULL,
    completed INTEGER NOT NULL,
    ended_at INTEGER NOT NULL
);
CREATE INDEX focus_sessions_by_end ON focus_sessions (ended_at);`;
