// The phone's PDF path with no phone: the page that Expo embeds in the app, loaded from file://
// in Chromium, and the app's own rasteriser and bridge, run here in Node.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { FONT_URLS } from '../../test/pdf/fontFiles';
import * as base64 from '../../test/standIns/react-native-quick-base64';

const FOLDER = resolve('dist-engine');

const NATIVE_MODULES = {
    'react-native-quick-base64': base64,
    'expo-localization': { getLocales: () => [{ languageCode: 'en' }] },
};

function loadAppSide() {
    for (const [name, exports] of Object.entries(NATIVE_MODULES)) {
        require.cache[require.resolve(name)] = { exports, loaded: true };
    }
    return {
        ...require('../../src/services/pdf/Rasteriser'),
        ...require('../../src/services/pdf/link/BridgeLink'),
    };
}

/** Bundles the engine's page as a release build for Android does, and gives its address. */
export function embedEnginePage() {
    rmSync(FOLDER, { recursive: true, force: true });
    const options = {
        platform: 'android',
        dev: 'false',
        'entry-file': 'src/services/pdf/link/EnginePage.tsx',
        'bundle-output': join(FOLDER, 'native.js'),
        'assets-dest': FOLDER,
    };
    const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export:embed', ...flags], {
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const pages = join(FOLDER, 'www.bundle');
    const html = readdirSync(pages).find((name) => name.endsWith('.html'));
    return pathToFileURL(join(pages, html)).href;
}

/** What @expo/dom-webview gives its page. */
const BRIDGE_SCRIPT = `window.ReactNativeWebView = {
    postMessage: (text) => toApp(text),
    injectedObjectJson: () =>
        JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names: ['exchange'], props: {} } }),
}`;

/** A rasteriser for `files`, which are buffers by path, and a record of its web views' traffic. */
export function phoneRasteriser(browser, address, files) {
    const { Rasteriser, BridgeLink } = loadAppSide();
    const bridge = {
        bytes: 0,
        longestMessage: 0,
        views: [],
        requested: [],
        /** Sees each request on its way, and drops it by answering true. */
        intercept: async (_request, _view) => false,
    };
    const count = (text) => {
        bridge.bytes += text.length;
        bridge.longestMessage = Math.max(bridge.longestMessage, text.length);
    };

    async function openView(link) {
        const view = await browser.newPage();
        bridge.views.push(view);
        view.on('request', (request) => bridge.requested.push(request.url()));
        view.on('crash', link.lose);
        await view.exposeFunction('toApp', async (text) => {
            const { type, data } = JSON.parse(text);
            if (type !== '$$native_action') return;
            bridge.bytes += text.length;
            const result = await link.exchange(...data.args);
            if (await bridge.intercept(JSON.parse(result), view)) return;
            const detail = { type: '$$native_action_result', data: { ...data, args: [], result } };
            const script = `dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail })}))`;
            count(script);
            // As with injectJavaScript, a script for a view that has gone is lost.
            await view.evaluate(script).catch(() => undefined);
        });
        await view.addInitScript(BRIDGE_SCRIPT);
        await view.goto(address);
        return view;
    }

    const startLink = () => {
        const link = new BridgeLink(async () => (await opening).close());
        const opening = openView(link);
        return link;
    };
    const rasteriser = new Rasteriser(startLink, {
        open: async (path) => ({
            size: files[path].length,
            read: async (start, length) =>
                new Uint8Array(files[path].subarray(start, start + length)),
        }),
        font: async (font) => new Uint8Array(readFileSync(new URL(FONT_URLS[font]))),
    });
    const run = (path, job) => rasteriser.run(path, job, { urgency: 'now' });

    return {
        bridge,
        measure: (path) => run(path, { kind: 'measure', pageLimit: 5000 }),
        /** A PNG or JPEG of an A4 page. */
        async draw(path, pageNumber, scale = 1) {
            const size = { width: Math.ceil(595 * scale), height: Math.ceil(842 * scale) };
            const crop = { left: 0, top: 0, right: size.width, bottom: size.height };
            return Buffer.from(await run(path, { kind: 'draw', pageNumber, size, crop }));
        },
        close: () => Promise.all(bridge.views.map((view) => view.close())),
    };
}
