'worklet';

import { beginMark, distanceBetween } from './mark';
import type { Intent, PointerSample } from './pointer';

/** Ink that spans less than this is a dot, not writing. */
const DOT_EXTENT = 8;
/** Some pens report a held button only a few samples after they land. */
const BUTTON_LAG_MS = 40;
/** A thumb lets go of the button a moment before the hand lifts the pen. */
const RELEASE_LEAD_MS = 120;

/** A pen or mouse from landing to lift. It makes a new mark whenever the eraser comes or goes. */
export interface TipContact {
    readonly first: PointerSample;
    move(sample: PointerSample, erase: boolean): void;
    /** `at` is missing when the lift itself was never reported. */
    lift(at?: PointerSample): void;
    cancel(): void;
}

export function landTip(
    first: PointerSample,
    erasing: boolean,
    emit: (intent: Intent) => void,
): TipContact {
    let mark = beginMark(first, erasing, emit);
    /** The path since the button was let go, until it proves to be writing. */
    let undecided: PointerSample[] = [];

    const followUndecided = (): void => {
        for (const sample of undecided) mark.extend(sample);
        undecided = [];
    };

    const startErasing = (sample: PointerSample): void => {
        const meantToErase =
            mark.extent() < DOT_EXTENT || sample.time - mark.first.time <= BUTTON_LAG_MS;
        if (meantToErase) mark.cancel();
        else mark.end();
        mark = beginMark(meantToErase ? mark.first : sample, true, emit);
    };

    const considerWriting = (sample: PointerSample): void => {
        undecided.push(sample);
        const released = undecided[0]!;
        if (sample.time - released.time < RELEASE_LEAD_MS) return;
        if (distanceBetween(released, sample) < DOT_EXTENT) return;
        mark.end();
        mark = beginMark(released, false, emit);
        followUndecided();
    };

    return {
        first,
        move(sample, erase) {
            if (mark.erase && !erase) return considerWriting(sample);
            if (erase && !mark.erase) startErasing(sample);
            followUndecided();
            mark.extend(sample);
        },
        lift(at) {
            if (at && undecided.length === 0) mark.extend(at);
            mark.end();
        },
        cancel: () => mark.cancel(),
    };
}
