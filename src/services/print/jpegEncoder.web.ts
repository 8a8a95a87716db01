import { JsiSkImage, type SkImage } from '@shopify/react-native-skia';
import type { Image } from 'canvaskit-wasm';
import { callsTo } from '../workerCalls.web';
import type { JpegReply, JpegRequest } from './jpegWorker';

/** Copies an opaque image's pixels at once. Call it again only when the last has settled. */
export type EncodeJpeg = (image: SkImage) => Promise<ArrayBuffer>;

const callEncoder = callsTo<JpegRequest, JpegReply>(
    () => new Worker(new URL('./jpegWorker', window.location.href)),
);

/** Into `spare` where it is large enough, since fresh memory costs more than the copy. */
function pixelsOf(image: Image, spare: Uint8Array<ArrayBuffer>): JpegRequest {
    // In the image's own format, the pixels are copied and not converted.
    const info = { ...image.getImageInfo(), colorSpace: CanvasKit.ColorSpace.SRGB };
    const { width, height } = info;
    const length = width * height * 4;
    const bytes = spare.length < length ? new Uint8Array(length) : spare;
    const inWasm = CanvasKit.Malloc(Uint8Array, length);
    try {
        bytes.set(image.readPixels(0, 0, info, inWasm)!);
    } finally {
        CanvasKit.Free(inWasm);
    }
    return { bytes, width, height };
}

/** The browser's encoder is three times as fast as CanvasKit's, and works off the main thread. */
export function jpegEncoder(): EncodeJpeg {
    let spare = new Uint8Array();
    return async (image) => {
        const pixels = pixelsOf(JsiSkImage.fromValue<Image>(image as JsiSkImage), spare);
        const { bytes, jpeg } = await callEncoder(pixels);
        spare = bytes;
        return jpeg;
    };
}
