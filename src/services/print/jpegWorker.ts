import { answerCalls } from '../workerCalls.web';
import { JPEG_QUALITY } from './types';

/** Opaque RGBA pixels. */
export interface JpegRequest {
    readonly bytes: Uint8Array<ArrayBuffer>;
    readonly width: number;
    readonly height: number;
}

/** `bytes` is the request's own, handed back for the next page. */
export interface JpegReply {
    readonly bytes: Uint8Array<ArrayBuffer>;
    readonly jpeg: ArrayBuffer;
}

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
/** The worker outlives an export, and its bitmap should not. */
const BITMAP_KEPT_MS = 10_000;
let release: ReturnType<typeof setTimeout> | undefined;

answerCalls<JpegRequest, JpegReply>(async ({ bytes, width, height }) => {
    clearTimeout(release);
    // Setting a size, even the same one, makes a new bitmap.
    if (canvas.width !== width || canvas.height !== height)
        Object.assign(canvas, { width, height });
    const pixels = new Uint8ClampedArray(bytes.buffer, 0, width * height * 4);
    context.putImageData(new ImageData(pixels, width), 0, 0);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY / 100 });
    release = setTimeout(() => Object.assign(canvas, { width: 1, height: 1 }), BITMAP_KEPT_MS);
    return { bytes, jpeg: await jpeg.arrayBuffer() };
});
