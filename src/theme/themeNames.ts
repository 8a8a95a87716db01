export const THEME_NAMES = ['light', 'dark', 'sepia', 'sage'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];
