import { create } from 'zustand';
import { newId } from '@/page/model/ids';
import type { AudioMark } from '@/page/model/stroke';
import { microphone, type Capture } from '@/services/audio';
import { sweepMedia } from '@/services/database/mediaSweep';
import {
    addRecording,
    findRecording,
    listUnsavedRecordings,
    updateRecording,
    type Recording,
} from '@/services/database/recordings';
import { takingTurns } from '@/page/model/turns';
import { limitReached, recordingAllowance } from '../utils/limits';
import { saveRecording } from '../utils/saveRecording';
import { StreamFollower } from '../utils/StreamFollower';
import { setNotice, type Notice } from './notice';

const WATCH_INTERVAL_MS = 500;
/** A file that is this much shorter than the recorder's clock has stopped growing. */
const SHORTFALL_MS = 10_000;

/** `interrupted` is a pause that the system made, as iOS does for a call. */
export type Phase = 'recording' | 'paused' | 'interrupted' | 'saving';

interface Take {
    readonly recording: Recording;
    readonly capture: Capture;
    readonly phase: Phase;
    /** When this phase began, by the clock and in recorded time. */
    readonly since: { readonly epochMs: number; readonly recordedMs: number };
}

interface Recorder {
    readonly take: Take | null;
    readonly recordedMs: number;
    /** The take runs on, and so do its offsets, but it is given no sound. */
    readonly isSilent: boolean;
}

const IDLE: Recorder = { take: null, recordedMs: 0, isSilent: false };

export const useRecorder = create<Recorder>(() => IDLE);

const inTurn = takingTurns();
let watcher: ReturnType<typeof setInterval> | undefined;
let follower: StreamFollower;

function enter(phase: Phase, { recording, capture }: Pick<Take, 'recording' | 'capture'>): void {
    const recordedMs = Math.max(capture.recordedMs(), useRecorder.getState().recordedMs);
    const since = { epochMs: Date.now(), recordedMs };
    useRecorder.setState({ take: { recording, capture, phase, since }, recordedMs });
}

async function finish(take: Take, cause: Notice | null): Promise<Recording | null> {
    clearInterval(watcher);
    useRecorder.setState({ take: { ...take, phase: 'saving' } });
    // The frames are on the disk already, also when the recorder has died and can't be stopped.
    await take.capture.stop().catch(() => undefined);
    try {
        const saved = await saveRecording(take.recording);
        if (!saved) {
            setNotice('nothingRecorded');
            return null;
        }
        const isShort =
            useRecorder.getState().recordedMs - saved.recording.durationMs > SHORTFALL_MS;
        setNotice(isShort ? 'cutShort' : cause, saved.silence);
        return saved.recording;
    } catch {
        setNotice('notSaved');
        return null;
    } finally {
        useRecorder.setState(IDLE);
    }
}

/** Runs a step on the take, if there still is one. A failure ends the take and keeps its audio. */
function withTake(step: (take: Take) => Promise<unknown>): Promise<void> {
    return inTurn(async () => {
        const { take } = useRecorder.getState();
        if (take) await step(take).catch(() => endedByItself(take));
    });
}

async function watch(take: Take): Promise<unknown> {
    const { capture, phase, recording } = take;
    const isRunning = capture.isRunning();
    // After a call or a spell in the background, expo-audio also resumes what the student paused.
    if (phase === 'paused' && isRunning) await capture.pause();
    if (phase === 'recording' && !isRunning) enter('interrupted', take);
    if (phase === 'interrupted' && isRunning) {
        enter('recording', take);
        setNotice('resumed');
    }
    if (phase === 'recording' && isRunning) {
        const { isSilent, newSilence, stalledLooks } = await follower.look();
        useRecorder.setState({ recordedMs: capture.recordedMs(), isSilent });
        if (newSilence) setNotice(null, newSilence);
        if (stalledLooks * WATCH_INTERVAL_MS >= SHORTFALL_MS) return finish(take, 'cutShort');
    }

    const limit = await limitReached(useRecorder.getState().recordedMs);
    if (await findRecording(recording.id)) return limit && finish(take, limit);
    // Its note has been deleted.
    await finish(take, null);
    return sweepMedia().catch(console.warn);
}

