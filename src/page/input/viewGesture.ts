'worklet';

import type { Intent, PointerSample } from './pointer';

/** How far a finger may wander and still be tapping. */
const SCROLL_SLOP = 8;
const LONGEST_TAP_MS = 500;
/** Two fingers never keep their distance exactly, the less so the further they scroll. */
const PINCH_SLOP = 12;
const PINCH_SLOP_PER_UNIT = 0.25;
/** Fingers this close are one patch of skin, whose spread says nothing. */
const LEAST_SPREAD = 16;
const SPEED_WINDOW_MS = 100;

/** Where the fingers are, taken together. */
interface Grip {
    readonly x: number;
    readonly y: number;
    readonly spread: number;
}

/** One or two fingers moving the view, from the first landing to the last lift. */
export interface ViewGesture {
    readonly startTime: number;
    holds(id: number): boolean;
    isOver(): boolean;
    /** How far the pages have been dragged or stretched. */
    travel(): number;
    land(sample: PointerSample): void;
    move(sample: PointerSample): void;
    lift(sample: PointerSample): void;
    /** Lets go with no tap and no glide. */
    drop(): void;
}

function gripOf(fingers: ReadonlyMap<number, PointerSample>): Grip {
    const [a, b = a] = Array.from(fingers.values()) as [PointerSample, PointerSample?];
    return {
        x: (a.x + b.x) / 2,
        y: (a.y + b.y) / 2,
        spread: Math.max(LEAST_SPREAD, Math.hypot(a.x - b.x, a.y - b.y)),
    };
}

export function grabView(first: PointerSample, emit: (intent: Intent) => void): ViewGesture {
    const fingers = new Map([[first.id, first]]);
    /** The grip that the view has caught up with. */
    let shown = gripOf(fingers);
    let mayTap = true;
    let pinching = false;
    let travel = 0;
    let recent: { dx: number; dy: number; since: number }[] = [];
    let lastMoveTime = first.time;

    const regrip = (): void => {
        shown = gripOf(fingers);
        mayTap = pinching = false;
    };

    const release = (time: number): void => {
        const moves = recent.filter((move) => time - move.since <= SPEED_WINDOW_MS);
        const duration = Math.max(1, time - (moves[0]?.since ?? time));
        emit({
            type: 'releaseView',
            vx: moves.reduce((sum, move) => sum + move.dx, 0) / duration,
            vy: moves.reduce((sum, move) => sum + move.dy, 0) / duration,
        });
    };

    emit({ type: 'grabView' });
    return {
        startTime: first.time,
        holds: (id) => fingers.has(id),
        isOver: () => fingers.size === 0,
        travel: () => travel,

        land(sample) {
            if (fingers.size === 2) return;
            fingers.set(sample.id, sample);
            regrip();
        },

        move(sample) {
            fingers.set(sample.id, sample);
            const grip = gripOf(fingers);
            const dx = grip.x - shown.x;
            const dy = grip.y - shown.y;
            const stretch = Math.abs(grip.spread - shown.spread);
            if (mayTap && Math.hypot(dx, dy) < SCROLL_SLOP) return;

            mayTap = false;
            pinching ||= stretch > PINCH_SLOP + travel * PINCH_SLOP_PER_UNIT;
            const spread = pinching ? grip.spread : shown.spread;
            const factor = spread / shown.spread;
            emit({ type: 'moveView', dx, dy, factor, x: shown.x, y: shown.y });

            shown = { x: grip.x, y: grip.y, spread };
            travel += Math.hypot(dx, dy);
            recent = recent.filter((move) => sample.time - move.since <= SPEED_WINDOW_MS);
            if (!pinching) recent.push({ dx, dy, since: lastMoveTime });
            lastMoveTime = sample.time;
        },

        lift(sample) {
            fingers.delete(sample.id);
            if (fingers.size > 0) return regrip();
            release(sample.time);
            if (mayTap && sample.time - first.time <= LONGEST_TAP_MS) {
                emit({ type: 'tap', x: first.x, y: first.y });
            }
        },

        drop() {
            if (fingers.size > 0) emit({ type: 'releaseView', vx: 0, vy: 0 });
            fingers.clear();
        },
    };
}
