import type { PointerSample } from '@/page/input/pointer';

/** One callback of gesture-handler's, with the event that native code would hand it. */
export interface PhoneCall {
    gesture: 'manual' | 'hover';
    callback: string;
    event: object;
    /** The last sample that the call carries. */
    sample: PointerSample;
}

/** The fields that a platform adds to a touch or hover, given the samples batched before it. */
export interface Platform {
    touch(sample: PointerSample, batched: PointerSample[]): object;
    hover(sample: PointerSample): object;
}

const BATCH = 3;
const STOCK_TYPES = { touch: 0, pen: 1, mouse: 2 };
const CALLBACKS = {
    down: 'onTouchesDown',
    move: 'onTouchesMove',
    up: 'onTouchesUp',
    // Both platforms report one rejected pointer as a lift that is marked cancelled.
    cancel: 'onTouchesUp',
    hover: 'onUpdate',
    leave: 'onFinalize',
};

const historyOf = (batched: PointerSample[]) =>
    batched.flatMap(({ x, y, pressure, time }) => [x, y, pressure, time]);

export function android(sideButtonBit = 32): Platform {
    const hover = ({ kind, eraserEnd, sideButton }: PointerSample) => ({
        toolType: eraserEnd ? 4 : { touch: 1, pen: 2, mouse: 3 }[kind],
        buttons: sideButton ? sideButtonBit : 0,
    });
    return {
        hover,
        touch: (sample, batched) => ({
            ...hover(sample),
            pressure: sample.pressure,
            time: sample.time,
            cancelled: sample.phase === 'cancel',
            history: historyOf(batched),
        }),
    };
}

export const ios: Platform = {
    hover: () => ({}),
    touch: (sample, batched) => ({
        touchType: { touch: 0, pen: 2, mouse: 3 }[sample.kind],
        pressure: sample.kind === 'pen' ? sample.pressure : 0,
        time: sample.time,
        cancelled: sample.phase === 'cancel',
        ...(sample.phase === 'move' && { history: historyOf(batched) }),
    }),
};

export const unpatched: Platform = { hover: () => ({}), touch: () => ({}) };

/** A trace as a phone would deliver it, with runs of moves batched. */
export function callsOf(samples: readonly PointerSample[], platform: Platform): PhoneCall[] {
    const calls: PhoneCall[] = [];
    const onGlass = new Map<number, object>();
    let batched: PointerSample[] = [];

    for (const [i, sample] of samples.entries()) {
        const { id, phase, x, y } = sample;
        const next = samples[i + 1];
        const runGoesOn =
            next?.id === id && next.phase === 'move' && next.sideButton === sample.sideButton;
        if (phase === 'move' && runGoesOn && batched.length < BATCH - 1) {
            batched.push(sample);
            continue;
        }

        const call = { callback: CALLBACKS[phase], sample };
        const pointerType = STOCK_TYPES[sample.kind];
        if (phase === 'hover' || phase === 'leave') {
            const event = { x, y, pointerType, ...platform.hover(sample) };
            calls.push({ ...call, gesture: 'hover', event });
            continue;
        }

        const touch = { id, x, y, ...platform.touch(sample, batched) };
        onGlass.set(id, touch);
        const event = { pointerType, changedTouches: [touch], allTouches: [...onGlass.values()] };
        calls.push({ ...call, gesture: 'manual', event });
        if (phase === 'up' || phase === 'cancel') onGlass.delete(id);
        batched = [];
    }
    return calls;
}
