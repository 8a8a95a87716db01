import fs from 'node:fs';
import { Platform } from 'react-native';
import { write } from '@/services/database/connection';
import { sweepMedia } from '@/services/database/mediaSweep';
import { listRecordings } from '@/services/database/recordings';
import { listFiles, MEDIA_FOLDER, mediaPath, readFile } from '@/services/files';
import { fakeClock } from '@test/clock';
import { disk } from '@test/database';
import { bytesStored, fillDisk } from '@test/lecture/fullDisk';
import { NOTE, phoneWithNote } from '@test/lecture/lectureNote';
import { readMp4 } from '@test/lecture/readMp4';
import { sound } from '@test/standIns/expo-audio';
import { storage } from '@test/standIns/expo-file-system';
import { setNotice, useNotice } from './notice';
import {
    audioMarkAt,
    finishRecording,
    pauseRecording,
    recoverRecordings,
    resumeRecording,
    startRecording,
    useRecorder,
} from './recorder';

const MB = 1024 * 1024;
const onAndroid = Platform.OS === 'android' ? describe : () => {};
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const notice = () => useNotice.getState().notice;
const silence = () => useNotice.getState().silence;
const phase = () => useRecorder.getState().take?.phase;
const offsetAgo = (seconds) => audioMarkAt(NOTE, Date.now() - seconds * 1000)?.offsetMs;

/** The length of each of the note's files, which must be all that is in the media folder. */
async function savedSeconds() {
    const recordings = await listRecordings(NOTE);
    const paths = recordings.map(({ filePath }) => filePath);
    expect((await listFiles(MEDIA_FOLDER)).sort()).toEqual([...paths].sort());
    const lengths = [];
    for (const { filePath, state, durationMs } of recordings) {
        const { seconds } = await readMp4(await readFile(mediaPath(filePath)));
        expect(state).toBe('saved');
        expect(durationMs / 1000).toBeCloseTo(seconds, 2);
        lengths.push(Math.round(seconds));
    }
    return lengths;
}

/** The process dies in the middle of a frame. */
function killApp() {
    sound.recorder.pause();
    fs.truncateSync(sound.recorder.file, Math.max(0, fs.statSync(sound.recorder.file).size - 2));
    jest.clearAllTimers();
    useRecorder.setState(useRecorder.getInitialState());
}

async function killAndLaunch() {
    killApp();
    await Promise.all([sweepMedia(), recoverRecordings(), pass(1)]);
}

async function recordFor(seconds) {
    await startRecording(NOTE);
    await pass(seconds);
}

beforeEach(async () => {
    await phoneWithNote();
    setNotice(null);
    fakeClock();
});

afterEach(async () => {
    jest.restoreAllMocks();
    await finishRecording();
    jest.useRealTimers();
});

it('asks the phone for a stream that survives a cut and a locked screen', async () => {
    await recordFor(1);
    expect(sound.mode).toMatchObject({ allowsBackgroundRecording: true, playsInSilentMode: true });
    expect(sound.recorder.options).toMatchObject({
        extension: '.aac',
        directory: 'document',
        android: { outputFormat: 'aac_adts' },
    });
});

it('marks strokes in recorded time, which pauses leave out', async () => {
    await recordFor(12);
    expect(offsetAgo(2)).toBe(10_000);
    expect(offsetAgo(13)).toBe(0);
    expect(audioMarkAt('another note', Date.now())).toBeNull();

    await pauseRecording();
    await pass(1);
    expect(offsetAgo(2)).toBe(11_000);
    expect(offsetAgo(0.5)).toBeUndefined();
    expect(await listRecordings(NOTE)).toMatchObject([{ state: 'paused', durationMs: 12_000 }]);

    await pass(60);
    await resumeRecording();
    await pass(8);
    expect(offsetAgo(0)).toBe(20_000);

    await finishRecording();
    expect(offsetAgo(0)).toBeUndefined();
    expect(await savedSeconds()).toEqual([20]);
    expect(useNotice.getState()).toEqual({ notice: null, silence: null });
    expect(bytesStored()).toBeLessThan(MB);
});

it('keeps several recordings on a note, and starts one for a double tap', async () => {
    await Promise.all([startRecording(NOTE), recordFor(3)]);
    await finishRecording();
    await recordFor(5);
    await finishRecording();
    expect(await savedSeconds()).toEqual([3, 5]);
});

it('explains a denied microphone, and stores nothing', async () => {
    sound.microphoneAllowed = false;
    await recordFor(1);
    expect([notice(), phase(), await savedSeconds()]).toEqual(['denied', undefined, []]);
});

describe('a killed app', () => {
    it('has its recording saved at the next launch', async () => {
        await recordFor(30);
        await killAndLaunch();
        expect([notice(), await savedSeconds()]).toEqual(['recovered', [30]]);
    });

    it('leaves no recording when there was no sound yet', async () => {
        await recordFor(0);
        await killAndLaunch();
        expect([notice(), await savedSeconds()]).toEqual(['nothingRecorded', []]);
    });
});

