import { boundsOfSize } from '../model/geometry';
import type { Demand } from '../paint/tilePlan';
import { indexAt, partIn, place, type Viewport } from './viewport';

/** The pages in view and within a screen of it, and always the next one. */
export function demandsOf(viewport: Viewport): Demand[] {
    const screen = boundsOfSize(viewport.size);
    const around = { ...screen, top: -screen.bottom, bottom: 2 * screen.bottom };
    const first = indexAt(viewport, around.top);
    const last = Math.max(indexAt(viewport, around.bottom), indexAt(viewport, screen.bottom) + 1);
    return viewport.slots.slice(first, last + 1).map((slot) => ({
        pageId: slot.id,
        scale: place(viewport, slot).zoom * viewport.pixelRatio,
        visible: partIn(viewport, slot, screen),
        nearby: partIn(viewport, slot, around),
    }));
}
