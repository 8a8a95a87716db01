import { ColorType, type SkImage } from '@shopify/react-native-skia';
import { JPEG_QUALITY } from './types';

const SCRIPT = `
onmessage = ({ data: { pixels, width, height } }) => {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width), 0, 0);
    canvas
        .convertToBlob({ type: 'image/jpeg', quality: ${JPEG_QUALITY / 100} })
        .then((jpeg) => jpeg.arrayBuffer())
        .then((bytes) => postMessage(bytes, [bytes]), reportError);
};`;

/**
 * Copies an opaque image's pixels at once, and encodes them with the browser's encoder in a worker,
 * while the next page is drawn. Ending the worker frees the pixels without waiting for a collection.
 */
export function encodeJpeg(image: SkImage): Promise<ArrayBuffer> {
    // In the image's own alpha type, the pixels are copied and not converted.
    const info = { ...image.getImageInfo(), colorType: ColorType.RGBA_8888 };
    const pixels = image.readPixels(0, 0, info)!.buffer;
    const worker = new Worker(`data:text/javascript,${encodeURIComponent(SCRIPT)}`);
    return new Promise<ArrayBuffer>((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = ({ message }) => reject(new Error(message));
        worker.postMessage({ pixels, width: info.width, height: info.height }, [pixels]);
    }).finally(() => worker.terminate());
}
