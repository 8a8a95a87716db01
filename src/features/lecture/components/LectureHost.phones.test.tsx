import { ThemeProvider } from '@shopify/restyle';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { listRecordings } from '@/services/database/recordings';
import { lookOf } from '@/theme/look';
import { NOTE, phoneWithNote } from '@test/lecture/lectureNote';
import { sound } from '@test/standIns/expo-audio';
import { useNotice } from '../stores/notice';
import { finishRecording, startRecording } from '../stores/recorder';
import { LectureHost } from './LectureHost';

const PATIENT = { timeout: 20_000 };
const tap = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(async () => {
    await phoneWithNote();
    render(
        <ThemeProvider theme={lookOf('light')}>
            <LectureHost />
        </ThemeProvider>,
    );
});

afterEach(() => act(finishRecording));

it('explains a denied microphone, and leads to Settings', async () => {
    sound.microphoneAllowed = false;
    await act(() => startRecording(NOTE));
    expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
    tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
});

it('shows a recording outside its note, and saves it on Stop', async () => {
    await act(() => startRecording(NOTE));
    sound.recorder.earlierMs = 125_000;
    const clock = /^2:\d\d$/;
    tap('Pause recording');
    expect(await screen.findByText(clock, {}, PATIENT)).toBeOnTheScreen();
    tap('Stop recording');
    await waitFor(() => expect(screen.queryByText(clock)).toBeNull(), PATIENT);
    expect(await listRecordings(NOTE)).toMatchObject([{ state: 'saved' }]);
});

it('says where a saved recording is silent', async () => {
    await act(() => startRecording(NOTE));
    sound.recorder.runUnseen(65.5);
    sound.isSilenced = true;
    sound.recorder.runUnseen(120.2);
    sound.recorder.pause();
    await act(finishRecording);
    expect(screen.getByText(/no sound for 2:\d\d in all, first at 1:\d\d/)).toBeOnTheScreen();
});

it.each([32, 33])('records on API %i with notifications refused', async (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    sound.notificationsAllowed = false;
    await act(() => startRecording(NOTE));
    expect(sound.recorder.isRecording).toBe(true);
    const goesOnLocked = Platform.OS === 'ios' || version < 33;
    expect(sound.mode.allowsBackgroundRecording).toBe(goesOnLocked);
    expect(useNotice.getState().notice).toBe(goesOnLocked ? null : 'foregroundOnly');
});
