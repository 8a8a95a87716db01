// A student's library as one SQL script, so that Jest and a browser can both load it at once.

const NOTES_PER_SECTION = 20;
const SECTIONS_PER_NOTEBOOK = 5;
const LINES_PER_NOTE = 10;
const STRETCHES_PER_DAY = 12;
const TAGS = 20;

const WORDS =
    'cell energy theorem market empire vector enzyme sonnet treaty orbit prism ledger dialect';

const upTo = (count: number) =>
    `WITH RECURSIVE numbers(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM numbers WHERE i + 1 < ${count})`;
const word = (n: string) =>
    `('${JSON.stringify(WORDS.split(' '))}' ->> ((${n}) % ${WORDS.split(' ').length}))`;

/**
 * `notes` notes of typed text, 20 to a section and 100 to a notebook, studied every day for
 * `days` days up to today. Rows are named "Subject 1", "Topic 1", "Note 1" and "tag1" onwards.
 * One line in the library holds "mitochondria".
 */
export function seedLibrary(notes: number, days = 4 * 365): string {
    const sections = Math.ceil(notes / NOTES_PER_SECTION);
    const perNotebook = NOTES_PER_SECTION * SECTIONS_PER_NOTEBOOK;
    const now = Date.now();
    const offsetSeconds = -60 * new Date().getTimezoneOffset();
    const line = ['i', 'i / 3', 'i / 7', 'i * 5', 'i / 11', 'i / 29'].map(word).join(` || ' ' || `);
    return `
        ${upTo(Math.ceil(notes / perNotebook))}
        INSERT INTO notebooks (id, name, folded, colour, favourite, sort_index, created_at, updated_at)
        SELECT 'notebook' || i, 'Subject ' || (i + 1), 'subject ' || (i + 1), iif(i % 2, 'navy', 'clay'), i < 2, i, 0, ${now}
        FROM numbers;

        ${upTo(sections)}
        INSERT INTO sections (id, notebook_id, name, folded, depth, sort_index)
        SELECT 'section' || i, 'notebook' || (i / ${SECTIONS_PER_NOTEBOOK}),
               'Topic ' || (i + 1), 'topic ' || (i + 1), 1, i
        FROM numbers;

        ${upTo(notes)}
        INSERT INTO notes (id, notebook_id, section_id, title, folded, favourite, paper_style,
                           created_at, updated_at, last_opened_at)
        SELECT 'note' || i, 'notebook' || (i / ${perNotebook}), 'section' || (i / ${NOTES_PER_SECTION}),
               'Note ' || (i + 1), 'note ' || (i + 1), i < 3, 'ruled',
               0, ${now} - i * 3600000, ${now} - i * 3600000
        FROM numbers;

        ${upTo(notes)}
        INSERT INTO pages (id, note_id, page_index, paper_style, width, height)
        SELECT 'page' || i, 'note' || i, 0, 'ruled', 595, 842 FROM numbers;

        ${upTo(notes * LINES_PER_NOTE)}, lines(i, text) AS (
            SELECT i, iif(i = 42, 'mitochondria', ${line}) FROM numbers
        )
        INSERT INTO text_lines (id, page_id, line_order, text, folded, style, align, colour_token)
        SELECT 'line' || i, 'page' || (i / ${LINES_PER_NOTE}), i, text, text, 'body', 'left', 'ink-dark'
        FROM lines;

        ${upTo(TAGS)}
        INSERT INTO tags (id, name, caseless, folded)
        SELECT 'tag' || i, 'tag' || (i + 1), 'tag' || (i + 1), 'tag' || (i + 1) FROM numbers;

        ${upTo(notes)}
        INSERT INTO note_tags SELECT 'note' || i, 'tag' || (i % ${TAGS}) FROM numbers;

        ${upTo(days * STRETCHES_PER_DAY)}, stretches(i, start) AS (
            SELECT i, ${now} - i / ${STRETCHES_PER_DAY} * 86400000 FROM numbers
        )
        INSERT INTO time_entries (id, note_id, kind, start, day, seconds)
        SELECT 'entry' || i, 'note' || (i / 4 % ${notes}), iif(i % 2, 'read', 'edit'), start,
               date(start / 1000 + ${offsetSeconds}, 'unixepoch'),
               60 + (i * 37) % 200 + (i / ${STRETCHES_PER_DAY} * 131) % 400
        FROM stretches;`;
}
