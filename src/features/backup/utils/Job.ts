import { freeSpace } from '@/services/files';

/** Each step, with the part of the progress bar that it fills. */
const STEPS = {
    collecting: [0, 0.15],
    packing: [0.15, 1],
    decrypting: [0, 0.3],
    unpacking: [0.3, 0.85],
    checking: [0.85, 1],
    placing: [0, 0.5],
    switching: [0.5, 1],
} as const;
type Step = keyof typeof STEPS;

export interface Progress {
    readonly step: Step;
    readonly fraction: number;
}

export interface Shortage {
    readonly neededBytes: number;
    readonly freeBytes: number;
}

/** The person who is waiting for a backup or a restore. */
interface Watcher {
    onProgress(progress: Progress): void;
    /** Resolves to whether to go on. */
    onShortage(shortage: Shortage): Promise<boolean>;
}

// A library has thousands of files, and the bar is not drawn again for each.
const REPORT_EVERY_MS = 250;

export class CancelledError extends Error {}

/** One backup or restore under way. Cancelling takes effect at the next `begin` or `advance`. */
export class Job {
    private step: Step = 'collecting';
    private reportedAt = 0;
    private isCancelled = false;
    private acceptsShortage = false;

    constructor(private readonly watcher: Watcher) {}

    cancel(): void {
        this.isCancelled = true;
    }

    begin(step: Step): void {
        this.step = step;
        this.reportedAt = 0;
        this.advance(0);
    }

    readonly advance = (fraction: number): void => {
        if (this.isCancelled) throw new CancelledError();
        if (Date.now() - this.reportedAt < REPORT_EVERY_MS) return;
        this.reportedAt = Date.now();
        const [from, to] = STEPS[this.step];
        this.watcher.onProgress({ step: this.step, fraction: from + (to - from) * fraction });
    };

    /** Warns, once a job, when less than `neededBytes` is free. */
    async needSpace(neededBytes: number): Promise<void> {
        const freeBytes = await freeSpace();
        if (freeBytes >= neededBytes || this.acceptsShortage) return;
        this.acceptsShortage = await this.watcher.onShortage({ neededBytes, freeBytes });
        if (!this.acceptsShortage) throw new CancelledError();
    }
}
