import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Place } from '@/services/database/place';

export type TabRoutes = Record<'Home' | 'Library' | 'Search' | 'Settings', undefined>;

export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Contents: Place;
    Editor: { noteId: string; pageId?: string };
    Focus: undefined;
    Tags: undefined;
    Backup: undefined;
    StylusPad: undefined;
};

// This types `useNavigation` in the features, which don't import the navigator.
declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends StackRoutes {}
    }
}
