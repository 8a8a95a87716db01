const LANES = 4;

/**
 * Works through items a few at a time, since each file costs the browser several round trips.
 * After a failure it starts no more, and rejects only when none is still being written.
 */
export async function inLanes<T>(
    items: readonly T[],
    work: (item: T) => Promise<void>,
    onProgress: (fraction: number) => void,
): Promise<void> {
    let next = 0;
    let done = 0;
    const lanes = Array.from({ length: LANES }, async () => {
        while (next < items.length) {
            await work(items[next++]!);
            onProgress(++done / items.length);
        }
    });
    try {
        await Promise.all(lanes);
    } finally {
        next = items.length;
        await Promise.allSettled(lanes);
    }
}
