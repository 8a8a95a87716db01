import type { Append, ByteSource, OnCopied } from './types';

/** Short enough for a cancel to feel immediate, and long enough to copy at the disk's speed. */
export const PIECE_BYTES = 4 * 1024 * 1024;

/** Reads to the end, since some of Android's providers don't tell a file's size. */
export async function copyInPieces(
    read: ByteSource['read'],
    append: Append,
    onCopied?: OnCopied,
): Promise<void> {
    for (let copied = 0, more = true; more;) {
        const piece = await read(copied, PIECE_BYTES);
        await append(piece);
        copied += piece.length;
        more = piece.length === PIECE_BYTES;
        onCopied?.(copied);
    }
}
