import type { Point } from '../../src/page/model/geometry';
import type { PointerSample } from '../../src/page/input/pointer';

/** Whatever touches the glass, in the state that it is in. */
export type Actor = Omit<PointerSample, 'phase' | 'x' | 'y' | 'time'>;

export const PEN: Actor = {
    id: 1,
    kind: 'pen',
    pressure: 0.5,
    sideButton: false,
    eraserEnd: false,
};
export const BUTTON_HELD: Actor = { ...PEN, sideButton: true };
export const ERASER_END: Actor = { ...PEN, eraserEnd: true };
export const FINGER: Actor = { ...PEN, id: 2, kind: 'touch' };
export const THUMB: Actor = { ...FINGER, id: 3 };
export const PALM: Actor = { ...FINGER, id: 4 };
export const MOUSE: Actor = { ...PEN, id: 5, kind: 'mouse' };

const SAMPLE_MS = 8;

/** Evenly spaced points, both ends included. */
export function line(from: Point, to: Point, steps = 8): Point[] {
    return Array.from({ length: steps + 1 }, (_, i) => ({
        x: from.x + ((to.x - from.x) * i) / steps,
        y: from.y + ((to.y - from.y) * i) / steps,
    }));
}

/** Scripts a trace: the samples that a device would report for what a hand does. */
export class Hand {
    readonly samples: PointerSample[] = [];
    private readonly places = new Map<number, Point>();
    private time = 0;

    wait(ms: number): this {
        this.time += ms;
        return this;
    }

    report(actor: Actor, phase: PointerSample['phase'], at = this.places.get(actor.id)!): this {
        const pressure = phase === 'down' || phase === 'move' ? actor.pressure : 0;
        this.places.set(actor.id, at);
        this.wait(SAMPLE_MS);
        this.samples.push({ ...actor, phase, x: at.x, y: at.y, pressure, time: this.time });
        return this;
    }

    move(actor: Actor, path: readonly Point[]): this {
        for (const at of path) this.report(actor, 'move', at);
        return this;
    }

    /** Lands, follows the path and stays down. */
    press(actor: Actor, path: readonly Point[]): this {
        return this.report(actor, 'down', path[0]).move(actor, path.slice(1));
    }

    lift(actor: Actor): this {
        return this.report(actor, 'up');
    }

    draw(actor: Actor, path: readonly Point[]): this {
        return this.press(actor, path).lift(actor);
    }

    /** Two fingers follow two paths of the same length, and come to rest before they lift. */
    pinch(first: readonly Point[], second: readonly Point[]): this {
        first.forEach((at, i) => {
            const phase = i === 0 ? 'down' : 'move';
            this.report(FINGER, phase, at).report(THUMB, phase, second[i]);
        });
        return this.wait(200).lift(FINGER).lift(THUMB);
    }
}
