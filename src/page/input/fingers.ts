'worklet';

import { beginMark, type Mark } from './mark';
import type { Intent, PointerSample } from './pointer';
import { grabView, type ViewGesture } from './viewGesture';

/** A second finger turns a mark this young or this small into a scroll. */
const PAIRING_MS = 250;
const PAIRING_EXTENT = 24;
/** A palm lands at most this long before the pen. */
const PALM_LEAD_MS = 1500;
/** A palm may bounce off the glass this long before the pen lands. */
const PALM_BOUNCE_MS = 300;
/** A finger that scrolled further than this and then lifted meant to. */
const PALM_DRIFT = 48;

/** Everything that skin does on the glass. Touches that it was never given stay ignored. */
export interface Fingers {
    land(sample: PointerSample, draws: boolean): void;
    move(sample: PointerSample): void;
    lift(sample: PointerSample): void;
    cancel(sample: PointerSample): void;
    /** Forgets every touch, and takes back what was begun just before `time`. */
    reject(time: number): void;
}

export function trackFingers(emit: (intent: Intent) => void): Fingers {
    let mark: Mark | null = null;
    let view: ViewGesture | null = null;
    /** How to take back the touch that last lifted, should a pen land in time. */
    let bounce: { undo: 'retract' | 'restoreView'; until: number } | null = null;

    const noteBounce = (undo: 'retract' | 'restoreView', landed: number, lifted: number): void => {
        bounce = { undo, until: Math.min(landed + PALM_LEAD_MS, lifted + PALM_BOUNCE_MS) };
    };

    const abandon = (time: number): void => {
        mark?.cancel();
        if (view && view.travel() > 0 && time - view.startTime <= PALM_LEAD_MS) {
            emit({ type: 'restoreView' });
        }
        view?.drop();
        mark = view = null;
    };

    const owns = (id: number): boolean => mark?.first.id === id || view?.holds(id) === true;

    const joinMark = (open: Mark, second: PointerSample): void => {
        if (second.time - open.first.time > PAIRING_MS && open.extent() > PAIRING_EXTENT) return;
        open.cancel();
        mark = null;
        view = grabView(open.last(), emit);
        view.land(second);
    };

    return {
        land(sample, draws) {
            // A pointer that lands twice had its lift go missing.
            if (owns(sample.id)) abandon(Infinity);
            // Only the latest grab of the view can be restored.
            if (bounce?.undo === 'restoreView') bounce = null;
            if (view) view.land(sample);
            else if (mark) joinMark(mark, sample);
            else if (draws) mark = beginMark(sample, false, emit);
            else view = grabView(sample, emit);
        },

        move(sample) {
            if (mark?.first.id === sample.id) mark.extend(sample);
            else if (view?.holds(sample.id)) view.move(sample);
        },

        lift(sample) {
            if (mark?.first.id === sample.id) {
                mark.extend(sample);
                mark.end();
                noteBounce('retract', mark.first.time, sample.time);
                mark = null;
            } else if (view?.holds(sample.id)) {
                view.lift(sample);
                if (!view.isOver()) return;
                const drifted = view.travel() > 0 && view.travel() <= PALM_DRIFT;
                if (drifted) noteBounce('restoreView', view.startTime, sample.time);
                view = null;
            }
        },

        cancel(sample) {
            if (owns(sample.id)) abandon(sample.time);
        },

        reject(time) {
            abandon(time);
            if (bounce && time <= bounce.until) emit({ type: bounce.undo });
            bounce = null;
        },
    };
}
