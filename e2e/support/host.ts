import { once } from 'node:events';
import { createServer } from 'node:http';
import serveFiles from 'serve-handler';
import { findChromium } from '../../scripts/programs';

export const WINDOW = { width: 1180, height: 820 };

export const LAUNCH_OPTIONS = {
    executablePath: findChromium(),
    args: [
        '--disable-background-networking',
        '--use-angle=swiftshader-webgl',
        '--enable-unsafe-swiftshader',
        '--use-fake-device-for-media-stream',
        '--js-flags=--expose-gc',
    ],
};

/** Serves a folder on a free port of this machine. */
export async function serve(folder = 'dist-e2e') {
    const server = createServer((request, response) =>
        serveFiles(request, response, { public: folder, etag: true }),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}/`,
        close() {
            server.closeAllConnections();
            server.close();
        },
    };
}
