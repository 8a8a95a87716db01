import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { PageView, Placement } from '@/page/stage/pageView';

/** Where a page is on screen, through every scroll and zoom. */
export function usePlacement(view: PageView, pageId: string): Placement | undefined {
    const subscribe = useCallback((listener: () => void) => view.subscribe(listener), [view]);
    const placementOf = useShallow((id: string) => view.placementOf(id));
    return useSyncExternalStore(subscribe, () => placementOf(pageId));
}
