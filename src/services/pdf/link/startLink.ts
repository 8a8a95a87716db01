import { create } from 'zustand';
import type { Link } from '../protocol';
import { BridgeLink } from './BridgeLink';

// Android's web views share a process, which ends a moment after the last of them has gone. A view
// made sooner would join the one that hung.
const RESTART_PAUSE_MS = 500;

/** The link that `EngineView` is to give a web view. */
export const useBridge = create<{ link: BridgeLink | null }>(() => ({ link: null }));

let stoppedAt = 0;

export function startLink(): Link {
    const link = new BridgeLink(() => {
        clearTimeout(mounting);
        stoppedAt = Date.now();
        useBridge.setState({ link: null });
    });
    const pause = Date.now() - stoppedAt < RESTART_PAUSE_MS ? RESTART_PAUSE_MS : 0;
    const mounting = setTimeout(() => useBridge.setState({ link }), pause);
    return link;
}
