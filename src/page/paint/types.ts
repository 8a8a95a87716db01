import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

export interface Polygon {
    fill(canvas: SkCanvas, paint: SkPaint): void;
    dispose(): void;
}

/** Transparent pixels in main memory, so that their image can cross to the UI runtime. */
export interface Bitmap {
    readonly canvas: SkCanvas;
    snapshot(): SkImage;
    dispose(): void;
}
