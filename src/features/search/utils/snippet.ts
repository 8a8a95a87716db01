import { foldText } from '@/services/database/fold';

const LEAD_IN = 24;
const LEAD_OUT = 140;

export interface Snippet {
    readonly before: string;
    readonly match: string;
    readonly after: string;
}

/** Where the character at `index` starts, since half of one doesn't fold as the whole does. */
function characterStart(text: string, index: number): number {
    return index > 0 && /[\udc00-\udfff]/.test(text.charAt(index)) ? index - 1 : index;
}

/** The length of the longest start of `text` that folds to at most `foldedLength`. */
function unfoldedLength(text: string, foldedLength: number): number {
    let fits = 0;
    let room = foldedLength;
    for (let tooLong = text.length + 1; tooLong - fits > 1;) {
        const middle = (fits + tooLong) >> 1;
        const piece = text.slice(characterStart(text, fits), characterStart(text, middle));
        const { length } = foldText(piece);
        if (length > room) tooLong = middle;
        else [fits, room] = [middle, room - length];
    }
    return characterStart(text, fits);
}

/** The part of `original` around the first of the folded `words` in it, on one line. */
export function snippetOf(original: string, words: readonly string[]): Snippet {
    const text = original.normalize('NFC').replace(/\s+/g, ' ').trim();
    const folded = foldText(text);
    const [first = { at: 0, length: 0 }] = words
        .map((word) => ({ at: folded.indexOf(word), length: word.length }))
        .filter(({ at }) => at >= 0)
        .sort((a, b) => a.at - b.at);
    const start = unfoldedLength(text, first.at);
    const end = unfoldedLength(text, first.at + first.length);

    const lead = text.slice(0, start);
    const shortLead = [...lead.slice(-2 * LEAD_IN)].slice(-LEAD_IN).join('');
    return {
        before: shortLead === lead ? lead : `…${shortLead.replace(/^\S* /, '')}`,
        match: text.slice(start, end),
        after: [...text.slice(end, end + 2 * LEAD_OUT)].slice(0, LEAD_OUT).join(''),
    };
}
