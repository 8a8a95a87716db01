import { createDecipheriv, createHash, randomFillSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { childPath, newTempFolder, openFile, readFile } from '@/services/files';
import { openSealed, writeSealed } from '.';

const SEGMENT = 2 ** 19;
const noise = randomFillSync(new Uint8Array(8 * SEGMENT + 5));
const same = (a, b) => Buffer.compare(a, b) === 0;

async function seal(plain) {
    const path = childPath(newTempFolder(), 'sealed');
    const piece = 300_001;
    await writeSealed(path, 7, async (append) => {
        for (let at = 0; at < plain.length; at += piece)
            await append(plain.subarray(at, at + piece));
    });
    return path;
}

test.each([1, SEGMENT, SEGMENT + 1, noise.length])(
    'any range of %i sealed bytes reads back',
    async (size) => {
        const plain = noise.subarray(0, size);
        const { format, contents } = await openSealed(await openFile(await seal(plain)));
        const source = contents();
        expect([format, source.size]).toEqual([7, size]);
        const ranges = fc.sample(fc.tuple(fc.nat(size), fc.nat(size)), { seed: 3, numRuns: 5 });
        for (const [start, length] of [[0, size + 1], [SEGMENT - 1, 2], ...ranges]) {
            expect(
                same(await source.read(start, length), plain.subarray(start, start + length)),
            ).toBe(true);
        }
    },
);

test('a file opens by the steps of docs/formats.md, and repeats no nonce', async () => {
    const [secret] = readFileSync(`${__dirname}/sealedFile.ts`, 'utf8').match(/[0-9a-f]{64}/);
    const plain = noise.subarray(0, SEGMENT + 9);
    const file = Buffer.from(await readFile(await seal(plain)));
    const header = file.subarray(0, 28);
    const key = createHash('sha256').update(secret).update(header).digest();
    const segments = [
        file.subarray(28, 56),
        file.subarray(56, 84 + SEGMENT),
        file.subarray(84 + SEGMENT),
    ];

    const pieces = segments.map((segment, index) => {
        const decipher = createDecipheriv('aes-256-gcm', key, segment.subarray(0, 12));
        decipher.setAAD(Buffer.concat([header, Buffer.of(0, 0, 0, index, Number(index === 2))]));
        decipher.setAuthTag(segment.subarray(-16));
        return Buffer.concat([decipher.update(segment.subarray(12, -16)), decipher.final()]);
    });

    expect(header.toString('latin1', 0, 12)).toBe('STUDYNBK\0\0\0\x07');
    expect(same(Buffer.concat(pieces), plain)).toBe(true);
    expect(new Set(segments.map((segment) => segment.toString('hex', 0, 12))).size).toBe(3);
});
