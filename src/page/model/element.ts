import * as v from 'valibot';
import { INK_TOKENS } from '@/theme/pagePalette';
import { boundsOfFrame, inflate, type Bounds, type Frame } from './geometry';
import { newId } from './ids';

export const SHAPE_KINDS = [
    'line',
    'rectangle',
    'ellipse',
    'arrow',
    'triangle',
    'rightTriangle',
    'diamond',
    'pentagon',
    'hexagon',
    'star',
    'doubleArrow',
    'axes',
] as const;
export type ShapeKind = (typeof SHAPE_KINDS)[number];

/** The length of an arrow's barbs, in points. */
export const BARB = 12;

const colourToken = v.picklist(INK_TOKENS);
const cells = v.pipe(v.array(v.pipe(v.array(v.string()), v.nonEmpty())), v.nonEmpty());

/** An element's type with the payload that belongs to it. */
export const ElementBody = v.variant('type', [
    v.object({ type: v.literal('textbox'), payload: v.object({ text: v.string(), colourToken }) }),
    v.object({
        type: v.literal('table'),
        payload: v.object({ cells, colourToken }),
    }),
    v.object({ type: v.literal('image'), payload: v.object({ filePath: v.string() }) }),
    v.object({
        type: v.literal('shape'),
        payload: v.object({ kind: v.picklist(SHAPE_KINDS), colourToken, width: v.number() }),
    }),
]);

export type PageElement = Readonly<v.InferOutput<typeof ElementBody>> & {
    readonly id: string;
    readonly pageId: string;
    /** A line or arrow runs from `x, y` by `w, h`, which may be negative. */
    readonly frame: Frame;
    readonly z: number;
};

export type ElementOf<Type extends PageElement['type']> = Extract<PageElement, { type: Type }>;

/** An element that lies over those already on its page. */
export function createElement(
    body: v.InferOutput<typeof ElementBody>,
    pageId: string,
    frame: Frame,
    under: readonly PageElement[],
): PageElement {
    return { ...body, id: newId(), pageId, frame, z: (under.at(-1)?.z ?? 0) + 1 };
}

/** Holds everything that the element paints. */
export function elementBounds(element: PageElement): Bounds {
    return inflate(
        boundsOfFrame(element.frame),
        element.type === 'shape' ? element.payload.width + BARB : 2,
    );
}

/** The words that Search finds in an element. */
export function elementText(element: PageElement): string {
    if (element.type === 'textbox') return element.payload.text;
    return element.type === 'table' ? element.payload.cells.flat().join(' ') : '';
}
