import type { Link, Reply } from '../protocol';

export function startLink(): Link {
    const worker = new Worker(new URL('./worker', window.location.href));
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
