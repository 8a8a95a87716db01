import fc from 'fast-check';
import { foldCase, foldText } from './fold';

test.each([
    ['Écologie', 'eco'],
    ['E\u0301cologie', 'éco'],
    ['Биология', 'био'],
    ['Ёлка', 'елка'],
    ['Straße', 'STRASSE'],
    ['GROẞ', 'groß'],
    ['Søren', 'soren'],
    ['Łódź', 'lodz'],
    ['Đường', 'duong'],
    ['Œuvre', 'oeuvre'],
    ['ΚΟΣΜΟΣ', 'ΚΟΣ'],
    ['λόγος', 'ΛΟΓΟΣ'],
    ['ᾠδή', 'ωδη'],
    ['İSTANBUL', 'istanbul'],
    ['ışık', 'ISIK'],
    ['ﬁnal eﬀect', 'final effect'],
    ['ＤＮＡ', 'dna'],
    ['H₂O', 'h2o'],
    ['5 µm', '5 μm'],
    ['photo\u00adsynthesis', 'photosynthesis'],
    ['Newton’s', "newton's"],
    ['שָׁלוֹם', 'שלום'],
    ['الْعَرَبِيَّة', 'العربية'],
    // LaTeX sets an accent as a character of its own, and the PDF's text keeps it so.
    ['Schr¨odinger', 'Schrödinger'],
    ['Poincar´e', 'poincare'],
    ['l’Hˆopital', "l'hôpital"],
    ['Amp`ere', 'ampère'],
    ['Erd˝os', 'erdos'],
    // The same words from an Arabic keyboard and a Persian one.
    ['\u0641\u064a\u0632\u064a\u0643', '\u0641\u06cc\u0632\u06cc\u06a9'],
    ['\u0641\u0649', '\u061c\u0641\u064a'],
    ['תנ״ך', 'תנ"ך'],
    ['Oʻzbek', "o'zbek"],
    ['f′(x)', 'f’(x)'],
    ['«Онегин»', '"онегин"'],
    ['ｶﾞｸｾｲ', 'ガクセイ'],
    ['한국어'.normalize('NFD'), '한국'],
])('%s is found by %s', (text, query) => {
    expect(foldText(text)).toContain(foldText(query));
});

test.each([
    ['कुल', 'कल'],
    ['பல்', 'பலா'],
    ['ข้าว', 'ขาว'],
    ['たが', 'たか'],
    ['한', '하'],
    ['a ≠ b', '='],
])('%s is not found by %s, since the mark is part of the letter', (text, query) => {
    expect(foldText(text)).not.toContain(foldText(query));
});

test('any text folds alike in either case and either Unicode form', () => {
    const sameFold = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const folded = foldText(text);
        expect(foldText(text.normalize('NFD'))).toBe(folded);
        expect(foldText(text.toLowerCase())).toBe(folded);
    });
    fc.assert(sameFold, { seed: 7, numRuns: 1000 });
});

test('folding case keeps accents', () => {
    expect(foldCase('AÑO')).toBe(foldCase('an\u0303o'));
    expect(foldCase('año')).not.toBe(foldCase('ano'));
});
