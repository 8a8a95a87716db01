import type { Pdfium } from './pdfium';

export const OBJECT = { text: 1, path: 2, image: 3, form: 5 } as const;

/** The mode of the text that lies unseen over a scan. */
const INVISIBLE = 3;

export const isVisibleText = (api: Pdfium, run: number): boolean =>
    api.FPDFTextObj_GetTextRenderMode(run) !== INVISIBLE;

/** The handles of what a page prints of one type, however deep in its groups. */
export function objectsOfType(api: Pdfium, page: number, type: number): number[] {
    const found: number[] = [];
    const visit = (count: number, objectAt: (index: number) => number): void => {
        for (let index = 0; index < count; index++) {
            const object = objectAt(index);
            const itsType = api.FPDFPageObj_GetType(object);
            if (itsType === type) found.push(object);
            if (itsType !== OBJECT.form) continue;
            visit(api.FPDFFormObj_CountObjects(object), (i) =>
                api.FPDFFormObj_GetObject(object, i),
            );
        }
    };
    visit(api.FPDFPage_CountObjects(page), (index) => api.FPDFPage_GetObject(page, index));
    return found;
}
