import type { Reply } from './protocol';

/** How long the engine may be silent before it is taken to have hung. */
export const PATIENCE_SECONDS = 20;
/** How long it may go on with what nobody wants any more. A restart costs about as much. */
const GRACE_SECONDS = 2;

/**
 * The engine's reply, or why it should be stopped. Ticks are counted, not time, since the engine
 * of a suspended app is suspended too.
 */
export function watched(
    reply: Promise<Reply>,
    signal?: AbortSignal,
): Promise<Reply | { type: 'hung' } | { type: 'abandoned' }> {
    let ticking: ReturnType<typeof setInterval>;
    const verdict = new Promise<{ type: 'hung' | 'abandoned' }>((resolve) => {
        let seconds = 0;
        ticking = setInterval(() => {
            if (++seconds >= PATIENCE_SECONDS) resolve({ type: 'hung' });
            else if (seconds >= GRACE_SECONDS && signal?.aborted) resolve({ type: 'abandoned' });
        }, 1000);
    });
    return Promise.race([reply, verdict]).finally(() => clearInterval(ticking));
}
