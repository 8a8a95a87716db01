import type { OpenPdf } from './OpenPdf';
import { savedCopy } from './savedCopy';

/**
 * The UserUnit that scales each page's boxes, by index, for pages that have been measured. PDFium
 * has no call for it, but keeps it when it copies a page.
 */
export function userUnits(pdf: OpenPdf, indices: readonly number[]): Map<number, number> {
    // Skimmed, so that the copy has the pages' dictionaries and none of their content.
    const written = savedCopy(pdf, indices, (copyPages) => pdf.file.skim(copyPages));
    if (!written.includes('/UserUnit')) return new Map();
    const numbers = new Map(
        Array.from(written.matchAll(/^(\d+) 0 obj\s+([\d.]+)\s+endobj/gm), ([, id, value]) => [
            id,
            value,
        ]),
    );
    const pages = written.matchAll(
        /\/Type\/Page\b(?:(?:(?!endobj)[^])*?\/UserUnit ([\d.]+)( 0 R)?)?/g,
    );
    return new Map(
        Array.from(pages, ([, value, isReference], i) => [
            indices[i]!,
            Number(isReference ? numbers.get(value) : value) || 1,
        ]),
    );
}
