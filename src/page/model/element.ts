import * as v from 'valibot';
import { INK_TOKENS } from '@/theme/pagePalette';
import { boundsOfFrame, inflate, type Bounds, type Frame } from './geometry';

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

const colourToken = v.picklist(INK_TOKENS);

/** An element's type with the payload that belongs to it. */
export const ElementBody = v.variant('type', [
    v.object({ type: v.literal('textbox'), payload: v.object({ text: v.string(), colourToken }) }),
    v.object({
        type: v.literal('table'),
        payload: v.object({ cells: v.array(v.array(v.string())), colourToken }),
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
    readonly frame: Frame;
    readonly z: number;
};

/** Holds everything that the element paints. */
export function elementBounds(element: PageElement): Bounds {
    return inflate(
        boundsOfFrame(element.frame),
        element.type === 'shape' ? element.payload.width : 1,
    );
}

/** The words that Search finds in an element. */
export function elementText(element: PageElement): string {
    if (element.type === 'textbox') return element.payload.text;
    return element.type === 'table' ? element.payload.cells.flat().join(' ') : '';
}
