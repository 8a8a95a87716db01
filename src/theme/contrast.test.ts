import { contrast as contrastOfRgb, rgb } from '@test/colour';
import { COVER_COLOURS, INTERFACE_COLOURS, ON_COVER } from './colours';
import { INK_TOKENS, PAGE_PALETTES } from './pagePalette';
import { THEME_NAMES } from './themeNames';

const contrast = (a, b) => contrastOfRgb(rgb(a), rgb(b));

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
