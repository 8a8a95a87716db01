import type { Append } from '@/services/files';

/** Room for the longest recording's index, and for the write that marks it as saved. */
export const RESERVE_BYTES = 16 * 1024 * 1024;
const PIECE_BYTES = 1024 * 1024;

/** Fills the file that holds that room while a recording runs, so that nothing else takes it. */
export async function fillReserve(append: Append): Promise<void> {
    // Really written, since a file that is only made long takes no room.
    const piece = new Uint8Array(PIECE_BYTES);
    for (let filled = 0; filled < RESERVE_BYTES; filled += PIECE_BYTES) await append(piece);
}
