import { CACHE_BUDGETS } from '@/page/paint/ImageCache';
import { line } from '../stylus/hand';
import { openEasel, pen, unlike } from './easel';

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

test('D6, D7: only pages near the view load, and tiles stay within their budget', async () => {
    const easel = await openEasel({
        pageCount: 100,
        paperStyle: 'ruled',
        ratio: 3,
        size: { width: 300, height: 420 },
    });
    expect(easel.loaded.length).toBeLessThanOrEqual(3);

    let most = 0;
    for (let step = 0; step < 200; step++) {
        const factor = [1, 1, 1.5, 1 / 1.5][Math.floor(step / 5) % 4] ** (step % 5 === 0 ? 1 : 0);
        easel.stage.obey({ type: 'move', dx: 0, dy: -240, factor, x: 100, y: 100 });
        if (step % 20 === 19) await easel.settle();
        else await new Promise((resolve) => setTimeout(resolve, easel.drawFrame()));
        most = Math.max(most, easel.engine.tiles.bytes);
    }
    expect(easel.engine.pageIndex).toBeGreaterThan(90);
    expect(most).toBeGreaterThan(0);
    expect(most).toBeLessThanOrEqual(CACHE_BUDGETS.tiles);
    expect(easel.document.contentOf('page0')).toBeUndefined();
    await easel.close();
    expect(easel.engine.tiles.bytes).toBe(0);
});
