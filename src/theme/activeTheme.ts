import { Appearance, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { THEME_NAMES, type ThemeName } from './themeNames';

export const THEME_CHOICES = ['system', ...THEME_NAMES] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const useChoice = create<ThemeChoice>(() => 'system');

function resolve(choice: ThemeChoice, scheme: string | null | undefined): ThemeName {
    if (choice !== 'system') return choice;
    return scheme === 'dark' ? 'dark' : 'light';
}

export function applyThemeChoice(choice: ThemeChoice): void {
    useChoice.setState(choice, true);
}

export function currentThemeName(): ThemeName {
    return resolve(useChoice.getState(), Appearance.getColorScheme());
}

export function useThemeName(): ThemeName {
    return resolve(useChoice(), useColorScheme());
}
