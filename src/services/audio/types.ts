import type { StoredPath } from '@/services/files';

export const BIT_RATE = 48_000;

/** A recording in progress, which reaches the disk as a stream of frames while it runs. */
export interface Capture {
    /** The length of the audio so far, which leaves out pauses. */
    recordedMs(): number;
    /** What the microphone is really doing. The system pauses and resumes it unasked. */
    isRunning(): boolean;
    pause(): Promise<void>;
    resume(): Promise<void>;
    stop(): Promise<void>;
}

export interface CaptureRequest {
    /** Android stops by itself at this size, even while the app's timers sleep. */
    readonly maxBytes: number;
    /** The capture has ended, and not through `stop`. */
    onEnd(): void;
}

/** What each platform provides. It keeps one stream at a time, also across launches. */
export interface Microphone {
    /** Asks for permission where needed, and says whether it is given. */
    allow(): Promise<boolean>;
    /** Null where an app can't lead to the place where the permission is changed. */
    readonly openSettings: (() => Promise<void>) | null;
    start(request: CaptureRequest): Promise<Capture>;
    /** Moves the last capture's stream, if there is one, to `path`. */
    collect(path: StoredPath): Promise<void>;
    /** Drops whatever has not been collected. */
    discard(): Promise<void>;
}
