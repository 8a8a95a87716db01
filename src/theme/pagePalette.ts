import type { ThemeName } from './themeNames';

export const INK_TOKENS = [
    'ink-dark',
    'ink-blue',
    'ink-red',
    'ink-green',
    'ink-purple',
    'ink-orange',
] as const;
export type InkToken = (typeof INK_TOKENS)[number];

export const HIGHLIGHT_TOKENS = [
    'highlight-yellow',
    'highlight-green',
    'highlight-blue',
    'highlight-pink',
    'highlight-orange',
    'highlight-purple',
] as const;
export type HighlightToken = (typeof HIGHLIGHT_TOKENS)[number];

export type ColourToken = InkToken | HighlightToken;

/** Whether what lies under a mark is light or dark, as shown. */
export type Tone = 'light' | 'dark';

export interface PagePalette {
    readonly tone: Tone;
    readonly paper: string;
    /** The lines and dots of paper styles. */
    readonly rule: string;
    /** What the pages lie on. */
    readonly desk: string;
    /** Each token on a ground of each tone. A highlight's colour is the tint that is blended. */
    readonly marks: Readonly<Record<Tone, Readonly<Record<ColourToken, string>>>>;
}

const ON_LIGHT: Record<ColourToken, string> = {
    'ink-dark': '#1C1917',
    'ink-blue': '#1740B0',
    'ink-red': '#A3141A',
    'ink-green': '#11592D',
    'ink-purple': '#65219F',
    'ink-orange': '#8A3A06',
    'highlight-yellow': '#FFEE58',
    'highlight-green': '#A8F48C',
    'highlight-blue': '#9CD6FF',
    'highlight-pink': '#FFB6D8',
    'highlight-orange': '#FFC47E',
    'highlight-purple': '#DABEFF',
};

const ON_DARK: Record<ColourToken, string> = {
    'ink-dark': '#F5F0E6',
    'ink-blue': '#9CC2FF',
    'ink-red': '#FFA39E',
    'ink-green': '#86DFA3',
    'ink-purple': '#D6B4FF',
    'ink-orange': '#FFBE80',
    'highlight-yellow': '#584C00',
    'highlight-green': '#10521C',
    'highlight-blue': '#084276',
    'highlight-pink': '#761C4A',
    'highlight-orange': '#743400',
    'highlight-purple': '#4A2888',
};

const marksWithInk = (ink: string): PagePalette['marks'] => ({
    light: { ...ON_LIGHT, 'ink-dark': ink },
    dark: ON_DARK,
});

export const PAGE_PALETTES: Record<ThemeName, PagePalette> = {
    light: {
        tone: 'light',
        paper: '#FFFFFF',
        rule: '#D5D9DE',
        desk: '#EDE8DC',
        marks: marksWithInk('#1C1917'),
    },
    dark: {
        tone: 'dark',
        paper: '#1C1917',
        rule: '#403B37',
        desk: '#0C0A09',
        marks: marksWithInk('#1C1917'),
    },
    sepia: {
        tone: 'light',
        paper: '#F5E6D3',
        rule: '#D5BFA2',
        desk: '#E3D0B7',
        marks: marksWithInk('#33220F'),
    },
    sage: {
        tone: 'light',
        paper: '#DDEEE2',
        rule: '#ADC9B6',
        desk: '#C0D9C8',
        marks: marksWithInk('#12261A'),
    },
};
