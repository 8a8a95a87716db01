import { createTheme, useTheme } from '@shopify/restyle';
import { INTERFACE_COLOURS, type ColourRole } from './colours';
import type { ThemeName } from './themeNames';

/** The least size of anything that can be tapped, in points. */
export const TOUCH_SIZE = 44;

/** How many times its size text may grow with the system's setting. A bar's height is fixed. */
export const TEXT_GROWTH = { body: 2, title: 1.5, bar: 1.25 } as const;

export const TYPEFACES = {
    regular: 'Figtree_400Regular',
    strong: 'Figtree_600SemiBold',
    heavy: 'Figtree_800ExtraBold',
} as const;

const LIGHT_LOOK = createTheme({
    colors: INTERFACE_COLOURS.light,
    spacing: { none: 0, xs: 4, s: 8, sm: 12, m: 16, l: 24, xl: 32, xxl: 48 },
    borderRadii: { none: 0, s: 4, m: 8, l: 12, xl: 16, pill: 999 },
    breakpoints: { phone: 0, tablet: 700 },
    textVariants: {
        defaults: { fontFamily: TYPEFACES.regular, fontSize: 16, lineHeight: 24, color: 'text' },
        display: { fontFamily: TYPEFACES.heavy, fontSize: 32, lineHeight: 40 },
        heading: { fontFamily: TYPEFACES.heavy, fontSize: 24, lineHeight: 32 },
        title: { fontFamily: TYPEFACES.strong, fontSize: 20, lineHeight: 28 },
        strong: { fontFamily: TYPEFACES.strong },
        detail: { fontSize: 14, lineHeight: 20, color: 'quiet' },
        detailStrong: { fontFamily: TYPEFACES.strong, fontSize: 14, lineHeight: 20 },
        small: { fontSize: 12, lineHeight: 16, color: 'quiet' },
        caption: {
            fontFamily: TYPEFACES.strong,
            fontSize: 12,
            lineHeight: 16,
            letterSpacing: 0.8,
            textTransform: 'uppercase',
            color: 'quiet',
        },
    },
});

export type Look = typeof LIGHT_LOOK;

export function lookOf(name: ThemeName): Look {
    return { ...LIGHT_LOOK, colors: INTERFACE_COLOURS[name] };
}

export function useColours(): Record<ColourRole, string> {
    return useTheme<Look>().colors;
}
