import { disk } from './disk';
import type { StoredPath } from './paths';
import type { PickedDocument } from './pickDocument';
import type { ByteSource, Disk } from './types';

/**
 * For large files that are read or written once, from start to end. A file that is being written
 * can't be read, and a failure leaves part of it, so write only in a temporary folder.
 */
export interface Bulk extends Pick<Disk, 'openFile' | 'writeInPieces'> {
    /** Opens a picked file. Where it can't be read in its place, it is taken in at `spare`. */
    openPicked(picked: PickedDocument, spare: StoredPath): Promise<ByteSource>;
}

export const bulk: Bulk = {
    openFile: disk.openFile,
    writeInPieces: disk.writeInPieces,
    openPicked: ({ uri }, spare) => disk.takeIn(uri, spare).then(() => disk.openFile(spare)),
};
