import { joinBytes, openFile, type StoredPath } from '@/services/files';
import { ascii, box, boxHeader, BOX_HEADER_BYTES, startsBox, u32, zeros } from './boxes';
import { FrameReader } from './FrameReader';
import { movieBox } from './movieBox';
import { overwriteEnds } from './overwriteEnds';
import { SoundMeter } from './SoundMeter';
import type { Sound } from './types';

const FILE_TYPE = box('ftyp', ascii('mp42'), u32(0), ascii('isommp42'));
const HEAD_BYTES = FILE_TYPE.length + BOX_HEADER_BYTES;

/**
 * Makes a stream of frames into an MP4 file that players can seek. The frames stay where they are,
 * so only their index needs room. The file's head replaces the first frame, which holds the
 * encoder's warm-up. Run again after a cut at any point, or after success, it gives the same file.
 * With no whole frame it changes nothing, and gives null.
 */
export async function indexStream(path: StoredPath): Promise<Sound | null> {
    const { read, size } = await openFile(path);
    const hasHead = startsBox('ftyp', await read(0, HEAD_BYTES), 0);
    const reader = new FrameReader(read, hasHead ? HEAD_BYTES : 0);
    const meter = new SoundMeter();
    const offsets: number[] = [];
    const sizes: number[] = [];
    let firstFrame: number | undefined;
    await reader.readOn((frame) => {
        if (frame.start < HEAD_BYTES) return;
        firstFrame ??= frame.start;
        offsets.push(frame.body);
        sizes.push(frame.end - frame.body);
        meter.add(frame);
    });
    const { codec, position: end } = reader;
    if (!codec || !firstFrame) return null;

    const index = movieBox({ codec, offsets, sizes });
    // A file can't be shortened, so a last box takes in whatever a crash left beyond the index.
    const leftOver = Math.max(0, size - end - index.length - BOX_HEADER_BYTES);
    await overwriteEnds(path, {
        head: joinBytes([
            FILE_TYPE,
            boxHeader('mdat', end - HEAD_BYTES),
            zeros(firstFrame - HEAD_BYTES),
        ]),
        tail: joinBytes([index, boxHeader('free', leftOver)]),
        tailAt: end,
    });
    return meter;
}
