import { Skia } from '@shopify/react-native-skia';
import { EMPTY_CONTENT } from '@/page/model/content';
import { boundsOfSize, rectOf } from '@/page/model/geometry';
import { NoteDocument } from '@/page/model/NoteDocument';
import { PageEngine } from '@/page/stage/PageEngine';
import { createStage } from '@/page/stage/stage';
import { createEraser } from '@/page/tools/eraser';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { onUiRuntime } from '../worklets';

export const pen = (colourToken = 'ink-dark', width = 4) => ({ tool: 'pen', colourToken, width });

export const TOP = { pageId: 'page0', x: 0, y: 0, magnification: 1 };

const nextTask = () => new Promise((resolve) => setImmediate(resolve));

/**
 * The real engine and the stage's compiled worklets, each on a runtime of its own. As on a phone, a
 * frame is recorded as a whole picture. Frames are drawn only when asked for.
 */
export function openRig({
    theme = 'light',
    size = { width: 200, height: 100 },
    ratio = 1,
    pageSizes = [size],
    paperStyle = 'blank',
    assets = {},
    loadPage = async (_id) => EMPTY_CONTENT,
    rules = {},
    eraserMode = 'stroke',
    runtime = onUiRuntime,
} = {}) {
    const look = { palette: PAGE_PALETTES[theme], keepsPdfColours: false };
    const pages = pageSizes.map((pageSize, index) => ({
        ...pageSize,
        id: `page${index}`,
        noteId: 'note',
        index,
        paperStyle,
        pdfPageRef: assets.print ? { pdfId: 'pdf', pageNumber: 1 } : null,
    }));
    const document = new NoteDocument('note', pages, { loadPage, save() {} });
    const setup = {
        palette: look.palette,
        rules: { sideButtonErase: true, fingerDraws: true, ...rules },
        nib: pen(),
        ruler: false,
        toolReach: 0,
        eraserReach: 0,
    };

    let frames = [];
    let hold = null;
    let picture = null;
    const events = [];
    const failures = new Map();
    const stage = runtime(createStage, {
        requestAnimationFrame: (draw) => frames.push(draw),
        setTimeout: (action) => (hold = action),
        clearTimeout: () => (hold = null),
    })(
        setup,
        (screen, _, paint) => {
            const recorder = Skia.PictureRecorder();
            paint(recorder.beginRecording(rectOf(boundsOfSize(screen))), boundsOfSize(screen));
            picture?.dispose();
            picture = recorder.finishRecordingAsPicture();
            recorder.dispose();
        },
        (event) => {
            const copy = JSON.parse(JSON.stringify(event));
            events.push(copy);
            setImmediate(() => engine.hear(copy));
        },
    );
    const engine = new PageEngine({
        document,
        assets,
        look,
        anchor: TOP,
        send: stage.obey,
        report: (id, failure) => (failure ? failures.set(id, failure.cause) : failures.delete(id)),
        audioMarkAt: () => null,
        snapHighlight: async () => null,
    });
    const eraser = createEraser({ mode: eraserMode, size: 'medium', highlightsOnly: false });
    engine.contacts.equip(eraser, eraser);
    engine.resize(size, ratio);

    const drawFrame = () => {
        const due = frames;
        frames = [];
        for (const draw of due) draw();
    };
    const strokes = (pageId = 'page0') => document.contentOf(pageId).strokes;
    const untilSharp = async () => {
        do {
            drawFrame();
            await nextTask();
        } while (frames.length > 0 || !engine.isSharp);
    };
    const throwAnyFailure = () => {
        for (const cause of failures.values()) throw cause;
    };
    return {
        document,
        engine,
        stage,
        look,
        events,
        failures,
        drawFrame,
        strokes,
        untilSharp,
        picture: () => picture,
        holdStill: () => hold(),
        /** A null nib is the Eraser tool. */
        choose: (nib, extra = {}) =>
            stage.obey({ type: 'setup', setup: { ...setup, nib, ...extra } }),
        /** Waits for the engine to hear all that the stage has said. */
        heard: () => nextTask().then(throwAnyFailure),
        settle: () => untilSharp().then(throwAnyFailure),
        /** The path of each stroke on a page. */
        ink: (pageId?) =>
            strokes(pageId).map(({ points }) =>
                Array.from({ length: points.length / 3 }, (_, i) => ({
                    x: points[i * 3],
                    y: points[i * 3 + 1],
                })),
            ),
    };
}

/** What `loadPage` gives for a page of these strokes, in that order. */
export function pageOf(strokes, pageId = 'page0') {
    return {
        ...EMPTY_CONTENT,
        strokes: strokes.map((stroke, order) => ({ ...stroke, pageId, order })),
    };
}
