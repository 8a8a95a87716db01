import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const RATE = 16_000;
const START_HZ = 300;
const HZ_PER_SECOND = 40;

/** A WAV file for the fake microphone. Its pitch rises steadily, and so tells the time. */
export function risingTone(seconds = 90) {
    const samples = Int16Array.from({ length: seconds * RATE }, (_, i) => {
        const t = i / RATE;
        return 8000 * Math.sin(2 * Math.PI * t * (START_HZ + (HZ_PER_SECOND * t) / 2));
    });
    const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
    const file = join(mkdtempSync(join(tmpdir(), 'lecture-')), 'tone.wav');
    const format = words(16, 0x1_0001, RATE, RATE * 2, 0x10_0002);
    const parts = ['RIFF', words(36 + samples.byteLength), 'WAVEfmt ', format];
    parts.push('data', words(samples.byteLength));
    writeFileSync(file, Buffer.concat([...parts, samples.buffer].map((part) => Buffer.from(part))));
    return file;
}

/** Notes where each playback starts, and what it plays. */
export function watchPlayer(page) {
    return page.evaluate(() => {
        const { play } = HTMLMediaElement.prototype;
        window.plays = [];
        HTMLMediaElement.prototype.play = function () {
            window.audio = this;
            window.plays.push(this.currentTime);
            return play.call(this);
        };
    });
}

/** Waits until playback number `count` is really moving, and gives the second it started at. */
export async function playbackStart(page, count) {
    await page.waitForFunction(
        (n) => window.plays.length === n && window.audio.currentTime > window.plays.at(-1) + 0.1,
        count,
    );
    return page.evaluate(() => window.plays.at(-1));
}

/** By its pitch, how long the microphone had been open when this second of the file was heard. */
export async function heardAt(page, second) {
    const hertz = await page.evaluate(async (at) => {
        const file = await (await fetch(window.audio.src)).arrayBuffer();
        const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(file);
        const samples = sound.getChannelData(0).subarray(at * 48_000, (at + 0.25) * 48_000);
        return 4 * samples.filter((value, i) => value > 0 && samples[i - 1] <= 0).length;
    }, second);
    return (hertz - START_HZ) / HZ_PER_SECOND;
}

/** Waits until the recorder's clock shows at least `seconds`. */
export async function recordUntil(page, seconds) {
    const shown = async () => {
        const [minutes, rest] = (await page.getByTestId('recorded-time').innerText()).split(':');
        return minutes * 60 + Number(rest);
    };
    await expect.poll(shown, { intervals: [100], timeout: 60_000 }).toBeGreaterThanOrEqual(seconds);
}
