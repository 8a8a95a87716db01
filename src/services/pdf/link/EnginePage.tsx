'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { JPEG_QUALITY } from '../engine/draw';
import { serveRequests, type Encode } from '../engine/Engine';
import { toByteArray } from './base64';
import { serveExchange, type Exchange } from './wire';

// The engine's entry on phones.

/** Done while bundling, by plugins/inlineFile.js, since a file:// page can't fetch. */
declare function inlineFileAsBase64(file: string): string;

// Not `toBlob`, which waits for idle time between frames that an unseen page doesn't have.
const encode: Encode = async ({ rgba, width, height }, type) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas
        .getContext('2d', { willReadFrequently: true })!
        .putImageData(new ImageData(rgba, width, height), 0, 0);
    const address = canvas.toDataURL(type, JPEG_QUALITY);
    // iOS limits the memory of all canvases, and collects them late.
    canvas.width = 0;
    return toByteArray(address.slice(address.indexOf(',') + 1));
};

export default function EnginePage({ exchange }: { exchange: Exchange; dom?: DOMProps }): null {
    const serve = useEffectEvent(() => {
        const wasm = toByteArray(inlineFileAsBase64('@embedpdf/pdfium/pdfium.wasm'));
        const answer = serveRequests(Promise.resolve(wasm.buffer as ArrayBuffer), encode);
        void serveExchange(exchange, answer);
    });
    useEffect(() => serve(), []);
    return null;
}
