/** The most that one paste may add: about 100 full pages. */
export const PASTE_LIMIT = { characters: 200_000, lines: 3000 } as const;

const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const TERMINAL_COLOUR = /\x1B\[[\d;]*m/g;
const UNPRINTABLE = /[\0-\x08\x0E-\x1F\x7F-\x9F\uFEFF\uFFFC]/g;
const HALF_CHARACTER = /[\uD800-\uDFFF]/gu;
const TAB = '    ';

/** Text from any program, with `\n` for its line breaks and nothing that can't be painted. */
export function plainText(text: string): string {
    return text
        .replace(LINE_BREAK, '\n')
        .replace(TERMINAL_COLOUR, '')
        .replace(UNPRINTABLE, '')
        .replace(HALF_CHARACTER, '\uFFFD')
        .replaceAll('\t', TAB);
}

/** How many characters at the end a change left alone, which is where it left the caret. */
export function untouchedTail(before: string, after: string): number {
    const shorter = Math.min(before.length, after.length);
    let head = 0;
    while (head < shorter && before[head] === after[head]) head++;
    let tail = 0;
    while (tail < shorter - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
    return tail;
}
