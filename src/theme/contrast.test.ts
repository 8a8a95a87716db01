import { COVER_COLOURS, INTERFACE_COLOURS, ON_COVER } from './colours';
import { INK_TOKENS, PAGE_PALETTES } from './pagePalette';
import { THEME_NAMES } from './themeNames';

// WCAG 2's formulas, written out so that the test leans on nothing in the app.
function luminance(hex) {
    const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
        const value = parseInt(pair, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
    const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
    return (light + 0.05) / (dark + 0.05);
}

const tooFaint = (pairs) => pairs.filter(([, ink, ground]) => !(contrast(ink, ground) >= 4.5));

const SURFACES = ['screen', 'card', 'recessed'];
const GROUNDS_OF = {
    text: SURFACES,
    quiet: SURFACES,
    accent: SURFACES,
    danger: [...SURFACES, 'dangerFill'],
    onAccent: ['accent'],
};

test('the measure agrees with known ratios', () => {
    expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(contrast('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

describe.each(THEME_NAMES)('the %s theme', (theme) => {
    test('keeps every text colour at 4.5:1 on each of its grounds', () => {
        const colours = INTERFACE_COLOURS[theme];
        const pairs = Object.entries(GROUNDS_OF).flatMap(([role, grounds]) =>
            grounds.map((ground) => [`${role} on ${ground}`, colours[role], colours[ground]]),
        );
        expect(tooFaint(pairs)).toEqual([]);
    });

    test('keeps every ink at 4.5:1 on its paper, and on a white or black slide', () => {
        const { marks, tone, paper } = PAGE_PALETTES[theme];
        const pairs = INK_TOKENS.flatMap((ink) => [
            [`${ink} on paper`, marks[tone][ink], paper],
            [`${ink} on white`, marks.light[ink], '#FFFFFF'],
            [`${ink} on black`, marks.dark[ink], '#000000'],
        ]);
        expect(tooFaint(pairs)).toEqual([]);
    });
});

test('marks on a cover keep 4.5:1', () => {
    const pairs = Object.entries(COVER_COLOURS).map(([name, cover]) => [name, ON_COVER, cover]);
    expect(tooFaint(pairs)).toEqual([]);
});
