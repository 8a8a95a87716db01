import { Skia } from '@shopify/react-native-skia';
import { loadFonts } from '@test/compose/fonts';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { EMPTY_CONTENT } from '../model/content';
import { changed } from '../model/edit';
import { createElement, elementBounds, SHAPE_KINDS } from '../model/element';
import { boundsOfSize, contains } from '../model/geometry';
import { createPage, paperFormat, PAPER_STYLES } from '../model/page';
import { PLAIN_FORMAT } from '../model/textLine';
import { placeLines } from '../text/column';
import { textOf } from '../text/fonts';
import { createLine } from '../text/lineLists';
import { plainTones } from './grounds';
import { paintRuling } from './paper';
import { paintTypeset, typesetDamage } from './typeset';

const page = createPage('note', 0, { ...paperFormat('blank'), width: 400, height: 400 });
const WHOLE = [boundsOfSize(page)];
const HALVES = [
    { left: 0, top: 0, right: 400, bottom: 100 },
    { left: 0, top: 100, right: 400, bottom: 400 },
];

/** The places that `paint` marks, given each region in turn as a tile is. */
function marksOf(paint, regions = WHOLE) {
    const surface = Skia.Surface.Make(page.width, page.height);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    for (const region of regions) {
        const { left, top, right, bottom } = region;
        canvas.save();
        canvas.clipRect(Skia.XYWHRect(left, top, right - left, bottom - top), 1, false);
        paint(canvas, region);
        canvas.restore();
    }
    const pixels = surface.makeImageSnapshot().readPixels();
    const marks = [];
    for (let i = 0; i < pixels.length / 4; i++) {
        if (pixels[i * 4] < 245) marks.push({ x: i % page.width, y: Math.floor(i / page.width) });
    }
    return marks;
}

async function typeset(parts, regions?, concealed?) {
    const content = { ...EMPTY_CONTENT, ...parts };
    const fonts = await loadFonts(textOf(content));
    const palette = PAGE_PALETTES.light;
    const scene = { page, content, fonts, concealed, palette, tones: plainTones(palette) };
    return marksOf((canvas, region) => paintTypeset(canvas, scene, region), regions);
}

const line = (text, format = {}) => createLine(page.id, { ...PLAIN_FORMAT, ...format }, text);
const span = (marks, axis) => [Math.min, Math.max].map((end) => end(...marks.map((m) => m[axis])));

test('the ten papers differ, and lose nothing at the edge of a tile', () => {
    const counts = PAPER_STYLES.map((paperStyle) => {
        const paint = (canvas, region) =>
            paintRuling(canvas, { ...page, paperStyle }, region, PAGE_PALETTES.dark);
        const whole = marksOf(paint).length;
        expect(Math.abs(marksOf(paint, HALVES).length - whole)).toBeLessThanOrEqual(whole / 50);
        return whole;
    });
    expect(new Set(counts).size).toBe(10);
    expect(counts[0]).toBe(0);
});

test('the twelve shapes differ, and stay within their bounds', async () => {
    const seen = new Set();
    for (const kind of SHAPE_KINDS) {
        const payload = { kind, colourToken: 'ink-dark', width: 2 } as const;
        const frame = { x: 50, y: 50, w: 200, h: 120 };
        const shape = createElement({ type: 'shape', payload }, page.id, frame, []);
        const marks = await typeset({ elements: [shape] });
        expect(marks.filter((mark) => !contains(elementBounds(shape), mark))).toEqual([]);
        seen.add(JSON.stringify(marks));
    }
    expect(seen.size).toBe(12);
});

test.each(['éñ', 'жю', 'λΩ', '細胞', 'かな', '세포', 'بت', '😀🧬', '∫→'])(
    'the characters of %s have glyphs, within their row',
    async (pair) => {
        const [a, b] = await Promise.all([...pair].map((text) => typeset({ lines: [line(text)] })));
        // A missing glyph is the same box for every character.
        expect(a).not.toEqual(b);
        expect(span(a, 'y')[0]).toBeGreaterThanOrEqual(48);
        expect(span(a, 'y')[1]).toBeLessThan(72);
    },
);

test('lines wrap and align within the margins, the same in tiles as whole', async () => {
    const spanOf = async (align) => span(await typeset({ lines: [line('HH', { align })] }), 'x');
    const [left, centre, right] = await Promise.all(['left', 'centre', 'right'].map(spanOf));
    expect(left[0]).toBeCloseTo(49, -0.6);
    expect((centre[0] + centre[1]) / 2).toBeCloseTo(200, -0.6);
    expect(right[1]).toBeCloseTo(351, -0.6);

    const lines = [line('many words '.repeat(12), { style: 'bullet' })];
    const marks = await typeset({ lines });
    expect(span(marks, 'y')[1]).toBeGreaterThan(100);
    expect(await typeset({ lines }, HALVES)).toEqual(marks);
});

test('a concealed line keeps its room, and typing in it repaints nothing until it wraps', async () => {
    const [first, second] = [line('first'), line('second')];
    const concealed = new Set([first.id]);
    expect(await typeset({ lines: [first, second] }, WHOLE, concealed)).toEqual(
        await typeset({ lines: [line(''), second] }),
    );
    const fonts = await loadFonts('');
    const damageOf = (text, hidden) => {
        const change = changed('line', first, { text });
        placeLines(fonts, page, [change.after]);
        return typesetDamage(change, page, hidden);
    };
    expect(damageOf('first!', concealed)).toEqual([]);
    expect(damageOf('first!', new Set())).toEqual(WHOLE);
    expect(damageOf('first '.repeat(20), concealed)).toEqual(WHOLE);
});
