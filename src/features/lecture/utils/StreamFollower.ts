import type { Capture, Silence } from '@/services/audio';

interface StreamNews {
    readonly isSilent: boolean;
    /** All the silence so far, given once when a stretch of it has ended. */
    readonly newSilence: Silence | null;
    /** Counted in looks, so that neither sleep nor a change of the clock passes for a stall. */
    readonly stalledLooks: number;
}

/** Tells what has become of a running capture's stream since the last look. */
export class StreamFollower {
    private lengthMs = 0;
    private stalledLooks = 0;
    private toldSilence: Silence | null = null;

    constructor(private readonly capture: Capture) {}

    async look(): Promise<StreamNews> {
        const sound = await this.capture.stored?.();
        if (!sound) return { isSilent: false, newSilence: null, stalledLooks: 0 };

        const { lengthMs, isSilent, silence } = sound;
        this.stalledLooks = lengthMs > this.lengthMs ? 0 : this.stalledLooks + 1;
        this.lengthMs = lengthMs;
        const newSilence = isSilent || silence === this.toldSilence ? null : silence;
        this.toldSilence = newSilence ?? this.toldSilence;
        return { isSilent, newSilence, stalledLooks: this.stalledLooks };
    }
}
