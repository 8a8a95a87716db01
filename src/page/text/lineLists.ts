import type { PageContent } from '../model/content';
import { added, removed, type Change } from '../model/edit';
import { newId } from '../model/ids';
import type { Size } from '../model/ruling';
import { formatOf, isListItem, type LineFormat, type TextLine } from '../model/textLine';
import { columnOf, passageOf } from './column';
import { TYPE_STYLES, type Fonts } from './fonts';
import { heightOf, offsetAt } from './paragraph';

const LEAST_ORDER_GAP = 1e-6;

/** A line that `spliceLines` has yet to give its order. */
export function createLine(pageId: string, format: LineFormat, text = ''): TextLine {
    return { id: newId(), pageId, order: 0, text, ...formatOf(format) };
}

export function holdsOnlyLines({ strokes, elements }: PageContent): boolean {
    return strokes.length + elements.length === 0;
}

export function startListAt(lines: readonly TextLine[], listStart?: number): readonly TextLine[] {
    const [first, ...rest] = lines;
    return first && first.listStart !== listStart ? [{ ...first, listStart }, ...rest] : lines;
}

/** Replaces `count` lines, fitting the new ones' order between their neighbours'. */
export function spliceLines(
    lines: readonly TextLine[],
    start: number,
    count: number,
    inserted: readonly TextLine[],
): readonly TextLine[] {
    const above = lines.slice(0, start);
    const below = lines.slice(start + count);
    const room = inserted.length + 1;
    const low = above.at(-1)?.order ?? (below[0]?.order ?? 0) - room;
    const gap = ((below[0]?.order ?? low + room) - low) / room;
    const fitted = inserted.map((line, i) => ({
        ...line,
        order: inserted.length === count ? lines[start + i]!.order : low + gap * (i + 1),
    }));
    const all = [...above, ...fitted, ...below];
    const ordered = gap < LEAST_ORDER_GAP ? all.map((line, order) => ({ ...line, order })) : all;
    return startListAt(ordered, lines[0]?.listStart);
}

/** The changes that turn one page's lines into others. */
export function lineChanges(before: readonly TextLine[], after: readonly TextLine[]): Change[] {
    const old = new Map(before.map((line) => [line.id, line]));
    const changes = after.flatMap((line): Change[] => {
        const was = old.get(line.id);
        old.delete(line.id);
        if (was === line) return [];
        return [was ? { kind: 'line', before: was, after: line } : added('line', line)];
    });
    return [...[...old.values()].map((line) => removed('line', line)), ...changes];
}

/** The lines that `line` becomes with this text, whose last `tail` characters it had already. */
export function retype(line: TextLine, text: string, tail: number): TextLine[] {
    if (text === '\n' && !line.text && isListItem(line)) return [{ ...line, style: 'body' }];
    const pieces = text.split('\n');
    return pieces.map((piece, i) => {
        if (i === 0) return { ...line, text: piece };
        const keepsStyle = isListItem(line) || (tail > 0 && i === pieces.length - 1);
        return createLine(line.pageId, { ...line, style: keepsStyle ? line.style : 'body' }, piece);
    });
}

/** Cuts a line that is taller than a page into lines that each fit one. */
export function cutToFit(fonts: Fonts, page: Size, line: TextLine): TextLine[] {
    const passage = passageOf(line, page);
    const { top, bottom } = columnOf(page);
    const { rowHeight } = TYPE_STYLES[line.style];
    const room = Math.floor((bottom - top) / rowHeight) * rowHeight;
    const starts = Array.from({ length: Math.ceil(heightOf(fonts, passage) / room) }, (_, i) => {
        if (i === 0) return 0;
        const y = i * room + rowHeight / 2;
        // A row starts at its right end in Arabic.
        return Math.min(...[0, passage.width].map((x) => offsetAt(fonts, passage, { x, y })));
    });
    const cuts = [...new Set(starts)];
    if (cuts.length === 1) return [line];
    return cuts.map((start, i) =>
        createLine(line.pageId, line, line.text.slice(start, cuts[i + 1])),
    );
}
