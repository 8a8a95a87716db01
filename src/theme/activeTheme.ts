import { Appearance } from 'react-native';
import { create } from 'zustand';
import { THEME_NAMES, type ThemeName } from './themeNames';

export const THEME_CHOICES = ['system', ...THEME_NAMES] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Preferences {
    choice: ThemeChoice;
    systemIsDark: boolean;
}

const usePreferences = create<Preferences>(() => ({
    choice: 'system',
    systemIsDark: Appearance.getColorScheme() === 'dark',
}));

// On web, `useColorScheme` misses a change between a component's first render and its effects.
Appearance.addChangeListener(({ colorScheme }) =>
    usePreferences.setState({ systemIsDark: colorScheme === 'dark' }),
);

function resolve({ choice, systemIsDark }: Preferences): ThemeName {
    if (choice !== 'system') return choice;
    return systemIsDark ? 'dark' : 'light';
}

export function applyThemeChoice(choice: ThemeChoice): void {
    usePreferences.setState({ choice });
}

export function currentThemeName(): ThemeName {
    return resolve(usePreferences.getState());
}

export function useThemeName(): ThemeName {
    return usePreferences(resolve);
}
