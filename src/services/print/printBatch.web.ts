// On the web expo-print only opens the print dialog, so pdf-lib lays out the same sheets.
import { PDFDocument } from '@cantoo/pdf-lib';
import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import { JPEG_QUALITY, SHEET, SQUARE, type PrintBatch } from './types';

/** The browser's encoder is several times as fast as CanvasKit's. */
function encodeJpeg(image: SkImage): Promise<Blob> {
    const size = { width: image.width(), height: image.height() };
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const pixels = image.readPixels(0, 0, { ...size, ...format }) as Uint8Array<ArrayBuffer>;
    const canvas = new OffscreenCanvas(size.width, size.height);
    canvas
        .getContext('2d', { alpha: false, willReadFrequently: true })!
        .putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), size.width), 0, 0);
    const jpeg = canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY / 100 });
    // Frees the pixels now, not at the next garbage collection.
    canvas.width = 0;
    return jpeg;
}

export function startBatch(): PrintBatch {
    const jpegs: Promise<Blob>[] = [];
    return {
        add: (image) => jpegs.push(encodeJpeg(image)),
        async print() {
            const pdf = await PDFDocument.create();
            const square = { x: 0, y: SHEET.height - SQUARE, width: SQUARE, height: SQUARE };
            for (const jpeg of await Promise.all(jpegs)) {
                const image = await pdf.embedJpg(await jpeg.arrayBuffer());
                pdf.addPage([SHEET.width, SHEET.height]).drawImage(image, square);
            }
            await pdf.flush();
            return pdf;
        },
    };
}
