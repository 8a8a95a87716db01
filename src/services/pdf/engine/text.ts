import {
    boundsBetween,
    inflate,
    overlaps,
    union,
    type Bounds,
    type Point,
} from '@/page/model/geometry';
import type { PrintedWord } from '@/page/tools/snapToWords';
import type { PageSize } from '../protocol';
import { charactersOf, withText } from './characters';
import type { OpenPdf } from './OpenPdf';
import { floatsAt, withMemory } from './pdfium';

/** Scripts without spaces, in which a highlight may end at any character. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u3001-\u303f\uff01-\uff60]/u;
/** A hyphen that only breaks a word at the end of a line: PDFium's marks, and those it misses. */
const BREAKING_HYPHEN = /[\x02\ufffe]|\xad[-\u2010]?(?:\r\n)?|\u2010\r\n/g;
/** PDFium maps to whole device units, so the page is taken to be this many across. */
const FINE = 2 ** 20;

/** What the page says, as one line. */
export function pageText(pdf: OpenPdf, pageNumber: number): string {
    return withText(pdf, pageNumber, (text) => charactersOf(pdf.api, text))
        .map(({ character }) => character)
        .join('')
        .replace(BREAKING_HYPHEN, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

interface Glyph {
    readonly character: string;
    readonly bounds: Bounds;
}

function pageGlyphs(pdf: OpenPdf, pageNumber: number, size: PageSize): Glyph[] {
    const { api } = pdf;
    const page = pdf.page(pageNumber);
    return withMemory(api, 16, (out) => {
        const shownAt = (x = 0, y = 0): Point => {
            api.FPDF_PageToDevice(page, 0, 0, FINE, FINE, 0, x, y, out, out + 4);
            return {
                x: (api.pdfium.getValue(out, 'i32') / FINE) * size.width,
                y: (api.pdfium.getValue(out + 4, 'i32') / FINE) * size.height,
            };
        };
        return withText(pdf, pageNumber, (text) =>
            charactersOf(api, text).map(({ character, index }) => {
                api.FPDFText_GetLooseCharBox(text, index, out);
                const [left, top, right, bottom] = floatsAt(api, out, 4);
                return {
                    character,
                    bounds: boundsBetween(shownAt(left, top), shownAt(right, bottom)),
                };
            }),
        );
    });
}

function continuesWord(last: Glyph, next: Glyph): boolean {
    const { left, top, right, bottom } = last.bounds;
    const reach = Math.min(right - left, bottom - top) / 2;
    return (
        !UNSPACED.test(last.character + next.character) &&
        last.character.search(BREAKING_HYPHEN) < 0 &&
        overlaps(inflate(last.bounds, reach), next.bounds)
    );
}

function wordOf(glyphs: readonly Glyph[]): PrintedWord {
    const bounds = glyphs.map((glyph) => glyph.bounds).reduce(union);
    const first = glyphs[0]!.bounds;
    const growthAcross = bounds.right - bounds.left - (first.right - first.left);
    const growthDown = bounds.bottom - bounds.top - (first.bottom - first.top);
    const runs = growthAcross >= growthDown ? 'across' : 'down';
    return { bounds, runs: glyphs.length > 2 ? runs : 'either' };
}

/** The page's words in reading order, placed on a page of `size`. */
export function pageWords(pdf: OpenPdf, pageNumber: number, size: PageSize): PrintedWord[] {
    const words: Glyph[][] = [];
    let last: Glyph | null = null;
    for (const glyph of pageGlyphs(pdf, pageNumber, size)) {
        if (/\p{Cf}/u.test(glyph.character)) continue;
        const isSpace = /\s/.test(glyph.character);
        if (!isSpace && last && continuesWord(last, glyph)) words.at(-1)!.push(glyph);
        else if (!isSpace) words.push([glyph]);
        last = isSpace ? null : glyph;
    }
    return words.map(wordOf);
}
