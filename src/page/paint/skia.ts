import { Skia, type SkPoint } from '@shopify/react-native-skia';
import type { Bitmap, Polygon } from './types';

export function makePolygon(coordinates: readonly number[]): Polygon {
    'worklet';
    const corners: SkPoint[] = [];
    for (let i = 0; i < coordinates.length; i += 2) {
        corners.push({ x: coordinates[i]!, y: coordinates[i + 1]! });
    }
    const path = Skia.Path.Polygon(corners, true);
    return { fill: (canvas, paint) => canvas.drawPath(path, paint), dispose: () => path.dispose() };
}

export function makeBitmap(width: number, height: number): Bitmap {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error('There is not enough memory to draw the page');
    return {
        canvas: surface.getCanvas(),
        snapshot: () => surface.makeImageSnapshot(),
        dispose: () => surface.dispose(),
    };
}
