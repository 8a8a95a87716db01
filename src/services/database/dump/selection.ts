import type { RowFilter } from '../mediaRefs';
import { DEVICE_KEY_PREFIX } from '../settings';
import { columnNames, type Table } from './tables';

/** Some notebooks, by id, or null for the whole library. */
export type Selection = readonly string[] | null;

/** True of every row but the settings that describe this device, Pro status among them. */
export function travels(table: string): string {
    return table === 'settings' ? `key NOT GLOB '${DEVICE_KEY_PREFIX}*'` : 'TRUE';
}

const NOTEBOOKS = 'SELECT value FROM json_each(?1)';
const NOTES = `SELECT id FROM notes WHERE notebook_id IN (${NOTEBOOKS})`;
const PAGES = `SELECT id FROM pages WHERE note_id IN (${NOTES})`;
const PDFS = `SELECT pdf_id FROM pages WHERE note_id IN (${NOTES}) AND pdf_id IS NOT NULL`;
const TAGS = `SELECT tag_id FROM note_tags WHERE note_id IN (${NOTES})`;

const CHOSEN_IDS: Readonly<Record<string, string>> = {
    notebooks: NOTEBOOKS,
    imported_pdfs: PDFS,
    tags: TAGS,
};

/** Any other row goes with the first of these columns that it has. */
const OWNERS = Object.entries({
    notebook_id: NOTEBOOKS,
    note_id: NOTES,
    page_id: PAGES,
    pdf_id: PDFS,
});

function belongsToChosen(table: Table): string {
    if (table.name === 'settings') return 'TRUE';
    if (table.name in CHOSEN_IDS) return `id IN (${CHOSEN_IDS[table.name]})`;
    const owner = OWNERS.find(([column]) => columnNames(table).includes(column));
    return owner ? `${owner[0]} IN (${owner[1]})` : 'FALSE';
}

/** The rows that travel with a selection. Each condition binds one value, as `?1`. */
export function selectedRows(tables: readonly Table[], selection: Selection): RowFilter {
    return {
        params: [selection && JSON.stringify(selection)],
        where(name) {
            const chosen = belongsToChosen(tables.find((table) => table.name === name)!);
            return `(${travels(name)} AND (?1 IS NULL OR ${chosen}))`;
        },
    };
}
