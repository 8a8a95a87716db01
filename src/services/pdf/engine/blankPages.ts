// PDFium draws what it can't decode as white, with no error. These tell such a page from an empty one.
import type { OpenPdf } from './OpenPdf';
import { isVisibleText, OBJECT, objectsOfType } from './pageObjects';
import { savedCopy } from './savedCopy';

/** An empty page may still set a clip and some colours, in fewer stored bytes than this. */
const MOST_IDLE_BYTES = 512;

export function showsOnlyBrokenImages(pdf: OpenPdf, pageNumber: number): boolean {
    const { api } = pdf;
    const all = (type: number): number[] => objectsOfType(api, pdf.page(pageNumber), type);
    if (all(OBJECT.path).length > 0 || all(OBJECT.text).some((run) => isVisibleText(api, run)))
        return false;
    const images = all(OBJECT.image);
    const isBroken = (image: number): boolean => {
        const decoded = api.FPDFImageObj_GetBitmap(image);
        if (decoded) api.FPDFBitmap_Destroy(decoded);
        return !decoded;
    };
    return images.length > 0 && images.every(isBroken);
}

/** Whether a page has many drawing commands, of which none could be read. */
export function hasUnreadableCommands(pdf: OpenPdf, pageNumber: number): boolean {
    if (pdf.api.FPDFPage_CountObjects(pdf.page(pageNumber)) > 0) return false;
    const written = savedCopy(pdf, [pageNumber - 1]);
    const bytesOf = (source: string): number => {
        const ids = Array.from(source.matchAll(/(\d+) 0 R/g), ([, id]) => id);
        const heads = ids.map((id) => written.match(`\\n${id} 0 obj\\s+(.*)`)?.[1] ?? '');
        const sizeOf = (head: string): number =>
            head.startsWith('[') ? bytesOf(head) : Number(head.match(/\/Length (\d+)/)?.[1] ?? 0);
        return heads.reduce((sum, head) => sum + sizeOf(head), 0);
    };
    const contents = written.match(/\/Contents ?(\[[^\]]*|\d+ 0 R)/)?.[1] ?? '';
    return bytesOf(contents) > MOST_IDLE_BYTES;
}
