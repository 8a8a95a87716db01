import type { ShapeKind } from '@/page/model/element';
import type { PaperStyle } from '@/page/model/page';

export const FREE_NOTEBOOKS = 3;
export const FREE_PDF_PAGES = 10;
const FREE_SECTION_DEPTH = 1;
const FREE_SHAPES: readonly ShapeKind[] = ['line', 'rectangle', 'ellipse', 'arrow'];
const FREE_PAPERS: readonly PaperStyle[] = ['blank', 'ruled', 'grid', 'dotted'];

/** Something that the user is about to make or do. Counts are as they would be afterwards. */
export type Need =
    | { kind: 'notebooks' | 'pdfPages'; count: number }
    | { kind: 'sectionDepth'; depth: number }
    | { kind: 'shape'; shape: ShapeKind }
    | { kind: 'paper'; style: PaperStyle }
    | { kind: 'move' | 'recording' | 'notebookExport' | 'selectiveBackup' | 'merge' };

/** The one table of Free and Pro. It is asked only about new things, never about what exists. */
export function isFree(need: Need): boolean {
    switch (need.kind) {
        case 'notebooks':
            return need.count <= FREE_NOTEBOOKS;
        case 'sectionDepth':
            return need.depth <= FREE_SECTION_DEPTH;
        case 'pdfPages':
            return need.count <= FREE_PDF_PAGES;
        case 'shape':
            return FREE_SHAPES.includes(need.shape);
        case 'paper':
            return FREE_PAPERS.includes(need.style);
        case 'move':
        case 'recording':
        case 'notebookExport':
        case 'selectiveBackup':
        case 'merge':
            return false;
    }
}
