import fc from 'fast-check';
import { cachePath, fileSize, readFile, writeFile } from '@/services/files';
import { adtsFrame, FRAME_MS } from '@test/lecture/adts';
import { readMp4 } from '@test/lecture/readMp4';
import { opusFrame } from './framings';
import { remux } from './remux';

const STREAM = cachePath('stream');
const TARGET = cachePath('target');

/** Payloads of many lengths that tell their index, and are full of what looks like a header. */
const payloads = (count) =>
    Array.from({ length: count }, (_, i) =>
        Buffer.alloc(90 + ((i * 37) % 400), Buffer.from([0xff, 0xf1, 0x4f, i >> 8, i])),
    );

const hex = (frames) => frames.map((frame) => frame.toString('hex')).join();

async function remuxed(stream) {
    await writeFile(STREAM, stream);
    const durationMs = await remux(STREAM, TARGET);
    return { durationMs, ...(await readMp4(await readFile(TARGET))) };
}

describe.each([
    ['AAC', adtsFrame, FRAME_MS, { codec: 'mp4a.40.2', sampleRate: 44100, numberOfChannels: 1 }],
    ['Opus', opusFrame, 20, { codec: 'opus', sampleRate: 48000, numberOfChannels: 1 }],
])('a stream of %s', (_, frame, frameMs, config) => {
    it('becomes an MP4 file in which each moment leads to its frame', async () => {
        const sent = payloads(2500);
        const file = await remuxed(Buffer.concat(sent.map(frame)));

        expect(file.config).toMatchObject(config);
        expect(hex(file.frames)).toBe(hex(sent));
        expect(file.durationMs).toBe(Math.round(2500 * frameMs));
        expect(file.seconds).toBeCloseTo(2.5 * frameMs, 2);
        for (const seconds of [0.001, 20.001, 49.001]) {
            expect(await file.frameAt(seconds)).toEqual(
                sent[Math.floor((seconds * 1000) / frameMs)],
            );
        }
    });

    it('keeps every whole frame, wherever it is cut', async () => {
        const sent = payloads(12);
        const frames = sent.map(frame);
        const stream = Buffer.concat(frames);
        const ends = frames.map((_, i) => Buffer.concat(frames.slice(0, i + 1)).length);
        const anywhere = fc.integer({ min: ends[0], max: stream.length });
        const inHeader = fc.integer({ min: ends[3] - 1, max: ends[3] + 8 });
        await fc.assert(
            fc.asyncProperty(fc.oneof(anywhere, inHeader), async (cut) => {
                const file = await remuxed(stream.subarray(0, cut));
                expect(hex(file.frames)).toBe(hex(sent.filter((_, i) => ends[i] <= cut)));
            }),
            { seed: 7, numRuns: 50 },
        );
    });

    it('reads on past a run of zeros', async () => {
        const sent = payloads(2);
        const stream = [frame(sent[0]), Buffer.alloc(4096), frame(sent[1]), Buffer.alloc(4096)];
        expect((await remuxed(Buffer.concat(stream))).frames).toEqual(sent);
    });

    it('gives no file when no frame is whole', async () => {
        await writeFile(STREAM, frame(payloads(1)[0]).subarray(0, 20));
        expect(await remux(STREAM, cachePath('none'))).toBe(0);
        expect(await fileSize(cachePath('none'))).toBeNull();
    });
});
