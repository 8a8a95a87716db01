import type { ElementOf, PageElement } from '../model/element';
import type { Fonts } from './fonts';
import { heightOf, type Passage, type TextBlock } from './paragraph';

/** A table, or a text box, which is laid out as a table of one cell with no borders. */
export type Worded = ElementOf<'textbox' | 'table'>;
export type Cells = readonly (readonly string[])[];

export interface Cell {
    readonly row: number;
    readonly column: number;
}

export interface PlacedCell extends Cell, TextBlock {}

export const CELL_PADDING = { x: 6, y: 3 } as const;
export const LEAST_COLUMN_WIDTH = 30;

export function isWorded(element: PageElement): element is Worded {
    return element.type === 'textbox' || element.type === 'table';
}

export function cellsOf(element: Worded): Cells {
    return element.type === 'table' ? element.payload.cells : [[element.payload.text]];
}

export function columnCount(element: Worded): number {
    return cellsOf(element)[0]!.length;
}

/** What `PageView.conceal` knows a cell by. */
export function cellId(element: Worded, { row, column }: Cell): string {
    return `${element.id}/${row}/${column}`;
}

function passageIn(element: Worded, text: string): Passage {
    const width = element.frame.w / columnCount(element) - 2 * CELL_PADDING.x;
    return { text, style: 'body', align: 'left', width };
}

function neededHeights(fonts: Fonts, element: Worded): number[] {
    return cellsOf(element).map(
        (row) =>
            Math.max(...row.map((text) => heightOf(fonts, passageIn(element, text)))) +
            2 * CELL_PADDING.y,
    );
}

/** The least height that shows all of the element's text at its width. */
export function neededHeight(fonts: Fonts, element: Worded): number {
    return neededHeights(fonts, element).reduce((sum, height) => sum + height);
}

/** Each cell's room for text. Columns are equal, and rows share the frame's spare height. */
export function placeCells(fonts: Fonts, element: Worded): PlacedCell[] {
    const { frame } = element;
    const needed = neededHeights(fonts, element);
    const spare = Math.max(0, frame.h - neededHeight(fonts, element)) / needed.length;
    let bottom = frame.y;
    return cellsOf(element).flatMap((texts, row) => {
        const top = bottom;
        bottom += needed[row]! + spare;
        return texts.map((text, column) => ({
            ...passageIn(element, text),
            row,
            column,
            x: frame.x + (column * frame.w) / columnCount(element) + CELL_PADDING.x,
            y: top + CELL_PADDING.y,
            height: bottom - top - 2 * CELL_PADDING.y,
        }));
    });
}
