import type { Bounds } from '../model/geometry';
import { MARGIN, PITCH, type Size } from '../model/ruling';
import { isListItem, type TextLine } from '../model/textLine';
import type { Fonts } from './fonts';
import { heightOf, type Passage, type TextBlock } from './paragraph';

export const LIST_INDENT = 28;

export interface PlacedLine extends TextBlock {
    readonly line: TextLine;
    /** Its place in a numbered list, or 0. */
    readonly number: number;
}

interface Placing {
    readonly fonts: Fonts;
    readonly placed: readonly PlacedLine[];
}

const placings = new WeakMap<readonly TextLine[], Placing>();
const lastHeights = new WeakMap<TextLine, number>();

/** Where typed lines go: within the margins, which narrow on a small page. */
export function columnOf({ width, height }: Size): Bounds {
    const side = Math.min(MARGIN, width / 8);
    const top = Math.min(MARGIN, Math.round(height / 8));
    const rows = Math.max(2, Math.floor((height - 2 * top) / PITCH));
    return { left: side, top, right: width - side, bottom: top + rows * PITCH };
}

export function passageOf(line: TextLine, page: Size): Passage {
    const { left, right } = columnOf(page);
    const width = right - left - (isListItem(line) ? LIST_INDENT : 0);
    return { text: line.text, style: line.style, align: line.align, width };
}

/** Stacks a page's lines from the top of its column, even past the bottom. */
export function placeLines(
    fonts: Fonts,
    page: Size,
    lines: readonly TextLine[],
): readonly PlacedLine[] {
    const known = placings.get(lines);
    if (known?.fonts === fonts) return known.placed;

    const { top, right } = columnOf(page);
    let y = top;
    let number = (lines[0]?.listStart ?? 1) - 1;
    const placed = lines.map((line) => {
        const passage = passageOf(line, page);
        const height = heightOf(fonts, passage);
        lastHeights.set(line, height);
        number = line.style === 'numbered' ? number + 1 : 0;
        y += height;
        return { ...passage, x: right - passage.width, y: y - height, height, line, number };
    });
    placings.set(lines, { fonts, placed });
    return placed;
}

/** Negative when the lines overflow. */
export function roomBelow(placed: readonly PlacedLine[], page: Size): number {
    const { top, bottom } = columnOf(page);
    return bottom - top - placed.reduce((sum, { height }) => sum + height, 0);
}

/** True when the lines are known to take the same room, so that one leaves the rest in place. */
export function takeSameRoom(a: TextLine, b: TextLine): boolean {
    return lastHeights.has(a) && lastHeights.get(a) === lastHeights.get(b);
}

export function boundsOfBlock({ x, y, width, height }: TextBlock): Bounds {
    return { left: x, top: y, right: x + width, bottom: y + height };
}
