import { File, FileMode } from 'expo-file-system';
import { FrameReader } from './FrameReader';
import { SoundMeter } from './SoundMeter';
import type { Sound } from './types';

export interface StreamWatch {
    catchUp(): Promise<Sound>;
    close(): void;
}

/** Follows the file that a recorder is writing. Unlike a level meter, it misses nothing asleep. */
export function watchStream(uri: string): StreamWatch {
    const handle = new File(uri).open(FileMode.ReadOnly);
    const meter = new SoundMeter();
    const reader = new FrameReader(async (start, length) => {
        handle.offset = start;
        return handle.readBytes(length);
    });
    return {
        async catchUp() {
            await reader.readOn((frame) => meter.add(frame));
            return meter;
        },
        close: () => handle.close(),
    };
}
