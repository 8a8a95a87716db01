import type { Frame } from './FrameReader';
import type { Silence, Sound } from './types';

/** A headset's noise gate gives shorter stretches between words. */
const SHORTEST_SILENCE_MS = 5000;

/** Adds up a stream's frames, and the stretches in which the microphone gave nothing at all. */
export class SoundMeter implements Sound {
    lengthMs = 0;
    silence: Silence | null = null;
    private silentMs = 0;

    get isSilent(): boolean {
        return this.silentMs >= SHORTEST_SILENCE_MS;
    }

    add({ ms, isSilent }: Frame): void {
        const countedMs = this.isSilent ? this.silentMs : 0;
        this.lengthMs += ms;
        this.silentMs = isSilent ? this.silentMs + ms : 0;
        if (!this.isSilent) return;
        this.silence = {
            firstAtMs: this.silence?.firstAtMs ?? this.lengthMs - this.silentMs,
            totalMs: (this.silence?.totalMs ?? 0) + this.silentMs - countedMs,
        };
    }
}
