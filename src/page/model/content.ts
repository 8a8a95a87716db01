import type { Change } from './edit';
import type { PageElement } from './element';
import type { Stroke } from './stroke';
import type { TextLine } from './textLine';

/** All that is on one page, each list in painting order. A list is replaced, never mutated. */
export interface PageContent {
    readonly strokes: readonly Stroke[];
    readonly elements: readonly PageElement[];
    readonly lines: readonly TextLine[];
}

export const EMPTY_CONTENT: PageContent = { strokes: [], elements: [], lines: [] };

/** `list` after `changes`, still sorted by rank and then by id. */
export function applyToList<T extends { id: string }>(
    list: readonly T[],
    changes: readonly { before: T | null; after: T | null }[],
    rank: (item: T) => number,
): readonly T[] {
    if (changes.length === 0) return list;
    const result = list.slice();
    const placeOf = (item: T): number => {
        let low = 0;
        for (let high = result.length; low < high;) {
            const middle = (low + high) >> 1;
            const other = result[middle]!;
            const gap = rank(other) - rank(item);
            if (gap < 0 || (gap === 0 && other.id < item.id)) low = middle + 1;
            else high = middle;
        }
        return low;
    };
    for (const { before, after } of changes) {
        if (before) {
            const place = placeOf(before);
            if (result[place]?.id !== before.id) throw new Error('The edit is out of date');
            result.splice(place, 1);
        }
        if (after) result.splice(placeOf(after), 0, after);
    }
    return result;
}

/** Content from lists in any order. */
export function sortContent({ strokes, elements, lines }: PageContent): PageContent {
    const sorted = <T extends { id: string }>(list: readonly T[], rank: (item: T) => number): T[] =>
        list.slice().sort((a, b) => rank(a) - rank(b) || (a.id < b.id ? -1 : 1));
    return {
        strokes: sorted(strokes, (stroke) => stroke.order),
        elements: sorted(elements, (element) => element.z),
        lines: sorted(lines, (line) => line.order),
    };
}

export function applyToContent(content: PageContent, changes: readonly Change[]): PageContent {
    const strokes = changes.filter((change) => change.kind === 'stroke');
    const elements = changes.filter((change) => change.kind === 'element');
    const lines = changes.filter((change) => change.kind === 'line');
    return {
        strokes: applyToList(content.strokes, strokes, (stroke) => stroke.order),
        elements: applyToList(content.elements, elements, (element) => element.z),
        lines: applyToList(content.lines, lines, (line) => line.order),
    };
}
