import type { InkToken } from '@/theme/pagePalette';
import { added, changed } from '../model/edit';
import { createElement, type PageElement, type ShapeKind } from '../model/element';
import { boundsBetween, type Frame, type Point } from '../model/geometry';
import { hasEnds } from '../model/shapes';
import { tapOrDrag } from './drag';
import { frameAround, frameWithin, lineFrame } from './frames';
import { snapToAngles } from './ruler';
import type { PageTool, ToolStart } from './tool';

const LINE_WIDTH = 1.8;
const TAPPED_SIDE = 96;

function draggedFrame(kind: ShapeKind, from: Point, to: Point): Frame {
    if (hasEnds(kind)) return lineFrame(from, snapToAngles(from, to));
    const { left, top, right, bottom } = boundsBetween(from, to);
    return { x: left, y: top, w: right - left, h: bottom - top };
}

/** A drag draws the shape between its two ends, and a tap places one of a standard size. */
export function shapeTool(kind: ShapeKind, colourToken: InkToken): PageTool {
    const create = ({ document, page }: ToolStart, frame: Frame): PageElement => {
        const payload = { kind, colourToken, width: LINE_WIDTH };
        const { elements } = document.contentOf(page.id)!;
        return createElement({ type: 'shape', payload }, page.id, frame, elements);
    };

    const tap = (start: ToolStart): void => {
        const size = { width: TAPPED_SIDE, height: hasEnds(kind) ? 0 : TAPPED_SIDE };
        const frame = frameWithin(frameAround(start.at, size), start.page);
        start.document.commit([added('element', create(start, frame))]);
    };

    return {
        tap,
        begin(start) {
            let shown: PageElement | undefined;
            return tapOrDrag(
                start,
                () => tap(start),
                (to) => {
                    const frame = draggedFrame(kind, start.at, to);
                    const change = shown
                        ? changed('element', shown, { frame })
                        : added('element', create(start, frame));
                    shown = change.after!;
                    return [change];
                },
            );
        },
    };
}
