import fc from 'fast-check';
import { loadFonts } from '@test/compose/fonts';
import { openNote, SLIDE, startTyping, textByPage } from '@test/compose/note';
import { added } from '../model/edit';
import { createElement } from '../model/element';
import { paperFormat } from '../model/page';
import { LINE_STYLES } from '../model/textLine';
import { placeLines, roomBelow } from './column';
import { PASTE_LIMIT } from './plainText';

const ROWS = 31;
const items = (count) => Array.from({ length: count }, (_, i) => `item ${i + 1}`);

async function begin(formats?) {
    const note = await openNote(formats);
    return { ...note, ...(await startTyping(note.document)) };
}

async function placedByPage(document) {
    const fonts = await loadFonts('');
    await textByPage(document);
    return document.pages.map((page) => placeLines(fonts, page, document.contentOf(page.id).lines));
}

const numbers = async (document) => (await placedByPage(document)).flat().map((p) => p.number);

describe('within a page', () => {
    test('Enter splits a line at the caret, and Backspace joins it again', async () => {
        const { document, caret, insert, backspace, shown } = await begin();
        await insert('mitosis');
        caret.follow(4);
        await insert('\n');
        expect(await textByPage(document)).toEqual([['mito', 'sis']]);
        expect(shown()).toBe('|sis');
        await backspace();
        expect(await textByPage(document)).toEqual([['mitosis']]);
        expect(shown()).toBe('mito|sis');
    });

    test('a run of typing is one undo step, and the caret follows undo', async () => {
        const { document, insert, shown } = await begin();
        for (const key of 'one\ntwo') await insert(key);
        document.undo();
        expect(await textByPage(document)).toEqual([['one']]);
        expect(shown()).toBe('one|');
        document.undo();
        expect(await textByPage(document)).toEqual([[]]);
        expect(document.canUndo).toBe(false);
    });

    test('a tap below the text stores nothing until a key, which lands on that row', async () => {
        const { document, caret, insert } = await begin();
        await caret.moveTo(document.pages[0], { x: 300, y: 130 });
        expect(document.canUndo).toBe(false);
        await insert('here');
        expect(await textByPage(document)).toEqual([['', '', '', 'here']]);
        expect(caret.place.placed.y).toBe(120);
    });

    test('a tap puts the caret between letters, and arrows cross lines', async () => {
        const { document, caret, insert, shown } = await begin();
        await insert('éé 😀 WWWW\nWWWWWWWW');
        await caret.moveTo(document.pages[0], { x: 48 + 28, y: 84 });
        expect(shown()).toBe('WW|WWWWWW');
        expect(caret.cross('left')).toBe(false);
        await caret.moveTo(document.pages[0], { x: 500, y: 60 });
        expect(shown()).toBe('éé 😀 WWWW|');
        expect(caret.cross('right')).toBe(true);
        expect(shown()).toBe('|WWWWWWWW');
    });

    test('of two taps that wait for their page, the later wins', async () => {
        const { document, caret } = await begin();
        const [page] = document.pages;
        await Promise.all([caret.moveToEnd(page), caret.moveTo(page, { x: 0, y: 130 })]);
        expect(caret.place.index).toBe(3);
    });

    test('lists continue, renumber and end; a heading is followed by body', async () => {
        const { document, typist, caret, insert } = await begin();
        typist.format({ style: 'h1', align: 'centre', colourToken: 'ink-red' });
        await insert('Title');
        await insert('\n');
        expect(caret.place.placed.line).toMatchObject({ style: 'body', colourToken: 'ink-red' });
        typist.format({ style: 'numbered' });
        await insert('a\nb\nc\n');
        await insert('\n');
        expect(await numbers(document)).toEqual([0, 1, 2, 3, 0]);
        caret.jump(caret.place.lines[2], 0);
        typist.joinAbove();
        expect(await numbers(document)).toEqual([0, 1, 0, 1, 0]);
    });

    test.each([
        ['Windows', '\uFEFFa\r\nb\r\n', ['a', 'b', '']],
        ['an old Mac', 'a\rb', ['a', 'b']],
        ['a word processor', 'a\vb\fc\u2028d\u2029e\u0085f\uFFFC', [...'abcdef']],
        ['a spreadsheet', 'a\tb\0', ['a    b']],
        ['a terminal', '\x1B[1;32mok\x1B[0m', ['ok']],
        ['a cut emoji', '😀\uD83D', ['😀\uFFFD']],
    ])('text pasted from %s keeps its lines', async (_, pasted, lines) => {
        const { document, insert } = await begin();
        await insert(pasted);
        expect(await textByPage(document)).toEqual([lines]);
    });

    test('a paste past the limit is refused whole', async () => {
        const { document, insert } = await begin();
        expect(await insert('x'.repeat(PASTE_LIMIT.characters + 1))).toBe(false);
        expect(await insert('x\r'.repeat(PASTE_LIMIT.lines))).toBe(false);
        expect(document.canUndo).toBe(false);
    });
});

