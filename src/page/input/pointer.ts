/** What a platform reports of one pointer at one moment. It holds facts, never decisions. */
export interface PointerSample {
    readonly id: number;
    readonly kind: 'pen' | 'touch' | 'mouse';
    readonly phase: 'hover' | 'down' | 'move' | 'up' | 'cancel' | 'leave';
    /** Screen units from the drawing area's top left corner. */
    readonly x: number;
    readonly y: number;
    /** 0 to 1, or 0 where the device doesn't measure it. */
    readonly pressure: number;
    /** Milliseconds on a clock that never goes back. */
    readonly time: number;
    readonly sideButton: boolean;
    readonly eraserEnd: boolean;
}

/** The user's choices that the input machine follows. */
export interface InputRules {
    readonly sideButtonErase: boolean;
    readonly fingerDraws: boolean;
}

/**
 * What the input machine makes of the samples, in screen units. One mark is open at a time:
 * `begin`, any `extend`s, then `end` or `cancel`.
 */
export type Intent =
    /** `erase` is set when the stylus overrides the chosen tool. */
    | { type: 'begin'; erase: boolean; x: number; y: number; pressure: number }
    | { type: 'extend'; x: number; y: number; pressure: number }
    | { type: 'end' }
    | { type: 'cancel' }
    /** Takes back a mark that turned out to be a palm's: the last that ended and still stands. */
    | { type: 'retract' }
    /** Fingers take hold of the view, which stops any glide. */
    | { type: 'grabView' }
    /** Scales by `factor` around `x, y`, then moves the pages by `dx, dy`. */
    | { type: 'moveView'; dx: number; dy: number; factor: number; x: number; y: number }
    /** Fingers let go, at a speed in units a millisecond. */
    | { type: 'releaseView'; vx: number; vy: number }
    /** Puts the view back where it was grabbed. 0 is the latest grab. */
    | { type: 'restoreView'; grabsAgo: number }
    /** A tap by a finger that doesn't draw. */
    | { type: 'tap'; x: number; y: number }
    | { type: 'hover'; x: number; y: number }
    | { type: 'leave' }
    /** The stylus starts or stops asking for the eraser, in the air or on the glass. */
    | { type: 'eraserHeld'; held: boolean }
    | { type: 'stylusSeen' };

/** How many marks, and how many grabs of the view, have to be remembered for taking back. */
export const MOST_TAKEN_BACK = 32;

export interface InputMachine {
    feed(sample: PointerSample): void;
    setRules(rules: InputRules): void;
}
