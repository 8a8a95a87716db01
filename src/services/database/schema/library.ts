export const LIBRARY_TABLES = `
CREATE TABLE notebooks (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    folded TEXT NOT NULL,
    colour TEXT NOT NULL,
    favourite INTEGER NOT NULL DEFAULT 0,
    sort_index INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
);

CREATE TABLE sections (
    id TEXT PRIMARY KEY NOT NULL,
    notebook_id TEXT NOT NULL REFERENCES notebooks ON DELETE CASCADE,
    parent_section_id TEXT REFERENCES sections ON DELETE CASCADE,
    name TEXT NOT NULL,
    folded TEXT NOT NULL,
    depth INTEGER NOT NULL,
    sort_index INTEGER NOT NULL
);
CREATE INDEX sections_by_notebook ON sections (notebook_id);
CREATE INDEX sections_by_parent ON sections (parent_section_id);

CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    notebook_id TEXT NOT NULL REFERENCES notebooks ON DELETE CASCADE,
    section_id TEXT REFERENCES sections ON DELETE CASCADE,
    title TEXT NOT NULL,
    folded TEXT NOT NULL,
    favourite INTEGER NOT NULL DEFAULT 0,
    paper_style TEXT NOT NULL,
    source_pdf_id TEXT REFERENCES imported_pdfs ON DELETE SET NULL,
    keeps_pdf_colours INTEGER NOT NULL DEFAULT 0,
    last_view TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    last_opened_at INTEGER NOT NULL
);
CREATE INDEX notes_by_notebook ON notes (notebook_id, section_id);
CREATE INDEX notes_by_section ON notes (section_id);
CREATE INDEX notes_by_opening ON notes (last_opened_at);`;