async function endedByItself(take: Take, hasFailed = false): Promise<unknown> {
    // By the clock, since a recorder that has ended forgets its time.
    const sinceMs = take.phase === 'recording' ? Date.now() - take.since.epochMs : 0;
    const limit = await limitReached(take.since.recordedMs + sinceMs);
    // A system can report free space that it won't give.
    return finish(take, limit ?? (hasFailed ? 'cutShort' : 'stoppedOutside'));
}

/** False when one could not be saved. It is kept for the next try. */
async function saveLeftovers(): Promise<boolean> {
    try {
        for (const recording of await listUnsavedRecordings()) {
            const saved = await saveRecording(recording);
            setNotice(saved ? 'recovered' : 'nothingRecorded', saved?.silence);
        }
        await microphone.discard();
        return true;
    } catch {
        setNotice('notSaved');
        return false;
    }
}

async function begin(noteId: string): Promise<void> {
    setNotice(null);
    if (!(await microphone.allow())) return setNotice('denied');
    if (!(await saveLeftovers())) return;
    const maxBytes = await recordingAllowance();
    if (maxBytes === null) return setNotice('noRoom');

    const id = newId();
    const recording: Recording = {
        id,
        noteId,
        filePath: `audio/${id}.m4a`,
        startedAt: Date.now(),
        durationMs: 0,
        state: 'recording',
    };
    let capture: Capture | undefined;
    try {
        capture = await microphone.start({
            maxBytes,
            onEnd: (hasFailed) => void withTake((take) => endedByItself(take, hasFailed)),
        });
        await addRecording(recording);
    } catch (error) {
        await capture?.stop();
        await microphone.discard();
        throw error;
    }
    if (!capture.runsInBackground) setNotice('foregroundOnly');
    follower = new StreamFollower(capture);
    enter('recording', { recording, capture });
    watcher = setInterval(() => void withTake(watch), WATCH_INTERVAL_MS);
}

export function startRecording(noteId: string): Promise<void> {
    return inTurn(async () => {
        if (!useRecorder.getState().take) await begin(noteId).catch(() => setNotice('notStarted'));
    });
}

async function switchTo(state: 'recording' | 'paused', take: Take): Promise<void> {
    await (state === 'paused' ? take.capture.pause() : take.capture.resume());
    enter(state, take);
    await updateRecording({ ...take.recording, state, durationMs: take.capture.recordedMs() });
}

export function pauseRecording(): Promise<void> {
    return withTake(async (take) => take.phase === 'recording' && switchTo('paused', take));
}

export function resumeRecording(): Promise<void> {
    return withTake(async (take) => {
        if (take.phase === 'paused') await switchTo('recording', take);
        if (take.phase !== 'interrupted') return;
        // iOS may have closed the file, and recording into it again would start it over.
        await finish(take, null);
        void startRecording(take.recording.noteId);
    });
}

/** Stops, saves and gives the running recording. With none running, it saves any left unsaved. */
export function finishRecording(): Promise<Recording | null> {
    return inTurn(async () => {
        const { take } = useRecorder.getState();
        if (take) return finish(take, null);
        await saveLeftovers();
        return null;
    });
}

/** Saves what a killed app or a full disk left unsaved. */
export function recoverRecordings(): Promise<void> {
    return inTurn(async () => {
        if (!useRecorder.getState().take) await saveLeftovers();
    });
}

/** The moment of the note's running recording at a time just past. Null while it is paused. */
export function audioMarkAt(noteId: string, epochMs: number): AudioMark | null {
    const { take } = useRecorder.getState();
    if (take?.recording.noteId !== noteId || take.phase === 'saving') return null;
    const { recording, capture, phase, since } = take;
    if (phase !== 'recording' && epochMs >= since.epochMs) return null;

    const offsetMs =
        phase === 'recording'
            ? Math.max(since.recordedMs, capture.recordedMs() - (Date.now() - epochMs))
            : Math.max(0, since.recordedMs - (since.epochMs - epochMs));
    return { recordingId: recording.id, offsetMs: Math.round(offsetMs) };
}
