import type { PageContent } from './content';
import { added, changed, removed, type Edit } from './edit';
import { createPage, type Page, type PageFormat } from './page';

function renumber(pages: readonly Page[], firstIndex: number): Edit {
    return pages.flatMap((page, offset) => {
        const index = firstIndex + offset;
        return page.index === index ? [] : [changed('page', page, { index })];
    });
}

/** Adds pages so that the first of them has index `at`. A note always has a page already. */
export function insertPages(
    pages: readonly Page[],
    at: number,
    formats: readonly PageFormat[],
): Edit {
    const { noteId } = pages[0]!;
    return [
        ...renumber(pages.slice(0, at), 0),
        ...renumber(pages.slice(at), at + formats.length),
        ...formats.map((format, i) => added('page', createPage(noteId, at + i, format))),
    ];
}

export function movePage(pages: readonly Page[], from: number, to: number): Edit {
    const order = pages.slice();
    order.splice(to, 0, ...order.splice(from, 1));
    return renumber(order, 0);
}

/** Removes the content by name too, so that undo brings it back. */
export function deletePage(pages: readonly Page[], page: Page, content: PageContent): Edit {
    return [
        ...content.strokes.map((stroke) => removed('stroke', stroke)),
        ...content.elements.map((element) => removed('element', element)),
        ...content.lines.map((line) => removed('line', line)),
        removed('page', page),
        ...renumber(
            pages.filter((other) => other !== page),
            0,
        ),
    ];
}
