import { OBJECT, objectsOfType } from '../pageObjects';
import { floatsAt, withMemory, type Pdfium } from '../pdfium';

const STROKED = 1;

function hasStandIn(api: Pdfium, font: number): boolean {
    if (api.FPDFFont_GetIsEmbedded(font)) return false;
    // A Type 3 font is not embedded either, but draws itself and has no data.
    return withMemory(api, 4, (length) => {
        api.FPDFFont_GetFontData(font, 0, 0, length);
        return api.pdfium.getValue(length, 'i32') > 0;
    });
}

/** The page's text objects whose font the file leaves out. */
export function runsWithoutFont(api: Pdfium, page: number): number[] {
    const runs = objectsOfType(api, page, OBJECT.text);
    const fonts = runs.map((run) => api.FPDFTextObj_GetFont(run));
    const absent = new Set([...new Set(fonts)].filter((font) => hasStandIn(api, font)));
    return runs.filter((_, index) => absent.has(fonts[index]!));
}

/**
 * PDFium leaves out of a page's text any run with no width, as a lone letter has if the font in
 * use lacks it. Measured as if it were stroked, the run has one.
 */
export function keepInText(api: Pdfium, run: number): void {
    const [left, , right] = withMemory(api, 16, (box) => {
        api.FPDFPageObj_GetBounds(run, box, box + 4, box + 8, box + 12);
        return floatsAt(api, box, 4);
    });
    if (left !== right) return;
    const mode = api.FPDFTextObj_GetTextRenderMode(run);
    if (mode !== STROKED) api.FPDFPageObj_SetStrokeWidth(run, 1);
    api.FPDFTextObj_SetTextRenderMode(run, STROKED);
    api.FPDFPageObj_Transform(run, 1, 0, 0, 1, 0, 0);
    api.FPDFTextObj_SetTextRenderMode(run, mode);
}
