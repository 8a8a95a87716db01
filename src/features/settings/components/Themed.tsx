import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useThemeName } from '@/theme';
import { applyThemeChoice } from '@/theme/activeTheme';
import { lookOf } from '@/theme/look';
import { themeChoice } from '../stores/themeChoice';

/** Dresses its children, the status bar and the window behind them in the chosen theme. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
    const choice = themeChoice.useValue();
    useLayoutEffect(() => applyThemeChoice(choice), [choice]);

    const name = useThemeName();
    const look = useMemo(() => lookOf(name), [name]);
    useEffect(() => void setBackgroundColorAsync(look.colors.screen), [look]);

    return (
        <ThemeProvider theme={look}>
            <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    );
}
