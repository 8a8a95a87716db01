import { createStore } from 'zustand/vanilla';
import type { InkToken } from '@/theme/pagePalette';
import { added, removed } from '../model/edit';
import type { PageElement } from '../model/element';
import type { NoteDocument } from '../model/NoteDocument';
import type { Page } from '../model/page';
import {
    cellsOf,
    columnCount,
    isWorded,
    neededHeight,
    type Cell,
    type Worded,
} from '../text/cells';
import type { Fonts, FontSource } from '../text/fonts';
import { plainText } from '../text/plainText';
import { TypingHistory } from '../text/TypingHistory';
import { frameWithin } from './frames';
import { changeTable, withText, type TableChange } from './tableEdits';

/** More than a page can show, so that a huge paste is refused without being laid out. */
const CELL_LIMIT = 20_000;

export interface Selected {
    readonly page: Page;
    readonly element: PageElement;
    /** The cell being typed in, and where in its text the caret was put. */
    readonly cell: (Cell & { readonly offset: number }) | null;
}

/** Null where the element has no such cell. */
function endOfCell(element: PageElement, { row, column }: Cell): Selected['cell'] {
    const text = isWorded(element) ? cellsOf(element)[row]?.[column] : undefined;
    return text === undefined ? null : { row, column, offset: text.length };
}

/** The chosen text box, table, photo or shape, and the changes that can be made to it. */
export class Selection {
    readonly store = createStore<Selected | null>(() => null);
    private readonly history: TypingHistory;

    constructor(
        private readonly document: NoteDocument,
        private readonly source: FontSource,
    ) {
        this.history = new TypingHistory(document);
        document.subscribe(() => this.refresh());
    }

    get current(): Selected | null {
        return this.store.getState();
    }

    /** Null only in the moment before the first fonts have loaded. */
    get fonts(): Fonts | null {
        return this.source.ready('');
    }

    select(element: PageElement, cell: Selected['cell'] = null): void {
        if (element.id !== this.current?.element.id) this.clear();
        this.history.endRun();
        this.document.pin(element.pageId);
        this.store.setState({ page: this.document.page(element.pageId)!, element, cell }, true);
    }

    /** A text box that is left empty goes, since nothing would show that it is there. */
    clear(): void {
        const element = this.current?.element;
        this.store.setState(null, true);
        if (element?.type === 'textbox' && !element.payload.text.trim()) {
            this.history.record([removed('element', element)]);
        }
    }

    /** Adds an element and selects it. What is then typed in `cell` undoes with it. */
    add(element: PageElement, cell: Selected['cell'] = null): void {
        this.select(element, cell);
        this.history.record([added('element', element)]);
    }

    remove(): void {
        if (this.current) this.document.commit([removed('element', this.current.element)]);
    }

    recolour(colourToken: InkToken): void {
        const element = this.current?.element;
        if (!element || element.type === 'image' || element.payload.colourToken === colourToken) {
            return;
        }
        const after = { ...element, payload: { ...element.payload, colourToken } } as PageElement;
        this.history.record([{ kind: 'element', before: element, after }]);
    }

    /** Puts the caret at the end of the following cell, or the first. False after the last. */
    typeInNextCell(): boolean {
        const { element, cell } = this.current ?? {};
        if (!element || !isWorded(element)) return false;
        const columns = columnCount(element);
        const index = cell ? cell.row * columns + cell.column + 1 : 0;
        const next = endOfCell(element, {
            row: Math.floor(index / columns),
            column: index % columns,
        });
        if (next) this.select(element, next);
        return next !== null;
    }

    /** Gives the cell this text. False if the element would no longer fit its page. */
    type(input: string): boolean {
        const { element, cell } = this.current ?? {};
        if (!element || !cell || !isWorded(element)) return true;
        if (input.length > CELL_LIMIT) return false;
        return this.reword(withText(element, cell, plainText(input)));
    }

    /** Acts at the cell being typed in, or else at the last. False if the result wouldn't fit. */
    changeTable(change: TableChange): boolean {
        const { element, cell, page } = this.current ?? {};
        if (element?.type !== 'table' || !page) return true;
        const last = { row: cellsOf(element).length - 1, column: columnCount(element) - 1 };
        this.history.endRun();
        const fits = this.reword(changeTable(element, change, cell ?? last, page.width));
        const { element: table, cell: kept } = this.current!;
        // Selecting it afresh ends the undo step, and gives the cell's input the focus again.
        this.select(table, kept && endOfCell(table, kept));
        return fits;
    }

    /** Makes room for text whose font arrived after it was typed. */
    async refit(): Promise<void> {
        const before = this.current?.element;
        const text = before && isWorded(before) ? cellsOf(before).join() : '';
        if (this.source.ready(text)) return;
        const fonts = await this.source.load(text);
        const element = this.current?.element;
        if (element && isWorded(element) && neededHeight(fonts, element) > element.frame.h) {
            this.reword(element);
        } else {
            this.refresh();
        }
    }

    /** Grows or shrinks the frame with its text, keeping any spare height that it was given. */
    private reword(worded: Worded): boolean {
        const { fonts } = this;
        const { element: before, page } = this.current!;
        if (!fonts || !isWorded(before)) return true;
        const needed = neededHeight(fonts, worded);
        if (needed > page.height || worded.frame.w > page.width) return false;
        const spare = Math.max(0, before.frame.h - neededHeight(fonts, before));
        const h = Math.min(page.height, needed + spare);
        const after = { ...worded, frame: frameWithin({ ...worded.frame, h }, page) };
        this.history.record([{ kind: 'element', before, after }]);
        return true;
    }

    private refresh(): void {
        if (!this.current) return;
        const { element: old, cell } = this.current;
        const page = this.document.page(old.pageId);
        const element = this.document
            .contentOf(old.pageId)
            ?.elements.find(({ id }) => id === old.id);
        if (!page || !element) return this.store.setState(null, true);
        const isThere = cell && endOfCell(element, cell);
        this.store.setState({ page, element, cell: isThere ? cell : null }, true);
    }
}
