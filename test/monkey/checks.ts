import { createHash } from 'node:crypto';
import { EMPTY_CONTENT } from '@/page/model/content';
import { packPoints } from '@/page/model/points';
import { foldText } from '@/services/database/fold';
import { readElement, readLine, readStroke } from '@/services/database/pageRows';

const rows = ({ app }, query, params?) => app.read((sql) => sql.all(query, params));

/** Equal for pages that hold the same things in the same order. */
export function digest({ strokes, elements, lines } = EMPTY_CONTENT) {
    const hash = createHash('sha1');
    for (const { id, tool, points } of strokes) hash.update(id + tool).update(packPoints(points));
    // Not a photo's path, which a restore may change.
    for (const { id, frame } of elements) hash.update(JSON.stringify([id, frame]));
    for (const { id, text } of lines) hash.update(id + text);
    return `${strokes.length} strokes ${hash.digest('hex')}`;
}

export async function storedPages(monkey, noteId) {
    const pages = [];
    const query = 'SELECT id FROM pages WHERE note_id = ? ORDER BY page_index';
    for (const { id } of await rows(monkey, query, [noteId])) {
        const all = async (table, order, read) =>
            (
                await rows(
                    monkey,
                    `SELECT * FROM ${table} WHERE page_id = ? ORDER BY ${order}, id`,
                    [id],
                )
            ).map((row) => read(row, id));
        const content = {
            strokes: await all('strokes', 'paint_order', readStroke),
            elements: await all('elements', 'z', readElement),
            lines: await all('text_lines', 'line_order', readLine),
        };
        pages.push([id, digest(content)]);
    }
    return pages;
}

/** The library as stored, in the form of `Monkey.expected`. */
export async function storedLibrary(monkey) {
    const library = { items: {}, pages: {}, tags: {} };
    for (const { id, ...item } of await rows(
        monkey,
        `SELECT id, 'notebook' AS kind, NULL AS parentId, name FROM notebooks
         UNION ALL SELECT id, 'section', coalesce(parent_section_id, notebook_id), name FROM sections
         UNION ALL SELECT id, 'note', coalesce(section_id, notebook_id), title FROM notes`,
    )) {
        library.items[id] = item;
        if (item.kind !== 'note') continue;
        library.pages[id] = await storedPages(monkey, id);
        const query = 'SELECT name FROM note_tags JOIN tags ON id = tag_id WHERE note_id = ?';
        library.tags[id] = new Set(
            (await rows(monkey, query, [id])).map(({ name }) => name.toLowerCase()),
        );
    }
    const [{ seconds }] = await rows(monkey, 'SELECT total(seconds) AS seconds FROM day_totals');
    return { ...library, seconds };
}

/** Each finds rows that must not exist. */
const INCONSISTENCIES = {
    corruption: "SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
    orphans: 'PRAGMA foreign_key_check',
    misplacedSections: `
        SELECT own.id FROM sections AS own LEFT JOIN sections AS up ON up.id = own.parent_section_id
        WHERE own.depth <> coalesce(up.depth, 0) + 1 OR own.notebook_id <> up.notebook_id`,
    misplacedNotes: `
        SELECT notes.id FROM notes JOIN sections ON sections.id = section_id
        WHERE notes.notebook_id <> sections.notebook_id`,
    misnumberedPages: `
        SELECT note_id FROM pages GROUP BY note_id
        HAVING count(DISTINCT page_index) <> count(*) OR max(page_index) <> count(*) - 1`,
    wrongNoteTotals: `
        SELECT id FROM notes LEFT JOIN note_totals ON note_id = id WHERE coalesce(seconds, 0) <>
            (SELECT total(seconds) FROM time_entries WHERE note_id = notes.id)`,
    unusedPdfs: 'SELECT id FROM imported_pdfs EXCEPT SELECT pdf_id FROM pages',
};

/** What must hold after a launch. */
export async function expectSoundLibrary(monkey) {
    const { app } = monkey;
    expect(await storedLibrary(monkey)).toEqual(monkey.expected);
    for (const [name, query] of Object.entries(INCONSISTENCIES)) {
        expect({ [name]: await rows(monkey, query) }).toEqual({ [name]: [] });
    }

    const texts = await rows(
        monkey,
        `SELECT name, folded FROM notebooks UNION SELECT name, folded FROM sections
         UNION SELECT title, folded FROM notes UNION SELECT name, folded FROM tags
         UNION SELECT text, folded FROM text_lines`,
    );
    expect(texts.filter(({ name, folded }) => folded !== foldText(name))).toEqual([]);

    const named = await rows(
        monkey,
        `SELECT file_path AS path FROM imported_pdfs
         UNION SELECT payload ->> 'filePath' FROM elements WHERE type = 'image'`,
    );
    expect(new Set(await app.listFiles(app.MEDIA_FOLDER))).toEqual(
        new Set(named.map(({ path }) => path)),
    );
    expect(await app.listFiles(app.TEMP_FOLDER)).toEqual([]);
}
