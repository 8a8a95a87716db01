import type { InkToken } from '@/theme/pagePalette';

export const LINE_STYLES = ['body', 'h1', 'h2', 'h3', 'bullet', 'numbered'] as const;
export type LineStyle = (typeof LINE_STYLES)[number];

export const LINE_ALIGNMENTS = ['left', 'centre', 'right'] as const;
export type LineAlignment = (typeof LINE_ALIGNMENTS)[number];

/** One typed paragraph, which may wrap. */
export interface TextLine {
    readonly id: string;
    readonly pageId: string;
    readonly order: number;
    readonly text: string;
    readonly style: LineStyle;
    readonly align: LineAlignment;
    readonly colourToken: InkToken;
}
