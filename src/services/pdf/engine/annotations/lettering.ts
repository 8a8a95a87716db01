import type { PathCommand } from 'opentype.js';
import type { StandardFont } from '../../protocol';
import type { FontShelf, Letterform } from '../fonts/FontShelf';
import type { Box, Colour } from './Annotation';
import { visualOrder } from './visualOrder';

// In ems.
const LINE_HEIGHT = 1.2;
const BASELINE = 0.95;

const PADDING = 2;
const SMALLEST_SIZE = 3;
const SHRINK = 0.9;

export interface Lettering {
    readonly text: string;
    readonly font: StandardFont;
    readonly colour: Colour;
    /** The text is set smaller where it would not fit its box. */
    readonly size: number;
    /** How far across and down the box's spare room the text stands, from 0 to 1. */
    readonly across: number;
    readonly down: number;
}

/** PDF has no quadratic curves, so a control point is moved to where a cubic one has it. */
function pathOperators(commands: readonly PathCommand[]): string {
    let [x, y] = [0, 0];
    const operator = (name: string, ...values: number[]): string => {
        [x = 0, y = 0] = values.slice(-2);
        return `${values.map((value) => value.toFixed(2)).join(' ')} ${name}`;
    };
    const operators = commands.map((to) => {
        if (to.type === 'Z') return 'h';
        if (to.type === 'C') return operator('c', to.x1, to.y1, to.x2, to.y2, to.x, to.y);
        if (to.type !== 'Q') return operator(to.type.toLowerCase(), to.x, to.y);
        const pulled = (endX: number, endY: number): number[] => [
            (endX + 2 * to.x1) / 3,
            (endY + 2 * to.y1) / 3,
        ];
        return operator('c', ...pulled(x, y), ...pulled(to.x, to.y), to.x, to.y);
    });
    return operators.join(' ');
}

const advanceOf = ({ face, glyph }: Letterform): number => glyph.advanceWidth! / face.unitsPerEm;
const widthOf = (forms: Letterform[]): number => forms.reduce((sum, f) => sum + advanceOf(f), 0);

/** Breaks at spaces, and between any two letters of scripts that have none. */
function wrap(paragraph: string, fits: (line: string) => boolean): string[] {
    const lines = [''];
    for (const word of paragraph.split(/(?<= )|(?=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])/u)) {
        const longer = lines.at(-1) + word;
        if (lines.at(-1) && !fits(longer.trimEnd())) lines.push(word);
        else lines[lines.length - 1] = longer;
    }
    return lines.map((line) => line.trimEnd());
}

/** Operators that draw text in any script as outlines, since a drawing that is set has no fonts. */
export function letteringIn(box: Box, lettering: Lettering, shelf: FontShelf): string {
    const { text, font, colour, across, down } = lettering;
    const formsOf = (line: string): Letterform[] =>
        [...visualOrder(line)].flatMap((letter) => shelf.letterformOrBox(letter, font) ?? []);
    const paragraphs = text
        .split(/\r\n?|\n/)
        .map((line) => line.replace(/\p{Cc}/gu, ' ').replace(/\p{Cf}/gu, ''));
    const [width, height] = [box.width - 2 * PADDING, box.height - PADDING];

    const setAt = (size: number): string => {
        const fits = (line: string): boolean => widthOf(formsOf(line)) * size <= width;
        const lines = paragraphs.flatMap((paragraph) => wrap(paragraph, fits));
        const spare = height - lines.length * LINE_HEIGHT * size;
        if (size > SMALLEST_SIZE && (spare < 0 || !lines.every(fits))) return setAt(size * SHRINK);

        const top = box.y + box.height - PADDING / 2 - spare * down;
        const outlines = lines.map(formsOf).flatMap((forms, row) => {
            let x = box.x + PADDING + (width - widthOf(forms) * size) * across;
            const y = top - (row * LINE_HEIGHT + BASELINE) * size;
            return forms.flatMap((form) => {
                const path = form.glyph.getPath(x, y, size, {
                    yScale: -size / form.face.unitsPerEm,
                });
                x += advanceOf(form) * size;
                return path.commands;
            });
        });
        return `${colour} rg ${pathOperators(outlines)} f`;
    };
    return setAt(lettering.size);
}
