import { keepInText, runsWithoutFont } from './fonts/runsWithoutFont';
import type { OpenPdf } from './OpenPdf';
import { withMemory, type Pdfium } from './pdfium';

const LAST_CODE_POINT = 0x10ffff;
const ARABIC_LETTER = /[\u0621-\u064a]/;
/** The ligatures that files name by a code of their own, which PDFium spells out in order. */
const SPELT_IN_ORDER = /^(\u0644[\u0622\u0623\u0625\u0627]|\u0627?\u0644\u0644\u0647)$/;

export interface Character {
    readonly character: string;
    /** Its place in PDFium's text. */
    readonly index: number;
}

/** Lends `work` the handle of a page's text. */
export function withText<T>(pdf: OpenPdf, pageNumber: number, work: (text: number) => T): T {
    const page = pdf.page(pageNumber);
    for (const run of runsWithoutFont(pdf.api, page)) keepInText(pdf.api, run);
    const text = pdf.api.FPDFText_LoadPage(page);
    try {
        return work(text);
    } finally {
        pdf.api.FPDFText_ClosePage(text);
    }
}

function originOf(api: Pdfium, text: number, index: number): string {
    return withMemory(api, 16, (point) => {
        api.FPDFText_GetCharOrigin(text, index, point, point + 8);
        return [point, point + 8].map((at) => api.pdfium.getValue(at, 'double')).join();
    });
}

/** In reading order. PDFium turns a right-to-left line round, and each ligature's letters with it. */
export function charactersOf(api: Pdfium, text: number): Character[] {
    const glyphs: Character[][] = [];
    let lastOrigin: string | null = null;
    const count = api.FPDFText_CountChars(text);
    for (let index = 0; index < count; index++) {
        const code = api.FPDFText_GetUnicode(text, index) >>> 0;
        const character = String.fromCodePoint(code > LAST_CODE_POINT ? 0 : code);
        const origin = ARABIC_LETTER.test(character) ? originOf(api, text, index) : null;
        if (origin === null || origin !== lastOrigin) glyphs.push([]);
        glyphs.at(-1)!.push({ character, index });
        lastOrigin = origin;
    }
    return glyphs.flatMap((letters) => {
        const spelling = letters.map(({ character }) => character).join('');
        return SPELT_IN_ORDER.test(spelling) ? letters : letters.reverse();
    });
}
