/** A stroke's samples, flat: x, y and pressure (0 to 1) for each. */
export type Points = ArrayLike<number>;
export const STRIDE = 3;

// At 25 steps a point, a jump across 41,000 pt fits three bytes, so no sample takes over seven.
const STEPS_PER_POINT = 25;
const PRESSURE_STEPS = 255;

/** The coordinate as it will be stored, so that a live stroke doesn't shift when it is saved. */
export function storedCoordinate(value: number): number {
    'worklet';
    return Math.fround(Math.round(value * STEPS_PER_POINT) / STEPS_PER_POINT);
}

export function storedPressure(value: number): number {
    'worklet';
    return Math.fround(Math.round(value * PRESSURE_STEPS) / PRESSURE_STEPS);
}

/** Each sample is its x and y steps from the last, as zigzag varints, then a pressure byte. */
export function packPoints(points: Points): Uint8Array {
    const bytes: number[] = [];
    const last = [0, 0];
    for (let i = 0; i < points.length; i += STRIDE) {
        for (let axis = 0; axis < 2; axis++) {
            const steps = Math.round(points[i + axis]! * STEPS_PER_POINT);
            const delta = steps - last[axis]!;
            last[axis] = steps;
            let zigzag = (delta << 1) ^ (delta >> 31);
            for (; zigzag > 0x7f; zigzag >>>= 7) bytes.push((zigzag & 0x7f) | 0x80);
            bytes.push(zigzag);
        }
        bytes.push(Math.round(points[i + 2]! * PRESSURE_STEPS));
    }
    return Uint8Array.from(bytes);
}

/** Null when the bytes are not a whole number of samples. */
export function unpackPoints(bytes: Uint8Array): Float32Array | null {
    const { length } = bytes;
    // A sample takes at least STRIDE bytes, so there are never more values than bytes.
    const points = new Float32Array(length);
    let count = 0;
    let at = 0;
    let x = 0;
    let y = 0;

    const nextDelta = (): number => {
        let byte = bytes[at++]!;
        let zigzag = byte & 0x7f;
        for (let shift = 7; byte > 0x7f; shift += 7) {
            byte = bytes[at++]!;
            zigzag |= (byte & 0x7f) << shift;
        }
        return (zigzag >>> 1) ^ -(zigzag & 1);
    };

    while (at < length) {
        points[count++] = (x += nextDelta()) / STEPS_PER_POINT;
        points[count++] = (y += nextDelta()) / STEPS_PER_POINT;
        points[count++] = bytes[at++]! / PRESSURE_STEPS;
    }
    return at === length && count > 0 ? points.subarray(0, count) : null;
}
