import fc from 'fast-check';
import { archivePaths, safeName } from './fileNames';

it.each([
    ['Cell biology (week 2)', 'Cell biology (week 2)'],
    ['../../etc/passwd', 'etc passwd'],
    ['1/2 \\ 3:4', '1 2 3 4'],
    ['.hidden.pdf', 'hidden pdf'],
    ['Écologie 🌿 生物 जीव ❤️', 'Écologie 生物 जीव'],
    ['<b>"50%"</b>', 'b 50 b'],
    ['Newton’s laws 1–3', "Newton's laws 1-3"],
    ['Photo\u00adsynthesis', 'Photosynthesis'],
    ['ශ්\u200dරී', 'ශ්රී'],
    ['..', 'Untitled'],
    ['👩‍🔬', 'Untitled'],
    ['nul', 'nul_'],
])('names %s as %s', (title, name) => {
    expect(safeName(title, 'Untitled')).toBe(name);
});

it('gives any titles names that are safe, short and distinct in any case', () => {
    const title = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
        fc.constantFrom('a', 'A', 'a (2)', 'é', 'e\u0301', '?', '𠀀'.repeat(200)),
    );
    fc.assert(
        fc.property(fc.array(title), (titles) => {
            const pathOf = archivePaths('Untitled');
            const names = titles.map((name, id) => `${pathOf([{ id, name }])}.pdf`);
            expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(titles.length);
            for (const name of names) {
                expect(name).toMatch(/^(?! )[^/\\:*?"<>|%.\p{C}]+\.pdf$/u);
                expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
            }
        }),
        { seed: 8 },
    );
});

it('keeps sections of one name in folders of their own', () => {
    const pathOf = archivePaths('Untitled');
    const [week, twin] = ['a', 'b'].map((id) => ({ id, name: 'Week 1/2' }));
    const note = (id) => ({ id, name: 'Cells' });
    expect([[week, note(1)], [week, note(2)], [twin, note(3)], [note(4)]].map(pathOf)).toEqual([
        'Week 1 2/Cells',
        'Week 1 2/Cells (2)',
        'Week 1 2 (2)/Cells',
        'Cells',
    ]);
});
