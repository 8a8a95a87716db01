import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/components/useStored';
import { Launcher } from '@/features/launch';
import { Themed } from '@/features/settings';
import { Screens } from '@/navigation/Screens';
import '@/testHooks';

export default function App(): ReactNode {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <QueryClientProvider client={queryClient}>
                    <Themed>
                        <Launcher>
                            <Screens />
                        </Launcher>
                    </Themed>
                </QueryClientProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