describe('across pages', () => {
    test('a long list flows onto new pages of the same paper, and undoes at once', async () => {
        const { document, typist, caret, insert, shown } = await begin();
        typist.format({ style: 'numbered' });
        await typist.settled();
        await insert(items(70).join('\n'));
        expect((await textByPage(document)).map((lines) => lines.length)).toEqual([ROWS, ROWS, 8]);
        expect(document.pages.map((page) => page.paperStyle)).toEqual(Array(3).fill('ruled'));
        expect((await numbers(document)).at(-1)).toBe(70);
        expect([caret.place.page.index, shown()]).toEqual([2, 'item 70|']);
        document.undo();
        expect(await textByPage(document)).toEqual([['']]);
    });

    test('a new line pushes through pages that are not loaded, and Backspace pulls back', async () => {
        const first = await begin();
        first.typist.format({ style: 'numbered' });
        await first.insert(items(3 * ROWS).join('\n'));
        const document = await first.reopen();
        const { caret, insert, backspace } = await startTyping(document);
        caret.follow(6);
        await insert('\n');
        expect((await textByPage(document))[3]).toEqual([`item ${3 * ROWS}`]);
        expect((await numbers(document)).at(-1)).toBe(3 * ROWS + 1);
        await backspace();
        await backspace();
        expect((await textByPage(document)).flat()).toEqual(items(3 * ROWS));
        expect(document.pages).toHaveLength(3);
        expect((await numbers(document)).at(-1)).toBe(3 * ROWS);
    });

    test('Backspace at the top of a page joins the last line of the page before', async () => {
        const { document, insert, backspace, shown } = await begin();
        await insert(items(ROWS).join('\n'));
        await insert('\n');
        expect(document.pages).toHaveLength(2);
        await backspace();
        expect(shown()).toBe(`item ${ROWS}|`);
        expect(await textByPage(document)).toEqual([items(ROWS)]);
    });

    test('the caret’s page takes keys however far it is scrolled away', async () => {
        const first = await begin();
        await first.insert('one\ntwo');
        const document = await first.reopen();
        const { typist } = await startTyping(document);
        document.keepOnly(new Set());
        typist.type('unseen');
        expect(await textByPage(document)).toEqual([['unseen', 'two']]);
    });

    test('text begun on a fresh page stays there', async () => {
        const { document, caret, insert } = await begin([
            paperFormat('blank'),
            paperFormat('blank'),
        ]);
        await caret.moveToEnd(document.pages[1]);
        await insert('Chapter 2');
        await caret.moveToEnd(document.pages[0]);
        await insert('a\nb');
        expect(await textByPage(document)).toEqual([['a', 'b'], ['Chapter 2']]);
    });

    test('overflow gets a page of its own rather than cover a slide or a drawing', async () => {
        const slides = await begin([SLIDE, SLIDE]);
        await slides.insert(items(14).join('\n'));
        expect((await textByPage(slides.document)).map((l) => l.length)).toEqual([12, 2, 0]);

        const { document, insert } = await begin([paperFormat('blank'), paperFormat('blank')]);
        const { id } = document.pages[1];
        await document.load(id);
        const photo = { type: 'image', payload: { filePath: 'photos/a.jpeg' } } as const;
        document.commit([
            added('element', createElement(photo, id, { x: 0, y: 0, w: 9, h: 9 }, [])),
        ]);
        await insert(items(ROWS + 1).join('\n'));
        expect((await textByPage(document)).map((lines) => lines.length)).toEqual([ROWS, 1, 0]);
    });

    test.each(['word é 😀 ', '細胞分裂', 'انقسام الخلية '])(
        'a paragraph of %s taller than a page is cut without loss',
        async (word) => {
            const { document, insert, shown } = await begin();
            const text = word.repeat(8000 / word.length);
            await insert(text);
            const pages = await placedByPage(document);
            expect(shown()).toBe(`${pages.flat().at(-1).text}|`);
            expect((await textByPage(document)).flat().join('')).toBe(text);
            for (const placed of pages) {
                expect(roomBelow(placed, document.pages[0])).toBeGreaterThanOrEqual(0);
            }
        },
    );

    test('any typing matches a plain string, fits its pages, is saved, and undoes', async () => {
        const action = fc.oneof(
            fc.record({
                insert: fc.constantFrom('a', '\n', 'long words '.repeat(30), 'x\n'.repeat(9)),
            }),
            fc.record({ erase: fc.integer({ min: 1, max: 8 }) }),
            fc.record({ style: fc.constantFrom(...LINE_STYLES.slice(0, 4)) }),
            fc.record({ page: fc.nat(3), y: fc.nat(200) }),
        );
        const small = { ...SLIDE, height: 300, pdfPageRef: null };
        await fc.assert(
            fc.asyncProperty(
                fc.array(action, { minLength: 25, maxLength: 40 }),
                async (actions) => {
                    const { document, reopen, typist, caret, insert, backspace } = await begin([
                        small,
                    ]);
                    const whole = async () => (await textByPage(document)).flat().join('\n');
                    const cursor = async () => {
                        const { page, index, offset } = caret.place;
                        const pages = await textByPage(document);
                        const above = [
                            ...pages.slice(0, page.index).flat(),
                            ...pages[page.index].slice(0, index),
                        ];
                        return above.reduce((sum, line) => sum + line.length + 1, offset);
                    };
                    await insert('start');
                    for (const step of actions) {
                        const [text, at] = [await whole(), await cursor()];
                        if ('insert' in step) {
                            await insert(step.insert);
                            const letters = (value) => value.replaceAll('\n', '');
                            expect(letters(await whole())).toBe(
                                letters(text.slice(0, at) + step.insert + text.slice(at)),
                            );
                        } else if ('erase' in step) {
                            for (let i = 0; i < step.erase; i++) await backspace();
                        } else if ('style' in step) {
                            typist.format({ style: step.style });
                            await typist.settled();
                        } else {
                            const page = document.pages[step.page % document.pages.length];
                            const line = document.contentOf(page.id).lines.at(step.y % 2 ? 0 : -1);
                            if (line) caret.jump(line, step.y % 3 ? 0 : line.text.length);
                        }
                        const rooms = (await placedByPage(document)).map((placed, i) =>
                            roomBelow(placed, document.pages[i]),
                        );
                        expect(Math.min(...rooms)).toBeGreaterThanOrEqual(0);
                    }
                    expect(await textByPage(await reopen())).toEqual(await textByPage(document));
                    while (document.undo());
                    expect(await textByPage(document)).toEqual([[]]);
                },
            ),
            { seed: 6, numRuns: 25 },
        );
    });
});
