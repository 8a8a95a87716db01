import { added, removed, type Change, type Edit } from '../model/edit';
import { boundsOfSize, overlaps, union, type Bounds, type Point } from '../model/geometry';
import { carried, layOut, type Slot } from '../model/slots';
import type { Stroke } from '../model/stroke';
import { strokesNear } from '../model/strokesNear';
import { cutStroke } from './cutStroke';
import { touches } from './hitTest';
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

interface Pass {
    readonly pageId: string;
    readonly sweeps: readonly Sweep[];
}

/** The pages that sweeps in the points of `origin` pass over, with the sweeps in their own. */
function passesOf(sweeps: readonly Sweep[], origin: Slot, slots: readonly Slot[]): Pass[] {
    const isWithin = ({ bounds }: Sweep): boolean =>
        bounds.top >= 0 && bounds.bottom <= origin.height;
    if (sweeps.every(isWithin)) return [{ pageId: origin.id, sweeps }];

    const { top, bottom } = sweeps.map(({ bounds }) => bounds).reduce(union);
    const depth = (y: number): number => origin.top + y / origin.width;
    return slots
        .filter((slot) => slot.bottom > depth(top) && slot.top < depth(bottom))
        .map((slot) => ({
            pageId: slot.id,
            sweeps: sweeps
                .map(({ from, to, reach }) =>
                    sweepBetween(
                        carried(from, origin, slot),
                        carried(to, origin, slot),
                        (reach * slot.width) / origin.width,
                    ),
                )
                .filter(({ bounds }) => overlaps(bounds, boundsOfSize(slot))),
        }));
}

/** Removes ink and nothing else, on every page that it crosses. One contact is one undo step. */
export function createEraser(settings: EraserSettings): PageTool {
    const reach = ERASER_REACH[settings.size];
    return {
        reach,
        begin({ document, page, at, zoom }) {
            const draft = document.draft();
            const slots = layOut(document.pages);
            const origin = slots.find(({ id }) => id === page.id)!;
            let last = at;

            /** A page that is still loading is erased once it has. */
            const eraseAlong = (passes: readonly Pass[]): void | Promise<void> => {
                for (const [i, { pageId, sweeps }] of passes.entries()) {
                    const content = document.contentOf(pageId);
                    if (!content)
                        return document.load(pageId).then(() => eraseAlong(passes.slice(i)));
                    const edit = erase(content.strokes, sweeps, settings);
                    if (edit.length > 0) draft.apply(edit);
                }
            };

            const extend = (path: readonly Point[]): void | Promise<void> => {
                const sweeps = path.map((to, i) =>
                    sweepBetween(path[i - 1] ?? last, to, reach / zoom),
                );
                last = path[path.length - 1] ?? last;
                return eraseAlong(passesOf(sweeps, origin, slots));
            };

            // Nothing could wait for another page here, and the first move sweeps this spot again.
            const spot = passesOf([sweepBetween(at, at, reach / zoom)], origin, slots);
            void eraseAlong(spot.filter(({ pageId }) => document.contentOf(pageId)));
            return { extend, end: draft.commit, cancel: draft.cancel };
        },
    };
}
