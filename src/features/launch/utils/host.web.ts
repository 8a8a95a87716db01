import { ObstacleError } from './obstacle';

// After a reload, the page before may take a moment to let go.
const LOCK_WAIT_MS = 1500;

function holdLibraryLock(): Promise<void> {
    return new Promise((resolve, reject) => {
        navigator.locks
            .request('library', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
                resolve();
                return new Promise(() => undefined);
            })
            .catch(() => reject(new ObstacleError('inUse')));
    });
}

/** Makes sure that this tab can store and draw, and is the only one with the library. */
export async function claimHost(): Promise<void> {
    if (!window.isSecureContext) throw new ObstacleError('insecure');
    // Without WebGL, Skia's canvas stays blank and reports nothing.
    const probe = document.createElement('canvas').getContext('webgl');
    if (!probe) throw new ObstacleError('noWebGl');
    probe.getExtension('WEBGL_lose_context')?.loseContext();
    await holdLibraryLock();
}

/** SQLite's worker doesn't recover from a failed start, so the page starts afresh. */
export function restart(): void {
    location.reload();
}
