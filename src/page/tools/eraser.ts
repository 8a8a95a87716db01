import { added, removed, type Change, type Edit } from '../model/edit';
import { union, type Bounds, type Point } from '../model/geometry';
import type { Stroke } from '../model/stroke';
import { cutStroke } from './cutStroke';
import { strokesNear, touches } from './hitTest';
import { sweepBetween, type Sweep } from './sweep';
import type { PageTool } from './tool';

export const ERASER_MODES = ['stroke', 'part'] as const;
export const ERASER_SIZES = ['small', 'medium', 'large'] as const;

export interface EraserSettings {
    /** Whether a touched stroke goes whole, or loses just the part that was touched. */
    readonly mode: (typeof ERASER_MODES)[number];
    readonly size: (typeof ERASER_SIZES)[number];
    readonly highlightsOnly: boolean;
}

/** Radii in screen units, so that zooming in gives a finer eraser. */
export const ERASER_REACH = { small: 4, medium: 10, large: 22 } as const;

function erase(
    strokes: readonly Stroke[],
    sweeps: readonly Sweep[],
    { mode, highlightsOnly }: EraserSettings,
): Edit {
    const area = sweeps.reduce<Bounds | null>((all, sweep) => union(all, sweep.bounds), null);
    const edit: Change[] = [];
    for (const stroke of area ? strokesNear(strokes, area) : []) {
        if (highlightsOnly && stroke.tool !== 'highlighter') continue;
        if (!sweeps.some((sweep) => touches(sweep, stroke))) continue;
        edit.push(removed('stroke', stroke));
        if (mode === 'stroke') continue;
        for (const piece of cutStroke(stroke, sweeps)) edit.push(added('stroke', piece));
    }
    return edit;
}

/** Removes ink and nothing else. All that one contact erases is one undo step. */
export function createEraser(settings: EraserSettings): PageTool {
    const reach = ERASER_REACH[settings.size];
    return {
        reach,
        begin({ document, page, at, zoom }) {
            const draft = document.draft();
            let last = at;

            const extend = (path: readonly Point[]): void => {
                const sweeps = path.map((to, i) =>
                    sweepBetween(path[i - 1] ?? last, to, reach / zoom),
                );
                last = path[path.length - 1] ?? last;
                const edit = erase(document.contentOf(page.id)?.strokes ?? [], sweeps, settings);
                if (edit.length > 0) draft.apply(edit);
            };

            extend([at]);
            return { extend, end: draft.commit, cancel: draft.cancel };
        },
    };
}
