import type { Bytes, StoredPath } from '@/services/files';

export const BIT_RATE = 48_000;

/** The stretches of a recording in which the microphone gave nothing. */
export interface Silence {
    readonly firstAtMs: number;
    readonly totalMs: number;
}

/** What a stream holds so far. */
export interface Sound {
    readonly lengthMs: number;
    readonly silence: Silence | null;
    /** It ends in such a stretch. */
    readonly isSilent: boolean;
}

export interface FileEnds {
    readonly head: Bytes;
    readonly tail: Bytes;
    readonly tailAt: number;
}

/** A recording in progress, which reaches the disk as a stream of frames while it runs. */
export interface Capture {
    /** False when the system pauses it behind a locked screen or another app. */
    readonly runsInBackground: boolean;
    /** What has reached the disk. Absent where the system itself reports calls and failed writes. */
    readonly stored?: () => Promise<Sound>;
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
    onEnd(hasFailed: boolean): void;
}

/** What each platform provides. It keeps one stream at a time, also across launches. */
export interface Microphone {
    /** Asks for permission where needed, and says whether it is given. */
    allow(): Promise<boolean>;
    /** Null where an app can't lead to the place where the permission is changed. */
    readonly openSettings: (() => Promise<void>) | null;
    /** Also reserves the room that saving needs, until `collect` or `discard`. */
    start(request: CaptureRequest): Promise<Capture>;
    /** Moves the last capture's stream, if there is one, to `path`. */
    collect(path: StoredPath): Promise<void>;
    /** Drops whatever has not been collected. */
    discard(): Promise<void>;
}
