import type { ThemeName } from './themeNames';

const LIGHT = {
    screen: '#F5F0E6',
    card: '#FAF6EE',
    recessed: '#EDE8DC',
    hairline: '#E0D9CC',
    text: '#1C1917',
    quiet: '#57534E',
    accent: '#44403C',
    onAccent: '#FAF6EE',
    danger: '#A61B1B',
    dangerFill: '#F7E0D9',
    thumb: '#FFFFFF',
    scrim: '#1C191780',
    clear: 'transparent',
};

export type ColourRole = keyof typeof LIGHT;

export const INTERFACE_COLOURS: Record<ThemeName, Record<ColourRole, string>> = {
    light: LIGHT,
    dark: {
        screen: '#0C0A09',
        card: '#1C1917',
        recessed: '#292524',
        hairline: '#292524',
        text: '#F5F0E6',
        quiet: '#A8A29E',
        accent: '#A8A29E',
        onAccent: '#0C0A09',
        danger: '#FF9A90',
        dangerFill: '#3A1B18',
        thumb: '#F5F0E6',
        scrim: '#000000A6',
        clear: 'transparent',
    },
    sepia: {
        ...LIGHT,
        screen: '#F0DEC6',
        card: '#F8ECDC',
        recessed: '#E7D2B6',
        hairline: '#D9C2A2',
        text: '#33220F',
        quiet: '#634A2F',
        accent: '#6B4118',
        onAccent: '#FBF3E7',
        danger: '#9A1717',
        dangerFill: '#F3D3C3',
    },
    sage: {
        ...LIGHT,
        screen: '#CBE5D3',
        card: '#E2F1E6',
        recessed: '#BEDAC7',
        hairline: '#A9C9B4',
        text: '#12261A',
        quiet: '#37523F',
        accent: '#23523A',
        onAccent: '#F0F8F2',
        danger: '#961616',
        dangerFill: '#EBDCD3',
    },
};

export const COVER_TOKENS = [
    'clay',
    'ochre',
    'moss',
    'teal',
    'navy',
    'plum',
    'rose',
    'slate',
] as const;
export type CoverToken = (typeof COVER_TOKENS)[number];

/** Notebook covers keep their colour in every theme. */
export const COVER_COLOURS: Record<CoverToken, string> = {
    clay: '#B04A2F',
    ochre: '#96690F',
    moss: '#527436',
    teal: '#1F7472',
    navy: '#3A5C9C',
    plum: '#7B4B94',
    rose: '#AD436B',
    slate: '#5F6770',
};

export const ON_COVER = '#FFFFFF';

/** The cover that a row names. A damaged one shows as slate. */
export function coverToken(stored: string): CoverToken {
    return COVER_TOKENS.find((token) => token === stored) ?? 'slate';
}

export function coverColour(stored: string): string {
    return COVER_COLOURS[coverToken(stored)];
}
