import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { fileUri, releaseUri, type StoredPath } from '@/services/files';

const STATUS_INTERVAL_MS = 250;

interface PlayerStatus {
    readonly positionMs: number;
    readonly playing: boolean;
}

export interface Player {
    seek(positionMs: number): Promise<void>;
    play(): void;
    pause(): void;
    close(): void;
}

/** Resolves once the file can be played and sought, and rejects if it can't. */
export async function openPlayer(
    path: StoredPath,
    onStatus: (status: PlayerStatus) => void,
    onFailure: () => void,
): Promise<Player> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const uri = await fileUri(path);
    // Otherwise iOS ends the audio session soon after a pause, under a recording just begun.
    const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
    const player = createAudioPlayer({ uri }, options);

    const close = (): void => {
        player.removeAllListeners('playbackStatusUpdate');
        player.pause();
        player.remove();
        player.release();
        releaseUri(uri);
    };

    await new Promise<void>((resolve, reject) => {
        player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
            if (error) reject(new Error(error));
            else if (isLoaded) resolve();
        });
        if (player.isLoaded) resolve();
    }).catch((error: unknown) => {
        close();
        throw error;
    });
    player.addListener('playbackStatusUpdate', ({ currentTime, error }) => {
        if (error) onFailure();
        else onStatus({ positionMs: currentTime * 1000, playing: player.playing });
    });

    return {
        // With no tolerances given, iOS may land anywhere.
        seek: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
        play: () => player.play(),
        pause: () => player.pause(),
        close,
    };
}
