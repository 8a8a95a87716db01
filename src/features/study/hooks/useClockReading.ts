import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * A value that depends on the time. The clock is read every `everyMs`, unless that is null, and
 * on returning to the app. The component renders only when the value changes.
 */
export function useClockReading<T>(everyMs: number | null, read: (now: number) => T): T {
    const subscribe = useCallback(
        (look: () => void) => {
            const timer = everyMs === null ? undefined : setInterval(look, everyMs);
            const returning = AppState.addEventListener('change', look);
            return () => {
                clearInterval(timer);
                returning.remove();
            };
        },
        [everyMs],
    );
    return useSyncExternalStore(subscribe, () => read(Date.now()));
}
