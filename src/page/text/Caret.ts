import { createStore } from 'zustand/vanilla';
import type { Edit } from '../model/edit';
import { clamp, type Point } from '../model/geometry';
import type { NoteDocument } from '../model/NoteDocument';
import type { Page } from '../model/page';
import { PITCH } from '../model/ruling';
import { PLAIN_FORMAT, type TextLine } from '../model/textLine';
import { columnOf, placeLines, roomBelow, type PlacedLine } from './column';
import { textOf, TYPE_STYLES, type Fonts, type FontSource } from './fonts';
import { createLine, spliceLines } from './lineLists';
import { caretAt, offsetAt } from './paragraph';
import { untouchedTail } from './plainText';

export type Direction = 'left' | 'right' | 'up' | 'down';

export interface CaretPlace {
    readonly fonts: Fonts;
    readonly page: Page;
    /** The page's lines, then the blank ones that lead down to the caret but aren't stored yet. */
    readonly lines: readonly TextLine[];
    readonly index: number;
    readonly placed: PlacedLine;
    readonly offset: number;
    /** Counts the moves that the text input didn't make itself, and so must follow. */
    readonly jumps: number;
}

/** Where typing goes in a note. */
export class Caret {
    readonly store = createStore<CaretPlace | null>(() => null);
    private jumps = 0;

    constructor(
        private readonly document: NoteDocument,
        private readonly source: FontSource,
    ) {}

    get place(): CaretPlace | null {
        return this.store.getState();
    }

    hide(): void {
        this.jumps++;
        this.store.setState(null, true);
    }

    /** Goes to the text nearest a point. Below the text, it goes to that very row. */
    async moveTo(page: Page, at: Point): Promise<void> {
        const fonts = await this.prepare(page);
        const stored = this.document.contentOf(page.id)?.lines;
        if (!fonts || !stored) return;
        const room = roomBelow(placeLines(fonts, page, stored), page);
        const below = at.y - (columnOf(page).bottom - room);
        const rows = clamp(Math.floor(below / PITCH) + 1, stored.length ? 0 : 1, room / PITCH);
        const blanks = Array.from({ length: rows }, () => createLine(page.id, PLAIN_FORMAT));
        const lines = spliceLines(stored, stored.length, 0, blanks);
        const all = placeLines(fonts, page, lines);
        const hit = all.find(({ y, height }) => at.y < y + height) ?? all.at(-1)!;
        const offset = offsetAt(fonts, hit, { x: at.x - hit.x, y: at.y - hit.y });
        this.jump(hit.line, offset, lines);
    }

    async moveToEnd(page: Page): Promise<void> {
        if (!(await this.prepare(page))) return;
        const last = this.document.contentOf(page.id)?.lines.at(-1);
        if (last) this.jump(last, last.text.length);
        else await this.moveTo(page, { x: 0, y: 0 });
    }

    /** Crosses to the next line if the caret is at that edge of its own, and says if it did. */
    cross(direction: Direction): boolean {
        if (!this.place) return false;
        const { fonts, placed, offset, lines } = this.place;
        const { x, y } = caretAt(fonts, placed, offset);
        const { rowHeight } = TYPE_STYLES[placed.style];
        const atEdge = {
            left: offset === 0,
            right: offset === placed.text.length,
            up: y < rowHeight,
            down: y > placed.height - rowHeight,
        }[direction];
        const back = direction === 'left' || direction === 'up';
        const line = atEdge ? this.neighbour(back ? -1 : 1) : undefined;
        if (!line) return false;
        this.jump(line, back ? line.text.length : 0, lines.includes(line) ? lines : undefined);
        if (direction === 'up' || direction === 'down') {
            const to = this.place.placed;
            const at = { x: placed.x + x - to.x, y: back ? to.height - 1 : 1 };
            this.follow(offsetAt(fonts, to, at));
        }
        return true;
    }

    /** The line before or after the caret's, which may be on the adjoining page. */
    neighbour(step: -1 | 1): TextLine | undefined {
        const { page, lines, index } = this.place!;
        const { pages } = this.document;
        const adjoining = pages[pages.findIndex(({ id }) => id === page.id) + step];
        const beyond = adjoining && this.document.contentOf(adjoining.id)?.lines;
        return lines[index + step] ?? beyond?.at(step < 0 ? -1 : 0);
    }

    /** Notes a move within the line that the text input made. */
    follow(offset: number): void {
        if (this.place && this.place.offset !== offset) {
            this.store.setState({ ...this.place, offset }, true);
        }
    }

    jump(line: TextLine, offset: number, lines?: readonly TextLine[]): void {
        this.jumps++;
        this.stand(line, offset, lines);
    }

    /** Stands `offset` characters into the lines that its own has become. */
    carry(pieces: readonly TextLine[], offset: number): void {
        const [first, ...rest] = pieces;
        const { length } = first!.text;
        if (rest.length > 0) this.jumps++;
        if (offset > length && rest.length > 0) this.carry(rest, offset - length);
        else this.stand(first!, offset);
    }

    /** Stands in the line as the document now has it, or hides if it is gone. */
    stand(
        { id, pageId }: TextLine,
        offset: number,
        lines = this.document.contentOf(pageId)?.lines ?? [],
    ): void {
        const page = this.document.page(pageId);
        const fonts = this.source.ready('');
        const index = lines.findIndex((line) => line.id === id);
        if (!page || !fonts || index < 0) return this.hide();
        this.document.pin(pageId);
        const placed = placeLines(fonts, page, lines)[index]!;
        const place = { fonts, page, lines, index, placed, jumps: this.jumps };
        this.store.setState({ ...place, offset: Math.min(offset, placed.text.length) }, true);
    }

    /** Measures the caret's line again, after its page's lines or the fonts have changed. */
    refresh(): void {
        if (!this.place) return;
        const { page, placed, offset, lines, fonts } = this.place;
        const stored = this.document.contentOf(page.id)?.lines ?? [];
        const isCurrent = stored.every((line, i) => line === lines[i]);
        if (isCurrent && stored.length === lines.length && fonts === this.source.ready('')) return;
        const isBlank = isCurrent && !placed.text && this.place.index >= stored.length;
        this.stand(placed.line, offset, isBlank ? lines : stored);
    }

    /** Goes to where an edit from elsewhere, such as an undo, changed the text. */
    async recover(edit: Edit): Promise<void> {
        if (!this.place) return;
        const { page, placed } = this.place;
        const changes = edit.filter((change) => change.kind === 'line');
        const survivor = this.document.page(page.id);
        if (changes.length === 0 && survivor) return;

        const retyped = changes.find(
            ({ before, after }) => before && after && before.text !== after.text,
        );
        const stored = (survivor && this.document.contentOf(page.id)?.lines) ?? [];
        const line = retyped?.after ?? stored.findLast(({ order }) => order <= placed.line.order);
        if (line) {
            const tail = untouchedTail(retyped?.before?.text ?? '', line.text);
            return this.jump(line, line.text.length - tail);
        }
        const { pages } = this.document;
        this.hide();
        await this.moveToEnd(survivor ?? pages[clamp(page.index - 1, 0, pages.length - 1)]!);
    }

    /** Null if the caret was sent elsewhere or hidden during the wait. */
    private async prepare(page: Page): Promise<Fonts | null> {
        const jumps = ++this.jumps;
        const fonts = await this.source.load(textOf(await this.document.load(page.id)));
        return jumps === this.jumps ? fonts : null;
    }
}
