/** A phone runs one copy of the app, and can always draw. */
export async function claimHost(): Promise<void> {}

/** Tries again after a failed start. */
export function restart(startAgain: () => void): void {
    startAgain();
}
