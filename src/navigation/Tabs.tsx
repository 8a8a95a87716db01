import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Block } from '@/components';
import { HomeTab } from '@/features/home';
import { LibraryTab } from '@/features/library';
import { SearchTab } from '@/features/search';
import { SettingsTab } from '@/features/settings';
import { t } from '@/i18n';
import { TYPEFACES, useColours, useThemeName } from '@/theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Home: House, Library, Search, Settings };
const BAR_HEIGHT = 62;

function Frosting(): ReactNode {
    return (
        <BlurView
            tint={useThemeName() === 'dark' ? 'dark' : 'light'}
            style={StyleSheet.absoluteFill}
        >
            <Block flex={1} backgroundColor="screen" opacity={0.9} />
        </BlurView>
    );
}

export function Tabs(): ReactNode {
    const colours = useColours();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenListeners={{ tabPress: () => void selectionAsync() }}
            screenOptions={({ route }) => ({
                headerShown: false,
                tabBarLabel: t(`launch.tabs.${route.name}`),
                tabBarAccessibilityLabel: t(`launch.tabs.${route.name}`),
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: { fontFamily: TYPEFACES.strong, fontSize: 12, lineHeight: 16 },
                // The bar's height is fixed. iOS magnifies a label on a long press instead.
                tabBarAllowFontScaling: false,
                tabBarActiveTintColor: colours.text,
                tabBarInactiveTintColor: colours.quiet,
                tabBarStyle: {
                    position: 'absolute',
                    height: BAR_HEIGHT + bottom,
                    paddingTop: 4,
                    elevation: 0,
                },
                tabBarBackground: () => <Frosting />,
                tabBarIcon: ({ color, focused }) => {
                    const Shape = ICONS[route.name];
                    return (
                        <Block aria-hidden top={focused ? -2 : 0}>
                            <Shape color={color} strokeWidth={focused ? 2.5 : 1.75} />
                        </Block>
                    );
                },
            })}
        >
            <Tab.Screen name="Home" component={HomeTab} />
            <Tab.Screen name="Library" component={LibraryTab} />
            <Tab.Screen name="Search" component={SearchTab} />
            <Tab.Screen name="Settings" component={SettingsTab} />
        </Tab.Navigator>
    );
}
