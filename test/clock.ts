/** Fakes the clock and its timers, while work that only yields goes on by itself. */
export function fakeClock() {
    jest.useFakeTimers({
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'requestIdleCallback'],
    });
}
