import {
    becomePro,
    button,
    expect,
    openApp,
    press,
    row,
    startWriting,
    stored,
    test,
} from './support';
import { LAUNCH_OPTIONS } from './support/host';
import {
    heardAt,
    heardNow,
    playbackStart,
    pressOnRecorder,
    recordedSeconds,
    recordUntil,
    risingTone,
    storedSeconds,
    watchMicrophone,
    watchPlayer,
} from './support/lecture';
import { Glass, line, PEN } from './support/pen';

const microphone = `--use-file-for-fake-audio-capture=${risingTone()}`;
test.use({ launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, microphone] } });

// Well beyond the slack below, so that a pause that is counted fails the check.
const PAUSE_SECONDS = 4;
const SLACK_SECONDS = 1.5;

const word = (y) => line({ x: 300, y }, { x: 500, y });
const on = (y) => ({ x: 400, y });
const strokes = (page) => stored(page, 'SELECT * FROM strokes ORDER BY created_at');

test('check 7: tapping a word written at 0:20 plays from there', async ({ page, context }) => {
    await startWriting(page);
    const glass = await Glass.of(page);
    await glass.draw(word(100));

    await test.step('Record needs Pro and the microphone', async () => {
        await press(page, 'Record');
        await press(page, 'Buy');
        await expect(page.getByText('Recording a lecture needs the microphone')).toBeVisible();
        await context.grantPermissions(['microphone']);
        await watchMicrophone(page);
        await press(page, 'Record');
    });

    await test.step('it goes on outside the note, and pauses', async () => {
        await recordUntil(page, 1);
        await press(page, 'Back');
        await recordUntil(page, 4);
        await pressOnRecorder(page, 'Pause recording', { inNote: false });
        await expect(button(page, 'Resume recording')).toBeVisible();
        const pausedAt = await heardNow(page);
        await row(page, 'Untitled').click();
        // The recorder's nodes must outlive a collection while they are idle.
        await page.requestGC();
        await expect.poll(() => heardNow(page)).toBeGreaterThan(pausedAt + PAUSE_SECONDS);
        await pressOnRecorder(page, 'Resume recording', { inNote: true });
    });

    await recordUntil(page, 20);
    const toneBefore = await heardNow(page);
    await glass.draw(word(200));
    const toneAfter = await heardNow(page);
    await recordUntil(page, (await recordedSeconds(page)) + 3);
    await press(page, 'Stop recording');
    await expect(button(page, 'Play')).toBeVisible();

    await watchPlayer(page);
    await glass.tap(on(100), PEN);
    await glass.tap(on(200), PEN);
    const start = await playbackStart(page, 1);
    expect(start).toBeGreaterThan(20 - SLACK_SECONDS);
    await expect(page.getByTestId('playback-time')).toHaveText(/^0:[2-5]\d$/);

    await test.step('what plays is what the microphone heard as the word was written', async () => {
        await expect.poll(async () => (await strokes(page)).length).toBe(2);
        const [before, during] = await strokes(page);
        expect(before.audio_offset_ms).toBeNull();
        expect(during.audio_offset_ms / 1000).toBeCloseTo(start, 1);
        const played = await heardAt(page, start);
        expect(played).toBeGreaterThan(toneBefore - SLACK_SECONDS);
        expect(played).toBeLessThan(toneAfter + SLACK_SECONDS);
    });

    await test.step('a finger plays too, and no tap leaves a dot', async () => {
        await glass.tap(on(200));
        expect(await playbackStart(page, 2)).toBeCloseTo(start, 1);
        await press(page, 'Keep writing');
        await expect(button(page, 'Keep writing')).toBeHidden();
        await glass.draw(word(300));
        await expect.poll(async () => (await strokes(page)).length).toBe(3);
        expect(await page.evaluate(() => window.audio.paused)).toBe(true);
    });
});

test('a recording that a closed tab cuts off can be sought, played and deleted', async ({
    page,
    context,
}) => {
    await context.grantPermissions(['microphone']);
    await becomePro(page);
    await startWriting(page);
    await press(page, 'Record');
    await recordUntil(page, 1);
    await (await Glass.of(page)).draw(word(100));
    await recordUntil(page, 4);
    await expect.poll(() => storedSeconds(page)).toBeGreaterThanOrEqual(4);
    await expect.poll(() => strokes(page)).toMatchObject([{ recording_id: expect.any(String) }]);

    await openApp(page);
    await expect(page.getByText('A recording was cut off')).toBeVisible();
    await press(page, 'Dismiss');
    await row(page, 'Untitled').first().click();
    await press(page, 'Listen');
    await watchPlayer(page);
    // The slider ignores clicks until it has measured itself.
    await expect(async () => {
        await page.getByRole('slider', { name: 'Position in the recording' }).click();
        await expect(page.getByTestId('playback-time')).not.toHaveText('0:00', { timeout: 500 });
    }).toPass();
    await press(page, 'Play');

    const [{ duration_ms: durationMs }] = await stored(page, 'SELECT * FROM recordings');
    expect(durationMs).toBeGreaterThanOrEqual(3000);
    expect((await playbackStart(page, 1)) / (durationMs / 1000)).toBeCloseTo(0.5, 1);

    await press(page, 'Recordings');
    await press(page, 'Delete recording 1');
    await press(page, 'Delete');
    await expect(button(page, 'Listen')).toBeHidden();
    expect(await strokes(page)).toMatchObject([{ recording_id: null, audio_offset_ms: null }]);
});
