import { useSyncExternalStore } from 'react';
import type { Page } from '@/page/model/page';
import type { Session } from '../utils/Session';

/** The note's pages, and the index of the one being read. */
export function usePages({ document, engine }: Session): { pages: readonly Page[]; index: number } {
    const pages = useSyncExternalStore(document.subscribe, () => document.pages);
    const index = useSyncExternalStore(engine.subscribe, () => engine.pageIndex);
    return { pages, index: Math.min(index, pages.length - 1) };
}
