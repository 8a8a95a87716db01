// The page's own reads and writes are each a round trip to another process, through fresh buffers.
// A stream that stays open, and a worker that writes directly, cost a quarter as much.
import type { DocumentPickerAsset } from 'expo-document-picker';
import { callsTo } from '../workerCalls.web';
import type { Bulk } from './bulk';
import type { WriteReply, WriteRequest } from './bulkWorker';
import { blobAt } from './disk.web';
import { streamed } from './streamed.web';
import type { Bytes } from './types';

const WRITES_AHEAD = 4;
const PIECE_BYTES = 2 ** 20;

const callWriter = callsTo<WriteRequest, WriteReply>(
    () => new Worker(new URL('./bulkWorker', window.location.href)),
);

// The same few buffers go back and forth, so no memory waits for the worker to collect it.
const spares: ArrayBuffer[] = [];

function copyOf(piece: Uint8Array): Bytes {
    const copy = new Uint8Array(spares.pop() ?? new ArrayBuffer(PIECE_BYTES), 0, piece.length);
    copy.set(piece);
    return copy;
}

async function ask(request: WriteRequest): Promise<void> {
    const { bytes } = await callWriter(request);
    if (bytes) spares.push(bytes.buffer);
}

export const bulk: Bulk = {
    openFile: (path) => blobAt(path).then(streamed),

    // Fetching the picker's address would first copy the whole file.
    openPicked: async (picked) => streamed((picked as DocumentPickerAsset).file!),

    async writeInPieces(path, produce) {
        const underWay: Promise<void>[] = [];
        const send = (action: WriteRequest['action'], bytes?: Bytes): void => {
            underWay.push(ask({ action, path, bytes }));
            // A failure is met when the call leaves the queue.
            underWay.at(-1)!.catch(() => undefined);
        };
        send('open');
        try {
            await produce(async (bytes) => {
                for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
                    send('append', copyOf(bytes.subarray(at, at + PIECE_BYTES)));
                    if (underWay.length > WRITES_AHEAD) await underWay.shift();
                }
            });
        } finally {
            send('close');
            await Promise.allSettled(underWay);
        }
        await Promise.all(underWay);
    },
};
