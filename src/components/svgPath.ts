import type { Point } from '@/page/model/geometry';

/** Polylines as the `d` of an SVG path. */
export function svgPath(polylines: readonly (readonly Point[])[]): string {
    const place = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
    return polylines.map((points) => `M${points.map(place).join('L')}`).join('');
}
