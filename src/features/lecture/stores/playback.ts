import { create } from 'zustand';
import type { AudioMark } from '@/page/model/stroke';
import { openPlayer, type Player } from '@/services/audio';
import { findRecording, type Recording } from '@/services/database/recordings';
import { mediaPath } from '@/services/files';
import { takingTurns } from '@/page/model/turns';
import { setNotice } from './notice';
import { recoverRecordings, useRecorder } from './recorder';

/** Play starts over when no more than this is left. */
const END_MS = 300;

interface Playback {
    /** The recording on the scrubber. While there is one, its note is in playback mode. */
    readonly recording: Recording | null;
    readonly positionMs: number;
    readonly playing: boolean;
}

const IDLE: Playback = { recording: null, positionMs: 0, playing: false };

export const usePlayback = create<Playback>(() => IDLE);

const inTurn = takingTurns();
let player: Player | undefined;

/** Puts a recording on the scrubber, at its start. */
export function cue(recording: Recording | null): void {
    player?.close();
    player = undefined;
    usePlayback.setState({ ...IDLE, recording });
}

export function closePlayback(): void {
    cue(null);
}

// Playing would end a recording on iOS, and be heard in it elsewhere.
useRecorder.subscribe(({ take }, before) => {
    if (take && !before.take) closePlayback();
});

/** A player that has failed stays dead, so the next Play opens another. */
function playerFailed(): void {
    cue(usePlayback.getState().recording);
    setNotice('unplayable');
}

async function playable(recordingId: string): Promise<Recording | undefined> {
    const recording = await findRecording(recordingId);
    if (!recording || recording.state === 'saved') return recording;
    await recoverRecordings();
    const retried = await findRecording(recordingId);
    return retried?.state === 'saved' ? retried : undefined;
}

/** Makes `player` the recording's. False if it is gone, or the student moved on meanwhile. */
async function load(recordingId: string): Promise<boolean> {
    const cued = usePlayback.getState().recording;
    if (player && cued?.id === recordingId) return true;
    const recording = await playable(recordingId);
    if (!recording || !cued) return false;
    const opened = await openPlayer(
        mediaPath(recording.filePath),
        usePlayback.setState,
        playerFailed,
    );
    if (usePlayback.getState().recording !== cued) {
        opened.close();
        return false;
    }
    cue(recording);
    player = opened;
    return true;
}

export function playFrom({ recordingId, offsetMs }: AudioMark): Promise<void> {
    return inTurn(async () => {
        if (!(await load(recordingId))) return;
        // A killed app can leave a stroke a moment past the end of the audio.
        const positionMs = Math.min(offsetMs, usePlayback.getState().recording!.durationMs);
        usePlayback.setState({ positionMs });
        await player?.seek(positionMs);
        player?.play();
    }).catch(playerFailed);
}

export function togglePlay(): void {
    const { recording, positionMs, playing } = usePlayback.getState();
    if (playing || !recording) return player?.pause();
    const offsetMs = recording.durationMs - positionMs > END_MS ? positionMs : 0;
    void playFrom({ recordingId: recording.id, offsetMs });
}

export function scrubTo(positionMs: number): void {
    usePlayback.setState({ positionMs });
    void player?.seek(positionMs);
}
