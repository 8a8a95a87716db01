export const PAGE_TABLES = `
CREATE TABLE pages (
    id TEXT PRIMARY KEY NOT NULL,
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    paper_style TEXT NOT NULL,
    pdf_id TEXT REFERENCES imported_pdfs,
    pdf_page INTEGER,
    width REAL NOT NULL,
    height REAL NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX pages_by_note ON pages (note_id, page_index);
CREATE INDEX pages_by_pdf ON pages (pdf_id, pdf_page) WHERE pdf_id IS NOT NULL;

CREATE TABLE strokes (
    id TEXT PRIMARY KEY NOT NULL,
    page_id TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
    paint_order INTEGER NOT NULL,
    tool TEXT NOT NULL,
    colour_token TEXT NOT NULL,
    width REAL NOT NULL,
    points BLOB NOT NULL,
    created_at INTEGER NOT NULL,
    recording_id TEXT REFERENCES recordings ON DELETE SET NULL,
    audio_offset_ms INTEGER
);
CREATE INDEX strokes_by_page ON strokes (page_id);
CREATE INDEX strokes_by_recording ON strokes (recording_id) WHERE recording_id IS NOT NULL;

CREATE TABLE elements (
    id TEXT PRIMARY KEY NOT NULL,
    page_id TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
    type TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    z INTEGER NOT NULL,
    payload TEXT NOT NULL,
    text TEXT NOT NULL,
    folded TEXT NOT NULL
);
CREATE INDEX elements_by_page ON elements (page_id);

CREATE TABLE text_lines (
    id TEXT PRIMARY KEY NOT NULL,
    page_id TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
    line_order REAL NOT NULL,
    text TEXT NOT NULL,
    folded TEXT NOT NULL,
    style TEXT NOT NULL,
    align TEXT NOT NULL,
    list_start INTEGER,
    colour_token TEXT NOT NULL
);
CREATE INDEX text_lines_by_page ON text_lines (page_id);`;
