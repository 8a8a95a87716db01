import { PRESENTATION_FORMS } from '../fonts/repertoire';

const RIGHT = String.raw`[\p{sc=Hebrew}\p{sc=Arabic}]`;
const LEFT = String.raw`(?:\p{Nd}|(?!${RIGHT})\p{L})\p{M}*`;
const RIGHT_TO_LEFT = new RegExp(RIGHT, 'u');
/** Right-to-left letters, with the marks, spaces, digits and punctuation between them. */
const RIGHT_TO_LEFT_RUN = new RegExp(String.raw`${RIGHT}(?:\P{L}*?${RIGHT})*\p{M}*`, 'gu');
/** What keeps its own order in a line that runs right to left. */
const LEFT_TO_RIGHT_RUN = new RegExp(`${LEFT}(?:[ .,:/@-]*${LEFT})*`, 'gu');
const BRACKETS = '()[]{}';

/** By Arabic letter: its shape alone and at a word's end, then at the start and middle if it joins on. */
const SHAPES = new Map<string, string[]>();
for (const form of PRESENTATION_FORMS) {
    const letter = form.normalize('NFKC');
    if (/^\p{sc=Arabic}$/u.test(letter)) SHAPES.set(letter, [...(SHAPES.get(letter) ?? []), form]);
}

function joinArabic(text: string): string {
    const clusters = text.match(/\P{M}\p{M}*/gu) ?? [];
    const shapes = clusters.map(([letter]) => SHAPES.get(letter!) ?? []);
    const joinsNext = (i: number): boolean =>
        shapes[i]?.length === 4 && (shapes[i + 1] ?? []).length > 1;
    const joined = clusters.map((cluster, i) => {
        const shape = shapes[i]![Number(joinsNext(i - 1)) + 2 * Number(joinsNext(i))];
        return shape ? shape + cluster.slice(1) : cluster;
    });
    return joined.join('');
}

const reversed = (text: string): string => [...text].reverse().join('');
const mirrored = (bracket: string): string => BRACKETS[BRACKETS.indexOf(bracket) ^ 1]!;
const turned = (text: string): string =>
    reversed(text.replace(LEFT_TO_RIGHT_RUN, reversed)).replace(/[()[\]{}]/g, mirrored);

/** A line's letters as they stand from left to right, with Arabic ones in their joined shapes. */
export function visualOrder(line: string): string {
    const joined = joinArabic(line);
    const firstLetter = /\p{L}/u.exec(line)?.[0] ?? '';
    return RIGHT_TO_LEFT.test(firstLetter)
        ? turned(joined)
        : joined.replace(RIGHT_TO_LEFT_RUN, turned);
}
