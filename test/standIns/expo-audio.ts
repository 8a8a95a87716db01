// The part of expo-audio's API that the app uses. The recorder follows the native ones' states, and
// writes ADTS frames into the stand-in file system as the clock runs. No sound is made or played.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { adtsFrames, FRAME_MS } from '../lecture/adts';
import { storage } from './expo-file-system';

export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

/** What a test can see of the phone's audio, and do to it. */
export const sound = {
    microphoneAllowed: true,
    notificationsAllowed: true,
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
        this.file = path.join(storage.root, folder, 'ExpoAudio', name);
        fs.mkdirSync(path.dirname(this.file), { recursive: true });
        fs.writeFileSync(this.file, '');
        sound.recorder = this;
    }
    record() {
        if (!this.allowed) throw new Error('Recording not allowed on iOS');
        this.runningSince ??= Date.now();
    }
    pause() {
        this.earlierMs = this.currentTime * 1000;
        this.runningSince = null;
        const frames = Math.floor(this.earlierMs / FRAME_MS);
        if (frames > this.framesWritten) {
            fs.appendFileSync(this.file, adtsFrames(frames - this.framesWritten));
        }
        this.framesWritten = frames;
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
