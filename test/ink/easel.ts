import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { EMPTY_CONTENT } from '@/page/model/content';
import { boundsOfSize } from '@/page/model/geometry';
import { NoteDocument } from '@/page/model/NoteDocument';
import { paintPage } from '@/page/paint/painter';
import { makeBitmap } from '@/page/paint/skia';
import { PageEngine } from '@/page/stage/PageEngine';
import { createStage } from '@/page/stage/stage';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { Hand, PEN } from '../stylus/hand';
import { onUiRuntime } from '../worklets';

export const pen = (colourToken = 'ink-dark', width = 4) => ({ tool: 'pen', colourToken, width });
export const marker = (colourToken = 'highlight-yellow', width = 14) => ({
    tool: 'highlighter',
    colourToken,
    width,
});

export function pixelsOf(image, ratio) {
    const [width, height] = [image.width(), image.height()];
    const data = image.readPixels(0, 0, {
        width,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
    });
    image.dispose();
    const at = (x, y) => {
        const start = (Math.floor(y * ratio) * width + Math.floor(x * ratio)) * 4;
        return [...data.slice(start, start + 3)];
    };
    return { data, at };
}

/** A PDF whose pages are all one colour. */
export function printOf(colour) {
    return async (page) => {
        const bitmap = makeBitmap(1, 1);
        bitmap.canvas.clear(Skia.Color(colour));
        const image = bitmap.snapshot();
        bitmap.dispose();
        return { value: [{ image, bounds: boundsOfSize(page) }], release: () => image.dispose() };
    };
}

/**
 * The real engine and the stage's compiled worklets, each on a runtime of its own, drawing real
 * pixels. One screen unit is one point.
 */
export async function openEasel({
    theme = 'light',
    size = { width: 200, height: 100 },
    ratio = 1,
    print,
    pageCount = 1,
    paperStyle = 'blank',
} = {}) {
    const look = { palette: PAGE_PALETTES[theme], keepsPdfColours: false };
    const pdfPageRef = print ? { pdfId: 'pdf', pageNumber: 1 } : null;
    const pages = Array.from({ length: pageCount }, (_, index) => ({
        ...size,
        id: `page${index}`,
        noteId: 'note',
        index,
        paperStyle,
        pdfPageRef,
    }));
    const loaded = [];
    const document = new NoteDocument('note', pages, {
        loadPage: async (id) => (loaded.push(id), EMPTY_CONTENT),
        save() {},
    });
    const assets = { print };
    const screen = makeBitmap(size.width * ratio, size.height * ratio);
    screen.canvas.scale(ratio, ratio);

    let frames = [];
    let hold = null;
    const events = [];
    const problems = [];
    const setup = {
        palette: look.palette,
        rules: { sideButtonErase: true, fingerDraws: true },
        nib: pen(),
        ruler: false,
        toolReach: 0,
        eraserReach: 0,
    };
    const stage = onUiRuntime(createStage, {
        requestAnimationFrame: (draw) => frames.push(draw),
        setTimeout: (action) => (hold = action),
        clearTimeout: () => (hold = null),
    })(
        setup,
        (whole, _, paint) => paint(screen.canvas, boundsOfSize(whole)),
        (event) => {
            events.push(event.type);
            const copy = JSON.parse(JSON.stringify(event));
            void Promise.resolve().then(() => engine.hear(copy));
        },
    );
    const engine = new PageEngine({
        document,
        assets,
        look,
        anchor: { pageId: 'page0', x: 0, y: 0, magnification: 1 },
        send: stage.obey,
        report: (_, error) => problems.push(error),
        audioMarkAt: () => null,
        snapHighlight: async () => null,
    });

    const drawFrame = () => {
        const due = frames;
        frames = [];
        for (const draw of due) draw();
    };
    async function settle() {
        do {
            drawFrame();
            await new Promise((resolve) => setTimeout(resolve));
        } while (frames.length > 0 || !engine.isSharp);
        if (problems.length > 0) throw problems[0];
    }
    function press(nib, path, extra = {}) {
        stage.obey({ type: 'setup', setup: { ...setup, nib, ...extra } });
        stage.feed(new Hand().press(PEN, path).samples);
    }
    async function lift(path) {
        stage.feed(new Hand().report(PEN, 'up', path.at(-1)).samples);
        await settle();
    }

    engine.resize(size, ratio);
    await settle();
    return {
        document,
        engine,
        stage,
        events,
        loaded,
        settle,
        drawFrame,
        press,
        lift,
        holdStill: () => hold(),
        strokes: () => document.contentOf('page0').strokes,
        draw: (nib, path) => (press(nib, path), lift(path)),
        shown: () => (drawFrame(), pixelsOf(screen.snapshot(), ratio)),
        fromScratch: async () =>
            pixelsOf(
                await paintPage(
                    { page: pages[0], content: document.contentOf('page0'), look },
                    assets,
                    ratio,
                ),
                ratio,
            ),
        close: () => (screen.dispose(), engine.close()),
    };
}

/** The share of bytes that differ by more than `tolerance`. */
export function unlike(a, b, tolerance) {
    let count = 0;
    for (let i = 0; i < a.data.length; i++)
        if (Math.abs(a.data[i] - b.data[i]) > tolerance) count++;
    return count / a.data.length;
}
