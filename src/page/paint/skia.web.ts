import { JsiSkImage, type SkCanvas } from '@shopify/react-native-skia';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { JsiSkPaint } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkPaint';
import type { Canvas, PathBuilder } from 'canvaskit-wasm';
import type { Bitmap, Polygon } from './types';

// Straight to CanvasKit: the library's wrappers copy each point three times, and its surfaces are
// unpremultiplied, which keeps Skia off its fast paths.

export function wrapCanvas(canvas: Canvas): SkCanvas {
    return new JsiSkCanvas(CanvasKit, canvas);
}

let builder: PathBuilder | undefined;

export function makePolygon(coordinates: readonly number[]): Polygon {
    builder ??= new CanvasKit.PathBuilder();
    builder.addPolygon(coordinates as number[], true);
    const path = builder.detach();
    return {
        fill: (canvas, paint) =>
            JsiSkCanvas.fromValue<Canvas>(canvas as JsiSkCanvas).drawPath(
                path,
                JsiSkPaint.fromValue(paint),
            ),
        dispose: () => path.delete(),
    };
}

export function makeBitmap(width: number, height: number): Bitmap {
    const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
    pixels.toTypedArray().fill(0);
    const { ColorType, AlphaType, ColorSpace } = CanvasKit;
    const format = {
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Premul,
        colorSpace: ColorSpace.SRGB,
    };
    const surface = CanvasKit.MakeRasterDirectSurface(
        { width, height, ...format },
        pixels,
        width * 4,
    )!;
    return {
        canvas: wrapCanvas(surface.getCanvas()),
        snapshot: () => new JsiSkImage(CanvasKit, surface.makeImageSnapshot()),
        dispose: () => {
            surface.delete();
            CanvasKit.Free(pixels);
        },
    };
}
