import { LEAST_COLUMN_WIDTH, type Cell, type Cells, type Worded } from '../text/cells';
import type { ElementOf } from '../model/element';

export const TABLE_CHANGES = ['addRow', 'removeRow', 'addColumn', 'removeColumn'] as const;
export type TableChange = (typeof TABLE_CHANGES)[number];

type Table = ElementOf<'table'>;

function spliced<T>(items: readonly T[], start: number, count: number, ...inserted: T[]): T[] {
    return [...items.slice(0, start), ...inserted, ...items.slice(start + count)];
}

export function withText(element: Worded, { row, column }: Cell, text: string): Worded {
    if (element.type === 'textbox') return { ...element, payload: { ...element.payload, text } };
    const { cells } = element.payload;
    const typed = spliced(cells, row, 1, spliced(cells[row]!, column, 1, text));
    return { ...element, payload: { ...element.payload, cells: typed } };
}

/** A table keeps at least one row and one column. */
export function canChange(cells: Cells, change: TableChange): boolean {
    if (change === 'removeRow') return cells.length > 1;
    return change !== 'removeColumn' || cells[0]!.length > 1;
}

/** Adds after the cell's row or column, or removes it. Columns narrow when the page is full. */
export function changeTable(table: Table, change: TableChange, at: Cell, pageWidth: number): Table {
    const { cells: old } = table.payload;
    const cells = {
        addRow: () =>
            spliced(
                old,
                at.row + 1,
                0,
                old[0]!.map(() => ''),
            ),
        removeRow: () => spliced(old, at.row, 1),
        addColumn: () => old.map((row) => spliced(row, at.column + 1, 0, '')),
        removeColumn: () => old.map((row) => spliced(row, at.column, 1)),
    }[change]();
    const columns = cells[0]!.length;
    const widened = Math.min(pageWidth, (table.frame.w / old[0]!.length) * columns);
    const frame = { ...table.frame, w: Math.max(widened, columns * LEAST_COLUMN_WIDTH) };
    return { ...table, frame, payload: { ...table.payload, cells } };
}
