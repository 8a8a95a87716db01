import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { Block } from '@/components';
import { SheetHost } from '@/components/sheet/SheetHost';
import { useSheets } from '@/components/sheet/sheets';
import { shieldLastPress, TapShield } from '@/components/TapShield';
import { ToastHost } from '@/components/toasts';
import { BackupScreen } from '@/features/backup';
import { EditorScreen, prepareStage } from '@/features/editor';
import { LectureHost } from '@/features/lecture';
import { ContentsScreen } from '@/features/library';
import { PdfHost } from '@/features/pdf';
import { TagsScreen } from '@/features/search';
import { FocusHost, FocusScreen } from '@/features/study';
import { StylusPadScreen } from '@/features/stylus';
import { t } from '@/i18n';
import { folderAt } from '@/services/database/folder';
import { useColours } from '@/theme';
import { navigator } from './navigator';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

// The back-swipe would take strokes that start in the page's left margin.
const FOR_WRITING = { gestureEnabled: false, animation: 'none' } as const;

function useNavigationTheme(): Theme {
    const { screen, hairline } = useColours();
    return useMemo(
        () => ({
            ...DefaultTheme,
            colors: { ...DefaultTheme.colors, background: screen, card: screen, border: hairline },
        }),
        [screen, hairline],
    );
}

/** Keeps screen readers out of the screens while a sheet covers them. */
function UnderSheets({ children }: { children: ReactNode }): ReactNode {
    const covered = useSheets((sheets) => sheets.length > 0);
    return (
        <Block flex={1} aria-hidden={covered} collapsable={false}>
            {children}
        </Block>
    );
}

export function Screens(): ReactNode {
    return (
        <NavigationContainer
            ref={navigator}
            theme={useNavigationTheme()}
            onReady={prepareStage}
            onStateChange={shieldLastPress}
            documentTitle={{ formatter: () => t('launch.appName') }}
        >
            <UnderSheets>
                <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
                    <Stack.Screen name="Tabs" component={Tabs} />
                    <Stack.Screen
                        name="Contents"
                        component={ContentsScreen}
                        getId={({ params }) => folderAt(params).id}
                    />
                    <Stack.Screen
                        name="Editor"
                        component={EditorScreen}
                        getId={({ params }) => params.noteId}
                        options={FOR_WRITING}
                    />
                    <Stack.Screen
                        name="StylusPad"
                        component={StylusPadScreen}
                        options={FOR_WRITING}
                    />
                    <Stack.Screen name="Focus" component={FocusScreen} />
                    <Stack.Screen name="Tags" component={TagsScreen} />
                    <Stack.Screen name="Backup" component={BackupScreen} />
                </Stack.Navigator>
                <LectureHost />
                <FocusHost />
            </UnderSheets>
            <PdfHost />
            <SheetHost />
            <ToastHost />
            <TapShield />
        </NavigationContainer>
    );
}
