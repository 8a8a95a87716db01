import {
    AudioModule,
    AudioQuality,
    IOSOutputFormat,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    type RecordingOptions,
} from 'expo-audio';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { takeIn } from '@/services/files';
import { fillReserve } from './reserve';
import { allowBackgroundRecording, RECORDER_REPORTS_TROUBLE } from './system';
import { BIT_RATE, type Microphone } from './types';
import { watchStream, type StreamWatch } from './watchStream';

/** Where expo-audio puts a recording, under a name of its own: on Android, then on iOS. */
const RECORDER_FOLDERS = ['Audio', 'ExpoAudio'];

const FORMAT = {
    // iOS takes the container from the extension. An m4a that is cut off has no index to play by.
    extension: '.aac',
    directory: 'document',
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: BIT_RATE,
} as const;

const optionsFor = (maxFileSize: number): RecordingOptions => ({
    ...FORMAT,
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize },
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
    web: {},
});

function recorderFiles(): File[] {
    return RECORDER_FOLDERS.map((name) => new Directory(Paths.document, name))
        .flatMap((folder) => (folder.exists ? folder.list() : []))
        .filter((entry) => entry instanceof File);
}

// Not in the cache, which the system empties just when storage runs low.
const reserveFile = (): File => new File(Paths.document, 'recording.reserve');

async function holdReserve(): Promise<void> {
    const file = reserveFile();
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    await fillReserve(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
}

function releaseReserve(): void {
    const file = reserveFile();
    if (file.exists) file.delete();
}

export const microphone: Microphone = {
    allow: async () => (await requestRecordingPermissionsAsync()).granted,

    openSettings: () => Linking.openSettings(),

    async start({ maxBytes, onEnd }) {
        const runsInBackground = await allowBackgroundRecording();
        await holdReserve();
        // A recorder takes the mode that holds when it is made.
        await setAudioModeAsync({
            allowsRecording: true,
            allowsBackgroundRecording: runsInBackground,
            playsInSilentMode: true,
            interruptionMode: 'mixWithOthers',
        });
        // The constructor passes its options on as they are, and iOS requires `audioQuality`.
        const unprepared = { ...FORMAT, audioQuality: AudioQuality.HIGH };
        const recorder = new AudioModule.AudioRecorder(unprepared);
        let watch: StreamWatch | undefined;
        const release = (): void => {
            recorder.release();
            watch?.close();
        };
        try {
            await recorder.prepareToRecordAsync(optionsFor(maxBytes));
            recorder.record();
            if (!RECORDER_REPORTS_TROUBLE) watch = watchStream(recorder.uri!);
        } catch (error) {
            release();
            throw error;
        }
        const ending = recorder.addListener('recordingStatusUpdate', (status) => {
            if (status.isFinished) onEnd(status.hasError && !status.mediaServicesDidReset);
        });

        return {
            runsInBackground,
            stored: watch?.catchUp,
            recordedMs: () => recorder.currentTime * 1000,
            isRunning: () => recorder.isRecording,
            pause: async () => recorder.pause(),
            resume: async () => recorder.record(),
            async stop() {
                ending.remove();
                await recorder.stop().finally(release);
            },
        };
    },

    async collect(path) {
        releaseReserve();
        // After iOS resets its media services, an empty second file lies beside the first.
        const [largest] = recorderFiles().sort((a, b) => b.size - a.size);
        if (largest) await takeIn(largest.uri, path);
    },

    async discard() {
        releaseReserve();
        for (const file of recorderFiles()) file.delete();
    },
};
