// expo-audio's web recorder holds everything in memory until it stops, so a closed tab would lose
// the lecture. This one stores each second as it passes.
import { requestRecordingPermissionsAsync } from 'expo-audio';
import {
    cachePath,
    childPath,
    joinBytes,
    listFiles,
    readFile,
    removePath,
    writeInPieces,
    type StoredPath,
} from '@/services/files';
import { OPUS_FRAME_SAMPLES, OPUS_RATE, opusFrame } from './framings';
import { fillReserve } from './reserve';
import { tapSamples } from './sampleTap.web';
import { BIT_RATE, type Microphone } from './types';

/** A browser commits a file only when it is closed, so the stream is a folder of numbered pieces. */
const PIECES = cachePath('capture');
/** A browser also copies a file to change it, so the reserve grows by a twin of each piece. */
const RESERVE = cachePath('reserve');
const FRAMES_PER_PIECE = OPUS_RATE / OPUS_FRAME_SAMPLES;
const SOUND = { sampleRate: OPUS_RATE, numberOfChannels: 1 };
// These filters suit a call, and would mute a distant lecturer.
const UNFILTERED = { echoCancellation: false, noiseSuppression: false };

interface PieceWriter {
    add(samples: Float32Array<ArrayBuffer>): void;
    close(): Promise<void>;
}

function openPieceWriter(onFailure: () => void): PieceWriter {
    const frames: Uint8Array[] = [];
    let pieces = 0;
    let samplesSeen = 0;
    let writing = Promise.resolve();

    const storePiece = (): void => {
        const name = String(pieces++);
        const bytes = joinBytes(frames.splice(0));
        const storeIn = (folder: StoredPath): Promise<void> =>
            writeInPieces(childPath(folder, name), (append) => append(bytes));
        // After a failure no piece is stored, since a gap would shift every later moment.
        writing = writing.then(() => storeIn(PIECES)).then(() => storeIn(RESERVE));
        writing.catch(onFailure);
    };
    const encoder = new AudioEncoder({
        error: onFailure,
        output(chunk) {
            const packet = new Uint8Array(chunk.byteLength);
            chunk.copyTo(packet);
            if (frames.push(opusFrame(packet)) === FRAMES_PER_PIECE) storePiece();
        },
    });
    encoder.configure({ ...SOUND, codec: 'opus', bitrate: BIT_RATE });

    return {
        add(data) {
            if (encoder.state === 'closed') return;
            const timestamp = (samplesSeen * 1e6) / OPUS_RATE;
            const numberOfFrames = data.length;
            const block = new AudioData({
                ...SOUND,
                format: 'f32',
                timestamp,
                numberOfFrames,
                data,
            });
            samplesSeen += numberOfFrames;
            encoder.encode(block);
            block.close();
        },
        async close() {
            await encoder.flush();
            encoder.close();
            storePiece();
            await writing;
        },
    };
}

export const microphone: Microphone = {
    allow: async () => (await requestRecordingPermissionsAsync()).granted,

    openSettings: null,

    async start({ onEnd }) {
        await writeInPieces(childPath(RESERVE, 'index'), fillReserve);
        const writer = openPieceWriter(() => onEnd(true));
        const stream = await navigator.mediaDevices.getUserMedia({ audio: UNFILTERED });
        const track = stream.getAudioTracks()[0]!;
        track.onended = () => onEnd(false);
        const context = new AudioContext({ sampleRate: OPUS_RATE, latencyHint: 'playback' });
        const source = await tapSamples(context, stream, writer.add).catch((error: unknown) => {
            track.stop();
            throw error;
        });
        await context.resume();
        const startTime = context.currentTime;

        return {
            runsInBackground: true,
            recordedMs: () => (context.currentTime - startTime) * 1000,
            isRunning: () => context.state === 'running',
            pause: () => context.suspend(),
            resume: () => context.resume(),
            async stop() {
                track.stop();
                source.disconnect();
                await context.close();
                await writer.close();
            },
        };
    },

    async collect(path) {
        await removePath(RESERVE);
        const names = (await listFiles(PIECES)).sort((a, b) => Number(a) - Number(b));
        await writeInPieces(path, async (append) => {
            for (const name of names) await append(await readFile(childPath(PIECES, name)));
        });
        await removePath(PIECES);
    },

    async discard() {
        await removePath(RESERVE);
        await removePath(PIECES);
    },
};
