import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { button, press } from './app';

const RATE = 16_000;
const START_HZ = 300;
const HZ_PER_SECOND = 40;

/** A WAV file for the fake microphone. Its pitch rises steadily, and so tells the time. */
export function risingTone(seconds = 130) {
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

/** The second of the rising tone that samples hold. The middle period ignores a busy machine's gaps. */
function toneSecond({ samples, rate }) {
    const rises = samples.flatMap((value, i) =>
        value > 0 && samples[i - 1] < 0 ? [i - value / (value - samples[i - 1])] : [],
    );
    const periods = rises.slice(1).map((rise, i) => rise - rises[i]);
    const period = periods.sort((a, b) => a - b)[periods.length >> 1];
    return (rate / period - START_HZ) / HZ_PER_SECOND;
}

/** Listens in on the microphone that the app opens next. */
export function watchMicrophone(page) {
    return page.evaluate(() => {
        const { getUserMedia } = MediaDevices.prototype;
        MediaDevices.prototype.getUserMedia = async function (wanted) {
            const stream = await getUserMedia.call(this, wanted);
            const context = new AudioContext({ latencyHint: 'playback' });
            const analyser = new AnalyserNode(context, { fftSize: 16_384 });
            const source = context.createMediaStreamSource(stream);
            source.connect(analyser);
            window.ear = { analyser, source };
            return stream;
        };
    });
}

/** The second of the tone that the microphone is giving now. */
export async function heardNow(page) {
    for (;;) {
        const second = toneSecond(
            await page.evaluate(() => {
                const { analyser } = window.ear;
                const samples = new Float32Array(analyser.fftSize);
                analyser.getFloatTimeDomainData(samples);
                return { samples: [...samples], rate: analyser.context.sampleRate };
            }),
        );
        if (!Number.isNaN(second)) return second;
    }
}

/** The second of the tone that the playing file holds at this second of its own. */
export async function heardAt(page, second) {
    const sound = await page.evaluate(async (at) => {
        const rate = 48_000;
        const file = await (await fetch(window.audio.src)).arrayBuffer();
        const decoded = await new OfflineAudioContext(1, 1, rate).decodeAudioData(file);
        const samples = decoded.getChannelData(0).subarray(at * rate, (at + 0.5) * rate);
        return { samples: [...samples], rate };
    }, second);
    return toneSecond(sound);
}

/** What the recorder's clock shows. While a screen changes there can be two clocks, or none. */
export async function recordedSeconds(page) {
    const [minutes, rest] = (await page.getByTestId('recorded-time').last().innerText()).split(':');
    return minutes * 60 + Number(rest);
}

/** Waits until the recorder's clock shows at least `seconds`. */
export async function recordUntil(page, seconds) {
    await expect
        .poll(() => recordedSeconds(page), { intervals: [100], timeout: 60_000 })
        .toBeGreaterThanOrEqual(seconds);
}

/** Presses one of the recorder's buttons, once its bar has settled on the screen in front. */
export async function pressOnRecorder(page, name, { inNote }) {
    await expect(page.getByTestId('page-canvas')).toHaveCount(Number(inNote));
    await expect(button(page, name)).toHaveCount(1);
    await press(page, name);
}

/** How many whole seconds of the running recording are on the disk. */
export function storedSeconds(page) {
    return page.evaluate(async () => {
        const cache = await (await navigator.storage.getDirectory()).getDirectoryHandle('cache');
        const pieces = await Array.fromAsync((await cache.getDirectoryHandle('capture')).keys());
        // The last may still be open.
        return pieces.filter((name) => /^\d+$/.test(name)).length - 1;
    });
}
