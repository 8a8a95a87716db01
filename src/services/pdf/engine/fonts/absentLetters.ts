import { charactersOf, withText } from '../characters';
import type { OpenPdf } from '../OpenPdf';
import { isVisibleText } from '../pageObjects';
import { withMemory, type Pdfium } from '../pdfium';
import { isWestern } from './repertoire';
import { runsWithoutFont } from './runsWithoutFont';

/** These have no letters for a text face to supply, and PDFium has its own faces for most. */
const PICTURE_FONT = /symbol|dings|dingbats/i;
const NAME_ROOM = 256;

function printsLetters(api: Pdfium, run: number): boolean {
    if (!isVisibleText(api, run)) return false;
    return withMemory(api, NAME_ROOM, (name) => {
        const length = api.FPDFFont_GetBaseFontName(api.FPDFTextObj_GetFont(run), name, NAME_ROOM);
        return length > NAME_ROOM || !PICTURE_FONT.test(api.pdfium.UTF8ToString(name));
    });
}

/** Each letter that a page prints in fonts that its file leaves out. None if all are Western. */
export function absentLetters(pdf: OpenPdf, pageNumber: number): string {
    const { api } = pdf;
    const runs = new Set(
        runsWithoutFont(api, pdf.page(pageNumber)).filter((run) => printsLetters(api, run)),
    );
    if (runs.size === 0) return '';
    const printed = withText(pdf, pageNumber, (text) =>
        charactersOf(api, text)
            .filter(({ index }) => runs.has(api.FPDFText_GetTextObject(text, index)))
            .filter(({ index }) => !api.FPDFText_HasUnicodeMapError(text, index))
            .map(({ character }) => character)
            .join(''),
    );
    return isWestern(printed) ? '' : [...new Set(printed)].sort().join('');
}
