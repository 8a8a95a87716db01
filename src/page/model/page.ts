import { newId } from './ids';

export const PAPER_STYLES = [
    'blank',
    'ruled',
    'grid',
    'dotted',
    'graph',
    'cornell',
    'music',
    'isometric',
    'narrowRuled',
    'hexagonal',
] as const;
export type PaperStyle = (typeof PAPER_STYLES)[number];

export const A4 = { width: 595, height: 842 } as const;

/** One page of an imported file, counted from 1. */
export interface PdfPageRef {
    readonly pdfId: string;
    readonly pageNumber: number;
}

/** What a page is like, before it has a place in a note. Sizes are in points. */
export interface PageFormat {
    readonly paperStyle: PaperStyle;
    readonly pdfPageRef: PdfPageRef | null;
    readonly width: number;
    readonly height: number;
}

export interface Page extends PageFormat {
    readonly id: string;
    readonly noteId: string;
    readonly index: number;
}

export function paperFormat(paperStyle: PaperStyle): PageFormat {
    return { ...A4, paperStyle, pdfPageRef: null };
}

export function createPage(noteId: string, index: number, format: PageFormat): Page {
    return { ...format, id: newId(), noteId, index };
}

export function byIndex(a: Page, b: Page): number {
    return a.index - b.index || (a.id < b.id ? -1 : 1);
}
