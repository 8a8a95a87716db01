import { mediaPath, removePath } from '@/services/files';
import { nativeUri } from '@/services/files/disk';
import { NOTE, phoneWithNote } from '@test/lecture/lectureNote';
import { sound } from '@test/standIns/expo-audio';
import { storage } from '@test/standIns/expo-file-system';
import { setNotice, useNotice } from './notice';
import { closePlayback, cue, playFrom, scrubTo, togglePlay, usePlayback } from './playback';
import { finishRecording, startRecording, useRecorder } from './recorder';

async function record(seconds, beforeStop = () => {}) {
    await startRecording(NOTE);
    sound.recorder.earlierMs = seconds * 1000;
    const { recording } = useRecorder.getState().take;
    beforeStop();
    return (await finishRecording()) ?? recording;
}

const settled = () => new Promise(setImmediate);

beforeEach(async () => {
    closePlayback();
    setNotice(null);
    await phoneWithNote();
});

it("plays a stroke's own recording from exactly its moment", async () => {
    const [first, second] = [await record(30), await record(10)];
    cue(second);
    await playFrom({ recordingId: first.id, offsetMs: 20_000 });

    expect(sound.player.uri).toBe(nativeUri(mediaPath(first.filePath)));
    expect(usePlayback.getState()).toEqual({ recording: first, positionMs: 20_000, playing: true });
});

it('plays from the scrubber, pauses, and starts over at the end', async () => {
    const recording = await record(30);
    cue(recording);
    scrubTo(12_000);
    togglePlay();
    await settled();
    expect(sound.player).toMatchObject({ currentTime: 12, playing: true });

    togglePlay();
    expect(usePlayback.getState().playing).toBe(false);
    scrubTo(recording.durationMs);
    togglePlay();
    await settled();
    expect(sound.player).toMatchObject({ currentTime: 0, playing: true });
});

it('stays silent when closed while the file loads, and for a deleted recording', async () => {
    const recording = await record(5);
    cue(recording);
    await playFrom({ recordingId: 'deleted', offsetMs: 0 });
    const loading = playFrom({ recordingId: recording.id, offsetMs: 0 });
    await Promise.resolve();
    closePlayback();
    await loading;
    expect(sound.player).toMatchObject({ playing: false, released: true });
    expect(useNotice.getState().notice).toBeNull();
});

it('first saves a recording that a failing disk left unsaved', async () => {
    const unsaved = await record(8, () => {
        storage.onChange = () => {
            throw new Error('No space left on device');
        };
    });
    expect(useNotice.getState().notice).toBe('notSaved');
    storage.onChange = () => {};
    cue(unsaved);
    await playFrom({ recordingId: unsaved.id, offsetMs: 5000 });
    expect(sound.player).toMatchObject({ currentTime: 5, playing: true });
});

it('opens a new player after one has failed', async () => {
    const recording = await record(5);
    cue(recording);
    await playFrom({ recordingId: recording.id, offsetMs: 0 });
    const failed = sound.player;
    failed.emit({ error: 'Decoder failed' });
    expect(useNotice.getState().notice).toBe('unplayable');
    await playFrom({ recordingId: recording.id, offsetMs: 1000 });
    expect([failed.released, sound.player.released]).toEqual([true, false]);
});

it('ends when a recording starts', async () => {
    const recording = await record(5);
    const starting = startRecording(NOTE);
    cue(recording);
    await starting;
    expect(usePlayback.getState().recording).toBeNull();
    await finishRecording();
});

it('says so when the file is missing', async () => {
    const recording = await record(5);
    await removePath(mediaPath(recording.filePath));
    cue(recording);
    await playFrom({ recordingId: recording.id, offsetMs: 0 });
    expect(useNotice.getState().notice).toBe('unplayable');
});
