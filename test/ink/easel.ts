import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { boundsOfSize } from '@/page/model/geometry';
import { paintPage } from '@/page/paint/painter';
import { makeBitmap } from '@/page/paint/skia';
import { Hand, PEN } from '../stylus/hand';
import { openRig } from './rig';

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

function imageOf(colour) {
    const bitmap = makeBitmap(1, 1);
    bitmap.canvas.clear(Skia.Color(colour));
    const image = bitmap.snapshot();
    bitmap.dispose();
    return image;
}

/** A PDF whose pages are all one colour. */
export const printOf = (colour) => async (page) => {
    const image = imageOf(colour);
    return { value: [{ image, bounds: boundsOfSize(page) }], release: () => image.dispose() };
};

export const photoOf = (colour) => async () => {
    const image = imageOf(colour);
    return { value: image, release: () => image.dispose() };
};

/** A rig with a screen of real pixels. One screen unit is one point. */
export async function openEasel(options = {}) {
    const { size = { width: 200, height: 100 }, ratio = 1, assets } = options;
    const rig = openRig({ ...options, size });
    const { document, stage, look } = rig;

    function press(nib, path, extra = {}) {
        rig.choose(nib, extra);
        stage.feed(new Hand().press(PEN, path).samples);
    }
    function lift(path) {
        stage.feed(new Hand().report(PEN, 'up', path.at(-1)).samples);
        return rig.settle();
    }
    function shown() {
        rig.drawFrame();
        const screen = makeBitmap(size.width * ratio, size.height * ratio);
        screen.canvas.scale(ratio, ratio);
        screen.canvas.drawPicture(rig.picture());
        const pixels = pixelsOf(screen.snapshot(), ratio);
        screen.dispose();
        return pixels;
    }
    async function fromScratch() {
        const subject = { page: document.pages[0], content: document.contentOf('page0'), look };
        return pixelsOf(await paintPage(subject, assets, ratio), ratio);
    }

    await rig.settle();
    return {
        ...rig,
        press,
        lift,
        shown,
        fromScratch,
        draw: (nib, path) => (press(nib, path), lift(path)),
        close: () => rig.engine.close(),
    };
}

/** The share of bytes that differ by more than `tolerance`. */
export function unlike(a, b, tolerance) {
    let count = 0;
    // Globals are slow to reach under Jest.
    const { abs } = Math;
    const { length } = a.data;
    for (let i = 0; i < length; i++) if (abs(a.data[i] - b.data[i]) > tolerance) count++;
    return count / length;
}
