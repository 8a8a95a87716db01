import fc from 'fast-check';
import { cachePath, readFile, writeFile } from '@/services/files';
import { adtsFrame, adtsFrames, FRAME_MS, SILENCE, TONE } from '@test/lecture/adts';
import { limitWrites } from '@test/lecture/fullDisk';
import { readMp4 } from '@test/lecture/readMp4';
import { opusFrame } from './framings';
import { indexStream } from './indexStream';

const STREAM = cachePath('stream');

/** Payloads of many lengths that tell their index, and are full of what looks like a header. */
const payloads = (count) =>
    Array.from({ length: count }, (_, i) =>
        Buffer.alloc(90 + ((i * 37) % 400), Buffer.from([0xff, 0xf1, 0x4f, i >> 8, i])),
    );

const hex = (frames) => frames.map((frame) => frame.toString('hex')).join();

async function indexed(stream) {
    await writeFile(STREAM, stream);
    const sound = await indexStream(STREAM);
    return { sound, ...(await readMp4(await readFile(STREAM))) };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
    ['AAC', adtsFrame, FRAME_MS, { codec: 'mp4a.40.2', sampleRate: 44100, numberOfChannels: 1 }],
    ['Opus', opusFrame, 20, { codec: 'opus', sampleRate: 48000, numberOfChannels: 1 }],
])('a stream of %s', (_, frame, frameMs, config) => {
    const warmUp = frame(TONE);
    const streamOf = (sent) => Buffer.concat([warmUp, ...sent.map(frame)]);

    it('becomes an MP4 file in which each moment leads to its frame', async () => {
        const sent = payloads(2500);
        const file = await indexed(streamOf(sent));

        expect(file.config).toMatchObject(config);
        expect(hex(file.frames)).toBe(hex(sent));
        expect(file.sound.lengthMs).toBeCloseTo(2500 * frameMs);
        expect(file.seconds).toBeCloseTo(2.5 * frameMs, 2);
        for (const seconds of [0.001, 20.001, 49.001]) {
            expect(await file.frameAt(seconds)).toEqual(
                sent[Math.floor((seconds * 1000) / frameMs)],
            );
        }
    });

    it('keeps every whole frame, wherever it is cut', async () => {
        const sent = payloads(12);
        const stream = streamOf(sent);
        const ends = sent.map((_, i) => streamOf(sent.slice(0, i + 1)).length);
        const anywhere = fc.integer({ min: ends[0], max: stream.length });
        const inHeader = fc.integer({ min: ends[3] - 1, max: ends[3] + 8 });
        await fc.assert(
            fc.asyncProperty(fc.oneof(anywhere, inHeader), async (cut) => {
                const file = await indexed(stream.subarray(0, cut));
                expect(hex(file.frames)).toBe(hex(sent.filter((_, i) => ends[i] <= cut)));
            }),
            { seed: 7, numRuns: 50 },
        );
    });

    it('reads on past a run of zeros', async () => {
        const sent = payloads(2);
        const zeros = Buffer.alloc(4096);
        const stream = [warmUp, frame(sent[0]), zeros, frame(sent[1]), zeros];
        expect((await indexed(Buffer.concat(stream))).frames).toEqual(sent);
    });

    it('gives the same file when indexing is cut off, or done twice', async () => {
        // Sizes that put the first bytes of each kind of frame into the index.
        const sent = [0xff, 0xf1, 0x4f, 0x20].map((size) => Buffer.alloc(size, 1));
        const stream = streamOf([...sent, ...payloads(40)]).subarray(0, -30);
        const { frames } = await indexed(stream);
        const whole = Buffer.from(await readFile(STREAM));
        const grown = whole.length - stream.length;

        for (const kept of [0, 8, 9, 200, grown - 100, grown - 1, grown + 1]) {
            await writeFile(STREAM, stream);
            const cut = limitWrites(() => kept);
            await expect(indexStream(STREAM)).rejects.toThrow();
            cut.mockRestore();
            for (let run = 0; run < 2; run++) {
                const { lengthMs } = await indexStream(STREAM);
                expect(lengthMs).toBeCloseTo(frames.length * frameMs);
                expect(whole.equals(await readFile(STREAM))).toBe(true);
            }
        }
    });

    it('gives nothing when no frame is whole', async () => {
        await writeFile(STREAM, streamOf(payloads(1)).subarray(0, -1));
        expect(await indexStream(STREAM)).toBeNull();
    });
});

it.each([
    ['no bands', SILENCE],
    ['five bands of zeros, and padding', Buffer.from('01402280a37ff8852d2d2d', 'hex')],
    ['49 bands of zeros', Buffer.from('00c81883f2', 'hex')],
])('finds long stretches of frames with %s', async (_, silent) => {
    const lasting = (seconds, payload) =>
        adtsFrames(Math.round((seconds * 1000) / FRAME_MS), payload);
    const seconds = [10, 2, 10, 30, 5, 12];
    const parts = seconds.map((length, i) => lasting(length, i % 2 ? silent : TONE));
    const { silence } = (await indexed(Buffer.concat(parts))).sound;
    expect(silence.firstAtMs).toBeCloseTo(22_000, -2);
    expect(silence.totalMs).toBeCloseTo(42_000, -2);
});
