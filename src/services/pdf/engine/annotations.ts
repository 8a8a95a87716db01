import { floatsAt, withMemory, type Pdfium } from './pdfium';

const SUBTYPE = { freeText: 3, line: 4, polygon: 7, polyline: 8, ink: 15 };
/** The kinds that PDFium leaves out when they have no appearance. It draws the others itself. */
const LEFT_OUT = [SUBTYPE.freeText, SUBTYPE.line, SUBTYPE.polygon, SUBTYPE.polyline];
const POINT_BYTES = 8;
const HELVETICA = 4;
const PLAIN_TEXT_SIZE = 10;

/** Ink is clipped to its rectangle, which some apps get wrong and desktop readers work out anew. */
function fitRectToInk(api: Pdfium, annotation: number): void {
    let [left, top, right, bottom] = [Infinity, -Infinity, -Infinity, Infinity];
    for (let path = 0; path < api.FPDFAnnot_GetInkListCount(annotation); path++) {
        const count = api.FPDFAnnot_GetInkListPath(annotation, path, 0, 0);
        const values = withMemory(api, count * POINT_BYTES, (points) => {
            api.FPDFAnnot_GetInkListPath(annotation, path, points, count);
            return floatsAt(api, points, count * 2);
        });
        for (let i = 0; i < values.length; i += 2) {
            left = Math.min(left, values[i]!);
            right = Math.max(right, values[i]!);
            top = Math.max(top, values[i + 1]!);
            bottom = Math.min(bottom, values[i + 1]!);
        }
    }
    if (left > right) return;
    withMemory(api, 16, (rect) => {
        [left, top, right, bottom].forEach((edge, i) =>
            api.pdfium.setValue(rect + i * 4, edge, 'float'),
        );
        api.FPDFAnnot_SetRect(annotation, rect);
    });
}

function generateAppearance(api: Pdfium, annotation: number): void {
    if (api.EPDFAnnot_GenerateAppearance(annotation)) return;
    // Typed text fails where it names no font, or the file's form lists none.
    api.EPDFAnnot_SetDefaultAppearance(annotation, HELVETICA, PLAIN_TEXT_SIZE, 0, 0, 0);
    api.EPDFAnnot_GenerateAppearance(annotation);
}

/** Makes drawable the annotations that another app stored without a drawing of their own. */
export function completeAnnotations(api: Pdfium, page: number): void {
    for (let index = 0; index < api.FPDFPage_GetAnnotCount(page); index++) {
        const annotation = api.FPDFPage_GetAnnot(page, index);
        if (!annotation) continue;
        if (!api.FPDFAnnot_HasKey(annotation, 'AP')) {
            const subtype = api.FPDFAnnot_GetSubtype(annotation);
            if (subtype === SUBTYPE.ink) fitRectToInk(api, annotation);
            if (LEFT_OUT.includes(subtype)) generateAppearance(api, annotation);
        }
        api.FPDFPage_CloseAnnot(annotation);
    }
}
