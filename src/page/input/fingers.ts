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

/** A touch that is taken back if a pen lands in time. */
interface Bounce {
    /** Which grab of the view it was, or null for a mark. */
    readonly grab: number | null;
    readonly landed: number;
    readonly lifted: number;
}

export function trackFingers(emit: (intent: Intent) => void): Fingers {
    let mark: Mark | null = null;
    let view: ViewGesture | null = null;
    let grabs = 0;
    /** The touches that lifted in quick succession, latest first. */
    let bounces: Bounce[] = [];

    const noteBounce = (grab: number | null, landed: number, lifted: number): void => {
        const follows = bounces.length > 0 && landed - bounces[0]!.lifted <= PALM_BOUNCE_MS;
        const earlier = follows
            ? bounces.filter((each) => lifted - each.landed <= PALM_LEAD_MS)
            : [];
        bounces = [{ grab, landed, lifted }, ...earlier];
    };

    const grab = (first: PointerSample): ViewGesture => {
        grabs++;
        return grabView(first, emit);
    };

    const abandon = (time: number): void => {
        mark?.cancel();
        if (view && view.travel() > 0 && time - view.startTime <= PALM_LEAD_MS) {
            emit({ type: 'restoreView', grabsAgo: 0 });
        }
        view?.drop();
        mark = view = null;
    };

    const owns = (id: number): boolean => mark?.first.id === id || view?.holds(id) === true;

    const joinMark = (open: Mark, second: PointerSample): void => {
        if (second.time - open.first.time > PAIRING_MS && open.extent() > PAIRING_EXTENT) return;
        open.cancel();
        mark = null;
        view = grab(open.last());
        view.land(second);
    };

    return {
        land(sample, draws) {
            // A pointer that lands twice had its lift go missing.
            if (owns(sample.id)) abandon(Infinity);
            if (view) view.land(sample);
            else if (mark) joinMark(mark, sample);
            else if (draws) mark = beginMark(sample, false, emit);
            else view = grab(sample);
        },

        move(sample) {
            if (mark?.first.id === sample.id) mark.extend(sample);
            else if (view?.holds(sample.id)) view.move(sample);
        },

        lift(sample) {
            if (mark?.first.id === sample.id) {
                mark.extend(sample);
                mark.end();
                noteBounce(null, mark.first.time, sample.time);
                mark = null;
            } else if (view?.holds(sample.id)) {
                view.lift(sample);
                if (!view.isOver()) return;
                if (view.travel() > PALM_DRIFT) bounces = [];
                else if (view.travel() > 0) noteBounce(grabs, view.startTime, sample.time);
                view = null;
            }
        },

        cancel(sample) {
            if (owns(sample.id)) abandon(sample.time);
        },

        reject(time) {
            abandon(time);
            const isInTime = bounces.length > 0 && time - bounces[0]!.lifted <= PALM_BOUNCE_MS;
            for (const bounce of isInTime ? bounces : []) {
                if (time - bounce.landed > PALM_LEAD_MS) break;
                if (bounce.grab === null) emit({ type: 'retract' });
                else emit({ type: 'restoreView', grabsAgo: grabs - bounce.grab });
            }
            bounces = [];
        },
    };
}
