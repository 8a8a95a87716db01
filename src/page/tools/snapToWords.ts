import type { Bounds } from '../model/geometry';
import { STRIDE, storedCoordinate, storedPressure, type Points } from '../model/points';

/** A word of a PDF's print, and the way that it runs on the page as shown. */
export interface PrintedWord {
    readonly bounds: Bounds;
    readonly runs: 'across' | 'down' | 'either';
}

/** A straight highlight. */
export interface Band {
    readonly points: Points;
    readonly width: number;
}

/** A box measured along a line of text (`start` to `end`) and across it (`low` to `high`). */
interface Span {
    readonly start: number;
    readonly end: number;
    readonly low: number;
    readonly high: number;
}
type Word = Span & { readonly order: number };

// In heights of the line.
const MOST_WANDER = 1.5;
const MOST_OFFSET = 0.75;
const SAME_LINE = 0.45;
const WIDEST_SPACE = 2;
const NARROWEST_GUTTER = 0.5;
const CAP_INSET = 0.25;

const LEAST_SLENDERNESS = 2;
const LEAST_SHARE_ON_TEXT = 0.3;
const LEAST_SHARE_OF_WORD = 0.3;

const lengthOf = (span: Span): number => span.end - span.start;
const heightOf = (span: Span): number => span.high - span.low;
const middleOf = (span: Span): number => (span.low + span.high) / 2;
const shared = (a: Span, b: Span): number => Math.min(a.end, b.end) - Math.max(a.start, b.start);

function median(values: number[]): number {
    return values.sort((a, b) => a - b)[values.length >> 1]!;
}

function best<T>(items: readonly T[], score: (item: T) => number): T {
    return items.reduce((leader, item) => (score(item) > score(leader) ? item : leader));
}

function spanOf({ left, top, right, bottom }: Bounds, down: boolean): Span {
    return down
        ? { start: top, end: bottom, low: left, high: right }
        : { start: left, end: right, low: top, high: bottom };
}

function extentOf(words: readonly Word[]): Span {
    return {
        start: Math.min(...words.map((word) => word.start)),
        end: Math.max(...words.map((word) => word.end)),
        low: median(words.map((word) => word.low)),
        high: median(words.map((word) => word.high)),
    };
}

/** A gutter may be as narrow as a stretched space, but the words beside it aren't read in turn. */
function splitAtGutters(line: readonly Word[], height: number): Word[][] {
    const columns: Word[][] = [];
    for (const word of [...line].sort((a, b) => a.start - b.start)) {
        const last = columns.at(-1)?.at(-1);
        const readInTurn = last && Math.abs(word.order - last.order) === 1;
        const widest = height * (readInTurn ? WIDEST_SPACE : NARROWEST_GUTTER);
        if (last && word.start - last.end <= widest) columns.at(-1)!.push(word);
        else columns.push([word]);
    }
    return columns;
}

/** The words that a stroke was drawn along, all from one line of one column. */
function wordsAlong(stroke: Span, level: number, words: readonly Word[]): Word[] {
    const offset = (word: Word): number => Math.abs(middleOf(word) - level);
    const near = words.filter(
        (word) => shared(word, stroke) > 0 && offset(word) <= heightOf(word) * MOST_OFFSET,
    );
    if (near.length === 0) return [];

    const linesNear = near.map((anchor) =>
        near.filter(
            (word) => Math.abs(middleOf(word) - middleOf(anchor)) <= heightOf(anchor) * SAME_LINE,
        ),
    );
    // The line that has most print closest to the stroke, so that a superscript doesn't win.
    const line = best(linesNear, (candidate) =>
        candidate.reduce(
            (sum, word) => sum + shared(word, stroke) * (1 - offset(word) / heightOf(word)),
            0,
        ),
    );
    const height = heightOf(extentOf(line));
    if (heightOf(stroke) > height * MOST_WANDER) return [];

    const column = best(splitAtGutters(line, height), (part) => shared(extentOf(part), stroke));
    if (shared(extentOf(column), stroke) < lengthOf(stroke) * LEAST_SHARE_ON_TEXT) return [];
    const meant = column.filter(
        (word) => shared(word, stroke) >= lengthOf(word) * LEAST_SHARE_OF_WORD,
    );
    return meant.length > 0 ? meant : [best(column, (word) => shared(word, stroke))];
}

/** The band over the words that a highlight follows. Null if it follows no line of text. */
export function snapToWords(points: Points, printed: readonly PrintedWord[]): Band | null {
    const axis = (offset: number): number[] =>
        Array.from({ length: points.length / STRIDE }, (_, i) => points[i * STRIDE + offset]!).sort(
            (a, b) => a - b,
        );
    const [xs, ys] = [axis(0), axis(1)];
    const bounds = { left: xs[0]!, top: ys[0]!, right: xs.at(-1)!, bottom: ys.at(-1)! };
    const down = bounds.bottom - bounds.top > bounds.right - bounds.left;
    const stroke = spanOf(bounds, down);
    if (lengthOf(stroke) <= heightOf(stroke) * LEAST_SLENDERNESS) return null;

    const words = printed.flatMap((word, order) =>
        word.runs === (down ? 'across' : 'down') ? [] : { ...spanOf(word.bounds, down), order },
    );
    const covered = wordsAlong(stroke, median(down ? xs : ys), words);
    if (covered.length === 0) return null;

    const band = extentOf(covered);
    const width = heightOf(band);
    const inset = Math.min(width * CAP_INSET, lengthOf(band) / 2);
    const sample = (along: number): number[] => {
        const place = down ? [middleOf(band), along] : [along, middleOf(band)];
        return [...place.map(storedCoordinate), storedPressure(0.5)];
    };
    return { points: [...sample(band.start + inset), ...sample(band.end - inset)], width };
}
