import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';
import { focusSessionsSince } from '@/services/database/focusSessions';
import { loadSettings } from '@/services/database/settings';
import { disk, freshLibrary } from '@test/database';
import { endBlock, focusBlock, pauseBlock, resumeBlock, startBlock } from '../stores/focusBlock';
import { FocusHost } from './FocusHost';

const START = Date.parse('2026-03-04T12:00:00Z');
const MINUTE = 60_000;

const pass = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE));
const toasts = () => Toast.show.mock.calls.map(([toast]) => toast.text1);
const saved = () => focusSessionsSince(0);

beforeEach(async () => {
    await freshLibrary();
    jest.useFakeTimers({ now: START });
    jest.spyOn(Toast, 'show').mockClear();
    AppState.currentState = 'active';
    await startBlock(5);
});
afterEach(() => jest.useRealTimers());

test('a block ends after its time, not counting pauses, and is announced once', async () => {
    render(<FocusHost />);
    await pass(2);
    await act(() => pauseBlock(focusBlock.get()));
    await pass(30);
    await act(() => resumeBlock(focusBlock.get()));
    await pass(2.9);
    expect(await saved()).toEqual([]);
    await pass(1);
    expect(await saved()).toMatchObject([
        { plannedMin: 5, actualSec: 300, completed: true, endedAt: START + 35 * MINUTE },
    ]);
    expect(toasts()).toEqual(['Focus block complete: 5 min. Take a break.']);
    expect(focusBlock.get()).toBeNull();
});

test('one that ends behind a locked screen is announced on return, with its true end', async () => {
    render(<FocusHost />);
    AppState.currentState = 'background';
    await pass(8);
    expect(toasts()).toEqual([]);
    AppState.currentState = 'active';
    await pass(0.1);
    expect(await saved()).toMatchObject([{ actualSec: 300, endedAt: START + 5 * MINUTE }]);
    expect(toasts()).toHaveLength(1);
});

test('a stopped block is saved as not completed', async () => {
    await pass(1.5);
    await endBlock(focusBlock.get());
    expect(await saved()).toMatchObject([{ actualSec: 90, completed: false }]);
});

test.each(['INSERT INTO focus', 'REPLACE INTO settings'])(
    'a failure at %s is shown, and the next launch leaves one session',
    async (failing) => {
        disk.onStatement = (statement) => {
            if (statement.includes(failing)) throw new Error('disk full');
        };
        const app = render(<FocusHost />);
        await pass(6);
        expect(toasts()).toEqual([expect.stringContaining('wasn’t saved')]);
        app.unmount();

        disk.onStatement = () => {};
        await loadSettings();
        render(<FocusHost />);
        await pass(0.1);
        expect(await saved()).toMatchObject([{ completed: true, endedAt: START + 5 * MINUTE }]);
    },
);
