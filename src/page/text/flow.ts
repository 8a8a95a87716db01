import type { PageContent } from '../model/content';
import { subjectOf, type Change, type Edit } from '../model/edit';
import type { NoteDocument } from '../model/NoteDocument';
import { A4, paperFormat, type Page } from '../model/page';
import { deletePage, insertPages } from '../model/pageEdits';
import type { Size } from '../model/ruling';
import type { TextLine } from '../model/textLine';
import { columnOf, passageOf, placeLines, roomBelow, type PlacedLine } from './column';
import { textOf, type Fonts, type FontSource } from './fonts';
import {
    createLine,
    cutToFit,
    holdsOnlyLines,
    lineChanges,
    spliceLines,
    startListAt,
} from './lineLists';
import { heightOf } from './paragraph';

/** A page whose lines have changed, and the room that it had below them before. */
export interface Unsettled {
    readonly pageId: string;
    readonly formerRoom: number;
}

export interface FlowStep {
    readonly edit: Edit;
    /** A line that changes page or is cut becomes new lines. These are they, by the old id. */
    readonly moved: ReadonlyMap<string, readonly TextLine[]>;
    readonly next: Unsettled | null;
}

interface Sheet {
    readonly page: Page;
    readonly content: PageContent;
}

function heightOn(fonts: Fonts, page: Size, line: TextLine): number {
    return heightOf(fonts, passageOf(line, page));
}

function countFitting(fonts: Fonts, page: Size, lines: readonly TextLine[], room: number): number {
    let used = 0;
    const count = lines.findIndex((line) => (used += heightOn(fonts, page, line)) > room);
    return count < 0 ? lines.length : count;
}

function paginate(fonts: Fonts, page: Size, lines: readonly TextLine[]): TextLine[][] {
    const { top, bottom } = columnOf(page);
    const pages: TextLine[][] = [];
    for (let rest = lines; rest.length > 0; rest = rest.slice(pages.at(-1)!.length)) {
        pages.push(rest.slice(0, Math.max(1, countFitting(fonts, page, rest, bottom - top))));
    }
    return pages;
}

function numberAfter(placed: readonly PlacedLine[]): number | undefined {
    const number = placed.at(-1)?.number;
    return number ? number + 1 : undefined;
}

function moveLines(
    lines: readonly TextLine[],
    to: Page,
    moved: Map<string, TextLine[]>,
): readonly TextLine[] {
    return lines.map((line) => {
        const copy = createLine(to.id, line, line.text);
        moved.set(line.id, [copy]);
        return copy;
    });
}

function unsettled(fonts: Fonts, { page, content }: Sheet): Unsettled {
    return { pageId: page.id, formerRoom: roomBelow(placeLines(fonts, page, content.lines), page) };
}

/** Cuts the lines that no page could hold, if there are any. */
function cut(fonts: Fonts, { page, content }: Sheet): FlowStep | null {
    const moved = new Map<string, TextLine[]>();
    let { lines } = content;
    for (const line of content.lines) {
        // It must fit its own page, and also the paper that it may be pushed onto.
        const pieces = cutToFit(fonts, page, line).flatMap((part) => cutToFit(fonts, A4, part));
        if (pieces.length === 1) continue;
        const index = lines.findIndex(({ id }) => id === line.id);
        lines = spliceLines(lines, index, 1, pieces);
        moved.set(line.id, pieces);
    }
    const next = { pageId: page.id, formerRoom: 0 };
    return moved.size > 0 ? { edit: lineChanges(content.lines, lines), moved, next } : null;
}