onAndroid('a call that silences the recorder', () => {
    const seconds = (ms) => Math.round(ms / 1000);
    const told = () => [seconds(silence().firstAtMs), seconds(silence().totalMs)];

    it('is shown while it lasts, is told afterwards, and shifts no offset', async () => {
        await recordFor(4);
        sound.isSilenced = true;
        await pass(20);
        expect([useRecorder.getState().isSilent, silence()]).toEqual([true, null]);
        sound.isSilenced = false;
        await pass(2);
        expect([useRecorder.getState().isSilent, told()]).toEqual([false, [4, 20]]);
        expect(offsetAgo(0)).toBe(26_000);

        setNotice(null);
        await pass(1);
        expect(silence()).toBeNull();
        await finishRecording();
        expect([told(), await savedSeconds()]).toEqual([[4, 20], [27]]);
    });

    it.each([
        ['on return', () => pass(1)],
        ['after a kill', killAndLaunch],
    ])('is told %s when the app slept through it', async (_, wake) => {
        await recordFor(4);
        sound.isSilenced = true;
        sound.recorder.runUnseen(180);
        sound.isSilenced = false;
        sound.recorder.runUnseen(10);
        await wake();
        expect(told()).toEqual([4, 180]);
    });
});

describe('a call that pauses the recorder', () => {
    it('shows as an interruption, which ends when the system resumes', async () => {
        await recordFor(4);
        sound.recorder.pause();
        await pass(30);
        expect([phase(), offsetAgo(0)]).toEqual(['interrupted', undefined]);
        sound.recorder.record();
        await pass(2);
        expect([phase(), offsetAgo(0), notice()]).toEqual(['recording', 6000, 'resumed']);
    });

    it('is resumed by hand in a new file, so that the first is safe', async () => {
        await recordFor(4);
        sound.recorder.pause();
        await pass(30);
        await resumeRecording();
        await pass(2);
        await finishRecording();
        expect(await savedSeconds()).toEqual([4, 2]);
    });

    it('does not restart a recording that the student paused', async () => {
        await recordFor(4);
        await pauseRecording();
        sound.recorder.record();
        await pass(1);
        expect([phase(), sound.recorder.isRecording]).toEqual(['paused', false]);
    });
});

it('saves a recording that the system ends', async () => {
    await recordFor(7);
    await sound.recorder.stop();
    await pass(1);
    expect([notice(), phase(), await savedSeconds()]).toEqual(['stoppedOutside', undefined, [7]]);
});

it('stops when its note is deleted', async () => {
    await recordFor(2);
    await write((sql) => sql.run('DELETE FROM notebooks'));
    await pass(1).then(finishRecording);
    expect([phase(), sound.recorder.released, await savedSeconds()]).toEqual([undefined, true, []]);
});

it('drops a restored recording that was never saved and names no file, and records again', async () => {
    await write((sql) =>
        sql.run("INSERT INTO recordings VALUES ('odd', ?, '../a.m4a', 0, 0, 'paused')", [NOTE]),
    );
    await recordFor(2);
    await finishRecording();
    expect(await savedSeconds()).toEqual([2]);
});

describe('a full disk', () => {
    it('refuses a new recording', async () => {
        storage.freeBytes = 20 * MB;
        await recordFor(1);
        expect([notice(), await savedSeconds()]).toEqual(['noRoom', []]);
    });

    it('stops the recording while there is still room for notes', async () => {
        storage.freeBytes = 60 * MB;
        await recordFor(9);
        expect(sound.recorder.options.android.maxFileSize).toBe(28 * MB);
        storage.freeBytes = 31 * MB;
        await pass(5);
        expect([notice(), await savedSeconds()]).toEqual(['storageFull', [9]]);
    });

    it.each([
        // Stop only waits here for the save that is under way. By itself it would leave no notice.
        ['running', 'storageFull', () => pass(1).then(finishRecording)],
        ['killed', 'recovered', killAndLaunch],
    ])('that comes at once leaves a %s app a seekable file', async (_, cause, goOn) => {
        await recordFor(1);
        sound.recorder.runUnseen(300);
        await pass(1);
        fillDisk();
        storage.freeBytes = 0;
        await goOn();
        expect([notice(), await savedSeconds()]).toEqual([cause, [302]]);
    });

    it('that is not reported as full still ends the recording, and says so', async () => {
        await recordFor(20);
        fillDisk();
        await pass(11);
        expect([notice(), phase(), await savedSeconds()]).toEqual(['cutShort', undefined, [20]]);
    });

    it('loses nothing, whichever write of the save fails', async () => {
        let failures = 0;
        for (let failAt = 0; failures === failAt; failAt++) {
            await phoneWithNote();
            await recordFor(3);
            let writes = 0;
            storage.onChange = disk.onStatement = (action) => {
                if (action === 'ROLLBACK') return;
                if (writes++ >= failAt) throw new Error('No space left on device');
            };
            await finishRecording();
            if (notice() === 'notSaved') failures++;

            storage.onChange = disk.onStatement = () => {};
            await sweepMedia();
            await recoverRecordings();
            expect(await savedSeconds()).toEqual([3]);
        }
        expect(failures).toBeGreaterThan(4);
    });
});
