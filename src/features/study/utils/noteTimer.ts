import { AppState, type AppStateStatus } from 'react-native';
import { whenPenLifts } from '@/page/paint/slices';
import type { TimeKind } from '@/services/database/time';
import { ActivityClock } from './ActivityClock';
import { TimeLog } from './TimeLog';

// Together these stay within the 15 s that a killed app may lose.
const SAVE_EVERY_MS = 5000;
const LONGEST_WAIT_FOR_PEN_MS = 9000;

const log = new TimeLog();
/** The clock of the note that is in the foreground, if one is. */
let running: ActivityClock | undefined;

/** Called on every change and scroll, so it only does sums. */
export function reportActivity(kind: TimeKind): void {
    running?.report(kind, performance.now());
}

/** Repeats `save` until the result is called. One that falls due in a stroke waits for its end. */
function repeatBetweenStrokes(save: () => void): () => void {
    let timer: ReturnType<typeof setTimeout>;
    let isStopped = false;
    const saveSoon = async (): Promise<void> => {
        await new Promise<void>((resolve) => {
            timer = setTimeout(resolve, LONGEST_WAIT_FOR_PEN_MS);
            void whenPenLifts().then(resolve);
        });
        clearTimeout(timer);
        if (isStopped) return;
        save();
        timer = setTimeout(saveSoon, SAVE_EVERY_MS);
    };
    timer = setTimeout(saveSoon, SAVE_EVERY_MS);
    return () => {
        isStopped = true;
        clearTimeout(timer);
    };
}

/** Lengths come from the steady clock, so setting the device's time neither adds nor takes any. */
function startClock(noteId: string): () => void {
    const clock = new ActivityClock(performance.now());
    const save = (): void => {
        const now = performance.now();
        const toEpoch = Date.now() - now;
        for (const { kind, from, to } of clock.collect(now)) {
            log.add(noteId, { kind, from: from + toEpoch, to: to + toEpoch });
        }
        // The log tries again at the next save, and the editor says when the disk is failing.
        log.save().catch(() => undefined);
    };
    const stopSaving = repeatBetweenStrokes(save);
    running = clock;
    return () => {
        stopSaving();
        if (running === clock) running = undefined;
        save();
    };
}

/** Counts time for a note whenever the app is in the foreground, until the result is called. */
export function timeNote(noteId: string): () => void {
    let stopClock: (() => void) | undefined;
    const follow = (state: AppStateStatus): void => {
        stopClock?.();
        stopClock = state === 'active' ? startClock(noteId) : undefined;
    };
    const subscription = AppState.addEventListener('change', follow);
    follow(AppState.currentState);
    return () => {
        subscription.remove();
        stopClock?.();
    };
}
