import { read } from './connection';
import { foldText } from './fold';
import type { ItemRef } from './place';

const SEARCH_GROUPS = ['notebooks', 'titles', 'text', 'tags'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export const HITS_PER_GROUP = 50;

export interface SearchHit extends ItemRef {
    readonly name: string;
    readonly notebookId: string;
    readonly notebookName: string;
    readonly colour: string;
    /** The page's text or the tag that matched. Null where the name did. */
    readonly text: string | null;
    readonly pageId: string | null;
    readonly pageNumber: number | null;
}

export interface GroupOfHits {
    readonly group: SearchGroup;
    readonly hits: readonly SearchHit[];
    readonly hasMore: boolean;
}

/** The folded words of a query. A text matches if it holds them all, in any order. */
export function searchWords(query: string): string[] {
    return [...new Set(foldText(query).split(/\s+/))].filter(Boolean);
}

const likePattern = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

const IN_NOTEBOOK = 'notebooks.id AS notebookId, notebooks.name AS notebookName, colour';
const NOTE = `'note' AS kind, notes.id, title AS name, ${IN_NOTEBOOK}`;
const NO_PAGE = 'NULL AS pageId, NULL AS pageNumber';
const TO_NOTEBOOK = 'JOIN notebooks ON notebooks.id = notebook_id';

/** Each group's query, given the tests for a table's text and for a note's tags. */
const GROUP_QUERIES: Readonly<
    Record<SearchGroup, (matches: (table: string) => string, tagged: string) => string>
> = {
    notebooks: (matches) => `
        SELECT 'notebook' AS kind, id, name, ${IN_NOTEBOOK}, NULL AS text, ${NO_PAGE}
        FROM notebooks WHERE ${matches('notebooks')}
        UNION ALL
        SELECT 'section', sections.id, sections.name, ${IN_NOTEBOOK}, NULL, ${NO_PAGE}
        FROM sections ${TO_NOTEBOOK} WHERE ${matches('sections')}
        ORDER BY 1, 3`,
    titles: (matches, tagged) => `
        SELECT ${NOTE}, NULL AS text, ${NO_PAGE} FROM notes ${TO_NOTEBOOK}
        WHERE ${matches('notes')} AND ${tagged} ORDER BY notes.updated_at DESC`,
    // Beside min(), SQLite gives the rest of that row: each page's first match.
    // A damaged row's text may be a blob.
    text: (matches, tagged) => `
        SELECT ${NOTE}, CAST(text AS TEXT) AS text, page_id AS pageId, page_index + 1 AS pageNumber
        FROM (
            SELECT page_id, text, min(place) FROM (
                SELECT page_id, text, line_order AS place FROM text_lines
                WHERE ${matches('text_lines')}
                UNION ALL
                SELECT page_id, text, 1e9 + y FROM elements WHERE ${matches('elements')}
                UNION ALL
                SELECT pages.id, text, 2e9 FROM pdf_texts CROSS JOIN pages USING (pdf_id, pdf_page)
                WHERE ${matches('pdf_texts')}
            ) GROUP BY page_id
        )
        JOIN pages ON pages.id = page_id JOIN notes ON notes.id = note_id ${TO_NOTEBOOK}
        WHERE ${tagged} ORDER BY notes.updated_at DESC, notes.id, page_index`,
    tags: (matches, tagged) => `
        SELECT ${NOTE}, group_concat(tags.name, ', ') AS text, ${NO_PAGE}
        FROM tags CROSS JOIN note_tags ON tag_id = tags.id
        JOIN notes ON notes.id = note_id ${TO_NOTEBOOK}
        WHERE ${matches('tags')} AND ${tagged} GROUP BY notes.id ORDER BY notes.updated_at DESC`,
};

function groupsToSearch(words: readonly string[], tagIds: readonly string[]): SearchGroup[] {
    if (words.length === 0) return tagIds.length > 0 ? ['tags'] : [];
    // Only notes carry tags.
    return SEARCH_GROUPS.filter((group) => group !== 'notebooks' || tagIds.length === 0);
}

/** The groups that have hits, among notes that carry all of `tagIds`. Tags alone list them all. */
export async function searchLibrary(
    words: readonly string[],
    tagIds: readonly string[],
): Promise<GroupOfHits[]> {
    const params = [...words.map(likePattern), ...tagIds];
    const allOf = (tests: readonly string[]): string => tests.join(' AND ') || 'true';
    const matches = (table: string): string =>
        allOf(words.map((_, i) => `${table}.folded LIKE ?${i + 1} ESCAPE '\\'`));
    const tagged = allOf(
        tagIds.map(
            (_, i) =>
                `notes.id IN (SELECT note_id FROM note_tags WHERE tag_id = ?${words.length + i + 1})`,
        ),
    );

    const found: GroupOfHits[] = [];
    for (const group of groupsToSearch(words, tagIds)) {
        const query = `${GROUP_QUERIES[group](matches, tagged)} LIMIT ${HITS_PER_GROUP + 1}`;
        const hits = await read((sql) => sql.all<SearchHit>(query, params));
        if (hits.length === 0) continue;
        found.push({
            group,
            hits: hits.slice(0, HITS_PER_GROUP),
            hasMore: hits.length > HITS_PER_GROUP,
        });
    }
    return found;
}
