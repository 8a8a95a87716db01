import './importMeta';
import { JPEG_QUALITY } from '../engine/draw';
import { serveRequests, type Encode } from '../engine/Engine';
import type { Request } from '../protocol';

// The engine's entry on web. The worker's name is the address of PDFium's wasm.

const encode: Encode = async ({ rgba, width, height }, type) => {
    const canvas = new OffscreenCanvas(width, height);
    canvas
        .getContext('2d', { willReadFrequently: true })!
        .putImageData(new ImageData(rgba, width, height), 0, 0);
    const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
    return new Uint8Array(await blob.arrayBuffer());
};

const wasm = fetch(self.name).then((response) => response.arrayBuffer());
const answer = serveRequests(wasm, encode);

self.onmessage = async ({ data }: MessageEvent<Request>) => self.postMessage(await answer(data));
