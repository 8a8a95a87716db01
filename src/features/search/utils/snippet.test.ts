import { searchWords } from '@/services/database/search';
import { snippetOf } from './snippet';

const shown = (text, query) => {
    const { before, match, after } = snippetOf(text, searchWords(query));
    return `${before}[${match}]${after}`;
};

test.each([
    ['Écologie', 'eco', '[Éco]logie'],
    ['Große ﬁne Straße hier', 'strasse', 'Große ﬁne [Straße] hier'],
    ['cafe\u0301 cre\u0300me', 'creme', 'café [crème]'],
    ['a\n\n  b\tc', 'c b', 'a [b] c'],
    ['שָׁלוֹם עוֹלָם', 'עולם', `${'שָׁלוֹם [עוֹלָם]'.normalize('NFC')}`],
    ['😀😀 한국어', '국', '😀😀 한[국]어'],
    ['exam, bio', '', '[]exam, bio'],
])('marks %s for "%s"', (text, query, expected) => {
    expect(shown(text, query)).toBe(expected);
});

test('starts a long text at a word shortly before the match', () => {
    const snippet = shown(`${'préambule '.repeat(300)}mitosis${' etc'.repeat(300)}`, 'mito');
    expect(snippet).toMatch(/^…préambule préambule \[mito\]sis etc/);
    expect(snippet.length).toBeLessThan(200);
});

test('never cuts an emoji in half', () => {
    const emoji = '😀'.repeat(200);
    expect(shown(`${emoji}.x.${emoji}`, 'x').isWellFormed()).toBe(true);
});

test('marks the word itself after any length of typeset maths', () => {
    for (let length = 1; length < 40; length++) {
        expect(snippetOf(`${'𝑥'.repeat(length)} is the root`, ['root']).match).toBe('root');
    }
});
