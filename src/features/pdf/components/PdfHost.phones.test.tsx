import { ThemeProvider } from '@shopify/restyle';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startLink } from '@/services/pdf/link/startLink';
import { lookOf } from '@/theme/look';
import { viewOriginal } from './OriginalViewer';
import { PdfHost } from './PdfHost';

const injectJavaScript = jest.fn();
jest.mock('@expo/dom-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));

const webView = () => screen.UNSAFE_queryByType('WebView');
const viewer = () => screen.UNSAFE_queryByType('Pdf');
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Calls the app as the page does. */
async function exchange(reply) {
    const message = {
        type: '$$native_action',
        data: { uid: 'a', actionId: 'exchange', args: [reply] },
    };
    webView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });
    await pass(0);
}

beforeEach(() => {
    jest.useFakeTimers();
    render(
        <ThemeProvider theme={lookOf('light')}>
            <PdfHost />
        </ThemeProvider>,
        { createNodeMock: () => ({ injectJavaScript }) },
    );
});
afterEach(() => jest.useRealTimers());

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'the web view exists only while linked, carries requests and replies, and reports %s',
    async (death) => {
        expect(webView()).toBeNull();
        const link = startLink();
        const greeted = link.send({ type: 'greeting' });
        await pass(1000);
        await exchange(null);
        expect(injectJavaScript).toHaveBeenLastCalledWith(expect.stringContaining('greeting'));
        await exchange('{"type":"done","output":{"base64":"AQID"}}');
        expect(await greeted).toEqual({ type: 'done', output: Uint8Array.of(1, 2, 3) });

        const unanswered = link.send({ type: 'greeting' });
        webView().props[death]();
        expect(await unanswered).toEqual({ type: 'crashed' });
        act(link.stop);
        expect(webView()).toBeNull();
    },
);

test('the original opens at its page in the system’s viewer, which a swipe does not reload', () => {
    act(() => viewOriginal({ fileName: 'Cells.pdf', filePath: 'pdfs/a.pdf', pageCount: 9 }, 4));
    expect(viewer().props).toMatchObject({
        source: { uri: expect.stringMatching(/^file:.*\/media\/pdfs\/a\.pdf$/) },
        page: 4,
    });

    act(() => viewer().props.onPageChanged(5));
    expect(screen.getByText('5 of 9')).toBeTruthy();
    expect(viewer().props.page).toBe(4);

    fireEvent.press(screen.getByRole('button', { name: 'Next page' }));
    expect(viewer().props.page).toBe(6);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(viewer()).toBeNull();
});
