import type { Point } from '../model/geometry';

// The extra hundredth keeps a line drawn at exactly 41° inside, whatever the rounding.
const SNAP_DEGREES = 4.01;

/** Turns the line about `from` onto a multiple of `stepDegrees`, if one is within 4°. */
export function snapToAngles(from: Point, to: Point, stepDegrees = 45): Point {
    'worklet';
    const degrees = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
    const nearest = Math.round(degrees / stepDegrees) * stepDegrees;
    if (Math.abs(degrees - nearest) > SNAP_DEGREES) return to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const radians = (nearest * Math.PI) / 180;
    return { x: from.x + length * Math.cos(radians), y: from.y + length * Math.sin(radians) };
}