/** Moves what overflows to the next page, or to new pages where it would cover print or ink. */
function push(fonts: Fonts, pages: readonly Page[], from: Sheet, next: Sheet | null): FlowStep {
    const { page, content } = from;
    const kept = paginate(fonts, page, content.lines)[0]!;
    const format = paperFormat(page.paperStyle);
    const batches = paginate(fonts, format, content.lines.slice(kept.length));
    const isOpen = next && (next.content.lines.length > 0 || holdsOnlyLines(next.content));
    const taker = isOpen ? next : null;
    const formats = batches.slice(taker ? 1 : 0).map(() => format);
    const paging = insertPages(pages, pages.indexOf(page) + 1, formats);
    const fresh = paging.filter(({ before }) => !before) as Change<'page'>[];

    const moved = new Map<string, TextLine[]>();
    let listStart = numberAfter(placeLines(fonts, page, kept));
    const arrivals = batches.flatMap((batch, i) => {
        const target = fresh[i] ? subjectOf(fresh[i]) : taker!.page;
        const present = fresh[i] ? [] : taker!.content.lines;
        const joined = spliceLines(present, 0, 0, moveLines(batch, target, moved));
        const lines = startListAt(joined, listStart);
        listStart = numberAfter(placeLines(fonts, target, lines));
        return lineChanges(present, lines);
    });
    return {
        edit: [...paging, ...lineChanges(content.lines, kept), ...arrivals],
        moved,
        next: taker && unsettled(fonts, taker),
    };
}

/** Takes back from the next page what now fits, and carries a list's numbering over to it. */
function pull(fonts: Fonts, pages: readonly Page[], to: Sheet, next: Sheet): FlowStep {
    const { lines } = to.content;
    const waiting = next.content.lines;
    const room = roomBelow(placeLines(fonts, to.page, lines), to.page);
    const count = countFitting(fonts, to.page, waiting, room);
    const moved = new Map<string, TextLine[]>();
    const taken = moveLines(waiting.slice(0, count), to.page, moved);
    const filled = spliceLines(lines, lines.length, 0, taken);
    const arrivals = lineChanges(lines, filled);

    if (count === waiting.length && holdsOnlyLines(next.content)) {
        const edit = [...arrivals, ...deletePage(pages, next.page, next.content)];
        return { edit, moved, next: { ...unsettled(fonts, next), pageId: to.page.id } };
    }
    const rest = startListAt(waiting.slice(count), numberAfter(placeLines(fonts, to.page, filled)));
    const edit = [...arrivals, ...lineChanges(waiting, rest)];
    return { edit, moved, next: edit.length > 0 ? unsettled(fonts, next) : null };
}

function stepFrom(
    fonts: Fonts,
    pages: readonly Page[],
    [sheet, next]: readonly Sheet[],
    formerRoom: number,
): FlowStep | null {
    const { page, content } = sheet!;
    if (roomBelow(placeLines(fonts, page, content.lines), page) < 0) {
        return cut(fonts, sheet!) ?? push(fonts, pages, sheet!, next ?? null);
    }
    // Text runs on only from a full page. What was begun on a fresh page stays there.
    const first = next?.content.lines[0];
    const ranOn = first && heightOn(fonts, page, first) > formerRoom;
    return ranOn ? pull(fonts, pages, sheet!, next) : null;
}

/**
 * Flows typed lines onwards from a page until every page is settled. The first page is done at
 * once if it can be, and the rest one in each turn of the event loop, so that typing goes on.
 */
export async function reflow(
    document: NoteDocument,
    source: FontSource,
    start: Unsettled,
    apply: (step: FlowStep) => void,
): Promise<void> {
    // Undo puts back a settled state, so there is nothing left to do after one.
    for (let at: Unsettled | null = start; at && !document.canRedo;) {
        const page = document.page(at.pageId);
        if (!page) return;
        const following = document.pages[document.pages.indexOf(page) + 1];
        const pair = following && !following.pdfPageRef ? [page, following] : [page];
        const sheets = pair.flatMap((each) => {
            const content = document.contentOf(each.id);
            return content ? [{ page: each, content }] : [];
        });
        const text = sheets.map(({ content }) => textOf(content)).join('');
        const fonts = source.ready(text);
        if (!fonts || sheets.length < pair.length) {
            await Promise.all([source.load(text), ...pair.map(({ id }) => document.load(id))]);
            continue;
        }
        const step = stepFrom(fonts, document.pages, sheets, at.formerRoom);
        if (step?.edit.length) apply(step);
        at = step?.next ?? null;
        if (at) await new Promise((resume) => setTimeout(resume));
    }
}
