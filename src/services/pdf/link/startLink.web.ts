import type { Link, Reply } from '../protocol';

export function startLink(): Link {
    // Resolved here, since the worker would take a relative address from its own folder.
    const wasm = new URL(require('@embedpdf/pdfium/pdfium.wasm'), document.baseURI);
    const worker = new Worker(new URL('./worker', window.location.href), { name: wasm.href });
    return {
        send: (request) =>
            new Promise((resolve) => {
                worker.onmessage = ({ data }: MessageEvent<Reply>) => resolve(data);
                worker.onerror = () => resolve({ type: 'crashed' });
                worker.postMessage(request);
            }),
        stop: () => worker.terminate(),
    };
}
