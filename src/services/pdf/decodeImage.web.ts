import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

/** The browser decodes off the main thread, and several times as fast as CanvasKit. */
export async function decodeImage(encoded: Uint8Array): Promise<SkImage> {
    const bitmap = await createImageBitmap(new Blob([encoded as Uint8Array<ArrayBuffer>]));
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
    })!;
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
    const info = { width, height, alphaType: AlphaType.Opaque, colorType: ColorType.RGBA_8888 };
    return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4)!;
}
