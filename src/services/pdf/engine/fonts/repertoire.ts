/** What PDF's standard fonts have, and so what PDFium can draw with no help. */
const WESTERN = /^[\0-\xffŒœŠšŸŽžƒˆ˜–—‘’‚“”„†‡•…‰‹›€™ﬁﬂ\ufffe]*$/;

export const isWestern = (text: string): boolean => WESTERN.test(text);

export const lettersBetween = (first: number, last: number): string[] =>
    Array.from({ length: last - first + 1 }, (_, i) => String.fromCodePoint(first + i));

/** Ligatures, pointed Hebrew letters and the joined shapes of Arabic ones. */
export const PRESENTATION_FORMS = [
    ...lettersBetween(0xfb00, 0xfdff),
    ...lettersBetween(0xfe70, 0xfefc),
].filter((form) => form.normalize('NFKC') !== form);
