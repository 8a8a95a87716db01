import fc from 'fast-check';
import { distinctNames, safeName } from './fileNames';

it.each([
    ['Cell biology (week 2)', 'Cell biology (week 2)'],
    ['../../etc/passwd', 'etc passwd'],
    ['1/2 \\ 3:4', '1 2 3 4'],
    ['.hidden.pdf', 'hidden pdf'],
    ['Écologie 🌿 生物 जीव ❤️', 'Écologie 生物 जीव'],
    ['<b>"50%"</b>', 'b 50 b'],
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
            const distinct = distinctNames();
            const names = titles.map((each) => `${distinct(safeName(each, 'Untitled'))}.pdf`);
            expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(titles.length);
            for (const name of names) {
                expect(name).toMatch(/^(?! )[^/\\:*?"<>|%.\p{C}]+\.pdf$/u);
                expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
            }
        }),
        { seed: 8 },
    );
});
