import type { InkToken } from '@/theme/pagePalette';

export const LINE_STYLES = ['body', 'h1', 'h2', 'h3', 'bullet', 'numbered'] as const;
export type LineStyle = (typeof LINE_STYLES)[number];

export const LINE_ALIGNMENTS = ['left', 'centre', 'right'] as const;
export type LineAlignment = (typeof LINE_ALIGNMENTS)[number];

export interface LineFormat {
    readonly style: LineStyle;
    readonly align: LineAlignment;
    readonly colourToken: InkToken;
}

export const PLAIN_FORMAT: LineFormat = { style: 'body', align: 'left', colourToken: 'ink-dark' };

/** One typed paragraph, which may wrap. */
export interface TextLine extends LineFormat {
    readonly id: string;
    readonly pageId: string;
    readonly order: number;
    readonly text: string;
    /** On a page's first line: its number, where a list runs on from the page before. */
    readonly listStart?: number;
}

export function formatOf({ style, align, colourToken }: LineFormat): LineFormat {
    return { style, align, colourToken };
}

export function isListItem({ style }: LineFormat): boolean {
    return style === 'bullet' || style === 'numbered';
}
