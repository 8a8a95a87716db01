import fc from 'fast-check';
import { HIGHLIGHT_TOKENS, INK_TOKENS, PAGE_PALETTES } from '@/theme/pagePalette';
import { THEME_NAMES } from '@/theme/themeNames';
import { contrast, deltaE, rgb } from '../colour';
import { line } from '../stylus/hand';
import { marker, openEasel, printOf, unlike } from './easel';
import { pen } from './rig';

const across = (y) => line({ x: 10, y }, { x: 190, y });
const down = (x) => line({ x, y: 5 }, { x, y: 95 });

const GROUNDS = [
    ...THEME_NAMES.map((theme) => [theme, { theme }]),
    ['a dark slide in light', { theme: 'light', assets: { print: printOf('#111111') } }],
    ['a white PDF in dark', { theme: 'dark', assets: { print: printOf('white') } }],
];

describe.each(GROUNDS)('on %s', (_, ground) => {
    // The inks stand on the left, and each test's marks are undone after it.
    let easel;
    let bare;
    const inkAt = (picture) => INK_TOKENS.map((_, i) => picture.at(30 + i * 20, 50));
    beforeAll(async () => {
        easel = await openEasel({ ...ground, size: { width: 400, height: 100 } });
        for (const [i, ink] of INK_TOKENS.entries()) await easel.draw(pen(ink), down(30 + i * 20));
        bare = easel.shown();
    });
    afterEach(() => {
        while (easel.strokes().length > INK_TOKENS.length) easel.document.undo();
        return easel.settle();
    });
    afterAll(() => easel.close());

    test.each(HIGHLIGHT_TOKENS)('H1, H6: %s shows, and never covers any ink', async (token) => {
        easel.press(marker(token), across(50));
        const whileDown = easel.shown();
        await easel.lift(across(50));
        const lifted = easel.shown();
        const band = lifted.at(170, 50);

        expect(whileDown.at(170, 50)).toEqual(band);
        for (const picture of [whileDown, lifted, await easel.fromScratch()]) {
            expect(inkAt(picture)).toEqual(inkAt(bare));
        }
        expect(deltaE(band, bare.at(170, 50))).toBeGreaterThanOrEqual(15);
        const [usual, ...others] = inkAt(bare).map((ink) => contrast(ink, band));
        expect(usual).toBeGreaterThanOrEqual(4.5);
        expect(Math.min(...others)).toBeGreaterThanOrEqual(3);

        await easel.draw(pen(), down(170));
        expect(easel.shown().at(170, 50)).toEqual(inkAt(bare)[0]);
    });

    test.each(HIGHLIGHT_TOKENS)(
        'H3: %s is one even colour, and replaces another',
        async (token) => {
            const through = across(50).map(({ x, y }) => ({ x: x + 200, y }));
            const eight = Array.from({ length: 61 }, (_, i) => ({
                x: 300 + 70 * Math.sin((i * Math.PI) / 30),
                y: 50 + 30 * Math.sin((i * Math.PI) / 15),
            }));
            eight.splice(30, 0, ...Array(50).fill(eight[30]));
            await easel.draw(marker(HIGHLIGHT_TOKENS.find((other) => other !== token)), down(370));
            await easel.draw(marker(token), eight);
            easel.press(marker(token), through);
            const coloursIn = (picture) =>
                new Set([...eight, ...through].map(({ x, y }) => String(picture.at(x, y))));
            expect(coloursIn(easel.shown()).size).toBe(1);
            await easel.lift(through);
            expect(coloursIn(easel.shown()).size).toBe(1);
        },
    );
});

test('a band is the tint multiplied onto light paper, and screened onto dark', async () => {
    for (const theme of ['sepia', 'dark']) {
        const easel = await openEasel({ theme });
        await easel.draw(marker(), [{ x: 50, y: 50 }]);
        const { paper, marks, tone } = PAGE_PALETTES[theme];
        const tint = rgb(marks[tone]['highlight-yellow']);
        const expected = rgb(paper).map((ground, i) =>
            tone === 'light'
                ? (ground * tint[i]) / 255
                : ground + tint[i] - (ground * tint[i]) / 255,
        );
        expect(deltaE(easel.shown().at(50, 50), expected)).toBeLessThan(2);
    }
});

test('holding still straightens a line, levels it within 4°, and leaves a loop alone', async () => {
    const easel = await openEasel();
    const wobble = (rise) =>
        line({ x: 10, y: 50 }, { x: 190, y: 50 + rise }, 20).map(({ x, y }, i) => ({
            x,
            y: y + (i % 2) * 4,
        }));
    const loop = [...across(20), ...across(25).reverse()];
    for (const path of [wobble(10), wobble(20), loop]) {
        easel.press(marker(), path);
        easel.holdStill();
        await easel.lift(path);
    }
    const [level, sloped, kept] = easel
        .strokes()
        .map(({ points }) => [...points].filter((_, i) => i % 3 === 1));
    expect(level).toEqual([50, 50]);
    expect(sloped).toEqual([50, 70]);
    expect(kept.length).toBeGreaterThan(10);
    expect(easel.events.filter(({ type }) => type === 'straightened')).toHaveLength(2);
});

test('in any mix, solid ink is unchanged and the tiles match a picture painted from scratch', async () => {
    const place = fc.record({
        x: fc.integer({ min: 120, max: 199 }),
        y: fc.integer({ min: 1, max: 59 }),
    });
    const nib = fc.oneof(
        fc.constantFrom(...INK_TOKENS).map((token) => pen(token)),
        fc.constantFrom(...HIGHLIGHT_TOKENS).map((token) => marker(token)),
    );
    const step = fc.record({
        nib,
        path: fc.array(place, { minLength: 1, maxLength: 6 }),
        undone: fc.boolean(),
    });
    // At ratio 3, two tiles meet at x = 170.7.
    const screen = { ratio: 3, size: { width: 200, height: 60 } };
    await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 8 }), async (steps) => {
            const [mixed, inkOnly] = [await openEasel(screen), await openEasel(screen)];
            for (const { nib, path, undone } of steps) {
                await mixed.draw(nib, path);
                if (undone) mixed.document.undo();
                else if (nib.tool === 'pen') await inkOnly.draw(nib, path);
            }
            await mixed.settle();
            const [shown, ink] = [mixed.shown(), inkOnly.shown()];
            // Skia's edge coverage varies a little with the clip.
            expect(unlike(shown, await mixed.fromScratch(), 48)).toBeLessThan(0.0005);

            const solid = new Set(
                INK_TOKENS.map((token) => String(rgb(PAGE_PALETTES.light.marks.light[token]))),
            );
            let covered = 0;
            for (let y = 0; y < 60; y++) {
                for (let x = 120; x < 200; x++) {
                    if (solid.has(String(ink.at(x, y))) && deltaE(shown.at(x, y), ink.at(x, y)) > 3)
                        covered++;
                }
            }
            expect(covered).toBe(0);
            await Promise.all([mixed.close(), inkOnly.close()]);
        }),
        { seed: 3, numRuns: 12, endOnFailure: true },
    );
});
