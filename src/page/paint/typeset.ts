import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type { InkToken, PagePalette } from '@/theme/pagePalette';
import type { PageContent } from '../model/content';
import type { Change } from '../model/edit';
import { elementBounds, type ElementOf } from '../model/element';
import {
    boundsOfSize,
    inflate,
    overlaps,
    rectOf,
    type Bounds,
    type Frame,
    type Point,
} from '../model/geometry';
import type { Page } from '../model/page';
import { shapeOutline } from '../model/shapes';
import { isListItem } from '../model/textLine';
import { CELL_PADDING, cellId, isWorded, placeCells, type Worded } from '../text/cells';
import {
    boundsOfBlock,
    LIST_INDENT,
    placeLines,
    takeSameRoom,
    type PlacedLine,
} from '../text/column';
import type { Fonts } from '../text/fonts';
import { paintText, type TextBlock } from '../text/paragraph';
import { inkAt, inkOver } from './grounds';
import type { ToneMap } from './marks';
import { paintOutline } from './outline';

const TABLE_RULE = 0.8;
/** How far accents and tall scripts may stand out of their row. */
const OVERHANG = 8;
const MARKER_WIDTH = 2 * LIST_INDENT;
const MARKER_GAP = 7;

export interface TypesetScene {
    readonly page: Page;
    readonly content: PageContent;
    /** Null when the page has no text. */
    readonly fonts: Fonts | null;
    /** Lines and cells whose text an input is showing instead. */
    readonly concealed?: ReadonlySet<string>;
    readonly palette: PagePalette;
    readonly tones: ToneMap;
}

function paintShape(canvas: SkCanvas, scene: TypesetScene, shape: ElementOf<'shape'>): void {
    const { kind, width, colourToken } = shape.payload;
    const outline = shapeOutline(kind, shape.frame);
    const colour = inkAt(scene.palette, scene.tones, colourToken, outline[0]![0]!);
    paintOutline(canvas, outline, width, colour);
}

/** Each cell's left and top edges, then the table's right and bottom, so that none is doubled. */
function bordersOf({ x, y, w, h }: Frame, cells: readonly TextBlock[]): Point[][] {
    const corner = (at: Point, across: number, down: number): Point[] => [
        { x: at.x, y: at.y + down },
        at,
        { x: at.x + across, y: at.y },
    ];
    const { x: padX, y: padY } = CELL_PADDING;
    const inner = cells.map((cell) =>
        corner(
            { x: cell.x - padX, y: cell.y - padY },
            cell.width + 2 * padX,
            cell.height + 2 * padY,
        ),
    );
    return [...inner, corner({ x: x + w, y: y + h }, -w, -h)];
}

function markerOf({ x, y, height, number }: PlacedLine): TextBlock {
    const text = number ? `${number}.` : '•';
    const left = x - MARKER_GAP - MARKER_WIDTH;
    return { text, style: 'body', align: 'right', x: left, y, width: MARKER_WIDTH, height };
}

/** Paints the shapes, tables, text boxes and typed lines within `region`. */
export function paintTypeset(canvas: SkCanvas, scene: TypesetScene, region: Bounds): void {
    const { page, content, fonts, concealed, palette, tones } = scene;
    const reach = inflate(region, OVERHANG);

    const write = (block: TextBlock, token: InkToken, start: Point = block): void => {
        if (!fonts || !overlaps(boundsOfBlock(block), reach)) return;
        const area = inflate(boundsOfBlock(block), OVERHANG);
        const parts = inkOver(palette, tones, token, area, start);
        for (const { bounds, colour } of parts) {
            canvas.save();
            if (parts.length > 1) canvas.clipRect(rectOf(bounds), ClipOp.Intersect, false);
            paintText(canvas, fonts, block, colour);
            canvas.restore();
        }
    };

    const paintCells = (element: Worded): void => {
        const { colourToken } = element.payload;
        const cells = fonts ? placeCells(fonts, element) : [];
        if (element.type === 'table') {
            const colour = inkAt(palette, tones, colourToken, element.frame);
            paintOutline(canvas, bordersOf(element.frame, cells), TABLE_RULE, colour);
        }
        for (const cell of cells) {
            if (!concealed?.has(cellId(element, cell))) write(cell, colourToken);
        }
    };

    for (const element of content.elements) {
        if (!overlaps(elementBounds(element), region)) continue;
        if (element.type === 'shape') paintShape(canvas, scene, element);
        else if (isWorded(element)) paintCells(element);
    }
    for (const placed of fonts ? placeLines(fonts, page, content.lines) : []) {
        const { line } = placed;
        if (isListItem(line)) write(markerOf(placed), line.colourToken, placed);
        if (!concealed?.has(line.id)) write(placed, line.colourToken);
    }
}

/** True of a keystroke that changes nothing but what the input itself shows. */
function isUnseen({ before, after }: Change<'line'>, concealed?: ReadonlySet<string>): boolean {
    if (!before || !after || !concealed?.has(after.id)) return false;
    const kept = ['pageId', 'order', 'style', 'colourToken', 'listStart'] as const;
    return kept.every((key) => before[key] === after[key]) && takeSameRoom(before, after);
}

/** The part of the page that looks different after the change. */
export function typesetDamage(
    change: Change<'element' | 'line'>,
    page: Page,
    concealed?: ReadonlySet<string>,
): Bounds[] {
    if (change.kind === 'line') return isUnseen(change, concealed) ? [] : [boundsOfSize(page)];
    return [change.before, change.after].flatMap((element) =>
        element ? [elementBounds(element)] : [],
    );
}
