// The phone's PDF service with the real PDFium, which runs here in place of in a web view.
// Import it before anything that imports '@/services/pdf'.
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { serveRequests } from '@/services/pdf/engine/Engine';
import { useBridge } from '@/services/pdf/link/startLink';
import { serveExchange } from '@/services/pdf/link/wire';

jest.mock('expo-asset', () => ({
    Asset: { fromModule: (localUri) => ({ downloadAsync: async () => ({ localUri }) }) },
}));
jest.mock('@/services/pdf/fontFiles', () => ({ FONT_FILES: require('./fontFiles').FONT_URLS }));

// A web view has the whole of TextDecoder, where Expo's reads only UTF-8.
Object.assign(globalThis, { TextDecoder });

const wasm = new Uint8Array(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'))).buffer;

async function encode({ width, height, rgba }) {
    const info = { width, height, alphaType: AlphaType.Opaque, colorType: ColorType.RGBA_8888 };
    const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(rgba), width * 4);
    const png = new Uint8Array(image.encodeToBytes());
    image.dispose();
    return png;
}

/** What a test can see of the web view, and do to it. */
export const webView = {
    starts: 0,
    requests: [],
    /** May answer a request in the engine's place. */
    intercept: (_request) => undefined,
    reset() {
        webView.requests = [];
        webView.intercept = () => undefined;
    },
    jobs: (kind) => webView.requests.filter(({ job }) => job?.kind === kind).map(({ job }) => job),
    fileBytesSent: () =>
        webView.requests
            .flatMap(({ pieces = [] }) => pieces)
            .reduce((sum, { bytes }) => sum + bytes.length, 0),
};

// One PDFium serves every start, since compiling it takes real time that a fake clock outruns.
let answer;
useBridge.subscribe(({ link }) => {
    if (!link) return;
    webView.starts++;
    answer ??= serveRequests(Promise.resolve(wasm), encode);
    void serveExchange(link.exchange, async (request) => {
        webView.requests.push(request);
        return webView.intercept(request) ?? answer(request);
    });
});
