import {
    Skia,
    TextAlign,
    TextDirection,
    type SkCanvas,
    type SkParagraph,
    type SkParagraphBuilder,
} from '@shopify/react-native-skia';
import type { Point } from '../model/geometry';
import { Recent } from '../model/Recent';
import type { LineAlignment, LineStyle } from '../model/textLine';
import { FALLBACK_FAMILIES, TYPE_STYLES, type Fonts } from './fonts';

/** Text to be wrapped to a width. Places in it count from its top left corner. */
export interface Passage {
    readonly text: string;
    readonly style: LineStyle;
    readonly align: LineAlignment;
    readonly width: number;
}

/** A passage with its place on a page. */
export interface TextBlock extends Passage, Point {
    readonly height: number;
}

const ALIGNMENTS = { left: TextAlign.Left, centre: TextAlign.Center, right: TextAlign.Right };
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0591-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;
const ANY_COLOUR = 'black';

// A builder holds its font look-ups, and on phones can't be disposed of, so each is used again.
const builders = new Recent<SkParagraphBuilder>(64);
const paragraphs = new Recent<SkParagraph>(300, (paragraph) => paragraph.dispose());
const heights = new Recent<number>(4000);

function builderFor(fonts: Fonts, { text, style, align }: Passage): SkParagraphBuilder {
    const { family, size, rowHeight } = TYPE_STYLES[style];
    const textDirection = STARTS_RIGHT_TO_LEFT.test(text) ? TextDirection.RTL : TextDirection.LTR;
    // The strut keeps every row the same height, whichever fonts its characters come from.
    const strutStyle = {
        strutEnabled: true,
        forceStrutHeight: true,
        halfLeading: true,
        fontFamilies: [family],
        fontSize: size,
        heightMultiplier: rowHeight / size,
    };
    return builders.get(`${fonts.countFamilies()} ${style} ${align} ${textDirection}`, () =>
        Skia.ParagraphBuilder.Make(
            { textAlign: ALIGNMENTS[align], textDirection, strutStyle },
            fonts,
        ),
    );
}

/** Fonts are only ever added, so their count tells one set from another. */
function keyOf(fonts: Fonts, { text, style, align, width }: Passage): string {
    return `${fonts.countFamilies()} ${style} ${align} ${width} ${text}`;
}

function paragraphOf(fonts: Fonts, passage: Passage, colour = ANY_COLOUR): SkParagraph {
    return paragraphs.get(`${colour} ${keyOf(fonts, passage)}`, () => {
        const { family, size } = TYPE_STYLES[passage.style];
        const builder = builderFor(fonts, passage);
        builder.pushStyle({
            color: Skia.Color(colour),
            fontFamilies: [family, ...FALLBACK_FAMILIES],
            fontSize: size,
        });
        builder.addText(passage.text);
        const paragraph = builder.build();
        builder.reset();
        paragraph.layout(passage.width);
        return paragraph;
    });
}

/** A whole number of rows, and one even for no text. */
export function heightOf(fonts: Fonts, passage: Passage): number {
    const { rowHeight } = TYPE_STYLES[passage.style];
    if (!passage.text) return rowHeight;
    return heights.get(keyOf(fonts, passage), () => {
        const rows = Math.round(paragraphOf(fonts, passage).getHeight() / rowHeight);
        return Math.max(1, rows) * rowHeight;
    });
}

/** The index in the text that is nearest to a place. */
export function offsetAt(fonts: Fonts, passage: Passage, { x, y }: Point): number {
    const offset = paragraphOf(fonts, passage).getGlyphPositionAtCoordinate(x, y);
    return Math.min(offset, passage.text.length);
}

/** The middle of a caret that stands after `offset` characters. */
export function caretAt(fonts: Fonts, passage: Passage, offset: number): Point {
    const { rowHeight } = TYPE_STYLES[passage.style];
    const last = paragraphOf(fonts, passage).getRectsForRange(0, offset).at(-1);
    const row = last ? Math.floor((last.y + last.height / 2) / rowHeight) : 0;
    const breaks = /\n*$/.exec(passage.text.slice(0, offset))![0].length;
    const y = (row + breaks + 0.5) * rowHeight;
    return {
        x: last && !breaks ? last.x + last.width : 0,
        y: Math.min(y, heightOf(fonts, passage) - rowHeight / 2),
    };
}

/** How far glyphs are from mid-row, where an input has them: phones ignore the strut's font. */
function driftOf(fonts: Fonts, style: LineStyle): number {
    const { rowHeight } = TYPE_STYLES[style];
    const letter = paragraphOf(fonts, { text: 'x', style, align: 'left', width: rowHeight });
    const { y, height } = letter.getRectsForRange(0, 1)[0]!;
    return y + height / 2 - rowHeight / 2;
}

export function paintText(canvas: SkCanvas, fonts: Fonts, block: TextBlock, colour: string): void {
    if (!block.text) return;
    const y = block.y - driftOf(fonts, block.style);
    paragraphOf(fonts, block, colour).paint(canvas, block.x, y);
}
