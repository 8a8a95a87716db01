import { nextTask } from './nextTask';

const SLICE_MS = 5;

let sliceStart = 0;
let penLifted: Promise<void> | undefined;
let liftPen: (() => void) | undefined;

/** While the pen is down, only painting that is in view goes on. */
export function setPenDown(down: boolean): void {
    if (down) {
        penLifted ??= new Promise((resolve) => (liftPen = resolve));
    } else {
        liftPen?.();
        penLifted = undefined;
    }
}

export function isPenDown(): boolean {
    return penLifted !== undefined;
}

export async function whenPenLifts(): Promise<void> {
    await penLifted;
}

/** Runs long work in slices short enough never to hold up input. All such work shares a slice. */
export async function runSliced(steps: Generator<void>, signal?: AbortSignal): Promise<void> {
    try {
        while (!steps.next().done) {
            if (performance.now() - sliceStart < SLICE_MS) continue;
            await nextTask();
            sliceStart = performance.now();
            if (signal?.aborted) throw new Error('Painting was cancelled');
        }
    } finally {
        steps.return(undefined);
    }
}
