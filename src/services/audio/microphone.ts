import {
    AudioModule,
    AudioQuality,
    IOSOutputFormat,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    type RecordingOptions,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { takeIn } from '@/services/files';
import { allowBackgroundRecording } from './backgroundRecording';
import { BIT_RATE, type Microphone } from './types';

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

export const microphone: Microphone = {
    allow: async () => (await requestRecordingPermissionsAsync()).granted,

    openSettings: () => Linking.openSettings(),

    async start({ maxBytes, onEnd }) {
        // A recorder takes the mode that holds when it is made.
        await setAudioModeAsync({
            allowsRecording: true,
            allowsBackgroundRecording: await allowBackgroundRecording(),
            playsInSilentMode: true,
            interruptionMode: 'mixWithOthers',
        });
        // The constructor passes its options on as they are, and iOS requires `audioQuality`.
        const unprepared = { ...FORMAT, audioQuality: AudioQuality.HIGH };
        const recorder = new AudioModule.AudioRecorder(unprepared);
        try {
            await recorder.prepareToRecordAsync(optionsFor(maxBytes));
            recorder.record();
        } catch (error) {
            recorder.release();
            throw error;
        }
        const ending = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
            if (isFinished) onEnd();
        });

        return {
            recordedMs: () => recorder.currentTime * 1000,
            isRunning: () => recorder.isRecording,
            pause: async () => recorder.pause(),
            resume: async () => recorder.record(),
            async stop() {
                ending.remove();
                await recorder.stop().finally(() => recorder.release());
            },
        };
    },

    async collect(path) {
        // After iOS resets its media services, an empty second file lies beside the first.
        const [largest] = recorderFiles().sort((a, b) => b.size - a.size);
        if (largest) await takeIn(largest.uri, path);
    },

    async discard() {
        for (const file of recorderFiles()) file.delete();
    },
};
