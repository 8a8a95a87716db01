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

function isSliceOver(): boolean {
    return performance.now() - sliceStart >= SLICE_MS;
}

async function nextSlice(): Promise<void> {
    await nextTask();
    sliceStart = performance.now();
}

/** Await it before a step that isn't sliced, so that such steps don't run together. */
export async function whenSliceHasRoom(): Promise<void> {
    if (isSliceOver()) await nextSlice();
}

/**
 * Runs long work in slices short enough never to hold up input. All such work shares a slice. Work
 * that `canWait` pauses while the pen is down.
 */
export async function runSliced(
    steps: Generator<void>,
    signal?: AbortSignal,
    canWait?: () => boolean,
): Promise<void> {
    try {
        while (!steps.next().done) {
            if (!isSliceOver()) continue;
            if (penLifted && canWait?.()) await penLifted;
            await nextSlice();
            if (signal?.aborted) throw new Error('Painting was cancelled');
        }
    } finally {
        steps.return(undefined);
    }
}
