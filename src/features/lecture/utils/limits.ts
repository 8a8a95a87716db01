import { BIT_RATE, RESERVE_BYTES } from '@/services/audio';
import { freeSpace } from '@/services/files';

/** An MP4 file counts its samples in 32 bits, which last for about a day. */
export const LONGEST_HOURS = 12;

/** Left free, so that the student's notes can still be saved. */
const SPARE_BYTES = 32 * 1024 * 1024;
/** With a tenth more for the frames' headers. */
const BYTES_PER_MS = (1.1 * BIT_RATE) / 8000;
const LONGEST_MS = LONGEST_HOURS * 3_600_000;
const SHORTEST_MS = 10_000;

/**
 * How large a new recording may grow, or null when there is no room to start one. It reaches past
 * the point at which `limitReached` stops it, so that both name the same cause.
 */
export async function recordingAllowance(): Promise<number | null> {
    const room = (await freeSpace()) - SPARE_BYTES;
    if (room - RESERVE_BYTES < SHORTEST_MS * BYTES_PER_MS) return null;
    return Math.floor(Math.min(room, LONGEST_MS * BYTES_PER_MS));
}

/** The limit, if any, that a running recording of this length has reached. */
export async function limitReached(recordedMs: number): Promise<'storageFull' | 'tooLong' | null> {
    if (recordedMs >= LONGEST_MS) return 'tooLong';
    return (await freeSpace()) < SPARE_BYTES ? 'storageFull' : null;
}
