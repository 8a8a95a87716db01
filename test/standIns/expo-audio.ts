// The part of expo-audio's API that the app uses. The recorder follows the native ones' states, and
// writes ADTS frames into the stand-in file system as the clock runs. No sound is made or played.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { adtsFrames, FRAME_MS, SILENCE, TONE } from '../lecture/adts';
import { storage } from './expo-file-system';

export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

/** What a test can see of the phone's audio, and do to it. */
export const sound = {
    microphoneAllowed: true,
    notificationsAllowed: true,
    /** Android's answer to a call: the recorder runs on, and is given silence. */
    isSilenced: false,
    mode: {},
    recorder: null,
    player: null,
};

export const requestRecordingPermissionsAsync = async () => ({ granted: sound.microphoneAllowed });
export const requestNotificationPermissionsAsync = async () => ({
    granted: sound.notificationsAllowed,
});
export const setAudioModeAsync = async (mode) => void (sound.mode = mode);

class Emitter {
    listeners = new Set();
    released = false;
    addListener(_event, listener) {
        this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
    }
    removeAllListeners() {
        this.listeners.clear();
    }
    emit(status) {
        for (const listener of this.listeners) listener(status);
    }
    release() {
        this.released = true;
    }
}

class AudioRecorder extends Emitter {
    earlierMs = 0;
    runningSince = null;
    framesWritten = 0;
    allowed = sound.mode.allowsRecording;

    get uri() {
        return pathToFileURL(this.file).href;
    }
    get isRecording() {
        return this.runningSince !== null;
    }
    get currentTime() {
        if (this.released) throw new Error('The shared object was released');
        return (this.earlierMs + (this.isRecording ? Date.now() - this.runningSince : 0)) / 1000;
    }
    async prepareToRecordAsync(options) {
        this.options = options;
        const folder = options.directory === 'document' ? 'Documents' : 'Caches';
        const name = `recording-${randomUUID()}${options.extension}`;
        const subfolder = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
        this.file = path.join(storage.root, folder, subfolder, name);
        fs.mkdirSync(path.dirname(this.file), { recursive: true });
        fs.writeFileSync(this.file, '');
        sound.recorder = this;
    }
    record() {
        if (!this.allowed) throw new Error('Recording not allowed on iOS');
        this.runningSince ??= Date.now();
        this.writer ??= setInterval(() => this.writeFrames(), 250);
    }
    pause() {
        this.earlierMs = this.currentTime * 1000;
        this.runningSince = null;
        clearInterval(this.writer);
        this.writer = undefined;
        this.writeFrames();
    }
    /** Records while no timer runs, as behind Android's locked screen. */
    runUnseen(seconds) {
        this.earlierMs += seconds * 1000;
        this.writeFrames();
    }
    writeFrames() {
        const count = Math.floor((this.currentTime * 1000) / FRAME_MS) - this.framesWritten;
        if (count <= 0 || this.writeFailed) return;
        this.framesWritten += count;
        try {
            fs.appendFileSync(this.file, adtsFrames(count, sound.isSilenced ? SILENCE : TONE));
        } catch {
            this.writeFailed = true;
            // Android's recorder keeps its state and its clock on any error, so take the worst case.
            if (Platform.OS === 'ios') this.emit({ isFinished: true, hasError: true });
        }
    }
    release() {
        clearInterval(this.writer);
        super.release();
    }
    async stop() {
        this.pause();
        this.emit({ isFinished: true });
    }
}

export const AudioModule = { AudioRecorder };

class AudioPlayer extends Emitter {
    currentTime = 0;
    playing = false;
    isLoaded = false;
    constructor(uri) {
        super();
        this.uri = uri;
        Promise.resolve().then(() => {
            this.isLoaded = fs.existsSync(new URL(uri));
            this.emit({ isLoaded: this.isLoaded, error: this.isLoaded ? null : 'Source error' });
        });
    }
    async seekTo(seconds, before, after) {
        // iOS lands anywhere unless both tolerances are given.
        this.currentTime = before === 0 && after === 0 ? seconds : 0;
    }
    play() {
        this.playing = true;
        this.emit({ currentTime: this.currentTime });
    }
    pause() {
        this.playing = false;
        this.emit({ currentTime: this.currentTime });
    }
    remove() {}
}

export const createAudioPlayer = ({ uri }) => (sound.player = new AudioPlayer(uri));
