/**
 * Lets waiting input and frames run. A timer would wait for the next frame, and on Android for the
 * app to be in front, while an idle callback runs as soon as nothing else is queued.
 */
export function nextTask(): Promise<void> {
    return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
