import * as v from 'valibot';
import { defineSetting } from '@/services/database/settings';
import { HIGHLIGHT_TOKENS, INK_TOKENS } from '@/theme/pagePalette';

export const WIDTH_NAMES = ['fine', 'medium', 'broad'] as const;
export type WidthName = (typeof WIDTH_NAMES)[number];

/** In points. */
export const NIB_WIDTHS = {
    pen: { fine: 0.8, medium: 1.4, broad: 2.8 },
    highlighter: { fine: 8, medium: 14, broad: 22 },
} as const;

const width = v.picklist(WIDTH_NAMES);

export const penChoice = defineSetting(
    'pen',
    v.object({ colourToken: v.picklist(INK_TOKENS), width }),
    {
        colourToken: 'ink-dark',
        width: 'medium',
    },
);

export const highlighterChoice = defineSetting(
    'highlighter',
    v.object({ colourToken: v.picklist(HIGHLIGHT_TOKENS), width }),
    { colourToken: 'highlight-yellow', width: 'medium' },
);
