import { EMPTY_CONTENT } from '@/page/model/content';
import { newId } from '@/page/model/ids';
import { NoteDocument } from '@/page/model/NoteDocument';
import { createPage, paperFormat } from '@/page/model/page';
import { inkBounds } from '@/page/model/stroke';

const PAGE = createPage('note', 0, paperFormat('blank'));
const NIB = { tool: 'pen', colourToken: 'ink-dark', width: 2 };

/** A stroke through `[x, y, pressure]` samples. */
export function strokeThrough(samples, extra = {}) {
    const points = Float32Array.from(samples.flatMap(([x, y, pressure = 0.5]) => [x, y, pressure]));
    const stroke = { ...NIB, id: newId(), pageId: PAGE.id, createdAt: 1, audio: null, ...extra };
    return { ...stroke, points, bounds: inkBounds(stroke, points) };
}

/** A one-page note that holds the strokes, in that order. */
export async function sheetWith(strokes, elements = []) {
    const content = {
        ...EMPTY_CONTENT,
        elements,
        strokes: strokes.map((stroke, order) => ({ ...stroke, order })),
    };
    const saved = [];
    const document = new NoteDocument('note', [PAGE], {
        loadPage: async () => content,
        save: (edit) => saved.push(edit),
    });
    await document.load(PAGE.id);
    return { document, page: PAGE, saved, content: () => document.contentOf(PAGE.id) };
}
