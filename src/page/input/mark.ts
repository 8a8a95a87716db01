'worklet';

import type { Intent, PointerSample } from './pointer';

/** Gives a pen its nominal width. Fingers, mice and pens that measure nothing write with it. */
const PLAIN_PRESSURE = 0.5;

/** One open mark: everything from a `begin` intent to its `end` or `cancel`. */
export interface Mark {
    readonly first: PointerSample;
    readonly erase: boolean;
    last(): PointerSample;
    /** The furthest that it has been from where it began. */
    extent(): number;
    extend(sample: PointerSample): void;
    end(): void;
    cancel(): void;
}

export function distanceBetween(a: PointerSample, b: PointerSample): number {
    return Math.hypot(a.x - b.x, a.y - b.y);
}

/** A pen's pressure often reads 0 as it lifts, which must not change the line's width. */
function pressureOf(sample: PointerSample, previous: number): number {
    return sample.kind === 'pen' && sample.pressure > 0 ? Math.min(1, sample.pressure) : previous;
}

export function beginMark(
    first: PointerSample,
    erase: boolean,
    emit: (intent: Intent) => void,
): Mark {
    let last = first;
    let extent = 0;
    let pressure = pressureOf(first, PLAIN_PRESSURE);

    emit({ type: 'begin', erase, x: first.x, y: first.y, pressure });
    return {
        first,
        erase,
        last: () => last,
        extent: () => extent,
        extend(sample) {
            if (sample.x === last.x && sample.y === last.y) return;
            last = sample;
            extent = Math.max(extent, distanceBetween(first, sample));
            pressure = pressureOf(sample, pressure);
            emit({ type: 'extend', x: sample.x, y: sample.y, pressure });
        },
        end: () => emit({ type: 'end' }),
        cancel: () => emit({ type: 'cancel' }),
    };
}
