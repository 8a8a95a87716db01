import fc from 'fast-check';
import { packPoints, unpackPoints } from './points';

test('points take at most 8 bytes each and stay true to 0.05 pt, on a page 36,000 pt long', () => {
    const coordinate = fc.double({ min: 0, max: 36_000, noNaN: true });
    const sample = fc.tuple(coordinate, coordinate, fc.double({ min: 0, max: 1, noNaN: true }));
    fc.assert(
        fc.property(fc.array(sample, { minLength: 1 }), (samples) => {
            const bytes = packPoints(samples.flat());
            const points = unpackPoints(bytes);
            expect(bytes.length).toBeLessThanOrEqual(8 * samples.length);
            samples.forEach(([x, y, pressure], i) => {
                expect(Math.hypot(points[3 * i] - x, points[3 * i + 1] - y)).toBeLessThan(0.05);
                expect(points[3 * i + 2]).toBeCloseTo(pressure, 2);
            });
        }),
        { seed: 1 },
    );
});

test('bytes that are cut short or empty are not points', () => {
    expect(unpackPoints(packPoints([100, 200, 0.5]).slice(0, -1))).toBeNull();
    expect(unpackPoints(new Uint8Array())).toBeNull();
});
