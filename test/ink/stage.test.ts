import { loadFonts } from '@test/compose/fonts';
import { EMPTY_CONTENT } from '@/page/model/content';
import { createElement } from '@/page/model/element';
import { PLAIN_FORMAT } from '@/page/model/textLine';
import { CACHE_BUDGETS } from '@/page/paint/ImageCache';
import { createLine } from '@/page/text/lineLists';
import { contrast } from '../colour';
import { BUTTON_HELD, Hand, line, PEN } from '../stylus/hand';
import { strokeThrough } from '../stylus/sheet';
import { openEasel, photoOf, printOf, unlike } from './easel';
import { openRig, pageOf, pen } from './rig';

test("a line doesn't shift when the pen lifts, and a tap leaves a dot", async () => {
    const easel = await openEasel({ ratio: 3 });
    const wave = Array.from({ length: 90 }, (_, i) => ({
        x: 10 + i * 2,
        y: 40 + 25 * Math.sin(i / 3),
    }));
    easel.press(pen('ink-dark', 2), wave);
    const live = easel.shown();
    await easel.lift(wave);
    expect(unlike(live, easel.shown(), 96)).toBeLessThan(0.0001);

    await easel.draw(pen(), [{ x: 100, y: 90 }]);
    expect(easel.shown().at(100, 90)).toEqual([0x1c, 0x19, 0x17]);
});

test.each([
    [41, 45],
    [49, 45],
    [40, 40],
])('the ruler stores a line drawn at %i° at %i°', async (drawn, kept) => {
    const easel = await openEasel();
    const radians = (drawn * Math.PI) / 180;
    const path = line(
        { x: 5, y: 5 },
        { x: 5 + 110 * Math.cos(radians), y: 5 + 110 * Math.sin(radians) },
    );
    easel.press(pen(), path, { ruler: true });
    await easel.lift(path);
    const [x0, y0, , x1, y1] = easel.strokes()[0].points;
    expect((Math.atan2(y1 - y0, x1 - x0) * 180) / Math.PI).toBeCloseTo(kept, 1);
});

test('a sweep erases every page that it crosses, one still loading too, as one undo step', async () => {
    // On screen the pages span 0 to 100, 104 to 204 and 208 to 308, and the second is at half size.
    const pageSizes = [200, 400, 200].map((width) => ({ width, height: width / 2 }));
    const dots = {
        page0: [
            [50, 90],
            [150, 90],
        ],
        page1: [
            [118, 100],
            [130, 100],
        ],
        page2: [
            [50, 50],
            [50, 90],
        ],
    };
    let finishLoading;
    const slow = new Promise((resolve) => (finishLoading = resolve));
    const rig = openRig({
        size: { width: 200, height: 320 },
        pageSizes,
        loadPage: async (id) => {
            if (id === 'page2') await slow;
            return pageOf(
                dots[id].map((dot) => strokeThrough([dot])),
                id,
            );
        },
    });
    const left = () => Object.keys(dots).map((id) => rig.ink(id).map(([{ x, y }]) => [x, y]));

    rig.stage.feed(
        new Hand().draw(BUTTON_HELD, [
            { x: 50, y: 20 },
            { x: 50, y: 260 },
        ]).samples,
    );
    await rig.heard();
    finishLoading();
    await rig.heard();
    expect(left()).toEqual(Object.values(dots).map(([, missed]) => [missed]));
    rig.document.undo();
    expect([left(), rig.document.canUndo]).toEqual([Object.values(dots), false]);
});

test('closing waits for a stroke that is still on its way, and for one under the pen', async () => {
    const rig = openRig();
    const [first, second] = [20, 60].map((y) => line({ x: 10, y }, { x: 90, y }));
    rig.stage.feed(new Hand().draw(PEN, first).press(PEN, second).samples);
    await rig.engine.close();
    expect(rig.ink()).toEqual([first, second]);
});

test('a page that failed is reported until it has been painted whole', async () => {
    let print = () => Promise.reject(new Error('The engine stopped'));
    const rig = openRig({ assets: { print: (page) => print(page) } });
    await expect(rig.settle()).rejects.toThrow('The engine stopped');
    rig.stage.feed(new Hand().draw(PEN, [{ x: 9, y: 9 }]).samples);
    await expect(rig.settle()).rejects.toThrow('The engine stopped');

    print = printOf('white');
    rig.engine.resize({ width: 200, height: 100 }, 2);
    // The page's overview is tried again last, once the view is sharp.
    for (let task = 0; task < 500 && rig.failures.size > 0; task++) await rig.untilSharp();
    expect(rig.failures.size).toBe(0);
});

test('in Dark, a line of text is readable both on paper and on the white photo that it runs onto', async () => {
    const frame = { x: 100, y: 0, w: 100, h: 100 };
    const content = {
        ...EMPTY_CONTENT,
        elements: [createElement({ type: 'image', payload: { filePath: '' } }, 'page0', frame, [])],
        lines: [createLine('page0', { ...PLAIN_FORMAT, style: 'h2' }, 'HHHHHHHHH')],
    };
    const easel = await openEasel({
        theme: 'dark',
        assets: { photo: photoOf('white'), fonts: loadFonts },
        loadPage: async () => content,
    });
    const { at } = easel.shown();
    for (const from of [40, 110]) {
        const row = Array.from({ length: 30 }, (_, i) => at(from + i, 22));
        expect(Math.max(...row.map((ink) => contrast(ink, at(from, 90))))).toBeGreaterThan(4.5);
    }
});

test('D6, D7: only pages near the view load, and tiles stay within their budget', async () => {
    const size = { width: 300, height: 420 };
    const loadPage = jest.fn(async () => EMPTY_CONTENT);
    const pageSizes = Array(100).fill(size);
    const rig = openRig({ size, pageSizes, paperStyle: 'ruled', ratio: 3, loadPage });
    await rig.settle();
    expect(loadPage.mock.calls.length).toBeLessThanOrEqual(3);

    let most = 0;
    for (let step = 0; step < 200; step++) {
        const factor = [1, 1, 1.5, 1 / 1.5][Math.floor(step / 5) % 4] ** (step % 5 === 0 ? 1 : 0);
        rig.stage.obey({ type: 'move', dx: 0, dy: -240, factor, x: 100, y: 100 });
        rig.drawFrame();
        await (step % 20 === 19 ? rig.settle() : rig.heard());
        most = Math.max(most, rig.engine.tiles.bytes);
    }
    expect(rig.engine.pageIndex).toBeGreaterThan(90);
    expect(most).toBeGreaterThan(0);
    expect(most).toBeLessThanOrEqual(CACHE_BUDGETS.tiles);
    expect(rig.document.contentOf('page0')).toBeUndefined();
    await rig.engine.close();
    expect(rig.engine.tiles.bytes).toBe(0);
});
