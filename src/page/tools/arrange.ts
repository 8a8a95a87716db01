import type { InkToken } from '@/theme/pagePalette';
import { changed } from '../model/edit';
import { createElement, type PageElement } from '../model/element';
import { contains, inflate, type Frame, type Point } from '../model/geometry';
import { PITCH } from '../model/ruling';
import { CELL_PADDING, isWorded, neededHeight, placeCells } from '../text/cells';
import { boundsOfBlock } from '../text/column';
import { offsetAt } from '../text/paragraph';
import { tapOrDrag, tapTool } from './drag';
import { distance, elementAt, frameWithin, handlesOf, pointWithin, resizedFrame } from './frames';
import type { Selected, Selection } from './Selection';
import type { PageTool, ToolStart } from './tool';

// Reaches are in screen units.
const HANDLE_REACH = 22;
const ELEMENT_REACH = 12;

const ROW_HEIGHT = PITCH + 2 * CELL_PADDING.y;
const TEXT_BOX_WIDTH = 220;
const NEW_TABLE = { rows: 3, columns: 3, columnWidth: 110 };

export interface Placing {
    readonly type: 'textbox' | 'table';
    readonly colourToken: InkToken;
}

function createAt({ document, page, at }: ToolStart, { type, colourToken }: Placing): PageElement {
    const { rows, columns, columnWidth } = NEW_TABLE;
    const cells = Array.from({ length: rows }, () => Array<string>(columns).fill(''));
    const [body, width, h] =
        type === 'table'
            ? [{ type, payload: { cells, colourToken } }, columns * columnWidth, rows * ROW_HEIGHT]
            : [{ type, payload: { text: '', colourToken } }, TEXT_BOX_WIDTH, ROW_HEIGHT];
    const corner = { x: at.x - CELL_PADDING.x, y: at.y - ROW_HEIGHT / 2 };
    const frame = frameWithin({ ...corner, w: Math.min(width, page.width), h }, page);
    return createElement(body, page.id, frame, document.contentOf(page.id)!.elements);
}

function cellAt({ fonts }: Selection, element: PageElement, at: Point): Selected['cell'] {
    if (!fonts || !isWorded(element)) return null;
    const cell = placeCells(fonts, element).find((each) =>
        contains(inflate(boundsOfBlock(each), CELL_PADDING.x), at),
    );
    if (!cell) return null;
    const offset = offsetAt(fonts, cell, { x: at.x - cell.x, y: at.y - cell.y });
    return { row: cell.row, column: cell.column, offset };
}

/** How a drag from `start` changes the element's frame: by a handle if one is in reach. */
function gripOn(
    { fonts }: Selection,
    element: PageElement,
    { at, zoom, page }: ToolStart,
    wasSelected: boolean,
): (to: Point) => Frame {
    const { frame } = element;
    const middle = { x: frame.x + frame.w / 2, y: frame.y + frame.h / 2 };
    const reach = Math.min(HANDLE_REACH / zoom, distance(middle, at));
    const handle = handlesOf(element)
        .filter((each) => wasSelected && distance(each, at) < reach)
        .sort((a, b) => distance(a, at) - distance(b, at))[0];
    const shift = (point: Point, to: Point): Point => ({
        x: point.x + to.x - at.x,
        y: point.y + to.y - at.y,
    });
    if (!handle) return (to) => frameWithin({ ...frame, ...shift(frame, to) }, page);

    let fitting = frame;
    return (to) => {
        const resized = resizedFrame(element, handle, pointWithin(shift(handle, to), page));
        const needed =
            fonts && isWorded(element) && neededHeight(fonts, { ...element, frame: resized });
        const h = needed ? Math.max(needed, resized.h) : resized.h;
        if (h <= page.height) fitting = frameWithin({ ...resized, h }, page);
        return fitting;
    };
}

/**
 * Selects, moves and resizes elements; a second tap types in one. With `placing` it works on that
 * type alone, types at the first tap, and makes a new one where there is none.
 */
export function arrangeTool(selection: Selection, placing?: Placing): PageTool {
    const targetOf = ({ document, page, at, zoom }: ToolStart): PageElement | undefined => {
        const { elements } = document.contentOf(page.id)!;
        const own = elements.filter(({ type }) => !placing || type === placing.type);
        const chosen = own.find(({ id }) => id === selection.current?.element.id);
        const isHeld =
            chosen && handlesOf(chosen).some((h) => distance(h, at) * zoom < HANDLE_REACH);
        return isHeld ? chosen : elementAt(own, at, ELEMENT_REACH / zoom);
    };

    const tap = (start: ToolStart): void => {
        const target = targetOf(start);
        if (target) {
            const types = placing || target.id === selection.current?.element.id;
            selection.select(target, types ? cellAt(selection, target, start.at) : null);
        } else if (placing && !selection.current) {
            selection.add(createAt(start, placing), { row: 0, column: 0, offset: 0 });
        } else {
            selection.clear();
        }
    };

    return {
        tap,
        begin(start) {
            const target = targetOf(start);
            if (!target) return tapTool(tap).begin(start);
            const wasSelected = target.id === selection.current?.element.id;
            const frameFor = gripOn(selection, target, start, wasSelected);
            return tapOrDrag(
                start,
                () => tap(start),
                (to) => {
                    if (selection.current?.element.id !== target.id) selection.select(target);
                    const shown = selection.current!.element;
                    return [changed('element', shown, { frame: frameFor(to) })];
                },
            );
        },
    };
}
