import { randomFillSync } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { cachePath } from '@/services/files';
import { nativeUri } from '@/services/files/disk';
import { colourAt, colourGap, readPdf } from '@test/export/poppler';
import { printer } from '@test/standIns/expo-print';
import { printPdf } from './printPdf';

const SIZES = [
    [595, 842],
    [960, 540],
    [612.5, 791.25],
    [200, 1500],
    [2384, 3370],
];
const PAGES = Array.from({ length: 10 }, (_, index) => {
    const [width, height] = SIZES[index % SIZES.length];
    return { width, height, ground: [20 * index, 30, 60] };
});

/** The page's own dark colour, with a white block in its top left quarter. */
function paint({ width, height, ground }) {
    const [w, h] = [Math.round(width / 2), Math.round(height / 2)];
    const surface = Skia.Surface.Make(w, h);
    const white = Skia.Paint();
    white.setColor(Skia.Color('white'));
    surface.getCanvas().clear(Skia.Color(`rgb(${ground.join(', ')})`));
    surface.getCanvas().drawRect(Skia.XYWHRect(w / 5, h / 5, w / 5, h / 5), white);
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
}

it("joins the phone's printed batches into full pages, each of its own size", async () => {
    const path = cachePath('joined.pdf');
    const title = 'Écologie (1) </title> \\ 🌿';
    let held = 0;
    let mostHeld = 0;
    const draw = async (page) => {
        const image = paint(page);
        const dispose = image.dispose.bind(image);
        mostHeld = Math.max(mostHeld, ++held);
        return Object.assign(image, { dispose: () => dispose(held--) });
    };
    printer.addsBlankPage = true;

    await printPdf(path, { title, pages: PAGES, draw });

    const pdf = readPdf(fileURLToPath(nativeUri(path)));
    expect([printer.calls, mostHeld, held]).toEqual([2, 1, 0]);
    expect(pdf.title).toBe(title);
    expect(pdf.sizes).toEqual(PAGES.map(({ width, height }) => [width, height]));
    expect(pdf.images).toMatchObject(PAGES.map(() => ({ encoding: 'jpeg', dpi: [36, 36] })));
    PAGES.forEach(({ width, height, ground }, index) => {
        const scale = width > 1000 ? 0.25 : 1;
        const picture = pdf.picture(index + 1, scale);
        const [right, bottom] = [width * scale - 1, height * scale - 1];
        const corners = [0, right].flatMap((x) => [0, bottom].map((y) => colourAt(picture, x, y)));
        for (const corner of corners) expect(colourGap(corner, ground)).toBeLessThan(6);
        const block = colourAt(picture, right * 0.3, bottom * 0.3);
        expect(colourGap(block, [255, 255, 255])).toBeLessThan(6);
    });
});

it('prints pages of photos in smaller batches', async () => {
    const side = 1400;
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
    const noise = Skia.Data.fromBytes(randomFillSync(new Uint8Array(side * side * 4)));
    const draw = async () =>
        Skia.Image.MakeImage({ width: side, height: side, ...format }, noise, side * 4);
    const path = cachePath('photos.pdf');

    await printPdf(path, { title: 'Photos', pages: PAGES.slice(0, 4), draw });

    expect(readPdf(fileURLToPath(nativeUri(path))).sizes).toEqual(SIZES.slice(0, 4));
    expect(printer.longestHtml).toBeGreaterThan(3e6);
    expect(printer.longestHtml).toBeLessThan(6e6);
});
