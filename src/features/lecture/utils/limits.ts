import { BIT_RATE } from '@/services/audio';
import { freeSpace } from '@/services/files';

/** An MP4 file counts its samples in 32 bits, which last for about a day. */
export const LONGEST_HOURS = 12;

/** Left free, so that the student's notes can still be saved. */
const RESERVE_BYTES = 32 * 1024 * 1024;
/** With a fifth more for the frames' headers and the index. */
const BYTES_PER_MS = (1.2 * BIT_RATE) / 8000;
const LONGEST_MS = LONGEST_HOURS * 3_600_000;
const SHORTEST_MS = 10_000;

/** Saving copies the recording, so it may take only half of the room. */
async function roomInMs(recordedMs: number): Promise<number> {
    return (recordedMs + ((await freeSpace()) - RESERVE_BYTES) / BYTES_PER_MS) / 2;
}

/** How large a new recording may grow. Null when there is no room to start one. */
export async function recordingAllowance(): Promise<number | null> {
    const room = await roomInMs(0);
    return room < SHORTEST_MS ? null : Math.floor(Math.min(room, LONGEST_MS) * BYTES_PER_MS);
}

/** The limit, if any, that a recording of this length has reached. */
export async function limitReached(recordedMs: number): Promise<'storageFull' | 'tooLong' | null> {
    if (recordedMs >= LONGEST_MS) return 'tooLong';
    return recordedMs >= (await roomInMs(recordedMs)) ? 'storageFull' : null;
}
